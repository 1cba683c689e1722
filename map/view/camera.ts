import { clamp } from 'es-toolkit';
import type { Map as LeafletMap } from 'leaflet';

import {
  boxAt,
  centreOf,
  distance,
  encloses,
  grown,
  MAX_ZOOM,
  nearestCopy,
  project,
  scaleAt,
  unproject,
  zoomFor,
} from '@/domain/layers/mercator';
import type { Box, Point } from '@/domain/layers/mercator';
import type { Bounds } from '@/domain/map/views';

import { toCanvas, toWorld } from '../frame';
import { aimAt, aimInto, type CameraTarget } from '../model/framing';
import type { Cluster } from '../model/features';
import type { World } from '../model/world';
import type { CameraMove, MapOptions, MapView } from '../protocol';
import { frameAround, fromLatLng, toLatLng } from './leaflet';

const WHOLE_WORLD: CameraTarget = { centre: project(20, 10), zoom: 0 };
/** A sheet is measured just after it opens. For this long, a change of insets still belongs to the last move. */
const SETTLING_MS = 1200;
/** As the map opens, its chips and notices can take this long to arrive. */
const OPENING_MS = 8000;
const FLIGHT_SECONDS = 0.6;
/** Farther than this many screens, a flight would only be a blur. */
const LONGEST_FLIGHT = 6;

/** Every move of the view that is not the user's own. */
export class Camera {
  private readonly map: LeafletMap;
  private readonly world: World;
  private readonly options: MapOptions;
  private last: { repeat(): void; until: number } | undefined;
  /** A fit that was asked for before there was anything to fit, or any room to do it in. */
  private pendingFit: CameraMove | undefined;
  /** What the last move looked at, until the user takes over. */
  private aimed: Point | undefined;

  constructor(map: LeafletMap, world: World, options: MapOptions) {
    this.map = map;
    this.world = world;
    this.options = options;
    map.on('dragstart zoomanim', () => {
      this.aimed = undefined;
    });
    const yieldToUser = (): void => {
      this.last = undefined;
      this.pendingFit = undefined;
    };
    for (const gesture of ['pointerdown', 'wheel', 'keydown'])
      map.getContainer().addEventListener(gesture, yieldToUser, { passive: true });
  }

  /** The view is only a stand-in, and not one to come back to. */
  get waiting(): boolean {
    return this.pendingFit !== undefined;
  }

  view(): MapView {
    const { map } = this;
    const frame = frameAround(map);
    const { left, top, right, bottom } = this.clearBox();
    const northWest = unproject(toWorld(frame, { x: left, y: top }));
    const southEast = unproject(toWorld(frame, { x: Math.min(right, left + frame.scale - 1), y: bottom }));
    const bounds: Bounds = [northWest.lon, southEast.lat, southEast.lon, northWest.lat];
    return { ...unproject(fromLatLng(map, map.getCenter())), zoom: frame.zoom, bounds };
  }

  move(move: CameraMove, animate: boolean): void {
    const { map, world, waiting: wasWaiting } = this;
    this.last = undefined;
    this.pendingFit = undefined;
    this.aimed = undefined;
    if (move.to === 'zoom') return void map.setZoomAround(this.middle(), map.getZoom() + move.by);
    if (move.to === 'view') return this.go(project(move.view.lat, move.view.lon), move.view.zoom, animate);
    if (move.to === 'bounds') return this.show(move.bounds, animate);
    const features = move.targets?.flatMap((target) => world.find(target) ?? []) ?? world.everything();
    const aim = map.getSize().x > 0 ? aimAt(features, this.room(), map.getZoom() ?? 0) : null;
    if (aim) this.remember(() => this.move(move, animate), animate || move.targets ? SETTLING_MS : OPENING_MS);
    // A picture has no view of the user's to respect, so it always fits what it shows.
    if (!aim || this.options.gestures === 'none') this.pendingFit = move;
    if (aim || (wasWaiting && world.sites.size === 0) || map.getZoom() === undefined)
      this.centreOn(aim ?? WHOLE_WORLD, animate);
    else if (world.sites.size > 0 && !move.targets && map.getSize().x > 0) this.pendingFit = undefined;
  }

  /** False when zooming cannot break the cluster up. */
  enter(cluster: Cluster): boolean {
    const aim = aimInto(cluster, this.room(), this.map.getZoom());
    if (aim) this.centreOn(aim, true);
    return aim !== null;
  }

