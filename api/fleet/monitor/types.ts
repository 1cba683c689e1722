import type { CalculationSite } from '@/domain/calculations/types';
import type { ChannelSpec } from '@/domain/devices/schemas';
import type { Reading } from '@/domain/monitor/readings';
import type { Monitor, MonitorConfig } from '@/domain/monitor/state';

import type { CalculationInputRow } from '../tables';
import type { Subscription } from './webhookQueue';

/** What the path of a reading needs to know of a device. Cached and shared, so never changed in place. */
export interface DeviceConfig extends MonitorConfig {
  stamp: number;
  id: string;
  no: number;
  org_id: string;
  key_hash: string;
  /** The site's, when this was read. */
  timezone: string;
  site_id: string;
  site: CalculationSite;
  archived: boolean;
  channels: ChannelSpec[];
  next_slot: number;
  /** Whether any of its channels is calculated. */
  calculates: boolean;
  /** Undefined when no other device calculates from this one. */
  dependents: CalculationInputRow[] | undefined;
  /** Undefined when no webhook follows the device. */
  subscriptions: Subscription[] | undefined;
}

/** A device that the transaction has locked. */
export interface DeviceMonitor extends Monitor {
  config: DeviceConfig;
  version: number;
  tail: Uint8Array;
  /** The readings that this transaction has accepted. */
  accepted: Reading[];
  /** As the device was when it was locked, to tell what the live sockets need to hear. */
  before: { blind: boolean; last_seen_at: number | null };
}
