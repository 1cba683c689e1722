import type { Person } from '@/api/members/people';
import { SenderRefusal, type MessageSender } from '@/api/platform/adapters';
import { hashSecret } from '@/api/platform/secrets';
import { sendersIn } from '@/api/platform/senders';
import { countSending, type Sending } from '@/api/platform/sendingCap';
import type { Services } from '@/api/platform/services';
import { notSetUp, whyUnreachable } from '@/domain/alerts/reach';
import { WAY_INFO, type Outcome, type Sender, type Wording } from '@/domain/alerts/schemas';
import { SECOND } from '@/domain/time';

import { ntfyTopicOf } from './ntfyTopics';

const SEND_TIMEOUT = 30 * SECOND;
const MOST_QUOTED_CHARACTERS = 200;

export interface Attempt {
  person: Person;
  way: Sender;
  wording: Wording;
  /** The hourly cap that this counts against. A retry has been counted already. */
  allowance?: Omit<Sending, 'channel'>;
  /** Hashes of the addresses that have it already. */
  reached?: string[];
  signal?: AbortSignal;
}

export interface AttemptOutcome extends Outcome {
  reached?: string[];
  /** An address has failed that may yet take it. */
  mayRetry?: boolean;
  /** Only an ntfy topic took it, to which the person may never have subscribed. */
  unconfirmed?: boolean;
  /** When the hourly cap that stopped it has room again. */
  cappedUntil?: number;
}

interface Address {
  to: string;
  sender: MessageSender;
  confirmed: boolean;
}

async function addressesOf(services: Services, { person, way }: Attempt): Promise<Address[]> {
  const { push, ntfy } = services.adapters;
  const sender = way === 'push' ? push : sendersIn(services)[way];
  const own = sender ? person.addresses[way].map((to) => ({ to, sender, confirmed: true })) : [];
  if (way !== 'push' || !ntfy) return own;
  const { topic, subscribed } = await ntfyTopicOf(services.database, person.id);
  return [...own, { to: topic, sender: ntfy, confirmed: subscribed === 1 }];
}

async function forgetPushToken({ database }: Services, userId: string, token: string): Promise<void> {
  await database.write(({ db }) =>
    db
      .updateTable('sessions')
      .set({ push_token: null })
      .where('user_id', '=', userId)
      .where('push_token', '=', token)
      .execute(),
  );
}

/** Returns why it failed. Why a sender could not be reached goes only to the log, as that can name private hosts. */
async function handOver(
  services: Services,
  { to, sender }: Address,
  { person, way, wording, signal }: Attempt,
): Promise<{ reason: string; mayRetry: boolean } | undefined> {
  const timeout = AbortSignal.timeout(SEND_TIMEOUT);
  const name = `${WAY_INFO[way].label} sender`;
  try {
    await sender.send({ ...wording, to }, signal ? AbortSignal.any([signal, timeout]) : timeout);
    return undefined;
  } catch (error) {
    signal?.throwIfAborted();
    // Operators read the reason, and are not shown their colleagues' addresses.
    const words = (error as Error).message.replaceAll(to, '…').slice(0, MOST_QUOTED_CHARACTERS).toWellFormed();
    services.log.warn({ way }, `A notification could not be sent: ${words}`);
    if (!(error instanceof SenderRefusal))
      return { reason: `${name} ${timeout.aborted ? 'did not answer' : 'could not be reached'}`, mayRetry: true };
    if (way !== 'push' || !error.addressIsDead) return { reason: `${name} refused it: “${words}”`, mayRetry: true };
    await forgetPushToken(services, person.id, to);
    return { reason: `A phone of ${person.name} no longer takes push, and was removed`, mayRetry: false };
  }
}

async function outcomeIfCapped(
  { database, settings }: Services,
  { way, allowance }: Attempt,
): Promise<AttemptOutcome | undefined> {
  if (!allowance || way === 'push') return undefined;
  const { allowed, resetsAt } = await database.write((tx) =>
    countSending(tx, settings, { ...allowance, channel: way }),
  );
  const reason = `The organisation has reached its limit for ${WAY_INFO[way].noun}, ${settings.hourlyCaps[way]} an hour`;
  return allowed ? undefined : { status: 'skipped', reason, cappedUntil: resetsAt };
}

/** One try at telling one person in one way, at each of their addresses. */
export async function attemptSending(services: Services, attempt: Attempt): Promise<AttemptOutcome> {
  const { person, way } = attempt;
  const addresses = person.accepts[way] ? await addressesOf(services, attempt) : [];
  if (addresses.length === 0) {
    const cause = way === 'push' && !sendersIn(services).push ? undefined : whyUnreachable(person, way);
    return { status: 'skipped', reason: cause ?? notSetUp(way) };
  }
  const capped = await outcomeIfCapped(services, attempt);
  if (capped) return capped;

  const failures = await Promise.all(
    addresses.map((address) =>
      attempt.reached?.includes(hashSecret(address.to)) ? undefined : handOver(services, address, attempt),
    ),
  );
  const taken = addresses.filter((_address, index) => !failures[index]);
  const progress = {
    reached: taken.map(({ to }) => hashSecret(to)),
    mayRetry: failures.some((each) => each?.mayRetry),
  };
  if (taken.some(({ confirmed }) => confirmed)) return { ...progress, status: 'sent', reason: null };
  const failure = failures.find(Boolean);
  if (failure) return { ...progress, status: 'failed', reason: failure.reason };
  const reason = `${person.name} has not confirmed that ntfy reaches their phone`;
  return { ...progress, status: 'sent', reason, unconfirmed: true };
}
