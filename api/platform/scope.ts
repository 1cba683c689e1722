import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';

import type { Role } from '@/domain/accounts/roles';

import { among } from './database/queries';
import { forbidden, notFound } from './http/errors';

export interface Session {
  user_id: string;
  token_hash: string;
}

/** What a caller may see. Every query takes it from here. */
export interface Scope {
  org_id: string;
  role: Role;
  /** Null for an API token, and for work that the organisation does as a whole. */
  user_id: string | null;
  /** The organisation's own sites that the caller sees. */
  site_ids: 'all' | string[];
  /** Other organisations' sites that the caller sees, and may never change. */
  shared_site_ids: string[];
}

/** All of an organisation's own things, and nothing that is shared with it. */
export function ownScope(orgId: string): Scope {
  return { org_id: orgId, role: 'admin', user_id: null, site_ids: 'all', shared_site_ids: [] };
}

/** The same for all callers who see the same estate. */
export function viewKey(scope: Scope): string {
  return JSON.stringify([scope.org_id, scope.role, scope.site_ids, scope.shared_site_ids]);
}

/** The condition for rows of a table that has an `org_id` and belongs to a site. */
export function inScope(
  scope: Scope,
  table: string,
  siteColumn = table === 'sites' ? 'id' : 'site_id',
): Expression<SqlBool> {
  const site = `${table}.${siteColumn}`;
  const ownOrg = expressionBuilder<Record<string, { org_id: string }>, string>()(`${table}.org_id`, '=', scope.org_id);
  const ownSites = among(site, scope.site_ids === 'all' ? undefined : scope.site_ids);
  const own = sql<SqlBool>`(${ownOrg} and ${ownSites})`;
  return scope.shared_site_ids.length > 0 ? sql`(${own} or ${among(site, scope.shared_site_ids)})` : own;
}

export function found<Row>(row: Row | undefined, thing: string, field?: string): Row {
  if (row === undefined) throw notFound(thing, field);
  return row;
}

/** For a row read in scope that is about to be changed: 404 when unseen, 403 when it is another organisation's. */
export function owned<Row extends { org_id: string }>(
  scope: Scope,
  row: Row | undefined,
  thing: string,
  field?: string,
): Row {
  const seen = found(row, thing, field);
  if (seen.org_id !== scope.org_id)
    throw forbidden(`This ${thing} is shared with you to read. Only its owner can change it.`);
  return seen;
}
