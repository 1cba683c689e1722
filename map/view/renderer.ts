import { proxy } from 'comlink';
import { isEqual, once, throttle } from 'es-toolkit';
import type { Map as LeafletMap } from 'leaflet';

import { boxAt, centreOf, encloses, type Box } from '@/domain/layers/mercator';

import { toCanvas, type Frame } from '../frame';
import { drawListOf, showsWrongStatus, outdatedIn, sceneOf, type Interaction, type Scene } from '../model/scene';
import type { World } from '../model/world';
import type { FontFiles } from '../painter/fonts';
import type { MapOptions } from '../protocol';
import { loadBaseMap } from './baseMapLoader';
import type { Buttons } from './buttons';
import { askForFile } from './files';
import { frameAround } from './leaflet';
import { showScaleAndCredits } from './notices';
import { withoutSentShapes, painter } from './painter';
import { ViewCanvas } from './viewCanvas';

/** How long the buttons over the canvas may lag behind it. */
const SETTLE_MS = 60;
const BACKGROUND_DELAY_MS = 16;
/** While the view moves, changes of status are gathered for this long. Lesser changes wait until it stops. */
const LAG_WHILE_MOVING_MS = 500;

interface RendererParts {
  map: LeafletMap;
  world: World;
  options: MapOptions;
  interaction: Interaction;
  buttons: Buttons;
  /** Called with each new scene, while its picture is being painted. */
  onScene(scene: Scene): void;
}

function controlsAround({ left, top, right }: Box, { insets, buttonsHeight }: MapOptions): Box[] {
  const edge = right + insets.right;
  const bar = { left, top: top - insets.top, right: edge, bottom: top };
  const buttons = { left: right, top, right: edge, bottom: top + buttonsHeight };
  return [bar, buttons].filter((box) => box.bottom > box.top && box.right > box.left);
}

/** Decides when the world is drawn again, and how much of it. */
export class Renderer {
  /** The last scene that came back as a picture. */
  shown: Scene | undefined;
  /** The last scene that the painter was given. */
  private scene: Scene | undefined;
  private readonly parts: RendererParts;
  private readonly canvas: ViewCanvas;
  private moving = false;
  private hasUndrawnChanges = false;
  private backgroundStarted = false;
  private awaitingBackground = true;

  private readonly settleSoon = throttle(() => this.settle(), SETTLE_MS, { edges: ['trailing'] });
  private readonly settleAfterChanges = throttle(this.settleSoon, 8 * SETTLE_MS);
  private readonly correctSoon = throttle(() => this.correctStatuses(), LAG_WHILE_MOVING_MS, { edges: ['trailing'] });

  /** The background waits until the pins are on the screen. */
  private readonly startBackground = once(async () => {
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, BACKGROUND_DELAY_MS)));
    this.backgroundStarted = true;
    this.redraw();
  });

  constructor(parts: RendererParts) {
    const { map, options, buttons } = parts;
    this.parts = parts;
    this.canvas = new ViewCanvas(map, options, (frame, pixelRatio) => this.paint(frame, pixelRatio));
    // When one pan cuts another short, Leaflet reports the end of the first after the start of the second.
    map.on('movestart move', () => {
      if (this.moving) return;
      this.moving = true;
      this.settleSoon.cancel();
      buttons.outdate();
    });
    map.on('moveend', () => {
      this.moving = false;
      this.settleSoon();
    });
  }

  start(fontFiles: FontFiles): void {
    void painter.start(
      fontFiles,
      proxy(() => this.redraw()),
    );
  }

  redraw(): void {
    this.canvas.invalidate();
  }

  /** For changes that leave every marker and label in its place. */
  restyle(): void {
    if (!this.scene) return this.redraw();
    if (this.moving) {
      this.hasUndrawnChanges = true;
      this.correctSoon();
    } else {
      this.patch(this.scene);
      this.settleAfterChanges();
    }
  }

  private partInSight(frame: Frame): Box {
    const { map, options } = this.parts;
    const { top, right, bottom, left } = options.insets;
    const half = map.getSize().divideBy(2);
    const view = boxAt(toCanvas(frame, centreOf(frameAround(map).world)), half.x, half.y);
    return { left: view.left + left, top: view.top + top, right: view.right - right, bottom: view.bottom - bottom };
  }

  private async paint(frame: Frame, pixelRatio: number): Promise<ImageBitmap> {
    const { world, options, interaction, onScene } = this.parts;
    const inSight = this.partInSight(frame);
    const scene = sceneOf(
      world,
      { ...frame, inSight, controls: controlsAround(inSight, options) },
      options,
      interaction,
    );
    const withBackground = this.backgroundStarted;
    const awaitsBaseMap = !withBackground || loadBaseMap(frame, () => this.redraw());
    const painted = painter.paint(withoutSentShapes(drawListOf(scene, world, options)), pixelRatio, withBackground);
    this.scene = scene;
    this.hasUndrawnChanges = false;
    this.correctSoon.cancel();
    onScene(scene);

    const { picture, names, requests, awaitsFiles } = await painted;
    requests.forEach(askForFile);
    this.awaitingBackground = awaitsFiles || awaitsBaseMap;
    if (withBackground) showScaleAndCredits(frame, options);
    for (const { box, ...target } of names) {
      const feature = world.find(target);
      if (feature) scene.names.push({ feature, box });
    }
    this.shown = scene;
    void this.startBackground();
    if (!this.moving) this.settleSoon();
    return picture;
  }

  private patch(scene: Scene): void {
    const { world, options } = this.parts;
    this.hasUndrawnChanges = false;
    const outdated = outdatedIn(scene, world, options);
    if (outdated === 'all') this.redraw();
    else if (outdated.length > 0)
      this.canvas.touchUp(() => painter.patch(withoutSentShapes(drawListOf(scene, world, options)), outdated));
  }

  private correctStatuses(): void {
    if (this.scene && showsWrongStatus(this.scene, this.parts.world)) this.redraw();
  }

  /** Once the view stands still, draws what was put off and moves the buttons to their markers. */
  private settle(): void {
    const { map, world, options, buttons } = this.parts;
    const { scene, shown } = this;
    if (this.moving || !scene) return;
    if (this.hasUndrawnChanges) this.patch(scene);
    const view = frameAround(map);
    // The picture of this view is still on its way.
    if (shown?.frame.zoom !== view.zoom || !encloses(shown.frame.world, view.world)) return;
    buttons.update(shown, view, world, options);
    buttons.setBusy(this.awaitingBackground);
    // A short pan only slides the picture, and takes labels under the app's controls.
    if (!isEqual(controlsAround(this.partInSight(scene.frame), options), scene.frame.controls)) this.redraw();
  }
}
