import type { Server } from 'node:http';

import { attempt } from 'es-toolkit';
import { WebSocketServer, type WebSocket } from 'ws';

import type { Authenticator } from '@/api/platform/http/router';
import type { Services } from '@/api/platform/services';
import { CLOSE_CODES, helloSchema, LIVE_PATH, watchSchema } from '@/domain/live/protocol';
import { MINUTE, SECOND } from '@/domain/time';

import { startHub } from './hub';
import { Subscriber } from './subscriber';

const HELLO_WITHIN = 20 * SECOND;
/** Room for the longest `watch`. */
const MAX_MESSAGE_BYTES = 20_000;
/** For clients that do not ask for `compact` messages. Each has a compressor of its own, so it is a small, quick one. */
const PER_MESSAGE_DEFLATE = { serverMaxWindowBits: 10, zlibDeflateOptions: { level: 1, memLevel: 4 } };

export function attachLiveSocket(
  server: Server,
  services: Services,
  authenticator: Authenticator,
): { count(): number; close(): Promise<void> } {
  const hub = startHub(services, authenticator);
  const sockets = new WebSocketServer({
    server,
    path: LIVE_PATH,
    maxPayload: MAX_MESSAGE_BYTES,
    perMessageDeflate: PER_MESSAGE_DEFLATE,
  });
  const unanswered = new WeakSet<WebSocket>();

  function admit(subscriber: Subscriber): void {
    hub.join(subscriber);
    subscriber.socket.on('message', (data) => {
      const [, watch] = attempt(() => watchSchema.parse(JSON.parse(String(data))));
      if (watch) subscriber.watch(watch.device_ids);
    });
  }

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
      if (hello) admit(new Subscriber(socket, hello));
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
