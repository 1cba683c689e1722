import { randomUUID } from 'node:crypto';
import { difference, uniq } from 'es-toolkit';

import { syncDevicesAt } from '@/api/groups/syncAll';
import { recordActivity } from '@/api/places/activity';
import { loadProjects, loadSites, selectProjects } from '@/api/places/load';
import { paginate } from '@/api/platform/database/queries';
import type { Db, Tx } from '@/api/platform/database/types';
import { route } from '@/api/platform/http/route';
import { checkCount } from '@/api/platform/quotas';
import { found, owned, type Scope } from '@/api/platform/scope';
import { changeList, isListChange, type ListChange } from '@/domain/patches';
import { createProject, deleteProject, getProject, listProjects, updateProject } from '@/domain/sites/calls';
import type { Project } from '@/domain/sites/schemas';

async function seenProject(db: Db, scope: Scope, id: string): Promise<Project> {
  return found((await loadProjects(db, scope, [id]))[0], 'project');
}

async function setSites(tx: Tx, scope: Scope, project: Project, given: string[] | ListChange): Promise<void> {
  const rows = await tx.db.selectFrom('sites').select('id').where('project_id', '=', project.id).execute();
  const present = rows.map(({ id }) => id);
  const siteIds = isListChange(given) ? changeList(present, given) : given;
  const [joining, leaving] = [difference(uniq(siteIds), present), difference(present, siteIds)];
  const seen = new Map((await loadSites(tx.db, scope, joining)).map((site) => [site.id, site]));
  for (const id of joining) owned(scope, seen.get(id), 'site', 'site_ids');

  await tx.db.updateTable('sites').set({ project_id: project.id }).where('id', 'in', joining).execute();
  await tx.db.updateTable('sites').set({ project_id: null }).where('id', 'in', leaving).execute();
  const moved = [...joining, ...leaving];
  await syncDevicesAt(tx, scope.org_id, moved);
  await recordActivity(
    tx,
    scope,
    moved.map((id) => ({ site_id: id, text: "changed the site's project" })),
  );
  tx.announce({ topic: 'sites', org_id: scope.org_id, ids: moved });
}

export const projectRoutes = [
  route(createProject, ({ body: { id = randomUUID(), name, site_ids: siteIds }, scope, write }) =>
    write(async (tx) => {
      const project = { id, org_id: scope.org_id, name };
      await tx.db.insertInto('projects').values(project).execute();
      await checkCount(tx.db, 'projects', scope.org_id);
      if (siteIds) await setSites(tx, scope, project, siteIds);
      tx.announce({ topic: 'projects', org_id: scope.org_id, ids: [id] });
      return project;
    }),
  ),

  route(listProjects, ({ query, scope, db }) =>
    paginate(selectProjects(db, scope), query, { byText: 'projects.name' }, (project) => project),
  ),

  route(getProject, ({ params, scope, db }) => seenProject(db, scope, params.id)),

  route(updateProject, ({ params: { id }, body, scope, write }) =>
    write(async (tx) => {
      const before = await seenProject(tx.db, scope, id);
      const project = { ...before, name: body.name ?? before.name };
      await tx.db.updateTable('projects').set({ name: project.name }).where('id', '=', id).execute();
      if (body.site_ids) await setSites(tx, scope, project, body.site_ids);
      tx.announce({ topic: 'projects', org_id: scope.org_id, ids: [id] });
      return project;
    }),
  ),

  route(deleteProject, ({ params: { id }, scope, write }) =>
    write(async (tx) => {
      await setSites(tx, scope, await seenProject(tx.db, scope, id), []);
      await tx.db.deleteFrom('projects').where('id', '=', id).execute();
      tx.announce({ topic: 'projects', org_id: scope.org_id, ids: [id] });
    }),
  ),
];
