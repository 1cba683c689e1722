import { isEqual } from 'es-toolkit';

import { reconfigureDevices } from '@/api/fleet/monitor/monitors';
import { devicesAt } from '@/api/fleet/select';
import type { Tx } from '@/api/platform/database/types';
import { awaitsMark, levelsAtMark } from '@/domain/alerts/followMark';
import { levelsInNewUnit, thresholdInNewUnit } from '@/domain/alerts/thresholds';
import type { ChannelSpec, DeviceProfile } from '@/domain/devices/schemas';
import type { OnlyWhile } from '@/domain/monitor/state';

import { deleteRules, updateRules, type NewRule, type RuleUpdate } from './rules';

interface ChannelEdit {
  before: Pick<DeviceProfile, 'channels'>;
  after: Pick<DeviceProfile, 'id' | 'channels'>;
  /** In a merge: the channel that takes over the rules of those removed. */
  heirSlot: number | undefined;
}

type Target = Required<
  Pick<NewRule, 'slot' | 'condition' | 'threshold' | 'clear_threshold' | 'follows_mark' | 'only_while'>
> &
  Pick<NewRule, 'enabled'>;

/** A merged channel's rules go to its heir, in whose unit its readings then are. */
function changeOf(slot: number, { before, after, heirSlot }: ChannelEdit): [ChannelSpec, ChannelSpec] | undefined {
  const [old, current] = [before, after].map(({ channels }) => channels.find((channel) => channel.slot === slot));
  if (old?.quantity === 'tank_level' && current && current.quantity !== old.quantity) {
    // What was taken for per cent has turned out to be a depth, so its rules belong to the level made from it.
    const level = after.channels.find(
      ({ calculation }) => calculation?.type === 'tank' && calculation.inputs.value === current.key,
    );
    if (level) return [old, level];
  }
  if (old && current) return [old, current];
  const heir = after.channels.find((channel) => channel.slot === heirSlot);
  return old && heir && [old, { ...heir, quantity: heir.quantity ?? old.quantity }];
}

function levelsAfter(target: Target, old: ChannelSpec, current: ChannelSpec): Partial<Target> | undefined {
  const atMark = levelsAtMark(target, current);
  if (awaitsMark(target, old)) return atMark && { ...atMark, enabled: true };
  if (atMark) return atMark;
  const levels = levelsInNewUnit(target, old, current);
  // A rule whose mark is cleared awaits the next. One that moves to a channel without that mark keeps its level.
  const isCleared = awaitsMark(target, current) && old.slot === current.slot && old.quantity === current.quantity;
  return isCleared ? { ...levels, enabled: false } : { ...levels, follows_mark: null };
}

/** Undefined when a channel that the rule needs is gone. */
function targetAfter(target: Target, edit: ChannelEdit): Target | undefined {
  if (target.slot === null) return target;
  const watched = changeOf(target.slot, edit);
  if (!watched) return undefined;
  const moved = { ...target, ...levelsAfter(target, ...watched), slot: watched[1].slot };
  if (!target.only_while) return moved;
  const other = changeOf(target.only_while.slot, edit);
  if (!other) return undefined;
  const onlyWhile = {
    ...target.only_while,
    slot: other[1].slot,
    threshold: thresholdInNewUnit(target.only_while, ...other),
  };
  return { ...moved, only_while: onlyWhile.slot === moved.slot ? null : onlyWhile };
}

/** A removed channel takes its rules with it, and a threshold follows its mark or keeps its meaning in a new unit. */
export async function followChannelEdits(tx: Tx, orgId: string, edits: ChannelEdit[]): Promise<void> {
  const editsById = new Map(edits.map((edit) => [edit.after.id, edit]));
  const rules = await tx.db
    .selectFrom('rules')
    .select(['id', 'device_id', 'slot', 'condition', 'threshold', 'clear_threshold', 'follows_mark', 'only_while'])
    .where('device_id', 'in', [...editsById.keys()])
    .where('group_rule_id', 'is', null)
    .execute();
  const orphans: string[] = [];
  const updates: RuleUpdate[] = [];
  for (const { id, device_id: deviceId, ...row } of rules) {
    const before = { ...row, only_while: JSON.parse(row.only_while ?? 'null') as OnlyWhile | null };
    const after = targetAfter(before, editsById.get(deviceId) as ChannelEdit);
    if (!after) orphans.push(id);
    else if (!isEqual(before, after)) updates.push({ id, ...after });
  }
  await updateRules(tx, orgId, updates);
  await deleteRules(tx, orgId, orphans);
}

/** The hours of rules follow their site's clock. Call it after changing the time zone of these sites. */
export async function followTimeZones(tx: Tx, siteIds: string[]): Promise<void> {
  const scheduled = await devicesAt(tx.db, siteIds)
    .innerJoin('rules', 'rules.device_id', 'devices.id')
    .select('devices.id')
    .distinct()
    .where('schedule', 'is not', null)
    .execute();
  await reconfigureDevices(
    tx,
    scheduled.map(({ id }) => id),
    async () => {},
  );
}
