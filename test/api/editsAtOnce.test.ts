import { deviceChangesBetween } from '@/domain/devices/formChanges';
import { groupChangesBetween } from '@/domain/groups/changes';

import { addOneOfEverything } from '../support/everything';
import { newAdmin, newMember } from '../support/people';
import { startTestServer } from '../support/server';
import { addDevice } from '../support/things';

const ROUNDS = 6;

const named = (round: number) => ({ name: `Name ${round}` });

/**
 * For each PATCH route, two edits of different fields, with new values in every round. Null is for a route with only
 * one field. A new route needs a line here, and its thing in `addOneOfEverything`.
 */
const TWO_EDITS = {
  '/annotations/:id': (round) => [{ text: `Text ${round}` }, { category: ['harvest', 'spraying'][round % 2] }],
  '/api-tokens/:id': null,
  '/lines/:id': (round) => [named(round), { kind: round % 2 ? 'pipe' : 'fence' }],
  '/areas/:id': (round) => [named(round), { purpose: `Crop ${round}` }],
  '/channels/:id': (round) => [{ label: `Label ${round}` }, { expected_interval_s: 600 + round }],
  '/dashboards/:id': (round) => [named(round), { visibility: ['org', 'team'][round % 2] }],
  '/device-templates/:id': null,
  '/devices/:id': (round) => [named(round), { expected_interval_s: 600 + round }],
  '/graphs/:id': (round) => [{ range: ['7d', '24h'][round % 2] }, { aggregation: ['min', 'max'][round % 2] }],
  '/group-rules/:id': (round) => [named(round), { duration_s: 60 + round }],
  '/groups/:id': (round) => [named(round), { filter: { tags: [`tag ${round}`] } }],
  '/integration-keys/:id': null,
  '/layers/:id': (round) => [named(round), { attribution: `Survey ${round}` }],
  '/map-views/:id': (round) => [named(round), { camera: { lat: round, lon: 1, zoom: 5 } }],
  '/me': (round) => [{ display_name: `Name ${round}` }, { preferences: { sms: round % 2 === 1 } }],
  '/members/:id': (round, ids) => [{ role: 'viewer' }, { role: 'viewer', site_ids: round % 2 ? 'all' : [ids.sites] }],
  '/mqtt-sources/:id': (round) => [named(round), { topic: `shed${round}/{id}` }],
  '/orgs/:id': (round) => [named(round), { timezone: ['Europe/Madrid', 'Africa/Nairobi'][round % 2] }],
  '/projects/:id': (round) => [named(round), {}],
  '/reports/:id': (round) => [named(round), { format: ['csv', 'pdf'][round % 2] }],
  '/rules/:id': (round) => [{ threshold: round }, { condition: ['above', 'below'][round % 2] }],
  '/sites/:id': (round) => [named(round), { notes: `Note ${round}` }],
  '/webhooks/:id': (round) => [named(round), { batch_s: 20 + round }],
};

let server, admin;
beforeAll(async () => {
  server = await startTestServer({ env: { LAPWING_WEBHOOK_ALLOW: '127.0.0.0/8' } });
  admin = await newAdmin(server);
});
afterAll(() => server.stop());

async function addThings() {
  const { ids } = await addOneOfEverything(admin, server.now(), `${server.url}/healthz`);
  return { ids, pathOf: (route: string) => route.replace(':id', ids[route.split('/')[1]]) };
}

const patchAtOnce = (path: string, bodies: object[]) => Promise.all(bodies.map((body) => admin.patch(path, body)));

describe('two edits of different fields', () => {
  let things;
  beforeAll(async () => {
    things = await addThings();
  });

  test('are tried on every PATCH route', () => {
    const routes = server.calls.filter(({ method }) => method === 'PATCH').map(({ path }) => path);
    expect(routes.sort()).toEqual(Object.keys(TWO_EDITS).sort());
  });

  test.each(Object.entries(TWO_EDITS).filter(([, edits]) => edits))('both stand on %s', async (route, editsOf) => {
    const path = things.pathOf(route);
    for (let round = 0; round < ROUNDS; round++) {
      const [first, second] = editsOf(round, things.ids);
      await patchAtOnce(path, [first, second]);
      const stored = await admin.get(path);
      expect(stored.user ?? stored).toMatchObject({ ...first, ...second });
    }
  });
});

