import * as z from 'zod';

import { defineCall } from '../call';
import { countsAs, isFresh, type Standing, type Status } from '../devices/status';
import { idField, latField, lonField, timeField } from '../fields';
import type { Point } from '../monitor/readings';
import { DAY, HOUR, QUARTER_HOUR } from '../time';
import { COMPARABLE_QUANTITIES } from './measuring';

export const MAX_REPLAYED_CHANNELS = 1000;

const SPANS = { '24h': { length: DAY, step: QUARTER_HOUR }, '7d': { length: 7 * DAY, step: HOUR } };
export type ReplaySpan = keyof typeof SPANS;

const windowSchema = z.object({
  from: z.number().describe('When the first frame starts, in epoch milliseconds'),
  step: z.number().describe('The length of a frame, in milliseconds'),
  frames: z.number(),
  to: z.number().describe('When the last frame ends, which can be before its step is over'),
});
export type ReplayWindow = z.infer<typeof windowSchema>;

export function replayWindow(span: ReplaySpan, to: number): ReplayWindow {
  const { length, step } = SPANS[span];
  return { from: Math.floor((to - length) / step) * step, step, frames: length / step + 1, to };
}

export function frameTimes({ from, step, to }: ReplayWindow, frame: number): { start: number; end: number } {
  return { start: from + frame * step, end: Math.min(from + (frame + 1) * step, to) };
}

/** Worst first. A rank is an index into this list. */
export const RANKED_STANDINGS: readonly Standing[] = [
  { status: 'alarm', alert_level: 'alarm' },
  { status: 'offline', alert_level: 'alarm' },
  { status: 'warning', alert_level: 'warning' },
  { status: 'offline', alert_level: 'warning' },
  { status: 'offline', alert_level: 'ok' },
  { status: 'ok', alert_level: 'ok' },
];

/** Each run lasts until the next. */
export type StatusRuns = [firstFrame: number, rank: number][];

/** The ranks that a device took on during one frame. */
export interface FrameChanges {
  frame: number;
  worst: number;
  last: number;
}

/** A frame shows the worst that held during it, so that a short alarm is not lost between two frames. */
export function statusRuns(rankBefore: number | null, changes: FrameChanges[]): StatusRuns {
  const ranks = new Map(rankBefore === null ? [] : [[0, rankBefore]]);
  let held = rankBefore ?? Infinity;
  for (const { frame, worst, last } of changes) {
    ranks.set(frame, Math.min(held, worst)).set(frame + 1, last);
    held = last;
  }
  return [...ranks].filter(([, rank], index, runs) => rank !== runs[index - 1]?.[1]);
}

/** Undefined before the device was first heard. */
export function runAt(runs: StatusRuns | undefined, frame: number): StatusRuns[number] | undefined {
  return runs?.findLast(([firstFrame]) => firstFrame <= frame);
}

export function standingAt(runs: StatusRuns | undefined, frame: number): Standing | undefined {
  const run = runAt(runs, frame);
  return run && RANKED_STANDINGS[run[1]];
}

/** How many of these devices count under the status in each frame. */
export function countsByFrame(devices: StatusRuns[], frames: number, status: Status): number[] {
  const steps = new Array<number>(frames + 1).fill(0);
  for (const runs of devices) {
    runs.forEach(([firstFrame, rank], index) => {
      if (!countsAs(RANKED_STANDINGS[rank], status)) return;
      steps[firstFrame]++;
      steps[runs[index + 1]?.[0] ?? frames]--;
    });
  }
  let count = 0;
  return steps.slice(0, frames).map((step) => {
    count += step;
    return count;
  });
}

/** Each frame's last reading, or else an earlier one for as long as that would have counted as fresh. */
export function frameValues(
  window: ReplayWindow,
  points: readonly Point[],
  expectedIntervalS: number,
): (number | null)[] {
  let next = 0;
  return Array.from({ length: window.frames }, (_, frame) => {
    const { start, end } = frameTimes(window, frame);
    while (next < points.length && points[next].ts < start + window.step) next++;
    const newest = points[next - 1];
    return newest && (newest.ts >= start || isFresh(newest.ts, expectedIntervalS, end)) ? newest.value : null;
  });
}

const replayQuery = z.object({
  span: z.enum(['24h', '7d']).default('24h'),
  to: timeField.optional().describe('Now, unless given'),
});
export type ReplayQuery = z.output<typeof replayQuery>;

export const getReplayStatuses = defineCall({
  method: 'GET',
  path: '/replay/statuses',
  summary: 'Read the status of every device over 24 hours or 7 days',
  access: 'viewer',
  query: replayQuery,
  response: windowSchema.extend({
    runs: z
      .record(idField, z.array(z.tuple([z.number(), z.number()])))
      .describe(
        'By device: the frame from which each status holds, and 0 for alarm, 2 for warning or 5 for ok. ' +
          'Offline is 1 with a critical alert, 3 with a warning and 4 with neither',
      ),
  }),
});

const coordinate = z.coerce.number<number>();

export const getReplayValues = defineCall({
  method: 'GET',
  path: '/replay/values',
  summary: `Read one value a frame for the ${MAX_REPLAYED_CHANNELS} devices nearest to a point`,
  access: 'viewer',
  query: replayQuery.extend({
    lat: coordinate.pipe(latField).default(0),
    lon: coordinate.pipe(lonField).default(0),
    quantity: z.enum(COMPARABLE_QUANTITIES).optional().describe("Each device's main channel, unless given"),
  }),
  response: windowSchema.extend({
    values: z.record(idField, z.array(z.number().nullable())).describe("By device, in its channel's own unit"),
    complete: z.boolean().describe('False when devices further away were left out'),
  }),
});