  /** Pans just enough to bring a point out from under the app's sheets, unless a move is already seeing to it. */
  reveal(point: Point): void {
    if (this.map.getZoom() === undefined || (this.last && Date.now() < this.last.until)) return;
    const pan = (): void => {
      const frame = frameAround(this.map);
      const at = toCanvas(frame, point);
      const clear = grown(this.clearBox(), -48);
      if (encloses(clear, boxAt(at)) || !encloses(frame.canvas, boxAt(at))) return;
      this.map.panBy([at.x - clamp(at.x, clear.left, clear.right), at.y - clamp(at.y, clear.top, clear.bottom)]);
    };
    this.remember(pan);
    pan();
  }

  /** For when a sheet closes: what was brought to the middle of the room above it goes to the middle of the new room. */
  holdAim(): void {
    const { aimed } = this;
    if (!aimed) return;
    const pan = (): void =>
      void this.map.panBy([0, toCanvas(frameAround(this.map), aimed).y - centreOf(this.fitBox()).y]);
    this.remember(pan);
    pan();
  }

  featuresChanged(): void {
    if (this.pendingFit) this.move(this.pendingFit, false);
  }

  roomChanged(): void {
    const { last, map } = this;
    const { x, y } = map.getSize();
    // Any farther out, and the world would repeat across the screen.
    map.options.minZoom = Math.max(0, Math.floor(zoomFor(1, Math.min(x, 2 * y)) * 4) / 4);
    if (this.pendingFit) return this.move(this.pendingFit, false);
    if (!last || Date.now() > last.until) return;
    last.repeat();
    this.last = last;
  }

  private remember(repeat: () => void, milliseconds = SETTLING_MS): void {
    this.last = { repeat, until: Date.now() + milliseconds };
  }

  /** The part of the view that the app leaves uncovered. */
  private clearBox(): Box {
    const { top, right, bottom, left } = this.options.insets;
    const size = this.map.getSize();
    return { left, top, right: Math.max(left + 100, size.x - right), bottom: Math.max(top + 100, size.y - bottom) };
  }

  private middle(): ReturnType<LeafletMap['getCenter']> {
    const { x, y } = centreOf(this.clearBox());
    return this.map.containerPointToLatLng([x, y]);
  }

  /** What is left of the clear box once markers and their labels have room at its edges. */
  private fitBox(): Box {
    const clear = this.clearBox();
    if (this.options.gestures === 'none') return grown(clear, -20);
    const edge = Math.min(48, (clear.bottom - clear.top) / 7, (clear.right - clear.left) / 11);
    return { ...grown(clear, -edge), bottom: clear.bottom - 2 * edge };
  }

  private room(): Point {
    const { left, top, right, bottom } = this.fitBox();
    return { x: right - left, y: bottom - top };
  }

  /** Brings all that is within the bounds into the clear, whatever the size of the screen. */
  private show([west, south, east, north]: Bounds, animate: boolean): void {
    const [from, to] = [project(north, west), project(south, east < west ? east + 360 : east)];
    const clear = this.clearBox();
    // Two pixels make up for rounding, so that a view comes back at its own zoom on its own screen.
    const zoom = Math.min(
      zoomFor(to.x - from.x, clear.right - clear.left + 2),
      zoomFor(Math.abs(to.y - from.y), clear.bottom - clear.top + 2),
    );
    const centre = { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 };
    this.remember(() => this.show([west, south, east, north], animate));
    this.centreOn({ centre, zoom: Math.floor(zoom * 4) / 4 }, animate, clear);
  }

  private centreOn(aim: CameraTarget, animate: boolean, within = this.fitBox()): void {
    const zoom = clamp(aim.zoom, this.map.getMinZoom(), MAX_ZOOM);
    const clear = centreOf(within);
    this.aimed = aim.centre;
    const offset = this.map.getSize().divideBy(2).subtract([clear.x, clear.y]).divideBy(scaleAt(zoom));
    this.go({ x: aim.centre.x + offset.x, y: aim.centre.y + offset.y }, zoom, animate);
  }

  private go(centre: Point, zoom: number, animate: boolean): void {
    const { map } = this;
    if (map.getZoom() === undefined)
      return void map.setView(map.unproject([centre.x * scaleAt(0), centre.y * scaleAt(0)], 0), zoom);
    const from = centreOf(frameAround(map).world);
    const apart = distance(from, { x: nearestCopy(centre.x, from.x), y: centre.y });
    const screens = (apart * scaleAt(Math.min(zoom, map.getZoom()))) / map.getSize().x;
    const flies = animate && screens < LONGEST_FLIGHT && !matchMedia('(prefers-reduced-motion)').matches;
    if (flies) map.flyTo(toLatLng(map, centre), zoom, { duration: FLIGHT_SECONDS });
    else map.setView(toLatLng(map, centre), zoom, { animate: false });
  }
}
