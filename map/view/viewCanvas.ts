import { clamp, debounce } from 'es-toolkit';
import { DomUtil, point, type LeafletEvent, type Map as LeafletMap } from 'leaflet';

import { boxAt, encloses, scaleAt, type Box, type Point } from '@/domain/layers/mercator';

import type { Frame } from '../frame';
import type { MapOptions } from '../protocol';
import { cornerOf, frameAround } from './leaflet';
import { showFailure } from './notices';

type Paint = (frame: Frame, pixelRatio: number) => Promise<ImageBitmap>;

/** Leaflet tells its layers which moves are the steps of a pinch or a flight. */
type MoveEvent = LeafletEvent & { pinch?: boolean; flyTo?: boolean };

const MAX_PIXEL_RATIO = 3;
/** For so many pixels each way, a pan only slides the canvas. */
const MARGIN = 144;
/** How much of the margin behind a pan is moved ahead of it. */
const LEAD = 0.9;
/** Pixels drawn beyond the margin, which a pan uses up while the next picture is on its way. */
const RESERVE = 48;
const RETRY_MS = 1000;

/** A canvas that covers the view, and gets a new picture only when the view leaves it or its content changes. */
export class ViewCanvas {
  /** One picture is asked for at a time, so a slow phone skips some and never falls behind. */
  private painting = false;
  private readonly map: LeafletMap;
  private readonly options: MapOptions;
  private readonly paint: Paint;
  private readonly canvas: HTMLCanvasElement;
  private shown: Frame | undefined;
  /** The last frame asked for, unless the view has since jumped or begun an animated zoom. */
  private wanted: Frame | undefined;
  /** The margin of a drawing that waits its turn. */
  private pendingMargin: number | undefined;
  /** Where the view's corner was at the last drawing, and where it can go without needing another. */
  private corner: Point = { x: 0, y: 0 };
  private leeway: Box = boxAt(this.corner);
  private scheduled = 0;
  private zooming = false;
  private pinching = false;
  private readonly retry = debounce(() => this.invalidate(), RETRY_MS);

  constructor(map: LeafletMap, options: MapOptions, paint: Paint) {
    this.map = map;
    this.options = options;
    this.paint = paint;
    this.canvas = DomUtil.create('canvas', 'leaflet-zoom-animated', map.getPanes().overlayPane);
    map.on('move', ({ pinch = false, flyTo = false }: MoveEvent) => {
      this.pinching = pinch;
      if (pinch) this.stretch();
      if (pinch || flyTo) this.draw(0);
      else if (!this.covers()) this.draw();
    });
    map.on('resize', () => this.draw());
    map.on('zoomanim', ({ center, zoom }) => {
      this.zooming = true;
      this.wanted = undefined;
      this.stretch(center, zoom);
    });
    map.on('zoomend', () => {
      if (!this.zooming) return;
      this.zooming = false;
      this.draw();
    });
    this.holdStillThroughJumps();
  }

  invalidate(): void {
    this.scheduled ||= requestAnimationFrame(() => this.draw());
  }

  /** Shows a corrected picture of the same frame, unless all of it has to be drawn again. */
  touchUp(correct: () => Promise<ImageBitmap>): void {
    if (this.scheduled || this.painting || !this.wanted) this.invalidate();
    else void this.show(this.wanted, correct());
  }

  private covers(): boolean {
    return this.wanted?.zoom === this.map.getZoom() && encloses(this.leeway, boxAt(cornerOf(this.map)));
  }

  /** A marker is drawn in one copy of the world only, so the view must not slide on to another. */
  private usefulMargin(): number {
    const { map, options } = this;
    return options.gestures === 'none'
      ? 0
      : clamp(Math.floor((scaleAt(map.getZoom()) - map.getSize().x) / 2), 0, MARGIN);
  }

  /** A pan mostly goes on as it went, so the margin is put ahead of it, where it lasts twice as long. */
  private nextFrame(margin: number): Frame {
    const { map, corner: before } = this;
    this.corner = cornerOf(map);
    const { x, y } = this.corner;
    const reach = this.wanted?.zoom === map.getZoom() ? LEAD * margin : 0;
    const ahead = (from: number, to: number): number => Math.round(to + clamp(to - from, -reach, reach));
    const expected = { x: ahead(before.x, x), y: ahead(before.y, y) };
    this.leeway = boxAt(expected, margin);
    return frameAround(map, margin + RESERVE, expected);
  }

  private draw(margin = this.usefulMargin()): void {
    cancelAnimationFrame(this.scheduled);
    this.scheduled = 0;
    this.pendingMargin = this.painting ? margin : undefined;
    if (this.painting || this.zooming || this.map.getZoom() === undefined) return;
    this.wanted = this.nextFrame(margin);
    void this.show(this.wanted, this.paint(this.wanted, Math.min(window.devicePixelRatio, MAX_PIXEL_RATIO)));
  }

  private async show(frame: Frame, coming: Promise<ImageBitmap>): Promise<void> {
    // Worked out before the wait, so that each picture of a flight fills the screen as the view it was made for did.
    const corner = point(frame.world.left, frame.world.top).multiplyBy(frame.scale).round();
    const position = corner.subtract(this.map.getPixelOrigin());
    this.painting = true;
    const picture = await coming.catch(reportError);
    this.painting = false;
    showFailure(!picture);
    if (!picture) {
      this.wanted = undefined;
      this.retry();
    } else if (frame !== this.wanted) picture.close();
    else {
      this.present(frame, picture);
      DomUtil.setPosition(this.canvas, position);
      if (this.pinching) this.stretch();
    }
    if (this.pendingMargin !== undefined) this.draw(this.pendingMargin);
  }

  private present(frame: Frame, picture: ImageBitmap): void {
    const { canvas } = this;
    const { width, height } = picture;
    if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
    Object.assign(canvas.style, { width: `${frame.canvas.right}px`, height: `${frame.canvas.bottom}px` });
    canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(picture);
    this.shown = frame;
  }

  /** Fits the picture to another zoom. In Leaflet's own zoom animation, a CSS transition takes it there. */
  private stretch(centre = this.map.getCenter(), zoom = this.map.getZoom()): void {
    const { map, shown } = this;
    if (!shown) return;
    const middle = map.containerPointToLayerPoint(map.getSize().divideBy(2));
    const corner = point(shown.world.left, shown.world.top).multiplyBy(scaleAt(zoom));
    const offset = corner.subtract(map.project(centre, zoom)).add(middle);
    DomUtil.setTransform(this.canvas, offset, scaleAt(zoom) / shown.scale);
  }

  /** Before a jump, Leaflet undoes all panning. The old picture stays where it is until the new one comes. */
  private holdStillThroughJumps(): void {
    const { map, canvas } = this;
    let panned = point(0, 0);
    map.on('moveend', () => {
      panned = DomUtil.getPosition(map.getPanes().mapPane);
    });
    map.on('viewprereset', () => {
      this.wanted = undefined;
      DomUtil.setPosition(canvas, DomUtil.getPosition(canvas).add(panned));
    });
  }
}
