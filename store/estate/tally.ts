import type { DeviceProfile, DeviceState } from '@/domain/devices/schemas';
import { addToCounts, countStatuses, type Standing, type StatusCounts } from '@/domain/devices/status';
import type { Position } from '@/domain/devices/view';
import type { Site } from '@/domain/sites/schemas';

/** A device as it was last counted. */
export interface Counted extends Standing, Position {
  device: DeviceProfile;
  site: Site;
  blind: boolean | undefined;
  /** Kept current, so that a pass over every device need look nothing up. */
  state: DeviceState | undefined;
}

/** Some devices and their counts. What it hands out stays the same object until it changes, as React needs. */
export class Tally {
  readonly members = new Set<Counted>();
  private readonly running = countStatuses([]);
  private shownCounts: StatusCounts | undefined;
  private shownDevices: DeviceProfile[] | undefined;

  get counts(): StatusCounts {
    this.shownCounts ??= { ...this.running };
    return this.shownCounts;
  }

  get devices(): readonly DeviceProfile[] {
    this.shownDevices ??= Array.from(this.members, ({ device }) => device);
    return this.shownDevices;
  }

  count(entry: Counted, sign: 1 | -1): void {
    if (sign === 1) this.members.add(entry);
    else this.members.delete(entry);
    addToCounts(this.running, entry, sign);
    this.shownCounts = undefined;
    this.shownDevices = undefined;
  }
}

export function tallyIn(tallies: Map<string, Tally>, key: string): Tally {
  let tally = tallies.get(key);
  if (!tally) {
    tally = new Tally();
    tallies.set(key, tally);
  }
  return tally;
}
