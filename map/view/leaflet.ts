import { DomUtil, point, type LatLng, type Map as LeafletMap } from 'leaflet';

import { centreOf, nearestCopy, scaleAt, TILE_SIZE, type Point } from '@/domain/layers/mercator';

import { frameOf, type Frame } from '../frame';

/** The view's top left, in the pixels of its zoom. This is asked at every frame of a pan, so it goes the short way. */
export function cornerOf(map: LeafletMap): Point {
  const origin = map.getPixelOrigin();
  const slid = DomUtil.getPosition(map.getPanes().mapPane);
  return { x: origin.x - slid.x, y: origin.y - slid.y };
}

/** The view, or one like it with another corner, with a margin of so many pixels. */
export function frameAround(map: LeafletMap, margin = 0, { x, y } = cornerOf(map)): Frame {
  const size = map.getSize();
  const scale = scaleAt(map.getZoom());
  const origin = { x: Math.round(x - margin) / scale, y: Math.round(y - margin) / scale };
  return frameOf(origin, size.x + 2 * margin, size.y + 2 * margin, map.getZoom());
}

export function fromLatLng(map: LeafletMap, latLng: LatLng): Point {
  return map.project(latLng, 0).divideBy(TILE_SIZE);
}

/** In the copy of the world that is in view. */
export function toLatLng(map: LeafletMap, { x, y }: Point): LatLng {
  return map.unproject(point(nearestCopy(x, centreOf(frameAround(map).world).x), y).multiplyBy(TILE_SIZE), 0);
}
