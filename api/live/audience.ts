import type { WebSocket } from 'ws';

import type { Change } from '@/api/platform/database/types';
import type { Scope } from '@/api/platform/scope';
import type { Services } from '@/api/platform/services';
import {
  ESTATE_KINDS,
  LOW_DATA_SPACING_MS,
  type Changes,
  type EstateKind,
  type ServerMessage,
} from '@/domain/live/protocol';

import { loadEstate, type IdsByKind } from './estate';

/** A client that falls this far behind is dropped. It reconnects and loads afresh, which is less than it missed. */
const MAX_UNSENT_BYTES = 16 * 2 ** 20;
/** Past this many edits at once, as after an import, the compressed snapshot is the smaller download. */
const MOST_EDITS_IN_A_MESSAGE = 2000;

/** About 2,000 a second. Beyond what a phone can take in, routine values wait their turn and only the newest is sent. */
const MOST_VALUES_IN_A_MESSAGE = 200;

/** The sockets that see the same things. Their changes are read and written out once for all of them. */
export class Audience {
  readonly sockets = new Set<WebSocket>();
  private changed = new Map<EstateKind, Set<string>>();
  /** Changed ids that the audience may have no right to hear of, not even as removed. */
  private doubtful = new Set<string>();
  private stale = new Set<string>();
  private readonly heldBack = new Set<string>();
  private heldSince = performance.now();
  /** The ids that the audience sees in organisations of which it sees only a part. */
  private known = new Set<string>();
  private sharingOrgIds = new Set<string | null>();

  constructor(
    private readonly services: Services,
    private readonly scope: Scope,
    private readonly lowData: boolean,
  ) {}

  async learnWhatIsSeen(): Promise<void> {
    const { scope } = this;
    if (scope.site_ids === 'all' && scope.shared_site_ids.length === 0) return;
    const partlySeen = await loadEstate(this.services, scope.site_ids === 'all' ? { ...scope, site_ids: [] } : scope);
    this.known = new Set(ESTATE_KINDS.flatMap((kind) => partlySeen[kind].map(({ id }) => id)));
    this.sharingOrgIds = new Set(partlySeen.sites.map((site) => site.org_id));
  }

  note({ topic, org_id: orgId, ids }: Change): void {
    const isOwn = orgId === this.scope.org_id;
    if (!isOwn && !this.sharingOrgIds.has(orgId)) return;
    const kind = topic === 'statuses' ? 'states' : ESTATE_KINDS.find((name) => name === topic);
    if (!kind || !ids) return void (isOwn && this.stale.add(topic));
    const seesAll = isOwn && this.scope.site_ids === 'all';
    const relevant = seesAll || kind !== 'states' ? ids : ids.filter((id) => this.known.has(id));
    if (topic === 'states') return relevant.forEach((id) => this.heldBack.add(id));
    if (!seesAll) relevant.forEach((id) => this.doubtful.add(id));
    this.mark(kind, relevant);
    if (kind === 'devices') this.mark('states', relevant);
  }

  async flush(): Promise<void> {
    this.releaseValues();
    const { changed, doubtful, stale } = this;
    if (changed.size + stale.size === 0) return;
    [this.changed, this.doubtful, this.stale] = [new Map(), new Set(), new Set()];
    const wanted: IdsByKind = Object.fromEntries([...changed].map(([kind, ids]) => [kind, [...ids]]));
    if (
      [wanted.sites, wanted.areas, wanted.lines, wanted.devices].some(
        (ids) => ids && ids.length > MOST_EDITS_IN_A_MESSAGE,
      )
    )
      return this.reload();

    const loaded = await loadEstate(this.services, this.scope, wanted);
    const changes: Changes = { upserts: {}, removed: {}, stale: [...stale] };
    for (const [kind, ids] of changed) {
      const present = new Set(loaded[kind].map(({ id }) => id));
      const removed = [...ids].filter(
        (id) => kind !== 'states' && !present.has(id) && (!doubtful.has(id) || this.known.has(id)),
      );
      const crossed = [...ids].filter((id) => doubtful.has(id) && present.has(id) !== this.known.has(id));
      // A site or device that enters or leaves a partial view takes its alerts, groups and project with it.
      if (
        kind === 'devices'
          ? crossed.length > 0
          : kind === 'sites' && [...present, ...removed].some((id) => doubtful.has(id))
      ) {
        this.stale = new Set([...stale, ...this.stale]);
        return this.reload();
      }
      if (kind !== 'states') crossed.forEach((id) => (present.has(id) ? this.known.add(id) : this.known.delete(id)));
      if (present.size > 0) Object.assign(changes.upserts, { [kind]: loaded[kind] });
      if (removed.length > 0) changes.removed[kind] = removed;
    }
    if (stale.size + Object.keys({ ...changes.upserts, ...changes.removed }).length > 0) {
      this.send({ type: 'changes', now: this.services.now(), ...changes });
    }
  }

  send(message: ServerMessage): void {
    const bytes = Buffer.from(JSON.stringify(message));
    for (const socket of this.sockets) {
      if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
      else socket.send(bytes, { binary: false });
    }
  }

  private releaseValues(): void {
    if (this.lowData && performance.now() - this.heldSince < LOW_DATA_SPACING_MS) return;
    const longestHeld: string[] = [];
    for (const id of this.heldBack) {
      this.heldBack.delete(id);
      if (longestHeld.push(id) === MOST_VALUES_IN_A_MESSAGE && !this.lowData) break;
    }
    this.mark('states', longestHeld);
    this.heldSince = performance.now();
  }

  private async reload(): Promise<void> {
    await this.learnWhatIsSeen();
    this.send({ type: 'ready', now: this.services.now() });
  }

  private mark(kind: EstateKind, ids: string[]): void {
    if (ids.length === 0) return;
    const marked = this.changed.get(kind) ?? new Set();
    for (const id of ids) marked.add(id);
    this.changed.set(kind, marked);
  }
}
