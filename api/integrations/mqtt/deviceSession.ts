import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { IConnectPacket, IPublishPacket, Packet } from 'mqtt-packet';

import { isKeyInUse } from '@/api/fleet/keys';
import type { Intake } from '@/api/ingest/intake';
import { hashSecret } from '@/api/platform/secrets';
import type { Services } from '@/api/platform/services';
import { decodePublished } from '@/domain/integrations/mqttMessages';
import { mayHoldReadings } from '@/domain/integrations/mqttTopics';
import { SECOND } from '@/domain/time';

import { MAX_MESSAGE_BYTES, type Fate, type MqttConnection } from './connection';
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

function store(
  { services, intake, recent }: DevicePort,
  keyHash: string,
  packet: IPublishPacket,
): Promise<Fate> | Fate {
  const text = packet.payload.toString();
  if (!mayHoldReadings(packet.topic, text)) return 'taken';
  const message = decodePublished(packet.topic.split('/'), text, services.now());
  return recent.storeOnce(keyHash, packet, message, async () => {
    const outcome = await intake.submit({ sender: { keyHash }, message });
    if (typeof outcome === 'string') return 'refused';
    return message.fault ? 'unreadable' : 'taken';
  });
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
  const packets = connection.packets();
  const deadline = setTimeout(() => socket.destroy(), SIGN_IN_WITHIN);
  const first = await packets.next().finally(() => clearTimeout(deadline));
  if (first.done || first.value.cmd !== 'connect') return;
  const keyHash = await signIn(port.services, connection, first.value);
  if (!keyHash) return;

  socket.on('timeout', () => socket.destroy());
  for await (const packet of packets) {
    // Answers would pile up for a device that does not read them.
    if (socket.writableLength > MAX_MESSAGE_BYTES) return;
    if (packet.cmd === 'publish') {
      while (connection.isOpen && !port.intake.hasRoomFor({ keyHash }, packet.payload.length))
        await sleep(WAIT_FOR_ROOM_MS);
      await connection.acknowledge(packet, store(port, keyHash, packet));
      continue;
    }
    const answer = answerTo(packet);
    if (!answer) return;
    connection.send(answer);
  }
}
