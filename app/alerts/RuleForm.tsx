import { pick } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { FormScreen } from '@/components/form/FormScreen';
import { OnlyWhileFields } from '@/components/rules/OnlyWhileFields';
import { RecipientFields } from '@/components/rules/RecipientFields';
import { RuleSummary } from '@/components/rules/RuleSummary';
import { TriggerFields } from '@/components/rules/TriggerFields';
import { useDefaultPolicy } from '@/components/rules/useDefaultPolicy';
import { IconButton } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { Card } from '@/components/ui/Layout';
import { SectionHeader, ToggleRow } from '@/components/ui/ListRow';
import { Select } from '@/components/ui/Select';
import { checkClearThreshold } from '@/domain/alerts/clearing';
import { defaultRuleName, watchedChannel, watchedLabel } from '@/domain/alerts/describe';
import { notificationPolicySchema, ruleSchema, triggerSchema, type Rule } from '@/domain/alerts/schemas';
import { STATE_THRESHOLD } from '@/domain/alerts/thresholds';
import { channelIdOf } from '@/domain/devices/channelId';
import type { ChannelSpec, DeviceProfile } from '@/domain/devices/schemas';
import { textField } from '@/domain/fields';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useEditForm } from '@/hooks/useEditForm';
import { removeRule, saveRule } from '@/store/writes/rules';

const triggerDraftSchema = triggerSchema.extend({ name: textField(120), only_while: ruleSchema.shape.only_while });

const draftSchema = ruleSchema
  .pick({ channel_id: true, enabled: true })
  // An empty name, and a policy that was not touched, stand for the defaults.
  .extend({ trigger: triggerDraftSchema.superRefine(checkClearThreshold), policy: notificationPolicySchema.nullable() })
  .refine((draft) => draft.channel_id || draft.trigger.condition === 'offline', {
    path: ['channel_id'],
    error: 'Choose a channel',
  });
type Draft = z.infer<typeof draftSchema>;

/** A threshold is in its channel's unit, so it does not carry over to another channel. */
function firstThreshold(channel: ChannelSpec | undefined): number {
  return !channel ? 0 : channel.kind === 'state' ? STATE_THRESHOLD : NaN;
}

function draftOf(device: DeviceProfile, rule: Rule | undefined): Draft {
  const [main] = device.channels;
  const automaticName = rule && defaultRuleName(rule, watchedChannel(device, rule.channel_id));
  return {
    channel_id: rule?.channel_id ?? (main ? channelIdOf(device.id, main.slot) : null),
    enabled: rule?.enabled ?? true,
    policy: rule ? pick(rule, notificationPolicySchema.keyof().options) : null,
    trigger: rule
      ? { ...pick(rule, triggerDraftSchema.keyof().options), name: rule.name === automaticName ? '' : rule.name }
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
  const usualPolicy = useDefaultPolicy();
  const [deleting, setDeleting] = useState(false);

  const form = useEditForm(
    draftSchema,
    rule,
    draftOf(device, rule),
    async ({ trigger, policy, ...values }, original) => {
      const name = trigger.name || defaultRuleName(trigger, watchedChannel(device, values.channel_id));
      await saveRule({ ...values, ...trigger, ...(policy ?? usualPolicy), name, device_id: device.id }, original);
      navigation.goBack();
    },
  );
  const draft = useWatch({ control: form.control }) as Draft;

  const { trigger } = draft;
  const { errors, isSubmitted } = form.formState;
  const edit = { shouldDirty: true, shouldValidate: isSubmitted };
  const policy = draft.policy ?? usualPolicy;
  const channel = watchedChannel(device, draft.channel_id);
  const channels = device.channels.map((watched) => ({ id: channelIdOf(device.id, watched.slot), watched }));

  function changeChannel(id: string): void {
    if (id === draft.channel_id) return;
    form.setValue('channel_id', id, edit);
    form.setValue('trigger', {
      ...trigger,
      threshold: firstThreshold(watchedChannel(device, id)),
      clear_threshold: null,
      follows_mark: null,
      only_while: trigger.only_while?.channel_id === id ? null : trigger.only_while,
    });
  }

  return (
    <FormScreen
      title={rule ? 'Edit rule' : 'Add rule'}
      form={{ ...form, unsaved: form.unsaved && !deleting }}
      actions={rule && <IconButton icon="delete-outline" label="Delete rule" onPress={() => setDeleting(true)} />}
    >
      <RuleSummary
        title={device.name}
        trigger={trigger}
        watched={channel}
        other={watchedChannel(device, trigger.only_while?.channel_id)}
        policy={policy}
      />
      <SectionHeader title="What to watch" />
      <TriggerFields
        value={trigger}
        onChange={(value) => form.setValue('trigger', value, edit)}
        measure={channel}
        errors={errors.trigger}
        defaultName={defaultRuleName(trigger, channel)}
        onlyWhileFields={
          <OnlyWhileFields
            choices={channels.filter(({ id }) => id !== draft.channel_id)}
            chosenId={trigger.only_while?.channel_id}
            test={trigger.only_while}
            error={errors.trigger?.only_while?.threshold?.message}
            onChange={(choice) =>
              form.setValue(
                'trigger',
                { ...trigger, only_while: choice && { channel_id: choice.id, ...choice.test } },
                edit,
              )
            }
          />
        }
      >
        <Select
          label="Channel"
          error={errors.channel_id?.message}
          options={channels.map(({ id, watched }) => ({ value: id, label: watchedLabel(watched) }))}
          value={draft.channel_id ?? undefined}
          onChange={changeChannel}
        />
      </TriggerFields>
      <SectionHeader title="Who is told" />
      <RecipientFields
        value={policy}
        onChange={(value) => form.setValue('policy', value, edit)}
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
