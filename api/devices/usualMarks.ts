import { uniq } from 'es-toolkit';

import { loadMeasuredDevices } from '@/api/fleet/measured';
import { FEW_DEVICES } from '@/api/groups/syncAll';
import { activityStep } from '@/api/places/activity';
import type { Db } from '@/api/platform/database/types';
import { invalid } from '@/api/platform/http/errors';
import { defineTask, type Step } from '@/api/platform/plans/steps';
import type { Scope } from '@/api/platform/scope';
import { readPoints } from '@/api/readings/read';
import type { ChannelSpec } from '@/domain/devices/schemas';
import { MARKS_HISTORY, MAX_DEVICES_MARKED_FROM_HISTORY, usualMarks } from '@/domain/marks/setting';
import type { Quantity } from '@/domain/measures/quantities';

import { ActionTally } from './activity';
import { applyEdits, checkEdits, type Change } from './edit';

/** Two weeks of a probe that reports every minute. */
const MOST_READINGS = 20_000;

type DeviceMarks = [deviceId: string, marks: Pick<ChannelSpec, 'slot' | 'low_mark' | 'high_mark'>[]];

function settingMarks(entries: DeviceMarks[]): Change {
  const byDevice = new Map(entries);
  return ({ id, channels }) => ({
    channels: channels.map((channel) => ({
      ...channel,
      ...byDevice.get(id)?.find(({ slot }) => slot === channel.slot),
    })),
  });
}

const marksStep = defineTask({
  kind: 'devices.marks',
  smallestSlice: FEW_DEVICES,
  apply(tx, entries: DeviceMarks[], scope: Scope) {
    const ids = entries.map(([id]) => id);
    return applyEdits(tx, scope, ids, settingMarks(entries));
  },
});

/** Gives each channel of the quantity marks from its own history. `count` is of the devices that have enough of it. */
export async function planUsualMarks(
  db: Db,
  scope: Scope,
  deviceIds: string[],
  quantity: Quantity,
  now: number,
): Promise<{ steps: Step[]; count: number }> {
  if (deviceIds.length > MAX_DEVICES_MARKED_FROM_HISTORY)
    throw invalid('ids', `Take marks from the history of at most ${MAX_DEVICES_MARKED_FROM_HISTORY} devices at a time`);
  const entries: DeviceMarks[] = [];
  for (const device of await loadMeasuredDevices(db, scope, { deviceIds, quantities: [quantity] })) {
    const found: DeviceMarks[1] = [];
    for (const channel of device.channels) {
      const points = await readPoints(db, channel, { from: now - MARKS_HISTORY, to: now + 1 }, MOST_READINGS, 'last');
      const marks = usualMarks(points);
      if (marks) found.push({ slot: channel.slot, ...marks });
    }
    if (found.length > 0) entries.push([device.id, found]);
  }
  const tally = new ActionTally();
  tally.add(await checkEdits(db, scope, uniq(deviceIds), settingMarks(entries)));
  return { steps: [marksStep(entries, scope), activityStep(tally.entries(), scope)], count: entries.length };
}
