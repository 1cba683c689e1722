import { attempt, round } from 'es-toolkit';
import proj4 from 'proj4';

import { quoted } from '@/domain/imports/cells';
import { checkLimit, FileError } from '@/domain/imports/limits';
import { NOT_DEGREES } from '@/domain/imports/review';

import type { RawFeature } from './features';

/** About a millimetre. */
const DECIMALS = 8;

/** `projection` is the text of a .prj, or a name such as EPSG:32755. */
export function inDegrees(features: RawFeature[], projection: string): RawFeature[] {
  const [, converter] = attempt(() => proj4(projection, 'EPSG:4326'));
  if (!converter)
    throw new FileError(
      `The projection ${quoted(/"(.+?)"/.exec(projection)?.[1] ?? projection)} is not known. ${NOT_DEGREES}`,
    );

  const convert = (value: unknown, depth: number): unknown => {
    checkLimit('levels of nesting', depth);
    if (typeof value !== 'object' || value === null) return value;
    if (!Array.isArray(value)) {
      const { type, coordinates, geometries } = value as Record<string, unknown>;
      return { type, coordinates: convert(coordinates, depth + 1), geometries: convert(geometries, depth + 1) };
    }
    const isPoint = Number.isFinite(value[0]) && Number.isFinite(value[1]);
    return isPoint
      ? converter.forward<number[]>(value.slice(0, 2)).map((degrees) => round(degrees, DECIMALS))
      : value.map((member) => convert(member, depth + 1));
  };
  return features.map((feature) => ({ ...feature, geometry: convert(feature.geometry, 1) }));
}
