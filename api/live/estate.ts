import { loadOpenAlerts } from '@/api/alerts/load';
import { loadProfiles, loadStates } from '@/api/fleet/load';
import { loadGroups } from '@/api/groups/load';
import { loadLines } from '@/api/places/lines';
import { loadAreas, loadProjects, loadSites } from '@/api/places/load';
import type { Db } from '@/api/platform/database/types';
import type { Scope } from '@/api/platform/scope';
import type { Services } from '@/api/platform/services';
import { ESTATE_KINDS, type Estate, type EstateKind } from '@/domain/live/protocol';

type Loaders = {
  [Kind in EstateKind]: (db: Db, scope: Scope, ids: string[] | undefined, now: number) => Promise<Estate[Kind]>;
};

export const LOADERS: Loaders = {
  projects: loadProjects,
  sites: loadSites,
  areas: loadAreas,
  lines: loadLines,
  groups: loadGroups,
  devices: loadProfiles,
  states: loadStates,
  alerts: loadOpenAlerts,
};

export const KINDS_AT_SITES = ['sites', 'areas', 'lines', 'devices'] as const;
export const IDS_IN_A_PAGE = 500;

const MOST_IN_AN_INLINE_READ: Partial<Record<EstateKind, number>> = { states: 400, alerts: 200 };

export type IdsByKind = Partial<Record<EstateKind, string[]>>;

/** What the scope may see of the estate: all of it, or those of the given ids. */
export function loadEstate({ database, now }: Services, scope: Scope, only?: IdsByKind): Promise<Estate> {
  const isSmall =
    only && ESTATE_KINDS.every((kind) => (only[kind]?.length ?? 0) <= (MOST_IN_AN_INLINE_READ[kind] ?? 0));
  return (isSmall ? database.inline : database).snapshot(async (db) => {
    const entries = [];
    for (const kind of ESTATE_KINDS)
      entries.push([kind, only && !only[kind] ? [] : await LOADERS[kind](db, scope, only?.[kind], now())]);
    return Object.fromEntries(entries) as Estate;
  });
}
