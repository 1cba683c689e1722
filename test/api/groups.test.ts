import { MINUTE } from '@/domain/time';

import { listen } from '../support/live';
import { newAdmin, newMember } from '../support/people';
import { startTestServer } from '../support/server';
import { addDevice, addSite, shareSite } from '../support/things';
import { eventually } from '../support/waiting';

let server, admin, site;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  admin = await newAdmin(server);
  site = await addSite(admin);
});
afterAll(() => server.stop());

const FROST = {
  name: 'Frost risk',
  quantity: 'air_temperature',
  condition: 'below',
  threshold: 0,
  severity: 'critical',
};

const station = (unit = '°C', fields = {}) =>
  addDevice(admin, {
    site_id: site.id,
    type: 'weather_station',
    channels: [{ key: 't', label: 'Air', quantity: 'air_temperature', unit }],
    ...fields,
  });
const addGroup = (fields) => admin.post('/groups', { name: 'Frost watch', ...fields });
const addRule = (group, fields = {}) => admin.post('/group-rules', { ...FROST, group_id: group.id, ...fields });
const membersOf = async (group) => (await admin.get(`/groups/${group.id}`)).device_ids.sort();
const rulesOf = async (device) => (await admin.get(`/rules?device_id=${device.id}`)).items;
const thresholdsOf = async (device) => (await rulesOf(device)).map(({ threshold }) => threshold);
const alertsOf = async (device) => (await admin.get(`/alerts?device_id=${device.id}`)).items;

describe('members', () => {
  test('are picked across sites, and a device can be in many groups', async () => {
    const [near, far] = [await station(), await addDevice(admin)];
    const both = await addGroup({ device_ids: [near.id, far.id, near.id] });
    const one = await addGroup({ name: 'Alone', device_ids: [near.id] });
    await admin.patch(`/groups/${both.id}`, { name: 'Both' });
    expect(await membersOf(both)).toEqual([near.id, far.id].sort());
    await admin.patch(`/groups/${both.id}`, { device_ids: [far.id] });
    expect((await admin.get('/groups')).items).toEqual([one, { ...both, name: 'Both', device_ids: [far.id] }]);
  });

  test('follow a filter as statuses change, and leave when archived', async () => {
    const [silent] = [await station('°C', { tags: ['Gully'] }), await station()];
    const group = await addGroup({ filter: { tags: ['gully'], statuses: ['offline'] } });
    await silent.report({ t: 4 });
    expect(await membersOf(group)).toEqual([]);
    await server.advance(4 * MINUTE);
    expect(await membersOf(group)).toEqual([silent.id]);
    await admin.patch(`/devices/${silent.id}`, { archived: true });
    expect(await membersOf(group)).toEqual([]);
  });

  test('of a filter on a deleted site are none, not all, and the group can still be edited', async () => {
    await station();
    const gone = await addSite(admin);
    const group = await addGroup({ filter: { site_ids: [gone.id] } });
    await admin.delete(`/sites/${gone.id}`);
    expect(await membersOf(group)).toEqual([]);
    expect(
      (await admin.patch(`/groups/${group.id}`, { filter: { site_ids: [gone.id, site.id] } })).device_ids,
    ).toHaveLength(1);
  });

  test("cannot be another organisation's, and only admins choose them", async () => {
    const stranger = await newAdmin(server);
    const foreign = await addDevice(stranger);
    const tried = [
      { device_ids: [foreign.id] },
      { filter: { site_ids: [foreign.site_id] } },
      { filter: {}, device_ids: [(await station()).id] },
      { filter: { type: ['pump'] } },
    ];
    const answers = await Promise.all(tried.map((fields) => admin.send('POST', '/groups', { name: 'A', ...fields })));
    expect(answers.map(({ status, body }) => `${status} ${body.details[0].field}`)).toEqual([
      '404 device_ids',
      '404 filter.site_ids',
      '400 device_ids',
      '400 filter',
    ]);
    expect((await admin.get('/groups')).items).toEqual([]);

    const group = await addGroup({});
    const rule = await addRule(group);
    const [operator, viewer] = [await newMember(admin, 'operator'), await newMember(admin, 'viewer')];
    const edit = (path) =>
      Promise.all(
        [operator, viewer, stranger].map(async (client) => (await client.send('PATCH', path, { name: 'B' })).status),
      );
    expect(await edit(`/groups/${group.id}`)).toEqual([403, 403, 404]);
    expect(await edit(`/group-rules/${rule.id}`)).toEqual([200, 403, 404]);
  });

  test('are all that a viewer of some sites learns of a group', async () => {
    const project = await admin.post('/projects', { name: 'Secret project' });
    const hidden = await addSite(admin, { project_id: project.id });
    const [seen, unseen] = [
      await station('°C', { tags: ['frost'] }),
      await station('°C', { site_id: hidden.id, tags: ['secret'] }),
    ];
    const viewer = await newMember(admin, 'viewer', [site.id]);
    const live = await listen(viewer);
    const secret = await addGroup({ name: 'Secret picks', device_ids: [unseen.id] });
    await addGroup({ name: 'Secret filter', filter: { project_ids: [project.id] } });
    const later = await addGroup({ name: 'Pumps', filter: { types: ['pump'] } });
    await addGroup({ name: 'Picked', device_ids: [seen.id, unseen.id] });
    await addGroup({ name: 'Filtered', filter: { site_ids: [site.id, hidden.id], tags: ['frost', 'secret'] } });

    const { items } = await viewer.get('/groups');
    expect(items).toMatchObject([{ filter: { site_ids: [site.id], tags: ['frost'] } }, { device_ids: [seen.id] }]);
    expect((await viewer.send('GET', `/groups/${secret.id}`)).status).toBe(404);
    await eventually(() => expect(live.upserts('groups')).toHaveLength(2));
    await admin.patch(`/devices/${seen.id}`, { type: 'pump' });
    await eventually(() => expect(live.upserts('groups')).toContainEqual(later));
    const heard = JSON.stringify([
      await viewer.get('/snapshot'),
      await viewer.get(`/groups/${items[0].id}`),
      live.messages,
    ]);
    expect(heard).not.toMatch(new RegExp(['secret', secret.id, hidden.id, unseen.id, project.id].join('|'), 'i'));
  });
});

