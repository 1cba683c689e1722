import { compact, isEqual } from 'es-toolkit';

import { project, type Box } from '@/domain/layers/mercator';

import type { AreaRow, Batch, MapTarget, PinRow, SiteRow } from '../protocol';
import { Clusters } from './clusters';
import { COUNTED_APPEARANCES, emptyTally, recount, type Tally } from './tally';
import {
  areaContains,
  areaFrom,
  areaOf,
  lineFrom,
  type Area,
  type Cluster,
  type Feature,
  type Label,
  type Line,
  type Pin,
  type Site,
} from './features';

/** Clusters are made for each quarter of a zoom level, so that pins part as soon as they have room. */
const STEPS_IN_A_ZOOM = 4;

/** All that the app has sent, with the counts of sites and clusters kept up as each pin changes. */
export class World {
  readonly sites = new Map<string, Site>();
  readonly areas = new Map<string, Area>();
  readonly lines = new Map<string, Line>();
  readonly labels = new Map<string, Label>();
  private readonly slots: (Pin | undefined)[] = [];
  private pinsById: Map<string, Pin> | undefined;
  private hideEmptySites = false;
  private clusters: Clusters | undefined;

  /** Indexed at the first need, which drawing and changes of status never have. */
  get pins(): ReadonlyMap<string, Pin> {
    this.pinsById ??= new Map(compact(this.slots).map((pin) => [pin.id, pin]));
    return this.pinsById;
  }

  /** False when every marker and label keeps its place, and only appearances may differ. */
  apply({ appearances, ...others }: Batch): boolean {
    const { reset, hideEmptySites, sites, areas, lines, pins, hidden, labels, removed } = others;
    let rearranged = Object.keys(others).length > 0;
    if (reset) {
      for (const features of [this.sites, this.areas, this.lines, this.labels]) features.clear();
      this.slots.length = 0;
      this.clusters = undefined;
      this.pinsById = undefined;
    }
    // The next drawing would start afresh anyway. Doing so now spares unsettling the clusters pin by pin.
    if (hideEmptySites === !this.hideEmptySites) {
      this.hideEmptySites = hideEmptySites;
      this.clusters?.release();
      this.clusters = undefined;
    }
    sites?.forEach((row) => this.putSite(row));
    areas?.forEach((row) => this.putArea(row));
    lines?.forEach((row) => this.lines.set(row.id, lineFrom(row)));
    for (const [siteId, rows] of pins ?? []) {
      const site = this.sites.get(siteId);
      if (site) for (const row of rows) this.putPin(site, row);
    }
    for (const row of appearances ?? []) {
      const pin = this.slots[row[0]];
      if (!pin) continue;
      rearranged ||= !pin.appearance;
      this.setAppearance(pin, COUNTED_APPEARANCES[row[1]], row[2]);
    }
    for (const slot of hidden ?? []) {
      const pin = this.slots[slot];
      if (pin) this.setAppearance(pin, undefined, null);
    }
    labels?.forEach(([id, name, text, stale, level]) => this.labels.set(id, { name, text, stale, level }));
    removed?.forEach((target) => this.remove(this.find(target)));
    return rearranged;
  }

  find({ kind, id }: MapTarget): Feature | undefined {
    return (kind === 'device' ? this.pins : this[`${kind}s`]).get(id);
  }

  clustersNear(box: Box, zoom: number, miniature = false): Set<Cluster> {
    const step = Math.floor(zoom * STEPS_IN_A_ZOOM + 1e-6) / STEPS_IN_A_ZOOM;
    const rules = { zoom: step, hideEmptySites: this.hideEmptySites, miniature };
    if (!this.clusters || !isEqual(rules, this.clusters.rules)) {
      this.clusters?.release();
      this.clusters = new Clusters(this.sites, rules);
    }
    return this.clusters.near(box);
  }

  isShown(site: Site): boolean {
    return !this.hideEmptySites || site.tally.total > 0;
  }

  /** What a view of everything takes in: under a device filter the pins that pass, else the sites and their areas. */
  everything(): Feature[] {
    if (this.hideEmptySites) return compact(this.slots).filter(({ appearance }) => appearance);
    // A creek can run far beyond its site, so lines count only where there is nothing else.
    const places = [...this.sites.values(), ...this.areas.values()];
    return places.length > 0 ? places : [...this.lines.values()];
  }

