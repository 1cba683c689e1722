import { sql } from 'kysely';

import { paginate } from '@/api/platform/database/queries';
import type { Db } from '@/api/platform/database/types';
import { found, inScope, type Scope } from '@/api/platform/scope';
import type { WarnedRule } from '@/domain/alerts/calls';
import { audienceWarnings, reachedBy, seesSite } from '@/domain/alerts/reach';
import type { Reach } from '@/domain/alerts/schemas';
import { channelIdOf } from '@/domain/devices/channelId';
import type { Page, PageQuery } from '@/domain/fields';

import { audienceOf } from './load';
import type { RuleRow } from './tables';

/** Who asks, and whom their organisation can reach. */
export interface RuleReader {
  db: Db;
  scope: Scope;
  reach: Reach;
}

const BY_NAME = { byText: 'rules.name' } as const;

/** A share gives no rules. */
function rulesIn({ db, scope }: RuleReader) {
  return db
    .selectFrom('rules')
    .innerJoin('devices', 'devices.id', 'rules.device_id')
    .where(inScope({ ...scope, shared_site_ids: [] }, 'devices'));
}

function toRule(row: RuleRow & { site_id: string }, { scope, reach }: RuleReader): WarnedRule {
  const { org_id, created_at, slot, site_id: siteId, ...shown } = row;
  const audience = audienceOf(row);
  return {
    ...shown,
    ...audience,
    channel_id: slot === null ? null : channelIdOf(row.device_id, slot),
    enabled: row.enabled === 1,
    ...(scope.role === 'viewer'
      ? { recipient_user_ids: [], warnings: [] }
      : { warnings: audienceWarnings(audience, reach, siteId) }),
  };
}

export async function loadRule(reader: RuleReader, id: string): Promise<WarnedRule> {
  const row = await rulesIn(reader).selectAll('rules').select('site_id').where('rules.id', '=', id).executeTakeFirst();
  return toRule(found(row, 'rule'), reader);
}

export function pageOfRules(reader: RuleReader, query: PageQuery & { device_id?: string }): Promise<Page<WarnedRule>> {
  const all = rulesIn(reader).selectAll('rules').select('site_id');
  const rules = query.device_id
    ? all.where('device_id', '=', query.device_id)
    : all.where('rules.org_id', '=', reader.scope.org_id);
  return paginate(rules, query, BY_NAME, (row) => toRule(row, reader));
}

/** Thousands of rules share a few audiences, so each audience is judged once for each site. */
export async function pageOfUnheardRules(
  reader: RuleReader,
  query: PageQuery,
): Promise<Page<WarnedRule> & { total: number }> {
  const inForce = rulesIn(reader).where('enabled', '=', 1).where('archived', '=', 0);
  const audienceAtSite = sql<string>`site_id || notify || recipient_user_ids`;
  const audiences = await inForce
    .select(['site_id', 'notify', 'recipient_user_ids', audienceAtSite.as('key'), sql<number>`count(*)`.as('rules')])
    .groupBy(['site_id', 'notify', 'recipient_user_ids'])
    .execute();
  const unheard = audiences.filter(
    (row) =>
      !reachedBy(audienceOf({ ...row, repeat_s: 0 }), reader.reach).some((person) => seesSite(person, row.site_id)),
  );
  const total = unheard.reduce((sum, { rules }) => sum + rules, 0);
  if (total === 0) return { total, items: [], next_cursor: null };
  const rules = inForce
    .selectAll('rules')
    .select('site_id')
    .where(
      audienceAtSite,
      'in',
      unheard.map(({ key }) => key),
    );
  return { total, ...(await paginate(rules, query, BY_NAME, (row) => toRule(row, reader))) };
}
