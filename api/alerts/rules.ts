import { randomUUID } from 'node:crypto';
import { difference, isUndefined, omitBy, uniq } from 'es-toolkit';
import { sql } from 'kysely';

import { reviewAlerts } from '@/api/fleet/monitor/alertTimers';
import { reconfigureDevices } from '@/api/fleet/monitor/monitors';
import type { BulkInsert, Db, Tx } from '@/api/platform/database/types';
import { invalid } from '@/api/platform/http/errors';
import { clearThresholdAfterEdit } from '@/domain/alerts/clearing';
import { recipientIdsOf } from '@/domain/alerts/reach';
import type { NotificationPolicy, Trigger } from '@/domain/alerts/schemas';
import type { OnlyWhile } from '@/domain/monitor/state';
import { extended } from '@/domain/objects';

import { fromRuleColumns, toRuleColumns } from './ruleColumns';
import type { RuleRow } from './tables';

export interface NewRule extends Trigger, NotificationPolicy {
  id?: string;
  device_id: string;
  /** Null for an `offline` rule. */
  slot: number | null;
  only_while?: OnlyWhile | null;
  group_rule_id?: string | null;
  enabled?: boolean;
}

export type RuleUpdate = { id: string } & Partial<Omit<NewRule, 'device_id'>>;

const COLUMNS = {
  id: 'text',
  org_id: 'text',
  device_id: 'text',
  slot: 'bigint',
  group_rule_id: 'text',
  name: 'text',
  condition: 'text',
  threshold: 'float8',
  clear_threshold: 'float8',
  follows_mark: 'text',
  duration_s: 'bigint',
  only_while: 'text',
  schedule: 'text',
  severity: 'text',
  notify: 'text',
  recipient_user_ids: 'text',
  repeat_s: 'bigint',
  escalation: 'text',
  enabled: 'bigint',
  created_at: 'bigint',
} as const satisfies Record<keyof RuleRow, string>;
const COLUMN_NAMES = Object.keys(COLUMNS) as (keyof RuleRow)[];

const INSERT_RULES: BulkInsert = { table: 'rules', columns: COLUMNS };
const REPLACE_RULES: BulkInsert = {
  ...INSERT_RULES,
  onConflict: `on conflict (id) do update set ${COLUMN_NAMES.slice(3)
    .map((name) => `${name} = excluded.${name}`)
    .join()}`,
};

/** It begins like its device's id, so that the rules of neighbouring devices fill few pages of the index. */
function idBeside(deviceId: string): string {
  return deviceId.slice(0, 8) + randomUUID().slice(8);
}

function valuesOf(rule: NewRule, orgId: string, createdAt: number): RuleRow[keyof RuleRow][] {
  const row: RuleRow = extended(rule, {
    id: rule.id ?? idBeside(rule.device_id),
    org_id: orgId,
    group_rule_id: rule.group_rule_id ?? null,
    created_at: createdAt,
    ...toRuleColumns(rule),
  });
  return COLUMN_NAMES.map((name) => row[name]);
}

export async function checkRecipients(db: Db, orgId: string, userIds: string[]): Promise<void> {
  const wanted = uniq(userIds);
  if (wanted.length === 0) return;
  const members = await db
    .selectFrom('memberships')
    .select('user_id')
    .where('org_id', '=', orgId)
    .where('user_id', 'in', wanted)
    .execute();
  if (members.length < wanted.length) throw invalid('recipient_user_ids', 'Choose only members of this organisation');
}

/** A group's rule is checked when it is saved, so a recipient who has left since stops no device from joining. */
export async function insertRules(tx: Tx, orgId: string, rules: NewRule[]): Promise<void> {
  if (rules.length === 0) return;
  await checkRecipients(
    tx.db,
    orgId,
    rules.flatMap((rule) => (rule.group_rule_id ? [] : recipientIdsOf(rule))),
  );
  await reconfigureDevices(tx, uniq(rules.map((rule) => rule.device_id)), () =>
    tx.bulkInsert(
      INSERT_RULES,
      rules.flatMap((rule) => valuesOf(rule, orgId, tx.now)),
    ),
  );
  tx.announce({ topic: 'rules', org_id: orgId });
}

async function devicesOf(db: Db, orgId: string, ruleIds: string[]): Promise<string[]> {
  const rows = await db.selectFrom('rules').select(['device_id', 'org_id']).where('id', 'in', ruleIds).execute();
  return uniq(rows.filter((row) => row.org_id === orgId).map((row) => row.device_id));
}

/** An alert keeps the threshold that its value crossed, or its history would read "1.5 °C, below 0 °C". */
async function copyRulesToOpenAlerts(tx: Tx, orgId: string, ruleIds: string[]): Promise<void> {
  const alerts = await tx.db
    .updateTable('alerts')
    .from('rules')
    .set(({ ref }) => ({
      name: ref('rules.name'),
      severity: ref('rules.severity'),
      widget: sql`case when rules.notify like '%widget%' then 1 else 0 end`,
    }))
    .whereRef('rules.id', '=', 'alerts.rule_id')
    .where('alerts.rule_id', 'in', ruleIds)
    .where('resolved_at', 'is', null)
    .returning('alerts.id as id')
    .execute();
  tx.announce({ topic: 'alerts', org_id: orgId, ids: alerts.map(({ id }) => id) });
}

/** An update that moves the threshold and says nothing of "Clears at" moves that along. */
export async function updateRules(tx: Tx, orgId: string, updates: RuleUpdate[]): Promise<void> {
  if (updates.length === 0) return;
  const changes = new Map(updates.map((update) => [update.id, omitBy(update, isUndefined)]));
  const ids = [...changes.keys()];
  const deviceIds = await devicesOf(tx.db, orgId, ids);
  await reconfigureDevices(tx, deviceIds, async () => {
    const rows = await tx.db.selectFrom('rules').selectAll().where('id', 'in', ids).execute();
    const newRecipients: string[] = [];
    const values = rows
      .filter((row) => row.org_id === orgId)
      .flatMap((row) => {
        const before = { ...row, ...fromRuleColumns<OnlyWhile>(row) };
        const change = changes.get(row.id);
        const rule: NewRule = Object.assign({}, before, change);
        if (change?.clear_threshold === undefined) rule.clear_threshold = clearThresholdAfterEdit(before, rule);
        if (!rule.group_rule_id) newRecipients.push(...difference(recipientIdsOf(rule), recipientIdsOf(before)));
        return valuesOf(rule, orgId, row.created_at);
      });
    await checkRecipients(tx.db, orgId, newRecipients);
    await tx.bulkInsert(REPLACE_RULES, values);
  });
  await copyRulesToOpenAlerts(tx, orgId, ids);
  await reviewAlerts(tx, deviceIds);
  tx.announce({ topic: 'rules', org_id: orgId });
}

export async function deleteRules(tx: Tx, orgId: string, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const deviceIds = await devicesOf(tx.db, orgId, ids);
  await reconfigureDevices(tx, deviceIds, () =>
    tx.db.deleteFrom('rules').where('id', 'in', ids).where('device_id', 'in', deviceIds).execute(),
  );
  tx.announce({ topic: 'rules', org_id: orgId });
}
