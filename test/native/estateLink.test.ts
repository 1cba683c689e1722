import { FakeSocket, setAppState, setNetwork } from '../support/phone';

import axios, { AxiosError } from 'axios';

import { ESTATE_KINDS } from '@/domain/live/protocol';
import { HOUR, MINUTE, SECOND } from '@/domain/time';
import { store } from '@/store';
import { completeSignIn, signOut } from '@/store/session/account';
import { snooze } from '@/store/writes/alerts';
import { replica } from '@/store/estate/replica';
import { addValueView } from '@/store/live/onScreen';
import { rememberMap } from '@/store/map/memory';
import { orgChosen, serverChosen, signedIn, signedOut } from '@/store/session/slice';
import { writeCache, readCache } from '@/store/storage/cache';
import { settingsChanged } from '@/store/settings';
import { startSync } from '@/store/live/sync';

const ORCHARD = { userId: 'mara', orgId: 'orchard' };
const WATER = { userId: 'mara', orgId: 'water' };
const FROST = { id: 'frost', name: 'Frost', state: 'active' };

const meOf = (id, ...orgIds) => ({ user: { id }, memberships: orgIds.map((org_id) => ({ org_id })) });
const pump = (status, version) => ({ states: [{ id: 'pump', status, version }] });
const snapshotOf = (estate) => ({
  ...Object.fromEntries(ESTATE_KINDS.map((kind) => [kind, []])),
  ...estate,
  channel_sets: [],
  now: Date.now(),
});

let server;
axios.defaults.adapter = async ({ url, headers, params }) => {
  if (!server.reachable) throw new AxiosError('Network Error');
  if (headers.Authorization === 'Bearer ended') {
    const data = { code: 'unauthorized', message: 'Sign in.', details: [] };
    throw Object.assign(new AxiosError('Refused'), { response: { status: 401, data } });
  }
  if (server.answers?.[url]) return { status: 200, data: await server.answers[url](params) };
  if (url !== '/snapshot') return { status: 200, data: url === '/me' ? server.me : {} };
  const data = snapshotOf(server.estate);
  await new Promise((resolve) => setTimeout(resolve, server.snapshotTakes));
  return { status: 200, data };
};

const pass = (milliseconds = 1) => jest.advanceTimersByTimeAsync(milliseconds);
const shown = () => `${store.getState().connection.status}: ${replica.maps.states.get('pump')?.status}`;
const change = (upserts, fields = {}) =>
  FakeSocket.latest.receive({ type: 'changes', upserts, removed: {}, stale: [], ...fields });

async function signIn() {
  store.dispatch(signedIn({ token: 'current', me: server.me }));
  await pass();
}

async function accept() {
  FakeSocket.latest.onopen();
  FakeSocket.latest.receive({ type: 'ready' });
  await pass();
}

async function goLive() {
  await signIn();
  await accept();
  expect(shown()).toBe('live: ok');
}

beforeAll(async () => {
  jest.useFakeTimers();
  await pass();
  store.dispatch(serverChosen('http://farm.example.test'));
  startSync();
});
beforeEach(() => {
  const estate = { ...pump('ok', 5), alerts: [FROST] };
  server = { reachable: true, snapshotTakes: 0, me: meOf('mara', 'orchard', 'water'), estate };
  store.dispatch(orgChosen('orchard'));
});
afterEach(async () => {
  await signOut();
  await pass(100);
});

test('the stored copy shows first, with its own time, until the snapshot replaces it', async () => {
  const asOf = Date.now() - HOUR;
  await writeCache(ORCHARD, 'estate', { data: snapshotOf(pump('alarm', 9)), asOf });
  await signIn();
  expect([shown(), store.getState().connection.asOf]).toEqual(['connecting: alarm', asOf]);

  await accept();
  expect(FakeSocket.latest).toMatchObject({
    url: 'ws://farm.example.test/live',
    sent: [{ token: 'current', org_id: 'orchard', low_data: false }],
  });
  expect(shown()).toBe('live: ok');
  await pass(SECOND);
  expect((await readCache(ORCHARD, 'estate')).data).toMatchObject(pump('ok', 5));
});

