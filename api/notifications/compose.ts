import type { Selectable } from 'kysely';

import type { AlertTables } from '@/api/alerts/tables';
import { parseChannels } from '@/api/fleet/load';
import { loadPeople, type Person } from '@/api/members/people';
import type { Db } from '@/api/platform/database/types';
import type { Services } from '@/api/platform/services';
import { seesSite } from '@/domain/alerts/reach';
import type { Wording } from '@/domain/alerts/schemas';
import { wordingOf, type Subject } from '@/domain/alerts/wording';
import type { MonitorState } from '@/domain/monitor/state';

import { IN_MAINTENANCE } from './outbox';

export type MessageRow = Selectable<AlertTables['messages']>;

function loadSubjects(db: Db, messageId: string) {
  return db
    .selectFrom('message_subjects')
    .innerJoin('rules', 'rules.id', 'message_subjects.rule_id')
    .innerJoin('devices', 'devices.id', 'rules.device_id')
    .innerJoin('device_states', 'device_states.device_id', 'devices.id')
    .innerJoin('sites', 'sites.id', 'devices.site_id')
    .leftJoin('alerts', 'alerts.id', 'message_subjects.alert_id')
    .select(['rules.org_id', 'rules.device_id', 'rules.slot', 'rules.name', 'rules.condition', 'rules.severity'])
    .select(({ fn }) => fn.coalesce('alerts.threshold', 'rules.threshold').as('threshold'))
    .select(['devices.name as device_name', 'channels', 'maintenance_until', 'device_states.state as monitor'])
    .select(['site_id', 'sites.name as site_name', 'sites.timezone'])
    .select(['alerts.state', 'alerts.value', 'opened_at', 'resolved_at', 'resolve_cause'])
    .where('message_id', '=', messageId)
    .orderBy('devices.name')
    .orderBy('opened_at')
    .execute();
}
type SubjectRow = Awaited<ReturnType<typeof loadSubjects>>[number];

function reasonToLeaveOut(row: SubjectRow, { kind }: MessageRow, person: Person, now: number): string | undefined {
  if (!seesSite(person, row.site_id)) return `${person.name} cannot see this site`;
  if ((row.maintenance_until ?? 0) > now) return IN_MAINTENANCE;
  const closedByPeople = row.state === 'resolved' && row.resolve_cause !== 'recovered';
  const overtaken = kind === 'reminder' ? row.state !== 'active' : row.state === 'snoozed' || closedByPeople;
  return overtaken ? `The alert was ${row.state} before this could be sent` : undefined;
}

function toSubject(row: SubjectRow, message: MessageRow): Subject {
  return {
    ...row,
    channel: parseChannels(row.channels).find(({ slot }) => slot === row.slot),
    opened_at: row.opened_at ?? message.created_at,
    latest: row.slot === null ? null : ((JSON.parse(row.monitor) as MonitorState).values[row.slot] ?? null),
  };
}

/** Words a message from what is true now, and from what its reader may now see. Otherwise says why not to send it. */
export async function compose(
  { database: { read: db }, now, publicUrl }: Services,
  message: MessageRow,
): Promise<{ person: Person; wording: Wording } | { reason: string }> {
  const [person] = await loadPeople(db, message.org_id, [message.user_id]);
  if (!person) return { reason: 'No longer a member of the organisation' };
  const rows = await loadSubjects(db, message.id);
  const reasons = rows.map((row) => reasonToLeaveOut(row, message, person, now()));
  const subjects = rows.filter((_row, index) => !reasons[index]).map((row) => toSubject(row, message));
  if (subjects.length === 0) return { reason: reasons[0] ?? 'The rule was deleted before this could be sent' };
  return { person, wording: wordingOf(message.kind, subjects, person.units, publicUrl) };
}
