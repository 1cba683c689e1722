import { isPlainObject, uniq } from 'es-toolkit';

import { QUANTITIES, type Quantity } from '../measures/quantities';
import { decodeJson } from '../messages/json';
import { NORMALIZED_FIELDS } from '../messages/knownFields';
import type { DecodedReading } from '../readings/decode';

const INDOORS: Partial<Record<Quantity, Quantity>> = {
  air_temperature: 'indoor_temperature',
  humidity: 'indoor_humidity',
};

interface Measurement {
  soil?: { depth?: unknown } | null;
  air?: { location?: unknown } | null;
}

const depthOf = ({ soil }: Measurement): number | undefined =>
  typeof soil?.depth === 'number' ? Math.abs(soil.depth) : undefined;

/** The readings of The Things Stack's `normalized_payload`: a list of measurements, each of one time, depth or place. */
export function normalizedReadings(payload: unknown[], now: number, receivedAt: number | undefined): DecodedReading[] {
  const measurements: Measurement[] = payload.filter(isPlainObject);
  const hasSeveralDepths = uniq(measurements.map(depthOf).filter((depth) => depth !== undefined)).length > 1;
  return measurements.flatMap((measurement) =>
    decodeJson([measurement], now, receivedAt).readings.flatMap(({ path, ...reading }): DecodedReading | [] => {
      const name = reading.key.replace(/^0\./, '');
      if (name === 'soil.depth') return [];
      if (!Object.hasOwn(NORMALIZED_FIELDS, name)) return { ...reading, key: name };

      const [outdoors, unit, kind = QUANTITIES[outdoors].kind] = NORMALIZED_FIELDS[name];
      const indoors = measurement.air?.location === 'indoor' ? INDOORS[outdoors] : undefined;
      const about = { quantity: indoors ?? outdoors, unit, kind };
      const depth = name.startsWith('soil.') ? depthOf(measurement) : undefined;
      if (depth === undefined) return { ...reading, key: indoors ? `${name}_indoor` : name, about };
      const label = `${QUANTITIES[outdoors].label} at ${depth} cm`;
      return {
        ...reading,
        key: hasSeveralDepths ? `${name}_${depth}cm` : name,
        about: { ...about, label, depth_cm: depth },
      };
    }),
  );
}
