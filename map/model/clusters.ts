import {
  encloses,
  grown,
  MAX_ZOOM,
  nearestCopy,
  overlapsAnyCopy,
  scaleAt,
  spanOf,
  type Box,
  type Point,
} from '@/domain/layers/mercator';

import { emptyTally, recount } from './tally';
import { extentOf, openingZoom, siteOf, type Cluster, type Member, type Site } from './features';

/** The least distance between markers, in pixels. Any closer, and they would touch. */
export const PIN_SPACING = 40;
const SITE_SPACING = 46;
/** From far off, so many pins in a site or so many sites would cover the map, so they are kept further apart. */
const CROWD = { spacing: 76, pins: 200, pinsUntilZoom: 17, sites: 500, sitesUntilZoom: 9 };

export interface ClusterRules {
  zoom: number;
  hideEmptySites: boolean;
  /** Opens every site, and packs its pins closely. */
  miniature: boolean;
}

export const MINIATURE_SIZE = 0.62;

/** A site of one device, such as a river station, is drawn as small as a pin. */
export function isPinSized(member: Member): boolean {
  return member.kind === 'device' || member.pins.length === 1 || !member.use;
}

export function spacingOf(member: Member, zoom: number, siteCount = 1): number {
  const crowded =
    member.kind === 'site'
      ? siteCount > CROWD.sites && zoom < CROWD.sitesUntilZoom
      : member.site.pins.length > CROWD.pins && zoom < CROWD.pinsUntilZoom;
  if (crowded) return CROWD.spacing;
  return isPinSized(member) ? PIN_SPACING : SITE_SPACING;
}

/** Whether no amount of zooming would part features that are this far apart. */
export function isOneSpot(apart: number): boolean {
  return apart * scaleAt(MAX_ZOOM - 1) < PIN_SPACING;
}

/**
 * The markers of one zoom level. A member joins the nearest cluster within its spacing, or starts one. Sites are placed
 * only when they come into view, and a change undoes only the cluster that it touches, so the work follows what is
 * on the screen and not the size of the estate.
 */
export class Clusters {
  readonly rules: ClusterRules;
  private readonly sites: ReadonlyMap<string, Site>;
  /** Every site in this box has been placed, or is among the unplaced. It spares a pass over them all at each pan. */
  private searched: Box | undefined;
  private readonly unplaced = new Set<Site>();
  private readonly open = new Set<Site>();
  private readonly cells = new Map<number, Cluster[]>();
  private readonly scale: number;
  /** Each cell is at least twice the widest spacing, so a search looks in four. */
  private readonly cellsAcross: number;

  constructor(sites: ReadonlyMap<string, Site>, rules: ClusterRules) {
    this.rules = rules;
    this.sites = sites;
    this.scale = scaleAt(rules.zoom) / (rules.miniature ? MINIATURE_SIZE : 1);
    this.cellsAcross = Math.max(1, Math.floor(this.scale / (2 * CROWD.spacing)));
  }

  /** The clusters in a box, and some just outside it. */
  near(box: Box): Set<Cluster> {
    const feeding = grown(box, CROWD.spacing / this.scale);
    if (!this.searched || !encloses(this.searched, feeding)) this.search(grown(feeding, spanOf(feeding) / 2));
    for (const site of this.unplaced) if (overlapsAnyCopy(extentOf(site), feeding)) this.place(site);
    const found = new Set<Cluster>();
    const across = this.cellsAcross;
    for (let column = Math.floor(box.left * across); column <= box.right * across; column++)
      for (let row = Math.floor(box.top * across); row <= box.bottom * across; row++)
        this.cells.get(this.cellKey(column, row))?.forEach((cluster) => found.add(cluster));
    return found;
  }

  /** Call when a member has come, gone, moved, or been hidden or shown. */
  unsettle(member: Member): void {
    this.dissolve(member.cluster);
    this.dissolve(siteOf(member).cluster);
    this.unplaced.add(siteOf(member));
  }

  forget(site: Site): void {
    this.dissolve(site.cluster);
    this.unplaced.delete(site);
    this.open.delete(site);
  }

  /** Frees the members for another level. */
  release(): void {
    for (const cell of this.cells.values())
      for (const { members } of cell) for (const member of members) member.cluster = undefined;
  }

  private search(box: Box): void {
    this.searched = box;
    this.sites.forEach((site) => {
      if (!site.cluster && overlapsAnyCopy(extentOf(site), box) && !this.open.has(site)) this.unplaced.add(site);
    });
  }

  private place(site: Site): void {
    const { zoom, hideEmptySites, miniature } = this.rules;
    if (site.tally.total > 0 && (miniature || zoom >= openingZoom(site))) {
      this.open.add(site);
      for (const pin of site.pins) if (pin.appearance && !pin.cluster) this.add(pin);
    } else {
      if (this.open.delete(site)) for (const pin of site.pins) this.dissolve(pin.cluster);
      if (!site.cluster && (site.tally.total > 0 || !hideEmptySites)) this.add(site);
    }
    this.unplaced.delete(site);
  }

  private add(member: Member): void {
    let nearest: Cluster | undefined;
    let squaredReach = (spacingOf(member, this.rules.zoom, this.sites.size) / this.scale) ** 2;
    const column = Math.round(member.x * this.cellsAcross) - 1;
    const row = Math.round(member.y * this.cellsAcross) - 1;
    for (let corner = 0; corner < 4; corner++) {
      for (const cluster of this.cells.get(this.cellKey(column + (corner & 1), row + (corner >> 1))) ?? NONE) {
        const squared = (nearestCopy(cluster.x, member.x) - member.x) ** 2 + (cluster.y - member.y) ** 2;
        if (squared >= squaredReach) continue;
        squaredReach = squared;
        nearest = cluster;
      }
    }
    if (nearest) nearest.spread = Math.max(nearest.spread, Math.sqrt(squaredReach));
    const cluster = nearest ?? this.start(member);
    cluster.members.push(member);
    member.cluster = cluster;
    if (member.kind === 'device') return recount(cluster.tally, member.appearance?.tally);
    recount(cluster.tally, member.tally);
    cluster.siteCount++;
  }

  private start({ x, y }: Point): Cluster {
    const cluster: Cluster = { x, y, members: [], tally: emptyTally(), siteCount: 0, spread: 0 };
    const key = this.cellOf(cluster);
    this.cells.set(key, [...(this.cells.get(key) ?? NONE), cluster]);
    return cluster;
  }

  private dissolve(cluster: Cluster | undefined): void {
    if (!cluster) return;
    const key = this.cellOf(cluster);
    const others = this.cells.get(key)?.filter((other) => other !== cluster);
    if (others?.length) this.cells.set(key, others);
    else this.cells.delete(key);
    for (const member of cluster.members) {
      member.cluster = undefined;
      this.unplaced.add(siteOf(member));
    }
  }

  private cellOf({ x, y }: Point): number {
    return this.cellKey(Math.floor(x * this.cellsAcross), Math.floor(y * this.cellsAcross));
  }

  /** Small integers are the quickest keys. Cells that share one are millions of pixels apart. */
  private cellKey(column: number, row: number): number {
    const wrapped = column - Math.floor(column / this.cellsAcross) * this.cellsAcross;
    return ((wrapped & 0x7fff) << 15) | (row & 0x7fff);
  }
}

const NONE: readonly Cluster[] = [];
