import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { range } from 'es-toolkit';

import { backUp, restore, transfer } from '@/api/operations/transfers';
import { locationOf } from '@/api/platform/database/open';
import { EDITS_REMEMBERED } from '@/api/platform/database/revisions';
import { Client } from '@/dev/client';
import { MINUTE } from '@/domain/time';

import { addRule } from '../support/alerts';
import { listen } from '../support/live';
import { newAdmin, newMember } from '../support/people';
import { freshEstate, replicaOf } from '../support/replica';
import { startTestServer } from '../support/server';
import { stopAfter } from '../support/stopAfter';
import { addDevice, addSite, shareSite } from '../support/things';
import { eventually } from '../support/waiting';

let server, admin;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  admin = await newAdmin(server);
});
afterAll(() => server.stop());

const cursorOf = async (person) => (await person.get('/snapshot')).cursor;
const changesSince = (cursor, person = admin) => person.get(`/changes?${new URLSearchParams({ cursor })}`);
const revisions = () =>
  server.services.database.read.selectFrom('revisions').select('number').where('org_id', '=', admin.orgId).execute();

test('readings make no revision: only the problems come, and then the values that are new', async () => {
  const [dry, well, quiet] = [await addDevice(admin), await addDevice(admin), await addDevice(admin)];
  const silent = await addDevice(admin, { expected_interval_s: 10 });
  await addRule(admin, dry);
  for (const device of [dry, well, quiet, silent]) await device.report({ moisture: 30 });
  const cursor = await cursorOf(admin);
  await server.advance(2 * MINUTE);
  await dry.report({ moisture: 5 });
  await well.report({ moisture: 31 });

  const changes = await changesSince(cursor);
  expect([changes.cursor, changes.upserts, changes.removed]).toEqual([cursor, {}, {}]);
  expect(changes.problems.map(({ status, id, alerts }) => [status, id, alerts.length]).sort()).toEqual([
    ['alarm', dry.id, 1],
    ['offline', silent.id, 0],
  ]);
  const { items } = await admin.get(`/states?since=${server.now() - MINUTE}`);
  expect(items.map(({ id }) => id).sort()).toEqual([dry.id, well.id, silent.id].sort());
});

test('a viewer and a receiver learn no id of what they may not see', async () => {
  const [given, hidden] = [await addDevice(admin), await addDevice(admin)];
  const [viewer, receiver] = [await newMember(admin, 'viewer', [given.site_id]), await newAdmin(server)];
  await shareSite(admin, given.site_id, receiver);
  const cursors = [await cursorOf(viewer), await cursorOf(receiver)];
  const group = await admin.post('/groups', { name: 'Hidden', device_ids: [hidden.id] });
  await admin.delete(`/devices/${hidden.id}`);
  await admin.delete(`/sites/${hidden.site_id}`);
  await admin.patch(`/devices/${given.id}`, { name: 'Renamed' });
  for (const [index, person] of [viewer, receiver].entries()) {
    const changes = await changesSince(cursors[index], person);
    expect(changes.upserts.devices).toMatchObject([{ name: 'Renamed' }]);
    expect(JSON.stringify(changes)).not.toMatch(new RegExp(`${hidden.id}|${hidden.site_id}|${group.id}`));
  }
});

test("a cursor that is made up, or somebody else's, loads afresh", async () => {
  await addSite(admin);
  const [digest] = (await cursorOf(admin)).split('.');
  const others = [await cursorOf(await newMember(admin, 'viewer')), await cursorOf(await newAdmin(server))];
  for (const cursor of ['', '...', `${digest}.0`, `${digest}.2`, `${digest}.-1`, `${digest}.1e99`, ...others])
    expect([cursor, await changesSince(cursor)]).toEqual([cursor, { reload: true }]);
});

test('old revisions are forgotten, and their cursors load afresh', async () => {
  const announce = (count) =>
    server.services.database.write(async (tx) =>
      tx.announce({ topic: 'lines', org_id: admin.orgId, ids: range(count).map(() => randomUUID()) }),
    );
  await announce(1);
  const cursor = await cursorOf(admin);
  await announce(EDITS_REMEMBERED);
  expect((await changesSince(cursor)).removed.lines).toHaveLength(EDITS_REMEMBERED);
  await announce(1);
  expect([await changesSince(cursor), (await revisions()).length]).toEqual([{ reload: true }, 2]);
});

