import { compact, uniq } from 'es-toolkit';

import type { Frame } from '../frame';
import { stepOf } from '../background/grid';
import { layersIn } from '../background/layers';
import type { MapOptions } from '../protocol';

const BASE_CREDIT = 'Natural Earth · GeoNames';
/** Farther out, no one scale holds across the view. */
const SCALE_ZOOM = 3;

export function element(id: string): HTMLElement {
  return document.getElementById(id) as HTMLElement;
}

function write(id: string, words: string): void {
  if (element(id).textContent !== words) element(id).textContent = words;
}

export function showScaleAndCredits(frame: Frame, { units, layers }: MapOptions): void {
  const { pixels, words } = stepOf(frame, units);
  element('scale').style.width = `${Math.round(pixels)}px`;
  write('scale', frame.zoom < SCALE_ZOOM ? '' : words);
  write(
    'credits',
    uniq(compact([...layersIn(frame, layers).map(({ attribution }) => attribution), BASE_CREDIT])).join(' · '),
  );
}

/** Covers the map, since an empty or an old picture would pass for one with nothing wrong on it. */
export function showFailure(failed: boolean): void {
  element('failure').hidden = !failed;
}
