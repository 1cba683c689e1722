import { chunk } from 'es-toolkit';

import { DEVICE_TYPES } from '@/domain/devices/schemas';
import { byKey, foldText, nameKey, searchOfFolded, sortByName } from '@/domain/search';
import { projectNameOf } from '@/domain/sites/listing';

import { replica, type Entity, type EstateMaps, type Replica, type ReplicaChange } from './replica';

const FILED_AT_ONCE = 250;
/** Fewer than this are sorted sooner than they are picked out of the whole list. */
const FEW = 300;

export type ListedKind = 'sites' | 'devices';

interface Entry<Item> {
  item: Item;
  key: string;
  searchText: string;
}

/** Every site or device at one time, by name. */
export interface Listing<Item> {
  all: readonly Item[];
  find(search: string): readonly Item[];
  /** Puts some of them in order. */
  sort(some: readonly Item[]): Item[];
}

function listingOf<Item extends { name: string }>(entries: Entry<Item>[]): Listing<Item> {
  const all = entries.map(({ item }) => item);
  return {
    all,
    find: searchOfFolded(
      all,
      entries.map(({ searchText }) => searchText),
    ),
    sort(some) {
      if (some.length < FEW) return sortByName(some);
      const wanted = new Set(some);
      return all.filter((item) => wanted.has(item));
    },
  };
}

interface Filing<Kind extends ListedKind> {
  kind: Kind;
  /** What it belongs to, and is found by the name of. */
  parent: 'projects' | 'sites';
  parentOf(item: Entity<Kind>): string | null;
  wordsOf(item: Entity<Kind>, estate: EstateMaps): (string | null | undefined)[];
}

/** Keeps a listing current, so that no list or picker sorts the estate as it opens, nor folds it at every key. */
class Directory<Kind extends ListedKind> {
  private entries: Entry<Entity<Kind>>[] = [];
  /** The ids that have no entry yet, or all of them. */
  private unfiled: Set<string> | 'all' = 'all';
  private current: Listing<Entity<Kind>> | undefined;

  constructor(
    private readonly source: Replica,
    private readonly filing: Filing<Kind>,
  ) {
    source.subscribe((change) => this.follow(change));
  }

  /** The same object until one of them changes. */
  get listing(): Listing<Entity<Kind>> {
    if (this.current) return this.current;
    this.file([...this.waiting()]);
    this.current = listingOf(this.entries.sort(byKey));
    return this.current;
  }

  /** Does in steps, ahead of time, what the next `listing` would have to. */
  *prepare(): Generator<void> {
    for (const ids of chunk([...this.waiting()], FILED_AT_ONCE)) yield this.file(ids);
    void this.listing;
  }

  private waiting(): Set<string> {
    if (this.unfiled === 'all') this.unfiled = new Set(this.source.maps[this.filing.kind].keys());
    return this.unfiled;
  }

  private file(ids: string[]): void {
    const [{ maps }, waiting] = [this.source, this.waiting()];
    for (const id of ids) {
      const item = waiting.delete(id) && (maps[this.filing.kind].get(id) as Entity<Kind> | undefined);
      if (!item) continue;
      this.entries.push({
        item,
        key: nameKey(item.name),
        searchText: foldText(this.filing.wordsOf(item, maps).join(' ')),
      });
    }
  }

  private follow(change: ReplicaChange): void {
    const { kind, parent, parentOf } = this.filing;
    if (change !== 'all' && !change[kind] && !change[parent]) return;
    this.current = undefined;
    if (change === 'all') [this.entries, this.unfiled] = [[], 'all'];
    if (change === 'all' || this.unfiled === 'all') return;
    const [unfiled, parents] = [this.unfiled, new Set<string | null>(change[parent])];
    for (const id of change[kind] ?? []) unfiled.add(id);
    if (parents.size > 0) for (const { item } of this.entries) if (parents.has(parentOf(item))) unfiled.add(item.id);
    this.entries = this.entries.filter(({ item }) => !unfiled.has(item.id));
  }
}

export function directoriesOf(source: Replica): { [Kind in ListedKind]: Directory<Kind> } {
  return {
    sites: new Directory(source, {
      kind: 'sites',
      parent: 'projects',
      parentOf: (site) => site.project_id,
      wordsOf: (site, { projects }) => [
        site.name,
        site.location_label,
        projectNameOf(site, projects),
        site.external_id,
      ],
    }),
    devices: new Directory(source, {
      kind: 'devices',
      parent: 'sites',
      parentOf: (device) => device.site_id,
      wordsOf: ({ name, site_id: siteId, type, external_id: externalId, tags }, { sites }) => [
        name,
        sites.get(siteId)?.name,
        DEVICE_TYPES[type].label,
        externalId,
        ...tags,
      ],
    }),
  };
}

export const directories = directoriesOf(replica);
