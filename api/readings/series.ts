export const SLOTS_PER_DEVICE = 65_536;

/** Where a channel's readings are kept. */
export interface SeriesRef {
  device_id: string;
  device_no: number;
  slot: number;
  /** Reads ignore its corrections. */
  as_sent?: boolean;
}

/** One integer for a channel keeps the key of a reading short, and a device's readings next to each other. */
export function seriesOf({ device_no: deviceNo, slot }: Omit<SeriesRef, 'device_id'>): number {
  return deviceNo * SLOTS_PER_DEVICE + slot;
}

export function deviceNoOf(series: number): number {
  return Math.floor(series / SLOTS_PER_DEVICE);
}

export function slotOf(series: number): number {
  return series % SLOTS_PER_DEVICE;
}

/** A device whose state row the transaction has locked. That lock guards all of its readings. */
export interface LockedDevice {
  config: { id: string; no: number; timezone: string };
  tail: Uint8Array;
}

export function channelOf({ config }: LockedDevice, slot: number): SeriesRef {
  return { device_id: config.id, device_no: config.no, slot };
}
