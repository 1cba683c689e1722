import { retry } from 'es-toolkit';

import type { Call, QueryInputOf, ResponseOf } from '@/domain/call';
import { getChanges, listStates } from '@/domain/live/catchUp';
import { ASSET_KINDS, type Changes } from '@/domain/live/protocol';
import { getSnapshot, packSnapshot, unpackSnapshot, type Snapshot } from '@/domain/live/snapshot';
import { MINUTE, SECOND } from '@/domain/time';

import type { Replica } from '../estate/replica';
import { runInSlices } from '../timeSlicing';
import { applyCatchUp } from './applyCatchUp';

/** About three seconds of a weak signal, which is as long as a status may have to wait behind them. */
const VALUES_IN_A_PAGE = 500;
/** Covers values that were still being committed or gathered, and the clocks of several servers. */
const VALUES_OVERLAP = MINUTE;
const VALUES_RETRY_DELAY = 5 * SECOND;

/** Without a cursor, as release 0.1 stored it, it is shown until the snapshot has been loaded. */
export type StoredEstate = Snapshot & { values_as_of?: number };

export type Get = <C extends Call>(call: C, query: QueryInputOf<C>, signal: AbortSignal) => Promise<ResponseOf<C>>;

export interface CaughtUp {
  hasAllValues: boolean;
  /** The devices that have become OK, whose values have yet to come. */
  recoveredIds: string[];
}

function stopIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('A newer request has taken its place');
}

/** Fills a replica from the server's answers and the socket's messages, and knows how far it has come. */
export class Replicator {
  /** When statuses and alerts were last known to be current, by the server's clock. */
  asOf: number | null = null;
  /** The same for every device's values. */
  valuesAsOf = 0;
  private cursor?: string;
  /** Messages that arrive while an answer is on its way, and are applied on top of it. */
  private early?: Changes[];

  constructor(
    private readonly replica: Replica,
    private readonly get: Get,
  ) {}

  restore({ values_as_of: valuesAsOf = 0, ...snapshot }: StoredEstate, asOf: number): void {
    const estate = unpackSnapshot(snapshot);
    this.asOf = asOf;
    this.valuesAsOf = valuesAsOf;
    this.cursor = snapshot.cursor;
    this.replica.replace(estate);
  }

  toStored(): StoredEstate | undefined {
    if (this.asOf === null) return undefined;
    const snapshot = packSnapshot(this.replica.confirmedEstate(), this.asOf);
    return { ...snapshot, cursor: this.cursor, values_as_of: this.valuesAsOf };
  }

  /** Call it whenever the socket says `ready`. Afterwards all but the values is current. */
  async catchUp(signal: AbortSignal, restoring?: Promise<void>): Promise<CaughtUp> {
    const early: Changes[] = [];
    this.early = early;
    await restoring;
    const caughtUp = (await this.loadChanges(signal)) ?? (await this.loadSnapshot(signal));
    stopIfAborted(signal);
    this.early = undefined;
    for (const message of early) this.take(message);
    return caughtUp;
  }

  /** A replica that `isLive` shows the message at once, even while it is catching up. */
  take(message: Changes, isLive = false): void {
    if (this.early) this.early.push(message);
    else this.cursor = message.cursor ?? this.cursor;
    if (isLive || !this.early) this.replica.apply(message);
  }

  /** Fails only when it is aborted. */
  async loadValues(signal: AbortSignal): Promise<void> {
    const startedAsOf = this.asOf ?? 0;
    const query = { since: Math.max(0, this.valuesAsOf - VALUES_OVERLAP), limit: VALUES_IN_A_PAGE };
    let cursor: string | undefined;
    do {
      const pageQuery = { ...query, cursor };
      const page = await retry(() => this.get(listStates, pageQuery, signal), { delay: VALUES_RETRY_DELAY, signal });
      stopIfAborted(signal);
      // A device may have been deleted while the page was on its way.
      const states = page.items.filter(({ id }) => this.replica.maps.states.has(id));
      this.replica.apply({ upserts: { states }, removed: {} });
      cursor = page.next_cursor ?? undefined;
    } while (cursor);
    this.valuesAsOf = startedAsOf;
  }

  /** Undefined if only the snapshot will do. */
  private async loadChanges(signal: AbortSignal): Promise<CaughtUp | undefined> {
    if (!this.cursor) return undefined;
    const answer = await this.get(getChanges, { cursor: this.cursor }, signal);
    stopIfAborted(signal);
    if (answer.reload) return undefined;
    const recoveredIds = applyCatchUp(this.replica, answer);
    const countsDiffer = ASSET_KINDS.some(
      (kind) => kind in answer.counts && answer.counts[kind] !== this.replica.confirmedIds(kind).length,
    );
    if (countsDiffer) return undefined;
    // After the server's clock was set back, newer values bear earlier times.
    if (answer.now < this.valuesAsOf) this.valuesAsOf = 0;
    this.asOf = answer.now;
    this.cursor = answer.cursor;
    return { hasAllValues: false, recoveredIds };
  }

  private async loadSnapshot(signal: AbortSignal): Promise<CaughtUp> {
    const snapshot = await this.get(getSnapshot, undefined, signal);
    const estate = unpackSnapshot(snapshot);
    await runInSlices(this.replica.reuseUnchanged(estate), signal);
    stopIfAborted(signal);
    this.asOf = snapshot.now;
    this.valuesAsOf = snapshot.now;
    this.cursor = snapshot.cursor;
    this.replica.replace(estate);
    return { hasAllValues: true, recoveredIds: [] };
  }
}
