import { randomInt } from 'node:crypto';
import { groupBy, memoize } from 'es-toolkit';
import { LRUCache } from 'lru-cache';

import type { Db } from '@/api/platform/database/types';
import type { WatchedRule } from '@/domain/monitor/state';

import { parseChannels } from '../load';
import type { CalculationInputRow } from '../tables';
import type { DeviceConfig } from './types';
import { subscriptionsByDevice } from './webhookQueue';

const CACHED_DEVICES = 250_000;

const deviceIdsByKey = new Map<string, string>();
const cache = new LRUCache<string, DeviceConfig>({
  maxSize: CACHED_DEVICES,
  // A device with many rules counts as several.
  sizeCalculation: ({ rules }) => 1 + Math.floor(rules.length / 4),
  dispose: (config) => deviceIdsByKey.delete(config.key_hash),
});

/** The database gives each row its own copy of a text that thousands of devices have in common. */
const shared = memoize(<Text extends string>(text: Text) => text);

/** Random and not counted, so that a stamp from a transaction that was rolled back is never seen again. */
export function newConfigStamp(): number {
  return randomInt(2 ** 47);
}

/** The device that holds each key. Only a hint: the key must be checked again once the device is locked. */
export async function findKeyHolders(db: Db, keyHashes: string[]): Promise<Map<string, string | undefined>> {
  const holders = new Map(keyHashes.map((keyHash) => [keyHash, deviceIdsByKey.get(keyHash)]));
  const unseen = keyHashes.filter((keyHash) => !holders.get(keyHash));
  if (unseen.length > 0) {
    const rows = await db.selectFrom('devices').select(['id', 'key_hash']).where('key_hash', 'in', unseen).execute();
    for (const row of rows) holders.set(row.key_hash, row.id);
  }
  return holders;
}

/** What other devices calculate from these. */
export function loadDependents(db: Db, deviceIds: string[]): Promise<CalculationInputRow[]> {
  return db.selectFrom('calculation_inputs').selectAll().where('input_device_id', 'in', deviceIds).execute();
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
    .select(['devices.id', 'devices.org_id', 'site_id', 'timezone', 'sites.lat', 'elevation_m', 'season_start'])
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
    .select(['clear_threshold', 'only_while', 'schedule'])
    .where('device_id', 'in', ids)
    .where('enabled', '=', 1)
    .execute();
  const rulesByDevice = groupBy(rules, (rule) => rule.device_id);
  const followed = rows.filter((row) => row.webhook).map((row) => row.id);
  const subscriptions = followed.length > 0 ? await subscriptionsByDevice(db, followed) : {};
  const dependents = groupBy(await loadDependents(db, ids), (link) => link.input_device_id);
  for (const row of rows) {
    const index = missing.get(row.id) as number;
    const channels = parseChannels(row.channels);
    const inForce = row.archived ? [] : (rulesByDevice[row.id] ?? []);
    // Spelled out, because a spread would give each of these a hidden class of its own: twice the memory, and slow.
    configs[index] = {
      stamp: devices[index].config_stamp,
      id: row.id,
      no: row.no,
      org_id: shared(row.org_id),
      key_hash: row.key_hash,
      timezone: shared(row.timezone),
      site_id: shared(row.site_id),
      site: {
        lat: row.lat,
        timezone: shared(row.timezone),
        elevation_m: row.elevation_m,
        season_start: row.season_start,
      },
      archived: row.archived === 1,
      expected_interval_s: row.expected_interval_s,
      channels,
      next_slot: row.next_slot,
      calculates: channels.some((channel) => channel.calculation),
      dependents: dependents[row.id],
      subscriptions: subscriptions[row.id],
      rules: inForce
        .filter((rule) => rule.slot === null || channels.some(({ slot }) => slot === rule.slot))
        .map(({ id, slot, condition, threshold, clear_threshold, duration_s, severity, only_while, schedule }) => ({
          id,
          slot,
          condition: shared(condition),
          threshold,
          clear_threshold,
          duration_s,
          severity: shared(severity),
          only_while: only_while ? (JSON.parse(only_while) as WatchedRule['only_while']) : undefined,
          schedule: schedule ? (JSON.parse(schedule) as WatchedRule['schedule']) : undefined,
        })),
    };
    cache.set(row.id, configs[index]);
    deviceIdsByKey.set(row.key_hash, row.id);
  }
  return configs;
}
