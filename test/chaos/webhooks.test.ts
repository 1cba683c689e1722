import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { withTimeout } from 'es-toolkit';

import { DAY, MINUTE, SECOND } from '@/domain/time';

import { newAdmin } from '../support/people';
import { startRelay } from '../support/relay';
import { startTestServer } from '../support/server';
import { stopAfter } from '../support/stopAfter';
import { addDevice } from '../support/things';
import { eventually } from '../support/waiting';

let received, relay, server, device;
beforeEach(async () => {
  received = { '/direct': [], '/relayed': [] };
  const target = createServer(async (request, response) => {
    received[request.url].push(...(await json(request)).readings.map(({ value }) => value));
    response.end();
  });
  await once(target.listen(0, '127.0.0.1'), 'listening');
  stopAfter({ stop: () => target.close() });
  const address = `http://127.0.0.1:${target.address().port}`;
  relay = stopAfter(await startRelay(`${address}/relayed`));
  server = stopAfter(await startTestServer({ env: { LAPWING_WEBHOOK_ALLOW: '127.0.0.1/32' } }));
  const admin = await newAdmin(server);
  device = await addDevice(admin);
  for (const url of [`${address}/direct`, relay.url])
    await admin.post('/webhooks', { url, secret: 'shared', channel_ids: [device.channels[0].id], batch_s: 0 });
  relay.hanging = true;
  await device.report({ moisture: 21 });
  await eventually(() => expect(relay.hung).toBe(1));
  relay.hanging = false;
});

test('a target that hangs holds up neither other webhooks nor a shutdown, and misses nothing', async () => {
  await device.report({ moisture: 22 });
  await eventually(() => expect(received['/direct']).toEqual([21, 22]));
  await withTimeout(server.halt, 6 * SECOND);
  await server.resume();
  await server.advance(MINUTE);
  expect(received['/relayed']).toEqual([21, 22]);
});

test('a delivery that timed out, and those behind it, still go out when the clock is set back', async () => {
  await device.report({ moisture: 22 });
  await server.settle();
  await server.advance(-1000 * DAY);
  await device.report({ moisture: 23 });
  await server.advance(MINUTE);
  expect(received['/relayed']).toEqual([21, 22, 23]);
});
