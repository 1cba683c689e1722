import { once } from 'node:events';
import { connect, type Socket } from 'node:net';

import { connectAsync } from 'mqtt';
import { generate, parser } from 'mqtt-packet';

import { eventually } from './waiting';

/** MQTT.js as a device, which stays away once it is dropped. */
export async function connectDevice(port: number, key: string, options = {}) {
  const login = { username: 'device', password: key, reconnectPeriod: 0, ...options };
  const client = await connectAsync(`mqtt://127.0.0.1:${port}`, login, false);
  return Object.assign(
    client.on('error', () => {}),
    { stop: () => client.endAsync(true) },
  );
}

/** One end of a connection, packet by packet, for what no client or broker does on request. */
export function packetsOn(socket: Socket) {
  const received = [];
  const reader = parser().on('packet', (packet) => received.push(packet));
  socket.on('data', (bytes) => reader.parse(bytes)).on('error', () => {});
  return {
    socket,
    received,
    closed: new Promise((resolve) => socket.on('close', resolve)),
    send: (...packets) => socket.write(Buffer.concat(packets.map((packet) => generate(packet)))),
    async take(count = 1) {
      await eventually(() => expect(received.length).toBeGreaterThanOrEqual(count));
      return received.splice(0, count);
    },
    stop: () => socket.destroy(),
  };
}

export async function connectRaw(port: number, key?: string) {
  const end = packetsOn(connect(port, '127.0.0.1'));
  await once(end.socket, 'connect');
  if (!key) return end;
  end.send({ cmd: 'connect', clientId: 'gauge', username: 'device', password: Buffer.from(key) });
  expect(await end.take()).toMatchObject([{ returnCode: 0 }]);
  return end;
}

export function published(messageId: number, topic: string, body: unknown, flags = {}) {
  const payload = typeof body === 'string' ? body : JSON.stringify(body);
  return { cmd: 'publish', qos: 1, messageId, topic, payload, ...flags };
}
