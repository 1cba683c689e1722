import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { IConnectPacket, IPublishPacket, Packet } from 'mqtt-packet';

import { isKeyInUse } from '@/api/fleet/keys';
import type { RawMessage } from '@/api/ingest/decode';
import type { Intake, Refusal } from '@/api/ingest/intake';
import type { Taken } from '@/api/ingest/pipeline';
import { hashSecret } from '@/api/platform/secrets';
import type { Services } from '@/api/platform/services';
import { mayHoldReadings } from '@/domain/integrations/mqttTopics';
import { SECOND } from '@/domain/time';

import { MAX_MESSAGE_BYTES, type MessageOutcome, type MqttConnection } from './connection';
import type { RecentMessages } from './repeats';

export const SIGN_IN_WITHIN = 10 * SECOND;
const WAIT_FOR_ROOM_MS = 100;
/** `returnCode` is MQTT 3's, and `reasonCode` MQTT 5's. */
const CONNACK = {
  accepted: { returnCode: 0, reasonCode: 0 },
  unavailable: { returnCode: 3, reasonCode: 0x88 },
  wrongKey: { returnCode: 4, reasonCode: 0x86 },
};
const SUBSCRIPTION_REFUSED = 0x80;

export interface DevicePort {
  services: Services;
  intake: Intake;
  recent: RecentMessages;
}

/** Returns the hash of the device's key, unless it is refused. */
async function signIn(
  { database }: Services,
  connection: MqttConnection,
  { password = Buffer.alloc(0), protocolVersion = 4, keepalive = 0, clientId }: IConnectPacket,
): Promise<string | undefined> {
  const keyHash = hashSecret(password.toString());
  const answer = await isKeyInUse(database.inline.read, keyHash).then(
    (isKnown) => (isKnown ? CONNACK.accepted : CONNACK.wrongKey),
    () => CONNACK.unavailable,
  );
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

function outcomeOf(outcome: Taken | Refusal): MessageOutcome | 'dated' {
  if (typeof outcome === 'string') return 'refused';
  if (outcome.fault) return 'unreadable';
  return outcome.isDated ? 'dated' : 'taken';
}

function store(
  { services, intake, recent }: DevicePort,
  keyHash: string,
  packet: IPublishPacket,
): Promise<MessageOutcome> | MessageOutcome {
  const { qos, dup, messageId, topic } = packet;
  const text = packet.payload.toString();
  if (!mayHoldReadings(topic, text)) return 'taken';
  const message: RawMessage = { format: 'mqtt', text, receivedAt: services.now(), topic };
  return recent.storeOnce(keyHash, { qos, dup, messageId, topic, text }, () =>
    intake.submit({ sender: { keyHash }, message }).then(outcomeOf),
  );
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
export async function serveDevice(port: DevicePort, connection: MqttConnection): Promise<void> {
  const { socket } = connection;
  const deadline = setTimeout(() => socket.destroy(), SIGN_IN_WITHIN);
  socket.on('timeout', () => socket.destroy());
  let keyHash: string | undefined;

  async function greet(packet: Packet): Promise<void> {
    clearTimeout(deadline);
    if (packet.cmd === 'connect') keyHash = await signIn(port.services, connection, packet);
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
    if (connection.isOpen && !port.intake.hasRoomFor({ keyHash }, packet.payload.length))
      return sleep(WAIT_FOR_ROOM_MS).then(() => handle(packet));
    return connection.acknowledge(packet, store(port, keyHash, packet));
  }

  await connection.receive(handle).finally(() => clearTimeout(deadline));
}
