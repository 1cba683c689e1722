import type { TransactionBuilder } from 'kysely';

import type { Tables } from '@/api/tables';

import type { Db } from './types';

/** Answers without waiting for the commit, which can change nothing that was read. */
export function readInTransaction<Result>(
  transaction: TransactionBuilder<Tables>,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    transaction.execute((db) => work(db).then(resolve)).catch(reject);
  });
}
