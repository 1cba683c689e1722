import { isEqual } from 'es-toolkit';

import { loadStoredDevices, type StoredDevice } from '@/api/fleet/store';
import type { Db } from '@/api/platform/database/types';
import { invalid } from '@/api/platform/http/errors';
import { ALL_TIME, readPoints } from '@/api/readings/read';
import { requireConverted } from '@/api/readings/unconverted';
import { withInputUnits } from '@/domain/calculations/complete';
import { channelWithKey, isChannelId, referencesOf } from '@/domain/calculations/inputs';
import { isStopped } from '@/domain/calculations/plan';
import { MAX_EARLIER_CALCULATIONS } from '@/domain/calculations/schemas';
import { isDaily } from '@/domain/calculations/types';
import { channelIdOf, splitChannelId } from '@/domain/devices/channelId';
import type { ChannelSpec, DeviceProfile } from '@/domain/devices/schemas';
import { findUnit } from '@/domain/measures/units';

import { loadOtherInputs, loadPlan } from './inputs';

/** Follows the inputs, and theirs, across devices. */
async function leadsBackToItself(db: Db, device: DeviceProfile, start: ChannelSpec): Promise<boolean> {
  const startId = channelIdOf(device.id, start.slot);
  const channelLists = new Map([[device.id, device.channels]]);
  const reached = new Set([startId]);
  for (const id of reached) {
    const { deviceId, slot } = splitChannelId(id);
    const channels = channelLists.get(deviceId) ?? (await loadStoredDevices(db, [deviceId])).at(0)?.channels ?? [];
    channelLists.set(deviceId, channels);
    for (const reference of channels.filter((channel) => channel.slot === slot).flatMap(referencesOf)) {
      const own = channelWithKey(channels, reference);
      const inputId = own ? channelIdOf(deviceId, own.slot) : reference;
      if (inputId === startId) return true;
      if (isChannelId(inputId)) reached.add(inputId);
    }
  }
  return false;
}

function settingsProblem({ calculation, earlier_calculations: earlier, unit }: ChannelSpec): string | undefined {
  if (!calculation) return undefined;
  if (calculation.type === 'tank' && !findUnit('share', unit) && !(findUnit('volume', unit) && calculation.capacity_l))
    return 'A tank gives %, or a volume once it has a capacity';
  if (earlier?.some((each) => isDaily(each) !== isDaily(calculation)))
    return 'A channel cannot change between daily and other values at a date. Apply this from the first reading';
  if (earlier && earlier.length > MAX_EARLIER_CALCULATIONS)
    return `A channel keeps at most ${MAX_EARLIER_CALCULATIONS} earlier settings`;
  return undefined;
}

/** Calculating a channel rewrites all of it, which must never cost a reading that was sent. */
async function requireNoReadings(db: Db, device: StoredDevice, { slot, label }: ChannelSpec): Promise<void> {
  const channel = { device_id: device.id, device_no: device.no, slot, as_sent: true };
  await requireConverted(db, [channel], 0);
  if ((await readPoints(db, channel, ALL_TIME, 1)).length > 0)
    throw invalid(
      'calculation',
      `${label} of ${device.name} has readings of its own. Add a new channel for the calculation`,
    );
}

/** Refuses new or changed calculations that cannot work. Returns the channels as they are to be stored. */
export async function checkedCalculations(
  db: Db,
  device: DeviceProfile,
  before?: StoredDevice,
): Promise<ChannelSpec[]> {
  const oldOf = ({ slot }: ChannelSpec): ChannelSpec | undefined => before?.channels.find((old) => old.slot === slot);
  const changed = device.channels.filter(
    (each) => each.calculation && !isEqual(each.calculation, oldOf(each)?.calculation),
  );
  if (changed.length === 0) return device.channels;

  const plan = await loadPlan(db, device);
  for (const channel of changed) {
    if (await leadsBackToItself(db, device, channel))
      throw invalid('calculation.inputs', `That makes a circle: ${channel.label} would be calculated from itself`);
    const current = plan.findLast((planned) => planned.channel.slot === channel.slot);
    if (current && isStopped(current))
      throw invalid(`calculation.inputs.${current.problem.role}`, current.problem.message);
    const problem = settingsProblem(channel);
    if (problem) throw invalid('calculation', problem);
    const old = oldOf(channel);
    if (before && old && !old.calculation) await requireNoReadings(db, before, old);
  }
  const others = await loadOtherInputs(db, device);
  if (!others) return device.channels;
  return device.channels.map((channel) =>
    channel.calculation && changed.includes(channel)
      ? { ...channel, calculation: withInputUnits(channel.calculation, (id) => others.get(id)?.unit) }
      : channel,
  );
}
