import { backfill, undoBackfill } from '@/api/ingest/backfill';
import { containsText, locked, paginate } from '@/api/platform/database/queries';
import type { Database, Db, Tx } from '@/api/platform/database/types';
import { conflict } from '@/api/platform/http/errors';
import type { JobHandler } from '@/api/platform/jobs/schedule';
import { writeInTurn } from '@/api/platform/plans/apply';
import { found, ownScope, type Scope } from '@/api/platform/scope';
import type { Services } from '@/api/platform/services';
import { UNDO_PERIOD } from '@/api/readings/undo';
import type { QueryOf } from '@/domain/call';
import type { Page } from '@/domain/fields';
import type { listReadingImports, ReadingImport } from '@/domain/loggers/calls';
import { HOUR, toIso } from '@/domain/time';

import { restoreChannels } from './channels';
import type { Slice } from './slices';
import type { ReadingImportRow } from './tables';

export async function beginImport(
  tx: Tx,
  record: Pick<ReadingImportRow, 'id' | 'org_id' | 'filename'>,
  deviceIds: string[],
): Promise<void> {
  await tx.db
    .insertInto('reading_imports')
    .values({ ...record, device_ids: JSON.stringify(deviceIds), accepted: 0, state: 'unfinished', created_at: tx.now })
    .onConflict((clash) => clash.doNothing())
    .execute();
}

/** Returns how many readings were new. The record counts them in the same write, so it is true after a crash too. */
export async function storeSlice(tx: Tx, id: string, { device, readings }: Slice): Promise<number> {
  const record = await locked(
    tx,
    tx.db.selectFrom('reading_imports').select(['state', 'accepted', 'first_ts', 'last_ts']).where('id', '=', id),
  ).executeTakeFirst();
  if (record?.state !== 'unfinished') throw conflict('undone', 'The import was undone while it was under way.');
  const { added } = await backfill(tx, device.id, readings, id);
  if (added.length === 0) return 0;
  await tx.db
    .updateTable('reading_imports')
    .set({
      accepted: record.accepted + added.length,
      first_ts: added.reduce((first, { ts }) => Math.min(first, ts), record.first_ts ?? Infinity),
      last_ts: added.reduce((last, { ts }) => Math.max(last, ts), record.last_ts ?? 0),
    })
    .where('id', '=', id)
    .execute();
  return added.length;
}

/** An import that changed nothing leaves no record. */
export async function finishImport(tx: Tx, id: string): Promise<{ isRecorded: boolean }> {
  const channelNotes = tx.db.selectFrom('reading_import_channels').select('import_id').where('import_id', '=', id);
  const { numDeletedRows } = await tx.db
    .deleteFrom('reading_imports')
    .where(({ and }) => and({ id, accepted: 0 }))
    .where('id', 'not in', channelNotes)
    .executeTakeFirstOrThrow();
  await tx.db
    .updateTable('reading_imports')
    .set('state', 'done')
    .where(({ and }) => and({ id, state: 'unfinished' }))
    .execute();
  return { isRecorded: Number(numDeletedRows) === 0 };
}

export function pageOfImports(
  db: Db,
  scope: Scope,
  query: QueryOf<typeof listReadingImports>,
  now: number,
): Promise<Page<ReadingImport>> {
  const imports = db
    .selectFrom('reading_imports')
    .selectAll()
    .where('org_id', '=', scope.org_id)
    .where('created_at', '>', now - UNDO_PERIOD)
    .where(containsText('device_ids', query.device_id));
  return paginate(imports, query, { newestFirst: 'reading_imports.created_at' }, (row) => ({
    id: row.id,
    filename: row.filename,
    device_ids: JSON.parse(row.device_ids) as string[],
    accepted: row.accepted,
    from: toIso(row.first_ts),
    to: toIso(row.last_ts),
    created_at: toIso(row.created_at),
    state: row.state,
  }));
}

export async function beginUndo(tx: Tx, scope: Scope, id: string): Promise<void> {
  const record = await tx.db
    .updateTable('reading_imports')
    .set('state', 'undoing')
    .where(({ and }) => and({ id, org_id: scope.org_id }))
    .where('created_at', '>', tx.now - UNDO_PERIOD)
    .returning('id')
    .executeTakeFirst();
  found(record, 'import');
}

export async function finishUndo(database: Database, orgId: string, id: string): Promise<void> {
  async function undoSome(tx: Tx): Promise<boolean> {
    if ((await undoBackfill(tx, id)) ?? (await restoreChannels(tx, ownScope(orgId), id))) return true;
    await tx.db.updateTable('reading_imports').set('state', 'undone').where('id', '=', id).execute();
    return false;
  }
  let hasMore = true;
  while (hasMore) hasMore = await writeInTurn(database, undoSome);
}

/** Finishes an undoing that a crash interrupted, and forgets the imports that can no longer be undone. */
export function importCleanup({ database }: Services): JobHandler {
  return {
    kind: 'imports.upkeep',
    batchSize: 1,
    every: HOUR,
    async run() {
      const begun = await database.read
        .selectFrom('reading_imports')
        .select(['id', 'org_id'])
        .where('state', '=', 'undoing')
        .execute();
      for (const record of begun) await finishUndo(database, record.org_id, record.id);
      await database.write((tx) =>
        tx.db
          .deleteFrom('reading_imports')
          .where('created_at', '<', tx.now - UNDO_PERIOD)
          .execute(),
      );
    },
  };
}
