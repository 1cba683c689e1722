import { sum } from 'es-toolkit';
import fc from 'fast-check';

import { DAY, HOUR, MINUTE } from '@/domain/time';

import { every, measuredSite, MIDNIGHT, NOON } from '../support/figures';
import { newAdmin } from '../support/people';
import { startTestServer } from '../support/server';

let server, admin;
beforeAll(async () => {
  server = await startTestServer({ startAt: NOON });
  admin = await newAdmin(server);
});
afterAll(() => server.stop());

const siteFor = (use: string) => measuredSite(admin, use);

test.each(['agriculture', 'environmental', 'industrial', 'remote_asset'])(
  '%s has no figures until something is measured',
  async (use) => {
    const site = await siteFor(use);
    await site.measure('rain', 'mm', []);
    expect(await site.figures()).toEqual({});
  },
);

describe('environmental', () => {
  test('water level, its trend, and rain in the last 24 hours', async () => {
    const site = await siteFor('environmental');
    await site.measure(
      'water_level',
      'ft',
      every(5 * MINUTE, NOON - 6 * HOUR, (ts) => 10 + (ts - NOON) / HOUR),
    );
    await site.measure('water_level', 'm', 3);
    await site.measure(
      'rain',
      'mm',
      every(15 * MINUTE, NOON - 2 * DAY, () => 0.5),
      { expected_interval_s: 900 },
    );
    expect(await site.figures()).toMatchObject({
      water_level: { value: expect.closeTo(3.048), trend: expect.closeTo(0.3048, 6) },
      rain_1h: { value: 2 },
      rain_24h: { value: 48 },
      rain_72h: { value: 96.5, gaps: true },
    });
  });

  test('the worst quality is the reading furthest from good, whatever it measures', async () => {
    const site = await siteFor('environmental');
    await site.measure('turbidity', 'NTU', 30);
    await site.measure('pm25', 'µg/m³', 8);
    await site.measure('dissolved_oxygen', 'mg/L', 4.2);
    await site.measure('ph', 'pH', 8.9);
    expect((await site.figures()).worst_quality.sources.map(({ quantity }) => quantity)).toEqual([
      'dissolved_oxygen',
      'ph',
      'turbidity',
      'pm25',
    ]);
  });

  test('data received counts silences, which a burst does not make up for, but not the time before a device began', async () => {
    const site = await siteFor('environmental');
    await site.measure(
      'ph',
      'pH',
      every(5 * MINUTE, NOON - 2 * DAY, () => 7),
    );
    await site.measure(
      'ph',
      'pH',
      every(5 * MINUTE, NOON - 2 * HOUR, () => 7),
    );
    await site.measure(
      'ph',
      'pH',
      every(MINUTE, NOON - 8 * HOUR, () => 7, NOON - 6 * HOUR - 1),
    );
    const { data_received: figure } = await site.figures();
    expect(figure).toMatchObject({ value: 75, sources: [{ value: 25 }, { value: 100 }, { value: 100 }] });
  });
});

describe('industrial', () => {
  test('machines running, their hours since midnight, and the range of pressure', async () => {
    const site = await siteFor('industrial');
    await site.measure(
      'running',
      '',
      every(5 * MINUTE, MIDNIGHT - 62 * MINUTE, () => 1),
    );
    await site.measure(
      'running',
      '',
      every(MINUTE, MIDNIGHT, (_ts, minute) => Number(minute % 60 >= 3 && minute % 60 < 9)),
    );
    await site.measure('running', '', [
      [MIDNIGHT + HOUR, 1],
      [NOON, 0],
    ]);
    await site.measure('pressure', 'bar', 4.8);
    await site.measure('pressure', 'psi', 30);
    expect(await site.figures()).toMatchObject({
      machines_running: { value: 1, source_count: 3 },
      run_hours_today: {
        value: expect.closeTo(14.55),
        sources: [
          { value: expect.closeTo(13), gaps: false },
          { value: expect.closeTo(1.3) },
          { value: 0.25, gaps: true },
        ],
      },
      pressure_range: { value: expect.closeTo(206.84), high: 480 },
    });
  });

  test('energy today is exact wherever in the day the meter was reset', async () => {
    const usage = fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 780, maxLength: 780 });
    const resets = fc.uniqueArray(fc.integer({ min: 1, max: 779 }), {
      maxLength: 4,
      comparator: (a, b) => Math.abs(a - b) < 30,
    });
    const property = fc.asyncProperty(usage, resets, async (used, resetAt) => {
      const site = await siteFor('industrial');
      let register = 50_000;
      const readings = used.map((amount, minute) => {
        register = amount + (resetAt.includes(minute) ? 0 : register);
        return [MIDNIGHT + (minute + 1) * MINUTE, register];
      });
      await site.measure('energy', 'Wh', [[MIDNIGHT - 5 * MINUTE, 49_000], [MIDNIGHT, 50_000], ...readings]);
      expect((await site.figures()).energy_today).toMatchObject({
        value: expect.closeTo(sum(used) / 1000, 6),
        unit: 'kWh',
      });
    });
    await fc.assert(property, { seed: 7, numRuns: 12 });
  });

  test("a meter that was silent over midnight does not count other days' energy as today's", async () => {
    const site = await siteFor('industrial');
    await site.measure('energy', 'kWh', [
      [NOON - 2 * DAY, 100],
      [NOON - HOUR, 900],
      [NOON, 910],
    ]);
    await site.measure(
      'power',
      'W',
      every(5 * MINUTE, MIDNIGHT - HOUR, () => 2000),
    );
    expect((await site.figures()).energy_today).toMatchObject({ value: expect.closeTo(26 + 10), gaps: true });
  });
});

// This one moves the clock, so it comes last.
test('remote assets: the lowest tank, the first to run dry, batteries, and the longest silence', async () => {
  const site = await siteFor('remote_asset');
  const hourly = { expected_interval_s: 3600 };
  const low = await site.measure(
    'tank_level',
    '%',
    every(HOUR, NOON - DAY, () => 20),
    hourly,
  );
  const draining = await site.measure(
    'tank_level',
    'fraction',
    every(HOUR, NOON - 2 * DAY, (_ts, hour) => (hour < 24 ? 0.3 : (120 - hour) / 100)),
    hourly,
  );
  const battery = await site.measure('battery_level', '%', 41, hourly);
  const silent = await site.measure('battery_voltage', 'mV', 3310, hourly);
  await server.advance(40 * MINUTE);
  for (const device of [low, draining, battery]) await device.report({ heartbeat: 1 });
  const figures = await site.figures();
  expect(figures).toMatchObject({
    lowest_tank: { value: 20 },
    days_until_empty: { value: expect.closeTo(3 - 40 / 1440), sources: [{ device_id: draining.id }] },
    lowest_battery: { value: 41 },
    lowest_voltage: { value: expect.closeTo(3.31) },
    longest_silence: { value: 40 * 60 },
  });
  expect(figures.longest_silence.sources[0].device_id).toBe(silent.id);
});
