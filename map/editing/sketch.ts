import { clamp } from 'es-toolkit';

import {
  boxAt,
  distance,
  metresPerUnit,
  nearestCopy,
  overlaps,
  project,
  unproject,
  type Point,
} from '@/domain/layers/mercator';
import type { Circle } from '@/domain/sites/schemas';

import { toCanvas, type Frame } from '../frame';
import type { LonLat, Sketch } from '../protocol';
import type { Handle } from './handles';

/** In pixels: a new circle's radius, the least gap between corner handles, and the shortest side that can be split. */
const FIRST_RADIUS = 80;
const CORNER_GAP = 18;
const SHORTEST_SPLIT = 72;

/** `done` is false while a finger is still on it. */
type Change = (sketch: Sketch, done: boolean) => void;

function lonLatOf(point: Point): LonLat {
  const { lat, lon } = unproject(point);
  return [lon, lat];
}

function circleAt(centre: Point, radius: number): Circle {
  const position = unproject(centre);
  return { ...position, radius_m: clamp(Math.round(radius * metresPerUnit(position.lat)), 1, 50_000) };
}

/** A tap adds the next corner, or puts the circle's centre there. */
export function sketchAfterTap(sketch: Sketch, point: Point, frame: Frame): Sketch {
  if (sketch.kind === 'circle') {
    const { circle } = sketch;
    return {
      ...sketch,
      circle: circle ? { ...circle, ...unproject(point) } : circleAt(point, FIRST_RADIUS / frame.scale),
    };
  }
  const [[outline, ...holes], ...others] = sketch.polygons;
  const corners = outline.map(([lon, lat]) => toCanvas(frame, project(lat, lon)));
  const tapped = toCanvas(frame, point);
  // It goes into the side that it lengthens least, so corners can be tapped in any order without crossing the outline.
  const detours = corners.map((corner, index) => {
    const next = corners[(index + 1) % corners.length];
    return distance(corner, tapped) + distance(tapped, next) - distance(corner, next);
  });
  const after = corners.length < 3 ? corners.length : detours.indexOf(detours.reduce((a, b) => Math.min(a, b))) + 1;
  const longer = [...outline.slice(0, after), lonLatOf(point), ...outline.slice(after)];
  return { ...sketch, polygons: [[longer, ...holes], ...others] };
}

function dragging(change: Change, reshape: (to: Point) => Sketch): Pick<Handle, 'onDrag' | 'onDrop'> {
  return { onDrag: (to) => change(reshape(to), false), onDrop: (to) => change(reshape(to), true) };
}

function circleHandles(circle: Circle, change: Change): Handle[] {
  const centre = project(circle.lat, circle.lon);
  const edge = { x: centre.x + circle.radius_m / metresPerUnit(circle.lat), y: centre.y };
  const moved = (to: Point): Sketch => ({ kind: 'circle', circle: { ...circle, ...unproject(to) } });
  const resized = ({ x, y }: Point): Sketch => ({
    kind: 'circle',
    circle: circleAt(centre, distance(centre, { x: nearestCopy(x, centre.x), y })),
  });
  return [
    { name: 'Centre', kind: 'corner', at: centre, ...dragging(change, moved) },
    { name: 'Radius', kind: 'corner', at: edge, ...dragging(change, resized) },
  ];
}

/** A surveyed boundary can have thousands of corners, so only those in view and clear of each other get a handle. */
function ringHandles(polygons: LonLat[][][], ring: LonLat[], first: number, frame: Frame, change: Change): Handle[] {
  const spliced = (index: number, removed: number, ...added: Point[]): Sketch => {
    const changed = [...ring.slice(0, index), ...added.map(lonLatOf), ...ring.slice(index + removed)];
    return {
      kind: 'polygon',
      polygons: polygons.map((rings) => rings.map((other) => (other === ring ? changed : other))),
    };
  };
  const inView = (point: Point): boolean => overlaps(boxAt(toCanvas(frame, point)), frame.canvas);
  const corners = ring.map(([lon, lat]) => project(lat, lon));
  const handles: Handle[] = [];
  let lastShown: Point | undefined;
  corners.forEach((at, index) => {
    if (inView(at) && (!lastShown || distance(at, lastShown) * frame.scale >= CORNER_GAP)) {
      lastShown = at;
      // A tap removes a corner, but not the first, which people tap to close the outline.
      const onTap = (): unknown => ring.length > 3 && index > 0 && change(spliced(index, 1), true);
      const drags = dragging(change, (to) => spliced(index, 1, to));
      handles.push({ name: `Corner ${first + index}`, kind: 'corner', at, onTap, ...drags });
    }
    const next = corners[(index + 1) % corners.length];
    const middle = { x: (at.x + nearestCopy(next.x, at.x)) / 2, y: (at.y + next.y) / 2 };
    if (ring.length < 3 || 2 * distance(at, middle) * frame.scale < SHORTEST_SPLIT || !inView(middle)) return;
    const onTap = (): void => change(spliced(index + 1, 0, middle), true);
    const drags = dragging(change, (to) => spliced(index + 1, 0, to));
    handles.push({ name: `Split side ${first + index}`, kind: 'midpoint', at: middle, onTap, ...drags });
  });
  return handles;
}

export function sketchHandles(sketch: Sketch, frame: Frame, change: Change): Handle[] {
  if (sketch.kind === 'circle') return sketch.circle ? circleHandles(sketch.circle, change) : [];
  let counted = 0;
  return sketch.polygons.flat().flatMap((ring) => {
    counted += ring.length;
    return ringHandles(sketch.polygons, ring, counted - ring.length + 1, frame, change);
  });
}
