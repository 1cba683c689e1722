import { boxAt, centreOf, overlaps, type Box, type Point } from '@/domain/layers/mercator';
import { USES } from '@/domain/sites/uses';

import { toCanvas } from '../frame';
import { CHIP_HEIGHT, chipWidth, drawChip, shortened, type Chip } from './chips';
import type { DrawnSite, OpenSite } from './drawList';
import type { LabelSpace } from './labelSpace';
import { disc, FONTS, text, widthOf, type Pen } from './pen';

const TITLE_LINE = CHIP_HEIGHT + 2;
/** How far from a site its title is tried, in pixels. */
const TITLE_GAPS = [10, 30, 56, 82, 108, 134, 160];

export function weatherChips({ options, colours }: Pen, site: DrawnSite): Chip[] {
  const weather = options.weather[site.id];
  if (!weather) return [];
  const colour = /sunny|partly/.test(weather.icon) ? colours.accentText : colours.info;
  return [{ words: weather.text, font: FONTS.plain, icon: { name: weather.icon, colour } }];
}

/** A site that has given way to its pins keeps its name above them or, without room there, below. */
export function drawSiteTitle(pen: Pen, space: LabelSpace, site: OpenSite): Box | undefined {
  const { extent } = site;
  const { x, y } = toCanvas(pen.frame, { x: centreOf(extent).x, y: extent.top });
  if (!overlaps(boxAt({ x, y }), pen.frame.canvas)) return undefined;
  const icon = site.use ? { name: USES[site.use].icon, colour: pen.colours.accentText } : undefined;
  const chips = [{ words: shortened(site.name), font: FONTS.name, icon }, ...weatherChips(pen, site)];
  const widths = chips.map((chip) => chipWidth(pen, chip));
  const [halfWidth, halfHeight] = [Math.max(...widths) / 2, (chips.length * TITLE_LINE) / 2 - 1];
  const bottom = y + (extent.bottom - extent.top) * pen.frame.scale;
  const rows = [
    ...TITLE_GAPS.map((gap) => y - gap - halfHeight),
    ...TITLE_GAPS.map((gap) => bottom + gap + halfHeight),
  ];
  const box = space.claim(rows.map((row) => boxAt({ x, y: row }, halfWidth, halfHeight)));
  if (!box) return undefined;
  chips.forEach((chip, row) => {
    const centre = { x, y: Math.round(box.top + row * TITLE_LINE + CHIP_HEIGHT / 2) };
    drawChip(pen, chip, boxAt(centre, widths[row] / 2, CHIP_HEIGHT / 2));
  });
  return box;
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
