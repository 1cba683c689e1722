import AsyncStorage from '@react-native-async-storage/async-storage';

const CALL = { method: 'POST', path: '/notes' };

const keychain = new Map();
let app, requests, answer;

/** Starts the app afresh on what the phone has stored. */
async function launch() {
  jest.clearAllTimers();
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
  jest.doMock('expo-secure-store', () => ({
    getItemAsync: async (key) => keychain.get(key),
    setItemAsync: async (key, value) => keychain.set(key, value),
  }));
  jest.doMock('expo-crypto', () => ({ getRandomValues: jest.requireActual('node:crypto').randomFillSync }));
  jest.requireActual('axios').defaults.adapter = async ({ data, headers }) => {
    requests.push({
      text: JSON.parse(data).text,
      org: headers['X-Org-Id'],
      key: headers['Idempotency-Key'],
      stored: await storedCount(),
    });
    const response = answer();
    if (response?.status !== 200) throw Object.assign(new Error('Failed'), { isAxiosError: true, response });
    return response;
  };
  app = Object.assign(
    {},
    ...['@/store', '@/store/queue/sender', '@/store/session/slice'].map((name) => jest.requireActual(name)),
  );
  await pass(100);
}

const pass = (milliseconds: number) => jest.advanceTimersByTimeAsync(milliseconds);
const storedCount = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.includes('queue.v1')).length;
const refusal = (status: number, code: string) => () => ({
  status,
  data: { code, message: `It is ${code}.`, details: [] },
});
const accepted = () => ({ status: 200, data: {} });
const unreachable = () => undefined;

function signInAs(id: string) {
  const me = { user: { id }, memberships: [{ org_id: 'farm' }, { org_id: 'weir' }] };
  app.store.dispatch(app.signedIn({ token: `${id}-token`, me }));
}

async function write(text: string, edits = []) {
  const outcome = app.submit(CALL, { body: { text } }, { label: 'Note', edits }).catch((error) => error.message);
  await pass(100);
  return outcome;
}

async function reconnect() {
  [requests, answer] = [[], accepted];
  await app.sendQueue();
  await pass(100);
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  [requests, answer] = [[], unreachable];
  await launch();
  signInAs('ana');
});

test('a write is on the phone before it is sent, and gone once answered', async () => {
  answer = accepted;
  expect(await write('one')).toEqual({ pending: false, data: {} });
  expect([requests[0].stored, await storedCount()]).toEqual([1, 0]);
});

test('after a restart, writes go out in order, under their first key and in their own organisation', async () => {
  expect(await write('one')).toEqual({ pending: true });
  const [{ key }] = requests;
  app.store.dispatch(app.orgChosen('weir'));
  await write('two');
  await launch();
  await reconnect();
  expect(requests).toMatchObject([
    { text: 'one', org: 'farm', key },
    { text: 'two', org: 'weir' },
  ]);
});

test.each([
  ['a 503', refusal(503, 'unavailable')],
  ["a proxy's own 403", () => ({ status: 403, data: '<html>' })],
  ['a Wi-Fi sign-in page', () => ({ status: 200, data: '<html>' })],
])('%s keeps the write, which is tried again unasked', async (_name, failure) => {
  answer = failure;
  expect(await write('one')).toEqual({ pending: true });
  answer = accepted;
  await pass(6000);
  expect([requests.length, await storedCount()]).toEqual([2, 0]);
});

test('a 401 signs out and keeps the write for its own user', async () => {
  answer = refusal(401, 'unauthorized');
  await write('one');
  expect(app.store.getState().credentials.token).toBeNull();
  for (const [user, sent] of [
    ['ben', []],
    ['ana', [{ text: 'one' }]],
  ]) {
    signInAs(user);
    await reconnect();
    expect(requests).toMatchObject(sent);
  }
});

test('a refused write keeps its reason, is not sent again and holds up no other', async () => {
  await write('one');
  await write('two');
  answer = jest.fn(accepted).mockImplementationOnce(refusal(403, 'forbidden'));
  await pass(20_000);
  expect(answer).toHaveBeenCalledTimes(2);
  expect(app.store.getState().queue.writes).toMatchObject([{ body: { text: 'one' }, refusal: 'It is forbidden.' }]);
});

test('a write that the phone cannot keep, or could not read back, is reported and never sent', async () => {
  await reconnect();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
  for (const text of ['one', 'x'.repeat(2_100_000)]) expect(await write(text)).toContain('no room');
  expect([requests, app.store.getState().queue.writes]).toEqual([[], []]);
  expect(await write('many edits', ['x'.repeat(2_100_000)])).toMatchObject({ pending: false });
});

describe('a write that the server answers with 500', () => {
  const [PUMP, TANK, GROUP] = [1, 2, 3].map((number) => `00000000-0000-4000-8000-00000000000${number}`);
  const sentTexts = () => [...new Set(requests.map(({ text }) => text))];

  async function change(id: string, text: string) {
    const outcome = app.submit(
      { method: 'PATCH', path: '/notes/:id' },
      { params: { id }, body: { text } },
      { label: text },
    );
    await pass(100);
    return outcome;
  }

  beforeEach(async () => {
    answer = () => (requests.at(-1).text === 'first' ? refusal(500, 'internal')() : accepted());
    expect(await change(PUMP, 'first')).toEqual({ pending: true });
    await change(PUMP, 'same thing');
    await change(GROUP, PUMP);
    await change(GROUP, 'behind the one that names it');
    expect(await change(TANK, 'other thing')).toMatchObject({ pending: false });
  });

  test('is kept through a restart, and holds back only the changes that depend on it', async () => {
    expect(sentTexts()).toEqual(['first', 'other thing']);
    await launch();
    expect(app.store.getState().queue.writes[0]).toMatchObject({ label: 'first', serverFailed: true });
    await reconnect();
    expect(sentTexts()).toEqual(['first', 'same thing', PUMP, 'behind the one that names it']);
  });

  test('is tried again unasked', async () => {
    answer = accepted;
    await pass(31_000);
    expect(await storedCount()).toBe(0);
  });

  test('can be discarded, which lets the rest go', async () => {
    requests = [];
    app.discardWrite(app.store.getState().queue.writes[0]);
    await pass(100);
    expect([sentTexts(), await storedCount()]).toEqual([['same thing', PUMP, 'behind the one that names it'], 0]);
  });
});
