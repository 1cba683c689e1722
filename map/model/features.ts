import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { minBy } from 'es-toolkit';

import type { DeviceIcon } from '@/domain/devices/view';
import {
  boxAt,
  centreOf,
  extend,
  nearestCopy,
  project,
  spanOf,
  zoomFor,
  type Box,
  type Point,
} from '@/domain/layers/mercator';
import { pathsOf } from '@/domain/lines/geometry';
import type { LineKind } from '@/domain/lines/kinds';
import { polygonsOf } from '@/domain/sites/geometry';
import type { Use } from '@/domain/sites/uses';

import type { AreaRow, LineRow, LonLat } from '../protocol';
import type { CountedAppearance, Tally } from './tally';

/** A site gives way to its pins once they spread over this many pixels, and at field zoom whatever their spread. */
const OPEN_SPAN = 90;
const ALWAYS_OPEN_ZOOM = 15;

export interface Pin extends Point {
  kind: 'device';
  id: string;
  slot: number;
  site: Site;
  /** In its site's list of pins. */
  place: number;
  icon: DeviceIcon;
  /** Undefined while a filter hides it. */
  appearance: CountedAppearance | undefined;
  measure: number | null;
  cluster: Cluster | undefined;
}

export interface Label {
  name: string;
  text: string;
  stale: boolean;
  level: number | undefined;
}

export interface Site extends Point {
  kind: 'site';
  id: string;
  name: string;
  use: Use | null;
  pins: Pin[];
  areas: Area[];
  tally: Tally;
  /** Cleared whenever something in the site moves. Read it through `extentOf`. */
  extent: Box | undefined;
  /** Each area's pins are found when it is first drawn. */
  pinsByArea: Map<Area, Set<Pin>> | undefined;
  cluster: Cluster | undefined;
}

export interface Area extends Omit<AreaRow, 'geometry'> {
  kind: 'area';
  polygons: number[][][][];
  box: Box;
}

export interface Line extends Omit<LineRow, 'geometry' | 'kind'> {
  kind: 'line';
  lineKind: LineKind;
  paths: number[][][];
  box: Box;
}

export type Member = Pin | Site;
export type Feature = Member | Area | Line;

/** One marker: the members that are too close to draw apart. It stands where the first of them does. */
export interface Cluster extends Point {
  members: Member[];
  tally: Tally;
  siteCount: number;
  /** How far away the farthest member is. */
  spread: number;
}

/** Projects the points of one shape into the same copy of the world. `box` grows to hold them. */
function projector([firstLon, firstLat]: LonLat): { box: Box; place(point: LonLat): number[] } {
  const first = project(firstLat, firstLon);
  const box = boxAt(first);
  const place = ([lon, lat]: LonLat): number[] => {
    const point = project(lat, lon);
    const x = nearestCopy(point.x, first.x);
    extend(box, x, point.y);
    return [x, point.y];
  };
  return { box, place };
}

export function areaFrom({ id, site_id, name, hectares, geometry }: AreaRow): Area {
  const source = polygonsOf(geometry);
  const { box, place } = projector(source[0][0][0]);
  const polygons = source.map((rings) => rings.map((ring) => ring.map(place)));
  return { kind: 'area', id, site_id, name, hectares, polygons, box };
}

export function lineFrom({ id, site_id, name, kind, geometry }: LineRow): Line {
  const source = pathsOf(geometry);
  const { box, place } = projector(source[0][0]);
  return { kind: 'line', id, site_id, name, lineKind: kind, paths: source.map((path) => path.map(place)), box };
}

export function areaContains({ box, polygons }: Area, point: Point): boolean {
  if (point.y < box.top || point.y > box.bottom) return false;
  const x = nearestCopy(point.x, box.left);
  if (x < box.left || x > box.right) return false;
  return booleanPointInPolygon([x, point.y], { type: 'MultiPolygon', coordinates: polygons });
}

/** Where areas overlap, a pin belongs to the smallest, as it does in the app's lists. */
export function areaOf(pin: Pin): Area | undefined {
  return minBy(
    pin.site.areas.filter((area) => areaContains(area, pin)),
    ({ hectares }) => hectares,
  );
}

export function extentOf(feature: Feature): Box {
  if (feature.kind === 'area' || feature.kind === 'line') return feature.box;
  if (feature.kind === 'device') return boxAt(feature);
  if (feature.extent) return feature.extent;
  const extent = boxAt(feature);
  for (const pin of feature.pins) extend(extent, nearestCopy(pin.x, feature.x), pin.y);
  for (const { box } of feature.areas) {
    const shift = -Math.round(centreOf(box).x - feature.x);
    extend(extent, box.left + shift, box.top);
    extend(extent, box.right + shift, box.bottom);
  }
  feature.extent = extent;
  return extent;
}

export function openingZoom(site: Site): number {
  return Math.min(ALWAYS_OPEN_ZOOM, Math.ceil(4 * zoomFor(spanOf(extentOf(site)), OPEN_SPAN)) / 4);
}

export function siteOf(member: Member): Site {
  return member.kind === 'site' ? member : member.site;
}