describe('changes to one list', () => {
  let things, devices, people;
  beforeAll(async () => {
    things = await addThings();
    devices = [await addDevice(admin), await addDevice(admin), await addDevice(admin)];
    people = [admin, await newMember(admin, 'operator'), await newMember(admin, 'operator')];
    await admin.patch(things.pathOf('/members/:id'), { role: 'viewer' });
  });
  const channelIds = () => devices.map(({ channels }) => channels[0].id);
  const userIds = () => people.map(({ userId }) => userId);

  test.each([
    ['/rules/:id', 'recipient_user_ids', userIds],
    ['/rules/:id', 'notify', () => ['push', 'sms', 'widget']],
    ['/group-rules/:id', 'recipient_user_ids', userIds],
    ['/graphs/:id', 'channel_ids', channelIds],
    ['/webhooks/:id', 'channel_ids', channelIds],
    ['/reports/:id', 'recipients', () => people.map(({ email }) => email)],
    ['/members/:id', 'site_ids', () => devices.map(({ site_id }) => site_id)],
    ['/groups/:id', 'device_ids', () => devices.map(({ id }) => id)],
  ])('both stand on %s %s, and a whole list replaces', async (route, field, items) => {
    const path = things.pathOf(route);
    const [first, second, third] = items();
    const stored = async () => (await admin.get(path))[field].sort();
    for (let round = 0; round < ROUNDS; round++) {
      await admin.patch(path, { [field]: [first] });
      expect(await stored()).toEqual([first]);
      await patchAtOnce(path, [{ [field]: { add: [second] } }, { [field]: { add: [third], remove: [first] } }]);
      expect(await stored()).toEqual([second, third].sort());
    }
  });

  test.each([
    [{ notify: ['pigeon'] }, /"push"/],
    [{ notify: { add: ['pigeon'] } }, /"push"/],
    [{ notify: { append: ['sms'] } }, /append/],
    [{ recipient_user_ids: { add: ['00000000-0000-4000-8000-000000000000'] } }, /only members/],
  ])('%j is refused with its cause', async (body, cause) => {
    const answer = await admin.send('PATCH', things.pathOf('/rules/:id'), body);
    expect(answer).toMatchObject({ status: 400, body: { message: expect.stringMatching(cause) } });
  });

  test('a list may not end up emptier than a whole one may be', async () => {
    const path = things.pathOf('/graphs/:id');
    const answer = await admin.send('PATCH', path, { channel_ids: { remove: (await admin.get(path)).channel_ids } });
    expect(answer.body.details).toEqual([{ field: 'channel_ids', message: 'Choose a channel' }]);
  });

  test('a member picked by hand does not undo the filter that a colleague gave the group', async () => {
    const path = things.pathOf('/groups/:id');
    await admin.patch(path, { filter: { types: ['pump'] } });
    expect((await admin.send('PATCH', path, { device_ids: { add: [devices[0].id] } })).status).toBe(400);
    expect((await admin.get(path)).filter).toEqual({ types: ['pump'] });
  });
});

test('widgets are added, moved, changed and removed at once without losing any', async () => {
  const { channels } = await addDevice(admin);
  const widget = (title: string) => ({ type: 'line', title, channel_ids: [channels[0].id] });
  const { id, widgets } = await admin.post('/dashboards', { name: 'Farm', widgets: ['A', 'B', 'C'].map(widget) });
  const path = `/dashboards/${id}`;
  const [a, b, c] = widgets.map((each) => each.id);
  await patchAtOnce(path, [
    { add_widget: widget('D') },
    { move_widget: { id: b, by: -1 } },
    { change_widget: { id: a, title: 'A2' } },
    { change_widget: { id: a, range: '7d' } },
    { remove_widget: { id: c } },
  ]);
  expect((await admin.get(path)).widgets).toMatchObject([{ title: 'B' }, { title: 'A2', range: '7d' }, { title: 'D' }]);
  expect((await admin.send('PATCH', path, { change_widget: { id: c, title: 'C2' } })).body.message).toMatch(/removed/);
});

test("a device's form keeps the tag and the channel label that a colleague saved while it was open", async () => {
  const device = await addDevice(admin, { tags: ['north', 'old'], channels: [{ key: 'air' }, { key: 'soil' }] });
  const path = `/devices/${device.id}`;
  const opened = { name: device.name, tags: device.tags, channels: device.channels, group_ids: [] };
  const [air, soil] = device.channels;
  const save = (fields) => admin.patch(path, deviceChangesBetween(opened, { ...opened, ...fields }));
  await save({ tags: ['north', 'old', 'drip'], channels: [{ ...air, label: 'Canopy' }, soil] });
  expect(await save({ tags: ['North'], channels: [air, { ...soil, label: 'Roots' }] })).toMatchObject({
    tags: ['drip', 'North'],
    channels: [{ label: 'Canopy' }, { label: 'Roots' }],
  });
});

test('an edit of one channel keeps the key, the order and the removal that a colleague saved', async () => {
  const device = await addDevice(admin, { channels: [{ key: 'air' }, { key: 'soil' }, { key: 'spare' }] });
  const opened = { tags: [], channels: device.channels, group_ids: [] };
  const [air, soil, spare] = device.channels;
  const save = (channels) =>
    admin.patch(`/devices/${device.id}`, deviceChangesBetween(opened, { ...opened, channels }));
  await save([{ key: 'tank' }, { ...soil, key: 'vwc' }, air]);
  const { channels } = await save([air, { ...soil, label: 'Roots' }, { ...spare, label: 'Late' }, { key: 'wind' }]);
  expect(channels).toMatchObject([{ key: 'tank' }, { key: 'vwc', label: 'Roots' }, { key: 'air' }, { key: 'wind' }]);
});

test("a group's form keeps what a colleague changed in its filter, and empties a list only on purpose", async () => {
  const filter = { tags: ['north', 'south'], types: ['pump'] };
  const opened = await admin.post('/groups', { name: 'Pumps', filter });
  const save = (lists) =>
    admin.send(
      'PATCH',
      `/groups/${opened.id}`,
      groupChangesBetween(opened, { ...opened, filter: { ...filter, ...lists } }),
    );
  await save({ tags: ['north'], quantities: ['flow'] });
  expect((await save({ types: [], quantities: ['pressure'] })).body.filter).toEqual({
    tags: ['north'],
    types: [],
    quantities: ['flow', 'pressure'],
  });
  expect((await save({ tags: ['south'] })).body.message).toMatch(/empty a list/);
  await admin.patch(`/groups/${opened.id}`, { device_ids: [] });
  expect((await save({ types: ['sensor'] })).body.message).toMatch(/picked by hand/);
});

test('two people who resolve one alert both keep their note', async () => {
  const path = (await addThings()).pathOf('/alerts/:id');
  const notes = ['Opened the valve', 'Replaced the probe'];
  await Promise.all([...notes, ''].map((note) => admin.post(`${path}/resolve`, { note })));
  expect((await admin.get(path)).note.split('\n').sort()).toEqual(notes);
});
