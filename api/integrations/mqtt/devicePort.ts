import { readFileSync } from 'node:fs';
import { createServer, type Server, type Socket } from 'node:net';
import { createServer as createTlsServer } from 'node:tls';

import type { Intake } from '@/api/ingest/intake';
import type { Listener } from '@/api/platform/http/route';
import { listen } from '@/api/platform/listen';
import type { Services } from '@/api/platform/services';
import type { Settings } from '@/api/platform/settings';
import { StartupError } from '@/api/platform/startupError';
import { MINUTE } from '@/domain/time';

import { MqttConnection } from './connection';
import { serveDevice, SIGN_IN_WITHIN } from './deviceSession';
import { RecentMessages } from './repeats';

const MAX_CONNECTIONS = 60_000;
const MAX_BYTES_BEFORE_SIGN_IN = 16 * 1024;

function createPlainOrTls({ mqttTls }: Settings, onSocket: (socket: Socket) => void): Server {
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

/** The port to which devices publish. It is no broker: messages go to the intake, and to nobody else. */
export function mqttDevicePort(services: Services, intake: Intake, port: number): Listener {
  const { settings, log } = services;
  const shared = { services, intake, recent: new RecentMessages() };
  const connections = new Set<MqttConnection>();

  async function serve(socket: Socket): Promise<void> {
    const connection = new MqttConnection(socket, MAX_BYTES_BEFORE_SIGN_IN);
    connections.add(connection);
    await serveDevice(shared, connection).catch((err: unknown) => log.debug({ err }, 'An MQTT connection broke'));
    await connection.close();
    connections.delete(connection);
  }

  const server = createPlainOrTls(settings, (socket) => void serve(socket));
  server.maxConnections = MAX_CONNECTIONS;
  return {
    async start() {
      await listen(server, settings.host, port, 'LAPWING_MQTT_PORT');
      server.on('error', (err) => log.error({ err }, 'An MQTT connection could not be accepted'));
    },
    async stop() {
      server.close();
      await Promise.all([...connections].map((connection) => connection.close()));
    },
  };
}
