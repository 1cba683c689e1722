import { divIcon, marker, type Map as LeafletMap, type Marker } from 'leaflet';

import { TOUCH_TARGET } from '@/constants/theme';
import type { Point } from '@/domain/layers/mercator';

import { fromLatLng, toLatLng } from '../view/leaflet';

/** Something to take hold of. */
export interface Handle {
  /** Its accessible name, which also tells it from the others. */
  name: string;
  kind: 'corner' | 'midpoint' | 'marker' | 'grip';
  at: Point;
  onDrag?(to: Point): void;
  onDrop(to: Point): void;
  onTap?(): void;
}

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
    const iconAnchor: [number, number] = [TOUCH_TARGET / 2, kind === 'marker' ? TOUCH_TARGET : TOUCH_TARGET / 2];
    const icon = divIcon({ className: `handle ${kind}`, iconSize: [TOUCH_TARGET, TOUCH_TARGET], iconAnchor });
    const zIndexOffset = kind === 'midpoint' ? -1000 : 0;
    const options = { icon, title: name, draggable: true, autoPan: true, autoPanOnFocus: false, zIndexOffset };
    const entry = { marker: marker(toLatLng(this.map, at), options).addTo(this.map), handle };
    const position = (): Point => fromLatLng(this.map, entry.marker.getLatLng());
    entry.marker.on({
      click: () => entry.handle.onTap?.(),
      dragstart: () => (this.dragging = true),
      drag: () => entry.handle.onDrag?.(position()),
      dragend: () => {
        this.dragging = false;
        entry.handle.onDrop(position());
      },
    });
    this.shown.set(name, entry);
    return entry;
  }
}
