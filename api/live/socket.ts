import type { Server } from 'node:http';

import { attempt } from 'es-toolkit';
import { WebSocketServer, type WebSocket } from 'ws';

import type { Authenticator } from '@/api/platform/http/router';
import type { Services } from '@/api/platform/services';
import { CLOSE_CODES, helloSchema, LIVE_PATH } from '@/domain/live/protocol';
import { MINUTE, SECOND } from '@/domain/time';

import { startHub } from './hub';

const HELLO_WITHIN = 20 * SECOND;
const MAX_HELLO_BYTES = 1024;

export function attachLiveSocket(
  server: Server,
  services: Services,
  authenticator: Authenticator,
): { count(): number; close(): Promise<void> } {
  const hub = startHub(services, authenticator);
  const sockets = new WebSocketServer({ server, path: LIVE_PATH, maxPayload: MAX_HELLO_BYTES });
  const unanswered = new WeakSet<WebSocket>();

  // The HTTP server's errors come here, as when it runs out of files. Unheard, one would end the process.
  sockets.on('error', (error) => services.log.error({ err: error }, 'A connection could not be accepted'));
  sockets.on('connection', (socket) => {
    const deadline = setTimeout(() => socket.close(CLOSE_CODES.badMessage), HELLO_WITHIN);
    socket.on('error', () => socket.terminate());
    socket.on('pong', () => unanswered.delete(socket));
    socket.once('close', () => clearTimeout(deadline));
    socket.once('message', (data) => {
      clearTimeout(deadline);
      const [, hello] = attempt(() => helloSchema.parse(JSON.parse(String(data))));
      if (hello) hub.join(socket, hello);
      else socket.close(CLOSE_CODES.badMessage, 'Send {"type":"hello","token":"...","org_id":"..."} first');
    });
  });

  // A phone that drives out of coverage never closes its connection.
  const sweep = setInterval(() => {
    for (const socket of sockets.clients) {
      if (unanswered.has(socket)) socket.terminate();
      unanswered.add(socket);
      socket.ping();
    }
  }, MINUTE);

  return {
    count: () => sockets.clients.size,
    async close() {
      clearInterval(sweep);
      sockets.close();
      await hub.stop();
      for (const socket of sockets.clients) socket.terminate();
    },
  };
}
