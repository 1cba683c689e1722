import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { loadAdapters } from '@/bin/adapters';
import { freePort, startProcess } from '@/dev/processes';

import { addRule, alertsOf, deliveriesOf } from '../support/alerts';
import { exampleUnder } from '../support/docs';
import { newAdmin, newMember } from '../support/people';
import { startTestServer } from '../support/server';
import { addDevice } from '../support/things';

const folder = mkdtempSync(join(tmpdir(), 'lapwing-ntfy-'));

let ntfy, token, server;
beforeAll(async () => {
  const address = `127.0.0.1:${await freePort()}`;
  const env = {
    PATH: process.env.PATH,
    NTFY_CONFIG_FILE: join(folder, 'server.yml'),
    NTFY_PASSWORD: 'a test password',
  };
  writeFileSync(env.NTFY_CONFIG_FILE, `auth-file: ${join(folder, 'user.db')}\nauth-default-access: deny-all\n`);
  ntfy = await startProcess('ntfy', ['serve', '--listen-http', address], `http://${address}/v1/health`, { env });
  const commands = exampleUnder('operating/senders.md', 'Push through ntfy');
  [token] = /tk_\w+/.exec(execFileSync('sh', ['-ec', `exec 2>&1\n${commands}`], { env, encoding: 'utf8' }));
});
afterEach(() => server.stop());
afterAll(async () => {
  await ntfy?.stop();
  rmSync(folder, { recursive: true });
});

async function frostAlert(accessToken: string) {
  const adapters = await loadAdapters({ LAPWING_NTFY_URL: `${ntfy.url}/`, LAPWING_NTFY_TOKEN: accessToken });
  server = await startTestServer({ adapters });
  const admin = await newAdmin(server);
  const device = await addDevice(admin, { name: 'Côte “Nord”' });
  const rule = await addRule(admin, device, { name: 'Frost', notify: ['push'] });
  await device.report({ moisture: 18 }).then(server.settle);
  const [alert] = await alertsOf(admin, device);
  return { admin, rule, alert };
}

async function messagesOn(topicUrl: string) {
  const lines = (await (await fetch(`${topicUrl}/json?poll=1`)).text()).split('\n');
  return lines.filter(Boolean).map((line) => JSON.parse(line));
}

test("a critical alert reaches only its recipient's topic, at top priority, with a button that acknowledges", async () => {
  const { admin, alert } = await frostAlert(token);
  const [message] = await messagesOn((await admin.get('/me/ntfy')).url);
  expect(message).toMatchObject({
    title: 'Critical: Frost - Côte “Nord” at Home Orchard',
    priority: 5,
    click: expect.stringContaining(alert.device_id),
    actions: [{ action: 'http', label: 'Acknowledge', clear: true }],
  });
  const colleague = await newMember(admin, 'operator');
  expect(await messagesOn((await colleague.get('/me/ntfy')).url)).toEqual([]);

  const [{ url, method }] = message.actions;
  await fetch(server.url + new URL(url).pathname, { method });
  expect(await admin.get(`/alerts/${alert.id}`)).toMatchObject({ state: 'acknowledged', ack_by: admin.userId });
});

test('a topic counts as reaching its user once they confirm it, and can be replaced', async () => {
  const { admin, rule, alert } = await frostAlert(token);
  expect([rule.warnings.length, alert.notified.told]).toEqual([1, []]);
  await admin.expectOk('PUT', '/me/ntfy', { subscribed: true });
  expect((await admin.get(`/rules/${rule.id}`)).warnings).toEqual([]);

  const before = await admin.get('/me/ntfy');
  await admin.delete('/me/ntfy');
  await admin.post('/notifications/test', { way: 'push' });
  expect(await messagesOn(before.url)).toHaveLength(1);
  expect(await messagesOn((await admin.get('/me/ntfy')).url)).toMatchObject([{ title: 'Test from Lapwing' }]);
});

test("a missing access token is shown in ntfy's own words", async () => {
  const { admin, alert } = await frostAlert('');
  expect(await deliveriesOf(admin, alert)).toMatchObject([
    { status: 'failed', reason: expect.stringMatching(/403.*forbidden/) },
  ]);
});
