import { isEqual, uniq } from 'es-toolkit';

import { deleteRules, updateRules } from '@/api/alerts/rules';
import { reviewAlerts } from '@/api/alerts/timers';
import { syncGroupRules } from '@/api/groups/sync';
import { reconfigureDevices } from '@/api/monitor/monitors';
import type { Tx } from '@/api/platform/database/types';
import type { Scope } from '@/api/platform/scope';
import { purgeReadings } from '@/api/readings/purge';
import type { DeviceChanges } from '@/domain/devices/calls';
import { applyChanges, slotAfter } from '@/domain/devices/changes';
import { thresholdInNewUnit } from '@/domain/devices/templates';

import { toProfile } from './load';
import { recordDeeds, requireOwned, writeDevices, type StoredDevice } from './store';

interface Changes extends DeviceChanges {
  key_hash?: string;
  /** In a merge: the channel that takes over the rules of those removed, whose readings are then left for it. */
  heir_slot?: number;
}

interface Edit {
  before: StoredDevice;
  after: StoredDevice;
  heirSlot: number | undefined;
}

function deedsOf({ before, after }: Edit): { site_id: string; name: string; deed: string }[] {
  const changed = (...fields: (keyof StoredDevice)[]): boolean =>
    fields.some((field) => !isEqual(before[field], after[field]));
  const deeds = [
    changed('site_id') && 'moved % here',
    changed('archived') && (after.archived ? 'archived %' : 'restored %'),
    changed('maintenance_until') && (after.maintenance_until ? 'put % in maintenance' : 'ended the maintenance of %'),
    changed('key_hash') && 'issued a new key for %',
    changed('lat', 'lon') && 'changed the position of %',
    changed('channels') && 'changed the channels of %',
    changed('expected_interval_s') && 'changed the reporting interval of %',
    changed('name', 'type', 'tags', 'external_id') && 'edited %',
  ].flatMap((deed) => (deed ? { site_id: after.site_id, name: after.name, deed } : []));
  if (changed('site_id')) deeds.push({ site_id: before.site_id, name: before.name, deed: 'moved % to another site' });
  return deeds;
}

/** A removed channel takes its readings and rules with it, and a threshold keeps its meaning in a new unit. */
async function followChannels(tx: Tx, orgId: string, edits: Edit[]): Promise<void> {
  if (edits.length === 0) return;
  const editsById = new Map(edits.map((edit) => [edit.after.id, edit]));
  const rules = await tx.db
    .selectFrom('rules')
    .select(['id', 'device_id', 'slot', 'condition', 'threshold'])
    .where('device_id', 'in', [...editsById.keys()])
    .where('group_rule_id', 'is', null)
    .execute();
  const orphans = [];
  const updates = [];
  for (const rule of rules) {
    const { before, after, heirSlot } = editsById.get(rule.device_id) as Edit;
    const [old, kept] = [before, after].map(({ channels }) => channels.find(({ slot }) => slot === rule.slot));
    if (!old || old.unit === kept?.unit) continue;
    if (kept) updates.push({ id: rule.id, threshold: thresholdInNewUnit(rule, old, kept) });
    else if (heirSlot === undefined) orphans.push(rule.id);
    else updates.push({ id: rule.id, slot: heirSlot });
  }
  await updateRules(tx, orgId, updates);
  await deleteRules(tx, orgId, orphans);
  const gone = edits.flatMap(({ before, after, heirSlot }) =>
    before.channels
      .filter((old) => heirSlot === undefined && !after.channels.some(({ slot }) => slot === old.slot))
      .map(({ slot }) => ({ device_no: before.no, slot })),
  );
  await purgeReadings(tx, gone);
}

/** Changes all of these devices or none. `change` sees each one as it is once locked, so no other edit is lost. */
export async function editDevices(
  tx: Tx,
  scope: Scope,
  deviceIds: string[],
  change: (device: StoredDevice) => Changes,
): Promise<void> {
  const { org_id: orgId } = scope;
  const ids = uniq(deviceIds);
  await requireOwned(tx.db, scope, 'device', ids);
  const edits = await reconfigureDevices(tx, ids, async () => {
    const rows = await tx.db.selectFrom('devices').selectAll().where('id', 'in', ids).execute();
    const made = rows.map((row): Edit => {
      const { no, next_slot: nextSlot } = row;
      const before = Object.assign(toProfile(row), { no, key_hash: row.key_hash, next_slot: nextSlot });
      const { key_hash = row.key_hash, heir_slot: heirSlot, ...changes } = change(before);
      const profile = applyChanges(before, changes, nextSlot);
      const after = { ...profile, no, key_hash, next_slot: Math.max(nextSlot, slotAfter(profile.channels)) };
      return { before, after, heirSlot };
    });
    await requireOwned(
      tx.db,
      scope,
      'site',
      made.map(({ after }) => after.site_id),
      'site_id',
    );
    await writeDevices(
      tx,
      orgId,
      'update',
      made.map(({ after }) => after),
    );
    await followChannels(
      tx,
      orgId,
      made.filter(({ before, after }) => before.channels !== after.channels),
    );
    return made;
  });
  const idsWithNew = (...fields: (keyof StoredDevice)[]): string[] =>
    edits
      .filter(({ before, after }) => fields.some((field) => before[field] !== after[field]))
      .map(({ after }) => after.id);
  await syncGroupRules(tx, orgId, idsWithNew('site_id', 'type', 'tags', 'channels', 'archived'));
  await reviewAlerts(tx, idsWithNew('maintenance_until'));
  await recordDeeds(tx, scope, edits.flatMap(deedsOf));
}
