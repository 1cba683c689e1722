import { parseEnv } from 'node:util';

import { loadAdapters } from '@/bin/adapters';

import { exampleUnder } from '../support/docs';
import { startTarget } from '../support/target';

const MESSAGE = {
  to: '+64215550100',
  title: 'Frost & "ice" {{link}}',
  text: '<Gully>\r\n-2 °C, $& 100%',
  link: 'https://farm.example.test/app/?org=1',
  severity: 'critical',
};
const { signal } = new AbortController();

let gateway;
beforeEach(async () => {
  gateway = await startTarget();
});
afterEach(() => gateway.stop());

/** The documented settings, with the mock in place of their host. */
function documented(heading) {
  const settings = exampleUnder('operating/senders.md', heading).replace(/https?:\/\/[^/]+/g, gateway.url);
  return loadAdapters({ ...parseEnv(settings) });
}

function lastRequest() {
  const request = gateway.requests.at(-1);
  const { pathname, searchParams } = new URL(request.url, gateway.url);
  return { ...request, pathname, query: Object.fromEntries(searchParams) };
}

test('nothing is loaded unless its address is set', async () => {
  expect(await loadAdapters({ LAPWING_SMS_URL: '', LAPWING_WEATHER_NAME: 'Forecast' })).toEqual({});
});

test('the settings for Kannel make a sendsms request', async () => {
  gateway.status = 202;
  await (await documented('SMS through Kannel')).sms.send(MESSAGE, signal);
  expect(lastRequest()).toMatchObject({ method: 'GET', pathname: '/cgi-bin/sendsms' });
  expect(lastRequest().query).toEqual({
    username: 'lapwing',
    password: 'PASSWORD',
    from: 'Lapwing',
    to: MESSAGE.to,
    text: `${MESSAGE.title}\n${MESSAGE.text}\n${MESSAGE.link}`,
    charset: 'UTF-8',
    coding: '2',
  });
});

test('the settings for Asterisk originate a call', async () => {
  await (await documented('Calls through Asterisk')).voice.send(MESSAGE, signal);
  expect(lastRequest()).toMatchObject({
    method: 'POST',
    pathname: '/ari/channels',
    query: { endpoint: 'PJSIP/+64215550100@trunk', context: 'lapwing', extension: 's' },
    headers: { 'content-type': 'application/json', authorization: expect.stringMatching(/^Basic /) },
  });
  expect(JSON.parse(lastRequest().body)).toEqual({ variables: { LAPWING_TEXT: `${MESSAGE.title}. ${MESSAGE.text}` } });
});

test.each([
  ['application/x-www-form-urlencoded', '%3Ca%3E%26%0A'],
  ['application/xml', '&lt;a&gt;&amp;\n'],
  ['text/plain', '<a>&\n'],
])('text stays text in a header and in a body of %s', async (type, escaped) => {
  const { push } = await loadAdapters({
    LAPWING_PUSH_URL: `${gateway.url}/{{platform}}/{{to}}`,
    LAPWING_PUSH_HEADERS: JSON.stringify({ 'Content-Type': type, Title: '{{text}}' }),
    LAPWING_PUSH_BODY: '{{text}}',
  });
  await push.send({ ...MESSAGE, to: 'android:a:b/c', text: '<a>&\n' }, signal);
  expect(lastRequest()).toMatchObject({
    url: '/android/a%3Ab%2Fc',
    body: escaped,
    headers: { title: '=?UTF-8?B?PGE+Jgo=?=' },
  });
});

test.each([403, 302, 410])('an answer of %i is a refusal in its own words, without the password', async (status) => {
  Object.assign(gateway, { status, answer: '<b>Bad login</b> lapwing:PASSWORD', headers: { Location: gateway.url } });
  const { sms } = await documented('SMS through Kannel');
  await expect(sms.send(MESSAGE, signal)).rejects.toMatchObject({
    message: `${status} " Bad login lapwing:…"`,
    addressIsDead: status === 410,
  });
  expect(gateway.requests).toHaveLength(1);
});

test.each([
  ['LAPWING_SMS_URL', 'gateway'],
  ['LAPWING_SMS_URL', 'http://{{to}}.example.test/'],
  ['LAPWING_SMS_URL', 'http://user:password@example.test/'],
  ['LAPWING_SMS_HEADERS', 'Authorization: x'],
  ['LAPWING_SMS_HEADERS', '{"Content-Type": "image/png"}'],
  ['LAPWING_SMS_BODY', '{{message}}'],
  ['LAPWING_SMS_METHOD', 'FETCH'],
  ['LAPWING_NTFY_URL', 'ntfy.example.test'],
  ['LAPWING_WEATHER_WIND_UNIT', 'beaufort'],
])('%s=%s stops the start and is named', async (name, value) => {
  await expect(
    loadAdapters({ LAPWING_SMS_URL: gateway.url, LAPWING_WEATHER_URL: gateway.url, [name]: value }),
  ).rejects.toThrow(name);
});

test('weather is read from its paths in metric units, and no coverage is told apart from a failure', async () => {
  const { weather } = await documented('Weather');
  const ask = (status, answer) => {
    Object.assign(gateway, { status, answer });
    return weather.reportAt({ lat: -34.18, lon: 142.16 }, signal);
  };
  expect(
    await ask(200, { current: { temperature: 0, wind: '5', time: 1_800_000_000 }, nights: [{ low: -3 }] }),
  ).toEqual({
    temperatureC: 0,
    windKmh: expect.closeTo(18),
    lowC: -3,
    observedAt: 1_800_000_000_000,
  });
  expect(lastRequest().query).toEqual({ latitude: '-34.18', longitude: '142.16' });
  expect(await ask(404)).toBeNull();
  for (const temperature of [null, '', -9999]) expect(await ask(200, { current: { temperature } })).toBeNull();
  await expect(ask(500)).rejects.toThrow('500');
});
