import type { ScaleLinear } from 'd3-scale';

import { MARK_SIDES, MARK_STYLES, markThatMatters, type MarkSide } from '../marks/marks';
import { whenText } from '../marks/wording';
import { formatNumber } from '../measures/format';
import type { GraphInput, GraphLayout } from './layout';
import { dotPath, rectanglePath } from './shapes';
import type { ValueAxis } from './valueAxis';

type Scale = ScaleLinear<number, number>;

/** A forecast may lengthen the time axis by this share, and runs off its end if it needs more. */
const FORECAST_ROOM = 0.2;

/** Where a mark's name stands, so that it can be dragged by it. */
export interface MarkHandle {
  side: MarkSide;
  name: string;
  y: number;
  valueAt(y: number): number;
}

/** The band between the marks, and a named line at each. The low one is named at the left and the high at the right. */
export function drawMarks(layout: GraphLayout, input: GraphInput, { marks, unit }: ValueAxis, y: Scale): void {
  if (!marks) return;
  const { frame, shapes, labels, markHandles } = layout;
  const { colours, fontSize } = input;
  const [bottom, top] = y.range();
  const within = y.copy().clamp(true);
  const bandTop = marks.high === null ? top : within(marks.high);
  const bandBottom = marks.low === null ? bottom : within(marks.low);
  const band = rectanglePath(frame.left, bandTop, frame.right, bandBottom);
  shapes.push({ part: 'marks', path: band, fill: colours.ok, opacity: 0.09 });

  const style = MARK_STYLES[marks.style];
  for (const side of MARK_SIDES) {
    const value = marks[side];
    if (value === null || within(value) !== y(value)) continue;
    const colour = style.bad.some((bad) => bad === side) ? colours.critical : colours.info;
    const path = `M${frame.left},${y(value).toFixed(1)}H${frame.right}`;
    shapes.push({ part: 'marks', path, stroke: colour, dashed: true, opacity: 0.8 });
    if (!fontSize) continue;
    const hasRoomBelow = side === 'low' && y(value) + 1.4 * fontSize <= frame.bottom;
    labels.push({
      text: `${style[side]} ${formatNumber(value, unit).replace(/[.,]0$/, '')}`,
      x: side === 'low' ? frame.left + 4 : frame.right - 4,
      y: y(value) + (hasRoomBelow ? 1.2 : -0.4) * fontSize,
      anchor: side === 'low' ? 'start' : 'end',
      colour,
    });
    if (input.lines.length === 1) markHandles.push({ side, name: style[side], y: y(value), valueAt: y.invert });
  }
}

export function endWithForecast({ lines, period: { from, to }, fontSize }: GraphInput): number {
  const dueAt = lines[0]?.dueAt;
  if (!fontSize || !dueAt || dueAt <= to) return to;
  return Math.min(dueAt + 0.04 * (to - from), to + FORECAST_ROOM * (to - from));
}

/** A dotted line from the last reading to where it will meet its mark. */
export function drawForecast(layout: GraphLayout, input: GraphInput, { marks, lines }: ValueAxis, y: Scale): void {
  const { frame, x, shapes, labels } = layout;
  const { period, timeZone, fontSize, colours } = input;
  const [{ dueAt, points, bucket }] = lines;
  const last = points[points.length - 1];
  const mark = marks && markThatMatters(last.value, marks);
  if (!mark || !dueAt || dueAt <= period.to) return;

  const end = Math.min(dueAt, x.domain()[1]);
  const endY = y.copy().clamp(true)(last.value + ((mark.value - last.value) * (end - last.ts)) / (dueAt - last.ts));
  const path = `M${x(last.ts + bucket / 2)},${y(last.value)}L${x(end)},${endY}`;
  shapes.push({ part: 'forecast', path, stroke: colours.warning, width: 1.75, dashed: true });
  if (end === dueAt) shapes.push({ part: 'forecast', path: dotPath(x(end), endY, 3.5), fill: colours.warning });
  const markY = y.copy().clamp(true)(mark.value);
  labels.push({
    text: whenText(dueAt, timeZone, period.to),
    x: frame.right - 4,
    y: markY + (markY + 1.6 * fontSize <= frame.bottom ? 1.4 : -0.8) * fontSize,
    anchor: 'end',
    colour: colours.warning,
  });
}
