import { median } from 'es-toolkit';

import type { ChannelKind } from '../../measures/quantities';
import { findUnit } from '../../measures/units';
import type { Point } from '../../monitor/readings';
import { SECOND } from '../../time';

/** Many loggers store the sun's energy in each interval, as MJ/m² or langleys, in place of its power. */
export function isSolarEnergy({ unit }: { unit: string }): boolean {
  return findUnit('radiantExposure', unit) !== undefined;
}

/** One day's energies in J/m² as W/m². The interval is that of the readings, since imported history may have its own. */
export function irradianceOf(energies: Point[], kind: ChannelKind): Point[] {
  const steps = energies.slice(1).map(({ ts, value }, index) => {
    const before = energies[index];
    return { ts, seconds: (ts - before.ts) / SECOND, rise: value < before.value ? value : value - before.value };
  });
  if (kind === 'counter') return steps.map(({ ts, seconds, rise }) => ({ ts, value: rise / seconds }));
  const interval = median(steps.map(({ seconds }) => seconds));
  return energies.map(({ ts, value }) => ({ ts, value: value / interval }));
}
