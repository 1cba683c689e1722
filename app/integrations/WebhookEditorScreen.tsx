import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { CopyButton } from '@/components/CopyButton';
import { FormSelect, FormText } from '@/components/form/Fields';
import { FormScreen } from '@/components/form/FormScreen';
import { ChannelPicker } from '@/components/graphs/ChannelPicker';
import { Card } from '@/components/ui/Layout';
import { ToggleRow } from '@/components/ui/ListRow';
import { WithSaved } from '@/components/WithSaved';
import { nameOrHost } from '@/domain/integrations/naming';
import {
  createWebhook,
  DEFAULT_BATCH_S,
  hasContent,
  MAX_WEBHOOK_CHANNELS,
  newWebhookSchema,
  NO_CONTENT,
  updateWebhook,
  type Webhook,
} from '@/domain/integrations/webhooks';
import { changesBetween } from '@/domain/patches';
import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useEditForm } from '@/hooks/useEditForm';
import { submitChange, submitNew } from '@/store/queue/listed';
import { newId } from '@/store/writes/ids';

import { AS_TYPED } from './fields';
import { describeBatch, WEBHOOK } from './webhooks';

const USUAL_BATCHES = [0, DEFAULT_BATCH_S, 60, 300, 900, 3600];

const fieldsSchema = newWebhookSchema.omit({ id: true, enabled: true });
const needsContent = { path: ['channel_ids'], error: NO_CONTENT };
const newSchema = fieldsSchema.refine(hasContent, needsContent);
const editSchema = fieldsSchema
  .extend({ secret: z.literal('').or(fieldsSchema.shape.secret) })
  .refine(hasContent, needsContent);

function WebhookForm({ webhook }: { webhook?: Webhook }): ReactNode {
  const navigation = useAppNavigation();
  const [newSecret] = useState(() => newId().replaceAll('-', ''));
  const defaults = webhook
    ? { ...webhook, secret: '' }
    : { name: '', url: '', secret: newSecret, channel_ids: [], alerts: false, batch_s: DEFAULT_BATCH_S };
  const form = useEditForm(webhook ? editSchema : newSchema, defaults, defaults, async (fields, original) => {
    const id = webhook?.id ?? newId();
    const body = { ...fields, name: nameOrHost(fields) };
    const label = `Save webhook ${body.name}`;
    if (webhook) {
      await submitChange(updateWebhook, id, changesBetween(original, body), label);
      navigation.goBack();
    } else {
      await submitNew(createWebhook, { ...body, id, enabled: true }, label);
      navigation.replace('Webhook', { id });
    }
  });
  const channels = useController({ control: form.control, name: 'channel_ids' });
  const { field: alerts } = useController({ control: form.control, name: 'alerts' });
  const secret = useWatch({ control: form.control, name: 'secret' });
  const batches = [...new Set([...USUAL_BATCHES, defaults.batch_s])].sort((a, b) => a - b);

  return (
    <FormScreen form={form} title={webhook ? 'Edit webhook' : 'Add webhook'}>
      <FormText form={form} name="url" label="URL" placeholder="https://" inputMode="url" {...AS_TYPED} />
      <FormText form={form} name="name" label="Name" hint="Optional" />
      <ChannelPicker
        label="Channels"
        most={MAX_WEBHOOK_CHANNELS}
        value={channels.field.value ?? []}
        error={channels.fieldState.error?.message}
        onChange={channels.field.onChange}
      />
      <FormSelect
        form={form}
        name="batch_s"
        label="Batch interval"
        options={batches.map((value) => ({ value, label: describeBatch(value) }))}
      />
      <Card flush>
        <ToggleRow
          label="Send alerts"
          detail="Every alert, as it opens, is answered and resolves"
          value={Boolean(alerts.value)}
          onChange={alerts.onChange}
        />
      </Card>
      <FormText
        form={form}
        name="secret"
        label="Secret"
        hint={
          webhook
            ? 'Leave it empty to keep the present one.'
            : 'The receiver checks each signature with it. It is not shown again.'
        }
        {...AS_TYPED}
      />
      {!!secret && <CopyButton label="Copy secret" value={secret} />}
    </FormScreen>
  );
}

export function WebhookEditorScreen({ route: { params } }: ScreenProps<'WebhookEditor'>): ReactNode {
  if (!params?.id) return <WebhookForm />;
  return (
    <WithSaved kind={WEBHOOK} id={params.id}>
      {(webhook) => <WebhookForm webhook={webhook} />}
    </WithSaved>
  );
}
