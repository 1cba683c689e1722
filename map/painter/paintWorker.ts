// The map's worker. It reads vector tiles and draws every picture, which leaves the page's thread to the fingers.

import { expose, transfer } from 'comlink';

import { setLocale } from '@/domain/locale';

import type { DrawList, SentDrawList, WrittenName } from '../draw/drawList';
import { drawPatches, drawScene } from '../draw/scene';
import type { FileRequest } from '../background/layerFiles';
import type { Area, Line } from '../model/features';
import { loadFonts, type FontFiles } from './fonts';
import { Background } from './background';
import { Surface } from './surface';

interface Painting {
  picture: ImageBitmap;
  names: WrittenName[];
  requests: FileRequest[];
  awaitsFiles: boolean;
}

/** A worker cannot use the page's fonts, and has a set of its own. */
declare const fonts: FontFaceSet;

const background = new Background();
const surface = new Surface({ alpha: true });
let lastShapes = new Map<string, Area | Line>();

function inFull<Shape extends Area | Line>(shape: Shape | string): Shape {
  return typeof shape === 'string' ? (lastShapes.get(shape) as Shape) : shape;
}

function completed(sent: SentDrawList): DrawList {
  const areas = sent.areas.map((drawn) => ({ ...drawn, area: inFull(drawn.area) }));
  const lines = sent.lines.map(inFull);
  lastShapes = new Map([...areas.map(({ area }) => area), ...lines].map((shape) => [shape.id, shape]));
  return { ...sent, areas, lines };
}

const painter = {
  /** `redraw` is called whenever the last picture will no longer do. */
  async start(fontFiles: FontFiles, redraw: () => unknown): Promise<void> {
    for (const canvas of [background, surface]) canvas.onLoss(() => redraw());
    await loadFonts(fonts, fontFiles);
    redraw();
  },

  addBaseMapFile: background.addBaseMapFile.bind(background),
  receiveFile: background.receiveFile.bind(background),

  async paint(sent: SentDrawList, pixelRatio: number, withBackground: boolean): Promise<Painting> {
    setLocale(sent.options.locale);
    const drawList = completed(sent);
    const pen = surface.penFor(drawList);
    surface.clear(drawList.frame, pixelRatio);
    if (withBackground) background.prepare(drawList, pixelRatio);
    background.layUnder(pen);
    const names = drawScene(pen, drawList, background.places);
    const picture = await surface.picture();
    const { unsent, waiting } = background.files;
    return transfer({ picture, names, requests: unsent.splice(0), awaitsFiles: waiting }, [picture]);
  },

  async patch(sent: SentDrawList, outdated: number[]): Promise<ImageBitmap> {
    const pen = surface.penFor(sent);
    drawPatches(pen, completed(sent), outdated, () => background.layUnder(pen));
    const picture = await surface.picture();
    return transfer(picture, [picture]);
  },
};

export type Painter = typeof painter;

expose(painter);
