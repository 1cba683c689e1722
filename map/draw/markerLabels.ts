import { partition, sortBy } from 'es-toolkit';

import { STATUSES, worstStatus, type Status } from '@/domain/devices/status';
import { boxAt, centreOf, grown, type Box } from '@/domain/layers/mercator';

import { CHIP_PADDING, chipWidth, haloOf, shortened, writeChip, type Chip } from './chips';
import type { DrawnMarker } from './drawList';
import { weatherChips } from './labels';
import type { LabelSpace } from './labelSpace';
import { footprintOf } from './markers';
import { FONTS, type Pen } from './pen';

const LINE_HEIGHT = 14;

function statusOf({ member, cluster }: DrawnMarker): Status {
  return (member?.kind === 'device' ? member.appearance?.status : worstStatus((member ?? cluster).tally)) ?? 'ok';
}

function valueChips({ colours, options: { scale, live } }: Pen, marker: DrawnMarker): Chip[] {
  const { member, reading } = marker;
  if (!reading?.label?.text) return [];
  const { text, stale } = reading.label;
  const isOneOfSeveral = member?.kind === 'site' && member.tally.total > 1;
  const freshColour = live && !scale ? colours[statusOf(marker)] : colours.text;
  const words = scale && isOneOfSeveral ? `${scale.worst.word} ${text}` : text;
  return [{ words, font: FONTS.value, colour: stale ? colours.muted : freshColour }];
}

/** What a marker's label can say, from the least to the most. */
function wordingsOf(pen: Pen, marker: DrawnMarker): Chip[][] {
  const { member, reading } = marker;
  const value = valueChips(pen, marker);
  if (member?.kind === 'site') {
    const chips = [{ words: shortened(member.name), font: FONTS.name }, ...value, ...weatherChips(pen, member)];
    return chips.map((_chip, index) => chips.slice(0, index + 1));
  }
  const caption = member ? reading?.label?.name : pen.options.scale?.worst.word;
  if (!caption || (!member && value.length === 0)) return [value];
  return [value, [{ words: shortened(caption), font: FONTS.plain }, ...value]];
}

function placesFor(pen: Pen, marker: DrawnMarker, chips: Chip[]): Box[] {
  const { x, y, fan } = marker;
  const { left, top, right, bottom } = grown(footprintOf(marker), marker.selected ? 4 : 0.5);
  const halfWidth = Math.max(...chips.map((chip) => chipWidth(pen, chip))) / 2 - CHIP_PADDING + 3;
  const halfHeight = (chips.length * LINE_HEIGHT) / 2;
  const below = { x, y: bottom + halfHeight };
  const above = { x, y: top - halfHeight };
  const atTopOfFan = fan && y < fan.y - 0.6 * fan.radius;
  const centres = atTopOfFan ? [above, below] : [below, above];
  // A value is never put at the side, where the screen's edge could cut 41 % down to 1 %.
  if (chips.every(({ font }) => font === FONTS.name))
    centres.push({ x: right + halfWidth, y }, { x: left - halfWidth, y });
  return centres.map((centre) => boxAt(centre, halfWidth, halfHeight));
}

/** Shares out the room around markers: first a short label for each, worst first, and then longer ones where they fit. */
export class MarkerLabels {
  private readonly pen: Pen;
  private readonly space: LabelSpace;
  private readonly urgent: DrawnMarker[];
  private readonly others: DrawnMarker[];
  private readonly placed = new Map<DrawnMarker, { box: Box; chips: Chip[] }>();

  constructor(pen: Pen, space: LabelSpace, markers: DrawnMarker[]) {
    this.pen = pen;
    this.space = space;
    const worstFirst = sortBy(markers, [(marker) => (marker.selected ? -1 : STATUSES.indexOf(statusOf(marker)))]);
    [this.urgent, this.others] = partition(worstFirst, (marker) => marker.selected || statusOf(marker) === 'alarm');
  }

  placeUrgent(): void {
    for (const marker of this.urgent) this.place(marker, wordingsOf(this.pen, marker)[0]);
  }

  placeOthers(): void {
    for (const marker of this.others) this.place(marker, wordingsOf(this.pen, marker)[0]);
    for (const marker of [...this.urgent, ...this.others])
      wordingsOf(this.pen, marker)
        .slice(1)
        .every((chips) => this.place(marker, chips));
  }

  draw(): void {
    const { pen } = this;
    for (const { box, chips } of this.placed.values()) {
      chips.forEach((chip, row) => {
        const centre = { x: centreOf(box).x, y: Math.round(box.top + (row + 0.5) * LINE_HEIGHT) };
        writeChip(pen, chip, boxAt(centre, chipWidth(pen, chip) / 2), haloOf(pen));
      });
    }
  }

  /** Where these chips find no room, the marker keeps the label that it has. */
  private place(marker: DrawnMarker, chips: Chip[]): boolean {
    if (chips.length === 0) return false;
    const earlier = this.placed.get(marker);
    if (earlier) this.space.release(earlier.box);
    const { isInSight } = this.space;
    // A label that can be read is not given up for a longer one that is cut off.
    const suits = earlier && isInSight(earlier.box) ? isInSight : undefined;
    const box = this.space.claim(placesFor(this.pen, marker, chips), suits);
    if (box) this.placed.set(marker, { box, chips });
    else if (earlier) this.space.reserve(earlier.box);
    return box !== undefined;
  }
}
