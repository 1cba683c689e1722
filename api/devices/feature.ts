import { randomUUID } from 'node:crypto';

import type { Db } from '@/api/platform/database/types';
import { route, type Feature } from '@/api/platform/http/route';
import { found, owned, type Scope } from '@/api/platform/scope';
import { hashSecret, newSecret } from '@/api/platform/secrets';
import type { Services } from '@/api/platform/services';
import { loadSites } from '@/api/sites/load';
import { createDevice, getDevice } from '@/domain/devices/calls';
import { channelIdOf } from '@/domain/devices/channelId';
import type { Device } from '@/domain/devices/schemas';
import { toIso } from '@/domain/time';

import { insertDevices } from './insert';
import { loadProfiles, loadStates } from './load';

async function loadDevice(db: Db, scope: Scope, id: string, now: number): Promise<Device> {
  const profile = found((await loadProfiles(db, scope, [id]))[0], 'device');
  const [state] = await loadStates(db, scope, [id], now);
  const channels = profile.channels.map((channel) => ({
    ...channel,
    id: channelIdOf(id, channel.slot),
    device_id: id,
    last_value: state.values[channel.slot] ?? null,
    last_at: toIso(state.times[channel.slot] ?? null),
  }));
  return { ...profile, org_id: scope.org_id, status: state.status, last_seen_at: toIso(state.last_seen_at), channels };
}

export function deviceFeature(_services: Services): Feature {
  return {
    routes: [
      route(createDevice, ({ body: { id = randomUUID(), channels = [], ...body }, scope, write }) =>
        write(async (tx) => {
          owned(scope, (await loadSites(tx.db, scope, [body.site_id]))[0], 'site', 'site_id');
          const key = newSecret('deviceKey');
          const specs = channels.map((channel, slot) => ({
            slot,
            label: channel.key,
            unit: '',
            kind: 'gauge' as const,
            quantity: null,
            expected_interval_s: null,
            aliases: [],
            ...channel,
          }));
          await insertDevices(tx, scope.org_id, [
            {
              type: 'sensor',
              expected_interval_s: 900,
              lat: null,
              lon: null,
              external_id: null,
              tags: [],
              template_id: null,
              ...body,
              id,
              channels: specs,
              key_hash: hashSecret(key),
            },
          ]);
          return { ...(await loadDevice(tx.db, scope, id, tx.now)), key };
        }),
      ),
      route(getDevice, ({ params, scope, db, services }) => loadDevice(db, scope, params.id, services.now())),
    ],
  };
}
