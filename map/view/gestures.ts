import { DomEvent, type Map as LeafletMap } from 'leaflet';

import { TOUCH_TARGET } from '@/constants/theme';
import { distance, type Point } from '@/domain/layers/mercator';

import type { MapOptions } from '../protocol';
import { fromLatLng } from './leaflet';

interface GestureHandlers {
  tap(point: Point): void;
  longPress(point: Point): void;
  isPressable(point: Point): boolean;
}

export function listenForGestures(
  map: LeafletMap,
  options: MapOptions,
  { tap, longPress, isPressable }: GestureHandlers,
): void {
  // Android reports a long press as well as Leaflet does, and lifting the finger afterwards can count as a click.
  let held = false;
  const container = map.getContainer();
  container.addEventListener('pointerdown', () => {
    held = false;
  });
  map.on('contextmenu', ({ latlng }) => {
    if (!held) longPress(fromLatLng(map, latlng));
    held = true;
  });
  let lastTap: Point | undefined;
  map.on('click', ({ latlng, containerPoint }) => {
    // Leaflet takes any two quick taps for a double tap, even on two pins, or for two corners of a sketch.
    const zooms = !options.sketch && lastTap && distance(lastTap, containerPoint) < TOUCH_TARGET;
    map.doubleClickZoom[zooms ? 'enable' : 'disable']();
    lastTap = containerPoint;
    if (!held) tap(fromLatLng(map, latlng));
  });
  const hover = (event: MouseEvent): void => {
    if (event.buttons > 0) return;
    container.classList.toggle('pressable', isPressable(fromLatLng(map, map.mouseEventToLatLng(event))));
  };
  // Leaflet's own event is not used, and would look for its listeners at every move of a drag.
  // @ts-expect-error -- Leaflet documents this form, but its types lack it.
  DomEvent.off(container, 'mousemove');
  map.on('load dragend', () => {
    container.onmousemove = hover;
  });
  map.on('dragstart', () => {
    container.onmousemove = null;
  });
}

export function allowGestures(map: LeafletMap, { gestures, sketch }: MapOptions): void {
  map.scrollWheelZoom[gestures === 'all' ? 'enable' : 'disable']();
  map.getContainer().classList.toggle('sketching', sketch !== null);
}
