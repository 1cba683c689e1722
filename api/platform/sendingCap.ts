import { sql } from 'kysely';

import type { Priority } from '@/domain/notifications/route';
import { HOUR } from '@/domain/time';

import type { Tx } from './database/types';
import type { Settings } from './settings';

export interface Sending {
  org_id: string;
  channel: keyof Settings['hourlyCaps'];
  /** Each has a count of its own, so that nothing less urgent uses up what the first notice of a critical alert needs. */
  purpose: Priority | 'routine';
}

/** Counts one message against the organisation's cap for this hour of the clock. Call it before sending. */
export async function countSending(
  tx: Tx,
  { hourlyCaps }: Settings,
  { org_id, channel, purpose }: Sending,
): Promise<{ allowed: boolean; resetsAt: number }> {
  const hour = Math.floor(tx.now / HOUR);
  const { used } = await tx.db
    .insertInto('sending_counts')
    .values({ org_id, allowance: `${purpose} ${channel}`, hour, used: 1 })
    .onConflict((clash) =>
      clash.columns(['org_id', 'allowance']).doUpdateSet({
        hour,
        used: sql`case when sending_counts.hour = excluded.hour then sending_counts.used + 1 else 1 end`,
      }),
    )
    .returning('used')
    .executeTakeFirstOrThrow();
  return { allowed: used <= hourlyCaps[channel], resetsAt: (hour + 1) * HOUR };
}
