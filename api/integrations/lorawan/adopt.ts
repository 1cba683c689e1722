import { chunk, pick } from 'es-toolkit';

import { createDevices } from '@/api/devices/create';
import { readDevice } from '@/api/fleet/read';
import { requireOwned } from '@/api/fleet/store';
import type { Intake } from '@/api/ingest/intake';
import { loadReach } from '@/api/members/people';
import type { Tx } from '@/api/platform/database/types';
import { route, type Route } from '@/api/platform/http/route';
import { found, type Scope } from '@/api/platform/scope';
import type { Services } from '@/api/platform/services';
import { defaultPolicy } from '@/domain/alerts/reach';
import { channelsAfterArrival } from '@/domain/devices/arrivals';
import type { NewDevice } from '@/domain/devices/calls';
import { MAX_CHANNELS } from '@/domain/devices/schemas';
import { addUnknownDevice, addUnknownDevices } from '@/domain/integrations/lorawanCalls';
import { describeFields } from '@/domain/messages/describe';
import { SECOND } from '@/domain/time';

import { readingsOf, takeOffList, type UnknownRow } from './unknownDevices';

const ADDED_IN_A_WRITE = 50;

function deviceFor(row: UnknownRow, siteId: string): NewDevice {
  const fields = describeFields(readingsOf(row), { makersFormat: true });
  return {
    ...pick(row, ['name', 'external_id', 'lat', 'lon', 'expected_interval_s']),
    site_id: siteId,
    channels: channelsAfterArrival([], fields, { hasReadings: () => false, room: MAX_CHANNELS }) ?? [],
  };
}

export function adoptionRoutes(services: Services, intake: Intake): Route[] {
  async function storeLastUplink(deviceId: string, row: UnknownRow): Promise<void> {
    const readings = readingsOf(row);
    // Storing readings marks the device as heard now, which must not turn a silent one green.
    if (readings.length === 0 || services.now() - row.last_seen_at > row.expected_interval_s * SECOND) return;
    const outcome = await intake.submit({
      sender: { deviceId },
      message: { readings, rejected: [], makersFormat: true },
    });
    if (typeof outcome === 'string') services.log.warn({ outcome }, "A new device's last uplink was not stored");
  }

  /** Returns the ids of the new devices. */
  async function adopt(tx: Tx, scope: Scope & { user_id: string }, ids: string[], siteId: string): Promise<string[]> {
    const rows = await takeOffList(tx, scope, ids);
    if (rows.length === 0) return [];
    const policy = defaultPolicy(scope.user_id, await loadReach(tx.db, services, scope.org_id));
    const devices = await createDevices(
      tx,
      scope,
      rows.map((row) => deviceFor(row, siteId)),
      policy,
    );
    tx.afterCommit(async () => {
      await Promise.all(devices.map(({ id }, index) => storeLastUplink(id, rows[index])));
    });
    return devices.map(({ id }) => id);
  }

  return [
    route(addUnknownDevice, ({ scope, params, body, write }) =>
      write(async (tx) => {
        const added = await adopt(tx, scope, [params.id], body.site_id);
        return readDevice(tx.db, scope, found(added.at(0), 'new device'), tx.now);
      }),
    ),

    route(addUnknownDevices, async ({ scope, body, db, write }) => {
      await requireOwned(db, scope, 'site', [body.site_id], 'site_id');
      const added: string[] = [];
      for (const ids of chunk(body.ids, ADDED_IN_A_WRITE))
        added.push(...(await services.database.write((tx) => adopt(tx, scope, ids, body.site_id))));
      return write(async () => ({ device_ids: added }));
    }),
  ];
}
