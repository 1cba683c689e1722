import { listen } from '../support/live';
import { newAdmin, newMember } from '../support/people';
import { startTestServer } from '../support/server';
import { TRACK } from '../support/shapes';
import { addSite } from '../support/things';
import { eventually } from '../support/waiting';

let server, admin;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  admin = await newAdmin(server);
});
afterAll(() => server.stop());

const addLine = (site, name = 'Bore track') => admin.post('/lines', { site_id: site.id, name, ...TRACK });

test('a line is measured, reaches open maps, and goes with its site', async () => {
  const site = await addSite(admin);
  const live = await listen(admin);
  const line = await addLine(site);
  expect(line.length_m).toBeCloseTo(1112, 0);

  const { coordinates } = TRACK.geometry;
  const geometry = { type: 'MultiLineString', coordinates: [coordinates, coordinates] };
  await admin.patch(`/lines/${line.id}`, { kind: 'pipe', geometry });
  const changed = { ...line, kind: 'pipe', geometry, length_m: 2 * line.length_m };
  await eventually(() => expect(live.upserts('lines').at(-1)).toEqual(changed));

  await admin.delete(`/sites/${site.id}`);
  await eventually(() => expect(live.removed('lines')).toEqual([line.id]));
});

test('a viewer gets only the lines of their sites, and changes none', async () => {
  const [home, other] = [await addSite(admin), await addSite(admin)];
  const [line] = [await addLine(home), await addLine(other, 'Secret track')];
  const viewer = await newMember(admin, 'viewer', [home.id]);
  expect((await viewer.get('/snapshot')).lines).toEqual([line]);
  expect((await viewer.get('/lines')).items).toEqual([line]);
  expect((await viewer.send('DELETE', `/lines/${line.id}`)).status).toBe(403);
});
