import { divIcon, marker, type Map as LeafletMap, type Marker } from 'leaflet';

import { TOUCH_TARGET } from '@/constants/theme';
import type { Point } from '@/domain/layers/mercator';

import { fromLatLng, toLatLng } from '../view/leaflet';

/** Something to take hold of. */
export interface Handle {
  /** Its accessible name, which also tells it from the others. */
  name: string;
  kind: 'corner' | 'midpoint' | 'remove' | 'marker' | 'grip';
  at: Point;
  onDrag?(to: Point): void;
  onDrop?(to: Point): void;
  /** Told where the finger came down, which can be half a thumb from the handle's middle. */
  onTap?(at: Point): void;
}

/** How far below its top a handle is anchored, in its own heights, when not at its middle. */
const ANCHOR_DEPTHS: Partial<Record<Handle['kind'], number>> = { marker: 1, remove: 1.4 };
const Z_OFFSETS: Partial<Record<Handle['kind'], number>> = { midpoint: -1000, remove: 1000 };

/** Keeps Leaflet's draggable markers in step with a list of handles. */
export class Handles {
  private readonly map: LeafletMap;
  private readonly shown = new Map<string, { marker: Marker; handle: Handle }>();
  private dragging = false;

  constructor(map: LeafletMap) {
    this.map = map;
  }

  /** Nothing changes under a finger: a drag goes on with the handle that it began with. */
  show(handles: Handle[]): void {
    if (this.dragging) return;
    const names = new Set(handles.map(({ name }) => name));
    for (const [name, entry] of this.shown) if (!names.has(name) && this.shown.delete(name)) entry.marker.remove();
    for (const handle of handles) {
      const entry = this.shown.get(handle.name) ?? this.add(handle);
      entry.handle = handle;
      entry.marker.setLatLng(toLatLng(this.map, handle.at));
    }
  }

  private add(handle: Handle): { marker: Marker; handle: Handle } {
    const { name, kind, at } = handle;
    const iconAnchor: [number, number] = [TOUCH_TARGET / 2, TOUCH_TARGET * (ANCHOR_DEPTHS[kind] ?? 0.5)];
    const icon = divIcon({ className: `handle ${kind}`, iconSize: [TOUCH_TARGET, TOUCH_TARGET], iconAnchor });
    const zIndexOffset = Z_OFFSETS[kind] ?? 0;
    const options = {
      icon,
      title: name,
      draggable: !!handle.onDrop,
      autoPan: true,
      autoPanOnFocus: false,
      zIndexOffset,
    };
    const entry = { marker: marker(toLatLng(this.map, at), options).addTo(this.map), handle };
    const position = (): Point => fromLatLng(this.map, entry.marker.getLatLng());
    entry.marker.on({
      click: ({ originalEvent }) =>
        entry.handle.onTap?.(fromLatLng(this.map, this.map.mouseEventToLatLng(originalEvent))),
      dragstart: () => {
        this.dragging = true;
      },
      drag: () => entry.handle.onDrag?.(position()),
      dragend: () => {
        this.dragging = false;
        entry.handle.onDrop?.(position());
      },
    });
    this.shown.set(name, entry);
    return entry;
  }
}