describe('a rule of a group', () => {
  test('reaches each member in its own unit, and names those that cannot have it', async () => {
    const neighbour = await newAdmin(server, { name: 'Hillside' });
    const borrowed = await addDevice(neighbour, {
      name: 'Theirs',
      channels: [{ key: 't', quantity: 'air_temperature', unit: '°C' }],
    });
    await shareSite(neighbour, borrowed.site_id, admin);
    const [celsius, fahrenheit] = [await station(), await station('degF')];
    await station('counts', { name: 'Raw logger' });
    await addDevice(admin, { name: 'Probe' });

    const rule = await addRule(await addGroup({ filter: {} }));
    expect(rule.applied).toBe(2);
    expect(rule.skipped.map(({ name, reason }) => `${name}: ${reason}`)).toEqual([
      'Probe: Has no channel for Air temperature',
      'Raw logger: The unit “counts” of Air is unknown',
      'Theirs: Belongs to Hillside',
    ]);
    expect((await neighbour.get(`/rules?device_id=${borrowed.id}`)).items).toEqual([]);
    await fahrenheit.report({ t: 32 }, server.now() - 1);
    expect(await alertsOf(fahrenheit)).toEqual([]);
    await fahrenheit.report({ t: 31.9 });
    expect(await alertsOf(fahrenheit)).toMatchObject([{ name: 'Frost risk', state: 'active' }]);

    await admin.patch(`/group-rules/${rule.id}`, { condition: 'rate_change', threshold: -9, unit: '°F' });
    expect([await thresholdsOf(celsius), await thresholdsOf(fahrenheit)]).toEqual([[-5], [-9]]);
  });

  test('follows devices in and out of a filter, whichever edit moves them', async () => {
    const project = await admin.post('/projects', { name: 'Orchards', site_ids: [site.id] });
    await addRule(await addGroup({ filter: { project_ids: [project.id], uses: ['agriculture'], tags: ['frost'] } }));
    const device = await station('°C', { tags: ['frost'] });
    const elsewhere = await addSite(admin);
    const [devicePath, sitePath, projectPath] = [
      `/devices/${device.id}`,
      `/sites/${site.id}`,
      `/projects/${project.id}`,
    ];
    expect(await thresholdsOf(device)).toEqual([0]);
    for (const [path, leave, rejoin] of [
      [devicePath, { tags: [] }, { tags: ['Frost'] }],
      [devicePath, { site_id: elsewhere.id }, { site_id: site.id }],
      [sitePath, { use: 'industrial' }, { use: 'agriculture' }],
      [sitePath, { project_id: null }, { project_id: project.id }],
      [projectPath, { site_ids: [] }, { site_ids: [site.id] }],
      [`/channels/${device.channels[0].id}`, { unit: 'counts' }, { unit: '°C' }],
    ]) {
      await admin.patch(path, leave);
      expect([leave, await thresholdsOf(device)]).toEqual([leave, []]);
      await admin.patch(path, rejoin);
      expect([rejoin, await thresholdsOf(device)]).toEqual([rejoin, [0]]);
    }
    await admin.delete(projectPath);
    expect(await thresholdsOf(device)).toEqual([]);
  });

  test('keeps an open alert through edits, and closes it when the device or the group goes', async () => {
    const [leaver, stayer] = [await station(), await station()];
    const own = await admin.post('/rules', { device_id: stayer.id, condition: 'offline' });
    const group = await addGroup({ device_ids: [leaver.id, stayer.id] });
    const rule = await addRule(group);
    for (const device of [leaver, stayer]) await device.report({ t: -3 });
    const [alert] = await alertsOf(stayer);

    await admin.patch(`/group-rules/${rule.id}`, { threshold: 2, name: 'Frost' });
    await admin.patch(`/groups/${group.id}`, { device_ids: [stayer.id] });
    expect(await alertsOf(leaver)).toMatchObject([{ state: 'resolved' }]);
    expect(await alertsOf(stayer)).toMatchObject([{ id: alert.id, name: 'Frost', state: 'active' }]);

    await admin.delete(`/groups/${group.id}`);
    expect((await admin.get(`/devices/${stayer.id}`)).status).toBe('ok');
    expect(await rulesOf(stayer)).toMatchObject([{ id: own.id }]);
  });

  test('can watch for silence, and be taken back', async () => {
    const group = await addGroup({});
    const rule = await admin.post('/group-rules', { group_id: group.id, condition: 'offline' });
    const device = await station('°C', { group_ids: [group.id] });
    await device.report({ t: 4 });
    await server.advance(4 * MINUTE);
    expect(await alertsOf(device)).toMatchObject([{ name: 'Not reporting', state: 'active' }]);
    await admin.delete(`/group-rules/${rule.id}`);
    expect(await rulesOf(device)).toEqual([]);
  });

  test('misses no device that is added at the same moment', async () => {
    const group = await addGroup({ filter: {} });
    const adding = Array.from({ length: 8 }, () => station());
    await Promise.all([addRule(group), addRule(group)]);
    for (const device of await Promise.all(adding)) expect(await thresholdsOf(device)).toEqual([0, 0]);
  });

  test('is refused with a status filter, or without a quantity, a threshold, a known unit or known recipients', async () => {
    const [byStatus, group] = [await addGroup({ filter: { statuses: ['alarm'] } }), await addGroup({})];
    const rule = await addRule(group);
    const post = (fields) => admin.send('POST', '/group-rules', { ...FROST, group_id: group.id, ...fields });
    const answers = [
      await post({ group_id: byStatus.id }),
      await admin.send('PATCH', `/groups/${group.id}`, { filter: { statuses: ['ok'] } }),
      await post({ quantity: null }),
      await admin.send('PATCH', `/group-rules/${rule.id}`, { quantity: 'pressure' }),
      await post({ unit: 'mm' }),
      await post({ recipient_user_ids: [(await newAdmin(server)).userId] }),
    ];
    expect(answers.map(({ status, body }) => `${status} ${body.details[0].field}`)).toEqual([
      '400 group_id',
      '400 filter.statuses',
      '400 quantity',
      '400 threshold',
      '400 unit',
      '400 recipient_user_ids',
    ]);
    expect((await admin.get(`/groups/${group.id}`)).filter).toBeNull();
  });
});
