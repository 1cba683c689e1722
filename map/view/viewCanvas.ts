import { DomUtil, point, type Map as LeafletMap, type ZoomAnimEvent } from 'leaflet';

import { encloses, scaleAt } from '@/domain/layers/mercator';

import type { Frame } from '../frame';
import { frameAround } from './leaflet';

interface CanvasSpec {
  pane: string;
  /** Pixels drawn beyond each edge. Within them a pan only slides the canvas. */
  margin: number;
  maxPixelRatio: number;
  opaque: boolean;
  paint(context: CanvasRenderingContext2D, frame: Frame): void;
}

/** A canvas that covers the view, and is drawn again only when the view leaves it or its content changes. */
export class ViewCanvas {
  private readonly map: LeafletMap;
  private readonly spec: CanvasSpec;
  private readonly canvas: HTMLCanvasElement;
  private frame: Frame | undefined;
  private scheduled = 0;
  private zooming = false;

  constructor(map: LeafletMap, spec: CanvasSpec) {
    this.map = map;
    this.spec = spec;
    this.canvas = DomUtil.create('canvas', 'leaflet-zoom-animated', map.getPane(spec.pane));
    map.on('move', () => this.covers() || this.draw());
    map.on('viewreset resize', () => this.draw());
    map.on('zoomanim', (event) => this.stretch(event));
    map.on('zoomend', () => {
      if (!this.zooming) return;
      this.zooming = false;
      this.draw();
    });
  }

  invalidate(): void {
    this.scheduled ||= requestAnimationFrame(() => this.draw());
  }

  private covers(): boolean {
    return this.frame?.zoom === this.map.getZoom() && encloses(this.frame.world, frameAround(this.map).world);
  }

  private draw(): void {
    const { map, canvas, spec } = this;
    cancelAnimationFrame(this.scheduled);
    this.scheduled = 0;
    const context = canvas.getContext('2d', { alpha: !spec.opaque });
    if (!context || this.zooming || map.getZoom() === undefined) return;
    const frame = (this.frame = frameAround(map, spec.margin));
    const { right: width, bottom: height } = frame.canvas;
    const ratio = Math.min(window.devicePixelRatio, spec.maxPixelRatio);
    if (canvas.width !== Math.round(width * ratio) || canvas.height !== Math.round(height * ratio)) {
      Object.assign(canvas, { width: Math.round(width * ratio), height: Math.round(height * ratio) });
      Object.assign(canvas.style, { width: `${width}px`, height: `${height}px` });
    }
    const corner = point(frame.world.left, frame.world.top).multiplyBy(frame.scale).round();
    DomUtil.setPosition(canvas, corner.subtract(map.getPixelOrigin()));
    context.setTransform(ratio, 0, 0, ratio, 0, 0);
    if (!spec.opaque) context.clearRect(0, 0, width + 1, height + 1);
    context.lineJoin = 'round';
    spec.paint(context, frame);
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
