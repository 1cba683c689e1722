/** Work is weighed in readings. Each lane has these limits for itself. */
const COMMIT_WEIGHT = 15_000;
const WAITING_WEIGHT = 400_000;
/** One message with a reading for each channel that a device can have. */
const LIGHT_SENDER = 250;
const LIGHT_ORG = 3000;

/** By what the sender, and else its organisation, had waiting when the message came. */
type Lane = 'light' | 'busyOrg' | 'heavySender';

export interface Load {
  senderKey: string;
  orgId: string | undefined;
  weight: number;
}

class Weights<Key> {
  private readonly weights = new Map<Key, number>();

  of(key: Key): number {
    return this.weights.get(key) ?? 0;
  }

  add(key: Key, weight: number): void {
    const sum = this.of(key) + weight;
    if (sum > 0) this.weights.set(key, sum);
    else this.weights.delete(key);
  }
}

/**
 * Messages waiting for a commit. Each lane has its own room, so a single reading passes other devices' backlogs
 * and other organisations' floods, and is not refused because of them. One sender's messages keep their order.
 */
export class FairQueue<Item extends Load> {
  private entries: { item: Item; lane: Lane }[] = [];
  private readonly senders = new Weights<string>();
  private readonly orgs = new Weights<string | undefined>();
  private readonly lanes = new Weights<Lane>();
  private lastBatchWasHeavy = false;

  get isEmpty(): boolean {
    return this.entries.length === 0;
  }

  /** What a sender has waiting counts twice against it, so it is refused before those who have sent less. */
  hasRoomFor(load: Load): boolean {
    return this.lanes.of(this.laneOf(load)) + this.senders.of(load.senderKey) < WAITING_WEIGHT;
  }

  push(item: Item): void {
    this.entries.push(this.enter(item, this.laneOf(item)));
  }

  /** For messages that were taken, and turned out to be too much work for that commit. */
  putBack(items: Item[]): void {
    this.entries.unshift(...items.map((item) => this.enter(item, 'heavySender')));
  }

  takeBatch(): Item[] {
    const batch: Item[] = [];
    const taken = new Weights<Lane>();
    const passedOver = new Set<string>();
    // A reading that has waited for one backlog does not wait for another in its own commit.
    const othersWait = this.lanes.of('light') + this.lanes.of('busyOrg') > 0;
    const restingLane = this.lastBatchWasHeavy && othersWait ? 'heavySender' : undefined;
    this.entries = this.entries.filter(({ item, lane }) => {
      const fits = taken.of(lane) === 0 || taken.of(lane) + item.weight <= COMMIT_WEIGHT;
      if (!fits || lane === restingLane || passedOver.has(item.senderKey)) {
        passedOver.add(item.senderKey);
        return true;
      }
      batch.push(item);
      taken.add(lane, item.weight);
      this.count(item, lane, -item.weight);
      return false;
    });
    this.lastBatchWasHeavy = taken.of('heavySender') > 0;
    return batch;
  }

  private laneOf({ senderKey, orgId, weight }: Load): Lane {
    if (this.senders.of(senderKey) + weight > LIGHT_SENDER) return 'heavySender';
    return this.orgs.of(orgId) > LIGHT_ORG ? 'busyOrg' : 'light';
  }

  private enter(item: Item, lane: Lane): { item: Item; lane: Lane } {
    this.count(item, lane, item.weight);
    return { item, lane };
  }

  private count({ senderKey, orgId }: Load, lane: Lane, weight: number): void {
    this.senders.add(senderKey, weight);
    this.orgs.add(orgId, weight);
    this.lanes.add(lane, weight);
  }
}
