import { findKeyHolders } from '@/api/fleet/monitor/configs';
import { lockMonitors } from '@/api/fleet/monitor/monitors';
import type { DeviceMonitor } from '@/api/fleet/monitor/types';
import type { Tx } from '@/api/platform/database/types';
import type { DecodedMessage } from '@/domain/readings/decode';

/** The holder of a device key, or an integration that has already found its device. */
export type Sender = { keyHash: string } | { deviceId: string };

/** A message with its device, which the transaction has locked. */
export interface Arrival {
  monitor: DeviceMonitor;
  message: DecodedMessage;
}

/** Finds and locks the device of each sender. A device that sends several messages has one monitor. */
export async function identify(tx: Tx, senders: Sender[]): Promise<(DeviceMonitor | 'unknown_key' | 'archived')[]> {
  const keyHashes = senders.filter((sender) => 'keyHash' in sender).map(({ keyHash }) => keyHash);
  const holders = await findKeyHolders(tx.db, keyHashes);
  const ids = senders.map((sender) => ('keyHash' in sender ? holders.get(sender.keyHash) : sender.deviceId));
  const monitors = await lockMonitors(
    tx,
    ids.filter((id) => id !== undefined),
  );
  const monitorsById = new Map<string | undefined, DeviceMonitor>(
    monitors.map((monitor) => [monitor.config.id, monitor]),
  );
  return senders.map((sender, index) => {
    const monitor = monitorsById.get(ids[index]);
    if (!monitor || ('keyHash' in sender && sender.keyHash !== monitor.config.key_hash)) return 'unknown_key';
    return monitor.config.archived ? 'archived' : monitor;
  });
}
