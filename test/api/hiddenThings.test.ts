import { isRole } from '@/domain/accounts/roles';
import { HOUR, toIso } from '@/domain/time';

import { newAdmin, newMember } from '../support/people';
import { startTestServer } from '../support/server';
import { TRACK } from '../support/shapes';
import { addDevice, addSite, shareSite } from '../support/things';

const name = 'Unmentionable';
const VALUE = 13.5791;
const LEAK = /Unmentionable|13\.5791/;

let server, owner, hidden, given;
const outsiders = {};

/** One thing of each kind, all to do with one site, by the first part of their paths. */
async function furnishSite(label, value) {
  const add = async (path, fields) => (await owner.post(path, { name: label, ...fields })).id;
  const { id: site_id } = await addSite(owner, { name: label });
  const device = await addDevice(owner, { name: label, site_id });
  const channel_id = device.channels[0].id;
  const rule = {
    condition: 'below',
    threshold: 20,
    duration_s: 0,
    notify: ['widget'],
    recipient_user_ids: [owner.userId],
  };
  const rules = await add('/rules', { ...rule, device_id: device.id, channel_id });
  await device.report({ moisture: value });
  const [alert] = (await owner.get(`/alerts?device_id=${device.id}`)).items;
  await owner.post(`/alerts/${alert.id}/acknowledge`);
  const groups = await add('/groups', { device_ids: [device.id] });
  const graphs = await add('/graphs', { visibility: 'org', channel_ids: [channel_id] });
  return {
    sites: site_id,
    devices: device.id,
    channels: channel_id,
    rules,
    alerts: alert.id,
    groups,
    graphs,
    'group-rules': await add('/group-rules', { ...rule, group_id: groups, quantity: 'soil_moisture' }),
    projects: await add('/projects', { site_ids: [site_id] }),
    lines: await add('/lines', { site_id, ...TRACK }),
    areas: await add('/areas', { site_id, circle: { lat: -34.18, lon: 142.16, radius_m: 300 } }),
    dashboards: await add('/dashboards', { visibility: 'team' }),
    reports: await add('/reports', {
      source_type: 'graph',
      source_id: graphs,
      format: 'csv',
      schedule: 'daily',
      recipients: [owner.email],
    }),
    annotations: await add('/annotations', {
      text: label,
      scope: 'site',
      scope_id: site_id,
      start_ts: toIso(server.now()),
    }),
    shares: await add('/shares', { site_id }),
  };
}

beforeAll(async () => {
  server = await startTestServer();
  owner = await newAdmin(server);
  await owner.patch('/me', { display_name: 'Mara Ellis' });
  [hidden, given] = [await furnishSite(name, VALUE), await furnishSite('Home Orchard', 18)];
  outsiders.viewer = await newMember(owner, 'viewer', [given.sites]);
  outsiders.receiver = await newAdmin(server);
  const share = async ({ sites }) => shareSite(owner, sites, outsiders.receiver);
  await share(given);
  await owner.delete(`/shares/${(await share(hidden)).id}`);
});
afterAll(() => server.stop());

const pathTo = (things, { path }) => path.replace(/:\w+/g, things[path.split('/')[1]] ?? things.sites);

/** Makes every read, plain and with each filter that can name one of the things, and lists those that match. */
async function readsMatching(pattern, person, things) {
  const span = { from: toIso(server.now() - HOUR), to: toIso(server.now() + HOUR), quantity: 'soil_moisture' };
  const matching = [];
  for (const call of server.calls.filter(({ method, access }) => method === 'GET' && isRole(access))) {
    const filters = Object.keys(call.query?.shape ?? {}).flatMap((key) => {
      const id = things[key.replace(/_ids?$/, 's')];
      return id ? [{ [key]: id }] : [];
    });
    for (const filter of [{}, ...filters]) {
      const { body } = await person.send(
        'GET',
        `${pathTo(things, call)}?${new URLSearchParams({ ...span, ...filter })}`,
      );
      if (pattern.test(JSON.stringify(body))) matching.push(`${call.path} ${Object.keys(filter)}`);
    }
  }
  return matching;
}

test.each(['viewer', 'receiver'])('no read shows a %s the site that they were not given', async (who) => {
  expect(await readsMatching(LEAK, outsiders[who], hidden)).toEqual([]);
});

test("no read of a shared site names the owner's people", async () => {
  expect(
    await readsMatching(new RegExp(`Mara Ellis|${owner.userId}|${owner.email}`), outsiders.receiver, given),
  ).toEqual([]);
});

test("no write by the receiver reaches the owner's things, shared or not", async () => {
  const before = await readsMatching(LEAK, owner, hidden);
  expect(before.length).toBeGreaterThan(30);
  const body = { name: 'Taken', text: 'Taken', until: toIso(server.now() + HOUR) };
  const accepted = [];
  for (const call of server.calls.filter(({ method, path }) => method !== 'GET' && path.includes(':'))) {
    for (const things of [hidden, given]) {
      const { status } = await outsiders.receiver.send(call.method, pathTo(things, call), body);
      const refusals = call.path.includes(':key') ? [401] : [400, 404, things === given && 403];
      if (!refusals.includes(status)) accepted.push(`${call.method} ${call.path}: ${status}`);
    }
  }
  expect(accepted).toEqual([]);
  expect(await readsMatching(LEAK, owner, hidden)).toEqual(before);
});
