import { wrap } from 'comlink';

import type { DrawList, SentDrawList } from '../draw/drawList';
import type { Area, Line } from '../model/features';
import type { Painter } from '../painter/paintWorker';
import { showFailure } from './notices';

/** The worker's bundle. The build fills this in, since a page that is opened as a file may load no other. */
declare const PAINTER_SCRIPT: string;

const worker = new Worker(URL.createObjectURL(new Blob([PAINTER_SCRIPT], { type: 'text/javascript' })));
worker.onerror = () => showFailure(true);

export const painter = wrap<Painter>(worker);

let sentShapes = new Set<Area | Line>();

/** Every draw list must come through here, in the order in which the worker gets them. */
export function withoutSentShapes(drawList: DrawList): SentDrawList {
  const areas = drawList.areas.map((drawn) => (sentShapes.has(drawn.area) ? { ...drawn, area: drawn.area.id } : drawn));
  const lines = drawList.lines.map((line) => (sentShapes.has(line) ? line.id : line));
  sentShapes = new Set([...drawList.areas.map(({ area }) => area), ...drawList.lines]);
  return { ...drawList, areas, lines };
}
