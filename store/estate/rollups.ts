import type { DeviceProfile } from '@/domain/devices/schemas';
import { filterTest } from '@/domain/groups/filter';
import type { DeviceFilter } from '@/domain/groups/schemas';
import type { Area } from '@/domain/sites/schemas';

import { replica, type Replica } from './replica';
import { NO_AREA, RollupIndex } from './rollupIndex';
import { Tally, type Counted } from './tally';

export type Rollup = Pick<Tally, 'counts' | 'devices'> & { members: ReadonlySet<Counted> };

const EMPTY: Rollup = new Tally();

/** The devices and status counts of every site, area, project and group. Archived devices are in none. */
export class Rollups {
  /** Moves when a status, a membership or an entity changes, but not for a new value alone. */
  revision = 0;
  private built: RollupIndex | undefined;

  constructor(private readonly source: Replica) {
    source.subscribe((change) => {
      if (change === 'all') this.built = undefined;
      if (change === 'all' || !this.built || this.built.apply(change)) this.revision++;
    });
  }

  private get index(): RollupIndex {
    this.built ??= new RollupIndex(this.source.maps);
    return this.built;
  }

  /** By device id. */
  get counted(): ReadonlyMap<string, Counted> {
    return this.index.counted;
  }

  get unwell(): ReadonlySet<Counted> {
    return this.index.unwell;
  }

  site(id: string): Rollup {
    return this.index.bySite.get(id) ?? EMPTY;
  }

  project(id: string): Rollup {
    return this.index.byProject.get(id) ?? EMPTY;
  }

  group(id: string): Rollup {
    return this.index.group(id) ?? EMPTY;
  }

  /** Counted afresh, for the preview of a filter that is not saved yet. */
  passing(filter: DeviceFilter): Rollup {
    const [passes, tally] = [filterTest(filter), new Tally()];
    for (const entry of this.counted.values()) if (passes(entry.device, entry.site, entry)) tally.count(entry, 1);
    return tally;
  }

  area(id: string): Rollup {
    const area = this.source.maps.areas.get(id);
    return (area && this.index.placing(area.site_id).byArea.get(id)) ?? EMPTY;
  }

  outsideAreas(siteId: string): Rollup {
    return this.index.placing(siteId).byArea.get(NO_AREA) ?? EMPTY;
  }

  areasAt(siteId: string): Area[] {
    return [...(this.index.areasBySite.get(siteId) ?? [])];
  }

  hectaresAt(siteId: string): number {
    return this.index.areasBySite.has(siteId) ? this.index.hectaresAt(siteId) : 0;
  }

  /** The area of its own site that the device stands in. */
  areaOf({ id }: Pick<DeviceProfile, 'id'>): Area | undefined {
    const entry = this.index.counted.get(id);
    return entry && this.index.placing(entry.site.id).areaAt(entry);
  }
}

export const rollups = new Rollups(replica);
