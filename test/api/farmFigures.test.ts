import { range } from 'es-toolkit';

import { DAY, HOUR, MINUTE } from '@/domain/time';

import { every, measuredSite, MIDNIGHT, NOON } from '../support/figures';
import { newAdmin } from '../support/people';
import { startTestServer } from '../support/server';
import { square } from '../support/shapes';
import { addDevice, addSite } from '../support/things';

let server, admin;
beforeAll(async () => {
  server = await startTestServer({ startAt: NOON });
  admin = await newAdmin(server);
});
afterAll(() => server.stop());

const siteFor = (use: string) => measuredSite(admin, use);

describe('agriculture', () => {
  test('the driest probe is found across units, without stale, unknown or archived ones', async () => {
    const site = await siteFor('agriculture');
    const wet = await site.measure('soil_moisture', '%', 24);
    const dry = await site.measure('soil_moisture', 'm³/m³', 0.178);
    const stale = await site.measure('soil_moisture', '%', [[NOON - 16 * MINUTE, 3]]);
    const unknown = await site.measure('soil_moisture', 'counts', 2);
    await admin.patch(`/devices/${(await site.measure('soil_moisture', '%', 1)).id}`, { archived: true });

    const { driest_probe: figure, ...others } = await site.figures();
    expect(others).toEqual({});
    expect(figure).toMatchObject({
      value: expect.closeTo(17.8),
      unit: '%',
      sources: [{ device_id: dry.id }, { device_id: wet.id }],
    });
    expect(Object.fromEntries(figure.left_out.map((each) => [each.device_id, each.reason]))).toEqual({
      [stale.id]: 'stale',
      [unknown.id]: 'unknown_unit',
    });
  });

  test('a silent gauge gives no value, not 0 mm', async () => {
    const site = await siteFor('agriculture');
    await site.measure('rain', 'mm', [[NOON - DAY, 0]]);
    expect((await site.figures()).rain_today).toMatchObject({ value: null, left_out_count: 1 });
  });

  test("last night's low is that of the site's own night, and outlasts a station that fell silent after it", async () => {
    const site = await siteFor('agriculture');
    const colder = {
      [MIDNIGHT - 6 * HOUR - 5 * MINUTE]: 10,
      [MIDNIGHT + 9.5 * HOUR]: 28.4,
      [MIDNIGHT + 10 * HOUR]: 14,
    };
    await site.measure(
      'air_temperature',
      '°F',
      every(5 * MINUTE, NOON - DAY, (ts) => colder[ts] ?? 50, NOON - HOUR),
    );
    await site.measure(
      'air_temperature',
      '°C',
      every(5 * MINUTE, NOON - DAY, () => 8),
    );
    const { night_low: low, air_temperature: current } = await site.figures();
    expect(low).toMatchObject({ value: expect.closeTo(-2), unit: '°C', gaps: false, source_count: 2 });
    expect(current).toMatchObject({ value: 8, left_out_count: 1 });
  });

  test('a night that was only partly recorded says so', async () => {
    const site = await siteFor('agriculture');
    await site.measure('air_temperature', '°C', [...every(5 * MINUTE, NOON - DAY, () => 15, MIDNIGHT), [NOON, 18]]);
    expect((await site.figures()).night_low).toMatchObject({ value: 15, gaps: true });
  });

  test("rain today runs from the site's midnight across a clock change, from amounts and counters alike", async () => {
    const site = await siteFor('agriculture');
    await site.measure(
      'rain',
      'mm',
      every(HOUR, MIDNIGHT - 2.5 * HOUR, () => 1),
      { expected_interval_s: 3600 },
    );
    await site.measure(
      'rain',
      'in',
      [
        [MIDNIGHT - MINUTE, 2],
        [MIDNIGHT + 4 * MINUTE, 0.1],
        [NOON, 0.5],
      ],
      { kind: 'counter' },
    );
    await site.measure('rain', 'mm', 99, { kind: 'gauge' });
    expect((await site.figures()).rain_today).toMatchObject({
      value: expect.closeTo(12.85),
      sources: [{ value: expect.closeTo(12.7) }, { value: 13 }],
      left_out: [{ reason: 'not_a_total' }],
    });
  });

  test('water applied adds meters and flows, and does not count the pump that feeds them', async () => {
    const site = await siteFor('agriculture');
    await site.measure(
      'water_volume',
      'm³',
      [
        [MIDNIGHT, 0],
        [NOON, 500],
      ],
      { type: 'pump' },
    );
    expect((await site.figures()).water_today.value).toBe(500);
    await site.measure(
      'water_volume',
      'L',
      [
        [MIDNIGHT, 70_000],
        [NOON, 72_000],
      ],
      { type: 'irrigation' },
    );
    const forTwoHours = (ts) => (ts >= NOON - 3 * HOUR + 5 * MINUTE && ts < NOON - HOUR + 5 * MINUTE ? 600 : 0);
    await site.measure('flow', 'L/min', every(5 * MINUTE, MIDNIGHT - HOUR, forTwoHours), { type: 'irrigation' });
    expect((await site.figures()).water_today).toMatchObject({
      value: expect.closeTo(2 + 72),
      unit: 'm³',
      source_count: 2,
    });
  });

  test('a frost, and the water of a meter, still count once their devices have gone quiet', async () => {
    const site = await siteFor('agriculture');
    const fiveOClock = MIDNIGHT + 6 * HOUR;
    await site.measure(
      'air_temperature',
      '°C',
      every(15 * MINUTE, NOON - DAY, (ts) => (ts === fiveOClock ? -3 : 4), fiveOClock),
    );
    await site.measure(
      'water_volume',
      'm³',
      every(15 * MINUTE, MIDNIGHT, (_ts, step) => 7000 + 50 * step, MIDNIGHT + 2 * HOUR),
    );
    expect(await site.figures()).toMatchObject({
      night_low: { value: -3, gaps: true, left_out: [] },
      water_today: { value: 400, gaps: true, left_out: [] },
    });
  });

  test('a meter that is part of another is not counted twice, even if each names the other', async () => {
    const site = await siteFor('agriculture');
    const meter = async (used) =>
      (
        await site.measure('water_volume', 'm³', [
          [MIDNIGHT, 0],
          [NOON, used],
        ])
      ).channels[0].id;
    const [main, block] = [await meter(500), await meter(120), await meter(30)];
    await admin.patch(`/channels/${block}`, { part_of: main });
    expect((await site.figures()).water_today).toMatchObject({
      value: 530,
      left_out: [{ channel_id: block, reason: 'part_of_another' }],
    });
    await admin.patch(`/channels/${main}`, { part_of: block });
    expect((await site.figures()).water_today.source_count).toBe(2);
  });

  test('a sub-meter counts by itself on a day when its main meter is silent', async () => {
    const site = await siteFor('agriculture');
    const main = await site.measure('water_volume', 'm³', [[MIDNIGHT - DAY, 470]]);
    const block = await site.measure('water_volume', 'm³', [
      [MIDNIGHT, 0],
      [NOON, 64],
    ]);
    await admin.patch(`/channels/${block.channels[0].id}`, { part_of: main.channels[0].id });
    expect((await site.figures()).water_today).toMatchObject({
      value: 64,
      left_out: [{ device_id: main.id, reason: 'stale' }],
    });
  });

  test('a probe whose top depth has gone silent is left out, not taken for wet', async () => {
    const site = await siteFor('agriculture');
    const channels = ['top', 'deep'].map((key) => ({ key, unit: '%', quantity: 'soil_moisture' }));
    const probe = await addDevice(admin, { site_id: site.id, channels });
    await probe.report({ top: 10, deep: 40 }, NOON - 20 * HOUR);
    await probe.report({ deep: 40 });
    expect((await site.figures()).driest_probe).toMatchObject({ value: null, source_count: 0, left_out_count: 1 });
  });

  test('a probe with four depths is one probe', async () => {
    const site = await siteFor('agriculture');
    const channels = ['a', 'b', 'c', 'd'].map((key) => ({ key, unit: '%', quantity: 'soil_moisture' }));
    await (await addDevice(admin, { site_id: site.id, channels })).report({ a: 10, b: 24, c: 30, d: 32 });
    await site.measure('soil_moisture', '%', 21);
    expect((await site.figures()).driest_probe).toMatchObject({ value: 21, sources: [{ value: 21 }, { value: 24 }] });
  });

  test('an area has the figures of the devices that stand in it', async () => {
    const site = await siteFor('agriculture');
    const area = await admin.post('/areas', { site_id: site.id, name: 'Block 4', geometry: square(41, -3, 0.1) });
    await site.measure('soil_moisture', '%', 30, { lat: 41.05, lon: -2.95 });
    await site.measure('soil_moisture', '%', 10);
    expect((await site.figures(`?area_id=${area.id}`)).driest_probe).toMatchObject({ value: 30, source_count: 1 });
    expect((await admin.send('GET', `/sites/${(await addSite(admin)).id}/figures?area_id=${area.id}`)).status).toBe(
      404,
    );
  });

  test('a figure lists its first 20 sources, and all of them on request', async () => {
    const site = await siteFor('agriculture');
    for (const value of range(22)) await site.measure('soil_moisture', '%', 40 - value);
    expect((await site.figures()).driest_probe.sources.map(({ value }) => value)).toEqual(range(19, 39));
    expect((await site.figures('?figure=driest_probe')).driest_probe.sources).toHaveLength(22);
  });
});
