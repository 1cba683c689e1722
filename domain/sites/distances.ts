import { bearing } from '@turf/bearing';
import { distance } from '@turf/distance';

import type { Position } from '../devices/view';
import { compassPoint } from '../measures/compass';
import { withThousands } from '../measures/format';
import { convertValue, type UnitSystem } from '../measures/units';

const LENGTH_UNITS = {
  metric: { small: 'm', large: 'km', ratio: 1000 },
  us: { small: 'ft', large: 'mi', ratio: 5280 },
};

export function metresBetween(from: Position, to: Position): number {
  return distance([from.lon, from.lat], [to.lon, to.lat], { units: 'meters' });
}

/** "340 m", "2.4 km" or "11 km". */
export function formatDistance(metres: number, system: UnitSystem): string {
  const { small, large, ratio } = LENGTH_UNITS[system];
  const length = Math.round(convertValue(metres, 'length', 'm', small) ?? metres);
  if (length < 1000) return `${length} ${small}`;
  return `${withThousands((length / ratio).toFixed(length < 9.95 * ratio ? 1 : 0))} ${large}`;
}

/** As the crow flies: "11 km NE". */
export function distanceAndDirection(from: Position, to: Position, system: UnitSystem): string {
  const direction = compassPoint(bearing([from.lon, from.lat], [to.lon, to.lat]));
  return `${formatDistance(metresBetween(from, to), system)} ${direction}`;
}
