import { clamp, mapValues } from 'es-toolkit';

import type { Values } from './signals';

interface Trouble {
  /** Where these channels end up. */
  values: Values;
  /** When they start to leave their usual course and when they arrive, in hours before the demo starts. */
  hoursAgo: [from: number, until: number];
}

const TROUBLES: Record<string, Trouble | undefined> = {
  'Block 4 probe': { values: { water_left: -0.39 }, hoursAgo: [80, -24] },
  'Stage B2 probe': { values: { water_left: -0.25 }, hoursAgo: [60, -24] },
  'Upstream gauge': { values: { water_level: 5.2 }, hoursAgo: [9, -12] },
  'Cold room 3': { values: { temperature: 8.5 }, hoursAgo: [30, -20] },
  'Bore pump 2': { values: { pressure: 742, flow: 19, current: 52 }, hoursAgo: [3, 0.5] },
  'Lift pump 3': {
    values: { running: 1, flow: 58, pressure: 505, vibration: 8.4, temperature: 74 },
    hoursAgo: [26, 0],
  },
  'Lift pump 4': { values: { running: 0, flow: 0, pressure: 0, vibration: 0, temperature: 21 }, hoursAgo: [2.01, 2] },
  'Ridge tank': { values: { tank_level: 0 }, hoursAgo: [130, -22] },
  'Boundary tank': { values: { tank_level: 0 }, hoursAgo: [5, -12] },
  'Woolshed trough': { values: { battery_level: 14 }, hoursAgo: [160, 0] },
};

export const SILENT_FOR_HOURS: Record<string, number | undefined> = {
  'Crest probe': 5,
  'Saltbush trough east': 11,
  'Reed bed sonde': Infinity,
};

export const ACKNOWLEDGED = ['Stage B2 probe', 'Lift pump 3'];
export const SNOOZED = 'Woolshed trough';
export const IN_MAINTENANCE = 'Lift pump 4';

export function withTrouble(deviceName: string, hours: number, usualAt: (hours: number) => Values): Values {
  const trouble = TROUBLES[deviceName];
  if (!trouble || -hours > trouble.hoursAgo[0]) return usualAt(hours);
  const [from, until] = trouble.hoursAgo;
  const before = usualAt(-from);
  const share = clamp((hours + from) / (from - until), 0, 1);
  return {
    ...usualAt(hours),
    ...mapValues(trouble.values, (value, key) => before[key] + (value - before[key]) * share),
  };
}
