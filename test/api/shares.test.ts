import { DAY } from '@/domain/time';

import { listen } from '../support/live';
import { newAdmin, newMember } from '../support/people';
import { startTestServer } from '../support/server';
import { addDevice } from '../support/things';
import { eventually } from '../support/waiting';

let server, owner, receiver, device, offer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  [owner, receiver] = [await newAdmin(server), await newAdmin(server, { name: 'Water Board' })];
  device = await addDevice(owner);
  offer = await owner.post('/shares', { site_id: device.site_id });
});

const accept = (admin, code = offer.code) => admin.send('POST', '/shares/accept', { code });
const seesSite = async (person) => JSON.stringify(await person.get('/snapshot')).includes(device.site_id);

test('a share gives nothing until it is accepted, and its code works once', async () => {
  expect(await seesSite(receiver)).toBe(false);
  expect((await accept(owner)).body.details).toMatchObject([{ field: 'code' }]);
  await accept(receiver, offer.code.toLowerCase().replaceAll('-', ' '));
  expect(await seesSite(receiver)).toBe(true);
  for (const side of [owner, receiver]) {
    expect((await side.get('/shares')).items).toMatchObject([
      { site_name: 'Home Orchard', from_org_name: 'Riverbend Farms', to_org_name: 'Water Board', access: 'read' },
    ]);
  }
  const third = await newAdmin(server);
  expect((await accept(third)).status).toBe(400);
  for (const method of ['GET', 'DELETE']) expect((await third.send(method, `/shares/${offer.id}`)).status).toBe(404);
});

test('a code can be withdrawn, and expires', async () => {
  const second = await owner.post('/shares', { site_id: device.site_id });
  await owner.delete(`/shares/${offer.id}`);
  expect((await accept(receiver)).status).toBe(400);
  await server.advance(14 * DAY);
  expect((await accept(receiver, second.code)).status).toBe(400);
});

test('only its owner can share a site', async () => {
  const shareOn = async () => (await receiver.send('POST', '/shares', { site_id: device.site_id })).status;
  expect(await shareOn()).toBe(404);
  await accept(receiver);
  expect(await shareOn()).toBe(403);
});

test("the receiver's viewers see it only if it is given to them, and only while it is shared", async () => {
  await accept(receiver);
  const [given, notGiven] = [
    await newMember(receiver, 'viewer', [device.site_id]),
    await newMember(receiver, 'viewer', []),
  ];
  expect([await seesSite(given), await seesSite(notGiven)]).toEqual([true, false]);
  await owner.delete(`/shares/${offer.id}`);
  expect(await seesSite(given)).toBe(false);
});

test.each(['owner', 'receiver'])('an open socket hears the site from acceptance until the %s ends it', async (side) => {
  const unshared = await addDevice(owner);
  const live = await listen(receiver);
  const readies = (count) =>
    eventually(() => expect(live.messages.filter(({ type }) => type === 'ready')).toHaveLength(count));
  const heard = () => live.upserts('states').flatMap(({ values }) => values[0] ?? []);

  await accept(receiver);
  await readies(2);
  await unshared.report({ moisture: 11 });
  await device.report({ moisture: 21 });
  await eventually(() => expect(heard()).toEqual([21]));

  await { owner, receiver }[side].delete(`/shares/${offer.id}`);
  await device.report({ moisture: 22 });
  await readies(3);
  await (await addDevice(receiver)).report({ moisture: 31 });
  await eventually(() => expect(heard()).toContain(31));
  expect(heard()).not.toContain(22);
  expect(JSON.stringify(live.messages)).not.toContain(unshared.id);
  expect(await seesSite(receiver)).toBe(false);
});
