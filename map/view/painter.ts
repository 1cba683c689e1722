import { wrap } from 'comlink';

import type { Plan, SentPlan } from '../draw/plan';
import type { Frame } from '../frame';
import { groundTileId, groundTiles } from '../ground/format';
import type { Area } from '../model/things';
import type { Painter } from '../painter/paintWorker';
import { showFailure } from './notices';

/** The worker's bundle. The build fills this in, since a page that is opened as a file may load no other. */
declare const PAINTER_SCRIPT: string;

const worker = new Worker(URL.createObjectURL(new Blob([PAINTER_SCRIPT], { type: 'text/javascript' })));
worker.onerror = () => showFailure(true);

export const painter = wrap<Painter>(worker);

let sentAreas = new Set<Area>();

/** Every plan must come through here, in the order in which the worker gets them. */
export function abridged(plan: Plan): SentPlan {
  const areas = plan.areas.map(({ area, tally }) => ({ area: sentAreas.has(area) ? area.id : area, tally }));
  sentAreas = new Set(plan.areas.map(({ area }) => area));
  return { ...plan, areas };
}

/** Moves the base map's tiles for this frame out of the page, which a worker cannot read. */
export function handOverGround(frame: Frame): void {
  for (const { z, x, y } of groundTiles(frame)) {
    const holder = document.getElementById(groundTileId(z, x, y));
    if (holder) void painter.addBaseTile({ z, x, y }, holder.textContent);
    holder?.remove();
  }
}
