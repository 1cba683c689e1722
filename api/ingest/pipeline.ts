import { calculate } from '@/api/calculations/live';
import { recordLastMessages, type ReceivedMessage } from '@/api/fleet/lastMessages';
import { rateHistoryFor, withoutDuplicates } from '@/api/fleet/monitor/history';
import { saveMonitors } from '@/api/fleet/monitor/save';
import type { DeviceMonitor } from '@/api/fleet/monitor/types';
import type { Tx } from '@/api/platform/database/types';
import { byTime } from '@/api/readings/read';
import { mapToChannels, readingsFor } from '@/domain/messages/mapping';
import { advance } from '@/domain/monitor/deadlines';
import { observe } from '@/domain/monitor/readings';
import type { IngestResult } from '@/domain/readings/calls';
import { isDated, type DecodedMessage } from '@/domain/readings/decode';

import { provideChannels } from './channels';
import { isRepeatedFrame, validateReadings } from './checks';
import { decode, type RawMessage } from './decode';
import { identify, type Arrival, type Sender } from './identify';
import { joinResults, postponeCostly, type Postponed } from './parts';

/*
 * The path of a reading. Each way in submits its messages to the intake, which brings here all that share one commit.
 * Once a message is decoded, nothing knows how it came.
 */

export interface InboundMessage {
  sender: Sender;
  message: RawMessage | DecodedMessage;
  /** Of a message that is taken in parts: what came of those before this one. */
  resultSoFar?: IngestResult;
}

export interface Taken extends Pick<DecodedMessage, 'fault'> {
  result: IngestResult;
  orgId: string;
  isDated: boolean;
}

export type Outcome = Taken | Postponed | 'unknown_key' | 'archived';

/** Answers each message, in order. */
export async function ingest(tx: Tx, inbound: InboundMessage[]): Promise<Outcome[]> {
  // Identify
  const monitors = await identify(
    tx,
    inbound.map(({ sender }) => sender),
  );

  // Decode
  const arrivals = postponeCostly(
    monitors.map((monitor, index) =>
      typeof monitor === 'string' ? monitor : { monitor, message: decode(inbound[index].message) },
    ),
  );
  await provideChannels(tx, arrivals.filter(isArrival));

  const outcomes: Outcome[] = [];
  const lastMessages = new Map<DeviceMonitor, ReceivedMessage>();
  for (const [index, arrival] of arrivals.entries()) {
    if (!isArrival(arrival)) {
      outcomes.push(arrival);
      continue;
    }
    const { monitor, message } = arrival;
    const { resultSoFar } = inbound[index];
    monitor.isLaterPart = resultSoFar !== undefined;
    const own = message.fault || message.simulated ? withoutEffect(arrival) : await receive(tx, arrival);
    const result = resultSoFar ? joinResults([resultSoFar, own]) : own;
    lastMessages.set(monitor, { message, result });
    outcomes.push({ result, orgId: monitor.config.org_id, isDated: isDated(message), fault: message.fault });
  }

  // Store: readings, states, status changes, alerts and notifications.
  await recordLastMessages(tx, lastMessages);
  await saveMonitors(tx, [...lastMessages.keys()]);
  return outcomes;
}

function isArrival(arrival: Arrival | Postponed | string): arrival is Arrival {
  return typeof arrival !== 'string' && 'monitor' in arrival;
}

async function receive(tx: Tx, arrival: Arrival): Promise<IngestResult> {
  const { monitor, message } = arrival;
  const { config, state } = monitor;
  // Whatever fell due before this message comes first, whether or not its timer has run.
  if ((state.check_at ?? Infinity) < tx.now) advance(monitor, tx);
  state.last_seen_at = tx.now;

  // Map to channels
  const { mapped, rejected: unmapped } = mapToChannels(
    config.channels,
    readingsFor(config.channels, message),
    state.times,
    tx.now,
  );

  // Validate
  const { valid, rejected: invalid } = validateReadings(arrival, mapped.sort(byTime));
  const rejected = [...message.rejected, ...unmapped, ...invalid].sort((a, b) => a.index - b.index);

  // Drop duplicates
  if (isRepeatedFrame(arrival)) return { accepted: 0, duplicates: valid.length, rejected };
  const fresh = await withoutDuplicates(tx, monitor, valid);
  monitor.accepted = monitor.accepted.concat(fresh);

  // Calculate
  const judged = await calculate(tx, monitor, valid, fresh);

  // Evaluate. A duplicate that only an import has brought is still news to the rules, which pass over the others.
  observe(monitor, judged, tx.now, await rateHistoryFor(tx.db, monitor, judged));
  return { accepted: fresh.length, duplicates: valid.length - fresh.length, rejected };
}

/** A test, or a message that cannot be read, is no sign of life. */
function withoutEffect({ message: { fault, rejected } }: Arrival): IngestResult {
  return {
    accepted: 0,
    duplicates: 0,
    rejected: fault ? [{ index: 0, reason: `${fault.field}: ${fault.message}` }] : rejected,
  };
}