  pinsIn(area: Area): Iterable<Pin> {
    const site = this.sites.get(area.site_id);
    if (!site) return [];
    site.pinsByArea ??= new Map();
    const pins =
      site.pinsByArea.get(area) ?? new Set(site.pins.filter((pin) => areaContains(area, pin) && areaOf(pin) === area));
    site.pinsByArea.set(area, pins);
    return pins;
  }

  tallyOf(area: Area): Tally {
    const tally = emptyTally();
    for (const { appearance } of this.pinsIn(area)) recount(tally, appearance?.tally);
    return tally;
  }

  private putSite([id, lat, lon, name, use]: SiteRow): void {
    const { x, y } = project(lat, lon);
    const known = this.sites.get(id);
    const site: Site = known
      ? Object.assign(known, { x, y, name, use })
      : {
          kind: 'site',
          id,
          x,
          y,
          name,
          use,
          pins: [],
          areas: [],
          tally: emptyTally(),
          extent: undefined,
          pinsByArea: undefined,
          cluster: undefined,
        };
    this.sites.set(id, site);
    this.reshaped(site);
  }

  private putArea(row: AreaRow): void {
    this.remove(this.areas.get(row.id));
    const area = areaFrom(row);
    const site = this.sites.get(area.site_id);
    this.areas.set(area.id, area);
    if (site?.areas.push(area)) this.redivided(site);
  }

  private putPin(site: Site, [slot, appearance, measure, lat, lon, icon, id]: PinRow): void {
    // Growing without gaps keeps the list a plain array, in whatever order the pins come.
    while (this.slots.length <= slot) this.slots.push(undefined);
    this.remove(this.slots[slot]);
    const { x, y } = project(lat, lon);
    const pin: Pin = {
      kind: 'device',
      id,
      slot,
      x,
      y,
      site,
      place: site.pins.length,
      icon,
      appearance: undefined,
      measure: null,
      cluster: undefined,
    };
    this.slots[slot] = pin;
    this.pinsById?.set(id, pin);
    site.pins.push(pin);
    const area = site.pinsByArea && areaOf(pin);
    if (area) site.pinsByArea?.get(area)?.add(pin);
    this.setAppearance(pin, COUNTED_APPEARANCES[appearance], measure);
    this.reshaped(site);
  }

  private setAppearance(pin: Pin, appearance: Pin['appearance'], measure: number | null): void {
    if (!appearance !== !pin.appearance) this.clusters?.unsettle(pin);
    const cluster = pin.cluster ?? pin.site.cluster;
    recount(pin.site.tally, appearance?.tally, pin.appearance?.tally);
    if (cluster) recount(cluster.tally, appearance?.tally, pin.appearance?.tally);
    pin.appearance = appearance;
    pin.measure = measure;
  }

  private remove(feature: Feature | undefined): void {
    if (feature?.kind === 'device') {
      this.setAppearance(feature, undefined, null);
      this.slots[feature.slot] = undefined;
      this.pinsById?.delete(feature.id);
      const { pins } = feature.site;
      pins[feature.place] = Object.assign(pins[pins.length - 1], { place: feature.place });
      pins.pop();
      feature.site.pinsByArea?.forEach((pins) => pins.delete(feature));
      this.reshaped(feature.site);
    } else if (feature?.kind === 'area') {
      const site = this.sites.get(feature.site_id);
      this.areas.delete(feature.id);
      if (site?.areas.splice(site.areas.indexOf(feature), 1)) this.redivided(site);
    } else if (feature?.kind === 'line') {
      this.lines.delete(feature.id);
    } else if (feature) {
      [...feature.pins, ...feature.areas].forEach((part) => this.remove(part));
      this.sites.delete(feature.id);
      this.clusters?.forget(feature);
    }
  }

  private redivided(site: Site): void {
    site.pinsByArea = undefined;
    this.reshaped(site);
  }

  private reshaped(site: Site): void {
    site.extent = undefined;
    this.clusters?.unsettle(site);
  }
}
