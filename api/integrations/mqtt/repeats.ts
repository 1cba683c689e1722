import { hash } from 'node:crypto';

import { LRUCache } from 'lru-cache';
import type { IPublishPacket } from 'mqtt-packet';

import type { DecodedMessage } from '@/domain/readings/decode';
import { MINUTE } from '@/domain/time';

import type { Fate } from './connection';

/**
 * A sender that missed an acknowledgement sends the message again. Dated readings are known by their times; an undated
 * message is known here, so that one tip of a rain gauge is not counted twice.
 */
export class RecentMessages {
  private readonly recent = new LRUCache<string, { digest: string; fate: Promise<Fate> }>({
    max: 20_000,
    ttl: 10 * MINUTE,
  });

  storeOnce(
    sender: string,
    packet: IPublishPacket,
    message: DecodedMessage,
    store: () => Promise<Fate>,
  ): Promise<Fate> {
    if (packet.qos === 0 || message.readings.every(({ ts }) => ts !== null)) return store();
    const key = `${packet.messageId} ${sender}`;
    const digest = hash('sha1', packet.payload, 'base64url') + packet.topic;
    const earlier = packet.dup ? this.recent.get(key) : undefined;
    const fate =
      earlier?.digest === digest ? earlier.fate.then((first) => (first === 'refused' ? store() : first)) : store();
    this.recent.set(key, { digest, fate });
    return fate;
  }
}
