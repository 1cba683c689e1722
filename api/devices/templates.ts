import { randomUUID } from 'node:crypto';

import { fromRuleColumns } from '@/api/alerts/ruleColumns';
import type { RuleRow } from '@/api/alerts/tables';
import { loadProfiles } from '@/api/fleet/load';
import { requireOwned } from '@/api/fleet/store';
import type { DeviceTables } from '@/api/fleet/tables';
import { among, paginate } from '@/api/platform/database/queries';
import type { Db } from '@/api/platform/database/types';
import { invalid } from '@/api/platform/http/errors';
import { route, type Route } from '@/api/platform/http/route';
import { requireRoom } from '@/api/platform/quotas';
import { found, type Scope } from '@/api/platform/scope';
import { channelWithKey, portableChannels } from '@/domain/calculations/inputs';
import { BUILT_IN_TEMPLATES } from '@/domain/devices/builtInTemplates';
import { createTemplate, deleteTemplate, getTemplate, listTemplates, renameTemplate } from '@/domain/devices/calls';
import type { ChannelSpec } from '@/domain/devices/schemas';
import { NOT_REPORTING, ruleOnChannels, type Template, type TemplateRule } from '@/domain/devices/templates';
import type { OnlyWhile } from '@/domain/monitor/state';
import { foldText } from '@/domain/search';

type Content = Omit<Template, 'id' | 'name' | 'use'>;

function toTemplate({ id, name, content }: DeviceTables['device_templates']): Template {
  return { id, name, use: null, ...(JSON.parse(content) as Content) };
}

function selectOwn(db: Db, orgId: string) {
  return db.selectFrom('device_templates').selectAll().where('org_id', '=', orgId);
}

/** The organisation's own templates, or only those with these ids, then those that are built in. */
export async function loadTemplates(db: Db, orgId: string, ids?: string[]): Promise<Template[]> {
  const own = await selectOwn(db, orgId).where(among('id', ids)).execute();
  return [...own.map(toTemplate), ...BUILT_IN_TEMPLATES];
}

export async function loadTemplate(db: Db, orgId: string, templateId: string, field?: string): Promise<Template> {
  const own = await selectOwn(db, orgId).where('id', '=', templateId).executeTakeFirst();
  return found(own ? toTemplate(own) : BUILT_IN_TEMPLATES.find(({ id }) => id === templateId), 'template', field);
}

export function toTemplateRule(row: RuleRow, channels: ChannelSpec[]): TemplateRule {
  const keys = new Map<number | null, string>(channels.map(({ slot, key }) => [slot, key]));
  const { name, condition, threshold, clear_threshold, follows_mark, duration_s, severity } = row;
  const { schedule, only_while: onlyWhile } = fromRuleColumns<OnlyWhile>(row);
  const channel = keys.get(row.slot) ?? null;
  const rule = { name, channel, condition, threshold, clear_threshold, follows_mark, duration_s, severity, schedule };
  if (!onlyWhile) return rule;
  const { slot, ...test } = onlyWhile;
  return { ...rule, only_while: { channel: keys.get(slot) ?? '', ...test } };
}

/** Rules that a group gave the device are left out, as the group gives them to its other members too. */
async function contentOf(db: Db, scope: Scope, deviceId: string): Promise<Content> {
  await requireOwned(db, scope, 'device', [deviceId], 'device_id');
  const [{ type, expected_interval_s, channels }] = await loadProfiles(db, scope, [deviceId]);
  const rows = await db
    .selectFrom('rules')
    .selectAll()
    .where('device_id', '=', deviceId)
    .where('group_rule_id', 'is', null)
    .where('enabled', '=', 1)
    .orderBy('name')
    .execute();
  const portable = portableChannels(channels);
  const rules = rows
    .map((row) => toTemplateRule(row, channels))
    .filter((rule) => ruleOnChannels(rule, portable, ({ key }) => channelWithKey(portable, key)));
  if (!rules.some(({ condition }) => condition === 'offline')) rules.push(NOT_REPORTING);
  return { type, expected_interval_s, channels: portable, rules };
}

/** An import finds a template by its name, so no two may share one. */
async function requireFreeName(db: Db, orgId: string, name: string, id: string): Promise<void> {
  const own = await db.selectFrom('device_templates').select(['id', 'name']).where('org_id', '=', orgId).execute();
  if ([...own, ...BUILT_IN_TEMPLATES].some((other) => other.id !== id && foldText(other.name) === foldText(name)))
    throw invalid('name', 'A template with this name already exists');
}

export const templateRoutes: Route[] = [
  route(createTemplate, ({ body: { id = randomUUID(), name, device_id }, scope, write }) =>
    write(async ({ db }) => {
      const content = JSON.stringify(await contentOf(db, scope, device_id));
      await requireFreeName(db, scope.org_id, name, id);
      await requireRoom(db, 'device_templates', scope.org_id);
      const row = { id, org_id: scope.org_id, name, content };
      await db.insertInto('device_templates').values(row).execute();
      return toTemplate(row);
    }),
  ),
  route(listTemplates, ({ query, scope, db }) =>
    paginate(selectOwn(db, scope.org_id), query, { byText: 'device_templates.name' }, toTemplate),
  ),
  route(getTemplate, ({ params, scope, db }) => loadTemplate(db, scope.org_id, params.id)),
  route(renameTemplate, ({ params: { id }, body: { name }, scope, write }) =>
    write(async ({ db }) => {
      const row = found(await selectOwn(db, scope.org_id).where('id', '=', id).executeTakeFirst(), 'template');
      await requireFreeName(db, scope.org_id, name, id);
      await db.updateTable('device_templates').set({ name }).where('id', '=', id).execute();
      return toTemplate({ ...row, name });
    }),
  ),
  route(deleteTemplate, ({ params: { id }, scope, write }) =>
    write(async ({ db }) => {
      found(await selectOwn(db, scope.org_id).where('id', '=', id).executeTakeFirst(), 'template');
      await db.deleteFrom('device_templates').where('id', '=', id).execute();
    }),
  ),
];
