import { median } from 'es-toolkit';

import type { Point } from '../monitor/readings';
import type { Line } from './lines';

/** Points this many times further apart than most have a gap between them. */
const GAP_STEPS = 8;

/** A line through points in time order that belong to no channel, drawn in their own unit. */
export function plainLine(name: string, unit: string, points: Point[]): Line {
  const usualStep = median(points.slice(1).map(({ ts }, before) => ts - points[before].ts)) || 0;
  return {
    channel_id: name,
    name,
    unit,
    kind: 'gauge',
    quantity: null,
    system: 'metric',
    bucket: 0,
    reach: usualStep * GAP_STEPS,
    freshFor: 0,
    points: points.map(({ ts, value }) => ({ ts, end: ts, value, min: value, max: value })),
    isBars: false,
    thresholds: [],
    stats: undefined,
    marks: null,
    dueAt: null,
    corrected: [],
    entered: [],
  };
}
