import type { Flag } from '@/api/platform/tables';
import type { DeviceProfile } from '@/domain/devices/schemas';
import type { Standing } from '@/domain/devices/status';

export interface DeviceRow extends Omit<DeviceProfile, 'tags' | 'channels' | 'archived' | 'maintenance_until'> {
  /** A short number, never used twice, from which the series of the device's channels are numbered. */
  no: number;
  org_id: string;
  key_hash: string;
  tags: string;
  channels: string;
  next_slot: number;
  archived: Flag;
  maintenance_until: number | null;
  created_at: number;
}

export interface DeviceStateRow {
  device_id: string;
  /** Drawn anew whenever the device or its rules change, so that every process knows its cached copy is old. */
  config_stamp: number;
  version: number;
  state: string;
  /** The newest readings, until there are enough to be worth moving into `readings`. */
  tail: Uint8Array;
  /** This and `ok_until` let an app catch up, with no log or index for readings to write. */
  saved_at: number;
  /** Until when the device is sure to be OK if nothing more happens. */
  ok_until: number;
}

/** A calculated channel, and one of its inputs that is on another device. */
export interface CalculationInputRow {
  device_id: string;
  slot: number;
  input_device_id: string;
  input_slot: number;
}

export interface DeviceTables {
  calculation_inputs: CalculationInputRow;
  devices: DeviceRow;
  device_states: DeviceStateRow;
  last_messages: { device_id: string; detail: string };
  device_templates: { id: string; org_id: string; name: string; content: string };
  status_changes: Standing & { device_id: string; org_id: string; at: number };
}
