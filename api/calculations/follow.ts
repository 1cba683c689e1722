// What edits of devices and sites mean for the channels that are calculated from them.
import { groupBy, isEqual, uniq } from 'es-toolkit';

import { parseChannels } from '@/api/fleet/load';
import { loadDependents } from '@/api/fleet/monitor/configs';
import { reconfigureDevices, withMonitors } from '@/api/fleet/monitor/monitors';
import { devicesAt, mayHaveChannel } from '@/api/fleet/select';
import { insertMany } from '@/api/platform/database/queries';
import type { Tx } from '@/api/platform/database/types';
import { ALL_TIME } from '@/api/readings/read';
import {
  calculationsOf,
  channelWithKey,
  inDependencyOrder,
  isChannelId,
  referencesOf,
} from '@/domain/calculations/inputs';
import type { CalculationType } from '@/domain/calculations/schemas';
import { channelIdOf, splitChannelId } from '@/domain/devices/channelId';
import type { ChannelSpec, DeviceProfile } from '@/domain/devices/schemas';

import { refreshLatest } from './latest';
import { scheduleRecalculations } from './schedule';

interface Target {
  device_id: string;
  slot: number;
}

interface Edit {
  before: DeviceProfile;
  after: DeviceProfile;
}

/** All that a calculation takes from an input, beside its readings. */
function traitsAsInput(device: DeviceProfile, channel: ChannelSpec | undefined): unknown {
  if (!channel) return undefined;
  const { slot, unit, depth_cm, expected_interval_s } = channel;
  return [device.site_id, slot, unit, depth_cm, expected_interval_s ?? device.expected_interval_s];
}

function traitsAsResult(device: DeviceProfile, channel: ChannelSpec | undefined): unknown {
  if (!channel?.calculation) return undefined;
  const inputs = referencesOf(channel).map((key) => traitsAsInput(device, channelWithKey(device.channels, key)));
  return [calculationsOf(channel), channel.unit, channel.quantity, inputs];
}

function differs({ before, after }: Edit, slot: number, traitsOf: typeof traitsAsInput): boolean {
  const [old, current] = [before, after].map((device) =>
    traitsOf(
      device,
      device.channels.find((each) => each.slot === slot),
    ),
  );
  return !isEqual(old, current);
}

function linksOf({ id, channels }: DeviceProfile): (Target & { input_device_id: string; input_slot: number })[] {
  return channels.flatMap((channel) =>
    referencesOf(channel)
      .filter(isChannelId)
      .map(splitChannelId)
      .map((input) => ({ device_id: id, slot: channel.slot, input_device_id: input.deviceId, input_slot: input.slot })),
  );
}

/** Tells other devices which of their channels these ones now calculate from. */
export async function linkInputs(tx: Tx, edits: { before?: DeviceProfile; after: DeviceProfile }[]): Promise<void> {
  for (const { before, after } of edits) {
    const old = before ? linksOf(before) : [];
    const links = linksOf(after);
    if (isEqual(old, links)) continue;
    await reconfigureDevices(tx, uniq([...old, ...links].map((link) => link.input_device_id)), async () => {
      await tx.db.deleteFrom('calculation_inputs').where('device_id', '=', after.id).execute();
      await insertMany(tx, 'calculation_inputs', links);
    });
  }
}

/** The latest values are worked out at once, and the history by a job. */
async function startAfresh(tx: Tx, targets: Target[]): Promise<void> {
  if (targets.length === 0) return;
  const ids = new Set(targets.map(({ device_id, slot }) => channelIdOf(device_id, slot)));
  await withMonitors(tx, uniq(targets.map((target) => target.device_id)), async (monitors) => {
    for (const monitor of monitors) {
      const { config, state } = monitor;
      for (const { slot, calculation } of uniq([...inDependencyOrder(config.channels), ...config.channels])) {
        if (!ids.has(channelIdOf(config.id, slot))) continue;
        await refreshLatest(tx, monitor, slot);
        if (calculation) state.calculating = { ...state.calculating, [slot]: 0 };
      }
    }
  });
  await scheduleRecalculations(
    tx,
    targets.map((target) => ({ ...target, ...ALL_TIME })),
  );
}

/** Call it once the edits are written. */
export async function followDeviceEdits(tx: Tx, edits: Edit[]): Promise<void> {
  if (edits.length === 0) return;
  await linkInputs(tx, edits);
  const dependents = groupBy(
    await loadDependents(
      tx.db,
      edits.map(({ after }) => after.id),
    ),
    (link) => link.input_device_id,
  );
  const targets = edits.flatMap((edit) => {
    const { id, channels } = edit.after;
    const own = channels
      .filter(({ slot }) => differs(edit, slot, traitsAsResult))
      .map(({ slot }) => ({ device_id: id, slot }));
    return [...own, ...(dependents[id] ?? []).filter((link) => differs(edit, link.input_slot, traitsAsInput))];
  });
  await startAfresh(tx, targets);
}

/** Call it once the device is deleted. What was calculated from it stops, and says so. */
export async function followDeviceRemoval(tx: Tx, deviceId: string): Promise<void> {
  await startAfresh(tx, await loadDependents(tx.db, [deviceId]));
}

/** Call it once the site is written, with the `typesAffectedBy` its edit. */
export async function followSiteEdit(tx: Tx, siteId: string, types: CalculationType[]): Promise<void> {
  if (types.length === 0) return;
  const isAffected = (channel: ChannelSpec): boolean =>
    calculationsOf(channel).some(({ type }) => types.includes(type));
  const atSite = devicesAt(tx.db, [siteId]);
  const devices = await atSite
    .select(['id', 'channels'])
    .where(await mayHaveChannel(atSite, isAffected))
    .execute();
  if (devices.length === 0) return;
  const work = devices.flatMap(({ id, channels }) =>
    parseChannels(channels)
      .filter(isAffected)
      .map(({ slot }) => ({ device_id: id, slot, ...ALL_TIME })),
  );
  await reconfigureDevices(tx, uniq(work.map((each) => each.device_id)), () => scheduleRecalculations(tx, work));
}
