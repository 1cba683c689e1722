import { deflateRawSync } from 'node:zlib';

import { once } from 'es-toolkit';
import type { WebSocket } from 'ws';

import { packMessage } from '@/domain/live/compact';
import type { Hello, ServerMessage, Watch } from '@/domain/live/protocol';

/** A client that falls this far behind is dropped. It reconnects and catches up, which is less than it missed. */
const MAX_UNSENT_BYTES = 16 * 2 ** 20;
/** A heartbeat would only grow. */
const SMALLEST_TO_DEFLATE = 128;

/** One live socket, and what it has asked for. */
export class Subscriber {
  private watched: Set<string> | 'all' = 'all';
  private requested: string[] = [];

  constructor(
    readonly socket: WebSocket,
    readonly hello: Hello,
  ) {}

  get watchesAll(): boolean {
    return this.watched === 'all';
  }

  watch(deviceIds: Watch['device_ids']): void {
    this.requested = deviceIds === 'all' ? [] : deviceIds;
    if (this.hello.low_data) this.watched = deviceIds === 'all' ? deviceIds : new Set(deviceIds);
  }

  /** The devices whose states go to this socket alone: those just asked for, and those of `due` that it watches. */
  takeOwnValues(due: string[]): string[] {
    const { watched, requested } = this;
    this.requested = [];
    return watched === 'all' ? requested : [...requested, ...due.filter((id) => watched.has(id))];
  }
}

function compactFrame(message: ServerMessage): Buffer | string {
  const text = JSON.stringify(packMessage(message));
  return text.length < SMALLEST_TO_DEFLATE ? text : deflateRawSync(text);
}

/** The message is written out, and deflated, once for all of them. */
export function sendToAll(subscribers: Iterable<Subscriber>, message: ServerMessage): void {
  const plain = once(() => Buffer.from(JSON.stringify(message)));
  const compact = once(() => compactFrame(message));
  for (const { socket, hello } of subscribers) {
    if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
    else if (hello.compact) socket.send(compact(), { compress: false });
    else socket.send(plain(), { binary: false });
  }
}
