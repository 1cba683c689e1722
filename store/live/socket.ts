import { inflateSync, strFromU8 } from 'fflate';

import { unpackMessage, type CompactMessage } from '@/domain/live/compact';
import {
  CLOSE_CODES,
  HEARTBEAT_MS,
  LIVE_PATH,
  type Hello,
  type ServerMessage,
  type Watch,
} from '@/domain/live/protocol';

const SILENCE_LIMIT = 2.5 * HEARTBEAT_MS;
/** Changes that take this long to arrive are not live. */
const LAG_LIMIT = 2 * HEARTBEAT_MS;
const REFUSALS: unknown[] = Object.values(CLOSE_CODES);

export type SocketLoss = 'broken' | 'refused' | 'silent' | 'lagging';

interface SocketListener {
  /** `lateness` is how much longer it took than the quickest message. */
  onMessage(message: ServerMessage, lateness: number): void;
  onLoss(loss: SocketLoss): void;
}

function parseMessage(data: string | ArrayBuffer): ServerMessage {
  const text = typeof data === 'string' ? data : strFromU8(inflateSync(new Uint8Array(data)));
  return unpackMessage(JSON.parse(text) as CompactMessage);
}

/** One connection to `/live`, which is also lost when it falls silent or behind. */
export class LiveSocket {
  private readonly socket: WebSocket;
  private silence?: ReturnType<typeof setTimeout>;
  private quickest = Infinity;

  constructor(
    serverUrl: string,
    readonly hello: Hello,
    private readonly listener: SocketListener,
  ) {
    this.socket = new WebSocket(serverUrl.replace(/^http/, 'ws') + LIVE_PATH);
    this.socket.binaryType = 'arraybuffer';
    this.socket.onopen = () => this.greet();
    this.socket.onmessage = ({ data }: { data: string | ArrayBuffer }) => this.receive(parseMessage(data));
    this.socket.onclose = ({ code }) => listener.onLoss(REFUSALS.includes(code) ? 'refused' : 'broken');
    this.expectMessage();
  }

  watch(deviceIds: Watch['device_ids']): void {
    this.socket.send(JSON.stringify({ type: 'watch', device_ids: deviceIds } satisfies Watch));
  }

  close(): void {
    clearTimeout(this.silence);
    this.socket.onopen = null;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
  }

  private greet(): void {
    this.socket.send(JSON.stringify(this.hello));
    if (this.hello.low_data) this.watch([]);
  }

  private expectMessage(): void {
    clearTimeout(this.silence);
    this.silence = setTimeout(() => this.listener.onLoss('silent'), SILENCE_LIMIT);
  }

  private receive(message: ServerMessage): void {
    this.expectMessage();
    const delay = performance.now() - message.now;
    this.quickest = Math.min(this.quickest, delay);
    const lateness = delay - this.quickest;
    if (lateness > LAG_LIMIT) this.listener.onLoss('lagging');
    else this.listener.onMessage(message, lateness);
  }
}
