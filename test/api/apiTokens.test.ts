import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { Client } from '@/dev/client';
import { isRole } from '@/domain/accounts/roles';
import { MINUTE, toIso } from '@/domain/time';

import { addRule } from '../support/alerts';
import { exampleUnder } from '../support/docs';
import { newAdmin } from '../support/people';
import { evenly, postHistory } from '../support/readings';
import { startTestServer } from '../support/server';
import { addWebhook, ALLOW_LOOPBACK } from '../support/target';
import { addDevice } from '../support/things';
import { eventually } from '../support/waiting';

let server, admin, device, token, child, printed;
beforeAll(async () => {
  server = await startTestServer({ env: ALLOW_LOOPBACK });
});
afterAll(() => server.stop());
beforeEach(async () => {
  admin = await newAdmin(server);
  device = await addDevice(admin);
  token = await admin.post('/api-tokens', { name: 'Analytics' });
});
afterEach(() => void child?.kill());

function runExample(page, heading, env = {}) {
  printed = '';
  child = spawn(process.execPath, ['--input-type=module', '--eval', exampleUnder(page, heading)], {
    env: { LAPWING_URL: server.url, LAPWING_TOKEN: token.token, ...env },
  });
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (text) => {
      printed += text;
    });
}

const untilPrinted = (text) => eventually(() => expect(printed).toContain(text));

test('a token is shown once, and makes no call but the reads of a viewer', async () => {
  expect((await admin.get('/api-tokens')).items).toEqual([
    { id: token.id, name: 'Analytics', created_at: token.created_at },
  ]);
  const tool = new Client(server.url, token.token);
  const admitted = [];
  for (const { method, path, access } of server.calls) {
    if (access === 'public' || (method === 'GET' && access === 'viewer')) continue;
    const { status } = await tool.send(method, path.replace(/:\w+/g, device.id), method === 'GET' ? undefined : {});
    if (status !== (isRole(access) ? 403 : 401)) admitted.push(`${method} ${path}: ${status}`);
  }
  expect(admitted).toEqual([]);
});

test('the example of pulling readings prints every raw reading', async () => {
  const readings = evenly(server.now() - MINUTE, MINUTE, 1200);
  await postHistory(device, readings);
  runExample('connecting/api.md', 'Pulling readings');
  await once(child, 'close');
  expect(printed.trim().split('\n')).toEqual(
    readings.map(({ ts, value }) => `${toIso(ts)} Block 4 probe moisture ${value}`),
  );
});

test('the example of the live stream follows values and alerts until its token is revoked', async () => {
  await addRule(admin, device, { name: 'Dry soil' });
  runExample('connecting/api.md', 'Following the live stream');
  await untilPrinted('Following');
  await device.report({ moisture: 18.5 });
  await untilPrinted(`${device.id} alarm 18.5`);
  await untilPrinted('Dry soil is active');
  await admin.delete(`/api-tokens/${token.id}`);
  await untilPrinted('Closed with 4401');
  expect((await new Client(server.url, token.token).send('GET', '/devices')).status).toBe(401);
});

test('the example of a receiver takes a signed delivery, and refuses one with another secret', async () => {
  runExample('connecting/webhooks.md', 'Verifying a webhook', { SECRET: 'a shared secret', PORT: '0' });
  await untilPrinted('Listening on');
  const { id } = await addWebhook(admin, { url: `http://127.0.0.1:${/on (\d+)/.exec(printed)[1]}` }, [device]);
  await device.report({ moisture: 18.5 });
  await untilPrinted('Block 4 probe moisture 18.5');
  await admin.patch(`/webhooks/${id}`, { secret: 'another' });
  expect((await admin.post(`/webhooks/${id}/test`)).attempts).toMatchObject([{ status: 401 }]);
});
