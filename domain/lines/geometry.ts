import { sumBy } from 'es-toolkit';

import { metresBetween } from '../sites/distances';
import type { LineGeometry } from './schemas';

export type Path = [lon: number, lat: number][];

export function pathsOf(geometry: LineGeometry): Path[] {
  return geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates;
}

export function lineGeometryOf(paths: Path[]): LineGeometry {
  return paths.length === 1
    ? { type: 'LineString', coordinates: paths[0] }
    : { type: 'MultiLineString', coordinates: paths };
}

export function metresAlong(geometry: LineGeometry): number {
  return sumBy(pathsOf(geometry), (path) => {
    const positions = path.map(([lon, lat]) => ({ lat, lon }));
    return positions.slice(1).reduce((metres, to, index) => metres + metresBetween(positions[index], to), 0);
  });
}
