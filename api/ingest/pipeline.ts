import { findKeyHolders } from '@/api/fleet/monitor/configs';
import { rateHistoryFor, withoutDuplicates } from '@/api/fleet/monitor/history';
import { withMonitors } from '@/api/fleet/monitor/monitors';
import type { DeviceMonitor } from '@/api/fleet/monitor/types';
import type { Db, Tx } from '@/api/platform/database/types';
import { byTime } from '@/api/readings/read';
import { advance } from '@/domain/monitor/clockwork';
import { observe } from '@/domain/monitor/readings';
import type { IngestResult } from '@/domain/readings/calls';
import type { DecodedMessage } from '@/domain/readings/decode';

import { addChannels, assignChannels, unknownKeys } from './channels';

const REJECTIONS_KEPT = 5;

/** A message from the holder of a device key, or from an integration that has already found its device. */
export interface Delivery {
  sender: { keyHash: string } | { deviceId: string };
  message: DecodedMessage;
}

export type Outcome = IngestResult | 'unknown_key' | 'archived';

async function findDevices(db: Db, deliveries: Delivery[]): Promise<(string | undefined)[]> {
  const senders = deliveries.map(({ sender }) => sender);
  const keyHashes = senders.filter((sender) => 'keyHash' in sender).map(({ keyHash }) => keyHash);
  const holders = await findKeyHolders(db, keyHashes);
  return senders.map((sender) => ('keyHash' in sender ? holders.get(sender.keyHash) : sender.deviceId));
}

async function receive(tx: Tx, monitor: DeviceMonitor, message: DecodedMessage): Promise<IngestResult> {
  if (message.fault) {
    return {
      accepted: 0,
      duplicates: 0,
      rejected: [{ index: 0, reason: `${message.fault.field}: ${message.fault.message}` }],
    };
  }
  // Whatever fell due before this message comes first, whether or not its timer has run.
  if ((monitor.state.check_at ?? Infinity) < tx.now) advance(monitor, tx);
  monitor.state.last_seen_at = tx.now;

  const newKeys = unknownKeys(monitor, message);
  if (newKeys.length > 0) await addChannels(tx, monitor, newKeys);
  const { readings, rejected } = assignChannels(monitor, message, tx.now);
  const fresh = await withoutDuplicates(tx, monitor, readings.sort(byTime));
  // Duplicates too: one that only an import has brought is still news to the rules, which pass over the others.
  observe(monitor, readings, tx.now, await rateHistoryFor(tx.db, monitor, readings));
  monitor.accepted = monitor.accepted.concat(fresh);
  return { accepted: fresh.length, duplicates: readings.length - fresh.length, rejected };
}

/**
 * The path of a reading, for all the messages that share one commit: find and lock the devices, check each key, and
 * `receive` each message. `saveMonitors` then stores the readings, states, status changes, alerts and notifications.
 */
export async function ingest(tx: Tx, deliveries: Delivery[]): Promise<Outcome[]> {
  const deviceIds = await findDevices(tx.db, deliveries);
  return withMonitors(
    tx,
    deviceIds.filter((id) => id !== undefined),
    async (monitors) => {
      const monitorsById = new Map<string | undefined, DeviceMonitor>(
        monitors.map((monitor) => [monitor.config.id, monitor]),
      );
      const outcomes: Outcome[] = [];
      for (const [index, { sender, message }] of deliveries.entries()) {
        const monitor = monitorsById.get(deviceIds[index]);
        if (!monitor || ('keyHash' in sender && sender.keyHash !== monitor.config.key_hash))
          outcomes.push('unknown_key');
        else if (monitor.config.archived) outcomes.push('archived');
        else {
          const result = await receive(tx, monitor, message);
          const { accepted, duplicates, rejected } = result;
          monitor.state.last_message = {
            at: tx.now,
            accepted,
            duplicates,
            rejected_count: rejected.length,
            rejected: rejected.slice(0, REJECTIONS_KEPT),
          };
          outcomes.push(result);
        }
      }
      return outcomes;
    },
  );
}
