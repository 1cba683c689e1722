import { randomUUID } from 'node:crypto';
import { memoize, once } from 'es-toolkit';

import { activityStep, formerSiteNames } from '@/api/places/activity';
import { ownSite } from '@/api/places/load';
import { timeZoneFinderFor } from '@/api/places/timeZones';
import type { Db } from '@/api/platform/database/types';
import type { Step } from '@/api/platform/plans/steps';
import { requireRoom } from '@/api/platform/quotas';
import { commonest } from '@/domain/commonest';
import type { Position } from '@/domain/devices/view';
import { NEAREST_SITE } from '@/domain/imports/calls';
import { nameKey, quoted, RowFault } from '@/domain/imports/cells';
import type { Entry } from '@/domain/imports/entries';
import { NEAREST_WITHIN_KM, siteNameOfFile } from '@/domain/imports/fields';
import { positionKey } from '@/domain/imports/match';
import { areNear, nearestFinder, sitePositionFor } from '@/domain/imports/places';
import { completeSite } from '@/domain/sites/defaults';
import type { Use } from '@/domain/sites/uses';

import type { ImportJob } from './plan';
import { upsertStep } from './upsert';

export interface SiteMatch {
  id: string;
  name: string;
}

type KnownSite = SiteMatch & Position & { external_id: string | null };

/** Finds the site of each device or area, and gathers those that have to be made. */
export class SiteDirectory {
  private readonly byKey = new Map<string, KnownSite[]>();
  private readonly proposed = new Map<string, SiteMatch>();
  /** Where the rows of each site that does not exist yet lie. */
  private readonly positions = new Map<SiteMatch, Position[]>();
  private readonly byFormerName = new Map<string, KnownSite | undefined>();
  private readonly renamed = new Map<SiteMatch, string>();
  /** With the uses of the templates of their devices. */
  readonly added = new Map<SiteMatch, Use[]>();

  static async open(db: Db, job: ImportJob): Promise<SiteDirectory> {
    const {
      scope,
      options: { site_id: siteId },
    } = job;
    const sites = await db
      .selectFrom('sites')
      .select(['id', 'name', 'external_id', 'lat', 'lon'])
      .where('org_id', '=', scope.org_id)
      .orderBy('id')
      .execute();
    return new SiteDirectory(
      job,
      sites,
      await formerSiteNames(db, scope.org_id),
      siteId && siteId !== NEAREST_SITE ? await ownSite(db, scope, siteId, 'site_id') : undefined,
    );
  }

  private constructor(
    private readonly job: ImportJob,
    private readonly sites: KnownSite[],
    formerNames: { site_id: string; name: string }[],
    private readonly chosen: SiteMatch | undefined,
  ) {
    for (const site of sites) {
      const key = nameKey(site.name);
      if (!this.byKey.get(key)?.push(site)) this.byKey.set(key, [site]);
    }
    for (const site of sites) {
      for (const key of [site.id, nameKey(site.external_id ?? site.id)])
        if (!this.byKey.has(key)) this.byKey.set(key, [site]);
    }
    for (const { site_id, name } of formerNames) this.byFormerName.set(nameKey(name), this.byKey.get(site_id)?.[0]);
  }

  private readonly nearestNamed = memoize((key: string) => nearestFinder(this.byKey.get(key) ?? []));
  private readonly nearestOfAll = once(() => nearestFinder(this.sites, NEAREST_WITHIN_KM));

  /** Every farm has a "fields.kml", and fields do not move: one that lies far away is another farm's. */
  private readonly siteOfFile = once((): SiteMatch | undefined => {
    const key = nameKey(siteNameOfFile(this.job.options.filename));
    const namesakes = this.byKey.get(key) ?? [this.byFormerName.get(key) ?? []].flat();
    const nearby = nearestFinder(namesakes, NEAREST_WITHIN_KM);
    for (const { position, shape } of this.job.file.entries) {
      const site = (position && nearby(position)) ?? (shape ? undefined : namesakes[0]);
      if (site) return site;
    }
  });

