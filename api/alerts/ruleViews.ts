import { sql } from 'kysely';

import { paginate } from '@/api/platform/database/queries';
import type { Db } from '@/api/platform/database/types';
import { found, inScope, type Scope } from '@/api/platform/scope';
import type { RuleWithWarnings } from '@/domain/alerts/calls';
import { recipientWarnings, reachedBy } from '@/domain/alerts/reach';
import type { Reach } from '@/domain/alerts/schemas';
import { channelIdOf } from '@/domain/devices/channelId';
import type { Page, PageQuery } from '@/domain/fields';
import type { OnlyWhile } from '@/domain/monitor/state';

import { fromRuleColumns, policyOf } from './ruleColumns';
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

function toRule(row: RuleRow & { site_id: string }, { scope, reach }: RuleReader): RuleWithWarnings {
  const { org_id, created_at, slot, site_id: siteId, ...shown } = row;
  const { only_while: onlyWhile, ...settings } = fromRuleColumns<OnlyWhile>(row);
  return {
    ...shown,
    ...settings,
    channel_id: slot === null ? null : channelIdOf(row.device_id, slot),
    only_while: onlyWhile && {
      channel_id: channelIdOf(row.device_id, onlyWhile.slot),
      condition: onlyWhile.condition,
      threshold: onlyWhile.threshold,
    },
    ...(scope.role === 'viewer'
      ? { recipient_user_ids: [], escalation: [], warnings: [] }
      : { warnings: recipientWarnings(settings, reach, siteId) }),
  };
}

export async function loadRule(reader: RuleReader, id: string): Promise<RuleWithWarnings> {
  const row = await rulesIn(reader).selectAll('rules').select('site_id').where('rules.id', '=', id).executeTakeFirst();
  return toRule(found(row, 'rule'), reader);
}

export function pageOfRules(
  reader: RuleReader,
  query: PageQuery & { device_id?: string },
): Promise<Page<RuleWithWarnings>> {
  const all = rulesIn(reader).selectAll('rules').select('site_id');
  const rules = query.device_id
    ? all.where('device_id', '=', query.device_id)
    : all.where('rules.org_id', '=', reader.scope.org_id);
  return paginate(rules, query, BY_NAME, (row) => toRule(row, reader));
}

/** Thousands of rules share a few lists of recipients, so each list is judged once. */
export async function pageOfUnheardRules(
  reader: RuleReader,
  query: PageQuery,
): Promise<Page<RuleWithWarnings> & { total: number }> {
  const { db, scope, reach } = reader;
  const lists = await db
    .selectFrom('rules')
    .select(['notify', 'recipient_user_ids', 'escalation'])
    .distinct()
    .where('org_id', '=', scope.org_id)
    .execute();
  const doubtful = lists
    .map((row) => ({
      key: row.notify + row.recipient_user_ids + row.escalation,
      people: reachedBy(policyOf({ ...row, repeat_s: 0 }), reach),
    }))
    .filter(({ people }) => people.every((person) => person.site_ids !== null));
  if (doubtful.length === 0) return { total: 0, items: [], next_cursor: null };
  const heardAtSites = doubtful.flatMap(({ key, people }) =>
    people.flatMap((person) => person.site_ids ?? []).map((siteId) => key + siteId),
  );
  const unheard = rulesIn(reader)
    .where('enabled', '=', 1)
    .where('archived', '=', 0)
    .where(
      sql<string>`notify || recipient_user_ids || escalation`,
      'in',
      doubtful.map(({ key }) => key),
    )
    .where(sql<string>`notify || recipient_user_ids || escalation || site_id`, 'not in', heardAtSites);
  const { total } = await unheard.select(db.fn.countAll<number>().as('total')).executeTakeFirstOrThrow();
  const rules = unheard.selectAll('rules').select('site_id').where('rules.org_id', '=', scope.org_id);
  return { total, ...(await paginate(rules, query, BY_NAME, (row) => toRule(row, reader))) };
}
