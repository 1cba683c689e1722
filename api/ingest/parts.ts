// Each reading is held against its device's rules, so a backlog for a device with hundreds of them is seconds of work.
// Such a message is taken in parts, over several commits, and other devices' readings share each of those.
import { sortBy, sumBy } from 'es-toolkit';

import { MAX_CHANNELS } from '@/domain/devices/schemas';
import type { IngestResult } from '@/domain/readings/calls';
import type { DecodedMessage } from '@/domain/readings/decode';

import type { Arrival } from './identify';

/** Counted in readings times rules. */
const CHECKS_IN_A_COMMIT = 75_000;
const FEW_CHECKS = 2000;

/** A message that is left untouched, in parts of which a later commit can take one each. */
export interface Postponed {
  parts: DecodedMessage[];
}

/** For the messages of one commit. Once one of a device's is postponed, so are those after it. */
export function postponeCostly<Refusal extends string>(
  arrivals: (Arrival | Refusal)[],
): (Arrival | Refusal | Postponed)[] {
  const heldBack = new Set<Arrival['monitor']>();
  let spent = 0;
  return arrivals.map((arrival) => {
    if (typeof arrival === 'string') return arrival;
    const { monitor, message } = arrival;
    const ruleCount = monitor.config.rules.length;
    const checks = message.readings.length * ruleCount;
    if (checks <= FEW_CHECKS && !heldBack.has(monitor)) return arrival;
    const mostReadings = Math.max(MAX_CHANNELS, Math.ceil(CHECKS_IN_A_COMMIT / ruleCount));
    if (heldBack.has(monitor) || spent >= CHECKS_IN_A_COMMIT || message.readings.length > mostReadings) {
      heldBack.add(monitor);
      return { parts: splitMessage(message, mostReadings) };
    }
    spent += checks;
    return arrival;
  });
}

/** In time order, with the readings of one instant together. The last part carries what must count only once. */
function splitMessage(message: DecodedMessage, mostReadings: number): DecodedMessage[] {
  if (message.readings.length <= mostReadings) return [message];
  const rest = sortBy(message.readings, [({ ts }) => ts ?? Infinity]);
  const parts: DecodedMessage[] = [];
  while (rest.length > mostReadings) {
    const nextInstant = rest.findIndex(({ ts }) => ts === rest[mostReadings].ts);
    const readings = rest.splice(0, nextInstant || mostReadings);
    parts.push({ ...message, readings, rejected: [], onRequest: undefined, frame: undefined });
  }
  return [...parts, { ...message, readings: rest }];
}

export function joinResults(results: IngestResult[]): IngestResult {
  return {
    accepted: sumBy(results, ({ accepted }) => accepted),
    duplicates: sumBy(results, ({ duplicates }) => duplicates),
    rejected: sortBy(
      results.flatMap(({ rejected }) => rejected),
      ['index'],
    ),
  };
}
