import { clamp } from 'es-toolkit';
import { DomUtil, point, type Map as LeafletMap, type ZoomAnimEvent } from 'leaflet';

import { boxAt, encloses, scaleAt, type Box, type Point } from '@/domain/layers/mercator';

import type { Pen } from '../draw/pen';
import type { Frame } from '../frame';
import { cornerOf, frameAround } from './leaflet';

interface CanvasSpec {
  pane: string;
  /** Pixels drawn beyond each edge. Within them a pan only slides the canvas. */
  margin: number;
  maxPixelRatio: number;
  opaque: boolean;
  paint(context: Pen['context'], frame: Frame): void;
}

/** How much of the margin behind a pan is moved ahead of it. */
const LEAD = 0.9;

/** A canvas that covers the view, and is drawn again only when the view leaves it or its content changes. */
export class ViewCanvas {
  private readonly map: LeafletMap;
  private readonly spec: CanvasSpec;
  private readonly canvas: HTMLCanvasElement;
  private readonly context: Pen['context'];
  private frame: Frame | undefined;
  /** Where the view's corner was at the last drawing, and where it can go without leaving the canvas. */
  private corner: Point = { x: 0, y: 0 };
  private leeway: Box = boxAt(this.corner);
  private scheduled = 0;
  private zooming = false;

  constructor(map: LeafletMap, spec: CanvasSpec) {
    this.map = map;
    this.spec = spec;
    this.canvas = DomUtil.create('canvas', 'leaflet-zoom-animated', map.getPane(spec.pane));
    this.context = new OffscreenCanvas(1, 1).getContext('2d', { alpha: !spec.opaque }) as Pen['context'];
    this.context.canvas.addEventListener('contextrestored', () => this.draw());
    this.draw();
    // A pinch or a flight is drawn afresh at every frame, so it gets only enough margin never to be empty.
    map.on('move', () => (this.frame?.zoom === map.getZoom() ? this.covers() || this.draw() : this.draw(1)));
    map.on('resize', () => this.draw());
    map.on('viewreset zoom', () => this.position());
    map.on('zoomanim', (event) => this.stretch(event));
    map.on('zoomend', () => {
      if (!this.zooming) return this.invalidate();
      this.zooming = false;
      this.draw();
    });
  }

  invalidate(): void {
    this.scheduled ||= requestAnimationFrame(() => this.draw());
  }

  /** Draws over what is there, unless all of it is about to be drawn again. */
  touchUp(paint: CanvasSpec['paint']): void {
    const { context, frame } = this;
    if (this.scheduled || !frame) return;
    context.save();
    context.resetTransform();
    context.globalCompositeOperation = 'copy';
    context.drawImage(this.canvas, 0, 0);
    context.restore();
    paint(context, frame);
    this.present();
  }

  /** Handing over finished pictures spares a browser without a GPU from copying the canvas at every frame of a pan. */
  private present(): void {
    this.canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(this.context.canvas.transferToImageBitmap());
  }

  private position(): void {
    if (!this.frame) return;
    const corner = point(this.frame.world.left, this.frame.world.top).multiplyBy(this.frame.scale).round();
    DomUtil.setPosition(this.canvas, corner.subtract(this.map.getPixelOrigin()));
  }

  private covers(): boolean {
    return encloses(this.leeway, boxAt(cornerOf(this.map)));
  }

  /** A pan mostly goes on as it went, so the margin is put ahead of it, where it lasts twice as long. */
  private nextFrame(margin: number): Frame {
    const { map, corner: before } = this;
    const { x, y } = (this.corner = cornerOf(map));
    const reach = this.frame?.zoom === map.getZoom() ? LEAD * margin : 0;
    const ahead = (from: number, to: number): number => Math.round(to + clamp(to - from, -reach, reach));
    const expected = { x: ahead(before.x, x), y: ahead(before.y, y) };
    this.leeway = boxAt(expected, margin);
    return frameAround(map, margin, expected);
  }

  private draw(margin = this.spec.margin): void {
    const { map, canvas, context, spec } = this;
    cancelAnimationFrame(this.scheduled);
    this.scheduled = 0;
    if (this.zooming || map.getZoom() === undefined) return;
    const frame = (this.frame = this.nextFrame(margin));
    const { right: width, bottom: height } = frame.canvas;
    const ratio = Math.min(window.devicePixelRatio, spec.maxPixelRatio);
    if (canvas.width !== Math.round(width * ratio) || canvas.height !== Math.round(height * ratio)) {
      for (const sized of [canvas, context.canvas])
        Object.assign(sized, { width: Math.round(width * ratio), height: Math.round(height * ratio) });
      Object.assign(canvas.style, { width: `${width}px`, height: `${height}px` });
    }
    this.position();
    context.setTransform(ratio, 0, 0, ratio, 0, 0);
    context.lineJoin = 'round';
    spec.paint(context, frame);
    this.present();
  }

  /** Follows Leaflet's own zoom animation, which is a CSS transition. */
  private stretch({ center, zoom }: ZoomAnimEvent): void {
    const { map, frame } = this;
    if (!frame) return;
    this.zooming = true;
    const middle = map.containerPointToLayerPoint(map.getSize().divideBy(2));
    const corner = point(frame.world.left, frame.world.top).multiplyBy(scaleAt(zoom));
    const offset = corner.subtract(map.project(center, zoom)).add(middle);
    DomUtil.setTransform(this.canvas, offset, scaleAt(zoom) / frame.scale);
  }
}
