import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseEnv } from 'node:util';

import { loadAdapters } from '@/bin/adapters';
import { freePort, startProcess } from '@/dev/processes';

import { addRule, alertsOf, deliveriesOf, givePhone } from '../support/alerts';
import { exampleUnder } from '../support/docs';
import { newAdmin } from '../support/people';
import { startTestServer } from '../support/server';
import { addDevice } from '../support/things';
import { eventually } from '../support/waiting';

const folder = mkdtempSync(join(tmpdir(), 'lapwing-kannel-'));

/** Without the `-interface` and `our-host` lines, each of Kannel's ports is open on every interface. */
const configOf = ([admin, boxes, smsc, sendsms]) => `group = core
admin-interface = 127.0.0.1
admin-port = ${admin}
admin-password = admin
smsbox-interface = 127.0.0.1
smsbox-port = ${boxes}

group = smsc
smsc = fake
our-host = 127.0.0.1
port = ${smsc}

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-interface = 127.0.0.1
sendsms-port = ${sendsms}

group = sendsms-user
username = lapwing
password = PASSWORD
max-messages = 50
concatenation = true
`;

const programs = [];
let documented, centre, server;
beforeAll(async () => {
  const ports = await Promise.all([1, 2, 3, 4].map(freePort));
  const config = join(folder, 'kannel.conf');
  writeFileSync(config, configOf(ports));
  const status = `http://127.0.0.1:${ports[0]}/status.txt`;
  const statusShows = (text: RegExp) =>
    eventually(async () => expect(await (await fetch(status)).text()).toMatch(text));

  programs.push(await startProcess('/usr/sbin/bearerbox', [config], status));
  await statusShows(/Status: running.*FAKE/s);
  programs.push(await startProcess('/usr/sbin/smsbox', [config], status));
  const listenOnly = ['-H', '127.0.0.1', '-r', String(ports[2]), '-m', '0', '1 2 text unused'];
  centre = await startProcess('/usr/lib/kannel/test/fakesmsc', listenOnly, status);
  programs.push(centre);
  await statusShows(/smsbox.*FAKE.*online/s);
  documented = exampleUnder('operating/senders.md', 'SMS through Kannel').replace('13013', ports[3]);
});
afterEach(() => server.stop());
afterAll(async () => {
  for (const program of programs) await program.stop('SIGKILL');
  rmSync(folder, { recursive: true });
});

async function frostAlert(settings: string) {
  server = await startTestServer({ adapters: await loadAdapters({ ...parseEnv(settings) }) });
  const admin = await newAdmin(server);
  const { phone } = await givePhone(admin);
  const device = await addDevice(admin, {
    name: 'The station in the hollow below the old pump shed, beside the eastern boundary',
    channels: [{ key: 'air', unit: '°C', quantity: 'air_temperature' }],
  });
  await addRule(admin, device, { name: 'Frost risk', threshold: 2, notify: ['sms'] });
  await device.report({ air: 1.9 }).then(server.settle);
  return { admin, phone, alert: (await alertsOf(admin, device))[0] };
}

/** The centre prints each part as percent-encoded UCS-2. */
function partsTo(phone: string): string[] {
  const received = [...centre.output().matchAll(/Got message \d+: <Lapwing (\S+) udh \S+ data (\S+)>/g)];
  return received
    .filter(([, to]) => to === phone)
    .map(([, , data]) =>
      Buffer.from(unescape(data.replaceAll('+', ' ')), 'latin1')
        .swap16()
        .toString('utf16le'),
    );
}

test('the documented settings send an SMS of two parts, whose link acknowledges the alert', async () => {
  const { admin, phone, alert } = await frostAlert(documented);
  await eventually(() => expect(partsTo(phone)).toHaveLength(2));
  const [title, text, link] = partsTo(phone).join('').split('\n');
  expect([title, text]).toEqual([
    expect.stringMatching(/^Critical: Frost risk - The station.*…$/),
    '1.9 °C, below 2 °C',
  ]);
  await fetch(server.url + new URL(link).pathname, { method: 'POST' });
  expect(await admin.get(`/alerts/${alert.id}`)).toMatchObject({ state: 'acknowledged' });
});

test("settings without a sender are refused, in Kannel's own words", async () => {
  const { admin, alert } = await frostAlert(documented.replace('&from=Lapwing', ''));
  expect(await deliveriesOf(admin, alert)).toMatchObject([
    { status: 'failed', reason: 'SMS sender refused it: “400 Sender missing and no global set, rejected”' },
  ]);
});
