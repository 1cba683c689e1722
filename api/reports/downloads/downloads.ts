import { pick, uniqBy } from 'es-toolkit';

import type { StoredFile } from '@/api/files/tables';
import { insertMany } from '@/api/platform/database/queries';
import type { Db, Tx } from '@/api/platform/database/types';
import { route } from '@/api/platform/http/route';
import { found, type Scope } from '@/api/platform/scope';
import type { Services } from '@/api/platform/services';
import { fillPath } from '@/domain/call';
import { getDownload } from '@/domain/reports/calls';
import type { Download } from '@/domain/reports/schemas';

import { sendPacked } from './packedFiles';

export interface BuiltFile extends StoredFile {
  rows: number | null;
}

export interface Reader {
  db: Db;
  scope: Scope;
  services: Services;
}

export interface FileAccess {
  user_ids: string[];
  /** Admins and operators may download it too. */
  team: boolean;
  /** Where its data comes from. Whoever downloads it must still see all of these. */
  sites: { site_id: string; org_id: string }[];
}

export async function offerDownloads(tx: Tx, madeFor: string, files: BuiltFile[], access: FileAccess): Promise<void> {
  const sites = uniqBy(access.sites, (site) => site.site_id).map((site) => pick(site, ['site_id', 'org_id']));
  const shared = { made_for: madeFor, access: JSON.stringify({ ...access, sites }) };
  await insertMany(
    tx,
    'downloads',
    files.map(({ id, rows, size }, part) => ({ ...shared, file_id: id, part, row_count: rows, unpacked_size: size })),
  );
}

function mayDownload(scope: Scope, access: FileAccess): boolean {
  const isReader = access.user_ids.includes(scope.user_id ?? '') || (access.team && scope.role !== 'viewer');
  return (
    isReader &&
    access.sites.every((site) => {
      const seen = site.org_id === scope.org_id ? scope.site_ids : scope.shared_site_ids;
      return seen === 'all' || seen.includes(site.site_id);
    })
  );
}

export async function visibleDownloads(
  { db, scope, services }: Reader,
  column: 'made_for' | 'file_id',
  ids: string[],
): Promise<{ madeFor: string; file: Download }[]> {
  const rows = await db
    .selectFrom('downloads')
    .innerJoin('files', 'files.id', 'downloads.file_id')
    .select([
      'id',
      'name',
      'content_type',
      'unpacked_size as size',
      'row_count as rows',
      'made_for as madeFor',
      'access',
    ])
    .where('org_id', '=', scope.org_id)
    .where(column, 'in', ids)
    .where((where) => where('expires_at', 'is', null).or('expires_at', '>', services.now()))
    .orderBy('part')
    .execute();
  return rows
    .filter(({ access }) => mayDownload(scope, JSON.parse(access) as FileAccess))
    .map(({ madeFor, access, ...file }) => ({
      madeFor,
      file: { url: services.publicUrl + fillPath(getDownload.path, { id: file.id }), ...file },
    }));
}

export const downloadRoute = route(getDownload, async (context) => {
  const [download] = await visibleDownloads(context, 'file_id', [context.params.id]);
  await sendPacked(context.db, context.response, found(download, 'file').file);
});
