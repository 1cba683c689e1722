import type { Point } from '../monitor/readings';
import type { ChannelSpec, DeviceType } from './schemas';
import type { Position } from './view';

/** A channel with what figures and Today need to know of it and its device. */
export interface MeasuredChannel extends ChannelSpec {
  id: string;
  device_id: string;
  /** The channel's own, or else the device's. */
  expected_interval_s: number;
  latest: Point | null;
  /** Its probe has sent a failure code, or its calculation has given nothing, so `latest` no longer holds. */
  has_failed?: boolean;
  /** Rises whenever the device's readings change. */
  device_version: number;
  device_made_at: number;
  device_seen_at: number | null;
}

export interface MeasuredDevice<Channel = MeasuredChannel> {
  id: string;
  site_id: string;
  timezone: string;
  type: DeviceType;
  position: Position;
  channels: Channel[];
}

/** Several of these on one device are the depths of one probe, and not so many probes. */
export function isProbeDepth({ quantity, depth_cm: depth }: Pick<ChannelSpec, 'quantity' | 'depth_cm'>): boolean {
  return typeof depth === 'number' || (quantity?.startsWith('soil_') ?? false);
}
