import { isEqual } from 'es-toolkit';

import { findView, narrowViews } from '@/api/dashboards/views';
import { memberScope } from '@/api/members/scopes';
import type { Db } from '@/api/platform/database/types';
import { conflict } from '@/api/platform/http/errors';
import type { Scope } from '@/api/platform/scope';
import type { Widget } from '@/domain/dashboards/schemas';

import type { ReportRow } from '../tables';
import type { Recipient } from './recipients';

/** The report as some of its recipients may see it. */
export interface Edition {
  scope: Scope;
  widgets: Widget[];
  emails: string[];
  user_ids: string[];
  team: boolean;
}

async function wholeEdition(db: Db, report: ReportRow): Promise<Edition> {
  const { owner_id: ownerId, source_type: kind } = report;
  const scope = ownerId && (await memberScope(db, ownerId, report.org_id));
  if (!scope || scope.role === 'viewer')
    throw conflict('no_owner', 'Whoever last saved this report may no longer send it. Save it again to take it over.');
  const source = await findView(db, scope, kind, report.source_id);
  if (!source) throw conflict('no_source', `Its ${kind} has been deleted or made private. Choose another.`);
  if (source.widgets.every((widget) => widget.channel_ids.length === 0))
    throw conflict('no_channels', `Its ${kind} has no channels: they may have been deleted, or their share has ended.`);
  return { scope, widgets: source.widgets, emails: [], user_ids: [ownerId], team: source.visibility !== 'private' };
}

/**
 * Sorts the recipients by what they may see now. The first edition is the whole report, which also goes to addresses
 * outside the organisation. A viewer gets one of their own sites, once they have joined. A former member gets none.
 */
export async function planEditions(
  db: Db,
  report: ReportRow,
  recipients: Recipient[],
): Promise<{ editions: Edition[]; skipped: string[] }> {
  const whole = await wholeEdition(db, report);
  const editions = [whole];
  const skipped: string[] = [];
  const invitedToSomeSites = await db
    .selectFrom('memberships')
    .select('invited_email')
    .where('org_id', '=', report.org_id)
    .where('user_id', 'is', null)
    .where('role', '=', 'viewer')
    .where('site_ids', 'is not', null)
    .execute();
  for (const { email, user_id: userId } of recipients) {
    const scope = userId ? await memberScope(db, userId, report.org_id) : whole.scope;
    if (!scope || (!userId && invitedToSomeSites.some((invitation) => invitation.invited_email === email))) {
      skipped.push(`Skipped ${email}: ${scope ? 'their invitation is not yet accepted' : 'no longer a member'}.`);
      continue;
    }
    const [{ widgets }] = await narrowViews(db, scope, [whole]);
    let edition = editions.find((other) => isEqual(other.widgets, widgets));
    if (!edition) {
      edition = { scope, widgets, emails: [], user_ids: [], team: false };
      editions.push(edition);
    }
    edition.emails.push(email);
    if (userId) edition.user_ids.push(userId);
  }
  return { editions, skipped };
}
