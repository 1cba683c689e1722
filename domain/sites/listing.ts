import { STATUSES, type Status, type StatusCounts } from '../devices/status';
import { foldedSearchTest, foldText, sortByName } from '../search';
import type { Project, Site } from './schemas';
import { USES, type Use } from './uses';

export interface SiteView {
  order: 'worst' | 'name';
  sections: 'project' | 'location' | 'use' | 'none';
  /** An empty list lets every site through. */
  statuses: Status[];
  uses: Use[];
}

export const DEFAULT_SITE_VIEW: SiteView = { order: 'worst', sections: 'project', statuses: [], uses: [] };

export interface ListedSite {
  site: Site;
  /** Its project, or who shares it. */
  project: string;
  searchText: string;
}

export interface SiteSection {
  name: string;
  sites: Site[];
  devices: number;
}

const UNSORTED_TITLES = { project: 'No project', location: 'No location', use: '', none: '' };

/** What searching and sorting need of each site. It is worked out when sites change, not for each key that is typed. */
export function indexSites(sites: Iterable<Site>, projects: ReadonlyMap<string, Project>): ListedSite[] {
  return sortByName(sites).map((site) => {
    const project = site.shared_by ? `Shared by ${site.shared_by}` : (projects.get(site.project_id ?? '')?.name ?? '');
    return {
      site,
      project,
      searchText: foldText(`${site.name} ${site.location_label} ${project} ${site.external_id ?? ''}`),
    };
  });
}

/** 0 for an alarm, up to 4 for no devices at all. */
function rankOf(counts: StatusCounts): number {
  return counts.total === 0 ? STATUSES.length : STATUSES.findIndex((status) => counts[status] > 0);
}

/** Keeps the order among equals. */
export function worstFirst<Item>(items: readonly Item[], countsOf: (item: Item) => StatusCounts): Item[] {
  const ranks = Array.from({ length: STATUSES.length + 1 }, (): Item[] => []);
  for (const item of items) ranks[rankOf(countsOf(item))].push(item);
  return ([] as Item[]).concat(...ranks);
}

function sectionName({ site, project }: ListedSite, by: SiteView['sections']): string {
  if (by === 'project') return project;
  if (by === 'location') return site.location_label;
  return by === 'use' ? USES[site.use].label : '';
}

/** With the worst first, a section comes where its worst site would, so that no alarm hides at the end of the list. */
export function arrangeSites(
  index: readonly ListedSite[],
  search: string,
  view: SiteView,
  countsOf: (site: Site) => StatusCounts,
): SiteSection[] {
  const { order, statuses, uses } = view;
  const matches = foldedSearchTest(search);
  const shown = index.filter(
    ({ site, searchText }) =>
      (uses.length === 0 || uses.includes(site.use)) &&
      (statuses.length === 0 || statuses.some((status) => countsOf(site)[status] > 0)) &&
      matches(searchText),
  );
  const sections = new Map<string, SiteSection>();
  for (const listed of order === 'worst' ? worstFirst(shown, ({ site }) => countsOf(site)) : shown) {
    const name = sectionName(listed, view.sections);
    let section = sections.get(name);
    if (!section) sections.set(name, (section = { name, sites: [], devices: 0 }));
    section.sites.push(listed.site);
    section.devices += countsOf(listed.site).total;
  }
  const unsorted = sections.get('');
  sections.delete('');
  const byName = sortByName(sections.values());
  if (unsorted) byName.push({ ...unsorted, name: byName.length > 0 ? UNSORTED_TITLES[view.sections] : '' });
  return order === 'worst' ? worstFirst(byName, ({ sites }) => countsOf(sites[0])) : byName;
}
