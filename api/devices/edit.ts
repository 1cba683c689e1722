import { isEqual } from 'es-toolkit';

import { followChannelEdits } from '@/api/alerts/followDevices';
import { checkedCalculations } from '@/api/calculations/check';
import { followDeviceEdits } from '@/api/calculations/follow';
import { reviewAlerts } from '@/api/fleet/monitor/alertTimers';
import { lockDevices } from '@/api/fleet/monitor/lockedStates';
import { reconfigureDevices } from '@/api/fleet/monitor/monitors';
import { checkDevices, loadStoredDevices, requireOwned, writeDevices, type StoredDevice } from '@/api/fleet/store';
import { syncGroupRules } from '@/api/groups/sync';
import type { Db, Tx } from '@/api/platform/database/types';
import type { Scope } from '@/api/platform/scope';
import { purgeReadings } from '@/api/readings/purge';
import type { DeviceChanges } from '@/domain/devices/calls';
import { applyChanges, slotAfter } from '@/domain/devices/changes';

import { recordActions, type DeviceAction } from './activity';
import { convertHistories, unitChangesIn, type UnitChange } from './convertUnits';

interface Changes extends DeviceChanges {
  key_hash?: string;
  /** In a merge: the channel that takes over the rules of those removed, whose readings are then left for it. */
  heir_slot?: number;
}

interface Edit {
  before: StoredDevice;
  after: StoredDevice;
  heirSlot: number | undefined;
  unitChanges: UnitChange[];
}

function withNew(edits: Edit[], ...fields: (keyof StoredDevice)[]): Edit[] {
  return edits.filter(({ before, after }) => fields.some((field) => before[field] !== after[field]));
}

const idsOf = (edits: Edit[]): string[] => edits.map(({ after }) => after.id);

function actionsOf({ before, after }: Edit): DeviceAction[] {
  const changed = (...fields: (keyof StoredDevice)[]): boolean =>
    fields.some((field) => !isEqual(before[field], after[field]));
  const actions = [
    changed('site_id') && 'moved % here',
    changed('archived') && (after.archived ? 'archived %' : 'restored %'),
    changed('maintenance_until') && (after.maintenance_until ? 'put % in maintenance' : 'ended the maintenance of %'),
    changed('key_hash') && 'issued a new key for %',
    changed('lat', 'lon') && 'changed the position of %',
    changed('channels') && 'changed the channels of %',
    changed('expected_interval_s') && 'changed the reporting interval of %',
    changed('name', 'type', 'tags', 'external_id') && 'edited %',
  ].flatMap((action) => (action ? { site_id: after.site_id, name: after.name, action } : []));
  if (changed('site_id'))
    actions.push({ site_id: before.site_id, name: before.name, action: 'moved % to another site' });
  return actions;
}

/** A removed channel takes its readings and rules with it. */
async function followChannels(tx: Tx, orgId: string, edits: Edit[]): Promise<void> {
  if (edits.length === 0) return;
  await followChannelEdits(tx, orgId, edits);
  const gone = edits.flatMap(({ before, after, heirSlot }) =>
    before.channels
      .filter((old) => heirSlot === undefined && !after.channels.some(({ slot }) => slot === old.slot))
      .map(({ slot }) => ({ device_id: before.id, device_no: before.no, slot })),
  );
  for (const { device_id, slot } of gone)
    await tx.db
      .deleteFrom('corrections')
      .where(({ and }) => and({ device_id, slot }))
      .execute();
  await purgeReadings(tx, gone);
}

export type Change = (device: StoredDevice) => Changes;

async function computeEdits(db: Db, deviceIds: string[], change: Change): Promise<Edit[]> {
  const edits = (await loadStoredDevices(db, deviceIds)).map((before): Edit => {
    const { key_hash = before.key_hash, heir_slot: heirSlot, ...changes } = change(before);
    const profile = applyChanges(before, changes, before.next_slot);
    const next_slot = Math.max(before.next_slot, slotAfter(profile.channels));
    const after = Object.assign(profile, { no: before.no, key_hash, next_slot });
    return { before, after, heirSlot, unitChanges: unitChangesIn(before, changes.channels) };
  });
  for (const { before, after } of withNew(edits, 'channels'))
    after.channels = await checkedCalculations(db, after, before);
  return edits;
}

/** Refuses what `editDevices` would refuse, and tells what it would do, without changing anything. */
export async function checkEdits(db: Db, scope: Scope, deviceIds: string[], change: Change): Promise<DeviceAction[]> {
  await requireOwned(db, scope, 'device', deviceIds);
  const edits = await computeEdits(db, deviceIds, change);
  checkDevices(edits.map(({ after }) => after));
  return edits.flatMap(actionsOf);
}

/** For devices whose owner has been checked. One that has been deleted since is passed over. */
export async function applyEdits(tx: Tx, scope: Scope, deviceIds: string[], change: Change): Promise<Edit[]> {
  const { org_id: orgId } = scope;
  // Ingest takes this lock to add a channel, so neither loses what the other wrote.
  await lockDevices(tx, deviceIds);
  const edits = await computeEdits(tx.db, deviceIds, change);
  const newSiteIds = withNew(edits, 'site_id').map(({ after }) => after.site_id);
  await requireOwned(tx.db, scope, 'site', newSiteIds, 'site_id');
  const reconfigured = withNew(edits, 'key_hash', 'channels', 'expected_interval_s', 'archived', 'site_id');
  await convertHistories(
    tx,
    edits.flatMap((edit) => edit.unitChanges),
  );
  await reconfigureDevices(tx, idsOf(reconfigured), async () => {
    await writeDevices(
      tx,
      orgId,
      'update',
      edits.map(({ after }) => after),
    );
    await followChannels(tx, orgId, withNew(edits, 'channels'));
  });
  await syncGroupRules(tx, orgId, idsOf(withNew(edits, 'site_id', 'type', 'tags', 'channels', 'archived')));
  await followDeviceEdits(tx, withNew(edits, 'channels', 'expected_interval_s', 'site_id'));
  await reviewAlerts(tx, idsOf(withNew(edits, 'maintenance_until')));
  // Whom a rule reaches depends on who sees its device's site.
  if (withNew(edits, 'site_id', 'archived').length > 0) tx.announce({ topic: 'rules', org_id: orgId });
  return edits;
}

/** Changes a few devices, all or none. `change` sees each one as it is once locked, so no other edit is lost. */
export async function editDevices(tx: Tx, scope: Scope, deviceIds: string[], change: Change): Promise<void> {
  await requireOwned(tx.db, scope, 'device', deviceIds);
  const edits = await applyEdits(tx, scope, deviceIds, change);
  await recordActions(tx, scope, edits.flatMap(actionsOf));
}
