import { randomUUID } from 'node:crypto';

import type { IConnectPacket, Packet, QoS } from 'mqtt-packet';

import { hashSecret } from '@/api/platform/secrets';
import { SECOND } from '@/domain/time';

import { MAX_MESSAGE_BYTES, type MessageOutcome, type MqttConnection } from './connection';

export const SIGN_IN_WITHIN = 10 * SECOND;
/** `returnCode` is MQTT 3's, and `reasonCode` MQTT 5's. */
const CONNACK = {
  accepted: { returnCode: 0, reasonCode: 0 },
  unavailable: { returnCode: 3, reasonCode: 0x88 },
  wrongKey: { returnCode: 4, reasonCode: 0x86 },
};
const SUBSCRIPTION_REFUSED = 0x80;

/** What a session asks of the serving thread. Neither call rejects. */
export interface DeviceCalls {
  checkKey(keyHash: string): Promise<keyof typeof CONNACK>;
  store(keyHash: string, topic: string, text: string, qos: QoS, dup: boolean, id?: number): Promise<MessageOutcome>;
}

/** Returns the hash of the device's key, unless it is refused. */
async function signIn(
  { checkKey }: DeviceCalls,
  connection: MqttConnection,
  { password = Buffer.alloc(0), protocolVersion = 4, keepalive = 0, clientId }: IConnectPacket,
): Promise<string | undefined> {
  const keyHash = hashSecret(password.toString());
  const answer = CONNACK[await checkKey(keyHash)];
  const properties = {
    maximumPacketSize: MAX_MESSAGE_BYTES,
    ...(!clientId && { assignedClientIdentifier: randomUUID() }),
  };
  connection.protocolVersion = protocolVersion;
  connection.send({ cmd: 'connack', sessionPresent: false, properties, ...answer });
  if (answer !== CONNACK.accepted) return undefined;
  connection.maxPacketBytes = MAX_MESSAGE_BYTES;
  connection.socket.setTimeout(1.5 * keepalive * SECOND);
  return keyHash;
}

/** Undefined for a packet that ends the connection. Nothing is ever published to a device. */
function answerTo(packet: Packet): Packet | undefined {
  const { messageId } = packet;
  switch (packet.cmd) {
    case 'pingreq':
      return { cmd: 'pingresp' };
    case 'pubrel':
      return { cmd: 'pubcomp', messageId, reasonCode: 0 };
    case 'subscribe':
      return { cmd: 'suback', messageId, granted: packet.subscriptions.map(() => SUBSCRIPTION_REFUSED) };
    case 'unsubscribe':
      return { cmd: 'unsuback', messageId, granted: packet.unsubscriptions.map(() => 0) };
    default:
      return undefined;
  }
}

/** Resolves when the device leaves or is turned away, and rejects when the connection breaks. */
export async function serveDevice(calls: DeviceCalls, connection: MqttConnection): Promise<void> {
  const { socket } = connection;
  const deadline = setTimeout(() => socket.destroy(), SIGN_IN_WITHIN);
  socket.on('timeout', () => socket.destroy());
  let keyHash: string | undefined;

  async function greet(packet: Packet): Promise<void> {
    clearTimeout(deadline);
    if (packet.cmd === 'connect') keyHash = await signIn(calls, connection, packet);
    if (!keyHash) await connection.close();
  }

  function handle(packet: Packet): Promise<void> | void {
    if (!keyHash) return greet(packet);
    // Answers would pile up for a device that does not read them.
    if (socket.writableLength > MAX_MESSAGE_BYTES) return connection.close();
    if (packet.cmd !== 'publish') {
      const answer = answerTo(packet);
      return answer ? connection.send(answer) : connection.close();
    }
    const { topic, payload, qos, dup, messageId } = packet;
    return connection.acknowledge(packet, calls.store(keyHash, topic, payload.toString(), qos, dup, messageId));
  }

  await connection.receive(handle).finally(() => clearTimeout(deadline));
}
