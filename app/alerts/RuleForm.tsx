import { pick } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { FormScreen } from '@/components/form/FormScreen';
import { AudienceFields } from '@/components/rules/AudienceFields';
import { TriggerFields } from '@/components/rules/TriggerFields';
import { useDefaultAudience, useReach } from '@/components/rules/useDefaultAudience';
import { IconButton } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { Card } from '@/components/ui/Layout';
import { SectionHeader, ToggleRow } from '@/components/ui/ListRow';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { defaultRuleName, describeRule, watchedChannel, watchedLabel } from '@/domain/alerts/describe';
import { describeAudience } from '@/domain/alerts/reach';
import { audienceSchema, ruleSchema, SEVERITY_TONES, triggerSchema, type Rule } from '@/domain/alerts/schemas';
import { STATE_THRESHOLD } from '@/domain/alerts/thresholds';
import { channelIdOf } from '@/domain/devices/channelId';
import type { ChannelSpec, DeviceProfile } from '@/domain/devices/schemas';
import { textField } from '@/domain/fields';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEditForm } from '@/hooks/useEditForm';
import { useUnits } from '@/hooks/useSession';
import { removeRule, saveRule } from '@/store/rules';

const draftSchema = ruleSchema
  .pick({ channel_id: true, enabled: true })
  // An empty name, and an audience that was not touched, stand for the defaults.
  .extend({ trigger: triggerSchema.extend({ name: textField(120) }), audience: audienceSchema.nullable() })
  .refine((draft) => draft.channel_id || draft.trigger.condition === 'offline', {
    path: ['channel_id'],
    error: 'Choose a channel',
  });
type Draft = z.infer<typeof draftSchema>;

/** A threshold is in its channel's unit, so it does not carry over to another channel. */
function firstThreshold(channel: ChannelSpec | undefined): number {
  return !channel ? 0 : channel.kind === 'state' ? STATE_THRESHOLD : NaN;
}

function draftOf({ id, channels: [main] }: DeviceProfile, rule: Rule | undefined): Draft {
  return {
    channel_id: rule?.channel_id ?? (main ? channelIdOf(id, main.slot) : null),
    enabled: rule?.enabled ?? true,
    audience: rule ? pick(rule, audienceSchema.keyof().options) : null,
    trigger: rule
      ? pick(rule, triggerSchema.keyof().options)
      : {
          name: '',
          condition: main ? 'below' : 'offline',
          threshold: firstThreshold(main),
          duration_s: 0,
          severity: 'warning',
        },
  };
}

export function RuleForm({ device, rule }: { device: DeviceProfile; rule: Rule | undefined }): ReactNode {
  const navigation = useAppNavigation();
  const units = useUnits();
  const { data: reach } = useReach();
  const usualAudience = useDefaultAudience();
  const [deleting, setDeleting] = useState(false);

  const form = useEditForm(
    draftSchema,
    rule,
    draftOf(device, rule),
    async ({ trigger, audience, ...values }, original) => {
      const name = trigger.name || defaultRuleName(trigger, watchedChannel(device, values.channel_id));
      await saveRule({ ...values, ...trigger, ...(audience ?? usualAudience), name, device_id: device.id }, original);
      navigation.goBack();
    },
  );
  const draft = useWatch({ control: form.control }) as Draft;

  const { trigger } = draft;
  const { errors, isSubmitted } = form.formState;
  const edit = { shouldDirty: true, shouldValidate: isSubmitted };
  const audience = draft.audience ?? usualAudience;
  const channel = watchedChannel(device, draft.channel_id);

  function changeChannel(id: string): void {
    if (id === draft.channel_id) return;
    form.setValue('channel_id', id, edit);
    form.setValue('trigger.threshold', firstThreshold(watchedChannel(device, id)));
  }

  return (
    <FormScreen
      title={rule ? 'Edit rule' : 'Add rule'}
      form={{ ...form, unsaved: form.unsaved && !deleting }}
      actions={rule && <IconButton icon="delete-outline" label="Delete rule" onPress={() => setDeleting(true)} />}
    >
      <Card edge={SEVERITY_TONES[trigger.severity]} gap="xs" role="status">
        <Text variant="label">{device.name}</Text>
        <Text variant="small">
          {describeRule(trigger, channel, units)} {reach && describeAudience(audience, reach)}
        </Text>
      </Card>
      <SectionHeader title="What to watch" />
      <TriggerFields
        value={trigger}
        onChange={(value) => form.setValue('trigger', value, edit)}
        measure={channel}
        errors={errors.trigger}
        defaultName={defaultRuleName(trigger, channel)}
      >
        <Select
          label="Channel"
          error={errors.channel_id?.message}
          options={device.channels.map((each) => ({
            value: channelIdOf(device.id, each.slot),
            label: watchedLabel(each),
          }))}
          value={draft.channel_id ?? undefined}
          onChange={changeChannel}
        />
      </TriggerFields>
      <SectionHeader title="Who is told" />
      <AudienceFields
        value={audience}
        onChange={(value) => form.setValue('audience', value, edit)}
        siteId={device.site_id}
      />
      {rule && (
        <Card flush>
          <ToggleRow
            label="Rule is on"
            detail="Turning it off resolves its open alert."
            value={draft.enabled}
            onChange={(value) => form.setValue('enabled', value, edit)}
          />
        </Card>
      )}
      {rule && deleting && (
        <ConfirmDialog
          danger
          title={`Delete ${rule.name}?`}
          message="Its open alert is resolved. Its past alerts stay in the history."
          confirmLabel="Delete"
          onConfirm={() => removeRule(rule).then(() => navigation.goBack())}
          onClose={() => setDeleting(false)}
        />
      )}
    </FormScreen>
  );
}
