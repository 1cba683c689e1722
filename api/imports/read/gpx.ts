import { checkLimit } from '@/domain/imports/limits';

import type { RawFeature } from './features';
import { childText, readElements, type Element } from './xml';

type Point = (string | undefined)[];

export function isGpx(text: string): boolean {
  return /<(\w+:)?gpx[\s>]/.test(text.slice(0, 10_000));
}

/** Waypoints become points. Routes and tracks become lines, with a gap wherever the receiver lost its fix. */
export function readGpx(text: string): RawFeature[] {
  const features: RawFeature[] = [];
  let paths: Point[][] = [];
  let path: Point[] = [];

  function add(element: Element, geometry: object): void {
    const [name, type, description] = ['name', 'type', 'desc'].map((child) => childText(element, child));
    features.push({ attributes: { name, ...(type && { type }), ...(description && { description }) }, geometry });
    checkLimit('rows', features.length);
  }

  readElements(text, 'GPX', ['wpt', 'rtept', 'trkpt', 'trkseg', 'rte', 'trk'], (element, ancestors) => {
    const { name, attributes } = element;
    const point = [attributes.lon, attributes.lat];
    if (name === 'wpt') return add(element, { type: 'Point', coordinates: point });
    if (name === 'rtept' || name === 'trkpt') {
      path.push(point);
      // Each has a time and a height, which a long track should not hold on to.
      ancestors.at(-1)?.children.pop();
      return;
    }
    if (path.length > 0) paths.push(path);
    path = [];
    if (name === 'trkseg') return;
    add(element, { type: 'MultiLineString', coordinates: paths });
    paths = [];
  });
  return features;
}
