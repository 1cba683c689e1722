import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';

import { insertMany } from '@/api/platform/database/queries';
import { MINUTE } from '@/domain/time';

import { listen } from '../support/live';
import { newAdmin, newMember } from '../support/people';
import { startTestServer } from '../support/server';
import { square, squareRing } from '../support/shapes';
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

const names = async (client, path) => (await client.get(path)).items.map(({ name }) => name);
const addArea = (site, fields) =>
  admin.post('/areas', { site_id: site.id, name: 'Block 4', geometry: square(0, 0, 0.01), ...fields });

async function refusal(client, method, path, sent?) {
  const { status, body } = await client.send(method, path, sent);
  return [status, ...(body.details ?? []).slice(0, 1).map(({ field }) => field)].join(' ');
}

describe('sites', () => {
  test('a time zone follows the position unless it was chosen, and an edit touches nothing else', async () => {
    const site = await addSite(admin, { lat: 40.4, lon: -3.7, use: 'industrial', notes: 'Gate 4711' });
    const path = `/sites/${site.id}`;
    expect(site).toMatchObject({ timezone: 'Europe/Madrid', project_id: null, shared_by: null });
    expect(await admin.patch(path, {})).toEqual(site);
    await admin.patch(path, { lat: 38.7, lon: -9.1 });
    expect(await admin.get(path)).toEqual({ ...site, lat: 38.7, lon: -9.1, timezone: 'Europe/Lisbon' });
    await admin.patch(path, { timezone: 'UTC' });
    expect((await admin.patch(path, { lat: 40.4, lon: -3.7 })).timezone).toBe('UTC');
  });

  test('bad input names its field', async () => {
    const foreign = await (await newAdmin(server)).post('/projects', { name: 'Theirs' });
    const tried = [
      { name: ' ' },
      { lat: 91 },
      { lon: '10' },
      { use: 'mining' },
      { timezone: 'Mars/Base' },
      { project_id: foreign.id },
    ];
    expect(
      await Promise.all(
        tried.map((fields) => refusal(admin, 'POST', '/sites', { name: 'A', lat: 1, lon: 1, ...fields })),
      ),
    ).toEqual(['400 name', '400 lat', '400 lon', '400 use', '400 timezone', '404 project_id']);
    expect(await names(admin, '/sites')).toEqual([]);
  });

  test('are searched and paged by name', async () => {
    for (const name of ['Weir', 'Hill 100%', 'Home']) await addSite(admin, { name });
    const first = await admin.get('/sites?limit=2');
    expect(await names(admin, `/sites?cursor=${first.next_cursor}`)).toEqual(['Weir']);
    expect(await names(admin, '/sites?q=%25')).toEqual(['Hill 100%']);
  });

  test('one with devices, archived ones too, is deleted only by moving them', async () => {
    const [site, target, foreign] = [await addSite(admin), await addSite(admin), await addSite(await newAdmin(server))];
    const [device, area] = [await addDevice(admin, { site_id: site.id }), await addArea(site)];
    await admin.patch(`/devices/${device.id}`, { archived: true });
    const path = `/sites/${site.id}`;
    expect(await refusal(admin, 'DELETE', path)).toBe('409');
    expect(await refusal(admin, 'DELETE', `${path}?move_devices_to=${site.id}`)).toBe('400 move_devices_to');
    expect(await refusal(admin, 'DELETE', `${path}?move_devices_to=${foreign.id}`)).toBe('404 move_devices_to');

    const live = await listen(admin);
    await admin.delete(`${path}?move_devices_to=${target.id}`);
    expect((await admin.get(`/devices/${device.id}`)).site_id).toBe(target.id);
    await eventually(() => expect([live.removed('sites'), live.removed('areas')]).toEqual([[site.id], [area.id]]));
    expect(live.upserts('devices').at(-1).site_id).toBe(target.id);
  });

  test('activity tells who changed what, and when devices changed status, a page at a time', async () => {
    await admin.patch('/me', { display_name: 'Ana' });
    const site = await addSite(admin);
    await server.advance(MINUTE);
    const device = await addDevice(admin, { site_id: site.id });
    await server.advance(MINUTE);
    await device.report({ moisture: 30 });
    await server.advance(5 * MINUTE);
    await admin.patch(`/sites/${site.id}`, { name: site.name, notes: 'Gate 4711', use: 'industrial' });

    const path = `/sites/${site.id}/activity`;
    const first = await admin.get(`${path}?limit=2`);
    const rest = await admin.get(`${path}?cursor=${first.next_cursor}`);
    expect([...first.items, ...rest.items].map(({ text }) => text)).toEqual([
      "Ana changed the site's use and notes",
      'Block 4 probe went offline',
      'Block 4 probe turned OK',
      expect.stringMatching(/^Ana added .*Block 4 probe/),
      'Ana created the site',
    ]);
    const consultant = await newMember(admin, 'viewer', [site.id]);
    expect((await consultant.get(path)).items.map(({ status }) => status)).toEqual(['offline', 'ok']);
  });
});

