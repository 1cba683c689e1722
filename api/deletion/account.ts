import { sql } from 'kysely';

import { endSessions, lockSignedInUser } from '@/api/accounts/sessions';
import { adminsOf, setAccess } from '@/api/members/access';
import { lockOrg } from '@/api/platform/database/queries';
import type { Tx } from '@/api/platform/database/types';
import { conflict } from '@/api/platform/http/errors';
import type { Session } from '@/api/platform/scope';

async function leaveForGood(tx: Tx, userId: string, org: { id: string; name: string }): Promise<void> {
  const { db } = tx;
  await lockOrg(tx, org.id);
  const membership = await db
    .selectFrom('memberships')
    .selectAll()
    .where((where) => where.and({ org_id: org.id, user_id: userId }))
    .executeTakeFirst();
  if (!membership) return;
  const heir = await adminsOf(db, org.id).where('user_id', '!=', userId).executeTakeFirst();
  if (!heir?.user_id) {
    const message = `You are the only admin of ${org.name}. First make someone else an admin, or delete the organisation.`;
    throw conflict('last_admin', message);
  }
  await db
    .updateTable('map_views')
    .set({ owner_id: heir.user_id })
    .where((view) => view.and({ org_id: org.id, owner_id: userId, shared: 1 }))
    .execute();
  await setAccess(tx, membership, null);
  tx.announce({ topic: 'members', org_id: org.id });
}

async function removeFromReports({ db }: Tx, userId: string, email: string): Promise<void> {
  const ended = await db.deleteFrom('report_recipients').where('user_id', '=', userId).returning('report_id').execute();
  const reportIds = ended.map((recipient) => recipient.report_id);
  await db
    .updateTable('report_runs')
    .set({
      settled: sql`replace(settled, ${JSON.stringify(email)}, ${JSON.stringify(userId)})`,
      note: sql`replace(note, ${email}, 'a former member')`,
    })
    .where('report_id', 'in', reportIds)
    .execute();
}

/** What the user made for a team stays, without their name. What was theirs alone goes. */
export async function eraseAccount(tx: Tx, session: Session): Promise<void> {
  const { db } = tx;
  const { id, email, pending_email: pendingEmail } = await lockSignedInUser(tx, session);
  const orgs = await db
    .selectFrom('orgs')
    .innerJoin('memberships', 'org_id', 'orgs.id')
    .select(['orgs.id', 'name'])
    .where('user_id', '=', id)
    .orderBy('orgs.id')
    .execute();
  for (const org of orgs) await leaveForGood(tx, id, org);

  const privateViews = db
    .selectFrom('views')
    .select('id')
    .where('owner_id', '=', id)
    .where('visibility', '=', 'private');
  await db.deleteFrom('reports').where('owner_id', '=', id).where('source_id', 'in', privateViews).execute();
  await db.deleteFrom('views').where('id', 'in', privateViews).execute();
  await db.updateTable('activity').set({ by_deleted_user: 1 }).where('user_id', '=', id).execute();
  await removeFromReports(tx, id, email);
  await db.deleteFrom('alert_recipients').where('user_id', '=', id).execute();
  await db
    .deleteFrom('mailed_links')
    .where('email', 'in', [email, pendingEmail ?? email])
    .execute();
  await endSessions(tx, id, {});
  await db.deleteFrom('users').where('id', '=', id).execute();
}
