import { among } from '@/api/platform/database/queries';
import type { Db } from '@/api/platform/database/types';
import { inScope, type Scope } from '@/api/platform/scope';
import type { Area, Boundary, Circle, Project, Site } from '@/domain/sites/schemas';

export async function loadSites(db: Db, scope: Scope, ids?: string[]): Promise<Site[]> {
  const rows = await db
    .selectFrom('sites')
    .innerJoin('orgs', 'orgs.id', 'sites.org_id')
    .selectAll('sites')
    .select('orgs.name as owner')
    .where(inScope(scope, 'sites'))
    .where(among('sites.id', ids))
    .execute();
  // The notes can hold a gate code, so they stay with the owner.
  return rows.map(({ owner, created_at, import_order, ...site }) =>
    site.org_id === scope.org_id
      ? { ...site, shared_by: null }
      : { ...site, shared_by: owner, project_id: null, notes: '' },
  );
}

export async function loadAreas(db: Db, scope: Scope, ids?: string[]): Promise<Area[]> {
  const rows = await db
    .selectFrom('areas')
    .selectAll()
    .where(inScope(scope, 'areas'))
    .where(among('id', ids))
    .execute();
  return rows.map(({ org_id, created_at, import_order, ...area }) => ({
    ...area,
    geometry: JSON.parse(area.geometry) as Boundary,
    circle: JSON.parse(area.circle ?? 'null') as Circle | null,
  }));
}

/** A viewer of some sites sees only the projects that those sites are in. */
export function loadProjects(db: Db, scope: Scope, ids?: string[]): Promise<Project[]> {
  return db
    .selectFrom('projects')
    .selectAll()
    .where('org_id', '=', scope.org_id)
    .where(among('id', ids))
    .$if(scope.site_ids !== 'all', (query) =>
      query.where('id', 'in', db.selectFrom('sites').select('project_id').where(inScope(scope, 'sites'))),
    )
    .execute();
}
