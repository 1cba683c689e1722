import { uniq } from 'es-toolkit';

import { formatInterval } from '../measures/format';
import { listOf } from '../names';
import {
  DEFAULT_REPEAT_S,
  SENDERS,
  WAY_INFO,
  type NotificationPolicy,
  type Reach,
  type Recipient,
  type Recipients,
  type Sender,
} from './schemas';

const MISSING_ADDRESS: Record<Sender, string> = {
  push: 'has no phone registered for push',
  email: 'has no email address',
  sms: 'has no phone number',
  voice: 'has no phone number',
};

export function sendersOf({ notify }: Pick<NotificationPolicy, 'notify'>): Sender[] {
  return SENDERS.filter((way) => notify.includes(way));
}

/** Everybody whom a rule may tell, at once or later. */
export function recipientIdsOf(policy: NotificationPolicy): string[] {
  return [policy, ...(policy.escalation ?? [])].flatMap((step) => step.recipient_user_ids);
}

function peopleOf({ recipient_user_ids: ids }: Recipients, { recipients }: Reach): Recipient[] {
  return recipients.filter(({ id }) => ids.includes(id));
}

/** Without a site, as for a group's rule, everyone passes. */
export function seesSite({ site_ids: siteIds }: Recipient, siteId: string | undefined): boolean {
  return siteIds === null || siteId === undefined || siteIds.includes(siteId);
}

/** Why this person cannot be reached in this way, if so. */
export function whyUnreachable(person: Recipient, way: Sender): string | undefined {
  if (!person.accepts[way]) return `${person.name} has turned off ${WAY_INFO[way].noun}`;
  return person.has_address[way] ? undefined : `${person.name} ${MISSING_ADDRESS[way]}`;
}

export function notSetUp(way: Sender): string {
  return `${WAY_INFO[way].label} is not set up on this server`;
}

/** The recipients who would get a message, at once or later, provided that they see the device's site. */
export function reachedBy(policy: NotificationPolicy, reach: Reach): Recipient[] {
  return [policy, ...(policy.escalation ?? [])].flatMap((recipients) => {
    const ways = sendersOf(recipients).filter((way) => reach.senders[way]);
    return peopleOf(recipients, reach).filter((person) => ways.some((way) => !whyUnreachable(person, way)));
  });
}

function warningsOf(recipients: Recipients, reach: Reach, siteId?: string): string[] {
  const ways = sendersOf(recipients);
  if (ways.length === 0) return [];
  const people = peopleOf(recipients, reach);
  const ofPeople = people.flatMap((person) => {
    if (!seesSite(person, siteId)) return `${person.name} cannot see this site and will be skipped.`;
    return ways.flatMap((way) => {
      const reason = way === 'push' && !reach.senders.push ? undefined : whyUnreachable(person, way);
      const skipped = person.accepts[way] && way !== 'push' ? ` and will be skipped for ${WAY_INFO[way].noun}` : '';
      return reason ? `${reason}${skipped}.` : [];
    });
  });
  return [
    ...(people.length === 0 ? ['Nobody is chosen to be told.'] : ofPeople),
    ...ways.filter((way) => !reach.senders[way]).map((way) => `${notSetUp(way)}.`),
  ];
}

export function recipientWarnings(policy: NotificationPolicy, reach: Reach, siteId?: string): string[] {
  const steps = (policy.escalation ?? []).filter((step) => step.recipient_user_ids.length > 0);
  return uniq([policy, ...steps].flatMap((recipients) => warningsOf(recipients, reach, siteId)));
}

/** Its maker, by the senders that are set up. Calls are never a default, and SMS only for someone with a phone. */
export function defaultPolicy(userId: string | undefined, reach: Reach | undefined): NotificationPolicy {
  const hasPhone = reach?.recipients.some(({ id, has_address: has }) => id === userId && has.sms);
  const wanted: Sender[] = hasPhone ? ['push', 'email', 'sms'] : ['push', 'email'];
  return {
    notify: [...wanted.filter((way) => reach?.senders[way] ?? true), 'widget'],
    recipient_user_ids: userId ? [userId] : [],
    repeat_s: DEFAULT_REPEAT_S,
  };
}

/** "Ana and Ben by push and email". */
function describeRecipients(recipients: Recipients, reach: Reach): string | undefined {
  const ways = sendersOf(recipients).map((way) => WAY_INFO[way].noun);
  const names = peopleOf(recipients, reach).map(({ name }) => name);
  if (ways.length === 0 || names.length === 0) return undefined;
  return `${names.length > 3 ? `${names.length} people` : listOf(names)} by ${listOf(ways)}`;
}

/** "Tell Ana by push, and again every 1 h until someone responds. If nobody answers in 10 min, also tell Ben by SMS." */
export function describePolicy(policy: NotificationPolicy, reach: Reach): string {
  const first = describeRecipients(policy, reach);
  const period = (seconds: number): string => (Number.isNaN(seconds) ? '…' : formatInterval(seconds));
  const steps = (policy.escalation ?? []).flatMap((step) => {
    const later = describeRecipients(step, reach);
    return later ? `If nobody answers in ${period(step.after_s)}, also tell ${later}.` : [];
  });
  const opening = first
    ? `Tell ${first}, and again every ${period(policy.repeat_s)} until someone responds.`
    : `Tell nobody outside the app${steps.length > 0 ? ' at first' : ''}.`;
  return [opening, ...steps].join(' ');
}
