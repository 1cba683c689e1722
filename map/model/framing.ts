import { boxAround, centreOf, distance, MAX_ZOOM, zoomFor, type Box, type Point } from '@/domain/layers/mercator';

import { isOneSpot, spacingOf } from './clusters';
import { areaOf, extentOf, openingZoom, type Cluster, type Pin, type Feature } from './features';

/** How close the map goes to something that has no size, and to something very small. */
const POINT_ZOOM = 16;
const CLOSEST_FIT = 19;
const FARTHEST_FROM_PIN = 13;
/** The pixels between a pin that is flown to and its nearest neighbour, which leave room for both their labels. */
const ELBOW_ROOM = 84;
/** The pixels that the area of such a pin takes, which leave its neighbours in sight. */
const AREA_ROOM = { x: 240, y: 240 };
/** The room leaves out edges for labels. Boundaries have none there, and may spill over by this many pixels. */
const SPILL = 60;

export interface CameraTarget {
  centre: Point;
  zoom: number;
}

function fit(box: Box, room: Point): CameraTarget {
  const [width, height] = [box.right - box.left, box.bottom - box.top];
  const zoom = Math.min(zoomFor(width, room.x), zoomFor(height, room.y), CLOSEST_FIT);
  return { centre: centreOf(box), zoom: isOneSpot(Math.max(width, height)) ? POINT_ZOOM : Math.floor(zoom * 4) / 4 };
}

/** The first zoom, from this one on, at which a pin is clear of every neighbour that it can be parted from. */
function zoomAlone(pin: Pin, from: number): number {
  let nearest = Infinity;
  for (const other of pin.site.pins) {
    const apart = distance(pin, other);
    if (other.appearance && apart < nearest && !isOneSpot(apart)) nearest = apart;
  }
  let zoom = Math.max(from, Math.min(CLOSEST_FIT, Math.ceil(zoomFor(nearest, ELBOW_ROOM) * 4) / 4));
  while (zoom < MAX_ZOOM && Math.floor(zoom) < zoomFor(nearest, spacingOf(pin, zoom))) zoom = Math.floor(zoom) + 1;
  return zoom;
}

/** Where to look so that these features fill `room`, in pixels. One site or pin is always brought out of its cluster. */
export function aimAt(features: Feature[], room: Point, zoomNow: number): CameraTarget | null {
  const box = boxAround(features.map(extentOf));
  if (!box) return null;
  const aim = fit(box, room);
  const [only] = features;
  if (features.length > 1 || only.kind === 'area' || only.kind === 'line') return aim;
  if (only.kind === 'site') {
    const spill = only.areas.length > 0 ? SPILL : 0;
    return { ...aim, zoom: Math.max(fit(box, { x: room.x + spill, y: room.y + spill }).zoom, openingZoom(only)) };
  }
  const area = areaOf(only);
  const setting = area ? fit(area.box, AREA_ROOM).zoom : fit(extentOf(only.site), room).zoom;
  return { centre: only, zoom: zoomAlone(only, Math.max(zoomNow, setting, openingZoom(only.site), FARTHEST_FROM_PIN)) };
}

/** Where to look to break a cluster up. Null when zooming cannot. */
export function aimInto({ members, spread }: Cluster, room: Point, zoomNow: number): CameraTarget | null {
  const canOpen = members.some((member) => member.kind === 'site' && member.tally.total > 0);
  const aim = zoomNow >= MAX_ZOOM || (isOneSpot(spread) && !canOpen) ? null : aimAt(members, room, zoomNow);
  return aim && { ...aim, zoom: Math.max(aim.zoom, Math.floor(zoomNow) + 1) };
}
