import { wrap } from 'comlink';

import type { DrawList, SentDrawList } from '../draw/drawList';
import type { Area } from '../model/features';
import type { Painter } from '../painter/paintWorker';
import { showFailure } from './notices';

/** The worker's bundle. The build fills this in, since a page that is opened as a file may load no other. */
declare const PAINTER_SCRIPT: string;

const worker = new Worker(URL.createObjectURL(new Blob([PAINTER_SCRIPT], { type: 'text/javascript' })));
worker.onerror = () => showFailure(true);

export const painter = wrap<Painter>(worker);

let sentAreas = new Set<Area>();

/** Every draw list must come through here, in the order in which the worker gets them. */
export function abridged(drawList: DrawList): SentDrawList {
  const areas = drawList.areas.map(({ area, tally }) => ({ area: sentAreas.has(area) ? area.id : area, tally }));
  sentAreas = new Set(drawList.areas.map(({ area }) => area));
  return { ...drawList, areas };
}
