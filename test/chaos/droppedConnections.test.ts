import { once } from 'node:events';
import { connect } from 'node:net';

import { Client } from '@/dev/client';
import { MINUTE } from '@/domain/time';

import { png } from '../support/layerFiles';
import { startMailbox } from '../support/mailbox';
import { newAdmin } from '../support/people';
import { spawnTestServer } from '../support/process';
import { startRelay } from '../support/relay';
import { stopAfter } from '../support/stopAfter';
import { addDevice } from '../support/things';
import { startWatchedFleet } from '../support/watchedFleet';

jest.setTimeout(5 * MINUTE);

let server, relay;
beforeEach(async () => {
  server = stopAfter(await spawnTestServer({ LAPWING_SMTP_URL: stopAfter(await startMailbox()).url }));
  relay = stopAfter(await startRelay(server.url));
});

test('a request that breaks off before its last byte stores nothing', async () => {
  const admin = await newAdmin(server);
  const device = await addDevice(admin);
  const stored = () => Promise.all(['/sites', '/layers', `/devices/${device.id}`].map(admin.get));
  const before = await stored();
  for (const [path, token, body] of [
    ['/ingest', device.key, '{"values":{"moisture":18}}'],
    ['/sites', admin.token, '{"name":"Dam","lat":1,"lon":2}'],
    ['/imports/sites?filename=sites.csv', admin.token, 'name,lat,lon\nDam,1,2\n'],
    ['/layers?name=Plan&site_id=all', admin.token, png(64, 64)],
  ]) {
    const socket = connect(Number(server.env.PORT), '127.0.0.1').resume();
    const headers = `Host: lapwing\r\nAuthorization: Bearer ${token}\r\nX-Org-Id: ${admin.orgId}`;
    socket.write(`POST ${path} HTTP/1.1\r\n${headers}\r\nContent-Length: ${body.length + 1}\r\n\r\n`);
    // The server has begun to read the body by the time it has answered these.
    await stored();
    await once(socket.end(body), 'close');
  }
  await server.kill('SIGTERM');
  await server.start();
  expect(await stored()).toEqual(before);
});

test('a write whose answer is lost is made once when it is sent again', async () => {
  const admin = await newAdmin(server);
  const phone = new Client(relay.url, admin.token, admin.orgId);
  const send = () => phone.send('POST', '/projects', { name: 'Vines' }, { 'Idempotency-Key': 'vines' });
  relay.losesAnswerTo = () => relay.lost === 0;
  await expect(send()).rejects.toThrow('fetch failed');
  const { body } = await send();
  expect((await admin.get('/projects')).items).toMatchObject([{ id: body.id }]);
});

test('devices whose answers are lost get no reading or alert twice', async () => {
  let requests = 0;
  relay.losesAnswerTo = () => {
    requests++;
    return requests % 5 === 0;
  };
  await (await startWatchedFleet(server, relay.url)).stopAndVerify();
  expect(relay.lost).toBeGreaterThan(10);
});
