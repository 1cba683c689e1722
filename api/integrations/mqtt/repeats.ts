import { crc32 } from 'node:zlib';

import { LRUCache } from 'lru-cache';
import type { IPublishPacket } from 'mqtt-packet';

import { MINUTE } from '@/domain/time';

import type { MessageOutcome } from './connection';

export interface Published extends Pick<IPublishPacket, 'qos' | 'dup' | 'messageId' | 'topic'> {
  text: string;
}

/** `dated` is a message that was taken, and need not be remembered. */
type Store = () => Promise<MessageOutcome | 'dated'>;

interface UnderWay {
  message: Published;
  outcome: Promise<MessageOutcome>;
}

function digestOf({ messageId, topic, text }: Published): string {
  return `${messageId} ${crc32(text)} ${topic}`;
}

/**
 * A sender that missed an acknowledgement sends the message again. Dated readings are known by their times; an undated
 * message is known here, so that one tip of a rain gauge is not counted twice.
 */
export class RecentMessages {
  private readonly underWay = new Map<string, UnderWay[]>();
  private readonly stored = new LRUCache<string, { digest: string; outcome: MessageOutcome }>({
    // Unlike `max`, a size sets no memory aside.
    maxSize: 20_000,
    sizeCalculation: () => 1,
    ttl: 10 * MINUTE,
  });

  storeOnce(sender: string, message: Published, store: Store): Promise<MessageOutcome> {
    const first = message.dup && message.qos > 0 ? this.outcomeOfFirst(sender, message) : undefined;
    const attempt = first?.then((outcome) => (outcome === 'refused' ? store() : outcome)) ?? store();
    const others = this.underWay.get(sender) ?? [];
    const entry: UnderWay = {
      message,
      outcome: attempt.then((outcome) => {
        others.splice(others.indexOf(entry), 1);
        if (others.length === 0) this.underWay.delete(sender);
        if (outcome === 'dated') return 'taken';
        if (message.qos > 0) this.stored.set(`${message.messageId} ${sender}`, { digest: digestOf(message), outcome });
        return outcome;
      }),
    };
    others.push(entry);
    this.underWay.set(sender, others);
    return entry.outcome;
  }

  private outcomeOfFirst(sender: string, repeat: Published): Promise<MessageOutcome> | undefined {
    const digest = digestOf(repeat);
    const waiting = this.underWay.get(sender)?.findLast(({ message }) => message.messageId === repeat.messageId);
    if (waiting) return digestOf(waiting.message) === digest ? waiting.outcome : undefined;
    const earlier = this.stored.get(`${repeat.messageId} ${sender}`);
    return earlier?.digest === digest ? Promise.resolve(earlier.outcome) : undefined;
  }
}
