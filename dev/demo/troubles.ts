import { clamp } from 'es-toolkit';

interface Trouble {
  /** Where these channels end up. */
  values: Record<string, number>;
  /** When they start to leave their usual course and when they arrive, in hours before the demo starts. */
  hoursAgo: [from: number, until: number];
}

const TROUBLES: Record<string, Trouble | undefined> = {
  'Block 4 probe west': { values: { soil_moisture: 17.8 }, hoursAgo: [40, 0] },
  'Stage B2 probe east': { values: { soil_moisture: 18.9 }, hoursAgo: [60, 1] },
  'Bore pump 2': { values: { pressure: 742, flow: 19, current: 52 }, hoursAgo: [3, 0.5] },
  'Lift pump 3': { values: { vibration: 8.4, temperature: 74 }, hoursAgo: [30, 0] },
  'Lift pump 4': { values: { running: 0, pressure: 0, vibration: 0, temperature: 21 }, hoursAgo: [2.01, 2] },
  'Ridge tank': { values: { tank_level: 12 }, hoursAgo: [70, -3] },
  'Woolshed trough': { values: { battery_level: 14 }, hoursAgo: [160, 0] },
};

export const SILENT_FOR_HOURS: Record<string, number | undefined> = {
  'Block 5 probe east': 3,
  'Saltbush trough east': 11,
  'Reed bed sonde': Infinity,
};

export const ACKNOWLEDGED = ['Stage B2 probe east', 'Lift pump 3'];
export const SNOOZED = 'Woolshed trough';
export const IN_MAINTENANCE = 'Lift pump 4';

export function withTrouble(deviceName: string, hours: number, usual: Record<string, number>): Record<string, number> {
  const trouble = TROUBLES[deviceName];
  if (!trouble) return usual;
  const [from, until] = trouble.hoursAgo;
  const share = clamp((hours + from) / (from - until), 0, 1);
  const troubled = Object.entries(trouble.values).map(
    ([key, value]) => [key, usual[key] + (value - usual[key]) * share] as const,
  );
  return { ...usual, ...Object.fromEntries(troubled) };
}
