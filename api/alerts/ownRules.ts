import { groupBy } from 'es-toolkit';

import type { Db } from '@/api/platform/database/types';
import { invalid } from '@/api/platform/http/errors';
import type { OnlyWhile } from '@/domain/monitor/state';

import { fromRuleColumns } from './ruleColumns';
import type { NewRule } from './rules';

/** Every reading is held against all of its device's rules. */
const MAX_RULES_A_DEVICE = 500;

export type OwnRule = NewRule & { id: string };

/** By device, without the rules that groups gave them. The caller has checked the devices. */
export async function loadOwnRules(db: Db, deviceIds: string[]): Promise<Partial<Record<string, OwnRule[]>>> {
  const rows = await db.selectFrom('rules').selectAll().where('device_id', 'in', deviceIds).execute();
  const rules = rows.filter((row) => !row.group_rule_id).map((row) => ({ ...row, ...fromRuleColumns<OnlyWhile>(row) }));
  return groupBy(rules, (rule) => rule.device_id);
}

/** `count` includes those that are being added. */
export function requireRoomForRules(count: number): void {
  if (count > MAX_RULES_A_DEVICE) throw invalid('device_id', `A device can have at most ${MAX_RULES_A_DEVICE} rules`);
}
