import { centreOf, metresPerUnit, unproject } from '@/domain/layers/mercator';
import { convertValue, type UnitSystem } from '@/domain/measures/units';

import type { Pen } from '../draw/pen';
import type { Frame } from '../frame';

const GRID_ZOOM = 12;
const LONGEST_STEP = 120;

export interface Step {
  pixels: number;
  words: string;
}

/** A round distance that suits the zoom. It is the length of the scale bar, and the side of a square of the grid. */
export function stepOf({ world, scale }: Frame, units: UnitSystem): Step {
  // Holding the latitude to a quarter of a degree keeps the lines still while the map is panned.
  const lat = Math.round(unproject(centreOf(world)).lat * 4) / 4;
  const longest = (unit: string): number =>
    convertValue((LONGEST_STEP * metresPerUnit(lat)) / scale, 'length', 'm', unit) ?? 0;
  const [small, large, ratio] = units === 'us' ? (['ft', 'mi', 5280] as const) : (['m', 'km', 1000] as const);
  const [most, unit] = longest(small) >= ratio ? [longest(small) / ratio, large] : [longest(small), small];
  const power = 10 ** Math.floor(Math.log10(most));
  const length = power * ([5, 2].find((digit) => digit * power <= most) ?? 1);
  return { pixels: (LONGEST_STEP * length) / most, words: `${length} ${unit}` };
}

export function drawGrid({ context, frame, colours, options }: Pen): void {
  if (frame.zoom < GRID_ZOOM) return;
  const { world, canvas, scale } = frame;
  const { pixels } = stepOf(frame, options.units);
  context.fillStyle = colours.grid;
  for (let x = -((world.left * scale) % pixels); x < canvas.right; x += pixels)
    context.fillRect(Math.round(x), 0, 1, canvas.bottom);
  for (let y = -((world.top * scale) % pixels); y < canvas.bottom; y += pixels)
    context.fillRect(0, Math.round(y), canvas.right, 1);
}
