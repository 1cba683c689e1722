import type { Person } from '@/api/members/people';
import type { MessageSender, OutgoingMessage } from '@/api/platform/adapters';
import { hashSecret } from '@/api/platform/secrets';
import { sendersIn } from '@/api/platform/senders';
import { countSending, type Sending } from '@/api/platform/sendingCap';
import type { Services } from '@/api/platform/services';
import { notSetUp, obstacleOf } from '@/domain/alerts/reach';
import { WAY_INFO, type Outcome, type Sender, type Wording } from '@/domain/alerts/schemas';
import { SECOND } from '@/domain/time';

const SEND_TIMEOUT = 30 * SECOND;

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
  /** When the hourly cap that stopped it has room again. */
  cappedUntil?: number;
}

/** Returns why it failed. The sender's own words go only to the log, as they can name the server's private hosts. */
async function handOver(
  { log }: Services,
  sender: MessageSender,
  message: OutgoingMessage,
  { way, signal }: Attempt,
): Promise<string | undefined> {
  const timeout = AbortSignal.timeout(SEND_TIMEOUT);
  try {
    await sender.send(message, signal ? AbortSignal.any([signal, timeout]) : timeout);
    return undefined;
  } catch (error) {
    signal?.throwIfAborted();
    log.warn({ way }, `A notification could not be sent: ${(error as Error).message}`);
    return `${WAY_INFO[way].label} sender ${timeout.aborted ? 'did not answer' : 'refused it or could not be reached'}`;
  }
}

/** One try at telling one person in one way, at each of their addresses. `reason` is set while any has failed. */
export async function attemptSending(services: Services, attempt: Attempt): Promise<AttemptOutcome> {
  const { person, way, wording, allowance } = attempt;
  const sender = sendersIn(services)[way];
  const obstacle = way === 'push' && !sender ? undefined : obstacleOf(person, way);
  if (obstacle || !sender) return { status: 'skipped', reason: obstacle ?? notSetUp(way) };
  if (allowance && way !== 'push') {
    const { database, settings } = services;
    const { allowed, resetsAt } = await database.write((tx) =>
      countSending(tx, settings, { ...allowance, channel: way }),
    );
    const reason = `The organisation has reached its limit for ${WAY_INFO[way].noun}, ${settings.hourlyCaps[way]} an hour`;
    if (!allowed) return { status: 'skipped', reason, cappedUntil: resetsAt };
  }

  const reached = [...(attempt.reached ?? [])];
  const failures = await Promise.all(
    person.addresses[way]
      .filter((to) => !reached.includes(hashSecret(to)))
      .map(async (to) => {
        const failure = await handOver(services, sender, { ...wording, to }, attempt);
        if (!failure) reached.push(hashSecret(to));
        return failure;
      }),
  );
  return { status: reached.length > 0 ? 'sent' : 'failed', reason: failures.find(Boolean) ?? null, reached };
}
