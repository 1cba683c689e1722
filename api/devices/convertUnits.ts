import { randomUUID } from 'node:crypto';

import { addCorrection } from '@/api/calculations/corrections';
import { withMonitors } from '@/api/fleet/monitor/monitors';
import type { Tx } from '@/api/platform/database/types';
import { invalid } from '@/api/platform/http/errors';
import type { ChannelInput } from '@/domain/devices/channels';
import type { DeviceProfile } from '@/domain/devices/schemas';
import { conversionTo, converted, type Conversion } from '@/domain/measures/conversion';
import type { MonitorState } from '@/domain/monitor/state';

/** A device that has begun to send a channel in another unit. */
export interface UnitChange extends Conversion {
  deviceId: string;
  slot: number;
  at: number;
  reason: string;
}

export function unitChangesIn(device: DeviceProfile, entries: ChannelInput[] = []): UnitChange[] {
  return entries.flatMap(({ slot, key, unit, convert_before: at }) => {
    const old =
      at && device.channels.find((channel) => (slot === undefined ? channel.key === key : channel.slot === slot));
    if (!at || !old || old.calculation || unit === undefined || unit === old.unit) return [];
    const conversion = conversionTo(unit, old);
    if (!conversion) throw invalid('unit', `Readings in "${old.unit}" cannot be converted to "${unit}"`);
    return {
      ...conversion,
      deviceId: device.id,
      slot: old.slot,
      at: Date.parse(at),
      reason: `From ${old.unit} to ${unit}`,
    };
  });
}

/** The rules' thresholds are about to be converted, so what they have judged must be too. */
function convertLatest(state: MonitorState, change: UnitChange): void {
  const value = state.values[change.slot];
  if (typeof value === 'number') state.values[change.slot] = converted(value, change);
  for (const progress of Object.values(state.rules)) {
    if (progress.watched.slot !== change.slot || progress.measure === undefined) continue;
    const conversion = progress.watched.condition === 'rate_change' ? { gain: change.gain, offset: 0 } : change;
    progress.measure = converted(progress.measure, conversion);
    progress.watched.threshold = converted(progress.watched.threshold, conversion);
  }
}

/** Converts the history, as one more correction. Call it before the new units are written. */
export async function convertHistories(tx: Tx, changes: UnitChange[]): Promise<void> {
  for (const change of changes) {
    const { slot, gain, offset, reason } = change;
    await withMonitors(tx, [change.deviceId], async ([monitor]) => {
      const span = { from_ts: 0, to_ts: Math.min(change.at, tx.now + 1) };
      await addCorrection(tx, monitor, {
        id: randomUUID(),
        slot,
        ...span,
        action: 'convert',
        gain,
        amount: offset,
        reason,
      });
      if ((monitor.state.times[slot] ?? Infinity) < span.to_ts) convertLatest(monitor.state, change);
      tx.announce({ topic: 'corrections', org_id: monitor.config.org_id });
    });
  }
}
