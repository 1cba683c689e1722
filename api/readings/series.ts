export const SLOTS_PER_DEVICE = 65_536;

/** Where a channel's readings are kept. */
export interface SeriesRef {
  device_id: string;
  device_no: number;
  slot: number;
}

/** One integer for a channel keeps the key of a reading short, and a device's readings next to each other. */
export function seriesOf({ device_no: deviceNo, slot }: Omit<SeriesRef, 'device_id'>): number {
  return deviceNo * SLOTS_PER_DEVICE + slot;
}
