import { randomInt } from 'node:crypto';

import { groupBy } from 'es-toolkit';
import { LRUCache } from 'lru-cache';

import { parseChannels } from '@/api/devices/load';
import { subscriptionsByDevice } from '@/api/integrations/webhooks/queue';
import type { Db } from '@/api/platform/database/types';

import type { DeviceConfig } from './types';

export const CACHED_DEVICES = 250_000;

const cache = new LRUCache<string, DeviceConfig>({
  maxSize: CACHED_DEVICES,
  // A device with many rules counts as several.
  sizeCalculation: ({ rules }) => 1 + Math.floor(rules.length / 4),
});

/** Random and not counted, so that a stamp from a transaction that was rolled back is never seen again. */
export function newConfigStamp(): number {
  return randomInt(2 ** 47);
}

/** The configurations of locked devices, in the order given. Only those whose stamp has changed are read. */
export async function configsOf(
  db: Db,
  devices: { device_id: string; config_stamp: number }[],
): Promise<DeviceConfig[]> {
  const configs = new Array<DeviceConfig>(devices.length);
  const missing = new Map<string, number>();
  devices.forEach((device, index) => {
    const cached = cache.get(device.device_id);
    if (cached?.stamp === device.config_stamp) configs[index] = cached;
    else missing.set(device.device_id, index);
  });
  if (missing.size === 0) return configs;

  const ids = [...missing.keys()];
  const rows = await db
    .selectFrom('devices')
    .innerJoin('sites', 'sites.id', 'devices.site_id')
    .select(['devices.id', 'devices.org_id', 'timezone'])
    .select(['no', 'key_hash', 'archived', 'expected_interval_s', 'channels', 'next_slot'])
    .select(({ selectFrom }) =>
      selectFrom('webhook_channels')
        .select('webhook_id')
        .whereRef('device_id', '=', 'devices.id')
        .limit(1)
        .as('webhook'),
    )
    .where('devices.id', 'in', ids)
    .execute();
  const rules = await db
    .selectFrom('rules')
    .select(['id', 'device_id', 'slot', 'condition', 'threshold', 'duration_s', 'severity'])
    .where('device_id', 'in', ids)
    .where('enabled', '=', 1)
    .execute();
  const rulesByDevice = groupBy(rules, (rule) => rule.device_id);
  const followed = rows.filter((row) => row.webhook).map((row) => row.id);
  const subscriptions = followed.length > 0 ? await subscriptionsByDevice(db, followed) : {};
  for (const { webhook, ...row } of rows) {
    const index = missing.get(row.id) as number;
    const channels = parseChannels(row.channels);
    const inForce = row.archived ? [] : (rulesByDevice[row.id] ?? []);
    configs[index] = {
      ...row,
      stamp: devices[index].config_stamp,
      archived: row.archived === 1,
      channels,
      subscriptions: subscriptions[row.id],
      rules: inForce.filter((rule) => rule.slot === null || channels.some(({ slot }) => slot === rule.slot)),
    };
    cache.set(row.id, configs[index]);
  }
  return configs;
}
