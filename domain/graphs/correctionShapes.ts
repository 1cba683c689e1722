import type { GraphInput, GraphLayout } from './layout';
import { dotPath, rectanglePath } from './shapes';

/** So that one reading left out of a year still shows. */
const MARGIN = 2;

/** Marks on the time axis where each line is not as it was sent. */
export function drawCorrections({ frame, x, shapes }: GraphLayout, { lines, colours }: GraphInput): void {
  for (const [index, { corrected, entered }] of lines.entries()) {
    const bars = corrected.map(({ from, to }) =>
      rectanglePath(x(from) - MARGIN, frame.bottom - MARGIN, x(to) + MARGIN, frame.bottom + MARGIN),
    );
    const path = [...bars, ...entered.map((time) => dotPath(x(time), frame.bottom))].join('');
    if (path) shapes.push({ part: 'event', path, fill: lines.length > 1 ? colours.lines[index] : colours.event });
  }
}
