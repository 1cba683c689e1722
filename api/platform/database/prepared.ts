import { memoize } from 'es-toolkit';
import { sql, type PostgresPool, type PostgresPoolClient, type SelectQueryBuilder } from 'kysely';
import type { Pool } from 'pg';

import { hashSecret } from '../secrets';

const MARK = '/* prepared */';

/**
 * Lets PostgreSQL plan a read once for each connection, since planning takes longer than finding a few rows by their
 * key. Only for a query whose best plan is the same whatever its values.
 */
export function prepared<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
): SelectQueryBuilder<Schema, Table, Row> {
  return query.modifyEnd(sql.raw(MARK));
}

const nameOf = memoize(hashSecret);

export function withPreparedReads(pool: Pool): PostgresPool {
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): Promise<unknown> =>
        client.query({ text, values, name: text.endsWith(MARK) ? nameOf(text) : undefined });
      return { query: query as PostgresPoolClient['query'], release: client.release };
    },
  };
}
