import { readFileSync } from 'node:fs';
import { createServer, type Server, type Socket } from 'node:net';
import { createServer as createTlsServer } from 'node:tls';
import { parentPort, workerData, type MessagePort } from 'node:worker_threads';

import { listen } from '@/api/platform/listen';
import type { Settings } from '@/api/platform/settings';
import { StartupError } from '@/api/platform/startupError';
import { callerOver } from '@/api/platform/threadCalls';
import { MINUTE, SECOND } from '@/domain/time';

import { MqttConnection } from './connection';
import { serveDevice, SIGN_IN_WITHIN, type DeviceCalls } from './deviceSession';

const MAX_CONNECTIONS = 60_000;
const MAX_BYTES_BEFORE_SIGN_IN = 16 * 1024;

export interface PortOrder extends Pick<Settings, 'host' | 'mqttTls'> {
  port: number;
  calls: Record<keyof DeviceCalls, MessagePort>;
}

/** The first report says whether the port is open. Later ones are for the log. */
export type PortReport = { startupFault?: string } | { level: 'debug' | 'error'; text: string; err: unknown };

const order = workerData as PortOrder;
const calls: DeviceCalls = { checkKey: callerOver(order.calls.checkKey), store: callerOver(order.calls.store) };
const connections = new Set<MqttConnection>();

function report(news: PortReport): void {
  parentPort?.postMessage(news);
}

async function serve(socket: Socket): Promise<void> {
  const connection = new MqttConnection(socket, MAX_BYTES_BEFORE_SIGN_IN);
  connections.add(connection);
  await serveDevice(calls, connection).catch((err: unknown) =>
    report({ level: 'debug', text: 'An MQTT connection broke', err }),
  );
  await connection.close();
  connections.delete(connection);
}

function createPlainOrTls({ mqttTls }: PortOrder, onSocket: (socket: Socket) => void): Server {
  // These find the dead among devices that have turned MQTT's own keep-alive off.
  const options = { keepAlive: true, keepAliveInitialDelay: 10 * MINUTE };
  if (!mqttTls) return createServer(options, onSocket);
  try {
    const identity = { cert: readFileSync(mqttTls.certFile), key: readFileSync(mqttTls.keyFile) };
    const server = createTlsServer({ ...options, ...identity, handshakeTimeout: SIGN_IN_WITHIN }, onSocket);
    return server.on('tlsClientError', (_error, socket) => socket.destroy());
  } catch (error) {
    throw new StartupError(`Cannot use LAPWING_MQTT_TLS_CERT and LAPWING_MQTT_TLS_KEY: ${(error as Error).message}`);
  }
}

async function stop(server: Server): Promise<void> {
  server.close();
  await Promise.all([...connections].map((connection) => connection.close()));
  for (const port of Object.values(order.calls)) port.close();
  // A socket in the middle of its TLS handshake would keep the thread alive. This ends only the thread.
  setTimeout(() => process.exit(), SECOND).unref();
}

async function open(): Promise<void> {
  const server = createPlainOrTls(order, (socket) => void serve(socket));
  server.maxConnections = MAX_CONNECTIONS;
  await listen(server, order.host, order.port, 'LAPWING_MQTT_PORT');
  server.on('error', (err) => report({ level: 'error', text: 'An MQTT connection could not be accepted', err }));
  parentPort?.once('message', () => void stop(server));
}

open().then(
  () => report({}),
  (error: Error) => report({ startupFault: error.message }),
);
