import { chunk, groupBy, sum, uniqBy } from 'es-toolkit';
import fc from 'fast-check';

import { DAY, HOUR, MINUTE, SECOND, toIso } from '@/domain/time';

import { newAdmin } from '../support/people';
import { evenly, postHistory } from '../support/readings';
import { startTestServer } from '../support/server';
import { addDevice, addSite } from '../support/things';

const CLOCK_CHANGES = [
  { timezone: 'Europe/Madrid', day: '2026-03-29', hours: 23 },
  { timezone: 'Europe/Madrid', day: '2026-10-25', hours: 25 },
  { timezone: 'America/St_Johns', day: '2026-11-01', hours: 25 },
  { timezone: 'America/Santiago', day: '2026-09-06', hours: 23 },
  { timezone: 'America/Santiago', day: '2026-04-04', hours: 25 },
  { timezone: 'Australia/Lord_Howe', day: '2026-10-04', hours: 23.5 },
  { timezone: 'Asia/Kathmandu', day: '2026-06-01', hours: 24 },
];

let server, admin;
beforeAll(async () => {
  server = await startTestServer({ startAt: Date.UTC(2027, 0, 1) });
  admin = await newAdmin(server);
});
afterAll(() => server.stop());

async function deviceIn(timezone: string) {
  const site = await addSite(admin, { timezone });
  return addDevice(admin, { site_id: site.id, channels: [{ key: 'x', label: 'X', unit: '' }] });
}

function read(device, from: number, to: number, agg: string, bucket?: number) {
  const query = `from=${toIso(from)}&to=${toIso(to)}&agg=${agg}${bucket ? `&bucket=${bucket}` : ''}`;
  return admin.get(`/channels/${device.channels[0].id}/readings?${query}`);
}

/** Uses none of the product's own zone arithmetic. */
function localDate(timeZone: string) {
  return new Intl.DateTimeFormat('sv', { timeZone }).format;
}

test.each(CLOCK_CHANGES)('$day in $timezone holds $hours hours of readings', async ({ timezone, day, hours }) => {
  const device = await deviceIn(timezone);
  const end = Date.parse(day) + 3 * DAY;
  await postHistory(
    device,
    evenly(end, 5 * MINUTE, 6 * 288, () => 1),
    'x',
  );
  const { points } = await read(device, end - 6 * DAY, end, 'sum', 86_400);
  const index = points.findIndex(({ ts }) => localDate(timezone)(new Date(ts)) === day);
  expect(points.slice(index - 1, index + 2).map(({ value }) => value / 12)).toEqual([24, hours, 24]);
});

test('buckets equal a direct calculation, whatever the order in which readings arrive', async () => {
  // Times on and beside the edges of summaries are where faults would hide. Eighths add up without rounding.
  const offset = fc.oneof(
    fc.integer({ min: -3 * DAY, max: 3 * DAY }),
    fc
      .tuple(fc.integer({ min: -288, max: 288 }), fc.constantFrom(-1, 0, 1))
      .map(([quarter, by]) => quarter * 15 * MINUTE + by),
  );
  const reading = fc.record({ offset, value: fc.integer({ min: -800, max: 800 }).map((eighths) => eighths / 8) });
  const query = fc.record({
    ends: fc.oneof(fc.tuple(offset, offset), fc.constant([-4 * DAY, 4 * DAY])),
    agg: fc.constantFrom('raw', 'avg', 'min', 'max', 'sum'),
    bucket: fc.constantFrom(undefined, 7, 900, 1000, 3600, 5400, 21_600, 86_400, 86_400, 172_800),
  });
  const scenario = fc.record({
    change: fc.constantFrom(...CLOCK_CHANGES),
    bulk: fc.array(reading, { minLength: 600, maxLength: 1200, size: 'max' }),
    late: fc.array(reading, { maxLength: 90, size: 'max' }),
    queries: fc.array(query, { minLength: 12, maxLength: 12 }),
  });
  let envelopes = 0;

  await fc.assert(
    fc.asyncProperty(fc.noBias(scenario), async ({ change, bulk, late, queries }) => {
      const origin = Date.parse(change.day);
      const device = await deviceIn(change.timezone);
      const batches = [...chunk(bulk, 400), ...chunk(late, 11)].map((batch) =>
        batch.map(({ offset, value }) => ({ ts: origin + offset, value })),
      );
      for (const batch of batches) await postHistory(device, batch, 'x');
      const stored = uniqBy(batches.flat(), ({ ts }) => ts).sort((a, b) => a.ts - b.ts);
      const dateOf = localDate(change.timezone);

      for (const { ends, agg, bucket } of queries) {
        const [from, to] = [origin + Math.min(...ends), origin + Math.max(...ends) + 1];
        const inRange = stored.filter(({ ts }) => ts >= from && ts < to);
        const { bucket_s: seconds, points } = await read(device, from, to, agg, bucket);
        expect(points.length).toBeLessThanOrEqual(500);
        if (agg === 'raw' && inRange.length <= 500) {
          expect(points).toEqual(inRange.map(({ ts, value }) => ({ ts: toIso(ts), value })));
          continue;
        }
        envelopes += Number(agg === 'raw');
        const width = seconds * SECOND;
        if (bucket && (to - from) / (bucket * SECOND) < 499) expect(seconds).toBe(bucket);
        const bucketOf = (ts: number) =>
          Math.floor((width % DAY ? ts : Date.parse(dateOf(ts)) - Date.parse(dateOf(from))) / width);
        const expected = Object.entries(groupBy(inRange, ({ ts }) => `#${bucketOf(ts)}`)).map(([key, readings]) => {
          const values = readings.map(({ value }) => value);
          const figures = {
            sum: sum(values),
            avg: sum(values) / values.length,
            min: Math.min(...values),
            max: Math.max(...values),
          };
          return {
            key,
            isEdge: true,
            ...(agg === 'raw' ? { value: figures.avg, min: figures.min, max: figures.max } : { value: figures[agg] }),
          };
        });
        const actual = points.map(({ ts, ...figures }) => {
          const start = Date.parse(ts);
          return { key: `#${bucketOf(start)}`, isEdge: bucketOf(start - 1) < bucketOf(start), ...figures };
        });
        expect(actual).toEqual(expected);
      }
    }),
    { seed: 2027, numRuns: 20, endOnFailure: true },
  );
  expect(envelopes).toBeGreaterThan(10);
});

test("days follow a site's new time zone, for earlier readings too", async () => {
  const device = await deviceIn('UTC');
  const from = Date.parse('2026-02-01T00:00:00Z');
  const readings = Array.from({ length: 72 }, (_, hour) => ({
    channel: device.channels[0].key,
    value: 1,
    ts: from + hour * HOUR,
  }));
  await device.send({ readings });
  const dailySums = async () =>
    (await read(device, from - DAY, from + 5 * DAY, 'sum', 86_400)).points.map(({ value }) => value);
  expect(await dailySums()).toEqual([24, 24, 24]);
  await admin.patch(`/sites/${device.site_id}`, { timezone: 'Asia/Tokyo' });
  expect(await dailySums()).toEqual([15, 24, 24, 9]);
});
