// Both directions use mqtt-packet directly. MQTT.js hands over a message only once the one before it is acknowledged,
// which would give each message a commit of its own.
import type { Socket } from 'node:net';
import { Writable } from 'node:stream';
import { finished } from 'node:stream/promises';

import { attempt } from 'es-toolkit';
import { generate, parser as createParser, writeToStream, type IPublishPacket, type Packet } from 'mqtt-packet';

export const MAX_MESSAGE_BYTES = 1024 * 1024;
/** Past either of these, nothing more is read from the peer until its messages are stored. */
const MOST_UNANSWERED = { messages: 200, bytes: MAX_MESSAGE_BYTES };
const PAYLOAD_FORMAT_INVALID = 0x99;

// The cache holds a buffer for each of 65,536 numbers.
writeToStream.cacheNumbers = false;

/** What became of a message. One that was `refused` is not acknowledged, so that its sender sends it again. */
export type MessageOutcome = 'taken' | 'unreadable' | 'refused';

/** Its message is fit to show to an admin. */
export class MqttError extends Error {}

/** One end of an MQTT connection on which messages arrive. */
export class MqttConnection {
  protocolVersion = 4;
  /** Resolves once every message so far has been answered. */
  answered: Promise<void> = Promise.resolve();
  private readonly unanswered = { messages: 0, bytes: 0 };
  private isClosing = false;

  constructor(
    readonly socket: Socket,
    public maxPacketBytes: number,
  ) {
    // `receive` rejects with the socket's error. One that comes after the last packet harms nothing.
    socket.setNoDelay().on('error', () => {});
  }

  get isOpen(): boolean {
    return !this.isClosing && !this.socket.destroyed;
  }

  /**
   * Hands over each packet in order. While `handle` has returned a promise, nothing more is read. Resolves when the
   * peer has left, and rejects when the connection breaks or `handle` fails.
   */
  receive(handle: (packet: Packet) => Promise<void> | void): Promise<void> {
    const parsed: (Packet | Error)[] = [];
    const parser = createParser()
      .on('packet', (packet) => parsed.push(packet))
      .on('error', () => parsed.push(new MqttError('What answers at this address does not speak MQTT')));
    // Not `async`, since promises for each packet would cost as much as parsing it.
    const handleParsed = (unparsedBytes: number): Promise<void> | undefined => {
      while (!this.isClosing) {
        const packet = parsed.shift();
        if (packet instanceof Error) throw packet;
        this.requireWithinLimit(packet ? (packet.length ?? 0) : unparsedBytes);
        if (!packet) break;
        const handling = handle(packet);
        if (handling) return handling.then(() => handleParsed(unparsedBytes));
      }
      return undefined;
    };
    const reader = new Writable({
      write: (chunk: Buffer, _encoding, done) => {
        const [error, handling] = attempt<Promise<void> | undefined, Error>(() =>
          this.isClosing ? undefined : handleParsed(parser.parse(chunk)),
        );
        if (handling) handling.then(() => done(), done);
        else done(error);
      },
    });
    this.socket.pipe(reader);
    finished(this.socket, { writable: false }).catch((error: Error) => reader.destroy(error));
    return finished(reader);
  }

  send(packet: Packet): void {
    if (this.socket.writable) this.socket.write(generate(packet, { protocolVersion: this.protocolVersion }));
  }

  /** Answers in the order of arrival, as MQTT requires. `result` must not reject. Wait for this before reading more. */
  acknowledge(
    { qos, messageId, length = 0 }: IPublishPacket,
    result: Promise<MessageOutcome>,
  ): Promise<void> | undefined {
    const { unanswered } = this;
    unanswered.messages += 1;
    unanswered.bytes += length;
    const turn = unanswered.messages === 1 ? result : this.answered.then(() => result);
    this.answered = turn.then((outcome) => {
      unanswered.messages -= 1;
      unanswered.bytes -= length;
      const reasonCode = outcome === 'unreadable' ? PAYLOAD_FORMAT_INVALID : 0;
      if (outcome === 'refused') this.socket.destroy(new MqttError('Lapwing could not store a message'));
      else if (qos > 0) this.send({ cmd: qos === 1 ? 'puback' : 'pubrec', messageId, reasonCode });
    });
    const isFull = unanswered.messages >= MOST_UNANSWERED.messages || unanswered.bytes >= MOST_UNANSWERED.bytes;
    return isFull ? this.answered : undefined;
  }

  /** Takes no more messages, answers those under way, and hangs up. */
  async close(lastPacket?: Packet): Promise<void> {
    this.isClosing = true;
    await this.answered;
    if (lastPacket) this.send(lastPacket);
    // Hanging up on unread bytes resets the connection, and the peer might then miss the last answers.
    this.socket.end().resume();
    setTimeout(() => this.socket.destroy(), 1000).unref();
  }

  private requireWithinLimit(bytes: number): void {
    if (bytes > this.maxPacketBytes) throw new MqttError('A message is too large to be received');
  }
}
