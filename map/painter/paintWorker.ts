// The map's worker. It reads vector tiles and draws every picture, which leaves the page's thread to the fingers.

import { expose, transfer } from 'comlink';

import type { Plan, SentPlan, WrittenName } from '../draw/plan';
import { drawPatches, drawScene } from '../draw/scene';
import type { FileRequest } from '../ground/layerFiles';
import type { Area } from '../model/things';
import { loadFonts } from './fonts';
import { Ground } from './ground';
import { Surface } from './surface';

interface Painting {
  picture: ImageBitmap;
  names: WrittenName[];
  requests: FileRequest[];
  awaitsFiles: boolean;
}

const ground = new Ground();
const surface = new Surface({ alpha: true });
let lastAreas = new Map<string, Area>();

function completed(sent: SentPlan): Plan {
  const areas = sent.areas.map(({ area, tally }) => ({
    area: typeof area === 'string' ? (lastAreas.get(area) as Area) : area,
    tally,
  }));
  lastAreas = new Map(areas.map(({ area }) => [area.id, area]));
  return { ...sent, areas };
}

const painter = {
  /** `redraw` is called whenever the last picture will no longer do. */
  async start(redraw: () => unknown): Promise<void> {
    for (const kept of [ground, surface]) kept.onLoss(() => redraw());
    await loadFonts();
    redraw();
  },

  addBaseTile: ground.addBaseTile.bind(ground),
  receiveFile: ground.receiveFile.bind(ground),

  async paint(sent: SentPlan, pixelRatio: number, withGround: boolean): Promise<Painting> {
    const plan = completed(sent);
    const pen = surface.penFor(plan);
    surface.clear(plan.frame, pixelRatio);
    if (withGround) ground.prepare(plan, pixelRatio);
    ground.layUnder(pen);
    const names = drawScene(pen, plan, ground.places);
    const picture = await surface.picture();
    const { unsent, waiting } = ground.files;
    return transfer({ picture, names, requests: unsent.splice(0), awaitsFiles: waiting }, [picture]);
  },

  async patch(sent: SentPlan, outdated: number[]): Promise<ImageBitmap> {
    const pen = surface.penFor(sent);
    drawPatches(pen, completed(sent), outdated, () => ground.layUnder(pen));
    const picture = await surface.picture();
    return transfer(picture, [picture]);
  },
};

export type Painter = typeof painter;

expose(painter);
