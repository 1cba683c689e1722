import { COLOURS } from '../draw/colours';
import type { Pen } from '../draw/pen';
import type { Frame } from '../frame';

/** A canvas that keeps its drawing, so that a part of it can be drawn again. */
export class Surface {
  readonly canvas = new OffscreenCanvas(1, 1);
  private readonly context: Pen['context'];

  constructor(settings: CanvasRenderingContext2DSettings) {
    this.context = this.canvas.getContext('2d', settings) as Pen['context'];
  }

  /** For when the graphics process has started again, without what was drawn. */
  onLoss(listener: () => void): void {
    this.canvas.addEventListener('contextrestored', listener);
  }

  clear(frame: Frame, pixelRatio: number): void {
    const { canvas, context } = this;
    const [width, height] = [Math.round(frame.canvas.right * pixelRatio), Math.round(frame.canvas.bottom * pixelRatio)];
    if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
    context.resetTransform();
    context.clearRect(0, 0, width, height);
    context.scale(pixelRatio, pixelRatio);
    context.lineJoin = 'round';
  }

  penFor({ frame, options }: Pick<Pen, 'frame' | 'options'>): Pen {
    return { context: this.context, frame, options, colours: COLOURS[options.theme] };
  }

  picture(): Promise<ImageBitmap> {
    return createImageBitmap(this.canvas);
  }
}
