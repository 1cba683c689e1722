import { chunk, groupBy, uniq } from 'es-toolkit';

import { loadOpenAlerts } from '@/api/alerts/load';
import { selectStates } from '@/api/fleet/load';
import type { Db } from '@/api/platform/database/types';
import { inScope, type Scope } from '@/api/platform/scope';
import { hasProblem, type CatchUp } from '@/domain/live/catchUp';
import { ASSET_KINDS, type AssetKind, type Estate, type EstateKind } from '@/domain/live/protocol';

import type { EditsSince } from './cursor';
import { IDS_IN_A_PAGE, KINDS_AT_SITES, LOADERS } from './estate';

interface View {
  db: Db;
  scope: Scope;
  now: number;
}

type AssetChanges = Pick<CatchUp, 'upserts' | 'removed' | 'remaining'>;

/** Readings get their turn between the pages. */
async function loadInPages<Kind extends EstateKind>(
  { db, scope, now }: View,
  kind: Kind,
  ids: string[],
): Promise<Estate[Kind][number][]> {
  const loaded: Estate[Kind][number][] = [];
  for (const page of chunk(ids, IDS_IN_A_PAGE)) loaded.push(...(await LOADERS[kind](db, scope, page, now)));
  return loaded;
}

function idsIn(edits: EditsSince['edits'], kind: AssetKind): string[] {
  return uniq(edits.flatMap((edit) => (edit.kind === kind ? edit.ids : [])));
}

/**
 * Only those who see a whole organisation are told what was deleted from it, since the others may never have had the
 * right to know of it. They find out by the counts.
 */
async function loadEdited(view: View, edits: EditsSince['edits']): Promise<AssetChanges> {
  const { scope } = view;
  const wholeOrgEdits = edits.filter((edit) => edit.org_id === scope.org_id && scope.site_ids === 'all');
  const changes: AssetChanges = { upserts: {}, removed: {}, remaining: {} };
  for (const kind of ASSET_KINDS) {
    const loaded = await loadInPages(view, kind, idsIn(edits, kind));
    const present = new Set(loaded.map(({ id }) => id));
    const removed = idsIn(wholeOrgEdits, kind).filter((id) => !present.has(id));
    if (loaded.length > 0) Object.assign(changes.upserts, { [kind]: loaded });
    if (removed.length > 0) changes.removed[kind] = removed;
  }
  if (changes.upserts.devices) changes.upserts.states = await loadInPages(view, 'states', idsIn(edits, 'devices'));
  return scope.site_ids === 'all' ? changes : withDerived(view, changes);
}

/**
 * A viewer of some sites sees projects and groups through those sites and their devices, so these can change with no
 * edit of their own. A group with a filter even follows the statuses.
 */
async function withDerived({ db, scope, now }: View, { upserts, removed }: AssetChanges): Promise<AssetChanges> {
  const projects = await LOADERS.projects(db, scope, undefined, now);
  const groups = await LOADERS.groups(db, scope, undefined, now);
  const editedGroupIds = new Set(upserts.groups?.map(({ id }) => id));
  return {
    upserts: {
      ...upserts,
      projects: upserts.sites ? projects : upserts.projects,
      groups: upserts.devices ? groups : groups.filter(({ id, filter }) => filter || editedGroupIds.has(id)),
    },
    removed,
    remaining: { projects: projects.map(({ id }) => id), groups: groups.map(({ id }) => id) },
  };
}

async function countAssets({ db, scope }: View): Promise<CatchUp['counts']> {
  const counts: CatchUp['counts'] = {};
  for (const table of KINDS_AT_SITES) {
    const { count } = await db
      .selectFrom(table)
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .where(inScope(scope, table))
      .executeTakeFirstOrThrow();
    counts[table] = count;
  }
  return counts;
}

async function loadProblems(view: View): Promise<CatchUp['problems']> {
  const { db, scope, now } = view;
  const alertsByDevice = groupBy(await loadOpenAlerts(db, scope), (alert) => alert.device_id);
  const suspects = await selectStates(db, scope).clearSelect().select('id').where('ok_until', '<', now).execute();
  const ids = uniq([...Object.keys(alertsByDevice), ...suspects.map(({ id }) => id)]);
  return (await loadInPages(view, 'states', ids))
    .filter((state) => hasProblem(state) || state.id in alertsByDevice)
    .map(({ id, status, alert_level, blind, last_seen_at }) => ({
      id,
      status,
      alert_level,
      blind,
      last_seen_at,
      alerts: alertsByDevice[id] ?? [],
    }));
}

/** All that a copy of the estate needs before it can be called live. */
export async function loadCatchUp(view: View, { cursor, edits }: EditsSince): Promise<CatchUp> {
  return {
    reload: false,
    now: view.now,
    cursor,
    ...(await loadEdited(view, edits)),
    counts: await countAssets(view),
    problems: await loadProblems(view),
  };
}
