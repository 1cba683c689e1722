import type { MessageRow } from '@/api/alerts/tables';
import { loadPeople, type Person } from '@/api/members/people';
import { sendersIn } from '@/api/platform/senders';
import type { Services } from '@/api/platform/services';
import { whyUnreachable, seesSite } from '@/domain/alerts/reach';
import type { Wording } from '@/domain/alerts/schemas';
import { IN_MAINTENANCE } from '@/domain/notifications/mute';
import { allOver, wordingOf } from '@/domain/notifications/wording';

import { loadSubjects, type MessageSubject } from './subjects';

const TOLD_ANOTHER_WAY = 'The alert needs no answer any more, and is told another way';

export type Composition = { person: Person; wording: Wording; isOver: boolean } | { reason: string };

const awaitsAnswer = ({ state }: MessageSubject): boolean => state === 'active';

/** Of the alerts that need no answer, those of which the person learns without a call. */
async function toldWithoutCall(services: Services, person: Person, subjects: MessageSubject[]): Promise<Set<unknown>> {
  const settledIds = subjects.flatMap((subject) => (awaitsAnswer(subject) ? [] : (subject.alert_id ?? [])));
  const others = await services.database.read
    .selectFrom('alert_recipients')
    .selectAll()
    .where('alert_id', 'in', settledIds)
    .where('user_id', '=', person.id)
    .where('way', '!=', 'voice')
    .execute();
  const senders = sendersIn(services);
  const arriving = others.filter(
    ({ way, status }) => status === 'sent' || (status === 'pending' && senders[way] && !whyUnreachable(person, way)),
  );
  return new Set(arriving.map((row) => row.alert_id));
}

function reasonToLeaveOut(
  subject: MessageSubject,
  { kind }: MessageRow,
  person: Person,
  now: number,
): string | undefined {
  const { state } = subject;
  if (!seesSite(person, subject.site_id)) return `${person.name} cannot see this site`;
  if ((subject.maintenance_until ?? 0) > now) return IN_MAINTENANCE;
  const closedByPeople = state === 'resolved' && subject.resolve_cause !== 'recovered';
  const asksForAnswer = kind === 'reminder' || kind === 'escalated';
  const overtaken = asksForAnswer ? !awaitsAnswer(subject) : state === 'snoozed' || closedByPeople;
  return overtaken ? `The alert was ${state} before this could be sent` : undefined;
}

/** Words a message from what is true now, and from what its reader may now see. Otherwise says why not to send it. */
export async function compose(services: Services, message: MessageRow, link?: string): Promise<Composition> {
  const { database, now, publicUrl } = services;
  const [person] = await loadPeople(database.read, services, message.org_id, [message.user_id]);
  if (!person) return { reason: 'No longer a member of the organisation' };
  const all = await loadSubjects(database.read, message);
  const needNoCall = message.way === 'voice' ? await toldWithoutCall(services, person, all) : undefined;
  const reasons = all.map((subject) =>
    needNoCall?.has(subject.alert_id) ? TOLD_ANOTHER_WAY : reasonToLeaveOut(subject, message, person, now()),
  );
  const subjects = all.filter((_subject, index) => !reasons[index]);
  if (subjects.length === 0) return { reason: reasons[0] ?? 'The rule was deleted before this could be sent' };
  const acknowledgeLink = person.mayRespond && subjects.some(awaitsAnswer) ? link : undefined;
  const content = { kind: message.kind, subjects, units: person.units, publicUrl, acknowledgeLink };
  return { person, wording: wordingOf(content, message.way), isOver: allOver(subjects) };
}
