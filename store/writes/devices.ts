import { union } from 'es-toolkit';

import type { BodyOf } from '@/domain/call';
import {
  createTemplate,
  deleteDevice,
  deleteTemplate,
  updateDevice,
  updateDevices,
  type BulkChanges,
} from '@/domain/devices/calls';
import { applyChanges, changesFor } from '@/domain/devices/changes';
import { mergeChannel, updateChannel } from '@/domain/devices/channelCalls';
import { withWholeChannels } from '@/domain/devices/channelChanges';
import { channelIdOf } from '@/domain/devices/channelId';
import { mergeChanges, withChannel } from '@/domain/devices/channels';
import type { ChannelSpec, Device, DeviceProfile } from '@/domain/devices/schemas';
import { channelEditsBetween, type ChannelEdit } from '@/domain/devices/sharedEdits';
import type { Template } from '@/domain/devices/templates';
import { countOf } from '@/domain/measures/format';

import { replica, type Edit } from '../estate/replica';
import { offerToOthers } from '../offer/offerToOthers';
import { submit, type Submitted } from '../queue/sender';
import { newId } from './ids';

function groupEdits(ids: string[], { add_group_ids: joined = [], remove_group_ids: left = [] }: BulkChanges): Edit[] {
  return union(joined, left).map((id) => ({
    kind: 'groups',
    id,
    patch: { device_ids: left.includes(id) ? { remove: ids } : { add: ids } },
  }));
}

function offerChannelEdits(deviceId: string, edits: ChannelEdit[]): void {
  if (edits.length > 0) offerToOthers(deviceId, { kind: 'channels', edits });
}

export async function saveDevice(device: DeviceProfile, body: BodyOf<typeof updateDevice>): Promise<Submitted<Device>> {
  const { id, name } = device;
  const { add_group_ids, remove_group_ids, ...changes } = withWholeChannels(device.channels, body);
  const after = applyChanges(device, changes);
  const edits: Edit[] = [{ kind: 'devices', id, patch: after }, ...groupEdits([id], body)];
  const saved = await submit(updateDevice, { params: { id }, body }, { label: `Edit ${name}`, edits });
  offerChannelEdits(id, channelEditsBetween(device.channels, after.channels, changes.channels));
  return saved;
}

/** The queue is stored whole in one entry, so a change to more devices than this shows only once the server has it. */
const MOST_EDITS_SHOWN = 1000;

export async function changeDevices(ids: string[], changes: BulkChanges): Promise<{ pending: boolean }> {
  const devices = ids.length > MOST_EDITS_SHOWN ? [] : ids.flatMap((id) => replica.maps.devices.get(id) ?? []);
  const edits = devices.map((device): Edit => ({ kind: 'devices', id: device.id, patch: changesFor(device, changes) }));
  if (devices.length > 0) edits.push(...groupEdits(ids, changes));
  const label = `Change ${devices.length === 1 ? devices[0].name : countOf(ids.length, 'device')}`;
  return submit(updateDevices, { body: { ids, ...changes } }, { label, edits });
}

export async function removeDevice({ id, name }: DeviceProfile): Promise<void> {
  const edits: Edit[] = [{ kind: 'devices', id, remove: true }];
  await submit(deleteDevice, { params: { id } }, { label: `Delete ${name}`, edits });
}

export async function saveMarks(
  { id, name, channels }: DeviceProfile,
  { slot }: ChannelSpec,
  body: Pick<ChannelSpec, 'low_mark' | 'high_mark' | 'mark_style'>,
): Promise<void> {
  const marked = withChannel(channels, slot, body);
  const edits: Edit[] = [{ kind: 'devices', id, patch: { channels: marked } }];
  await submit(
    updateChannel,
    { params: { id: channelIdOf(id, slot) }, body },
    { label: `Set marks on ${name}`, edits },
  );
  offerChannelEdits(id, channelEditsBetween(channels, marked));
}

export async function pointKeyAt(device: DeviceProfile, source: ChannelSpec, target: ChannelSpec): Promise<void> {
  const { id, channels } = applyChanges(device, mergeChanges(device.channels, source, target));
  await submit(
    mergeChannel,
    { params: { id: channelIdOf(id, source.slot) }, body: { into: channelIdOf(id, target.slot) } },
    { label: `Point ${source.key} at ${target.label}`, edits: [{ kind: 'devices', id, patch: { channels } }] },
  );
  offerToOthers(id, { kind: 'field', label: target.label, answer: { channel: target.key, field: source.key } });
}

export async function saveAsTemplate(device: DeviceProfile, name: string): Promise<void> {
  const body = { id: newId(), name, device_id: device.id };
  await submit(createTemplate, { body }, { label: `Save the template ${name}` });
}

export async function removeTemplate({ id, name }: Template): Promise<void> {
  await submit(deleteTemplate, { params: { id } }, { label: `Delete the template ${name}` });
}
