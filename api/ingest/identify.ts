import { findKeyHolders } from '@/api/fleet/monitor/configs';
import { lockMonitors } from '@/api/fleet/monitor/monitors';
import type { DeviceMonitor } from '@/api/fleet/monitor/types';
import type { Tx } from '@/api/platform/database/types';
import type { IngestResult } from '@/domain/readings/calls';
import type { DecodedMessage } from '@/domain/readings/decode';

/** A message from the holder of a device key, or from an integration that has already found its device. */
export interface InboundMessage {
  sender: { keyHash: string } | { deviceId: string };
  message: DecodedMessage;
  /** Of a message that is taken in parts: what came of those before this one. */
  resultSoFar?: IngestResult;
}

/** A message with its device, which the transaction has locked. */
export interface Arrival {
  monitor: DeviceMonitor;
  message: DecodedMessage;
}

/** Finds and locks the device of each message. Messages of one device share its monitor. */
export async function identify(tx: Tx, inbound: InboundMessage[]): Promise<(Arrival | 'unknown_key' | 'archived')[]> {
  const senders = inbound.map(({ sender }) => sender);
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
  return inbound.map(({ sender, message }, index) => {
    const monitor = monitorsById.get(ids[index]);
    if (!monitor || ('keyHash' in sender && sender.keyHash !== monitor.config.key_hash)) return 'unknown_key';
    return monitor.config.archived ? 'archived' : { monitor, message };
  });
}
