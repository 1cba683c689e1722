import { unescape } from 'es-toolkit';

import { checkLimit, FileError } from '@/domain/imports/limits';

import type { RawFeature } from './features';
import { childText, descendants, readElements, type Element } from './xml';

const TABLE_ROW = /<t[dh][^<>]*>([^<]+)<\/t[dh]>\s*<td[^<>]*>([^<]*)<\/td>/gi;

/** ArcGIS writes a feature's attributes as a table in its description. */
function describedAttributes(description: string): Record<string, string> {
  const pairs = Array.from(description.matchAll(TABLE_ROW), ([, name, value]) => [
    name.trim(),
    unescape(value).replace('<Null>', ''),
  ]);
  return pairs.length > 0 || !description ? (Object.fromEntries(pairs) as Record<string, string>) : { description };
}

/** The standard allows no space beside a comma, but Google Earth does, and so files have them. */
function pointsOf(element: Element): (number | null)[][] {
  const text = childText(element, 'coordinates').replace(/\s+/g, ' ').replace(/ ?, ?/g, ',');
  if (!text) return [];
  return text.split(' ').map((point) => {
    const numbers = point.split(',');
    // More than three numbers are corners run together, of which none may be dropped silently.
    return numbers.length > 3 ? [] : numbers.slice(0, 2).map((number) => (number ? Number(number) : null));
  });
}

function geometriesIn({ children }: Element): object[] {
  return children.flatMap((child) => {
    switch (child.name) {
      case 'Point':
        return pointsOf(child)
          .slice(0, 1)
          .map((coordinates) => ({ type: 'Point', coordinates }));
      case 'LineString':
      case 'LinearRing':
        return { type: 'LineString', coordinates: pointsOf(child) };
      case 'Track':
        return {
          type: 'LineString',
          coordinates: descendants(child, 'coord').map(({ text }) => text.trim().split(/\s+/).map(Number)),
        };
      case 'Polygon': {
        const boundaries = [...descendants(child, 'outerBoundaryIs'), ...descendants(child, 'innerBoundaryIs')];
        const rings = boundaries.flatMap((boundary) => descendants(boundary, 'LinearRing'));
        return { type: 'Polygon', coordinates: rings.map(pointsOf) };
      }
      case 'MultiGeometry':
      case 'MultiTrack':
        return geometriesIn(child);
      default:
        return [];
    }
  });
}

function featureOf(placemark: Element, ancestors: Element[]): RawFeature {
  const folder = ancestors.findLast(({ name }) => name === 'Folder');
  const data = [
    ...descendants(placemark, 'Data').map((item) => [item.attributes.name, childText(item, 'value')] as const),
    ...descendants(placemark, 'SimpleData').map((item) => [item.attributes.name, item.text] as const),
  ];
  const name = childText(placemark, 'name');
  const geometries = geometriesIn(placemark);
  return {
    attributes: {
      name: '',
      ...describedAttributes(childText(placemark, 'description')),
      ...(name && { name }),
      ...Object.fromEntries(data),
      ...(folder && { Folder: childText(folder, 'name') }),
    },
    geometry: geometries.length === 1 ? geometries[0] : { type: 'GeometryCollection', geometries },
  };
}

export function readKml(text: string): RawFeature[] {
  if (!/<(\w+:)?(kml|Document|Folder|Placemark)[\s>]/.test(text))
    throw new FileError('The file is XML or a web page, but not KML or GPX.');
  const features: RawFeature[] = [];
  readElements(text, 'KML', ['Placemark'], (placemark, ancestors) => {
    features.push(featureOf(placemark, ancestors));
    checkLimit('rows', features.length);
  });
  if (features.length === 0 && text.includes('<NetworkLink'))
    throw new FileError('The file only links to a map on the internet. Export it again with its data inside.');
  return features;
}
