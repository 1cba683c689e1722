import { randomUUID } from 'node:crypto';
import { memoize } from 'es-toolkit';

import { insertRules, type NewRule } from '@/api/alerts/rules';
import { checkedCalculations } from '@/api/calculations/check';
import { linkInputs } from '@/api/calculations/follow';
import { insertInitialStates } from '@/api/fleet/monitor/monitors';
import { requireOwned, writeDevices, type StoredDevice } from '@/api/fleet/store';
import { addToGroups } from '@/api/groups/members';
import { syncGroupRules } from '@/api/groups/sync';
import type { Tx } from '@/api/platform/database/types';
import { invalid } from '@/api/platform/http/errors';
import { found, type Scope } from '@/api/platform/scope';
import { hashSecret, newSecret } from '@/api/platform/secrets';
import type { NotificationPolicy } from '@/domain/alerts/schemas';
import { completeCalculations } from '@/domain/calculations/complete';
import type { NewDevice } from '@/domain/devices/calls';
import { distinctTags } from '@/domain/devices/changes';
import { completeChannel, type ChannelInput } from '@/domain/devices/channels';
import { DEFAULT_INTERVAL_S } from '@/domain/devices/schemas';
import { slottedRule, type Template } from '@/domain/devices/templates';
import { extended } from '@/domain/objects';

import { recordActions, type DeviceAction } from './activity';
import { loadTemplates } from './templates';

export type KeyedDevice = NewDevice & { key_hash: string };

interface PreparedDevice extends Omit<StoredDevice, 'no'> {
  rules: NewRule[];
  group_ids: string[];
}

/** Makes channels and rules without the database, so that an import can check them before it begins. */
export function prepareDevices(
  devices: KeyedDevice[],
  templates: Template[],
  policy: NotificationPolicy,
): PreparedDevice[] {
  const templatesById = new Map(templates.map((template) => [template.id, template]));
  const complete = memoize((channels: ChannelInput[]) => completeCalculations(channels.map(completeChannel)));
  return devices.map(({ id = randomUUID(), template_id: templateId, ...device }) => {
    const template = templateId ? found(templatesById.get(templateId), 'template', 'template_id') : undefined;
    const channels = complete(device.channels ?? template?.channels ?? []);
    const rules = (device.rules ?? template?.rules ?? []).map((rule, index): NewRule => {
      const trigger = slottedRule(rule, channels);
      if (!trigger) throw invalid(`rules.${index}.channel`, `"${rule.name}" watches a channel that the device lacks`);
      return { device_id: id, ...trigger, ...policy };
    });
    return {
      id,
      site_id: device.site_id,
      name: device.name,
      type: device.type ?? template?.type ?? 'sensor',
      expected_interval_s: device.expected_interval_s ?? template?.expected_interval_s ?? DEFAULT_INTERVAL_S,
      lat: device.lat ?? null,
      lon: device.lon ?? null,
      external_id: device.external_id || null,
      tags: distinctTags(device.tags ?? []),
      template_id: template?.id ?? null,
      maintenance_until: null,
      archived: false,
      channels,
      next_slot: channels.length,
      key_hash: device.key_hash,
      rules,
      group_ids: device.group_ids ?? [],
    };
  });
}

/** Returns the first of `count` numbers that no device has had. */
async function takeNumbers(tx: Tx, count: number): Promise<number> {
  const { value: last } = await tx.db
    .updateTable('counters')
    .set((builder) => ({ value: builder('value', '+', count) }))
    .where('name', '=', 'device_no')
    .returning('value')
    .executeTakeFirstOrThrow();
  return last - count + 1;
}

/** Stores devices, awaiting their first reading, with their rules, their groups and the rules of those groups. */
export async function insertDevices(tx: Tx, scope: Scope, devices: PreparedDevice[]): Promise<void> {
  const { org_id: orgId } = scope;
  const ids = devices.map(({ id }) => id);
  await requireOwned(
    tx.db,
    scope,
    'site',
    devices.map((device) => device.site_id),
    'site_id',
  );
  for (const device of devices) await checkedCalculations(tx.db, device);
  const firstNo = await takeNumbers(tx, devices.length);
  await writeDevices(
    tx,
    orgId,
    'insert',
    devices.map((device, index) => extended(device, { no: firstNo + index })),
  );
  await insertInitialStates(tx, ids);
  await linkInputs(
    tx,
    devices.map((after) => ({ after })),
  );
  await insertRules(
    tx,
    orgId,
    devices.flatMap(({ rules }) => rules),
  );
  const members = devices.flatMap(({ id, group_ids }) => group_ids.map((group_id) => ({ group_id, device_id: id })));
  await addToGroups(tx, orgId, members);
  await syncGroupRules(tx, orgId, ids);
}

export function additionOf({ site_id, name }: Pick<NewDevice, 'site_id' | 'name'>): DeviceAction {
  return { site_id, name, action: 'added %' };
}

export async function createDevices(
  tx: Tx,
  scope: Scope,
  devices: NewDevice[],
  policy: NotificationPolicy,
): Promise<{ id: string; key: string }[]> {
  const keys = devices.map(() => newSecret('deviceKey'));
  const keyed = devices.map((device, index) => ({ ...device, key_hash: hashSecret(keys[index]) }));
  const templateIds = devices.flatMap((device) => device.template_id ?? []);
  const prepared = prepareDevices(keyed, await loadTemplates(tx.db, scope.org_id, templateIds), policy);
  await insertDevices(tx, scope, prepared);
  await recordActions(tx, scope, devices.map(additionOf));
  return prepared.map(({ id }, index) => ({ id, key: keys[index] }));
}
