import { partition } from 'es-toolkit';

import type { Change } from '@/api/platform/database/types';
import type { Scope } from '@/api/platform/scope';
import type { Services } from '@/api/platform/services';
import { ESTATE_KINDS, isAssetKind, type Changes, type EstateKind } from '@/domain/live/protocol';

import { currentCursor, editsSince } from './cursor';
import { KINDS_AT_SITES, loadEstate, type IdsByKind } from './estate';
import { RoutineValues, type Pace } from './routineValues';
import { sendToAll, type Subscriber } from './subscriber';

/** More edits at once, as after an import, would hold up the statuses behind them. The app fetches them instead. */
const MOST_EDITS_IN_A_MESSAGE = 2000;

/** The subscribers that see the same things. Their changes are read and written out once for all of them. */
export class SubscriberGroup {
  readonly subscribers = new Set<Subscriber>();
  private readonly values: RoutineValues;
  private cursor = '';
  private hasEdits = false;
  private changed = new Map<EstateKind, Set<string>>();
  /** Changed ids that the group may have no right to hear of, not even as removed. */
  private doubtful = new Set<string>();
  private stale = new Set<string>();
  /** The ids that the group sees in organisations of which it sees only a part. */
  private known = new Set<string>();
  private sharingOrgIds = new Set<string | null>();

  constructor(
    private readonly services: Services,
    private readonly scope: Scope,
    pace: Pace,
  ) {
    this.values = new RoutineValues(pace);
  }

  async learnWhatIsSeen(): Promise<void> {
    const { scope } = this;
    this.cursor = await this.services.database.inline.snapshot((db) => currentCursor(db, scope));
    if (scope.site_ids === 'all' && scope.shared_site_ids.length === 0) return;
    const partlySeen = await loadEstate(this.services, scope.site_ids === 'all' ? { ...scope, site_ids: [] } : scope);
    this.known = new Set(ESTATE_KINDS.flatMap((kind) => partlySeen[kind].map(({ id }) => id)));
    this.sharingOrgIds = new Set(partlySeen.sites.map((site) => site.org_id));
  }

  note({ topic, org_id: orgId, ids }: Change): void {
    const isOwn = orgId === this.scope.org_id;
    if (!isOwn && !this.sharingOrgIds.has(orgId)) return;
    if (ids && isAssetKind(topic)) this.hasEdits = true;
    else if (ids && topic === 'alerts') this.mark(topic, orgId, ids);
    else if (ids && topic === 'statuses') this.mark('states', orgId, this.seenAmong(orgId, ids));
    else if (ids && topic === 'states') this.seenAmong(orgId, ids).forEach((id) => this.values.waiting.add(id));
    else if (isOwn) this.stale.add(topic);
  }

  async flush(): Promise<void> {
    const cursorBefore = this.cursor;
    const changes = (await this.markEdits()) && (await this.loadChanges());
    const now = this.services.now();
    if (!changes) {
      await this.learnWhatIsSeen();
      sendToAll(this.subscribers, { type: 'ready', now });
    } else if (this.stale.size + Object.keys({ ...changes.upserts, ...changes.removed }).length > 0) {
      const cursor = this.cursor === cursorBefore ? undefined : this.cursor;
      sendToAll(this.subscribers, { type: 'changes', now, ...changes, stale: [...this.stale], cursor });
      this.stale = new Set();
    }
    const due = this.values.takeDue();
    const watchingAll = [...this.subscribers].filter(({ watchesAll }) => watchesAll);
    await this.sendStates(watchingAll, due);
    for (const subscriber of this.subscribers) await this.sendStates([subscriber], subscriber.takeOwnValues(due));
  }

  private seesAllOf(orgId: string | null): boolean {
    return orgId === this.scope.org_id && this.scope.site_ids === 'all';
  }

  private seenAmong(orgId: string | null, deviceIds: string[]): string[] {
    return this.seesAllOf(orgId) ? deviceIds : deviceIds.filter((id) => this.known.has(id));
  }

  private mark(kind: EstateKind, orgId: string | null, ids: string[]): void {
    if (ids.length === 0) return;
    const marked = this.changed.get(kind) ?? new Set();
    for (const id of ids) marked.add(id);
    this.changed.set(kind, marked);
    if (!this.seesAllOf(orgId)) for (const id of ids) this.doubtful.add(id);
    if (kind === 'devices') this.mark('states', orgId, ids);
  }

  /**
   * Takes the edits from the revisions, so that a cursor never passes one that another process has yet to announce.
   * False if they cannot be followed.
   */
  private async markEdits(): Promise<boolean> {
    if (!this.hasEdits) return true;
    this.hasEdits = false;
    const since = await this.services.database.inline.snapshot((db) => editsSince(db, this.scope, this.cursor));
    if (!since) return false;
    for (const { kind, org_id: orgId, ids } of since.edits) this.mark(kind, orgId, ids);
    this.cursor = since.cursor;
    return true;
  }

  /** Undefined if a message cannot tell of them, so that the subscribers must catch up by themselves. */
  private async loadChanges(): Promise<Pick<Changes, 'upserts' | 'removed'> | undefined> {
    const { changed, doubtful } = this;
    const changes: Pick<Changes, 'upserts' | 'removed'> = { upserts: {}, removed: {} };
    if (changed.size === 0) return changes;
    this.changed = new Map();
    this.doubtful = new Set();
    if (KINDS_AT_SITES.some((kind) => (changed.get(kind)?.size ?? 0) > MOST_EDITS_IN_A_MESSAGE)) return undefined;

    const wanted: IdsByKind = Object.fromEntries([...changed].map(([kind, ids]) => [kind, [...ids]]));
    const loaded = await loadEstate(this.services, this.scope, wanted);
    for (const [kind, ids] of changed) {
      const present = new Set(loaded[kind].map(({ id }) => id));
      if (present.size > 0) Object.assign(changes.upserts, { [kind]: loaded[kind] });
      if (kind === 'states') continue;
      const removed = [...ids].filter((id) => !present.has(id) && (!doubtful.has(id) || this.known.has(id)));
      const crossed = [...ids].filter((id) => doubtful.has(id) && present.has(id) !== this.known.has(id));
      // A site or device that enters or leaves a partial view takes its alerts, groups and project with it.
      if (kind === 'devices' && crossed.length > 0) return undefined;
      if (kind === 'sites' && [...present, ...removed].some((id) => doubtful.has(id))) return undefined;
      const [entered, left] = partition(crossed, (id) => present.has(id));
      for (const id of entered) this.known.add(id);
      for (const id of left) this.known.delete(id);
      if (removed.length > 0) changes.removed[kind] = removed;
    }
    return changes;
  }

  private async sendStates(subscribers: Subscriber[], deviceIds: string[]): Promise<void> {
    if (subscribers.length === 0 || deviceIds.length === 0) return;
    const { states } = await loadEstate(this.services, this.scope, { states: deviceIds });
    if (states.length === 0) return;
    sendToAll(subscribers, { type: 'changes', now: this.services.now(), upserts: { states }, removed: {}, stale: [] });
  }
}
