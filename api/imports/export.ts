import { groupBy, isEqual, memoize, omitBy } from 'es-toolkit';

import { loadTemplates } from '@/api/devices/templates';
import { toProfile } from '@/api/fleet/load';
import { devicesIn } from '@/api/fleet/select';
import { toLine } from '@/api/places/lines';
import { toArea } from '@/api/places/load';
import { paginate } from '@/api/platform/database/queries';
import type { Db } from '@/api/platform/database/types';
import { inScope, type Scope } from '@/api/platform/scope';
import { completeChannel } from '@/domain/devices/channels';
import type { ChannelSpec } from '@/domain/devices/schemas';
import { MAX_PAGE_SIZE, type Page, type PageQuery } from '@/domain/fields';
import type { AssetFormat } from '@/domain/imports/calls';
import { listCell } from '@/domain/imports/cells';
import { assetWriter, type ExportedRow } from '@/domain/imports/export';
import type { Kind } from '@/domain/imports/fields';
import { extended } from '@/domain/objects';

type PageLoader = (db: Db, scope: Scope, query: PageQuery) => Promise<Page<ExportedRow>>;

const SITE_COLUMNS = ['sites.name as site', 'sites.lat as site_lat', 'sites.lon as site_lon'] as const;

/** Without slots and defaults, to keep a fleet's file within what can be imported. */
function channelsCell(channels: ChannelSpec[]): string {
  const compact = channels.map((channel) => {
    const { key, quantity, slot } = channel;
    const plain = completeChannel({ key, quantity }, slot);
    return { key, quantity: quantity ?? undefined, ...omitBy(channel, (value, field) => isEqual(value, plain[field])) };
  });
  return JSON.stringify(compact);
}

const LOADERS: Record<Kind, PageLoader> = {
  sites(db, scope, query) {
    const sites = db
      .selectFrom('sites')
      .leftJoin('projects', 'projects.id', 'project_id')
      .selectAll('sites')
      .select('projects.name as project')
      .where(inScope(scope, 'sites'));
    return paginate(sites, query, { byText: 'sites.name' }, (site) => ({ ...site, lapwing_id: site.id }));
  },

  areas(db, scope, query) {
    const areas = db
      .selectFrom('areas')
      .innerJoin('sites', 'sites.id', 'site_id')
      .selectAll('areas')
      .select(SITE_COLUMNS)
      .where(inScope(scope, 'areas'));
    return paginate(areas, query, { byText: 'areas.name' }, (row) => {
      const { geometry, circle } = toArea(row);
      return { ...row, ...circle, shape: geometry, lapwing_id: row.id };
    });
  },

  lines(db, scope, query) {
    const lines = db
      .selectFrom('lines')
      .innerJoin('sites', 'sites.id', 'site_id')
      .selectAll('lines')
      .select(SITE_COLUMNS)
      .where(inScope(scope, 'lines'));
    return paginate(lines, query, { byText: 'lines.name' }, (row) => ({
      ...row,
      shape: toLine(row).geometry,
      lapwing_id: row.id,
    }));
  },

  async devices(db, scope, query) {
    const devices = devicesIn(db, scope)
      .innerJoin('sites', 'sites.id', 'site_id')
      .selectAll('devices')
      .select(SITE_COLUMNS)
      .where('archived', '=', 0);
    const page = await paginate(devices, query, { byText: 'devices.name' }, (row) => row);
    const memberships = await db
      .selectFrom('group_members')
      .innerJoin('device_groups', 'id', 'group_id')
      .select(['device_id', 'name'])
      .where(
        'device_id',
        'in',
        page.items.map(({ id }) => id),
      )
      .orderBy('name')
      .execute();
    const groups = groupBy(memberships, (membership) => membership.device_id);
    const templates = new Map<string | null, { name: string; cell: string }>(
      (await loadTemplates(db, scope.org_id)).map(({ id, name, channels }) => [
        id,
        { name, cell: channelsCell(channels.map(completeChannel)) },
      ]),
    );
    const cellOf = memoize(channelsCell);
    const items = page.items.map((row): ExportedRow => {
      const { tags, channels } = toProfile(row);
      const template = templates.get(row.template_id);
      return extended(row, {
        lapwing_id: row.id,
        template: template?.name,
        groups: listCell((groups[row.id] ?? []).map(({ name }) => name)),
        tags: listCell(tags),
        channels: cellOf(channels) === (template?.cell ?? '[]') ? null : cellOf(channels),
      });
    });
    return { ...page, items };
  },
};

/** Sites that others share are left out: imported back, they would become copies. */
export async function* exportedText(db: Db, scope: Scope, kind: Kind, format: AssetFormat): AsyncGenerator<string> {
  const writer = assetWriter(kind, format);
  let cursor: string | undefined;
  do {
    const page = await LOADERS[kind](db, { ...scope, shared_site_ids: [] }, { limit: MAX_PAGE_SIZE, cursor });
    if (!cursor) yield writer.start;
    if (page.items.length > 0) yield (cursor ? writer.between : '') + writer.page(page.items);
    cursor = page.next_cursor ?? undefined;
  } while (cursor);
  yield writer.end;
}
