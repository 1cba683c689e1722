import { once } from 'node:events';
import { createServer } from 'node:http';

import { mapKeys, partition, uniqBy, withTimeout } from 'es-toolkit';
import fc from 'fast-check';
import { z } from 'zod';

import { Client } from '@/dev/client';
import { errorBodySchema } from '@/domain/fields';
import { HOUR, SECOND, toIso } from '@/domain/time';

import { addOneOfEverything } from '../support/everything';
import { exampleOf, oddPathParts, toJson, variantsOf } from '../support/generatedInput';
import { png } from '../support/layerFiles';
import { newAdmin } from '../support/people';
import { startTestServer } from '../support/server';
import { square } from '../support/shapes';

/** For each call, this many requests that its schemas accept and half as many that they refuse. */
const CASES = Number(process.env.FUZZ_CASES ?? 6);
const seed = Number(process.env.FUZZ_SEED ?? 1);
const HANG = 30 * SECOND;
jest.setTimeout(CASES * 40 * SECOND);

let server, target, admin, ids, known, clients, logged;
beforeAll(async () => {
  target = createServer((request, response) => request.resume().on('end', () => response.end()));
  await once(target.listen(0, '127.0.0.1'), 'listening');
  server = await startTestServer({
    env: { LAPWING_WEBHOOK_ALLOW: '127.0.0.1/32', LAPWING_MQTT_ALLOW: '127.0.0.1/32' },
  });
  logged = jest.spyOn(server.services.log, 'error').mockImplementation(() => {});
  admin = await newAdmin(server);
  await furnish();
});
afterAll(async () => {
  await server.stop();
  target.close();
});

async function furnish() {
  const url = `http://127.0.0.1:${target.address().port}`;
  const everything = await addOneOfEverything(admin, server.now(), url);
  const { key } = await admin.post('/integration-keys', { name: 'Gateways' });
  ids = everything.ids;
  clients = { device_key: new Client(server.url, everything.device.key), integration_key: new Client(server.url, key) };
  known = {
    ...mapKeys(ids, (_id, kind: string) => kind.replace(/s$/, '_id')),
    ids: [ids.devices],
    scope_id: ids.devices,
    source_id: ids.dashboards,
    into: ids.channels,
    move_devices_to: ids.sites,
    template_id: ids['device-templates'],
    add_group_id: ids.groups,
    recipient_user_id: admin.userId,
    email: 'grower@example.test',
    timezone: 'Europe/Madrid',
    geometry: square(-34.18, 142.16, 0.01),
    channel: 'moisture',
    unit: '%',
    url,
    secret: 'shared with the target',
    dev_eui: everything.device.external_id,
    devEui: everything.device.external_id,
    event: 'up',
    from: toIso(server.now() - HOUR),
    'date-time': toIso(server.now() + HOUR),
  };
}

/** Optional in a schema, but most requests without them are turned away before they reach much. */
const USUAL_FIELDS = {
  'POST /areas': ['geometry'],
  'POST /annotations': ['scope_id'],
  'POST /members': ['site_ids'],
  'POST /rules': ['channel_id', 'threshold'],
  'POST /group-rules': ['quantity', 'unit', 'threshold'],
};

const fileFor = ({ path }) =>
  path === '/layers' ? png(8, 8) : Buffer.from('name,site,lat,lon\nProbe,Orchard,-34,142');

function inputsFor(schema, usual: string[] = [], values = known) {
  if (typeof schema !== 'object') return { example: undefined, variants: [] };
  const described = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  described.required = [...(described.required ?? []), ...usual];
  return { example: exampleOf(described, values), variants: uniqBy(variantsOf(described, values), toJson) };
}

function some<Item>(items: Item[], count: number): Item[] {
  const length = Math.min(Math.ceil(count), items.length);
  return fc.sample(fc.shuffledSubarray(items, { minLength: length, maxLength: length }), { seed, numRuns: 1 })[0];
}

