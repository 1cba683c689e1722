import { STATUSES, worstStatus } from '@/domain/devices/status';
import { boxAt, centreOf, distance, grown, overlaps, type Box, type Point } from '@/domain/layers/mercator';
import { formatNumber, withUnit } from '@/domain/measures/format';
import { USES } from '@/domain/sites/uses';

import { toCanvas } from '../frame';
import { meanOf, type Tally } from '../model/tally';
import { CHIP_HEIGHT, chipWidth, drawChip, shortened, type Chip } from './chips';
import type { LabelSpace } from './labelSpace';
import { footprintOf } from './markers';
import { disc, FONTS, text, widthOf, type Pen } from './pen';
import type { OpenSite, DrawnMarker, DrawnSite } from './drawList';

const LINE = CHIP_HEIGHT + 2;
const PIN_NAMES_ZOOM = 16.5;
/** With another marker this near, a pin's name could be taken for that one's. */
const PIN_NAME_ROOM = 90;

export function meanText({ options: { scale } }: Pen, tally: Tally): string | undefined {
  const mean = meanOf(tally);
  if (!scale || mean === null) return undefined;
  return withUnit(formatNumber(mean), scale.unit);
}

function weatherChips({ options, colours }: Pen, site: DrawnSite): Chip[] {
  const weather = options.weather[site.id];
  if (!weather) return [];
  const colour = /sunny|partly/.test(weather.icon) ? colours.accentText : colours.info;
  return [{ words: weather.text, font: FONTS.plain, icon: { name: weather.icon, colour } }];
}

function chipsOf(pen: Pen, { member, cluster }: DrawnMarker): Chip[] {
  if (member?.kind === 'device') {
    const { label } = member;
    const colour = label?.stale ? pen.colours.muted : undefined;
    return label?.text ? [{ words: label.text, font: FONTS.value, colour }] : [];
  }
  const { tally } = member ?? cluster;
  const mean = meanText(pen, tally);
  const meanChips = mean ? [{ words: tally.measured > 1 ? `avg ${mean}` : mean, font: FONTS.value }] : [];
  if (!member) return meanChips;
  return [{ words: shortened(member.name), font: FONTS.name }, ...meanChips, ...weatherChips(pen, member)];
}

/** Draws as many of the chips as fit, one under another, in the first free place. */
function drawStack(
  pen: Pen,
  space: LabelSpace,
  chips: Chip[],
  centresFor: (halfWidth: number, halfHeight: number) => Point[],
): Box | undefined {
  if (chips.length === 0) return undefined;
  const widths = chips.map((chip) => chipWidth(pen, chip));
  const [halfWidth, halfHeight] = [Math.max(...widths) / 2, (chips.length * LINE) / 2 - 1];
  const box = space.claim(centresFor(halfWidth, halfHeight).map((centre) => boxAt(centre, halfWidth, halfHeight)));
  if (!box) return drawStack(pen, space, chips.slice(0, -1), centresFor);
  chips.forEach((chip, row) => {
    const centre = { x: box.left + halfWidth, y: Math.round(box.top + row * LINE + CHIP_HEIGHT / 2) };
    drawChip(pen, chip, boxAt(centre, widths[row] / 2, CHIP_HEIGHT / 2));
  });
  return box;
}

function urgencyOf({ member, cluster, selected }: DrawnMarker): number {
  if (selected) return -1;
  const status = member?.kind === 'device' ? member.appearance?.status : worstStatus((member ?? cluster).tally);
  return status ? STATUSES.indexOf(status) : STATUSES.length;
}

/** Where there is not room for all, the selected marker keeps its label, and then the worst off. */
export function drawMarkerLabels(pen: Pen, space: LabelSpace, markers: DrawnMarker[]): void {
  for (const marker of [...markers].sort((a, b) => urgencyOf(a) - urgencyOf(b))) {
    const { x, y, fan } = marker;
    const { left, top, right, bottom } = grown(footprintOf(marker), marker.selected ? 4 : 1);
    const atTopOfFan = fan && y < fan.y - 0.6 * fan.radius;
    drawStack(pen, space, chipsOf(pen, marker), (halfWidth, halfHeight) => {
      const [below, above] = [
        { x, y: bottom + halfHeight },
        { x, y: top - halfHeight },
      ];
      return [
        ...(atTopOfFan ? [above, below] : [below, above]),
        { x: right + halfWidth, y },
        { x: left - halfWidth, y },
      ];
    });
  }
}

/** Close in, where the names of sites and areas have left the view, pins get theirs in what room is left. */
export function drawPinNames(pen: Pen, space: LabelSpace, markers: DrawnMarker[]): void {
  if (pen.frame.zoom < PIN_NAMES_ZOOM) return;
  for (const marker of markers) {
    const name = marker.member?.kind === 'device' && marker.member.label?.name;
    if (!name || markers.some((other) => other !== marker && distance(other, marker) < PIN_NAME_ROOM)) continue;
    drawStack(pen, space, [{ words: shortened(name), font: FONTS.name }], (_halfWidth, halfHeight) => [
      { x: marker.x, y: footprintOf(marker).top - 4 - halfHeight },
    ]);
  }
}

/** A site that has given way to its pins keeps its name above them. */
export function drawSiteTitle(pen: Pen, space: LabelSpace, site: OpenSite): Box | undefined {
  const { extent } = site;
  const { x, y } = toCanvas(pen.frame, { x: centreOf(extent).x, y: extent.top });
  if (!overlaps(boxAt({ x, y }), pen.frame.canvas)) return undefined;
  const icon = site.use ? { name: USES[site.use].icon, colour: pen.colours.accentText } : undefined;
  const chips = [{ words: shortened(site.name), font: FONTS.name, icon }, ...weatherChips(pen, site)];
  return drawStack(pen, space, chips, (_halfWidth, halfHeight) =>
    [10, 30, 56, 82, 108, 134, 160].map((rise) => ({ x, y: y - rise - halfHeight })),
  );
}

export interface Place extends Point {
  name: string;
}

export function drawPlaces(pen: Pen, space: LabelSpace, places: Place[]): void {
  const { frame, colours } = pen;
  for (const place of places) {
    const at = toCanvas(frame, place);
    if (!overlaps(boxAt(at), frame.canvas)) continue;
    const name = shortened(place.name);
    const centre = { x: at.x, y: at.y - 11 };
    if (!space.claim([boxAt(centre, widthOf(pen, name, FONTS.plain) / 2 + 6, 14)])) continue;
    disc(pen, at, 2, colours.outline);
    text(pen, name, centre, FONTS.plain, colours.muted, pen.options.layers.length > 0 ? colours.land : undefined);
  }
}
