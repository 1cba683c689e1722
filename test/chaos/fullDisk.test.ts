import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { join } from 'node:path';

import { MINUTE } from '@/domain/time';

import { startMailbox } from '../support/mailbox';
import { spawnTestServer } from '../support/process';
import { stopAfter } from '../support/stopAfter';
import { addDevice } from '../support/things';
import { eventually } from '../support/waiting';
import { startWatchedFleet } from '../support/watchedFleet';

jest.setTimeout(5 * MINUTE);

test('on a full disk writes get 503 and reads go on, and the server recovers when there is room', async () => {
  const mailbox = stopAfter(await startMailbox());
  const server = stopAfter(await spawnTestServer({ LAPWING_SMTP_URL: mailbox.url, DATABASE_URL: '' }));
  const limitFiles = (bytes) => execFileSync('prlimit', [`--pid=${server.pid()}`, `--fsize=${bytes}:`]);
  const fleet = await startWatchedFleet(server);
  const { admin } = fleet;
  const device = await addDevice(admin);
  const addProject = () => admin.send('POST', '/projects', { name: 'Vines' }, { 'Idempotency-Key': 'vines' });
  await fleet.flowing();

  // The room ends partway through a page of the log, and then there is none at all.
  for (const bytes of [statSync(join(server.env.LAPWING_DATA_DIR, 'lapwing.sqlite-wal')).size + 50_001, 0]) {
    limitFiles(bytes);
    await eventually(async () => {
      const { status, headers } = await device.send({ values: { moisture: 25 } });
      expect([status, headers.get('Retry-After')]).toEqual([503, '5']);
    });
  }
  expect((await addProject()).status).toBe(503);
  expect((await admin.get('/projects')).items).toEqual([]);
  expect((await admin.send('GET', '/healthz')).status).toBe(503);

  limitFiles('unlimited');
  await fleet.flowing();
  expect((await addProject()).status).toBe(200);
  await fleet.stopAndVerify();
  await admin.get('/healthz');
});