function requestsFor(call) {
  const id = ids[call.path.split('/')[1]] ?? ids.sites;
  const pathWith = (first: string, others: string) => call.path.replace(':id', first).replace(/:[a-z]\b/g, others);
  const broker = call.path.startsWith('/mqtt-sources') && {
    url: known.url.replace('http', 'mqtt'),
    topic: 'shed/{id}',
  };
  const queries = inputsFor(call.query);
  const bodies = inputsFor(call.body, USUAL_FIELDS[`${call.method} ${call.path}`], { ...known, ...broker });
  const plain = {
    path: pathWith(id, '0'),
    query: queries.example,
    body: call.body === 'file' ? fileFor(call) : bodies.example,
  };
  const paths = new Set(oddPathParts(id).flatMap((part) => [pathWith(part, '0'), pathWith(id, part)]));
  const fits = (schema, input) => typeof schema !== 'object' || schema.safeParse(input ?? {}).success;
  const [extreme, malformed] = partition(
    [...queries.variants.map((query) => ({ ...plain, query })), ...bodies.variants.map((body) => ({ ...plain, body }))],
    ({ query, body }) => fits(call.query, query) && fits(call.body, body),
  );
  const astray = [...paths].filter((path) => path !== plain.path).map((path) => ({ ...plain, path }));
  return [...some(astray, CASES / 4), ...some(malformed, CASES / 2), plain, ...some(extreme, CASES)];
}

function searchOf(query) {
  const pairs = Object.entries(query ?? {}).flatMap(([key, value]) =>
    [value ?? []].flat().map((item) => [key, typeof item === 'string' ? item : JSON.stringify(item)]),
  );
  return new URLSearchParams(pairs);
}

const errorsLogged = () =>
  logged.mock.calls.splice(0).map(([{ err, kind }]) => `${kind ?? ''} ${err?.stack.slice(0, 400)}`);

/** A message's link is opened in a browser, so it is refused with a page. */
const saysWhy = ({ path }, body) =>
  path === '/a/:token'
    ? String(body).includes('This link no longer works')
    : errorBodySchema.safeParse(body).success || body.rejected;

let sent = 0;
async function expectNoFaults(chosen: (call) => boolean) {
  const calls = server.calls.filter(chosen);
  const faults = [];
  const unreached = new Set(calls);
  for (const call of calls) {
    for (const { path, query, body } of requestsFor(call)) {
      const [url, text] = [`${path}?${searchOf(query)}`, call.body === 'file' ? body : toJson(body)];
      sent++;
      const send = () => (clients[call.access] ?? admin).send(call.method, url, text, { 'Idempotency-Key': `${sent}` });
      const answer = await withTimeout(send, HANG).catch((error) => ({ status: String(error), body: undefined }));
      if (answer.status < 300) unreached.delete(call);
      const isRefusal = answer.status < 500 && saysWhy(call, answer.body);
      const errors = errorsLogged();
      if (!(answer.status < 300 || isRefusal) || errors.length > 0)
        faults.push(`${call.method} ${url.slice(0, 200)} ${text?.slice(0, 300)}: ${answer.status} ${errors}`);
    }
    // These can take away the channel that later calls are to find.
    if (/^(PATCH|DELETE) \/(devices|channels|sites|rules|groups)\//.test(`${call.method} ${call.path}`))
      await furnish();
  }
  await server.advance(HOUR / 4);
  expect([...faults, ...errorsLogged()]).toEqual([]);
  // Some calls need a secret that no schema gives. Most must get through, or this tests only the validation.
  expect(unreached.size).toBeLessThan(calls.length / 3);
}

const ends = ({ method, path }) => method === 'DELETE' || path === '/auth/logout';

// In this order, so that reads and deletions meet whatever the writes left behind.
test('writes take or refuse whatever they are sent', () =>
  expectNoFaults((call) => call.method !== 'GET' && !ends(call)));
test('reads answer or refuse whatever they are asked', () => expectNoFaults(({ method }) => method === 'GET'));
test('deletions work or are refused', () => expectNoFaults(({ method }) => method === 'DELETE'));
