import { clearTimeout, setTimeout } from 'node:timers';

import { CompiledQuery, type Driver } from 'kysely';

import { MINUTE } from '@/domain/time';

import { LineConnection } from './sqliteDriver';
import type { OpenLine } from './sqliteLines';
import type { Begin } from './sqliteProtocol';

/** About as long as a thread takes to start. */
const WAIT_BEFORE_GROWING_MS = 40;
const SPARE_LIFETIME = 5 * MINUTE;

/** Keeps one connection, and up to `most` while callers have to wait. The writer is a pool of one, and so a queue. */
export class SqlitePool implements Driver {
  private readonly idle: LineConnection[] = [];
  private readonly waiting: ((connection: LineConnection) => void)[] = [];
  private size = 0;
  private closed = false;

  constructor(
    private readonly openLine: OpenLine,
    private readonly begin: Begin,
    private readonly most: number,
  ) {}

  async init(): Promise<void> {
    this.open();
  }

  async acquireConnection(): Promise<LineConnection> {
    if (this.closed) throw new Error('The database is closed');
    if (this.idle.length > 0 || this.most === 1) return this.next();
    const patience = setTimeout(() => this.openSpare(), WAIT_BEFORE_GROWING_MS);
    return this.next().finally(() => clearTimeout(patience));
  }

  async releaseConnection(connection: LineConnection): Promise<void> {
    const take = this.waiting.shift();
    if (take) take(connection);
    else this.idle.push(connection);
  }

  async beginTransaction(connection: LineConnection): Promise<void> {
    connection.begin(this.begin);
  }

  async commitTransaction(connection: LineConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('commit'));
    connection.inTransaction = false;
  }

  async rollbackTransaction(connection: LineConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('rollback')).finally(() => {
      connection.inTransaction = false;
    });
  }

  async destroy(): Promise<void> {
    this.closed = true;
    while (this.size > 0) await this.closeOne();
  }

  private next(): Promise<LineConnection> {
    const connection = this.idle.pop();
    return connection ? Promise.resolve(connection) : new Promise((resolve) => this.waiting.push(resolve));
  }

  private open(): void {
    this.size++;
    void this.releaseConnection(new LineConnection(this.openLine));
  }

  private openSpare(): void {
    if (this.closed || this.size === this.most) return;
    this.open();
    setTimeout(() => this.closed || this.closeOne(), SPARE_LIFETIME).unref();
  }

  private async closeOne(): Promise<void> {
    this.size--;
    await (await this.next()).close();
  }
}
