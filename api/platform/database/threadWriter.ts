import { noop } from 'es-toolkit';

import type { DatabaseLocation } from './open';
import { sqliteWriter } from './sqlite';
import { runTransaction } from './transaction';
import type { Change, ChangeListener, Committed, Moment, Tx } from './types';

/** Another thread's own connection, on which it writes in the turns that `Database.lendTurn` gives it. */
export interface ThreadWriter {
  /** What `work` asks to have done after the commit is left to its job. */
  write<Result>(moment: Moment, work: (tx: Tx) => Promise<Result>): Promise<Committed<Result>>;
  close(): Promise<void>;
}

export async function openThreadWriter(location: DatabaseLocation): Promise<ThreadWriter> {
  const engine =
    'url' in location ? (await import('./postgres')).postgresWriter(location.url) : sqliteWriter(location.file);
  return {
    async write(moment, work) {
      let changes: Change[] = [];
      const publish: ChangeListener = (announced) => {
        if (announced !== 'lost' && !engine.broadcast) changes = announced;
      };
      const result = await runTransaction(engine, { moment: () => moment, afterCommit: noop, publish }, work);
      return { result, changes };
    },
    close: () => engine.writer.destroy(),
  };
}
