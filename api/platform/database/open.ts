import { mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { Logger } from 'pino';

import { ApiError } from '../http/errors';
import { StartupError } from '../startupError';
import { AssetGuard } from './assetGuard';
import { distributeReadings } from './citus';
import { watchContinuity } from './continuity';
import { databaseFault } from './faults';
import { requireRoomToUpgrade } from './freeSpace';
import { migrate } from './migrate';
import { recordRevisions } from './revisions';
import { IN_MEMORY, sqliteEngine } from './sqlite';
import type { Change, ChangeListener, Database, Engine, FollowUp, Tx } from './types';

const DEADLOCK_TRIES = 5;

export type DatabaseLocation = { url: string } | { file: string };

export interface DatabaseOptions {
  log: Logger;
  now: () => number;
}

export function locationOf({ databaseUrl, dataDir }: { databaseUrl?: string; dataDir: string }): DatabaseLocation {
  if (databaseUrl) return { url: databaseUrl };
  return { file: dataDir === IN_MEMORY ? IN_MEMORY : join(dataDir, 'lapwing.sqlite') };
}

async function openEngine(
  location: DatabaseLocation,
  options: DatabaseOptions,
  publish: ChangeListener,
): Promise<Engine> {
  let engine: Engine | undefined;
  try {
    if ('url' in location) {
      engine = await (await import('./postgres')).postgresEngine(location.url, options.log, publish);
    } else {
      await mkdir(dirname(location.file), { recursive: true, mode: 0o700 });
      engine = sqliteEngine(location.file);
      await requireRoomToUpgrade(engine.writer, location.file);
    }
    await migrate(engine);
    if (engine.name === 'postgres') await distributeReadings(engine.writer);
    return engine;
  } catch (error) {
    await engine?.close();
    if (error instanceof StartupError) throw error;
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot open ${'url' in location ? 'the database in DATABASE_URL' : location.file}: ${message || code}.`,
    );
  }
}

export async function openDatabase(location: DatabaseLocation, options: DatabaseOptions): Promise<Database> {
  const listeners: ChangeListener[] = [];
  const publish: ChangeListener = (changes) => listeners.forEach((listener) => listener(changes));
  const engine = await openEngine(location, options, publish);
  const continuity = watchContinuity(options.now());
  let lastWriteAt = 0;

  async function writeOnce<Result>(work: (tx: Tx) => Promise<Result>, followUps: FollowUp[]): Promise<Result> {
    const changes: Change[] = [];
    let committing = false;
    const transaction = engine.writer.transaction().execute(async (db) => {
      const now = options.now();
      const guard = new AssetGuard();
      const tx: Tx = {
        db: db.withPlugin(guard.plugin),
        engine: engine.name,
        now,
        writableSince: continuity.since(now),
        announce(change) {
          if (change.ids) guard.noteAnnouncement(change.topic);
          if (change.ids?.length !== 0) changes.push(change);
        },
        afterCommit: (followUp) => void followUps.push(followUp),
        async bulkInsert(insert, values) {
          if (values.length === 0) return;
          guard.noteWrite(insert.table);
          await engine.bulkInsert(db, insert, values);
        },
      };
      const outcome = await work(tx);
      guard.check();
      await recordRevisions(tx, changes);
      if (changes.length > 0) await engine.broadcast?.(db, changes);
      committing = true;
      return outcome;
    });
    const result = await transaction.catch((error: unknown) => {
      // Only the answer may have been lost, and this process does not hear its own broadcasts.
      if (committing && changes.length > 0 && engine.broadcast) publish('lost');
      throw error;
    });
    lastWriteAt = performance.now();
    publish(changes);
    return result;
  }

  async function writeAgainAfterDeadlock<Result>(work: (tx: Tx) => Promise<Result>): Promise<[Result, FollowUp[]]> {
    for (let tries = 1; ; tries++) {
      const followUps: FollowUp[] = [];
      try {
        return [await writeOnce(work, followUps), followUps];
      } catch (error) {
        const fault = databaseFault(error);
        if (fault === 'unavailable') continuity.interrupt();
        if (fault !== 'deadlock' || tries === DEADLOCK_TRIES) throw error;
      }
    }
  }

  const database: Database = {
    engine: engine.name,
    ...engine.reader,
    inline: engine.inline,
    async write(work) {
      const [result, followUps] = await writeAgainAfterDeadlock(work);
      for (const followUp of followUps) {
        await followUp(database).catch((error: unknown) => {
          if (error instanceof ApiError) throw error;
          options.log.warn({ err: error }, 'Work was left to a job');
        });
      }
      return result;
    },
    lastWriteAt: () => lastWriteAt,
    onChanges: (listener) => void listeners.push(listener),
    noteOutage: continuity.interrupt,
    outages: continuity.interruptions,
    giveBackSpace: engine.giveBackSpace,
    close() {
      continuity.stop();
      return engine.close();
    },
  };
  return database;
}
