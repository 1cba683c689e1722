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

/** In pixels: a new circle's radius, a handle's as it is drawn, and the shortest side that can be split. */
const FIRST_RADIUS = 80;
const HANDLE_RADIUS = 12;
const SHORTEST_SPLIT = 72;

/** `done` is false while a finger is still on it. */
type Change = (sketch: Sketch, done: boolean) => void;

type PathSketch = Exclude<Sketch, { kind: 'circle' }>;

interface Editing {
  frame: Frame;
  change: Change;
  /** The number of the corner that was tapped, which then offers to be removed. */
  chosenCorner: number | undefined;
  chooseCorner(corner: number | undefined): void;
}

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
  const path = openPathOf(sketch);
  return path ? withPath(sketch, path, [...path, lonLatOf(point)]) : sketch;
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

/** The ring or path that taps add to. */
function openPathOf(sketch: PathSketch): LonLat[] | undefined {
  if (sketch.kind === 'line') return sketch.paths.at(-1);
  return sketch.closed ? undefined : sketch.polygons[0][0];
}

function withPath(sketch: PathSketch, before: LonLat[], after: LonLat[]): Sketch {
  const replaced = (paths: LonLat[][]): LonLat[][] => paths.map((path) => (path === before ? after : path));
  return sketch.kind === 'line'
    ? { ...sketch, paths: replaced(sketch.paths) }
    : { ...sketch, polygons: sketch.polygons.map(replaced) };
}

/** A surveyed boundary can have thousands of corners, so only those in view and clear of each other get a handle. */
function pathHandles(sketch: PathSketch, path: LonLat[], first: number, editing: Editing): Handle[] {
  const { frame, change, chosenCorner, chooseCorner } = editing;
  const spliced = (index: number, removed: number, ...added: Point[]): Sketch =>
    withPath(sketch, path, [...path.slice(0, index), ...added.map(lonLatOf), ...path.slice(index + removed)]);
  const inView = (point: Point): boolean => overlaps(boxAt(toCanvas(frame, point)), frame.canvas);
  // A handle is far wider than it is drawn, and must not swallow a corner that is tapped beside it.
  const tapping = (handle: Point, onHit: () => void) => (tapped: Point) => {
    const missed = distance(toCanvas(frame, handle), toCanvas(frame, tapped)) > HANDLE_RADIUS;
    if (missed && openPathOf(sketch)) change(sketchAfterTap(sketch, tapped, frame), true);
    else onHit();
  };
  const isRing = sketch.kind === 'polygon';
  const fewestCorners = isRing ? 3 : 2;
  const corners = path.map(([lon, lat]) => project(lat, lon));
  const handles: Handle[] = [];
  let lastShown: Point | undefined;
  corners.forEach((at, index) => {
    const number = first + index;
    if (inView(at) && (!lastShown || distance(at, lastShown) * frame.scale >= 1.5 * HANDLE_RADIUS)) {
      lastShown = at;
      const toggle = (): void => chooseCorner(chosenCorner === number ? undefined : number);
      // People tap the first corner to close an outline.
      const closes = isRing && index === 0 && path === openPathOf(sketch) && path.length >= fewestCorners;
      const drags = dragging(change, (to) => spliced(index, 1, to));
      handles.push({
        name: `Corner ${number}`,
        kind: 'corner',
        at,
        onTap: closes ? undefined : tapping(at, toggle),
        ...drags,
      });
      if (chosenCorner === number && path.length > fewestCorners)
        handles.push({
          name: `Remove corner ${number}`,
          kind: 'remove',
          at,
          onTap: () => change(spliced(index, 1), true),
        });
    }
    const next = corners[index + 1] ?? (isRing ? corners[0] : at);
    const middle = { x: (at.x + nearestCopy(next.x, at.x)) / 2, y: (at.y + next.y) / 2 };
    if (path.length < fewestCorners || 2 * distance(at, middle) * frame.scale < SHORTEST_SPLIT || !inView(middle))
      return;
    const onTap = tapping(middle, () => change(spliced(index + 1, 0, middle), true));
    const drags = dragging(change, (to) => spliced(index + 1, 0, to));
    handles.push({ name: `Split side ${number}`, kind: 'midpoint', at: middle, onTap, ...drags });
  });
  return handles;
}

export function sketchHandles(sketch: Sketch, editing: Editing): Handle[] {
  if (sketch.kind === 'circle') return sketch.circle ? circleHandles(sketch.circle, editing.change) : [];
  let counted = 0;
  return (sketch.kind === 'line' ? sketch.paths : sketch.polygons.flat()).flatMap((path) => {
    counted += path.length;
    return pathHandles(sketch, path, counted - path.length + 1, editing);
  });
}
