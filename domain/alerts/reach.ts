import { formatInterval } from '../measures/format';
import { listOf } from '../names';
import { DEFAULT_REPEAT_S, SENDERS, WAY_INFO, type Audience, type Reach, type Recipient, type Sender } from './schemas';

type Told = Pick<Audience, 'notify' | 'recipient_user_ids'>;

const MISSING_ADDRESS: Record<Sender, string> = {
  push: 'has no phone registered for push',
  email: 'has no email address',
  sms: 'has no phone number',
  voice: 'has no phone number',
};

export function sendersOf({ notify }: Pick<Audience, 'notify'>): Sender[] {
  return SENDERS.filter((way) => notify.includes(way));
}

function peopleOf(audience: Told, { recipients }: Reach): Recipient[] {
  return recipients.filter(({ id }) => audience.recipient_user_ids.includes(id));
}

/** Without a site, as for a group's rule, everyone passes. */
export function seesSite({ site_ids: siteIds }: Recipient, siteId: string | undefined): boolean {
  return siteIds === null || siteId === undefined || siteIds.includes(siteId);
}

/** Why this person cannot be reached in this way, if so. */
export function obstacleOf(person: Recipient, way: Sender): string | undefined {
  if (!person.accepts[way]) return `${person.name} has turned off ${WAY_INFO[way].noun}`;
  return person.has_address[way] ? undefined : `${person.name} ${MISSING_ADDRESS[way]}`;
}

export function notSetUp(way: Sender): string {
  return `${WAY_INFO[way].label} is not set up on this server`;
}

/** The recipients who would get a message, provided that they see the device's site. */
export function reachedBy(audience: Told, reach: Reach): Recipient[] {
  const ways = sendersOf(audience).filter((way) => reach.senders[way]);
  return peopleOf(audience, reach).filter((person) => ways.some((way) => !obstacleOf(person, way)));
}

export function audienceWarnings(audience: Told, reach: Reach, siteId?: string): string[] {
  const ways = sendersOf(audience);
  if (ways.length === 0) return [];
  const people = peopleOf(audience, reach);
  const ofPeople = people.flatMap((person) => {
    if (!seesSite(person, siteId)) return `${person.name} cannot see this site and will be skipped.`;
    return ways.flatMap((way) => {
      const obstacle = way === 'push' && !reach.senders.push ? undefined : obstacleOf(person, way);
      const skipped = person.accepts[way] && way !== 'push' ? ` and will be skipped for ${WAY_INFO[way].noun}` : '';
      return obstacle ? `${obstacle}${skipped}.` : [];
    });
  });
  return [
    ...(people.length === 0 ? ['Nobody is chosen to be told.'] : ofPeople),
    ...ways.filter((way) => !reach.senders[way]).map((way) => `${notSetUp(way)}.`),
  ];
}

/** Its maker, by the senders that are set up. Calls are never a default, and SMS only for someone with a phone. */
export function defaultAudience(userId: string | undefined, reach: Reach | undefined): Audience {
  const hasPhone = reach?.recipients.some(({ id, has_address: has }) => id === userId && has.sms);
  const wanted: Sender[] = hasPhone ? ['push', 'email', 'sms'] : ['push', 'email'];
  return {
    notify: [...wanted.filter((way) => reach?.senders[way] ?? true), 'widget'],
    recipient_user_ids: userId ? [userId] : [],
    repeat_s: DEFAULT_REPEAT_S,
  };
}

/** "Tell Ana and Ben by push and email, and again every 1 h until someone responds." */
export function describeAudience(audience: Audience, reach: Reach): string {
  const ways = sendersOf(audience).map((way) => WAY_INFO[way].noun);
  const names = peopleOf(audience, reach).map(({ name }) => name);
  if (ways.length === 0 || names.length === 0) return 'Tell nobody outside the app.';
  const who = names.length > 3 ? `${names.length} people` : listOf(names);
  return `Tell ${who} by ${listOf(ways)}, and again every ${formatInterval(audience.repeat_s)} until someone responds.`;
}
