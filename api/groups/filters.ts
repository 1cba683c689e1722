import { containsText, locked } from '@/api/platform/database/queries';
import type { Tx } from '@/api/platform/database/types';
import type { DeviceFilter } from '@/domain/groups/schemas';

/** Changes the filters that name a site. The caller brings the rules of the devices concerned in line. */
export async function changeFiltersNaming(
  tx: Tx,
  orgId: string,
  siteId: string,
  change: (filter: DeviceFilter) => DeviceFilter,
): Promise<void> {
  const naming = tx.db
    .selectFrom('device_groups')
    .select(['id', 'filter'])
    .where('org_id', '=', orgId)
    .where(containsText('filter', siteId));
  const groups = await locked(tx, naming).execute();
  for (const group of groups) {
    const before = JSON.parse(group.filter ?? '{}') as DeviceFilter;
    if (!before.site_ids?.includes(siteId)) continue;
    const filter = JSON.stringify(change(before));
    await tx.db.updateTable('device_groups').set({ filter }).where('id', '=', group.id).execute();
  }
  tx.announce({ topic: 'groups', org_id: orgId, ids: groups.map(({ id }) => id) });
}
