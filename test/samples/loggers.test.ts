import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { importFile, sendImport } from '../support/importing';
import { startInstalledServer } from '../support/installed';
import { newAdmin } from '../support/people';
import { rawReadings } from '../support/readings';
import { addDevice, addSite } from '../support/things';

let server;
let admin;
beforeAll(async () => {
  server = await startInstalledServer({ startAt: Date.parse('2027-01-01T00:00:00Z') });
  admin = await newAdmin(server);
});
afterAll(() => server.stop());

const sample = (path: string) => readFileSync(join(process.env.LAPWING_SAMPLES, path));

async function importSample(path: string, options: object = { timezone: 'UTC' }, deviceFields = {}) {
  const device = await addDevice(admin, { channels: [], ...deviceFields });
  const send = () => importFile(admin, 'readings', sample(path), { filename: path, device_id: device.id, ...options });
  const result = await send();
  const { channels } = await admin.get(`/devices/${device.id}`);
  const channelOf = (key: string) => channels.find((channel) => channel.key === key);
  const statsOf = (key: string) =>
    admin.get(`/channels/${channelOf(key).id}/stats?from=2010-01-01T00:00:00Z&to=2027-01-01T00:00:00Z`);
  return { result, channels, channelOf, statsOf, send };
}

// prettier-ignore
test.each([
  ['loggers/hoboware-fahrenheit-ampm-gmt-7.csv', 260, '2010-08-18T21:00', '2013-02-08T23:00', 'Temp, °F (LGR S/N: 9724974, SEN S/N: 9724974)', 130, -2.06, 69.557, '°F'],
  ['loggers/hoboconnect-ph-temperature-adt.csv', 1272, '2024-10-25T18:30', '2024-10-28T17:00', 'Temperature (°C)', 424, 9.48, 13.93, '°C'],
  ['loggers/hoboware-soil-temperature-year-first.csv', 10_540, '2024-07-20T21:00', '2024-09-13T18:00', 'Temp, °C (LGR S/N: 20750528, SEN S/N: 20750528, LBL: 5)', 2635, 2.343, 15.915, '°C'],
  ['loggers/meter-zentra-em60g-soil.csv', 25_320, '2020-02-24T19:00', '2020-04-17T12:00', 'Port 3 / 5TE / m³/m³ Water Content', 1266, -0.023, 0.498, 'm³/m³'],
  ['loggers/solinst-levelogger-well.csv', 32_172, '2016-02-24T18:00', '2016-08-10T07:15', 'LEVEL', 16_086, 9.7927, 21.4293, 'm'],
  ['loggers/davis-weatherlink-salta.txt', 5808, '2026-12-14T01:00', '2026-12-21T08:00', 'Temp Out', 176, 14.2, 34.5, ''],
  ['loggers/ecowitt-sd-card-german.csv', 76, '2025-01-01T00:00', '2025-01-01T00:09', 'Temperatur Aussen(℃)', 4, 13.8, 14, '°C'],
  ['loggers/sentek-irrimax-nine-depths.csv', 110_479, '2023-03-08T10:00', '2023-08-17T18:00', 'A3(25)', 5780, 0.001182241, 23.2364, '%'],
  ['loggers/usgs-rdb-03401385-clock-change.txt', 3588, '2014-03-07T05:00', '2014-03-13T21:00', '02_00065', 598, 0.47, 0.64, 'ft'],
  ['loggers/ori-mlog-semicolon-decimal-comma.csv', 14_130, '2013-05-08T11:50', '2013-05-14T00:20', 'Temp [C]', 1570, 10.33, 20.99, '°C'],
  ['loggers/vemco-long-format-utc.csv', 6940, '2019-05-30T18:06', '2019-10-19T13:55', 'Temperature', 1545, 2.2, 17.5, '°C'],
  ['loggers/campbell-toa5-daily-rain.dat', 683, '2014-04-11T00:00', '2014-06-06T00:00', 'Rain_Tot', 57, 0, 39.62, 'mm'],
  ['series/kansas-campbell-toa5.csv', expect.any(Number), '2021-09-22T12:00', '2022-07-11T09:45', 'air_temperature_Avg', 16_487, -17.53, 39.1, '°C'],
  ['series/campbell-toa5-teros-soil-probes.dat', 12 * 66 - 183, '2022-07-12T00:00', '2022-07-12T02:45', 'Teros(1,2)', 12, 20.5, 20.7, ''],
  ['series/skab-water-pump-valve1.csv', 11_450, '2020-03-09T10:34', '2020-03-09T10:54', 'anomaly', 1145, 0, 1, ''],
])('%s gives its readings with nothing chosen by hand, and only once', async (path, accepted, from, to, key, count, min, max, unit) => {
  const { result, channelOf, statsOf, send } = await importSample(path);
  expect([result.accepted, result.duplicates, result.from.slice(0, 16), result.to.slice(0, 16)]).toEqual([accepted, 0, from, to]);
  expect(channelOf(key).unit).toBe(unit);
  expect(await statsOf(key)).toMatchObject({ count, min, max });
  expect(await send()).toMatchObject({ id: null, accepted: 0, duplicates: result.accepted });
});

