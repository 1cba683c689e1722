import * as z from 'zod';

function isPoint(value: unknown): boolean {
  if (!Array.isArray(value) || value.length !== 2) return false;
  const [lon, lat] = value as unknown[];
  return typeof lon === 'number' && typeof lat === 'number' && Math.abs(lon) <= 180 && Math.abs(lat) <= 90;
}

/** Not a tuple of two fields, which takes several times as long over the 100,000 points of a boundary. */
export const pointField = z
  .custom<[number, number]>(isPoint, 'Give each point as [longitude, latitude], from -180 to 180 and from -90 to 90')
  .meta({ type: 'array', items: { type: 'number' }, minItems: 2, maxItems: 2, description: 'Longitude and latitude' });
