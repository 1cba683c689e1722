import { bbox } from '@turf/bbox';

import type { Position } from '../devices/view';
import { lineGeometryOf, metresAlong } from '../lines/geometry';
import { LINE_KIND_NAMES, type LineKind } from '../lines/kinds';
import { MAX_LINE_POINTS, type LineGeometry } from '../lines/schemas';
import { withThousands } from '../measures/format';
import { RowFault } from './cells';
import type { Extent } from './places';
import type { Parts } from './shapes';
import { wordsOf } from './vocabulary';

const KIND_WORDS: Record<LineKind, RegExp> = {
  track: /^(track|road|rd|lane|laneway|trail|driveway)s?$/,
  pipe: /^(pipe|pipeline|main|mainline|submain|lateral|poly)s?$/,
  channel: /^(channel|canal|ditch|ditches|drain)s?$/,
  fence: /^(fence|fenceline|fencing)s?$/,
  creek: /^(creek|ck|stream|river|brook|watercourse|waterway)s?$/,
};

/** In degrees, about 50 m. A line that runs due north would otherwise have no extent to overlap. */
const EXTENT_MARGIN = 0.0005;

/** A line as the database holds it. */
export interface StoredCourse {
  geometry: string;
  length_m: number;
}

/** The last word that names a kind decides, so "Creek road" is a track. */
export function lineKindIn(text: string): LineKind | undefined {
  return wordsOf(text)
    .flatMap((word) => LINE_KIND_NAMES.filter((kind) => KIND_WORDS[kind].test(word)))
    .at(-1);
}

export function extentOfLine(geometry: LineGeometry): Extent {
  const [west, south, east, north] = bbox(geometry);
  return [west - EXTENT_MARGIN, south - EXTENT_MARGIN, east + EXTENT_MARGIN, north + EXTENT_MARGIN];
}

export function courseIn({ paths, points, polygons }: Parts): {
  course: StoredCourse;
  position: Position;
  extent: Extent;
} {
  if (paths.length === 0) {
    if (polygons.length > 0) throw new RowFault('It is a boundary. Import boundaries as areas');
    throw new RowFault(points.length > 0 ? 'It is a point. Import points as sites or devices' : 'It has no line');
  }
  const along = paths.flat();
  if (along.length > MAX_LINE_POINTS) throw new RowFault(`It has more than ${withThousands(MAX_LINE_POINTS)} points`);
  const geometry = lineGeometryOf(paths);
  const [lon, lat] = along[Math.floor(along.length / 2)];
  return {
    course: { geometry: JSON.stringify(geometry), length_m: metresAlong(geometry) },
    position: { lat, lon },
    extent: extentOfLine(geometry),
  };
}
