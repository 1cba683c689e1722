import { hash } from 'node:crypto';

import { channelsByKey, type MappedReading } from '@/domain/messages/mapping';
import { isCoordinate, validate, withoutHalfPositions } from '@/domain/messages/validate';
import type { Rejection } from '@/domain/readings/calls';
import { SECOND } from '@/domain/time';

import type { Arrival } from './identify';

/** A node that splits its readings over frames may repeat any of them. */
const FRAMES_REMEMBERED = 4;

function noteFailure(state: Arrival['monitor']['state'], slot: number | undefined, ts: number): void {
  if (slot === undefined || ts <= (state.times[slot] ?? 0)) return;
  state.failed_at ??= {};
  state.failed_at[slot] = Math.max(state.failed_at[slot] ?? 0, ts);
}

/** Rejects what a working probe cannot have sent, and notes the failure, which makes the channel's rules blind. */
export function validateReadings(
  { monitor: { config, state }, message }: Arrival,
  readings: MappedReading[],
): { valid: MappedReading[]; rejected: Rejection[] } {
  for (const { key, ts } of message.failures ?? [])
    noteFailure(state, channelsByKey(config.channels).get(key)?.slot, ts);
  let { valid, invalid } = validate(config.channels, readings, state.values);
  if (invalid.length === 0 && message.rejected.length === 0 && !message.ignored) return { valid, rejected: [] };

  const unusableKeys = [
    ...invalid.map(({ reading }) => reading.key),
    ...message.rejected.map(({ channel = '' }) => channel),
    ...(message.ignored ?? []).map(({ field }) => field),
  ];
  const byKey = channelsByKey(config.channels);
  if (unusableKeys.some((key) => isCoordinate(byKey.get(key))))
    ({ valid, invalid } = withoutHalfPositions(config.channels, { valid, invalid }));
  for (const { reading } of invalid) noteFailure(state, reading.slot, reading.ts);
  return { valid, rejected: invalid.map(({ reading: { index, key }, reason }) => ({ index, channel: key, reason })) };
}

/**
 * Remembers a radio frame, and says whether it had been heard already. Only half an interval is looked back on, since
 * a node that restarts uses its counters again.
 */
export function isRepeatedFrame({ monitor: { config, state }, message: { frame } }: Arrival): boolean {
  if (!frame) return false;
  const digest = hash('sha1', frame.content, 'base64url').slice(0, 8);
  const recent = (state.frames ?? []).filter(
    ([, at]) => Math.abs(frame.at - at) <= (config.expected_interval_s * SECOND) / 2,
  );
  if (recent.some(([earlier]) => earlier === digest)) return true;
  state.frames = [...recent.slice(1 - FRAMES_REMEMBERED), [digest, frame.at]];
  return false;
}
