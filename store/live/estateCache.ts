import { SECOND } from '@/domain/time';

import { replica } from '../estate/replica';
import { readCache, writeCache, writeCacheInSlices, type Cached, type Owner } from '../storage/cache';
import type { StoredEstate } from './replicator';

const CACHE_KEY = 'estate';
/** A large estate costs more battery to store, so it is stored less often. */
const SPACING = 3 * SECOND;
const SPACING_A_DEVICE = 3;

/** The phone's stored copy of the replica. */
export class EstateCache {
  private timer?: ReturnType<typeof setTimeout>;
  private writing?: AbortController;

  constructor(
    private readonly owner: Owner,
    private readonly current: () => StoredEstate | undefined,
  ) {}

  read(): Promise<Cached<StoredEstate> | undefined> {
    return readCache(this.owner, CACHE_KEY);
  }

  /** In one go, for when the app or the replica may be gone in a moment. */
  writeNow(): void {
    const copy = this.freshCopy();
    if (copy) void writeCache(this.owner, CACHE_KEY, copy);
  }

  /** Without holding up the screen. */
  writeAfter(delay: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      const copy = this.freshCopy();
      this.writing = new AbortController();
      if (copy) void writeCacheInSlices(this.owner, CACHE_KEY, copy, this.writing.signal);
    }, delay);
  }

  noteChange(): void {
    if (this.timer === undefined) this.writeAfter(SPACING + SPACING_A_DEVICE * replica.maps.devices.size);
  }

  cancel(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.writing?.abort();
  }

  /** An older copy that is half written must not land on top of this one. */
  private freshCopy(): Cached<StoredEstate> | undefined {
    this.cancel();
    const data = this.current();
    return data && { data, asOf: data.now };
  }
}
