import { isEqual, pickBy } from 'es-toolkit';

import { DEFAULT_OPTIONS, type CameraMove, type Command, type MapOptions, type MapView } from '@/map/protocol';

import type { MapSource } from './source';

/** The app's end of the bridge. It holds all that a page needs, so one that starts again comes back as it was. */
export class PageLink {
  private post: ((message: string) => void) | undefined;
  private options = DEFAULT_OPTIONS;
  private source: MapSource | undefined;
  private disconnect: (() => void) | undefined;
  private opening: CameraMove;

  constructor(opening: CameraMove) {
    this.opening = opening;
  }

  pageStarted(post: (message: string) => void): void {
    this.post = post;
    this.send({ type: 'options', options: this.options });
    this.setSource(this.source);
    this.send({ type: 'camera', move: this.opening, animate: false });
  }

  viewChanged(view: MapView): void {
    this.opening = { to: 'view', view };
  }

  setOptions(options: MapOptions): void {
    const changed = pickBy(options, (value, name) => !isEqual(value, this.options[name]));
    this.options = options;
    if (Object.keys(changed).length > 0) this.send({ type: 'options', options: changed });
  }

  setSource(source: MapSource | undefined): void {
    this.disconnect?.();
    this.source = source;
    this.disconnect = this.post && source?.connect((batch) => this.send({ type: 'batch', batch }));
  }

  move(move: CameraMove, animate: boolean): void {
    if (move.to !== 'zoom') this.opening = move;
    this.send({ type: 'camera', move, animate });
  }

  send(command: Command): void {
    this.post?.(JSON.stringify(command));
  }
}
