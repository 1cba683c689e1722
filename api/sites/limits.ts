import type { Tx } from '@/api/platform/database/types';
import { conflict } from '@/api/platform/http/errors';

/** Every member's phone holds a copy of these, so their number is bounded. */
const MOST_IN_AN_ORGANISATION = {
  sites: { most: 100_000, things: 'sites' },
  areas: { most: 100_000, things: 'areas' },
  projects: { most: 5000, things: 'projects' },
  device_groups: { most: 5000, things: 'groups' },
};

/** Call it after inserting: it fails the transaction when the organisation now has too many. */
export async function checkCount(tx: Tx, orgId: string, table: keyof typeof MOST_IN_AN_ORGANISATION): Promise<void> {
  const { most, things } = MOST_IN_AN_ORGANISATION[table];
  const beyond = await tx.db
    .selectFrom(table)
    .select('org_id')
    .where('org_id', '=', orgId)
    .limit(1)
    .offset(most)
    .executeTakeFirst();
  if (beyond) throw conflict('too_many', `An organisation can have at most ${most.toLocaleString('en')} ${things}.`);
}