describe('a stored copy with a cursor', () => {
  const valuesAreCurrent = () => store.getState().connection.valuesCurrent;
  const watched = () => FakeSocket.latest.sent.slice(1).map((message) => message.device_ids);
  let storedAt, listStates;
  beforeEach(async () => {
    storedAt = Date.now() - HOUR;
    const data = { ...snapshotOf({ ...pump('alarm', 9), alerts: [FROST] }), cursor: 'old', values_as_of: storedAt };
    await writeCache(ORCHARD, 'estate', { data, asOf: storedAt });
    const nothing = { upserts: {}, removed: {}, remaining: {}, counts: {}, problems: [] };
    listStates = jest.fn(async () => {
      await new Promise((resolve) => setTimeout(resolve, 5 * SECOND));
      return { items: pump('ok', 12).states, next_cursor: null };
    });
    server.answers = {
      '/changes': ({ cursor }) => ({ ...nothing, reload: cursor !== 'old', cursor: 'new', now: Date.now() }),
      '/states': listStates,
    };
  });
  afterEach(() => void store.dispatch(settingsChanged({ lowData: false })));

  test('is live on its statuses alone, and its values are not current until they have followed', async () => {
    await goLive();
    expect([replica.maps.alerts.size, valuesAreCurrent(), watched()]).toEqual([0, false, [['pump']]]);
    await pass(5 * SECOND);
    expect(listStates.mock.calls).toMatchObject([[{ since: storedAt - MINUTE }]]);
    expect([replica.maps.states.get('pump').version, valuesAreCurrent()]).toEqual([12, true]);
  });

  test('in low-data mode asks only for what has recovered or is on screen', async () => {
    store.dispatch(settingsChanged({ lowData: true }));
    await goLive();
    change(pump('ok', 12));
    const leaveScreen = addValueView(() => [{ id: 'tank' }]);
    await pass(3 * SECOND);
    leaveScreen();
    await pass(3 * SECOND);
    expect(watched()).toEqual([[], ['pump'], ['tank'], []]);
    expect([listStates.mock.calls, valuesAreCurrent()]).toEqual([[], false]);
  });
});

test.each([
  [6, 'alarm'],
  [4, 'ok'],
])('version %i, arriving before a snapshot of version 5, leaves the pin %s', async (version, status) => {
  server.snapshotTakes = 5 * SECOND;
  await signIn();
  await accept();
  change(pump('alarm', version));
  expect(shown()).toBe('connecting: undefined');
  await pass(5 * SECOND);
  expect(shown()).toBe(`live: ${status}`);
});

test('a socket that falls silent stops being live, as of its last word, and the link recovers alone', async () => {
  await goLive();
  await pass(20 * SECOND);
  const [silent, lastWord] = [FakeSocket.latest, Date.now()];
  silent.receive({ type: 'heartbeat' });
  server.reachable = false;
  await pass(24 * SECOND);
  expect(shown()).toBe('live: ok');
  await pass(2 * SECOND);
  expect([silent.closed, store.getState().connection]).toEqual([
    true,
    { status: 'offline', asOf: lastWord, valuesCurrent: false },
  ]);

  Object.assign(server, { reachable: true, estate: pump('alarm', 6) });
  await accept();
  expect(shown()).toBe('live: alarm');
});

test('a socket that lags is not live, and the next one asks for less', async () => {
  await goLive();
  const sentAt = Date.now();
  await pass(21 * SECOND);
  change(pump('warning', 6), { now: sentAt });
  await pass(SECOND);
  expect(shown()).toBe('reconnecting: ok');
  await accept();
  expect(FakeSocket.latest.sent).toMatchObject([{ low_data: true }, { type: 'watch', device_ids: [] }]);
});

test('where sockets are blocked, the snapshot is loaded again and never called live', async () => {
  async function refuseSocketsFor(duration) {
    for (let passed = 0; passed < duration; passed += SECOND) {
      FakeSocket.latest.onclose?.({ code: 1006 });
      await pass(SECOND);
    }
  }
  await signIn();
  await refuseSocketsFor(3 * SECOND);
  expect(shown()).toBe('reconnecting: ok');
  server.estate = pump('alarm', 6);
  await refuseSocketsFor(45 * SECOND);
  expect(shown()).toBe('reconnecting: alarm');
});

test('after a time in the background, during which timers stand still, nothing is live until it is loaded again', async () => {
  await goLive();
  setAppState('background');
  setAppState('active');
  expect(shown()).toBe('live: ok');

  setAppState('background');
  jest.setSystemTime(Date.now() + 10 * MINUTE);
  server.estate = pump('alarm', 6);
  setAppState('active');
  expect(shown()).toBe('reconnecting: ok');
  await accept();
  expect(shown()).toBe('live: alarm');
});

