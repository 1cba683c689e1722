import { chunk, range, sum } from 'es-toolkit';
import fc from 'fast-check';

import { backfill, undoBackfill } from '@/api/ingest/backfill';
import { withMonitors } from '@/api/fleet/monitor/monitors';
import { columnsOfEach, countReadings, readPoints, scanPoints, toPoints } from '@/api/readings/read';
import { readTotals } from '@/api/readings/totals';
import { replaceRange } from '@/api/readings/write';
import { DAY, HOUR, localDaysFrom, MINUTE, SECOND } from '@/domain/time';

import { newAdmin } from '../support/people';
import { storedChannel } from '../support/readings';
import { startTestServer } from '../support/server';
import { addDevice, addSite } from '../support/things';

const ALWAYS = { from: 0, to: Number.MAX_SAFE_INTEGER };
/** Clocks change in Lord Howe and Adelaide on 4 October, and in Madrid on the 25th. */
const ORIGIN = Date.UTC(2020, 9, 1);
const ZONES = ['Europe/Madrid', 'Australia/Adelaide', 'Australia/Lord_Howe', 'Asia/Kathmandu'];

const time = fc
  .tuple(fc.nat(45 * 96), fc.constantFrom(0, 0, 0, -1, 1, 777))
  .map(([quarter, by]) => ORIGIN + quarter * 15 * MINUTE + by);
const span = fc.tuple(time, time).map((ends) => ({ from: Math.min(...ends), to: Math.max(...ends) + 1 }));
const value = fc.oneof(
  { weight: 8, arbitrary: fc.integer({ min: -4000, max: 4000 }).map((hundredths) => hundredths / 100) },
  { weight: 1, arbitrary: fc.double({ noNaN: true, noDefaultInfinity: true }) },
);
const points = fc
  .record({
    first: time,
    step: fc.constantFrom(SECOND, 7 * SECOND, MINUTE, MINUTE, 5 * MINUTE, 5 * MINUTE, HOUR, DAY),
    count: fc.constantFrom(1, 1, 3, 40, 70, 1024, 1025, 2100),
    values: fc.array(value, { minLength: 1, maxLength: 7 }),
  })
  .map(({ first, step, count, values }) =>
    range(count).map((index) => ({ ts: first + index * step, value: values[index % values.length] })),
  );
const slot = fc.constantFrom(0, 0, 0, 1);
const importName = fc.constantFrom('a', 'b');
const action = fc.oneof(
  { weight: 5, arbitrary: fc.record({ kind: fc.constant('send'), slot, points }) },
  { weight: 2, arbitrary: fc.record({ kind: fc.constant('backfill'), slot, points, importName }) },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant('replace'), slot, points, span }) },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant('undo'), importName }) },
  { weight: 3, arbitrary: fc.record({ kind: fc.constant('wait') }) },
);
const question = fc.record({
  span: fc.oneof(span, fc.constant({ from: ORIGIN - DAY, to: ORIGIN + 60 * DAY })),
  limit: fc.constantFrom(1, 500, 1024, 3000),
  width: fc.constantFrom(HOUR, 7 * HOUR + 1, DAY, DAY),
});

jest.setTimeout(3 * MINUTE);

let server, admin;
beforeAll(async () => {
  server = await startTestServer({ startAt: Date.UTC(2027, 0, 1) });
  admin = await newAdmin(server);
});
afterAll(() => server.stop());

const write = (work) => server.services.database.write(work);

/** Each does the same to the store and to `lists`, which hold `{value, importName}` by time for each slot. */
const ACTIONS = {
  async send(device, lists, { slot, points }) {
    // JSON has no -0, and a device may not send just any size of number.
    const sent = points
      .filter(({ value }) => Math.abs(value) < 1e100)
      .map(({ ts, value }) => ({ ts, value: value + 0 }));
    const duplicates = sent.filter(({ ts }) => lists[slot].has(ts)).length;
    const { body } = await device.send({ readings: sent.map((point) => ({ ...point, channel: `c${slot}` })) });
    expect(body).toEqual({ accepted: sent.length - duplicates, duplicates, rejected: [] });
    for (const { ts, value } of sent) lists[slot].set(ts, { value: lists[slot].get(ts)?.value ?? value });
  },
  async backfill(device, lists, { slot, points, importName }) {
    const readings = points.map((point) => ({ ...point, slot }));
    const missing = readings.filter(({ ts }) => !lists[slot].has(ts));
    const { added } = await write((tx) => backfill(tx, device.id, readings.toReversed(), device.id + importName));
    expect(added.length).toBe(missing.length);
    for (const { ts, value } of missing) lists[slot].set(ts, { value, importName });
  },
  async replace(device, lists, { slot, points, span }) {
    await write((tx) => withMonitors(tx, [device.id], ([monitor]) => replaceRange(tx, monitor, slot, span, points)));
    for (const ts of lists[slot].keys()) if (isIn(span)({ ts })) lists[slot].delete(ts);
    for (const { ts, value } of points.filter(isIn(span))) lists[slot].set(ts, { value });
  },
  async undo(device, lists, { importName }) {
    while (await write((tx) => undoBackfill(tx, device.id + importName)));
    for (const list of lists) for (const [ts, entry] of list) if (entry.importName === importName) list.delete(ts);
  },
  wait: () => server.advance(MINUTE),
};

