import { ESTATE_KINDS, type Changes, type Estate, type EstateKind } from '@/domain/live/protocol';

export type Entity<Kind extends EstateKind> = Estate[Kind][number];
export type EstateMaps = { readonly [Kind in EstateKind]: ReadonlyMap<string, Entity<Kind>> };

/** What a queued write is expected to do, shown until the server has answered. */
export type Edit = {
  [Kind in EstateKind]: { kind: Kind; id: string } & (
    { create: Entity<Kind> } | { patch: Partial<Entity<Kind>> } | { remove: true }
  );
}[EstateKind];

/** The ids that changed, or `'all'` when the whole estate was replaced. */
export type ReplicaChange = Partial<Record<EstateKind, string[]>> | 'all';

type AnyEntity = { id: string; version?: number };
type Maps = Record<EstateKind, Map<string, AnyEntity>>;

function mapsOf(estate?: Estate): Maps {
  const entries = ESTATE_KINDS.map((kind) => [kind, new Map(estate?.[kind].map((entity) => [entity.id, entity]))]);
  return Object.fromEntries(entries) as Maps;
}

/**
 * The app's copy of the active organisation. It is kept outside Redux and changed in place, because copying 50,000
 * devices for each batch of readings would take longer than drawing them. Each entity is replaced, never changed.
 */
export class Replica {
  loaded = false;
  /** Counts the changes of each kind, for views to tell when to work again. */
  readonly revisions = Object.fromEntries(ESTATE_KINDS.map((kind) => [kind, 0])) as Record<EstateKind, number>;
  private shown = mapsOf();
  /** The server's version of each entity that an edit covers. */
  private covered = new Map<
    string,
    { kind: EstateKind; id: string; confirmed: AnyEntity | undefined; edits: Edit[] }
  >();
  private readonly listeners = new Set<(change: ReplicaChange) => void>();

  get maps(): EstateMaps {
    return this.shown as unknown as EstateMaps;
  }

  readonly subscribe = (listener: (change: ReplicaChange) => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Without an estate, empties the replica. */
  replace(estate?: Estate): void {
    this.loaded = estate !== undefined;
    this.shown = mapsOf(estate);
    if (!estate) this.covered.clear();
    for (const { kind, id } of this.covered.values()) this.confirm(kind, id, this.shown[kind].get(id));
    this.notify('all');
  }

  apply({ upserts, removed }: Pick<Changes, 'upserts' | 'removed'>): void {
    const change: ReplicaChange = {};
    for (const kind of ESTATE_KINDS) {
      const newer = ((upserts[kind] ?? []) as AnyEntity[]).filter(
        ({ id, version = 0 }) => version >= (this.shown[kind].get(id)?.version ?? 0),
      );
      const gone = removed[kind === 'states' ? 'devices' : kind] ?? [];
      for (const entity of newer) this.confirm(kind, entity.id, entity);
      for (const id of gone) this.confirm(kind, id, undefined);
      if (newer.length + gone.length > 0) change[kind] = newer.map(({ id }) => id).concat(gone);
    }
    this.notify(change);
  }

  /** Shows these edits over the server's data, in place of the edits shown before. */
  showEdits(edits: Edit[]): void {
    const touched = new Map([...this.covered].map(([key, entry]) => [key, { ...entry, edits: [] as Edit[] }]));
    for (const edit of edits) {
      const { kind, id } = edit;
      const entry = touched.get(kind + id) ?? { kind, id, confirmed: this.shown[kind].get(id), edits: [] };
      touched.set(kind + id, { ...entry, edits: [...entry.edits, edit] });
    }
    this.covered = new Map([...touched].filter(([, entry]) => entry.edits.length > 0));
    const change: ReplicaChange = {};
    for (const { kind, id, confirmed } of touched.values()) {
      this.confirm(kind, id, confirmed);
      (change[kind] ??= []).push(id);
    }
    this.notify(change);
  }

  /** The server's data alone, as it is kept for offline use. */
  confirmedEstate(): Estate {
    const entries = ESTATE_KINDS.map((kind) => {
      const entities = new Map<string, AnyEntity | undefined>(this.shown[kind]);
      for (const entry of this.covered.values()) if (entry.kind === kind) entities.set(entry.id, entry.confirmed);
      return [kind, [...entities.values()].filter(Boolean)];
    });
    return Object.fromEntries(entries) as Estate;
  }

  private confirm(kind: EstateKind, id: string, confirmed: AnyEntity | undefined): void {
    let shown = confirmed;
    const entry = this.covered.size > 0 ? this.covered.get(kind + id) : undefined;
    if (entry) entry.confirmed = confirmed;
    for (const edit of entry?.edits ?? []) {
      if ('create' in edit) shown ??= edit.create;
      else shown = 'patch' in edit && shown ? { ...shown, ...edit.patch } : undefined;
    }
    if (shown) this.shown[kind].set(id, shown);
    else this.shown[kind].delete(id);
  }

  private notify(change: ReplicaChange): void {
    const kinds = ESTATE_KINDS.filter((kind) => change === 'all' || change[kind]);
    for (const kind of kinds) this.revisions[kind]++;
    if (kinds.length > 0) this.listeners.forEach((listener) => listener(change));
  }
}

export const replica = new Replica();
