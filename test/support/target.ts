import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

export const ALLOW_LOOPBACK = { LAPWING_WEBHOOK_ALLOW: '127.0.0.1/32' };

/** An outside system on loopback that records what it is sent. With `status` null it never answers. */
export async function startTarget(status: number | null = 200) {
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    const answerWith = target.status;
    target.requests.push({ method, url, headers, body: await text(request), status: answerWith });
    if (answerWith) response.writeHead(answerWith, target.headers).end(JSON.stringify(target.answer));
  });
  server.on('connection', () => {
    target.connections++;
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  const target = {
    port,
    url: `http://127.0.0.1:${port}`,
    status,
    headers: {},
    answer: {},
    connections: 0,
    requests: [],
    /** The values of the webhook deliveries that it has accepted. */
    values: () =>
      target.requests
        .filter((request) => request.status === 200)
        .flatMap(({ body }) => JSON.parse(body).readings.map(({ value }) => value)),
    stop() {
      server.close().closeAllConnections();
    },
  };
  return target;
}

export function addWebhook(admin, target: { url: string }, devices, fields = {}) {
  return admin.post('/webhooks', {
    url: `${target.url}/hook`,
    secret: 'a shared secret',
    channel_ids: devices.map(({ channels }) => channels[0].id),
    batch_s: 0,
    ...fields,
  });
}
