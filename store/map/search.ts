import { partition } from 'es-toolkit';

import { searchTest, sortByName } from '@/domain/search';
import type { MapTarget } from '@/map/protocol';

import type { EstateMaps } from '../estate/replica';

interface Match extends MapTarget {
  name: string;
}

/** Sorting more than this would hold up the first letter typed, for a list that nobody reads to its end. */
const MOST_SORTED = 2000;

/** Sites, then areas, then devices: first those found by name alone, then those found by their site, tags or id. */
export function searchEstate(
  { sites, areas, devices }: Pick<EstateMaps, 'sites' | 'areas' | 'devices'>,
  search: string,
): MapTarget[] {
  const matches = searchTest(search);
  const siteName = (siteId: string): string => sites.get(siteId)?.name ?? '';

  function find<Item extends { id: string; name: string; external_id: string | null }>(
    kind: MapTarget['kind'],
    items: Iterable<Item>,
    otherWords: (item: Item) => string,
  ): Match[][] {
    const found = [...items]
      .filter((item) => matches(`${item.name} ${item.external_id ?? ''} ${otherWords(item)}`))
      .map(({ id, name }) => ({ kind, id, name }));
    return partition(found, ({ name }) => matches(name)).map((part) =>
      part.length > MOST_SORTED ? part : sortByName(part),
    );
  }

  const mapped = [...devices.values()].filter((device) => !device.archived);
  const kinds = [
    find('site', sites.values(), (site) => site.location_label),
    find('area', areas.values(), (area) => `${area.purpose} ${siteName(area.site_id)}`),
    find('device', mapped, (device) => `${device.tags.join(' ')} ${siteName(device.site_id)}`),
  ];
  return [...kinds.flatMap(([byName]) => byName), ...kinds.flatMap(([, byOtherWords]) => byOtherWords)];
}