test('edits that came over the socket are not sent again', async () => {
  const live = await listen(admin);
  await addSite(admin);
  await eventually(() => expect(live.upserts('sites')).toHaveLength(1));
  const { cursor } = live.messages.findLast((message) => message.cursor);
  expect((await changesSince(cursor)).upserts).toEqual({});
});

test('a write that does not announce its edits is rolled back', async () => {
  const site = await addSite(admin);
  const project = await admin.post('/projects', { name: 'Citrus', site_ids: [site.id] });
  const before = await freshEstate(admin);
  const columns = { id: 'text', org_id: 'text', name: 'text' };
  const writes = [
    (tx) => tx.db.updateTable('sites').set({ name: 'Unheard of' }).where('id', '=', site.id).execute(),
    (tx) =>
      tx.db
        .insertInto('projects')
        .values({ ...project, id: randomUUID() })
        .execute(),
    (tx) => tx.bulkInsert({ table: 'projects', columns }, [randomUUID(), admin.orgId, 'Unheard of']),
    function forgettingItsSites(tx) {
      tx.announce({ topic: 'projects', org_id: admin.orgId, ids: [project.id] });
      return tx.db.deleteFrom('projects').where('id', '=', project.id).execute();
    },
  ];
  for (const write of writes) await expect(server.services.database.write(write)).rejects.toThrow('without announcing');
  expect(await freshEstate(admin)).toEqual(before);
});

test('catching up while two processes edit, and an import is applied in slices, misses nothing', async () => {
  const peer = process.env.TEST_DATABASE_URL && stopAfter(await server.startPeer());
  const elsewhere = peer ? new Client(`http://127.0.0.1:${peer.port}`, admin.token, admin.orgId) : admin;
  await addSite(admin, { name: 'Weir' });
  const phone = replicaOf(elsewhere);
  await phone.catchUp();
  const rows = range(600).map((index) => `Probe ${index},Weir`);
  let editing = true;
  const edits = Promise.all([
    admin.post('/imports/devices?filename=devices.csv', ['name,site', ...rows].join('\n')),
    ...range(40).map((index) => addSite(index % 2 ? admin : elsewhere)),
  ]).finally(() => {
    editing = false;
  });
  while (editing) await phone.catchUp();
  await edits;
  await phone.catchUp();
  expect(phone.estate()).toEqual(await freshEstate(admin));
  expect([phone.estate().devices.length, phone.asked.lastIndexOf('/snapshot')]).toEqual([600, 0]);
});

describe('when the database is put back', () => {
  const options = { replace: true, onProgress() {} };
  let device, phone, folder, file, location;
  beforeEach(async () => {
    folder = await mkdtemp(join(tmpdir(), 'lapwing-test-'));
    stopAfter({ stop: () => rm(folder, { recursive: true }) });
    file = join(folder, 'backup');
    location = locationOf(server.services.settings);
    device = await addDevice(admin);
    await device.report({ moisture: 30 });
    await backUp(location, file, options.onProgress);
    for (const moisture of [31, 32, 33]) {
      await server.advance(MINUTE / 2);
      await device.report({ moisture });
    }
    phone = replicaOf(admin);
    await phone.catchUp();
  });

  async function whileStopped(putBack) {
    await server.halt();
    await putBack();
    await server.resume();
    await eventually(() => admin.get('/me'));
  }

  async function expectPhoneToRecover() {
    await server.settle();
    await phone.catchUp();
    await phone.loadValues();
    expect(phone.estate()).toEqual(await freshEstate(admin));
  }

  test('by a restore, everything is loaded afresh', async () => {
    await whileStopped(() => restore(file, location, folder, options));
    await expectPhoneToRecover();
    expect(phone.estate().states).toMatchObject([{ values: [30] }]);
  });

  test('by other tools, new values replace those of a higher version', async () => {
    await whileStopped(() => transfer({ file }, location, options));
    await device.report({ moisture: 25 });
    await expectPhoneToRecover();
    expect(phone.estate().states).toMatchObject([{ values: [25] }]);
  });

  test('by other tools, a revision number that is used again is told apart', async () => {
    await admin.patch(`/devices/${device.id}`, { name: 'Lost' });
    await phone.catchUp();
    await whileStopped(() => transfer({ file }, location, options));
    await admin.patch(`/devices/${device.id}`, { name: 'Found' });
    await expectPhoneToRecover();
    expect(phone.estate().devices).toMatchObject([{ name: 'Found' }]);
  });
});
