import { setImmediate } from 'node:timers';

const FEWEST_IN_A_TURN = 12;
const TURNS_FOR_A_BACKLOG = 8;

/**
 * Sends replies a few in each turn of the event loop. Sent all at once, they bring their senders' next messages all at
 * once, and the sockets and the database then take turns at being idle.
 */
export class ReplyQueue {
  private readonly unsent: (() => void)[] = [];

  add(reply: () => void): void {
    if (this.unsent.length === 0) setImmediate(() => this.sendSome());
    this.unsent.push(reply);
  }

  private sendSome(): void {
    const count = Math.max(FEWEST_IN_A_TURN, Math.ceil(this.unsent.length / TURNS_FOR_A_BACKLOG));
    for (const reply of this.unsent.splice(0, count)) reply();
    if (this.unsent.length > 0) setImmediate(() => this.sendSome());
  }
}
