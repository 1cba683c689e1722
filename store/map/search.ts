import { memoize } from 'es-toolkit';

import { foldedSearchTest, foldText, sortByName } from '@/domain/search';
import type { MapTarget } from '@/map/protocol';

import type { EstateMaps } from '../estate/replica';

interface Match extends MapTarget {
  name: string;
}

/** Sorting more than this would hold up the first letter typed, for a list that nobody reads to its end. */
const MOST_SORTED = 2000;

/** Sites, areas, lines, then devices: first those found by name alone, then those found by their site, tags or id. */
export function searchEstate(
  { sites, areas, lines, devices }: Pick<EstateMaps, 'sites' | 'areas' | 'lines' | 'devices'>,
  search: string,
): MapTarget[] {
  const matches = foldedSearchTest(search);
  const siteName = memoize((siteId?: string) => foldText(sites.get(siteId ?? '')?.name ?? ''));

  function find<Item extends { id: string; name: string; external_id?: string | null; site_id?: string }>(
    kind: MapTarget['kind'],
    items: Iterable<Item>,
    wordsOf: (item: Item) => string,
  ): Match[][] {
    function otherWords(item: Item): string {
      const own = item.external_id ? `${item.external_id} ${wordsOf(item)}` : wordsOf(item);
      return own ? `${foldText(own)} ${siteName(item.site_id)}` : siteName(item.site_id);
    }
    const [byName, byOtherWords]: Match[][] = [[], []];
    for (const item of items) {
      const name = foldText(item.name);
      const found = matches(name) ? byName : matches(name, otherWords(item)) && byOtherWords;
      if (found) found.push({ kind, id: item.id, name: item.name });
    }
    return [byName, byOtherWords].map((part) => (part.length > MOST_SORTED ? part : sortByName(part)));
  }

  const mapped = [...devices.values()].filter((device) => !device.archived);
  const kinds = [
    find('site', sites.values(), (site) => site.location_label),
    find('area', areas.values(), (area) => area.purpose),
    find('line', lines.values(), (line) => line.kind),
    find('device', mapped, (device) => device.tags.join(' ')),
  ];
  return ([] as Match[]).concat(...kinds.map(([byName]) => byName), ...kinds.map(([, byOtherWords]) => byOtherWords));
}
