import { memoize } from 'es-toolkit';

import type { Standing } from '@/domain/devices/status';
import { positionOf, type Position } from '@/domain/devices/view';
import { membershipTest, type DeviceTest } from '@/domain/groups/filter';
import { areaFinder, hectaresTogether } from '@/domain/sites/geometry';
import type { Area } from '@/domain/sites/schemas';

import type { EstateMaps, ReplicaChange } from './replica';
import { Tally, tallyIn, type Counted } from './tally';

const NEVER_HEARD: Standing = { status: 'offline', alert_level: 'ok' };
const COUNTED_FIELDS = ['status', 'alert_level', 'blind', 'device', 'site', 'lat', 'lon'] as const;
/** The key under which a site's devices that stand in no area are counted. */
export const NO_AREA = '';

interface Placing {
  areaAt(position: Position): Area | undefined;
  byArea: Map<string, Tally>;
}

/** The counts of one estate. A change costs only the devices it touches; areas and groups are counted once asked for. */
export class RollupIndex {
  readonly counted = new Map<string, Counted>();
  /** The devices that are not simply OK. */
  readonly unwell = new Set<Counted>();
  readonly bySite = new Map<string, Tally>();
  readonly byProject = new Map<string, Tally>();
  readonly areasBySite = new Map<string, Set<Area>>();
  readonly hectaresAt = memoize((siteId: string) => hectaresTogether([...(this.areasBySite.get(siteId) ?? [])]));
  private readonly areas = new Map<string, Area>();
  private readonly placings = new Map<string, Placing>();
  private readonly groups = new Map<string, { isMember: DeviceTest; tally: Tally }>();
  /** Devices whose site is missing, as while its deletion is pending. */
  private readonly siteless = new Set<string>();

  constructor(private readonly estate: EstateMaps) {
    for (const id of estate.areas.keys()) this.fileArea(id);
    for (const id of estate.devices.keys()) this.recount(id);
  }

  /** Tells whether anything but a value changed. */
  apply(change: Exclude<ReplicaChange, 'all'>): boolean {
    change.groups?.forEach((id) => this.groups.delete(id));
    change.areas?.forEach((id) => this.fileArea(id));
    const atSites = change.sites?.flatMap((id) => this.bySite.get(id)?.devices ?? []).map(({ id }) => id);
    let changed = Boolean(change.sites ?? change.areas ?? change.groups ?? change.projects);
    for (const ids of [atSites, atSites && [...this.siteless], change.devices, change.states]) {
      for (const id of ids ?? []) changed = this.recount(id) || changed;
    }
    return changed;
  }

  placing(siteId: string): Placing {
    let placing = this.placings.get(siteId);
    if (!placing) {
      placing = { areaAt: areaFinder([...(this.areasBySite.get(siteId) ?? [])]), byArea: new Map() };
      this.placings.set(siteId, placing);
      for (const entry of this.bySite.get(siteId)?.members ?? []) this.countInArea(entry, 1);
    }
    return placing;
  }

  group(id: string): Tally | undefined {
    const group = this.estate.groups.get(id);
    if (!group || this.groups.has(id)) return this.groups.get(id)?.tally;
    const [isMember, tally] = [membershipTest(group), new Tally()];
    const candidates = group.filter
      ? this.counted.values()
      : new Set(group.device_ids.map((picked) => this.counted.get(picked)));
    for (const entry of candidates) if (entry && isMember(entry.device, entry.site, entry)) tally.count(entry, 1);
    this.groups.set(id, { isMember, tally });
    return tally;
  }

  private fileArea(id: string): void {
    const [before, after] = [this.areas.get(id), this.estate.areas.get(id)];
    for (const area of [before, after]) if (area) this.hectaresAt.cache.delete(area.site_id);
    if (before) {
      this.areas.delete(id);
      this.areasBySite.get(before.site_id)?.delete(before);
      this.placings.delete(before.site_id);
    }
    if (after) {
      this.areas.set(id, after);
      this.areasBySite.set(after.site_id, (this.areasBySite.get(after.site_id) ?? new Set<Area>()).add(after));
      this.placings.delete(after.site_id);
    }
  }

  private recount(id: string): boolean {
    const [before, after] = [this.counted.get(id), this.entryOf(id)];
    if (before) before.state = after?.state;
    if (COUNTED_FIELDS.every((field) => before?.[field] === after?.[field])) return false;
    if (before) this.count(before, -1);
    if (after) this.count(after, 1);
    if (after) this.counted.set(id, after);
    else this.counted.delete(id);
    return true;
  }

  private entryOf(id: string): Counted | undefined {
    const device = this.estate.devices.get(id);
    this.siteless.delete(id);
    if (!device || device.archived) return undefined;
    const site = this.estate.sites.get(device.site_id);
    if (!site) return void this.siteless.add(id);
    const state = this.estate.states.get(id);
    const standing = state ?? NEVER_HEARD;
    const { lat, lon } = positionOf(device, state, site);
    return {
      device,
      site,
      state,
      blind: state?.blind,
      status: standing.status,
      alert_level: standing.alert_level,
      lat,
      lon,
    };
  }

  private count(entry: Counted, sign: 1 | -1): void {
    const { device, site } = entry;
    if (entry.status !== 'ok' || entry.alert_level !== 'ok' || entry.blind)
      this.unwell[sign === 1 ? 'add' : 'delete'](entry);
    tallyIn(this.bySite, site.id).count(entry, sign);
    if (site.project_id) tallyIn(this.byProject, site.project_id).count(entry, sign);
    this.countInArea(entry, sign);
    for (const { isMember, tally } of this.groups.values()) if (isMember(device, site, entry)) tally.count(entry, sign);
  }

  private countInArea(entry: Counted, sign: 1 | -1): void {
    const placing = this.placings.get(entry.site.id);
    if (placing) tallyIn(placing.byArea, placing.areaAt(entry)?.id ?? NO_AREA).count(entry, sign);
  }
}
