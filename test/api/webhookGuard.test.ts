// Every address that could be connected to here is the test's own loopback server. Others meet only a pure function.
import { isIP } from 'node:net';

import { isPlainlyPrivate } from '@/api/integrations/address';
import { postSigned } from '@/api/integrations/webhooks/post';

import { startTarget } from '../support/target';

const REFUSED = { status: 0, error: expect.stringContaining('LAPWING_WEBHOOK_ALLOW') };
const OWN = ['127.0.0.1/32'];
/** The same server by an address that `OWN` does not list. */
const UNLISTED = '::ffff:127.0.0.1';

let target;
beforeEach(async () => {
  target = await startTarget();
});
afterEach(() => target.stop());

function post(origin, allowed, addresses = ['127.0.0.1']) {
  const found = addresses.map((address) => ({ address, family: isIP(address) }));
  const lookup = (_name, { all }, done) =>
    setImmediate(() => (all ? done(null, found) : done(null, found[0].address, found[0].family)));
  return postSigned({ url: `${origin}:${target.port}/`, secret: 'x' }, '{}', { allowed, lookup });
}

test.each([
  'http://127.0.0.1',
  'https://127.0.0.1',
  'http://127.1',
  'http://2130706433',
  'http://0x7f.0.0.1',
  'http://[::ffff:127.0.0.1]',
  'http://[0:0:0:0:0:ffff:7f00:1]',
  'http://localhost',
  'http://hooks.example.test',
  'HTTPS://hooks.example.test',
])('%s is refused without a connection', async (origin) => {
  expect(await post(origin, [])).toMatchObject(REFUSED);
  expect(target.connections).toBe(0);
});

test('a name is checked at every attempt, in all of its addresses', async () => {
  expect(await post('http://hooks.example.test', OWN)).toMatchObject({ status: 200, error: null });
  expect(await post('http://hooks.example.test', OWN, [UNLISTED])).toMatchObject(REFUSED);
  expect(await post('http://hooks.example.test', OWN, ['127.0.0.1', UNLISTED])).toMatchObject(REFUSED);
  expect(target.connections).toBe(1);
});

test.each([301, 302, 307, 308])('a %i from an allowed address leads nowhere', async (status) => {
  Object.assign(target, { status, headers: { Location: `http://[${UNLISTED}]:${target.port}/` } });
  expect(await post('http://127.0.0.1', OWN)).toMatchObject({ status, error: expect.any(String) });
  expect(target.connections).toBe(1);
});

test('a form learns at once of a private address, unless its range is allowed', () => {
  const refusedOf = (hosts, allowed = []) => hosts.filter((host) => isPlainlyPrivate(`http://${host}/`, allowed));
  const hosts = [
    'localhost',
    '0.0.0.0',
    '10.1.2.3',
    '172.31.0.1',
    '192.168.1.9',
    '169.254.0.7',
    '100.64.0.1',
    '[::]',
    '[::1]',
    '[fd00::1]',
    '[fe80::1]',
    '[::ffff:10.1.2.3]',
  ];
  expect(refusedOf(hosts)).toEqual(hosts);
  expect(refusedOf(['hooks.example.test', '172.32.0.1'])).toEqual([]);
  expect(refusedOf(['192.168.1.9', '192.168.2.9', '[fd00::1]'], ['192.168.1.0/24', 'fd00::/8'])).toEqual([
    '192.168.2.9',
  ]);
});
