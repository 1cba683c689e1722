import type { Selectable, SelectQueryBuilder } from 'kysely';

import { among } from '@/api/platform/database/queries';
import type { Db } from '@/api/platform/database/types';
import { inScope, owned, type Scope } from '@/api/platform/scope';
import type { Tables } from '@/api/tables';
import { extended } from '@/domain/objects';
import type { Area, Boundary, Circle, Project, Site } from '@/domain/sites/schemas';

type SiteRow = Selectable<Tables['sites']> & { owner: string };
type AreaRow = Selectable<Tables['areas']>;

export function selectSites(db: Db, scope: Scope): SelectQueryBuilder<Tables, 'sites' | 'orgs', SiteRow> {
  return db
    .selectFrom('sites')
    .innerJoin('orgs', 'orgs.id', 'sites.org_id')
    .selectAll('sites')
    .select('orgs.name as owner')
    .where(inScope(scope, 'sites'));
}

/** The notes can hold a gate code, so they stay with the owner. */
export function toSite({ owner, created_at, import_order, ...site }: SiteRow, scope: Scope): Site {
  return site.org_id === scope.org_id
    ? extended(site, { shared_by: null })
    : extended(site, { shared_by: owner, project_id: null, notes: '' });
}

export async function loadSites(db: Db, scope: Scope, ids?: string[]): Promise<Site[]> {
  const rows = await selectSites(db, scope).where(among('sites.id', ids)).execute();
  return rows.map((row) => toSite(row, scope));
}

/** A site that is about to be changed, or to have something put in it. */
export async function ownSite(db: Db, scope: Scope, id: string, field?: string): Promise<Site> {
  return owned(scope, (await loadSites(db, scope, [id]))[0], 'site', field);
}

export function selectAreas(db: Db, scope: Scope): SelectQueryBuilder<Tables, 'areas', AreaRow> {
  return db.selectFrom('areas').selectAll().where(inScope(scope, 'areas'));
}

export function toArea({ org_id, created_at, import_order, ...area }: AreaRow): Area {
  return {
    ...area,
    geometry: JSON.parse(area.geometry) as Boundary,
    circle: JSON.parse(area.circle ?? 'null') as Circle | null,
  };
}

export async function loadAreas(db: Db, scope: Scope, ids?: string[]): Promise<Area[]> {
  return (await selectAreas(db, scope).where(among('id', ids)).execute()).map(toArea);
}

/** A viewer of some sites sees only the projects that those sites are in. */
export function selectProjects(db: Db, scope: Scope): SelectQueryBuilder<Tables, 'projects', Project> {
  return db
    .selectFrom('projects')
    .selectAll()
    .where('org_id', '=', scope.org_id)
    .$if(scope.site_ids !== 'all', (query) =>
      query.where('id', 'in', db.selectFrom('sites').select('project_id').where(inScope(scope, 'sites'))),
    );
}

export function loadProjects(db: Db, scope: Scope, ids?: string[]): Promise<Project[]> {
  return selectProjects(db, scope).where(among('id', ids)).execute();
}
