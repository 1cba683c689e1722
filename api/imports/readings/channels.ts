import { differenceWith, isEqual, pick, uniqBy } from 'es-toolkit';

import { applyEdits, editDevices } from '@/api/devices/edit';
import { lockMonitors } from '@/api/fleet/monitor/monitors';
import { loadStoredDevices, type StoredDevice } from '@/api/fleet/store';
import type { Db, Tx } from '@/api/platform/database/types';
import { conflict } from '@/api/platform/http/errors';
import type { Scope } from '@/api/platform/scope';
import { ALL_TIME, readPoints } from '@/api/readings/read';
import { SLOTS_PER_DEVICE } from '@/api/readings/series';
import { channelsAfterArrival } from '@/domain/devices/arrivals';
import { editChannels, type ChannelInput } from '@/domain/devices/channels';
import { MAX_CHANNELS, type ChannelSpec } from '@/domain/devices/schemas';
import { NO_ROOM } from '@/domain/loggers/channels';
import { channelsByKey } from '@/domain/messages/mapping';

import type { Target } from './targets';

export const CHANNELS_CHANGED = conflict(
  'changed_meanwhile',
  "The device's channels keep changing. Try again shortly.",
);

export interface ChannelPlan {
  target: Target;
  /** Undefined if the device's channels stay as they are. */
  edit: ChannelInput[] | undefined;
  channels: ChannelSpec[];
}

async function withReadings(
  db: Db,
  { id, no }: Pick<StoredDevice, 'id' | 'no'>,
  channels: ChannelSpec[],
): Promise<Set<ChannelSpec>> {
  const used = new Set<ChannelSpec>();
  for (const channel of channels) {
    const [first] = await readPoints(db, { device_id: id, device_no: no, slot: channel.slot }, ALL_TIME, 1);
    if (first) used.add(channel);
  }
  return used;
}

/** A message may give an unfed channel its unit and interval. History must not, as the device may yet send the old ones. */
function inOwnUnit(planned: ChannelInput, channels: ChannelSpec[]): ChannelInput {
  const old = channels.find(({ slot }) => slot === planned.slot);
  return old?.unit
    ? { ...old, ...pick(planned, ['kind', 'quantity', 'depth_cm', 'rules_judge_rise', 'aliases']) }
    : planned;
}

/** The channels that a device will have. Series for which it has no room are marked as left out. */
export async function planChannels(db: Db, target: Target): Promise<ChannelPlan> {
  const { device, placed } = target;
  const fields = uniqBy(
    placed.filter(({ leftOut }) => !leftOut).map(({ field }) => field),
    ({ key }) => key,
  );
  const used = await withReadings(db, device, device.channels);
  const room = Math.min(MAX_CHANNELS - device.channels.length, SLOTS_PER_DEVICE - device.next_slot);
  const edit = channelsAfterArrival(device.channels, fields, {
    hasReadings: (channel) => used.has(channel),
    room,
  })?.map((channel) => inOwnUnit(channel, device.channels));
  const channels = edit ? editChannels(device.channels, edit, [], device.next_slot) : device.channels;
  for (const each of placed) if (!channelsByKey(channels).has(each.field.key)) each.leftOut ??= NO_ROOM;
  return { target, edit: isEqual(channels, device.channels) ? undefined : edit, channels };
}

export async function makeChannels(
  tx: Tx,
  scope: Scope,
  importId: string,
  { target, edit }: ChannelPlan,
): Promise<void> {
  const { id, channels: before, next_slot: nextSlot } = target.device;
  await editDevices(tx, scope, [id], (current) => {
    if (current.next_slot === nextSlot && isEqual(current.channels, before)) return { channels: edit };
    throw CHANNELS_CHANGED;
  });
  const [{ channels: after }] = await loadStoredDevices(tx.db, [id]);
  await tx.db
    .insertInto('reading_import_channels')
    .values({
      import_id: importId,
      device_id: id,
      old_channels: JSON.stringify(differenceWith(before, after, isEqual)),
      new_channels: JSON.stringify(differenceWith(after, before, isEqual)),
    })
    .onConflict((clash) => clash.doNothing())
    .execute();
}

/**
 * Puts one device's channels back as they were, and returns false when no device is left. A channel stays if it has
 * been edited, holds other readings or, if it is new, has been given a rule.
 */
export async function restoreChannels(tx: Tx, scope: Scope, importId: string): Promise<boolean> {
  const note = await tx.db
    .selectFrom('reading_import_channels')
    .selectAll()
    .where('import_id', '=', importId)
    .limit(1)
    .executeTakeFirst();
  if (!note) return false;
  const [old, made] = [note.old_channels, note.new_channels].map((json) => JSON.parse(json) as ChannelSpec[]);
  for (const { config } of await lockMonitors(tx, [note.device_id])) {
    const untouched = config.channels.filter((channel) => made.some((other) => isEqual(channel, other)));
    const used = await withReadings(tx.db, config, untouched);
    const empty = untouched.filter((channel) => !used.has(channel)).map(({ slot }) => slot);
    const oldOf = (slot: number): ChannelSpec | undefined => old.find((channel) => channel.slot === slot);
    const isWatched = (slot: number): boolean =>
      config.rules.some((rule) => rule.slot === slot || rule.only_while?.slot === slot);
    const restored = (channel: ChannelSpec): ChannelSpec => {
      const earlier = empty.includes(channel.slot) && oldOf(channel.slot);
      return earlier ? { depth_cm: null, from_device: null, rules_judge_rise: null, ...earlier } : channel;
    };
    await applyEdits(tx, scope, [config.id], () => ({
      channels: config.channels.map(restored),
      remove_slots: empty.filter((slot) => !oldOf(slot) && !isWatched(slot)),
    }));
  }
  await tx.db
    .deleteFrom('reading_import_channels')
    .where(({ and }) => and({ import_id: importId, device_id: note.device_id }))
    .execute();
  return true;
}
