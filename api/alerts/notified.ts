import { groupBy, memoize, uniq } from 'es-toolkit';

import type { Db } from '@/api/platform/database/types';
import type { EscalationStep, Notified } from '@/domain/alerts/schemas';
import { nextEscalation } from '@/domain/notifications/due';
import { toIso } from '@/domain/time';

import type { AlertRow } from './tables';

/** For each of an organisation's open alerts, who has been told and who is next. */
export async function loadNotified(
  db: Db,
  orgId: string,
  alerts: (AlertRow & { escalation: string | null })[],
): Promise<Map<string, Notified>> {
  if (alerts.length === 0) return new Map();
  const ids = alerts.map(({ id }) => id);
  const recipients = await db.selectFrom('alert_recipients').selectAll().where('alert_id', 'in', ids).execute();
  const members = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'user_id')
    .select(['users.id', 'display_name'])
    .where('org_id', '=', orgId)
    .execute();
  const names = new Map(members.map((member) => [member.id, member.display_name]));
  const namesOf = (userIds: string[]): string[] =>
    uniq(userIds)
      .flatMap((id) => names.get(id) ?? [])
      .sort();
  const recipientsByAlert = groupBy(recipients, (row) => row.alert_id);
  const stepsOf = memoize((text: string) => JSON.parse(text) as EscalationStep[]);

  return new Map(
    alerts.map((alert) => {
      const own = recipientsByAlert[alert.id] ?? [];
      const isCounting = alert.state === 'active' && alert.paused_at === null;
      const next = isCounting ? nextEscalation(alert, stepsOf(alert.escalation ?? '[]')) : undefined;
      const notified: Notified = {
        told: namesOf(own.filter(({ status }) => status === 'sent').map((row) => row.user_id)),
        all_failed: own.length > 0 && own.every(({ status }) => status === 'failed' || status === 'skipped'),
        next: next ? { at: toIso(next.at), names: namesOf(next.step.recipient_user_ids) } : null,
      };
      return [alert.id, notified];
    }),
  );
}
