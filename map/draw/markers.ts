import { BADGES, type Badge } from '@/domain/devices/badge';
import { STATUSES, worstStatus } from '@/domain/devices/status';
import type { Box } from '@/domain/layers/mercator';
import { withDecimalMark } from '@/domain/locale';
import { USES } from '@/domain/sites/uses';

import { countIn, PIN_RADIUS, type Fan } from '../model/markers';
import type { Tally } from '../model/tally';
import { inkOn, measuredColour } from './colours';
import { groupBadge, RING_STEPS, ringEnds } from './signatures';
import { disc, FONTS, FULL_TURN, icon, line, ring, text, type Pen } from './pen';
import type { DrawnMarker, DrawnPin } from './drawList';

/** Just past the badge, which would otherwise hide the worst status. */
const RING_START = 0.195;
const SEGMENT_GAP = 0.012;

function shortCount(count: number): string {
  return count < 1000 ? String(count) : `${withDecimalMark(Number((count / 1000).toFixed(count < 9950 ? 1 : 0)))}k`;
}

/** The whole pixels that a marker can cover, with a badge at its upper right. */
export function footprintOf({ x, y, radius }: DrawnMarker): Box {
  const [plain, badged] = [radius + 2, radius * 0.8 + (radius < PIN_RADIUS ? 8 : 10.5)];
  return {
    left: Math.floor(x - plain),
    top: Math.floor(y - badged),
    right: Math.ceil(x + badged),
    bottom: Math.ceil(y + plain + 1),
  };
}

function drawBadge(pen: Pen, { x, y, radius }: DrawnMarker, name: Badge): void {
  const { icon: symbol, tone } = BADGES[name];
  const at = { x: x + radius * 0.8, y: y - radius * 0.8 };
  const size = radius < PIN_RADIUS ? 6 : 8.5;
  disc(pen, at, size + 2, pen.colours.plate);
  disc(pen, at, size, pen.colours[tone]);
  icon(pen, symbol, at, size * 1.4, pen.colours.onStatus);
}

function drawPlate(pen: Pen, marker: DrawnMarker): void {
  if (pen.options.theme === 'light') disc(pen, { x: marker.x, y: marker.y + 1 }, marker.radius + 2, pen.colours.shadow);
  disc(pen, marker, marker.radius + 1.5, pen.colours.plate);
}

/** The ends of a scale can be as dark or as pale as the background, hence the edge. */
function drawMeasured(pen: Pen, marker: DrawnMarker, colour: string): void {
  disc(pen, marker, pen.options.live ? marker.radius : marker.radius - 3.5, colour);
  ring(pen, marker, marker.radius - 0.5, { colour: pen.colours.text, width: 1.25 });
}

/** A ring that is as full as the tank. A stored level is faint, so that it never passes for live. */
function drawTank(pen: Pen, marker: DrawnMarker, level: number, colour: string): void {
  const { context, options } = pen;
  const { x, y, radius } = marker;
  ring(pen, marker, radius - 1, { colour, width: 2 });
  const surface = Math.asin(1 - 2 * level);
  context.beginPath();
  context.arc(x, y, radius * 0.76, surface, Math.PI - surface);
  context.fillStyle = options.live ? colour : `${colour}59`;
  context.fill();
}

function drawPin(pen: Pen, marker: DrawnMarker, { appearance, icon: symbol }: DrawnPin): void {
  if (!appearance) return;
  const { colours, options } = pen;
  const { radius } = marker;
  const measured = measuredColour(options.scale, marker.reading);
  const level = marker.reading?.label?.level;
  const colour = options.scale ? colours.offline : colours[appearance.status];
  const filled = options.live && !options.scale && appearance.status !== 'offline';
  drawPlate(pen, marker);
  if (measured) drawMeasured(pen, marker, measured);
  else if (level !== undefined) drawTank(pen, marker, level, colour);
  else if (filled) disc(pen, marker, radius, colour);
  else {
    const step = ((radius - 1) * FULL_TURN) / 11;
    const dash = appearance.status === 'offline' ? [step * 0.6, step * 0.4] : undefined;
    ring(pen, marker, radius - 1, { colour, width: 2, dash });
  }
  if (level === undefined)
    icon(pen, symbol, marker, radius * 1.15, measured ? inkOn(measured) : filled ? colours.onStatus : colour);
  if (appearance.badge) drawBadge(pen, marker, appearance.badge);
}

function drawStatusRing(pen: Pen, marker: DrawnMarker, tally: Tally): void {
  const width = pen.options.live && marker.radius >= PIN_RADIUS ? marker.radius / 4.75 : 2;
  const radius = marker.radius - width / 2;
  const ends = ringEnds(tally);
  STATUSES.forEach((status, index) => {
    const [from, to] = [(ends[index - 1] ?? 0) / RING_STEPS, ends[index] / RING_STEPS];
    const style = { colour: pen.colours[status], width, dash: status === 'offline' ? [3, 1.5] : undefined };
    if (to > from)
      ring(pen, marker, radius, style, RING_START + from, RING_START + to - (to - from < 1 ? SEGMENT_GAP : 0));
  });
}

/** A site or a cluster: a ring of its statuses, or the colour of its worst value, with a badge for any problem. */
function drawGroup(pen: Pen, marker: DrawnMarker, tally: Tally, content: { icon: string } | { count: number }): void {
  const { colours, options } = pen;
  const measured = measuredColour(options.scale, marker.reading);
  const level = marker.reading?.label?.level;
  drawPlate(pen, marker);
  if (measured) drawMeasured(pen, marker, measured);
  else if (level !== undefined) drawTank(pen, marker, level, colours[worstStatus(tally) ?? 'offline']);
  else if (options.scale || tally.total === 0)
    ring(pen, marker, marker.radius - 1, { colour: colours.outline, width: 2 });
  else drawStatusRing(pen, marker, tally);

  const ink = measured ? inkOn(measured) : colours.text;
  if ('count' in content) text(pen, shortCount(content.count), marker, FONTS.name, ink);
  else if (level === undefined) icon(pen, content.icon, marker, Math.max(marker.radius, 17), ink);

  const badge = groupBadge(tally);
  if (badge) drawBadge(pen, marker, badge);
}

function drawFan(pen: Pen, fan: Fan, markers: DrawnMarker[]): void {
  const { plate, outline } = pen.colours;
  if (fan.raised) disc(pen, fan, fan.radius + 34, `${plate}d9`);
  for (const marker of markers)
    if (marker.fan === fan) line(pen, [fan, marker], { colour: `${outline}99`, width: 1.5 });
  disc(pen, fan, 3.5, outline);
}

export function drawMarkers(pen: Pen, markers: DrawnMarker[]): void {
  const fans = new Set<Fan>();
  for (const marker of markers) {
    const { member, cluster, fan, selected } = marker;
    if (fan && !fans.has(fan)) {
      fans.add(fan);
      drawFan(pen, fan, markers);
    }
    if (member && selected) {
      const status = member.kind === 'site' ? worstStatus(member.tally) : member.appearance?.status;
      disc(pen, marker, marker.radius + 11, `${pen.colours[status ?? 'offline']}45`);
      disc(pen, marker, marker.radius + 4.5, pen.colours.text);
    }
    if (cluster) drawGroup(pen, marker, cluster.tally, { count: countIn(cluster) });
    else if (member.kind === 'device') drawPin(pen, marker, member);
    else drawGroup(pen, marker, member.tally, { icon: member.use ? USES[member.use].icon : 'map-marker' });
  }
}
