import { hash } from 'node:crypto';
import { isIP, type Socket } from 'node:net';

import type { IConnectPacket, IPublishPacket } from 'mqtt-packet';

import { topicFilter } from '@/domain/integrations/mqttTopics';
import { SECOND } from '@/domain/time';

import { hostOf } from '../address';
import type { MqttSourceRow } from '../tables';
import { MAX_MESSAGE_BYTES, MqttConnection, MqttError, type MessageOutcome } from './connection';

const KEEP_ALIVE_S = 30;
const ANSWER_WITHIN_S = 15;
/** A message that is too long must still be read to its end and acknowledged, or the broker would send it for ever. */
const MAX_PACKET_BYTES = 16 * MAX_MESSAGE_BYTES;
const WRONG_LOGIN = 'The broker refused the username or the password';
const REFUSALS: Partial<Record<number, string>> = {
  1: 'The broker does not speak MQTT 3.1.1',
  2: "The broker refused Lapwing's client id",
  4: WRONG_LOGIN,
  5: WRONG_LOGIN,
};

/** The agent that guards webhooks makes the socket, so it checks the very address that is connected to. */
export async function connectToBroker(url: string, allowed: string[]): Promise<MqttConnection> {
  const { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } = await import('request-filtering-agent');
  const { protocol, port } = new URL(url);
  const [Agent, usualPort] =
    protocol === 'mqtts:' ? [RequestFilteringHttpsAgent, 8883] : [RequestFilteringHttpAgent, 1883];
  const host = hostOf(url);
  const options = { host, port: Number(port || usualPort), servername: isIP(host) ? undefined : host };
  const socket = new Agent({ allowIPAddressList: allowed }).createConnection(options) as Socket;
  return new MqttConnection(socket, MAX_PACKET_BYTES);
}

/** With `clean`, the broker forgets the source's session and what it has queued. */
export function connectPacket({ id, username, password }: MqttSourceRow, clean: boolean): IConnectPacket {
  // Every broker accepts 23 letters and digits.
  const clientId = `lapwing${hash('sha256', id).slice(0, 16)}`;
  const login = username || password ? { username, password: password ? Buffer.from(password) : undefined } : {};
  return { cmd: 'connect', clientId, clean, keepalive: KEEP_ALIVE_S, ...login };
}

export interface SessionEvents {
  /** At QoS 0 the broker keeps nothing for a subscriber that is away. */
  subscribed(qos: number): void;
  message(packet: IPublishPacket): Promise<MessageOutcome>;
}

function subscribe(connection: MqttConnection, { topic, subscribed_filter: earlier }: MqttSourceRow): void {
  const filter = topicFilter(topic);
  if (earlier && earlier !== filter) connection.send({ cmd: 'unsubscribe', messageId: 1, unsubscriptions: [earlier] });
  connection.send({ cmd: 'subscribe', messageId: 2, subscriptions: [{ topic: filter, qos: 1 }] });
}

/** Resumes the source's lasting session, and takes its messages until the connection ends. */
export async function runSession(connection: MqttConnection, source: MqttSourceRow, on: SessionEvents): Promise<void> {
  const giveUp = (): void => void connection.socket.destroy(new MqttError('The broker does not answer'));
  let silence = setTimeout(giveUp, ANSWER_WITHIN_S * SECOND);
  const pings = setInterval(() => connection.send({ cmd: 'pingreq' }), KEEP_ALIVE_S * SECOND);
  try {
    connection.send(connectPacket(source, false));
    await connection.receive(async (packet) => {
      silence.refresh();
      if (packet.cmd === 'publish') await connection.acknowledge(packet, on.message(packet));
      if (packet.cmd === 'connack') {
        if (packet.returnCode) throw new MqttError(REFUSALS[packet.returnCode] ?? 'The broker is not available');
        clearTimeout(silence);
        silence = setTimeout(giveUp, (KEEP_ALIVE_S + ANSWER_WITHIN_S) * SECOND);
        subscribe(connection, source);
      }
      if (packet.cmd === 'suback') {
        const qos = Number(packet.granted[0]);
        if (qos > 2) throw new MqttError('The broker does not let this user subscribe to the topic');
        on.subscribed(qos);
      }
    });
  } finally {
    clearTimeout(silence);
    clearInterval(pings);
  }
}
