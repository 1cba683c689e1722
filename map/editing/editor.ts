import type { Map as LeafletMap } from 'leaflet';

import { project, unproject, type Point } from '@/domain/layers/mercator';

import { emit } from '../bridge';
import { toWorld } from '../frame';
import type { Scene, Interaction } from '../model/scene';
import type { MapOptions, Sketch } from '../protocol';
import { Handles, type Handle } from './handles';
import { sketchAfterTap, sketchHandles } from './sketch';

/** How long a dropped pin waits where it is for the app to move it. If the app does not, it goes back. */
const DROP_GRACE_MS = 600;

/** Everything that can be dragged: the selected pin, the yellow marker and the corners of a sketch. */
export class Editor {
  private readonly handles: Handles;
  private readonly options: MapOptions;
  private readonly interaction: Interaction;
  private readonly redraw: () => void;
  private chosenCorner: number | undefined;

  constructor(map: LeafletMap, options: MapOptions, interaction: Interaction, redraw: () => void) {
    this.handles = new Handles(map);
    this.options = options;
    this.interaction = interaction;
    this.redraw = redraw;
  }

  follow(scene: Scene): void {
    const { sketch } = this.options;
    const editing = {
      frame: scene.frame,
      change: this.reshape.bind(this),
      chosenCorner: this.chosenCorner,
      chooseCorner: this.chooseCorner.bind(this),
    };
    const shaping = sketch ? sketchHandles(sketch, editing) : [];
    if (!sketch) this.chosenCorner = undefined;
    this.handles.show([...shaping, ...this.markerHandle(), ...this.gripHandle(scene)]);
  }

  /** False when there is no sketch for the tap to shape. */
  takeTap(point: Point, { frame }: Scene): boolean {
    const { sketch } = this.options;
    if (!sketch) return false;
    const changed = sketchAfterTap(sketch, point, frame);
    this.reshape(changed, changed !== sketch);
    return true;
  }

  private chooseCorner(corner: number | undefined): void {
    this.chosenCorner = corner;
    this.redraw();
  }

  private reshape(sketch: Sketch, done: boolean): void {
    this.options.sketch = sketch;
    this.chooseCorner(undefined);
    if (done) emit({ type: 'sketch', sketch });
  }

  private markerHandle(): Handle[] {
    const { options } = this;
    if (!options.marker) return [];
    const onDrop = (to: Point): void => {
      options.marker = unproject(to);
      emit({ type: 'markerMoved', position: options.marker });
    };
    return [{ name: 'Chosen position', kind: 'marker', at: project(options.marker.lat, options.marker.lon), onDrop }];
  }

  private gripHandle({ frame, markers }: Scene): Handle[] {
    const { movable, selected } = this.options;
    const marker = movable && selected && markers.findLast(({ member }) => member?.id === selected.id);
    if (!marker) return [];
    const onDrag = (to: Point | undefined): void => {
      this.interaction.draggedTo = to;
      this.redraw();
    };
    const onDrop = (to: Point): void => {
      onDrag(to);
      emit({ type: 'moved', target: selected, position: unproject(to) });
      setTimeout(() => this.interaction.draggedTo === to && onDrag(undefined), DROP_GRACE_MS);
    };
    return [{ name: 'Drag to move', kind: 'grip', at: toWorld(frame, marker), onDrag, onDrop }];
  }
}