test('rain adds up', async () => {
  const campbell = await importSample('loggers/campbell-toa5-daily-rain.dat');
  expect((await campbell.statsOf('Rain_Tot')).total).toBeCloseTo(183.126);
  const davis = await importSample('loggers/davis-weatherlink-salta.txt');
  expect((await davis.statsOf('Rain')).total).toBeCloseTo(4.8);
  const ecowitt = await importSample('loggers/ecowitt-sd-card-german.csv');
  expect(ecowitt.channels.filter(({ quantity }) => quantity === 'rain')).toMatchObject([
    { key: 'Regen/Jahre(mm)', kind: 'counter' },
  ]);
});

test('depths, units and names come from wherever the maker puts them', async () => {
  const sentek = await importSample('loggers/sentek-irrimax-nine-depths.csv');
  expect(sentek.channelOf('A3(25)')).toMatchObject({ quantity: 'soil_moisture', depth_cm: 25 });
  const solinst = await importSample('loggers/solinst-levelogger-well.csv');
  expect(solinst.channelOf('TEMPERATURE').unit).toBe('°C');
  const usgs = await importSample('loggers/usgs-rdb-03401385-clock-change.txt');
  expect(usgs.channelOf('02_00065')).toMatchObject({ label: 'Gage height', quantity: 'water_level' });
});

test('a missing-value mark is no reading, nor is a mean that a logger took over one', async () => {
  const { statsOf } = await importSample('series/kansas-campbell-toa5.csv');
  expect((await statsOf('NDVI_Avg')).count).toBe(16_487 - 7363);
  expect((await statsOf('wind_speed_Avg')).min).toBeGreaterThanOrEqual(0);
});

test("a logger on standard time loses no hour to its site's summer time", async () => {
  const site = await addSite(admin, { lat: 34.19, lon: -97.08, timezone: 'America/Chicago' });
  const { result, channels } = await importSample('loggers/meter-zentra-em60g-soil.csv', {}, { site_id: site.id });
  expect([result.accepted, result.mapping.timezone]).toEqual([25_320, '-06:00']);
  expect((await rawReadings(admin, channels[0].id, 'limit=10000')).at(-1).ts).toBe(Date.parse('2020-04-17T18:00Z'));
});

test('a file without a header is refused with that reason', async () => {
  const device = await addDevice(admin);
  const { status, body } = await sendImport(admin, 'readings', sample('series/uscrn-hourly-2025-nevada-mercury.txt'), {
    device_id: device.id,
  });
  expect([status, body.message]).toEqual([400, expect.stringContaining('no header')]);
});
