import { centreOf, type Box } from '@/domain/layers/mercator';

import { icon, stroke, text, widthOf, type Pen } from './pen';

export const CHIP_HEIGHT = 20;
export const CHIP_PADDING = 7;
const ICON_ROOM = 17;
const LONGEST_NAME = 26;

/** A line of a label. */
export interface Chip {
  words: string;
  font: string;
  colour?: string;
  icon?: { name: string; colour: string };
}

export function shortened(name: string): string {
  const letters = [...name];
  return letters.length > LONGEST_NAME
    ? `${letters
        .slice(0, LONGEST_NAME - 1)
        .join('')
        .trimEnd()}…`
    : name;
}

export function chipWidth(pen: Pen, chip: Chip): number {
  return widthOf(pen, chip.words, chip.font) + 2 * CHIP_PADDING + (chip.icon ? ICON_ROOM : 0);
}

export function drawChip(pen: Pen, chip: Chip, box: Box): void {
  const { context, colours, options } = pen;
  context.beginPath();
  context.roundRect(box.left, box.top, box.right - box.left, box.bottom - box.top, 7);
  if (options.theme === 'light') stroke(pen, { colour: colours.shadow, width: 2 });
  context.fillStyle = `${colours.plate}f0`;
  context.fill();
  writeChip(pen, chip, box);
}

/** Without its plate, which a halo can stand in for. */
export function writeChip(pen: Pen, chip: Chip, box: Box, halo?: string): void {
  const { x, y } = centreOf(box);
  if (chip.icon) icon(pen, chip.icon.name, { x: box.left + CHIP_PADDING + 6, y }, 14, chip.icon.colour);
  text(
    pen,
    chip.words,
    { x: x + (chip.icon ? ICON_ROOM / 2 : 0), y },
    chip.font,
    chip.colour ?? pen.colours.text,
    halo,
  );
}

/** What a name is outlined with: the land's own colour, or a stronger one over a photo, a plan or coloured fields. */
export function haloOf({ colours, options }: Pen): string {
  return options.scale || options.layers.length > 0 ? colours.plate : colours.land;
}
