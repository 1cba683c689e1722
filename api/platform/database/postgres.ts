import { randomUUID } from 'node:crypto';

import {
  CompiledQuery,
  Kysely,
  PostgresDialect,
  PostgresQueryCompiler,
  sql,
  type BinaryOperationNode,
  type PostgresPool,
} from 'kysely';
import { Pool, TypeOverrides, types, type ClientConfig } from 'pg';
import type { Logger } from 'pino';

import { SECOND } from '@/domain/time';

import { withListAsParameter } from './listParameter';
import { broadcastAs, postgresFanOut } from './postgresFanOut';
import { vacuumEmptied } from './postgresVacuum';
import { withPreparedReads } from './prepared';
import { readInTransaction } from './snapshot';
import type { BulkInsert, BulkValue, ChangeListener, Db, Engine, Reader, Writer } from './types';

const POOL_SIZE = 8;
/** Otherwise a machine that loses power in mid-write keeps its devices locked for two hours. */
const NOTICE_DEAD_CLIENT =
  'set tcp_keepalives_idle = 15; set tcp_keepalives_interval = 5; set tcp_keepalives_count = 3';

class Compiler extends PostgresQueryCompiler {
  protected override visitBinaryOperation(node: BinaryOperationNode): void {
    super.visitBinaryOperation(
      withListAsParameter(node, (operator, values) =>
        operator === 'in' ? ['=', sql`any(${values})`] : ['<>', sql`all(${values})`],
      ),
    );
  }
}

class Dialect extends PostgresDialect {
  override createQueryCompiler(): Compiler {
    return new Compiler();
  }
}

function openPool(connection: ClientConfig, log?: Logger): Pool {
  const numbers = new TypeOverrides();
  numbers.setTypeParser(types.builtins.INT8, Number);
  numbers.setTypeParser(types.builtins.NUMERIC, Number);
  const pool = new Pool({
    ...connection,
    types: numbers,
    max: POOL_SIZE,
    onConnect: (client) => client.query(NOTICE_DEAD_CLIENT),
  });
  // A dropped connection also fails the query that used it; unheard, its event would end the process.
  pool.on('connect', (client) => client.on('error', () => {}));
  pool.on('error', (error) => log?.warn(`An idle database connection was lost: ${error.message}`));
  return pool;
}

function connect(pool: PostgresPool): Db {
  return new Kysely({ dialect: new Dialect({ pool }) });
}

function connectionTo(url: string): ClientConfig {
  return {
    connectionString: url,
    connectionTimeoutMillis: 15 * SECOND,
    keepAlive: true,
    keepAliveInitialDelayMillis: 15 * SECOND,
  };
}

export function postgresReader(url: string): Db {
  return connect(openPool(connectionTo(url)));
}

async function bulkInsert(db: Db, { table, columns, onConflict = '' }: BulkInsert, values: BulkValue[]): Promise<void> {
  const names = Object.keys(columns).map((name) => `"${name}"`);
  const arrays: BulkValue[][] = names.map(() => []);
  values.forEach((value, index) => arrays[index % names.length].push(value));
  const casts = Object.values(columns).map((type, index) => `$${index + 1}::${type}[]`);
  await db.executeQuery(
    CompiledQuery.raw(
      `insert into "${table}" (${names.join()}) select * from unnest(${casts.join()}) ${onConflict}`,
      arrays,
    ),
  );
}

/** Every process hears of its changes as of another's, its own process too. */
export function postgresWriter(url: string): Writer {
  return {
    name: 'postgres',
    writer: connect(openPool(connectionTo(url))),
    bulkInsert,
    broadcast: broadcastAs(randomUUID()),
  };
}

export async function postgresEngine(url: string, log: Logger, onForeignChanges: ChangeListener): Promise<Engine> {
  const connection = connectionTo(url);
  const fanOut = await postgresFanOut(connection, log, onForeignChanges);
  // Two pools, so that a burst of writes cannot keep the map from loading.
  const read = connect(withPreparedReads(openPool(connection, log)));
  const writer = connect(openPool(connection, log));
  const reader: Reader = {
    read,
    snapshot: (work) => readInTransaction(read.transaction().setIsolationLevel('repeatable read'), work),
  };
  return {
    name: 'postgres',
    reader,
    inline: reader,
    writer,
    bulkInsert,
    giveBackSpace: (tables, _withinMs, signal) => vacuumEmptied(writer, tables, signal),
    broadcast: fanOut.broadcast,
    async close() {
      await Promise.all([fanOut.close(), read.destroy(), writer.destroy()]);
    },
  };
}