function isIn({ from, to }) {
  return ({ ts }) => ts >= from && ts < to;
}

function plainList(list) {
  return [...list].map(([ts, { value }]) => ({ ts, value })).sort((a, b) => a.ts - b.ts);
}

/** Jest takes a second to compare lists this long. */
function expectSame(actual, expected) {
  const { is } = Object;
  const at = expected.findIndex(({ ts, value }, row) => actual[row]?.ts !== ts || !is(actual[row].value, value));
  expect({ length: actual.length, point: actual[at] }).toEqual({ length: expected.length, point: expected[at] });
}

async function expectTotals(db, channel, timezone, inSpan, { span, width }) {
  const count = Math.ceil((span.to - span.from) / width) + 3;
  const edges = range(count).map(width === DAY ? localDaysFrom(span.from, timezone) : (n) => span.from + n * width);
  const totals = await readTotals(db, channel, span, edges);
  let row = 0;
  const wrong = totals.filter((actual, bucket) => {
    const values = [];
    for (; inSpan[row]?.ts < edges[bucket + 1]; row++) values.push(inSpan[row].value);
    if (!actual) return values.length > 0;
    const size = sum(values.map(Math.abs));
    const sumIsRight = size === Infinity || Math.abs(actual.sum - sum(values)) <= size * 1e-9;
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return !(sumIsRight && actual.count === values.length && actual.min === min && actual.max === max);
  });
  expect({ wrong, row }).toEqual({ wrong: [], row: inSpan.length });
}

test('the store gives what a plain list gives, after any mix of late, repeated, imported and replaced readings', async () => {
  const steps = fc.array(fc.tuple(action, question), { minLength: 24, maxLength: 24 });
  const property = fc.asyncProperty(fc.constantFrom(...ZONES), fc.noBias(steps), async (timezone, steps) => {
    const device = await addDevice(admin, {
      site_id: (await addSite(admin, { timezone })).id,
      channels: [{ key: 'c0' }, { key: 'c1' }],
    });
    const channels = [await storedChannel(server, device, 0), await storedChannel(server, device, 1)];
    const lists = [new Map(), new Map()];
    for (const half of chunk(steps, 12)) {
      for (const [action, question] of half) {
        await ACTIONS[action.kind](device, lists, action);
        const { span, limit } = question;
        const inSpan = plainList(lists[0]).filter(isIn(span));
        await server.services.database.snapshot(async (db) => {
          expectSame(await readPoints(db, channels[0], span, limit), inSpan.slice(0, limit));
          expectSame(await readPoints(db, channels[0], span, limit, 'last'), inSpan.slice(-limit));
          expect(await countReadings(db, [channels[0]], span)).toBe(inSpan.length);
          await expectTotals(db, channels[0], timezone, inSpan, question);
        });
      }
      if (timezone === ZONES[0]) await server.restart();
    }
    await server.services.database.snapshot(async (db) => {
      for await (const [{ slot }, readings] of columnsOfEach(db, channels, ALWAYS))
        expectSame(toPoints(readings), plainList(lists[slot]));
      const pages = [];
      for await (const page of scanPoints(db, channels[0], ALWAYS)) pages.push(page);
      expectSame(pages.flat(), plainList(lists[0]));
    });
  });
  await fc.assert(property, { seed: Number(process.env.FUZZ_SEED ?? 15), numRuns: 6, endOnFailure: true });
  const summaries = await server.services.database.read.selectFrom('reading_summaries').select('start').execute();
  expect(summaries.length).toBeGreaterThan(3);
});

test('summaries of more readings than one write adds up equal the readings, also with a late one in the tail', async () => {
  const timezone = 'Australia/Adelaide';
  const device = await addDevice(admin, {
    site_id: (await addSite(admin, { timezone })).id,
    channels: [{ key: 'c0' }],
  });
  const channel = await storedChannel(server, device);
  const lists = [new Map()];
  const points = range(150_000).map((index) => ({ ts: ORIGIN + index * 3 * SECOND, value: (index % 997) / 10 }));
  await ACTIONS.backfill(device, lists, { slot: 0, points });
  await ACTIONS.wait();
  const late = [ORIGIN - 5 * HOUR, ORIGIN + DAY + 1].map((ts) => ({ ts, value: -3 }));
  await ACTIONS.send(device, lists, { slot: 0, points: late });
  // By hours; by days, with a part day at the start; and by the days of a zone that the summaries were not made in.
  for (const [zone, from, days] of [
    [timezone, ORIGIN - DAY, 10],
    [timezone, ORIGIN + 7 * HOUR + 1, 90],
    ['America/Denver', ORIGIN - DAY, 90],
  ]) {
    const span = { from, to: from + days * DAY };
    const inSpan = plainList(lists[0]).filter(isIn(span));
    await server.services.database.snapshot((db) => expectTotals(db, channel, zone, inSpan, { span, width: DAY }));
  }
});
