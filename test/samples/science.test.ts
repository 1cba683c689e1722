import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { range, sum, sumBy } from 'es-toolkit';
import Papa from 'papaparse';

import { chillHours, chillPortionCounter } from '@/domain/calculations/methods/chill';
import { referenceEt } from '@/domain/calculations/methods/et0';
import { DAY, HOUR, instantOfWallClock, SECOND } from '@/domain/time';

import { startInstalledServer } from '../support/installed';
import { newAdmin } from '../support/people';
import { postHistory, rawReadings } from '../support/readings';
import { addDevice, addSite } from '../support/things';

const textOf = (name: string) => readFileSync(join(process.env.LAPWING_SAMPLES, 'science', name), 'utf8');
const rowsOf = (name: string) =>
  Papa.parse<Record<string, number>>(textOf(name).trim(), { header: true, dynamicTyping: true }).data;

test("Winters' chill matches chillR", () => {
  const rows = rowsOf('winters-2008-hourly-temperature.csv');
  const hours = rows.map((row) => row.Temp);
  expect(chillHours(hours.slice(0, 100))).toBe(25);
  expect(chillPortionCounter()(hours.slice(0, 100))).toBeCloseTo(0.9698435, 6);

  const first = rows.findIndex((row) => row.Month === 3 && row.Day === 30);
  const spell = hours.slice(first, first + 11 * 24);
  const count = chillPortionCounter();
  count(hours.slice(0, first));
  expect(count(spell)).toBeCloseTo(2.009147, 5);
  expect(chillHours(spell)).toBe(40);
  expect(chillPortionCounter()(hours)).toBeCloseTo(12.2227, 3);
});

test("each of Maricopa's 6,575 days is within 0.01 mm of Ref-ET", () => {
  const errors = rowsOf('azmet-maricopa-2003-2020-daily.csv').map((row) => {
    const et = referenceEt({
      dayOfYear: row.DOY,
      latitude: 33.069,
      elevationM: 361,
      temperature: { min: row.Tmin, max: row.Tmax },
      moisture: { dewPoint: row.Tdew },
      wind: row.Wndsp,
      windHeightM: 3,
      radiation: row.Srad,
    });
    return Math.abs(et - row.ETref);
  });
  expect(errors).toHaveLength(6575);
  expect(Math.max(...errors)).toBeLessThan(0.01);
});

describe('through the server', () => {
  let server, admin;
  beforeAll(async () => {
    server = await startInstalledServer();
    admin = await newAdmin(server);
  }, 120_000);
  afterAll(() => server.stop());

  /** Sends each channel's readings, and then calculates from them. */
  async function calculated(site, units: Record<string, string>, readingsOf, calculation) {
    const channels = Object.entries(units).map(([key, unit]) => ({ key, unit }));
    const device = await addDevice(admin, {
      site_id: (await addSite(admin, site)).id,
      expected_interval_s: 3600,
      channels,
    });
    for (const { key } of channels) await postHistory(device, readingsOf(key), key);
    const inputs = Object.fromEntries(device.channels.map(({ key, id }) => [key, id]));
    const { id } = await admin.post('/channels', {
      device_id: device.id,
      key: 'result',
      calculation: { ...calculation, inputs },
    });
    while ((await admin.get(`/channels/${id}`)).calculating !== undefined) await sleep(100);
    return rawReadings(admin, id);
  }

  test("Fallon's year of ET is within 2 % of AgriMet's, from hourly readings in its own units", async () => {
    const timezone = 'America/Los_Angeles';
    const timeOf = (row, hour: number) =>
      instantOfWallClock(Date.UTC(row.YEAR, row.MONTH - 1, row.DAY, hour), timezone);
    const hourly = rowsOf('agrimet-fallon-2015-hourly.csv');
    const columns = { temperature: 'OB', dew_point: 'TP', wind: 'WS', radiation: 'SI' };
    const days = await calculated(
      { lat: 39.4575, lon: -118.7739, elevation_m: 1208.5, timezone },
      { temperature: '°F', dew_point: '°F', wind: 'mph', radiation: 'ly/h' },
      (key) => hourly.map((row) => ({ ts: timeOf(row, row.HOUR), value: row[columns[key]] })),
      { type: 'et0', wind_height_m: 3 },
    );
    const published = new Map(
      rowsOf('agrimet-fallon-2015-daily.csv').map((row) => [timeOf(row, 24) - SECOND, row.ETOS * 25.4]),
    );
    expect(days).toHaveLength(365);
    expect(Math.abs(sumBy(days, ({ value }) => value) / sum([...published.values()]) - 1)).toBeLessThan(0.02);
    expect(days[181].value).toBeCloseTo(8.04, 2);
    expect(Math.max(...days.map(({ ts, value }) => Math.abs(value - published.get(ts))))).toBeLessThan(0.7);
  }, 120_000);

  test("Zalom's 12 degree days are within 0.01", async () => {
    const rows = rowsOf('zalom-1983-degree-day-table.csv');
    const readings = rows.flatMap(({ temp_min: min, temp_max: max }, day) =>
      range(24).map((hour) => ({
        ts: Date.UTC(2020, 5, 1) + day * DAY + hour * HOUR,
        value: max - ((max - min) * Math.abs(hour - 12)) / 12,
      })),
    );
    const days = await calculated({ timezone: 'UTC' }, { temperature: '°F' }, () => readings, {
      type: 'degree_days',
      base: 55,
      cap: 90,
    });
    expect(Math.max(...rows.map((row, day) => Math.abs(days[day].value - row.sng_sine)))).toBeLessThan(0.01);
  });

  test("the Patuxent's peaks are within 0.1 %", async () => {
    const points = [...textOf('usgs-rating-patuxent-01594440.txt').matchAll(/^(\d\S+)\t(\S+)\t\*/gm)].map((row) =>
      row.slice(1).map(Number),
    );
    const stages = [14.64, 13.6, 16.32, 15.5].map((value, day) => ({ ts: Date.UTC(2018, 0, 1 + day), value }));
    const flows = await calculated({}, { value: 'ft' }, () => stages, { type: 'table', points, log_offset: 2 });
    const errors = [6140, 4960, 8360, 7220].map((peak, index) => Math.abs(flows[index].value / peak - 1));
    expect(Math.max(...errors)).toBeLessThan(0.001);
  });
});
