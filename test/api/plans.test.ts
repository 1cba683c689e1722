import { range } from 'es-toolkit';

import { invalid } from '@/api/platform/http/errors';
import { runPlan, stagePlan } from '@/api/platform/plans/plans';
import { defineTask } from '@/api/platform/plans/steps';
import { DAY, MINUTE } from '@/domain/time';

import { startTestServer } from '../support/server';

const COUNTERS = { table: 'counters', columns: { name: 'text', value: 'bigint' } };

let server, database, slices, beforeSlice;

/** Fails if an item is applied twice, since a counter's name is unique. */
const countStep = defineTask({
  kind: 'test.count',
  smallestSlice: 5,
  async apply(tx, items, { name, refuse = [] }) {
    await beforeSlice();
    const numbers = items.map((item) => parseInt(item));
    await tx.bulkInsert(
      COUNTERS,
      numbers.flatMap((number) => [`${name} ${number}`, number]),
    );
    if (numbers.some((number) => refuse.includes(number))) throw invalid('site_id', 'The site is gone');
    slices.push(name);
  },
});

const counted = async (name) =>
  (
    await database.read
      .selectFrom('counters')
      .select('value')
      .where('name', 'like', `${name} %`)
      .orderBy('value')
      .execute()
  ).map(({ value }) => value);
const storedSteps = async () => (await database.read.selectFrom('plan_steps').select('step').execute()).length;
const run = (...steps) => database.write((tx) => runPlan(tx, 'queue', steps));

function failAfter(count) {
  beforeSlice = () => {
    if (slices.length >= count) throw new Error('The power failed');
  };
}

beforeAll(async () => {
  server = await startTestServer();
  database = server.services.database;
});
beforeEach(() => {
  slices = [];
  failAfter(Infinity);
});
afterAll(() => server.stop());

test('a plan of several megabytes is applied once, in slices, before its write answers', async () => {
  const items = range(3000).map((number) => String(number).padEnd(1000));
  await database.write(await stagePlan(database, 'queue', [countStep(items, { name: 'large' })]));
  expect(await counted('large')).toEqual(range(3000));
  expect(slices.length).toBeGreaterThan(8);
  expect(await storedSteps()).toBe(0);
});

test('another write gets in between two slices', async () => {
  let other;
  beforeSlice = () => {
    other ??= database.write(async () => slices.push('other'));
  };
  await run(countStep(range(500), { name: 'long' }));
  await other;
  expect(slices.indexOf('other')).toBeLessThan(slices.length - 1);
});

test('a plan that is cut short is finished after a restart', async () => {
  failAfter(2);
  await run(countStep(range(100), { name: 'cut' }), countStep(range(3), { name: 'after' }));
  expect((await counted('cut')).length).toBeLessThan(100);
  expect(await counted('after')).toEqual([]);

  failAfter(Infinity);
  await server.restart();
  database = server.services.database;
  await server.advance(MINUTE);
  expect(await counted('cut')).toEqual(range(100));
  expect(await counted('after')).toEqual(range(3));
});

test('a later plan first finishes the one before it', async () => {
  failAfter(1);
  await run(countStep(range(100), { name: 'first' }));
  failAfter(Infinity);
  await Promise.all(['second', 'third'].map((name) => run(countStep(range(100), { name }))));
  expect(slices.lastIndexOf('first')).toBeLessThan(Math.min(slices.indexOf('second'), slices.indexOf('third')));
  for (const name of ['first', 'second', 'third']) expect(await counted(name)).toEqual(range(100));
});

test('items that are refused on the way cost the others nothing, and the caller hears of them', async () => {
  await expect(run(countStep(range(100), { name: 'mixed', refuse: [17, 99] }))).rejects.toMatchObject({
    code: 'partly_done',
    message: expect.stringMatching(/2 items.*The site is gone/),
  });
  expect(await counted('mixed')).toEqual(range(99).filter((number) => number !== 17));
});

test('a plan that is never committed changes nothing, and is cleared away', async () => {
  await stagePlan(database, 'queue', [countStep(range(100), { name: 'abandoned' })]);
  await run(countStep(range(10), { name: 'next' }));
  expect(await storedSteps()).toBe(1);
  await server.advance(2 * DAY);
  expect(await counted('abandoned')).toEqual([]);
  expect(await storedSteps()).toBe(0);
});
