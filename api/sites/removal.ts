import { union } from 'es-toolkit';

import { planBulkEdit } from '@/api/devices/bulk';
import { deviceIdsAt } from '@/api/fleet/select';
import { changeFiltersNaming } from '@/api/groups/filters';
import { syncRulesStep } from '@/api/groups/syncAll';
import { withdrawFromViewers } from '@/api/members/access';
import { ownSite } from '@/api/places/load';
import type { Db } from '@/api/platform/database/types';
import { conflict, invalid, type ApiError } from '@/api/platform/http/errors';
import { defineTask, type Step } from '@/api/platform/plans/steps';
import type { Scope } from '@/api/platform/scope';
import { filterAfterMove } from '@/domain/groups/siteMoves';
import { countOf } from '@/domain/measures/format';
import type { Site } from '@/domain/sites/schemas';

interface Move {
  orgId: string;
  /** The site that takes in the devices. */
  targetId: string;
}

function stillHasDevices(site: Site, count: number): ApiError {
  return conflict('site_has_devices', `${site.name} has ${countOf(count, 'device')}. Move or delete them first.`);
}

/** While the devices are on their way, a filter has to name both sites. */
const widenFiltersStep = defineTask({
  kind: 'sites.widenFilters',
  smallestSlice: 1,
  apply: (tx, [id]: string[], { orgId, targetId }: Move) =>
    changeFiltersNaming(tx, orgId, id, (filter) => ({ ...filter, site_ids: union(filter.site_ids ?? [], [targetId]) })),
});

const handOverStep = defineTask({
  kind: 'sites.handOver',
  smallestSlice: 1,
  async apply(tx, [id]: string[], { orgId, targetId }: Move) {
    await changeFiltersNaming(tx, orgId, id, (filter) => filterAfterMove(filter, id, targetId));
    await tx.db.updateTable('layers').set({ site_id: targetId }).where('site_id', '=', id).execute();
    tx.announce({ topic: 'layers', org_id: orgId });
  },
});

const deleteStep = defineTask({
  kind: 'sites.delete',
  smallestSlice: 1,
  async apply(tx, [id]: string[], scope: Scope) {
    const site = await ownSite(tx.db, scope, id);
    const remaining = await deviceIdsAt(tx.db, [id]);
    if (remaining.length > 0) throw stillHasDevices(site, remaining.length);
    const areas = await tx.db.deleteFrom('areas').where('site_id', '=', id).returning('id').execute();
    const lines = await tx.db.deleteFrom('lines').where('site_id', '=', id).returning('id').execute();
    const shares = await tx.db.deleteFrom('shares').where('site_id', '=', id).returning('to_org_id').execute();
    await tx.db.deleteFrom('sites').where('id', '=', id).execute();
    const receivers = shares.flatMap((share) => share.to_org_id ?? []);
    for (const orgId of [scope.org_id, ...receivers]) await withdrawFromViewers(tx, orgId, id);
    for (const orgId of receivers) tx.announce({ topic: 'access', org_id: orgId });
    tx.announce({ topic: 'areas', org_id: scope.org_id, ids: areas.map((area) => area.id) });
    tx.announce({ topic: 'lines', org_id: scope.org_id, ids: lines.map((line) => line.id) });
    tx.announce({ topic: 'sites', org_id: scope.org_id, ids: [id] });
  },
});

/** The site's devices go to the target with their layers and their groups, so that none of their alerts closes. */
export async function planSiteRemoval(db: Db, scope: Scope, id: string, targetId: string | undefined): Promise<Step[]> {
  const site = await ownSite(db, scope, id);
  const deviceIds = await deviceIdsAt(db, [id]);
  if (deviceIds.length === 0) return [deleteStep([id], scope)];
  if (!targetId) throw stillHasDevices(site, deviceIds.length);
  if (targetId === id) throw invalid('move_devices_to', 'Choose another site');
  await ownSite(db, scope, targetId, 'move_devices_to');
  const orgId = scope.org_id;
  return [
    widenFiltersStep([id], { orgId, targetId }),
    ...(await planBulkEdit(db, scope, deviceIds, { site_id: targetId })),
    handOverStep([id], { orgId, targetId }),
    syncRulesStep(await deviceIdsAt(db, [targetId]), { orgId }),
    deleteStep([id], scope),
  ];
}
