import type { Position } from '@/domain/devices/view';
import type { Boundary, Circle } from '@/domain/sites/schemas';
import type { Use } from '@/domain/sites/uses';

/** Metres along and across a site's own grid, from its centre. */
export type Spot = [x: number, y: number];

export interface DevicePlan {
  model: string;
  name: string;
  spot: Spot;
}

export interface AreaPlan {
  name: string;
  purpose: string;
  shape: Spot[] | { centre: Spot; radius: number };
  devices: DevicePlan[];
}

export interface SitePlan extends Position {
  name: string;
  use: Use;
  project: string;
  location_label: string;
  notes?: string;
  /** How far the grid is turned from north, in degrees. */
  turn: number;
  areas: AreaPlan[];
}

const METRES_PER_DEGREE = 111_195;
const RADIANS = Math.PI / 180;

export function positionAt({ lat, lon, turn }: Position & { turn: number }, [x, y]: Spot): Position {
  const [sin, cos] = [Math.sin(turn * RADIANS), Math.cos(turn * RADIANS)];
  return {
    lat: Number((lat + (x * sin + y * cos) / METRES_PER_DEGREE).toFixed(6)),
    lon: Number((lon + (x * cos - y * sin) / METRES_PER_DEGREE / Math.cos(lat * RADIANS)).toFixed(6)),
  };
}

export function shapeAt(site: SitePlan, shape: AreaPlan['shape']): { geometry: Boundary } | { circle: Circle } {
  if (!Array.isArray(shape)) return { circle: { ...positionAt(site, shape.centre), radius_m: shape.radius } };
  const ring = [...shape, shape[0]].map((spot) => positionAt(site, spot));
  return { geometry: { type: 'Polygon', coordinates: [ring.map(({ lat, lon }) => [lon, lat])] } };
}

/** `corners` is a list of spots, as in an SVG polygon: "0,0 90,0 90,60". */
export function area(
  name: string,
  purpose: string,
  corners: string,
  ...devices: [model: string, name: string, ...Spot][]
): AreaPlan {
  return {
    name,
    purpose,
    shape: corners.split(' ').map((corner) => corner.split(',').map(Number) as Spot),
    devices: devices.map(([model, deviceName, ...spot]) => ({ model, name: deviceName, spot })),
  };
}

/** An irrigated block, a little out of square, with a probe, a valve and a station that watches for frost. */
export function block(
  name: string,
  crop: string,
  [x, y]: Spot,
  [width, depth]: Spot,
  station = 'frost_station',
): AreaPlan {
  const at = (along: number, across: number): Spot => [x + along * width, y + across * depth];
  return area(
    name,
    crop,
    [at(0, 0), at(1, 0), at(0.98, 1), at(0.03, 0.97)].join(' '),
    ['soil_probe', `${name} probe`, ...at(0.24, 0.3)],
    ['irrigation_valve', `${name} valve`, ...at(0.76, 0.24)],
    [station, `${name} weather`, ...at(0.6, 0.74)],
  );
}

export function pivot(name: string, crop: string, centre: Spot, radius: number): AreaPlan {
  const devices: DevicePlan[] = [
    { model: 'irrigation_valve', name, spot: centre },
    { model: 'soil_probe', name: `${name} probe`, spot: [centre[0] + radius * 0.5, centre[1] - radius * 0.45] },
  ];
  return { name, purpose: crop, shape: { centre, radius }, devices };
}
