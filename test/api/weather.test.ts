import { randomUUID } from 'node:crypto';

import { MAX_WEATHER_SITES } from '@/domain/map/weather';
import { HOUR, MINUTE } from '@/domain/time';

import { newAdmin, type Person } from '../support/people';
import { startTestServer, type TestServer } from '../support/server';
import { addDevice, addSite } from '../support/things';

const reportAt = jest.fn();

let server: TestServer;
let admin: Person;
beforeEach(async () => {
  reportAt.mockReset().mockImplementation(async () => ({ temperatureC: 12, lowC: 5, observedAt: server.now() }));
  server = await startTestServer({ adapters: { weather: { name: 'District forecast', reportAt } } });
  admin = await newAdmin(server);
});
afterEach(() => server.stop());

function weatherAt(...sites: { id: string }[]) {
  return admin.get(`/weather?site_ids=${sites.map(({ id }) => id)}`);
}

function addStation(site: { id: string }, fields = {}) {
  const channels = [
    { key: 'air', unit: '°F', quantity: 'air_temperature' },
    { key: 'wind', unit: 'm/s', quantity: 'wind_speed' },
  ];
  return addDevice(admin, { site_id: site.id, type: 'weather_station', name: 'Ridge station', channels, ...fields });
}

test("a site's coldest fresh station speaks for it, and then the source", async () => {
  const site = await addSite(admin);
  await (await addStation(site)).report({ air: 50, wind: 1 });
  await (await addStation(site, { name: 'Gully station' })).report({ air: 33.8, wind: 2.5 });
  await (await addStation(site, { name: 'Cold room', type: 'sensor' })).report({ air: 0 });
  expect((await weatherAt(site)).items).toMatchObject([
    { source: 'Gully station', temperature_c: expect.closeTo(1), wind_kmh: 9, frost_risk: true },
  ]);
  expect(reportAt).not.toHaveBeenCalled();

  await server.advance(4 * MINUTE);
  expect((await weatherAt(site)).items).toMatchObject([
    { source: 'District forecast', temperature_c: 12, frost_risk: false },
  ]);
});

test('a cold night ahead is a frost risk', async () => {
  reportAt.mockResolvedValue({ temperatureC: 11, lowC: -1, observedAt: server.now() });
  expect((await weatherAt(await addSite(admin))).items).toMatchObject([{ frost_risk: true, low_c: -1 }]);
});

test('a place with no coverage is left out, and the source is asked once in ten minutes', async () => {
  reportAt.mockResolvedValue(null);
  const neighbours = [await addSite(admin), await addSite(admin, { lat: -34.181 })];
  expect(await weatherAt(...neighbours)).toEqual({ items: [], pending: false });
  await weatherAt(...neighbours);
  expect(reportAt).toHaveBeenCalledTimes(1);
  await server.advance(10 * MINUTE);
  await weatherAt(...neighbours);
  expect(reportAt).toHaveBeenCalledTimes(2);
});

test('a slow source holds nothing up', async () => {
  let answer;
  reportAt.mockReturnValue(
    new Promise((resolve) => {
      answer = resolve;
    }),
  );
  const [measured, other] = [await addSite(admin), await addSite(admin, { lat: -35 })];
  await (await addStation(measured)).report({ air: 50 });
  expect(await weatherAt(measured, other)).toMatchObject({ items: [{ site_id: measured.id }], pending: true });
  answer({ temperatureC: 20, observedAt: server.now() });
  expect(await weatherAt(other)).toMatchObject({ items: [{ temperature_c: 20 }], pending: false });
  expect(reportAt).toHaveBeenCalledTimes(1);
});

test('when the source fails, its last report stands until it is three hours old', async () => {
  const site = await addSite(admin);
  const first = await weatherAt(site);
  reportAt.mockRejectedValue(new Error('Down'));
  await server.advance(HOUR);
  expect(await weatherAt(site)).toEqual(first);
  await server.advance(2 * HOUR + MINUTE);
  expect(await weatherAt(site)).toEqual({ items: [], pending: false });
});

test("another organisation's site has no weather, and too many sites are refused", async () => {
  const site = await addSite(admin);
  await (await addStation(site)).report({ air: 50 });
  expect((await (await newAdmin(server)).get(`/weather?site_ids=${site.id}`)).items).toEqual([]);
  expect(reportAt).not.toHaveBeenCalled();
  const tooMany = Array.from({ length: MAX_WEATHER_SITES + 1 }, () => randomUUID());
  expect((await admin.send('GET', `/weather?site_ids=${tooMany}`)).status).toBe(400);
});
