// Moves the readings of 0.1, a row each, into blocks. This is the only code that reads its tables. They stay, empty,
// so that a backup taken half way through can be restored and go on from there.
import { sql, type Kysely } from 'kysely';
import type { Logger } from 'pino';

import type { Database, Db, Tx } from '@/api/platform/database/types';
import { scheduleJobs, type JobHandler } from '@/api/platform/jobs/schedule';
import { writeInTurn } from '@/api/platform/plans/apply';
import type { Services } from '@/api/platform/services';
import { FUTURE_ALLOWANCE, type Point } from '@/domain/monitor/readings';
import { SECOND } from '@/domain/time';

import { BLOCK_SIZE } from './blocks';
import { merge, toColumns, within } from './columns';
import { editHistory } from './edit';
import { lockTails } from './lock';
import { deviceNoOf, slotOf, SLOTS_PER_DEVICE, type LockedDevice } from './series';

const CONVERT = 'readings.convert';
const ROWS_A_STEP = 4 * BLOCK_SIZE;
const CHANNELS_A_WRITE = 20;
/** Leaves time to start serving within ten seconds. */
const LONGEST_WAIT_AT_START = 8 * SECOND;
const LONGEST_WAIT_OF_A_READING = 0.2 * SECOND;
const OLD_TABLES = ['readings', 'summaries', 'unconverted_series'];

interface OldTables {
  readings: Point & { series: number };
}

function oldTables(db: Db): Kysely<OldTables> {
  return db as unknown as Kysely<OldTables>;
}

/** Moves a channel's newest rows, and returns how many there were. */
async function convertNewest(tx: Tx, device: LockedDevice, series: number): Promise<number> {
  const rows = await oldTables(tx.db)
    .selectFrom('readings')
    .select(['ts', 'value'])
    .where('series', '=', series)
    .orderBy('ts', 'desc')
    .limit(ROWS_A_STEP)
    .execute();
  const old = toColumns(rows.reverse());
  if (rows.length > 0) {
    // A reading that was sent again meanwhile could not be seen to be a duplicate. The first one stands.
    await editHistory(tx, device, slotOf(series), old.times, (stored, place) => merge(within(old, place), stored));
    await oldTables(tx.db)
      .deleteFrom('readings')
      .where('series', '=', series)
      .where('ts', '>=', old.times[0])
      .execute();
  }
  const progress =
    rows.length < ROWS_A_STEP
      ? tx.db.deleteFrom('unconverted_series').where('series', '=', series)
      : tx.db.updateTable('unconverted_series').set('before_ts', old.times[0]).where('series', '=', series);
  await progress.execute();
  return rows.length;
}

/** One short write, for the channels whose unconverted readings are the newest. Returns whether there were any. */
async function convertSome(tx: Tx): Promise<boolean> {
  const channels = await tx.db
    .selectFrom('unconverted_series')
    .selectAll()
    .orderBy('before_ts', 'desc')
    .limit(CHANNELS_A_WRITE)
    .execute();
  const devices = await lockTails(tx, channels);
  let moved = 0;
  for (const { device_id: deviceId, series } of channels) {
    const device = devices.get(deviceId);
    if (device) moved += await convertNewest(tx, device, series);
    else await tx.db.deleteFrom('unconverted_series').where('series', '=', series).execute();
    if (moved >= ROWS_A_STEP) break;
  }
  return channels.length > 0;
}

/** Rows that no listed channel accounts for are of a deleted device, or were written by a 0.1 process still running. */
async function clearUnlisted(tx: Tx): Promise<boolean> {
  const rows = await oldTables(tx.db)
    .selectFrom('readings')
    .select(['series', 'ts'])
    .orderBy('series')
    .orderBy('ts')
    .limit(ROWS_A_STEP)
    .execute();
  const last = rows.findLast(({ series }) => series === rows[0].series);
  if (!last) return false;
  if (!(await listChannels(tx, deviceNoOf(last.series))))
    await oldTables(tx.db)
      .deleteFrom('readings')
      .where('series', '=', last.series)
      .where('ts', '<=', last.ts)
      .execute();
  return true;
}

/** SQLite has one writer, so there even emptying a table must take turns with readings. */
async function deleteOldSummaries({ db, engine }: Tx): Promise<boolean> {
  const key = sql`series, width, start`;
  const some = sql`(${key}) in (select ${key} from summaries limit ${ROWS_A_STEP})`;
  const deletion = engine === 'sqlite' ? sql`delete from summaries where ${some}` : sql`truncate summaries`;
  return Boolean((await deletion.execute(db)).numAffectedRows);
}

/** Marks every slot that a device has ever used as wholly unconverted. Returns whether that added any. */
async function listChannels(tx: Tx, deviceNo?: number): Promise<boolean> {
  const { numAffectedRows } = await sql`
    insert into unconverted_series (series, device_id, timezone, before_ts)
    with recursive slots (device_id, no, timezone, slot) as (
      select devices.id, no, timezone, next_slot - 1 from devices join sites on sites.id = site_id
      where ${deviceNo === undefined ? sql`true` : sql`no = ${deviceNo}`}
      union all
      select device_id, no, timezone, slot - 1 from slots where slot > 0
    )
    select no * ${sql.lit(SLOTS_PER_DEVICE)} + slot, device_id, timezone, ${sql.lit(tx.now + FUTURE_ALLOWANCE)}
    from slots where slot >= 0
    on conflict (series) do update set timezone = excluded.timezone`.execute(tx.db);
  return Boolean(numAffectedRows);
}

/** A SQLite file that was too large to rewrite while readings were arriving is rewritten at the next start. */
async function giveBackSpaceAtStart(database: Database, log: Logger): Promise<void> {
  if (database.engine !== 'sqlite') return;
  await database
    .giveBackSpace(OLD_TABLES, LONGEST_WAIT_AT_START)
    .catch((error: unknown) => log.warn({ err: error }, 'Unused space could not be given back'));
}

/** Most databases are converted whole before the server answers its first call. The job does the rest. */
export async function beginConversion(database: Database, log: Logger): Promise<void> {
  const deadline = performance.now() + LONGEST_WAIT_AT_START;
  if (!(await oldTables(database.read).selectFrom('readings').select('ts').limit(1).executeTakeFirst()))
    return giveBackSpaceAtStart(database, log);
  log.info('Converting the readings of an earlier release, newest first');
  await database.write(async (tx) => {
    await scheduleJobs(tx, CONVERT, [{ key: 'all', due_at: tx.now }]);
    await listChannels(tx);
  });
  while (performance.now() < deadline && (await database.write(convertSome)));
}

export function readingConversion({ database, log }: Services): JobHandler {
  return {
    kind: CONVERT,
    batchSize: 1,
    async run(_jobs, signal) {
      const convert = async (tx: Tx): Promise<boolean> => (await convertSome(tx)) || clearUnlisted(tx);
      for (const stage of [convert, deleteOldSummaries]) {
        do signal.throwIfAborted();
        while (await writeInTurn(database, stage));
      }
      const isGivenBack = await database.giveBackSpace(OLD_TABLES, LONGEST_WAIT_OF_A_READING, signal);
      const space = isGivenBack
        ? 'Their old space has been given back.'
        : 'New ones will fill their old space. To give it back now, stop the server and run "lapwing compact".';
      log.info(`All readings are converted. ${space}`);
    },
  };
}
