import { crc32 } from 'node:zlib';

import { LRUCache } from 'lru-cache';
import type { IPublishPacket } from 'mqtt-packet';

import { MINUTE } from '@/domain/time';

import type { MessageOutcome } from './connection';

function keyOf(sender: string, messageId: number | undefined): string {
  return `${messageId} ${sender}`;
}

/**
 * A sender that missed an acknowledgement sends the message again. Dated readings are known by their times; an undated
 * message is known here, so that one tip of a rain gauge is not counted twice.
 */
export class RecentMessages {
  private readonly recent = new LRUCache<string, { digest: string; outcome: Promise<MessageOutcome> }>({
    // With `max`, the cache would wipe all its room whenever its last entry is forgotten.
    maxSize: 20_000,
    sizeCalculation: () => 1,
    ttl: 10 * MINUTE,
  });

  storeOnce(sender: string, packet: IPublishPacket, store: () => Promise<MessageOutcome>): Promise<MessageOutcome> {
    if (packet.qos === 0) return store();
    const key = keyOf(sender, packet.messageId);
    const digest = `${crc32(packet.payload)} ${packet.topic}`;
    const earlier = packet.dup ? this.recent.get(key) : undefined;
    const outcome =
      earlier?.digest === digest ? earlier.outcome.then((first) => (first === 'refused' ? store() : first)) : store();
    this.recent.set(key, { digest, outcome });
    return outcome;
  }

  /** For a message that turns out to be dated, so that it takes no other's room. */
  forget(sender: string, messageId: number | undefined): void {
    this.recent.delete(keyOf(sender, messageId));
  }
}
