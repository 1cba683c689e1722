import isEqual from 'fast-deep-equal';

import { ESTATE_KINDS, type Changes, type Estate, type EstateKind } from '@/domain/live/protocol';

import { applyEdit, type EditOf } from '../queue/edits';

const COMPARED_A_STEP = 500;

export type Entity<Kind extends EstateKind> = Estate[Kind][number];
export type EstateMaps = { readonly [Kind in EstateKind]: ReadonlyMap<string, Entity<Kind>> };

export type Edit = { [Kind in EstateKind]: { kind: Kind } & EditOf<Entity<Kind>> }[EstateKind];

/** The ids that changed, or `'all'` when the replica was filled or emptied. */
export type ReplicaChange = Partial<Record<EstateKind, string[]>> | 'all';

type AnyEntity = { id: string; version?: number };
type Maps = Record<EstateKind, Map<string, AnyEntity>>;

function mapsOf(estate?: Estate): Maps {
  const entries = ESTATE_KINDS.map((kind) => {
    const entities = new Map<string, AnyEntity>();
    for (const entity of estate?.[kind] ?? []) entities.set(entity.id, entity);
    return [kind, entities];
  });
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
  /** The devices whose states date from before the last catching up. */
  private readonly awaited = new Set<string>();
  private readonly listeners = new Set<(change: ReplicaChange) => void>();

  get maps(): EstateMaps {
    return this.shown as unknown as EstateMaps;
  }

  readonly subscribe = (listener: (change: ReplicaChange) => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Puts the replica's own objects into a new estate wherever they are equal, so that `replace` passes them over. */
  *reuseUnchanged(estate: Estate): Generator<void> {
    for (const kind of this.loaded ? ESTATE_KINDS : []) {
      const entities: AnyEntity[] = estate[kind];
      for (let index = 0; index < entities.length; index++) {
        const held = this.confirmed(kind, entities[index].id);
        if (held && isEqual(held, entities[index])) entities[index] = held;
        if (index % COMPARED_A_STEP === 0) yield;
      }
    }
  }

  /** Without an estate, empties the replica. */
  replace(estate?: Estate): void {
    this.awaited.clear();
    if (estate && this.loaded) return this.reconcile(estate);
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
        ({ id, version = 0 }) => version >= (this.shown[kind].get(id)?.version ?? 0) || this.awaited.has(id),
      );
      this.take(change, kind, newer, removed[kind === 'states' ? 'devices' : kind] ?? []);
    }
    for (const { id } of upserts.states ?? []) this.awaited.delete(id);
    this.notify(change);
  }

  /** The next state of each is taken whatever its version, in case the server's database has been put back. */
  awaitStates(deviceIds: string[]): void {
    for (const id of deviceIds) this.awaited.add(id);
  }

  awaitsState(deviceId: string): boolean {
    return this.awaited.has(deviceId);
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
      change[kind] ??= [];
      change[kind].push(id);
    }
    this.notify(change);
  }

  /** The server's data alone, as it is kept for offline use. */
  confirmedEstate(): Estate {
    return Object.fromEntries(ESTATE_KINDS.map((kind) => [kind, this.allConfirmed(kind)])) as Estate;
  }

  confirmedIds(kind: EstateKind): string[] {
    return this.allConfirmed(kind).map(({ id }) => id);
  }

  private allConfirmed(kind: EstateKind): AnyEntity[] {
    const shown = [...this.shown[kind].values()];
    const edited = [...this.covered.values()].filter((entry) => entry.kind === kind);
    if (edited.length === 0) return shown;
    const editedIds = new Set(edited.map(({ id }) => id));
    return shown.filter(({ id }) => !editedIds.has(id)).concat(edited.flatMap(({ confirmed }) => confirmed ?? []));
  }

  private confirmed(kind: EstateKind, id: string): AnyEntity | undefined {
    const entry = this.covered.size > 0 ? this.covered.get(kind + id) : undefined;
    return entry ? entry.confirmed : this.shown[kind].get(id);
  }

  /** When the estate is loaded again, little of it has changed. Only that is announced. */
  private reconcile(estate: Estate): void {
    const change: ReplicaChange = {};
    for (const kind of ESTATE_KINDS) {
      const entities: AnyEntity[] = estate[kind];
      this.take(
        change,
        kind,
        entities.filter((entity) => entity !== this.confirmed(kind, entity.id)),
        [],
      );
      const held = this.allConfirmed(kind);
      if (held.length === entities.length) continue;
      const staying = new Set(entities);
      this.take(
        change,
        kind,
        [],
        held.filter((entity) => !staying.has(entity)).map(({ id }) => id),
      );
    }
    this.notify(change);
  }

  private take(change: Exclude<ReplicaChange, 'all'>, kind: EstateKind, entities: AnyEntity[], gone: string[]): void {
    for (const entity of entities) this.confirm(kind, entity.id, entity);
    for (const id of gone) this.confirm(kind, id, undefined);
    if (entities.length + gone.length > 0)
      change[kind] = (change[kind] ?? []).concat(
        entities.map(({ id }) => id),
        gone,
      );
  }

  private confirm(kind: EstateKind, id: string, confirmed: AnyEntity | undefined): void {
    let shown = confirmed;
    const entry = this.covered.size > 0 ? this.covered.get(kind + id) : undefined;
    if (entry) entry.confirmed = confirmed;
    for (const edit of entry?.edits ?? []) shown = applyEdit<AnyEntity>(shown, edit);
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
