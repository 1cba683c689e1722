import { AssetGuard } from './assetGuard';
import { recordRevisions } from './revisions';
import type { Change, ChangeListener, Moment, Tx, Writer } from './types';

/** What a transaction needs of the server that it works for. */
export interface TransactionHost {
  moment(): Moment;
  afterCommit: Tx['afterCommit'];
  publish: ChangeListener;
}

export async function runTransaction<Result>(
  engine: Writer,
  { moment, afterCommit, publish }: TransactionHost,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  const changes: Change[] = [];
  let committing = false;
  const transaction = engine.writer.transaction().execute(async (db) => {
    const { now, writableSince } = moment();
    const guard = new AssetGuard();
    const tx: Tx = {
      db: db.withPlugin(guard.plugin),
      engine: engine.name,
      now,
      writableSince,
      announce(change) {
        if (change.ids) guard.noteAnnouncement(change.topic);
        if (change.ids?.length !== 0) changes.push(change);
      },
      afterCommit,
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
  publish(changes);
  return result;
}
