import { randomUUID } from 'node:crypto';
import { chunk, difference, uniq } from 'es-toolkit';

import { deviceIdsAt } from '@/api/fleet/select';
import { requireOwned } from '@/api/fleet/store';
import { syncRulesStep } from '@/api/groups/syncAll';
import { recordActivity } from '@/api/places/activity';
import { loadProjects, selectProjects } from '@/api/places/load';
import { paginate } from '@/api/platform/database/queries';
import type { Db } from '@/api/platform/database/types';
import { route } from '@/api/platform/http/route';
import { stagePlan } from '@/api/platform/plans/plans';
import { defineTask, type Step } from '@/api/platform/plans/steps';
import { checkCount } from '@/api/platform/quotas';
import { found, type Scope } from '@/api/platform/scope';
import { changeList, isListChange, type ListChange } from '@/domain/patches';
import { createProject, deleteProject, getProject, listProjects, updateProject } from '@/domain/sites/calls';
import type { Project } from '@/domain/sites/schemas';

const SITES_READ_AT_ONCE = 2000;

async function seenProject(db: Db, scope: Scope, id: string): Promise<Project> {
  return found((await loadProjects(db, scope, [id]))[0], 'project');
}

const moveStep = defineTask({
  kind: 'projects.moveSites',
  smallestSlice: 200,
  async apply(tx, siteIds: string[], { scope, id, way }: { scope: Scope; id: string; way: 'in' | 'out' }) {
    if (way === 'in') await seenProject(tx.db, scope, id);
    const sites = tx.db.updateTable('sites').where('id', 'in', siteIds).returning('id');
    const update =
      way === 'in' ? sites.set({ project_id: id }) : sites.set({ project_id: null }).where('project_id', '=', id);
    const moved = (await update.execute()).map((site) => site.id);
    await recordActivity(
      tx,
      scope,
      moved.map((siteId) => ({ site_id: siteId, text: "changed the site's project" })),
    );
    tx.announce({ topic: 'sites', org_id: scope.org_id, ids: moved });
  },
});

const deleteStep = defineTask({
  kind: 'projects.delete',
  smallestSlice: 1,
  async apply(tx, ids: string[], orgId: string) {
    const latecomers = await tx.db.selectFrom('sites').select('id').where('project_id', 'in', ids).execute();
    await tx.db.deleteFrom('projects').where('id', 'in', ids).execute();
    tx.announce({ topic: 'sites', org_id: orgId, ids: latecomers.map((site) => site.id) });
    tx.announce({ topic: 'projects', org_id: orgId, ids });
  },
});

async function planMoves(db: Db, scope: Scope, id: string, given: string[] | ListChange | undefined): Promise<Step[]> {
  if (!given) return [];
  const rows = await db
    .selectFrom('sites')
    .select('id')
    .where('project_id', '=', id)
    .where('org_id', '=', scope.org_id)
    .execute();
  const present = rows.map((site) => site.id);
  const siteIds = isListChange(given) ? changeList(present, given) : given;
  const [joining, leaving] = [difference(uniq(siteIds), present), difference(present, siteIds)];
  const deviceIds: string[][] = [];
  for (const part of chunk([...joining, ...leaving], SITES_READ_AT_ONCE)) {
    await requireOwned(db, scope, 'site', part, 'site_ids');
    deviceIds.push(await deviceIdsAt(db, part));
  }
  return [
    moveStep(joining, { scope, id, way: 'in' }),
    moveStep(leaving, { scope, id, way: 'out' }),
    syncRulesStep(deviceIds.flat(), { orgId: scope.org_id }),
  ];
}

export const projectRoutes = [
  route(createProject, async ({ body: { id = randomUUID(), name, site_ids: siteIds }, scope, services, db, write }) => {
    const commit = await stagePlan(services.database, scope.org_id, await planMoves(db, scope, id, siteIds));
    return write(async (tx) => {
      const project = { id, org_id: scope.org_id, name };
      await tx.db.insertInto('projects').values(project).execute();
      await checkCount(tx.db, 'projects', scope.org_id);
      await commit(tx);
      tx.announce({ topic: 'projects', org_id: scope.org_id, ids: [id] });
      return project;
    });
  }),

  route(listProjects, ({ query, scope, db }) =>
    paginate(selectProjects(db, scope), query, { byText: 'projects.name' }, (project) => project),
  ),

  route(getProject, ({ params, scope, db }) => seenProject(db, scope, params.id)),

  route(updateProject, async ({ params: { id }, body, scope, services, db, write }) => {
    await seenProject(db, scope, id);
    const commit = await stagePlan(services.database, scope.org_id, await planMoves(db, scope, id, body.site_ids));
    return write(async (tx) => {
      const before = await seenProject(tx.db, scope, id);
      const project = { ...before, name: body.name ?? before.name };
      await tx.db.updateTable('projects').set({ name: project.name }).where('id', '=', id).execute();
      await commit(tx);
      tx.announce({ topic: 'projects', org_id: scope.org_id, ids: [id] });
      return project;
    });
  }),

  route(deleteProject, async ({ params: { id }, scope, services, db, write }) => {
    await seenProject(db, scope, id);
    const steps = [...(await planMoves(db, scope, id, [])), deleteStep([id], scope.org_id)];
    return write(await stagePlan(services.database, scope.org_id, steps));
  }),
];
