import { STATUSES, type Status, type StatusCounts } from '../devices/status';
import { sortByName } from '../search';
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

export interface SiteSection {
  name: string;
  sites: Site[];
  devices: number;
}

const UNSORTED_TITLES = { project: 'No project', location: 'No location', use: '', none: '' };

type Projects = ReadonlyMap<string, Project>;

/** Its project, or who shares it. */
export function projectNameOf(site: Site, projects: Projects): string {
  return site.shared_by ? `Shared by ${site.shared_by}` : (projects.get(site.project_id ?? '')?.name ?? '');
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

function sectionName(site: Site, by: SiteView['sections'], projects: Projects): string {
  if (by === 'project') return projectNameOf(site, projects);
  if (by === 'location') return site.location_label;
  return by === 'use' ? USES[site.use].label : '';
}

/** With the worst first, a section comes where its worst site would, so that no alarm hides at the end of the list. */
export function arrangeSites(
  sitesByName: readonly Site[],
  projects: Projects,
  view: SiteView,
  countsOf: (site: Site) => StatusCounts,
): SiteSection[] {
  const { order, statuses, uses } = view;
  const shown = sitesByName
    .map((site) => ({ site, counts: countsOf(site) }))
    .filter(
      ({ site, counts }) =>
        (uses.length === 0 || uses.includes(site.use)) &&
        (statuses.length === 0 || statuses.some((status) => counts[status] > 0)),
    );
  const sections = new Map<string, SiteSection>();
  for (const { site, counts } of order === 'worst' ? worstFirst(shown, (listed) => listed.counts) : shown) {
    const name = sectionName(site, view.sections, projects);
    const section = sections.get(name) ?? { name, sites: [], devices: 0 };
    sections.set(name, section);
    section.sites.push(site);
    section.devices += counts.total;
  }
  const unsorted = sections.get('');
  sections.delete('');
  const byName = sortByName(sections.values());
  if (unsorted) byName.push({ ...unsorted, name: byName.length > 0 ? UNSORTED_TITLES[view.sections] : '' });
  return order === 'worst' ? worstFirst(byName, ({ sites }) => countsOf(sites[0])) : byName;
}
