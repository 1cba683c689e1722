import { insertInitialStates } from '@/api/monitor/monitors';
import type { BulkInsert, Tx } from '@/api/platform/database/types';
import type { DeviceProfile } from '@/domain/devices/schemas';

export type NewDevice = Omit<DeviceProfile, 'archived' | 'maintenance_until'> & { key_hash: string };

const INSERT_DEVICES: BulkInsert = {
  table: 'devices',
  columns: {
    id: 'text',
    no: 'bigint',
    org_id: 'text',
    site_id: 'text',
    name: 'text',
    type: 'text',
    expected_interval_s: 'bigint',
    key_hash: 'text',
    lat: 'float8',
    lon: 'float8',
    external_id: 'text',
    tags: 'text',
    template_id: 'text',
    archived: 'bigint',
    channels: 'text',
    next_slot: 'bigint',
    created_at: 'bigint',
  },
};

/** Stores new devices, awaiting their first reading. The caller has checked that their sites are the organisation's. */
export async function insertDevices(tx: Tx, orgId: string, devices: NewDevice[]): Promise<void> {
  const { value: lastNo } = await tx.db
    .updateTable('counters')
    .set((builder) => ({ value: builder('value', '+', devices.length) }))
    .where('name', '=', 'device_no')
    .returning('value')
    .executeTakeFirstOrThrow();
  const firstNo = lastNo - devices.length + 1;
  await tx.bulkInsert(
    INSERT_DEVICES,
    devices.flatMap((device, index) => [
      device.id,
      firstNo + index,
      orgId,
      device.site_id,
      device.name,
      device.type,
      device.expected_interval_s,
      device.key_hash,
      device.lat,
      device.lon,
      device.external_id,
      JSON.stringify(device.tags),
      device.template_id,
      0,
      JSON.stringify(device.channels),
      Math.max(-1, ...device.channels.map(({ slot }) => slot)) + 1,
      tx.now,
    ]),
  );
  const ids = devices.map(({ id }) => id);
  await insertInitialStates(tx, ids);
  tx.announce({ topic: 'devices', org_id: orgId, ids });
}