  private propose(name: string, entry: Entry): SiteMatch {
    // An export can hold two sites of one name, and tells them apart by position.
    const key = nameKey(name) + (entry.lapwing_id && entry.site_position ? positionKey(entry.site_position) : '');
    const site = this.proposed.get(key) ?? { id: randomUUID(), name };
    if (!this.proposed.has(key)) this.positions.set(site, []);
    this.proposed.set(key, site);
    const position = entry.site_position ?? entry.position;
    if (position) this.positions.get(site)?.push(position);
    return site;
  }

  /** A sheet keeps a site's old name. One that lies far away has only taken up that name. */
  private formerlyNamed(name: string, position: Position | undefined): SiteMatch | undefined {
    const site = this.byFormerName.get(nameKey(name));
    if (!site || (position && !areNear(site, position))) return undefined;
    this.renamed.set(site, name);
    return site;
  }

  nameOf(siteId: string): string | undefined {
    return this.byKey.get(siteId)?.[0].name;
  }

  isGuessed(entry: Entry): boolean {
    return !entry.site && !this.chosen;
  }

  notes(): string[] {
    return Array.from(this.renamed, ([site, name]) => `The site ${quoted(name)} is now called ${quoted(site.name)}.`);
  }

  /** Where the row would go. Undefined when it names several sites alike and has no position to choose by. */
  find(entry: Entry, occupantSiteId = ''): SiteMatch | undefined {
    const position = entry.site_position ?? entry.position;
    if (entry.site) {
      const namesakes = this.byKey.get(nameKey(entry.site));
      if (!namesakes) return this.formerlyNamed(entry.site, position) ?? this.propose(entry.site, entry);
      return namesakes.length === 1 ? namesakes[0] : position && this.nearestNamed(nameKey(entry.site))(position);
    }
    const { site_id: siteId, filename } = this.job.options;
    const nearest = siteId === NEAREST_SITE && position ? this.nearestOfAll()(position) : undefined;
    const occupant = this.byKey.get(occupantSiteId)?.[0];
    return this.chosen ?? occupant ?? nearest ?? this.siteOfFile() ?? this.propose(siteNameOfFile(filename), entry);
  }

  /** Where it does go, once every row has been through `find`. A thing is moved only to a site that was asked for. */
  settle(entry: Entry, found: SiteMatch | undefined, presentSiteId: string | undefined, use?: Use | null): SiteMatch {
    const present = this.byKey.get(presentSiteId ?? '')?.[0];
    if (present && (entry.site ? nameKey(entry.site) === nameKey(present.name) : !this.chosen)) return present;
    if (!found)
      throw new RowFault(`Several sites are named ${quoted(entry.site ?? '')}. Give the row a position, or rename one`);
    const positions = this.positions.get(found);
    if (positions?.length === 0) {
      throw new RowFault(
        entry.site
          ? `There is no site ${quoted(found.name)}, and no row gives a position for it. Add the site first`
          : 'It has no position and names no site. Choose a site for the import',
      );
    }
    if (positions && !this.added.has(found)) this.added.set(found, []);
    if (use) this.added.get(found)?.push(use);
    return found;
  }

  async steps(db: Db): Promise<Step[]> {
    const { scope, options } = this.job;
    await requireRoom(db, 'sites', scope.org_id, this.added.size);
    const placed = Array.from(this.added, ([site, uses]) => ({
      ...site,
      ...sitePositionFor(this.positions.get(site) ?? []),
      use: options.use ?? commonest(uses),
    }));
    const zoneAt = await timeZoneFinderFor(placed);
    const sites = placed.map((site) => completeSite({ ...site, org_id: scope.org_id, timezone: zoneAt(site) }));
    const activity = sites.map(({ id }) => ({ site_id: id, text: `created the site from ${options.filename}` }));
    return [upsertStep(this.job, 'sites', sites), activityStep(activity, scope)];
  }
}
