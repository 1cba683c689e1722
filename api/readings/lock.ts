import { locked } from '@/api/platform/database/queries';
import type { Tx } from '@/api/platform/database/types';

import { deviceNoOf, type LockedDevice } from './series';

/** For the store's own jobs: takes the lock that ingest takes, in the same order. A deleted device is left out. */
export async function lockTails(
  tx: Tx,
  channels: { device_id: string; series: number; timezone: string }[],
): Promise<Map<string, LockedDevice>> {
  const ids = channels.map((channel) => channel.device_id);
  const states = tx.db.selectFrom('device_states').select(['device_id', 'tail']).where('device_id', 'in', ids);
  const rows = await locked(tx, states.orderBy('device_id')).execute();
  return new Map(
    rows.map(({ device_id: id, tail }) => {
      const { series, timezone } = channels[ids.indexOf(id)];
      return [id, { config: { id, no: deviceNoOf(series), timezone }, tail }];
    }),
  );
}
