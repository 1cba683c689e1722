import * as z from 'zod';

import { defineCall } from '../call';
import { latField, lonField, timeField } from '../fields';
import type { Point } from '../monitor/readings';
import { MINUTE, toIso } from '../time';

const MAX_TRAIL_POINTS = 500;

const trailSchema = z.object({ points: z.array(z.object({ ts: timeField, lat: latField, lon: lonField })) });
export type Trail = z.infer<typeof trailSchema>;

export const getTrail = defineCall({
  method: 'GET',
  path: '/devices/:id/trail',
  summary: `Read where a device has reported from in the last 24 hours, as at most ${MAX_TRAIL_POINTS} points`,
  access: 'viewer',
  response: trailSchema,
});

/** Both lists are in time order. They are paired by the nearest time, as some trackers send each in its own message. */
export function trailOf(latitudes: Point[], longitudes: Point[]): Trail {
  let nearest = 0;
  const fixes = latitudes.flatMap(({ ts, value: lat }) => {
    const gapTo = (index: number): number => Math.abs((longitudes[index]?.ts ?? Infinity) - ts);
    while (gapTo(nearest + 1) < gapTo(nearest)) nearest++;
    if (gapTo(nearest) >= MINUTE) return [];
    const lon = longitudes[nearest].value;
    // A receiver without a fix reports 0,0.
    return lat === 0 && lon === 0 ? [] : [{ ts, lat, lon }];
  });
  const count = Math.min(fixes.length, MAX_TRAIL_POINTS);
  const stride = (fixes.length - 1) / Math.max(1, count - 1);
  const kept = Array.from({ length: count }, (_, index) => fixes[Math.round(index * stride)]);
  return { points: kept.map((fix) => ({ ...fix, ts: toIso(fix.ts) })) };
}
