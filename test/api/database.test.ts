import { startTestServer } from '../support/server';

const INSERT = { table: 'counters', columns: { name: 'text', value: 'bigint' } };

let server, database;
beforeAll(async () => {
  server = await startTestServer();
  database = server.services.database;
});
afterAll(() => server.stop());

const namesAmong = async (names) =>
  (await database.read.selectFrom('counters').select('name').where('name', 'in', names).execute()).map(
    ({ name }) => name,
  );

test('a failed bulk insert fails its whole write, announces nothing, and leaves the next write alone', async () => {
  const heard = [];
  database.onChanges((changes) => heard.push(...changes));
  const failing = database.write(async (tx) => {
    tx.announce({ topic: 'sites', org_id: 'any' });
    for (const name of ['first', 'first', 'last']) await tx.bulkInsert(INSERT, [name, 1]);
  });
  await expect(failing).rejects.toThrow(/unique/i);
  await database.write((tx) => tx.bulkInsert(INSERT, ['next', 1]));
  expect(await namesAmong(['first', 'last', 'next'])).toEqual(['next']);
  expect(heard).toEqual([]);
});

test('a list in a query may be empty, or longer than an engine allows parameters', async () => {
  expect(await namesAmong([])).toEqual([]);
  expect(await namesAmong([...Array.from({ length: 70_000 }, (_, index) => `"${index}'`), 'device_no'])).toEqual([
    'device_no',
  ]);
});

test('a long read holds up no other', async () => {
  const inner = await database.snapshot(() => database.snapshot(() => namesAmong(['device_no'])));
  expect(inner).toEqual(['device_no']);
});

test('an inline read sees the write that has just committed', async () => {
  const read = () => database.inline.read.selectFrom('counters').select('value').where('name', '=', 'inline').execute();
  expect(await read()).toEqual([]);
  await database.write((tx) => tx.bulkInsert(INSERT, ['inline', 7]));
  expect(await read()).toEqual([{ value: 7 }]);
});

test('the OpenAPI document describes every call', async () => {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  const missing = server.calls.filter(
    ({ method, path }) => !paths[path.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()]?.summary,
  );
  expect(missing).toEqual([]);
  expect(paths['/sites'].post.requestBody.content['application/json'].schema.required).toEqual(
    expect.arrayContaining(['name', 'lat', 'lon']),
  );
});
