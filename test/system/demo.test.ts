import { spawn } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { Client } from '@/dev/client';

import { eventually } from '../support/waiting';

const START_TIMEOUT = 180_000;
const [, password] = /riverbend\.test` +\| `(.+?)`/.exec(readFileSync('dev/README.md', 'utf8'));

let demo, url;
let output = '';
beforeAll(async () => {
  // Either setting would stop the server from starting, were it read.
  const env = { ...process.env, PORT: '0', DATABASE_URL: 'not a database', LAPWING_SMTP_URL: 'not a mail server' };
  demo = spawn(process.execPath, ['--import', 'tsx', 'dev/demo/main.ts'], { env, stdio: ['pipe', 'pipe', 'inherit'] });
  demo.stdout.on('data', (text) => {
    output += text;
  });
  url = await eventually(
    () => `http://127.0.0.1:${/ready at http:\/\/localhost:(\d+)/.exec(output)[1]}`,
    START_TIMEOUT,
  );
}, START_TIMEOUT);
afterAll(() => void demo.kill());

async function signInAs(role: string) {
  const { token } = await new Client(url).post('/auth/login', { email: `${role}@riverbend.test`, password });
  const [membership] = (await new Client(url, token).get('/me')).memberships;
  expect(membership.role).toBe(role);
  return new Client(url, token, membership.org_id);
}

test.each(['admin', 'operator', 'viewer'])('the %s sees every use, template, status and alert state', async (role) => {
  const person = await signInAs(role);
  const kinds = async (path: string, field: string) =>
    new Set((await person.get(`${path}?limit=1000`)).items.map((item) => item[field])).size;
  expect(await kinds('/sites', 'use')).toBe(4);
  expect(await kinds('/devices', 'template_id')).toBe(16);
  expect(await kinds('/devices', 'status')).toBe(4);
  expect(await kinds('/alerts', 'state')).toBe(4);
});

test.each([
  ['Home Orchard', 'Block 4 probe', 'past', 'root_zone'],
  ['Weir Reach', 'Upstream gauge', 'due', undefined],
  ['River Pump Station', 'Lift pump 3', 'past', undefined],
  ['Back Country', 'Boundary tank', 'due', 'tank'],
])('Today at %s leads with %s', async (siteName, deviceName, standing, calculation) => {
  const viewer = await signInAs('viewer');
  const site = (await viewer.get('/sites')).items.find(({ name }) => name === siteName);
  const lead = (await viewer.get(`/sites/${site.id}/today`)).items.find((item) => item.standing !== 'stale');
  const { name, channels } = await viewer.get(`/devices/${lead.device_id}`);
  const channel = channels.find(({ id }) => id === lead.channel_id);
  expect([name, lead.standing, channel.calculation?.type]).toEqual([deviceName, standing, calculation]);
});

test(
  'the season arrives, with the last one to compare',
  async () => {
    await eventually(() => expect(output).toContain("season's readings are in"), START_TIMEOUT);
    const viewer = await signInAs('viewer');
    const site = (await viewer.get('/sites')).items.find(({ name }) => name === 'Home Orchard');
    await eventually(async () => {
      const answer = await viewer.get(`/sites/${site.id}/figures?part=season&figure=degree_days`);
      const [station] = answer.figures[0].sources;
      // A week gives about 35.
      expect(Math.min(station.value, station.last_season.value)).toBeGreaterThan(200);
    }, START_TIMEOUT);
  },
  START_TIMEOUT,
);

test('the connection can be made to fail and to return', async () => {
  const health = () => new Client(url).get('/healthz');
  demo.stdin.write('fail\n');
  await eventually(() => expect(health()).rejects.toThrow());
  demo.stdin.write('normal\n');
  expect(await eventually(health)).toEqual({ status: 'ok' });
});
