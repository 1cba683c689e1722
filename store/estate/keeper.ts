import { packSnapshot, type Snapshot } from '@/domain/live/snapshot';
import { SECOND } from '@/domain/time';

import { writeCache, writeCacheInSlices, readCache, type Cached, type Owner } from '../storage/cache';
import { replica } from './replica';

const CACHE_KEY = 'estate';
/** A large estate costs more battery to store, so it is stored less often. */
const SPACING = 3 * SECOND;
const SPACING_A_DEVICE = 3;

/** The phone's stored copy of the replica. `asOf` tells when that was last current, or null if it never was. */
export class EstateKeeper {
  private timer?: ReturnType<typeof setTimeout>;
  private storing?: AbortController;

  constructor(
    private readonly owner: Owner,
    private readonly asOf: () => number | null,
  ) {}

  read(): Promise<Cached<Snapshot> | undefined> {
    return readCache(this.owner, CACHE_KEY);
  }

  /** In one go, for when the app or the replica may be gone in a moment. */
  keepNow(): void {
    const copy = this.freshCopy();
    if (copy) void writeCache(this.owner, CACHE_KEY, copy);
  }

  /** Without holding up the screen. */
  keepAfter(delay: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      const copy = this.freshCopy();
      if (copy) void writeCacheInSlices(this.owner, CACHE_KEY, copy, (this.storing = new AbortController()).signal);
    }, delay);
  }

  noteChange(): void {
    if (this.timer === undefined) this.keepAfter(SPACING + SPACING_A_DEVICE * replica.maps.devices.size);
  }

  cancel(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.storing?.abort();
  }

  /** An older copy that is half written must not land on top of this one. */
  private freshCopy(): Cached<Snapshot> | undefined {
    this.cancel();
    const asOf = this.asOf();
    return asOf === null ? undefined : { data: packSnapshot(replica.confirmedEstate(), asOf), asOf };
  }
}