describe('areas', () => {
  test('are measured with their holes and parts, or as a circle', async () => {
    const site = await addSite(admin);
    // At the equator a hundredth of a degree is 1,112 m, so its square is 123.6 ha.
    const parts = [[squareRing(0, 0, 0.01), squareRing(0.002, 0.002, 0.005)], [squareRing(0, 1, 0.01).reverse()]];
    const area = await addArea(site, { geometry: { type: 'MultiPolygon', coordinates: parts }, purpose: 'Almonds' });
    expect(area.hectares).toBeCloseTo(123.64 * 1.75, 1);

    const path = `/areas/${area.id}`;
    const pivot = await admin.patch(path, { circle: { lat: -34, lon: 142, radius_m: 400 } });
    expect(pivot).toMatchObject({ purpose: 'Almonds', hectares: expect.closeTo(50.27), geometry: { type: 'Polygon' } });
    expect(await admin.patch(path, { name: 'Pivot' })).toEqual({ ...pivot, name: 'Pivot' });
    await admin.patch(path, { geometry: pivot.geometry });
    expect(await admin.get(path)).toMatchObject({ circle: null, hectares: expect.closeTo(50.27, 0) });
    expect(await names(admin, `/areas?site_id=${(await addSite(admin)).id}`)).toEqual([]);
    await admin.delete(path);
    expect(await names(admin, '/areas')).toEqual([]);
  });

  test('a missing, open, empty, flat or huge boundary is refused', async () => {
    const site = await addSite(admin);
    const polygon = (ring) => ({ type: 'Polygon', coordinates: [ring] });
    const huge = [...range(100_000).map((step) => [step / 1000, step % 2]), [0, 0]];
    const flat = [
      [0, 0],
      [1, 0],
      [2, 0],
      [0, 0],
    ];
    for (const geometry of [
      undefined,
      { type: 'Point', coordinates: [0, 0] },
      { type: 'Polygon' },
      ...[squareRing(0, 0, 1).slice(0, 4), [], [[], [], [], []], flat, huge].map(polygon),
    ]) {
      expect(await refusal(admin, 'POST', '/areas', { site_id: site.id, name: 'A', geometry })).toMatch(
        /^400 geometry/,
      );
    }
  });
});

describe('projects', () => {
  test('take sites in and let them go, and leave them standing when deleted', async () => {
    const [home, hill] = [await addSite(admin, { name: 'Home' }), await addSite(admin, { name: 'Hill' })];
    const project = await admin.post('/projects', { name: 'Orchards', site_ids: [home.id] });
    const path = `/projects/${project.id}`;
    await admin.patch(path, { name: 'Vines' });
    expect(await names(admin, `/sites?project_id=${project.id}`)).toEqual(['Home']);
    expect(
      await refusal(admin, 'PATCH', path, { name: 'Lost', site_ids: [(await addSite(await newAdmin(server))).id] }),
    ).toBe('404 site_ids');
    expect((await admin.patch(path, { site_ids: [hill.id] })).name).toBe('Vines');
    expect(await names(admin, `/sites?project_id=${project.id}`)).toEqual(['Hill']);

    const live = await listen(admin);
    await admin.delete(path);
    await eventually(() => expect(live.removed('projects')).toEqual([project.id]));
    expect(live.upserts('sites')).toContainEqual(hill);
  });

  test('are limited in number', async () => {
    const rows = range(4999).map(() => ({ id: randomUUID(), org_id: admin.orgId, name: 'One of many' }));
    await server.services.database.write(async (tx) => {
      await insertMany(tx, 'projects', rows);
      tx.announce({ topic: 'projects', org_id: admin.orgId, ids: rows.map(({ id }) => id) });
    });
    await admin.post('/projects', { name: 'The last' });
    expect((await admin.send('POST', '/projects', { name: 'Too many' })).body.message).toContain(
      'at most 5,000 projects',
    );
  });
});

test('only its own admins change a site or its areas, and those who may not see it find nothing', async () => {
  const project = await admin.post('/projects', { name: 'Orchards' });
  const site = await addSite(admin, { project_id: project.id, notes: 'Gate 4711' });
  const area = await addArea(site);
  const [operator, stranger, neighbour] = [
    await newMember(admin, 'operator'),
    await newAdmin(server),
    await newAdmin(server),
  ];
  const elsewhere = await newMember(admin, 'viewer', [(await addSite(admin)).id]);
  await shareSite(admin, site.id, neighbour);

  const things = [`/sites/${site.id}`, `/areas/${area.id}`];
  const reads = [...things, `/sites/${site.id}/figures`, `/sites/${site.id}/activity`].map((path) => ['GET', path]);
  const writes = [
    ...things.flatMap((path) => [
      ['PATCH', path, { name: 'Mine' }],
      ['DELETE', path],
    ]),
    ['POST', '/areas', { ...area, id: undefined }],
    ['POST', '/projects', { name: 'Mine', site_ids: [site.id] }],
  ];
  const statuses = async (client, requests) =>
    [...new Set((await Promise.all(requests.map((each) => client.send(...each)))).map(({ status }) => status))].join();
  const outcomes = [];
  for (const client of [operator, neighbour, elsewhere, stranger])
    outcomes.push(`${await statuses(client, reads)} ${await statuses(client, writes)}`);
  expect(outcomes).toEqual(['200 403', '200 403', '404 403', '404 404']);

  expect((await neighbour.get('/sites')).items).toEqual([
    { ...site, shared_by: 'Riverbend Farms', notes: '', project_id: null },
  ]);
  expect((await neighbour.get(`/sites/${site.id}/activity`)).items).toEqual([]);
  for (const client of [neighbour, elsewhere]) {
    expect(await names(client, '/projects')).toEqual([]);
    expect(await names(client, `/sites?project_id=${project.id}`)).toEqual([]);
  }

  const live = await listen(neighbour);
  await admin.delete(`/sites/${site.id}`);
  await eventually(() => expect(live.messages.filter(({ type }) => type === 'ready').length).toBeGreaterThan(1));
  expect(await names(neighbour, '/sites')).toEqual([]);
});
