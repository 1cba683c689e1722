import { MAX_VIEWS_A_PERSON } from '@/domain/map/views';

import { newAdmin, newMember, type Person } from '../support/people';
import { startTestServer, type TestServer } from '../support/server';
import { addSite } from '../support/things';

const camera = { lat: -34.18, lon: 142.16, zoom: 14.5 };

let server: TestServer;
let admin: Person;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  admin = await newAdmin(server);
});
afterAll(() => server.stop());

async function namesFor(person: Person) {
  return (await person.get('/map-views')).items.map(({ name }) => name);
}

test('a view keeps what a change does not name, until it is deleted', async () => {
  const fields = {
    name: 'Dry blocks',
    camera,
    filters: { statuses: ['alarm'] },
    quantity: 'soil_moisture',
    shared: true,
  };
  const { id } = await admin.post('/map-views', fields);
  await admin.patch(`/map-views/${id}`, { name: 'Driest blocks' });
  expect(await admin.get(`/map-views/${id}`)).toEqual({ ...fields, id, owner_id: admin.userId, name: 'Driest blocks' });
  await admin.delete(`/map-views/${id}`);
  expect(await namesFor(admin)).toEqual([]);
});

test('a personal view is seen by its owner alone, and a shared one by members who see every site', async () => {
  const operator = await newMember(admin, 'operator');
  const personal = await operator.post('/map-views', { name: 'Mine', camera });
  const shared = await operator.post('/map-views', { name: 'Ours', camera, shared: true });
  const customer = await newMember(admin, 'viewer', [(await addSite(admin)).id]);
  const stranger = await newAdmin(server);

  expect(await namesFor(operator)).toEqual(['Mine', 'Ours']);
  expect(await namesFor(admin)).toEqual(['Ours']);
  expect(await namesFor(await newMember(admin, 'viewer'))).toEqual(['Ours']);
  expect(await namesFor(customer)).toEqual([]);
  expect((await admin.send('DELETE', `/map-views/${personal.id}`)).status).toBe(404);
  expect((await customer.send('GET', `/map-views/${shared.id}`)).status).toBe(404);
  expect((await stranger.send('PATCH', `/map-views/${shared.id}`, { name: 'Taken' })).status).toBe(404);
});

test("viewers save nothing, and only an admin changes another's shared view", async () => {
  const [owner, colleague] = [await newMember(admin, 'operator'), await newMember(admin, 'operator')];
  const viewer = await newMember(admin, 'viewer');
  const { id } = await owner.post('/map-views', { name: 'Ours', camera, shared: true });

  expect((await viewer.send('POST', '/map-views', { name: 'Mine', camera })).status).toBe(403);
  expect((await colleague.send('PATCH', `/map-views/${id}`, { name: 'Mine' })).status).toBe(403);
  expect((await colleague.send('DELETE', `/map-views/${id}`)).status).toBe(403);
  expect(await admin.patch(`/map-views/${id}`, { name: 'Tidied' })).toMatchObject({
    name: 'Tidied',
    owner_id: owner.userId,
  });
});

test.each([
  ['camera.lat', { camera: { ...camera, lat: 91 } }],
  ['quantity', { quantity: 'latitude' }],
  ['filters.group_ids.0', { filters: { group_ids: ['north'] } }],
])('a bad %s is refused by name', async (field, fields) => {
  const { status, body } = await admin.send('POST', '/map-views', { name: 'View', camera, ...fields });
  expect([status, body.details[0].field]).toEqual([400, field]);
});

test('a person cannot save views without end', async () => {
  for (let count = 0; count < MAX_VIEWS_A_PERSON; count++)
    await admin.post('/map-views', { name: `View ${count}`, camera });
  expect((await admin.send('POST', '/map-views', { name: 'One more', camera })).body.code).toBe('too_many_views');
});