test('loading the estate again announces only what has changed or gone', async () => {
  const site = (id, name = id) => ({ id, name });
  server.estate = { ...server.estate, sites: [site('same'), site('renamed'), site('sold')] };
  await goLive();
  const changes = [];
  const stop = replica.subscribe((announced) => changes.push(announced));
  server.estate = { ...pump('ok', 5), alerts: [], sites: [site('same'), site('renamed', 'Weir'), site('bought')] };
  FakeSocket.latest.receive({ type: 'ready' });
  await pass();
  stop();
  expect(changes).toEqual([{ sites: ['renamed', 'bought', 'sold'], alerts: ['frost'] }]);
  expect(replica.confirmedEstate()).toMatchObject(server.estate);
});

describe('a large estate is stored in slices', () => {
  const states = Array.from({ length: 5001 }, (_unused, index) => ({ id: `Ñ ${index}`, status: 'ok', version: 1 }));
  const stored = async () => (await readCache(ORCHARD, 'estate'))?.data.states;
  let clock;
  beforeEach(async () => {
    server.estate = { states: [...pump('ok', 5).states, ...states] };
    await goLive();
    // Each step seems slow, so each is a slice.
    let now = performance.now();
    clock = jest.spyOn(performance, 'now').mockImplementation(() => {
      now += 10;
      return now;
    });
    await pass(302);
    expect(await stored()).toBeUndefined();
  });
  afterEach(() => clock.mockRestore());

  test('as it stood when the storing began', async () => {
    change({ states: [{ ...states[5000], status: 'alarm', version: 2 }] });
    await pass(100);
    expect(await stored()).toEqual(server.estate.states);
  });

  test('which give way to the copy made as the app is left', async () => {
    change(pump('alarm', 6));
    setAppState('background');
    await pass(100);
    setAppState('active');
    expect(await stored()).toEqual([...pump('alarm', 6).states, ...states]);
  });

  test('which end with the sign-in', async () => {
    await signOut();
    await pass(100);
    expect(await stored()).toBeUndefined();
  });
});

test('losing the network shows at once', async () => {
  await goLive();
  setNetwork('NONE');
  expect(shown()).toBe('offline: ok');
});

test("a write sent while a slow snapshot loads does not go on hiding the server's later changes", async () => {
  await goLive();
  server.snapshotTakes = 8 * SECOND;
  setNetwork('WIFI');
  await accept();
  await Promise.all([snooze(FROST, 900), pass(9 * SECOND)]);
  expect([shown(), replica.maps.alerts.get('frost').state]).toEqual(['live: ok', 'snoozed']);
  expect(replica.confirmedEstate().alerts).toEqual([FROST]);
  change({ alerts: [FROST] });
  expect(replica.maps.alerts.get('frost').state).toBe('active');
});

test('removal from an organisation deletes what was stored of it, and of it alone', async () => {
  await writeCache(WATER, 'estate', { data: snapshotOf(pump('warning', 1)), asOf: 1 });
  await writeCache(ORCHARD, '/dashboards', { data: [], asOf: 1 });
  await goLive();
  rememberMap({ quantity: 'soil_moisture' });
  server.me = meOf('mara', 'water');
  FakeSocket.latest.onclose({ code: 4403 });
  await pass(5 * SECOND);
  expect([shown(), store.getState().map.byOwner]).toEqual(['connecting: warning', {}]);
  expect([await readCache(ORCHARD, 'estate'), await readCache(ORCHARD, '/dashboards')]).toEqual([undefined, undefined]);
});

test('what is stored outlasts an ended sign-in, until someone else signs in', async () => {
  await goLive();
  await pass(SECOND);
  store.dispatch(signedOut());
  expect(await readCache(ORCHARD, 'estate')).toBeDefined();
  server.me = meOf('tom', 'orchard');
  await signIn();
  expect([shown(), await readCache(ORCHARD, 'estate')]).toEqual(['connecting: undefined', undefined]);
});

test('the refusal of another token leaves the user signed in', async () => {
  await goLive();
  await expect(completeSignIn({ token: 'ended' })).rejects.toThrow('Sign in.');
  expect([store.getState().credentials.token, shown()]).toEqual(['current', 'live: ok']);
});
