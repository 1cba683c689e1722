import { SenderRefusal, type MessageSender, type OutgoingMessage } from '@/api/platform/adapters';

/** Keeps its messages in a list in place of sending them. */
class RecordingSender implements MessageSender {
  readonly sent: OutgoingMessage[] = [];
  /** Messages to these addresses are refused. */
  readonly refusing = new Set<string>();
  /** These addresses are reported as gone for good. */
  readonly dead = new Set<string>();

  async send(message: OutgoingMessage): Promise<void> {
    if (this.refusing.has(message.to)) throw new SenderRefusal(`No credit left for ${message.to}`);
    if (this.dead.has(message.to)) throw new SenderRefusal('Unregistered', true);
    this.sent.push(message);
  }

  to(address: string): OutgoingMessage[] {
    return this.sent.filter(({ to }) => to === address);
  }
}

/** Give the result as a server's `adapters`. */
export function recordingSenders(): Record<'push' | 'sms' | 'voice', RecordingSender> {
  return { push: new RecordingSender(), sms: new RecordingSender(), voice: new RecordingSender() };
}
