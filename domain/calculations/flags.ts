/** Why the newest reading of a calculated channel's input gave no ordinary value. */
export const FLAG_MESSAGES = {
  over: 'The reading is past the end of the table. Add rows to cover it.',
  under: 'The reading is past the end of the table. Add rows to cover it.',
  stale_input: 'One of its inputs has no recent reading.',
  not_a_number: 'The latest readings give no number, as in a division by zero.',
  impossible: 'The result is impossible for what it measures. Check the sensor and the settings.',
  no_echo: 'The sensor reads far nearer than the water can be. It may be unplugged, or have something on its face.',
  stopped: 'It has stopped: an input was deleted, moved to another site, or lost its unit or depth.',
};
export type Flag = keyof typeof FLAG_MESSAGES;
export const FLAGS = Object.keys(FLAG_MESSAGES) as [Flag, ...Flag[]];

export interface Flagged {
  value: number;
  flag: Flag;
}

/** Such a result is shown and judged as the table's end, but not stored. */
export function isBeyondTable(flag: Flag | undefined): flag is 'over' | 'under' {
  return flag === 'over' || flag === 'under';
}

export function isFailure(flag: Flag | undefined): boolean {
  return flag !== undefined && !isBeyondTable(flag);
}
