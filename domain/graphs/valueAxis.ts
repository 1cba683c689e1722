import { scaleLinear } from 'd3-scale';
import { groupBy, uniqBy } from 'es-toolkit';

import { formatLineValue, type Line } from './lines';

const TICKS = 4;
/** A smaller spread is the noise of rounding, and is drawn as a level line. */
const FLAT = 1e-9;

export interface ValueAxis {
  unit: string;
  lines: Line[];
  domain: number[];
  ticks: { value: number; label: string }[];
  thresholds: Line['thresholds'];
}

function stateAxis(lines: Line[]): ValueAxis {
  const ticks = [0, 1].map((value) => ({ value, label: formatLineValue({ ...lines[0], quantity: null }, value) }));
  return { unit: '', lines, domain: [-0.08, 1.08], ticks, thresholds: [] };
}

function numberAxis(lines: Line[]): ValueAxis {
  const [{ unit, kind }] = lines;
  const points = lines.flatMap((line) => line.points);
  const zero = kind === 'amount' ? [0] : [];
  const lowest = Math.min(...zero, ...points.map(({ min }) => min));
  const highest = Math.max(...zero, ...points.map(({ max }) => max));
  // A threshold far from the readings would flatten them, so it is left off the graph.
  const near = Math.max(2 * (highest - lowest), Math.abs(highest) / 2);
  const thresholds = uniqBy(
    kind === 'amount' ? [] : lines.flatMap((line) => line.thresholds),
    ({ value }) => value,
  ).filter(({ value }) => value >= lowest - near && value <= highest + near);
  const values = [lowest, highest, ...thresholds.map(({ value }) => value)];
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const scale = scaleLinear()
    .domain(high - low > FLAT ? [low, high] : [kind === 'amount' ? low : low - 1, high + 1])
    .nice(TICKS);
  const format = scale.tickFormat(TICKS, Math.max(-low, high) >= 1e6 ? '~s' : 'f');
  const ticks = scale.ticks(TICKS).map((value) => ({ value, label: format(value) }));
  return { unit, lines, domain: scale.domain(), ticks, thresholds };
}

/** One axis for each unit that has readings. Bars and on-off steps get their own. */
export function valueAxes(lines: Line[]): ValueAxis[] {
  const groups = groupBy(
    lines.filter(({ points }) => points.length > 0),
    ({ kind, unit }) => `${kind === 'counter' ? 'gauge' : kind} ${unit}`,
  );
  return Object.values(groups).map((group) => (group[0].kind === 'state' ? stateAxis : numberAxis)(group));
}
