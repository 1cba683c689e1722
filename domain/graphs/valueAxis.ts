import { scaleLinear } from 'd3-scale';
import { groupBy, isEqual, sortBy, uniqBy } from 'es-toolkit';

import { SEVERITIES } from '../alerts/schemas';
import { withDecimalMark } from '../locale';
import type { Marks } from '../marks/marks';
import { compassPoint } from '../measures/compass';
import { isDirection } from '../sums/sums';
import { formatLineValue, type Line } from './lines';

const TICKS = 4;
/** A smaller spread is the noise of rounding, and is drawn as a level line. */
const FLAT = 1e-9;
/** The share of the axis that is added at each end, for the names of marks. */
const MARK_NAME_ROOM = 0.12;

export interface ValueAxis {
  unit: string;
  lines: Line[];
  domain: number[];
  ticks: { value: number; label: string }[];
  thresholds: Line['thresholds'];
  /** Those that all its lines share. */
  marks?: Marks | null;
}

function stateAxis(lines: Line[]): ValueAxis {
  const ticks = [0, 1].map((value) => ({ value, label: formatLineValue({ ...lines[0], quantity: null }, value) }));
  return { unit: '', lines, domain: [-0.08, 1.08], ticks, thresholds: [] };
}

function directionAxis(lines: Line[]): ValueAxis {
  const ticks = [0, 90, 180, 270, 360].map((value) => ({ value, label: compassPoint(value) }));
  return { unit: '', lines, domain: [0, 360], ticks, thresholds: [] };
}

/** Rules that share a threshold share one line, in the colour of the gravest. */
function gravestThresholds(lines: Line[]): Line['thresholds'] {
  const all = lines.flatMap((line) => line.thresholds);
  return uniqBy(sortBy(all, [({ severity }) => SEVERITIES.indexOf(severity)]), ({ value }) => value);
}

function numberAxis(lines: Line[]): ValueAxis {
  const [{ unit, isBars }] = lines;
  const points = lines.flatMap((line) => line.points);
  const zero = isBars ? [0] : [];
  const lowest = Math.min(...zero, ...points.map(({ min }) => min));
  const highest = Math.max(...zero, ...points.map(({ max }) => max));
  // A threshold or a flood mark far from the readings would flatten them, so it is left off the graph.
  const near = Math.max(2 * (highest - lowest), Math.abs(highest) / 2);
  const isNear = (value: number): boolean => value >= lowest - near && value <= highest + near;
  const thresholds = isBars ? [] : gravestThresholds(lines).filter(({ value }) => isNear(value));
  const marks = !isBars && lines.every((line) => isEqual(line.marks, lines[0].marks)) ? lines[0].marks : null;
  const shownMarks = [marks?.low ?? NaN, marks?.high ?? NaN].filter((value) =>
    marks?.style === 'soil' || marks?.style === 'tank' ? !Number.isNaN(value) : isNear(value),
  );
  const values = [lowest, highest, ...thresholds.map(({ value }) => value), ...shownMarks];
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const scale = scaleLinear().domain(high - low > FLAT ? [low, high] : [isBars ? low : low - 1, high + 1]);
  if (shownMarks.length > 0) scale.domain([-MARK_NAME_ROOM, 1 + MARK_NAME_ROOM].map(scale.invert));
  else scale.nice(TICKS);
  const format = scale.tickFormat(TICKS, Math.max(-low, high) >= 1e6 ? '~s' : 'f');
  const ticks = scale.ticks(TICKS).map((value) => ({ value, label: withDecimalMark(format(value)) }));
  return { unit, lines, domain: scale.domain(), ticks, thresholds, marks };
}

/** One axis for each unit that has readings. Bars and on-off steps get their own. */
export function valueAxes(lines: Line[]): ValueAxis[] {
  const groups = groupBy(
    lines.filter(({ points }) => points.length > 0),
    (line) => [line.isBars, line.kind === 'state', isDirection(line), line.unit].join(),
  );
  return Object.values(groups).map((group) => {
    if (group[0].kind === 'state') return stateAxis(group);
    return isDirection(group[0]) ? directionAxis(group) : numberAxis(group);
  });
}
