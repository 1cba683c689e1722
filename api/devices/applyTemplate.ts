import { insertRules } from '@/api/alerts/rules';
import type { Tx } from '@/api/platform/database/types';
import type { Scope } from '@/api/platform/scope';
import type { NotificationPolicy } from '@/domain/alerts/schemas';
import type { DeviceChanges } from '@/domain/devices/calls';
import type { DeviceProfile } from '@/domain/devices/schemas';
import { ruleOnChannels, slottedRule, type Template } from '@/domain/devices/templates';

/** A device that takes another template gains the channels that it lacks. It loses none, nor their history. */
export function changesForTemplate(
  { channels }: DeviceProfile,
  template: Template | undefined,
): DeviceChanges & Pick<DeviceProfile, 'template_id'> {
  const missing = template?.channels.filter(({ key }) => !channelFedBy(channels, key)) ?? [];
  return { template_id: template?.id ?? null, ...(missing.length > 0 && { channels: [...channels, ...missing] }) };
}

function channelFedBy(channels: DeviceProfile['channels'], key: string): DeviceProfile['channels'][number] | undefined {
  return channels.find((channel) => channel.key === key || channel.aliases.includes(key));
}

/** Gives devices that have the template's channels its rules, except those that they have by name. */
export async function addTemplateRules(
  tx: Tx,
  scope: Scope,
  devices: DeviceProfile[],
  template: Template,
  policy: NotificationPolicy,
): Promise<void> {
  const existing = await tx.db
    .selectFrom('rules')
    .select(['device_id', 'name'])
    .where(
      'device_id',
      'in',
      devices.map(({ id }) => id),
    )
    .execute();
  const taken = new Set(existing.map((rule) => rule.device_id + rule.name));
  const rules = devices.flatMap(({ id, channels }) =>
    template.rules.flatMap((rule) => {
      const converted = ruleOnChannels(rule, template.channels, ({ key }) => channelFedBy(channels, key));
      const trigger = converted && slottedRule(converted, channels);
      return trigger && !taken.has(id + rule.name) ? { device_id: id, ...trigger, ...policy } : [];
    }),
  );
  await insertRules(tx, scope.org_id, rules);
}
