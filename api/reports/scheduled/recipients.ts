import { insertMany } from '@/api/platform/database/queries';
import type { Tx } from '@/api/platform/database/types';

import type { ReportRow, ReportTables } from '../tables';

type ReportRef = Pick<ReportRow, 'id' | 'org_id'>;
export type Recipient = ReportTables['report_recipients'];

/** Notes which addresses are members', by sign-in or by invitation, so that their mail follows their access. */
export async function linkRecipients({ db }: Tx, report: ReportRef): Promise<Recipient[]> {
  const members = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.user_id')
    .select(['users.id', 'email', 'invited_email'])
    .where('org_id', '=', report.org_id)
    .execute();
  const recipients = await db
    .selectFrom('report_recipients')
    .selectAll()
    .where('report_id', '=', report.id)
    .orderBy('email')
    .execute();
  for (const recipient of recipients) {
    const { email } = recipient;
    const member =
      members.find((other) => other.email === email) ?? members.find((other) => other.invited_email === email);
    if (!member || member.id === recipient.user_id) continue;
    recipient.user_id = member.id;
    await db
      .updateTable('report_recipients')
      .set({ user_id: member.id })
      .where('report_id', '=', report.id)
      .where('email', '=', email)
      .execute();
  }
  return recipients;
}

/** Addresses that stay keep their link, so that saving a report does not resume the mail of a removed member. */
export async function saveRecipients(tx: Tx, report: ReportRef, emails: string[]): Promise<void> {
  const earlier = await tx.db
    .deleteFrom('report_recipients')
    .where('report_id', '=', report.id)
    .returningAll()
    .execute();
  const rows = emails.map(
    (email) => earlier.find((row) => row.email === email) ?? { report_id: report.id, email, user_id: null },
  );
  await insertMany(tx, 'report_recipients', rows);
  await linkRecipients(tx, report);
}
