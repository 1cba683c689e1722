import { randomUUID } from 'node:crypto';

import { chunk } from 'es-toolkit';
import { sql } from 'kysely';
import { Client, type ClientConfig } from 'pg';
import type { Logger } from 'pino';

import { SECOND } from '@/domain/time';

import type { Change, ChangeListener, Db } from './types';

const CHANNEL = 'lapwing_changes';
/** A notification holds under 8,000 bytes. */
const IDS_PER_NOTIFICATION = 150;

export interface FanOut {
  broadcast(db: Db, changes: Change[]): Promise<void>;
  close(): Promise<void>;
}

export function broadcastAs(self: string): FanOut['broadcast'] {
  return async (db, changes) => {
    const payloads = changes
      .flatMap((change) =>
        change.ids ? chunk(change.ids, IDS_PER_NOTIFICATION).map((ids) => ({ ...change, ids })) : [change],
      )
      .map((change) => self + JSON.stringify(change));
    await sql`select pg_notify(${CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`.execute(db);
  };
}

/** Carries changes between the processes that share a database. */
export async function postgresFanOut(connection: ClientConfig, log: Logger, listener: ChangeListener): Promise<FanOut> {
  const self = randomUUID();
  let client: Client;
  let retry: NodeJS.Timeout | undefined;
  let wanted = false;

  async function listen(): Promise<void> {
    client = new Client(connection);
    client.on('error', (error) => log.warn(`The connection that hears other processes was lost: ${error.message}`));
    client.once('end', listenAgainSoon);
    client.on('notification', ({ payload = '' }) => {
      if (!payload.startsWith(self)) listener([JSON.parse(payload.slice(self.length)) as Change]);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    client.once('end', () => listener('lost'));
  }

  function listenAgainSoon(): void {
    clearTimeout(retry);
    if (wanted) retry = setTimeout(() => void listen().then(() => listener('lost'), listenAgainSoon), SECOND);
  }

  await listen();
  wanted = true;
  return {
    broadcast: broadcastAs(self),
    async close() {
      wanted = false;
      clearTimeout(retry);
      await client.end();
    },
  };
}
