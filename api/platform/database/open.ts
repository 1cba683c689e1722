import { mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { Logger } from 'pino';

import { ApiError } from '../http/errors';
import { StartupError } from '../startupError';
import { distributeReadings } from './citus';
import { watchContinuity } from './continuity';
import { databaseFault } from './faults';
import { requireRoomToUpgrade } from './freeSpace';
import { migrate } from './migrate';
import { IN_MEMORY, sqliteEngine } from './sqlite';
import { runTransaction } from './transaction';
import type { ChangeListener, Database, Engine, FollowUp, Moment } from './types';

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

  function moment(): Moment {
    const now = options.now();
    return { now, writableSince: continuity.since(now) };
  }

  async function againAfterDeadlock<Result>(write: () => Promise<Result>): Promise<Result> {
    for (let tries = 1; ; tries++) {
      try {
        const result = await write();
        lastWriteAt = performance.now();
        return result;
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
      let followUps: FollowUp[] = [];
      const afterCommit = (followUp: FollowUp): void => void followUps.push(followUp);
      const result = await againAfterDeadlock(() => {
        followUps = [];
        return runTransaction(engine, { moment, afterCommit, publish }, work);
      });
      for (const followUp of followUps) {
        await followUp(database).catch((error: unknown) => {
          if (error instanceof ApiError) throw error;
          options.log.warn({ err: error }, 'Work was left to a job');
        });
      }
      return result;
    },
    async lendTurn(write) {
      // Holding SQLite's one writer keeps this thread's writes in their queue meanwhile.
      const { result, changes } = await againAfterDeadlock(() =>
        engine.writer.connection().execute(() => write(moment())),
      );
      publish(changes);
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
