import { mapValues, range, sortBy, uniq } from 'es-toolkit';
import fc from 'fast-check';

import { Client } from '@/dev/client';
import { isRole } from '@/domain/accounts/roles';
import { unpackSnapshot } from '@/domain/live/snapshot';
import { HOUR, MINUTE, toIso } from '@/domain/time';

import { addRule, givePhone } from '../support/alerts';
import { mbTiles, png, uploadLayer } from '../support/layerFiles';
import { listen } from '../support/live';
import { CIRCLE, writesNaming } from '../support/namingWrites';
import { startNotifyingServer } from '../support/notifying';
import { membershipPath, newAdmin, newMember } from '../support/people';
import { addWebhook, ALLOW_LOOPBACK, startTarget } from '../support/target';
import { addDevice, addSite, shareSite } from '../support/things';
import { eventually } from '../support/waiting';

jest.setTimeout(180_000);

const TILE_PACK = mbTiles([[0, 0, 0, png(256, 256)]]);

let seed = 6;
function some(items, count) {
  seed++;
  return fc.sample(fc.shuffledSubarray(items, { minLength: count, maxLength: count }), { seed, numRuns: 1 })[0];
}

let rig, server, span;
const [orgs, sites, readers, downloads] = [[], [], [], []];

/** Every name and value of site 4 bears its number: "Secret4", "14.7531" and "34.7531", and so does their mean. */
const sitesIn = (said) => {
  const text = Buffer.isBuffer(said) ? String(said) : JSON.stringify(said);
  return uniq(
    [...text.matchAll(/Secret(\d)|[123](\d)\.753/g)].map(([, named, measured]) => Number(named ?? measured)),
  ).sort();
};
const numbers = (list) => list.map(({ number }) => number).sort();
const sitesOf = (org) => sites.filter((site) => site.org === org || org.shares.has(site));
const seenBy = ({ org, given }) => sitesOf(org).filter((site) => !given || given.includes(site));
const people = () => readers.filter(({ client }) => client.userId);

async function furnishSite(org) {
  const { admin } = org;
  const number = sites.length;
  const name = `Secret${number}`;
  const { id } = await addSite(admin, { name });
  const device = await addDevice(admin, { name, site_id: id, expected_interval_s: 3600 });
  await admin.post('/areas', { name, site_id: id, circle: CIRCLE });
  await admin.post('/annotations', { text: name, scope: 'site', scope_id: id, start_ts: toIso(server.now()) });
  sites.push({
    org,
    number,
    id,
    device,
    channel: device.channels[0].id,
    group: (await admin.post('/groups', { name, device_ids: [device.id] })).id,
    project: (await admin.post('/projects', { name, site_ids: [id] })).id,
    layer: (await uploadLayer(admin, TILE_PACK, { name, site_id: id })).body.id,
  });
}

/** Gives an organisation shares and viewers, and points every way out at all that it may read. */
async function connect(org) {
  const { admin } = org;
  // Two of these are shared with it, one of them only for a while, and the third never.
  org.foreign = some(
    sites.filter((other) => other.org !== org),
    3,
  );
  for (const site of org.foreign.slice(0, 2)) org.shares.set(site, await shareSite(site.org.admin, site.id, admin));
  const own = sites.filter((site) => site.org === org);
  const members = [{ name: 'admin', org, client: admin }];
  for (const name of ['narrowed viewer', 'removed viewer']) {
    const given = [...some(own, 2), ...some([...org.shares.keys()], 1)];
    members.push({
      name,
      org,
      given,
      client: await newMember(
        admin,
        'viewer',
        given.map(({ id }) => id),
      ),
    });
  }
  for (const member of members) Object.assign(member, await givePhone(member.client));
  const { token } = await admin.post('/api-tokens', { name: 'Analytics' });
  readers.push(...members, { name: 'token', org, client: new Client(server.url, token) });

  for (const site of own) {
    const told = members.filter((member) => seenBy(member).includes(site)).map(({ client }) => client.userId);
    site.rule = (
      await addRule(admin, site.device, {
        name: site.device.name,
        notify: ['email', 'push', 'widget'],
        recipient_user_ids: told,
      })
    ).id;
  }
  const group = await admin.post('/groups', { name: 'All', device_ids: sitesOf(org).map(({ device }) => device.id) });
  await admin.post('/group-rules', {
    group_id: group.id,
    quantity: 'soil_moisture',
    condition: 'below',
    threshold: 20,
    duration_s: 0,
    notify: ['push'],
    recipient_user_ids: [admin.userId],
  });
  await addWebhook(
    admin,
    org.target,
    sitesOf(org).map(({ device }) => device),
  );
  const graph = await admin.post('/graphs', {
    name: 'All',
    visibility: 'org',
    channel_ids: sitesOf(org).map(({ channel }) => channel),
  });
  org.report = await admin.post('/reports', {
    source_type: 'graph',
    source_id: graph.id,
    format: 'csv',
    recipients: members.map(({ client }) => client.email),
  });
}

async function withdrawAccess() {
  for (const reader of readers.filter(({ given }) => given)) {
    const { admin } = reader.org;
    const path = await membershipPath(admin, reader.client);
    reader.given = reader.name === 'removed viewer' ? [] : reader.given.slice(1);
    if (reader.given.length === 0) await admin.delete(path);
    else await admin.patch(path, { site_ids: reader.given.map((site) => site.id) });
  }
  for (const org of orgs) {
    const [site] = some([...org.shares.keys()], 1);
    await some([org, site.org], 1)[0].admin.delete(`/shares/${org.shares.get(site).id}`);
    org.shares.delete(site);
  }
}

beforeAll(async () => {
  rig = await startNotifyingServer(ALLOW_LOOPBACK);
  server = rig.server;
  span = { from: toIso(server.now() - HOUR), to: toIso(server.now() + HOUR) };
  for (const index of range(3)) {
    orgs.push({ admin: await newAdmin(server), shares: new Map(), target: await startTarget() });
    while (sites.length < 3 * orgs.length) await furnishSite(orgs[index]);
  }
  for (const org of orgs) await connect(org);
  for (const reader of readers) reader.live = await listen(reader.client);
});
afterAll(() => rig.stop().finally(() => orgs.forEach(({ target }) => target.stop())));

/** The answer to every read that names no particular thing, also as a search. */
async function everyList({ client }) {
  const answers = {};
  const all = { ...span, quantity: 'soil_moisture', channel_ids: sites.map(({ channel }) => channel).join() };
  for (const { method, path, access, query } of server.calls) {
    if (method !== 'GET' || !isRole(access) || path.includes(':')) continue;
    for (const search of query?.shape.q ? ['', '&q=secret'] : [''])
      answers[path + search] = (await client.send('GET', `${path}?${new URLSearchParams(all)}${search}`)).body;
  }
  return answers;
}

/** A snapshot's things come in no order. Its cursor is drawn at random with every edit, and so counts nothing. */
function comparable({ '/snapshot': { cursor, ...snapshot }, ...answers }) {
  const estate = mapValues(unpackSnapshot(snapshot), (things) => sortBy(things, ['id']));
  return { ...answers, estate, channelSets: snapshot.channel_sets.map(JSON.stringify).sort() };
}

describe.each([
  ['while access is given', async () => {}],
  ['once shares have ended and viewers are narrowed or removed', withdrawAccess],
])('%s', (_phase, changeAccess) => {
  const mailsTo = ({ client }) => rig.mailbox.to(client.email);

  beforeAll(async () => {
    await changeAccess();
    await server.advance(MINUTE);
    rig.mailbox.received.length = 0;
    for (const { target } of orgs) target.requests.length = 0;
    for (const reader of readers)
      [reader.live.messages.length, reader.pushesBefore] = [0, rig.senders.push.to(reader.pushToken).length];
    for (const tens of [30, 10]) {
      for (const { device, number } of sites) await device.report({ moisture: Number(`${tens + number}.7531`) });
      await server.advance(MINUTE);
    }
    for (const { admin, report } of orgs) await admin.post(`/reports/${report.id}/run`);
    await server.settle();
  });

  test('sockets, notifications and webhooks carry exactly the sites that may be seen', async () => {
    for (const reader of readers)
      await eventually(() =>
        expect([reader.name, sitesIn(reader.live.messages)]).toEqual([reader.name, numbers(seenBy(reader))]),
      );
    for (const person of people()) {
      const own = numbers(seenBy(person).filter(({ org }) => org === person.org));
      const mails = mailsTo(person).filter(({ attachments }) => attachments.length === 0);
      const pushes = rig.senders.push.to(person.pushToken).slice(person.pushesBefore);
      expect([person.name, sitesIn(mails), sitesIn(pushes)]).toEqual([person.name, own, own]);
    }
    for (const org of orgs) expect(sitesIn(org.target.requests)).toEqual(numbers(sitesOf(org)));
  });

  test('lists and searches hold no other site', async () => {
    const leaks = [];
    for (const reader of readers) {
      const [answers, allowed] = [await everyList(reader), numbers(seenBy(reader))];
      for (const path of ['/snapshot', '/sites&q=secret', '/devices&q=secret', '/areas', '/alerts', '/graph-data'])
        expect([reader.name, path, sitesIn(answers[path])]).toEqual([reader.name, path, allowed]);
      const estate = JSON.stringify([
        answers['/snapshot'],
        answers['/groups'],
        answers['/replay/statuses'],
        answers['/replay/values'],
      ]);
      expect(numbers(sites.filter(({ device }) => estate.includes(device.id)))).toEqual(allowed);
      for (const [path, body] of Object.entries(answers))
        if (sitesIn(body).some((number) => !allowed.includes(number))) leaks.push(`${reader.name} ${path}`);
    }
    expect(leaks).toEqual([]);
  });

  test('reports and exports hold no other site, nor do files made earlier', async () => {
    for (const person of people()) {
      const { client, org } = person;
      const allowed = numbers(seenBy(person));
      const attached = mailsTo(person).flatMap(({ attachments }) =>
        attachments.map(({ content }) => Buffer.from(content)),
      );
      expect([person.name, sitesIn(Buffer.concat(attached))]).toEqual([person.name, allowed]);
      if (allowed.length === 0) continue;
      const { files } = await client.post('/exports', {
        ...span,
        channel_ids: seenBy(person).map(({ channel }) => channel),
      });
      expect(sitesIn(await client.get(`/downloads/${files[0].id}`))).toEqual(allowed);
      const runs = (await client.get(`/reports/${org.report.id}/runs`)).items;
      downloads.push(...[...files, ...runs.flatMap((run) => run.files)].map(({ id }) => id));
    }
    for (const reader of readers) {
      const answers = await Promise.all(uniq(downloads).map((id) => reader.client.send('GET', `/downloads/${id}`)));
      expect(numbers(seenBy(reader))).toEqual(expect.arrayContaining(answers.flatMap(({ body }) => sitesIn(body))));
    }
  });

  test('tiles and readings are served only with their site', async () => {
    for (const reader of readers) {
      const served = async (pathOf) => {
        const answers = await Promise.all(sites.map((site) => reader.client.send('GET', pathOf(site))));
        return numbers(sites.filter((_site, index) => answers[index].status === 200));
      };
      expect(await served(({ channel }) => `/channels/${channel}/readings`)).toEqual(numbers(seenBy(reader)));
      expect(await served(({ layer }) => `/layers/${layer}/tiles/0/0/0`)).toEqual(
        numbers(seenBy(reader).filter(({ org }) => org === reader.org)),
      );
    }
  });

  test("an id in a request reaches no hidden site, and changes no other organisation's", async () => {
    const wrong = [];
    for (const org of orgs) {
      const home = sites.find((site) => site.org === org);
      for (const site of [home, ...org.foreign]) {
        for (const [method, path, body, need] of writesNaming(site, home, span, seed)) {
          const named = method === 'POST' && typeof body === 'object' ? { name: 'New', ...body } : body;
          const { status } = await org.admin.send(method, path, named);
          const relation = site === home ? 'own' : org.shares.has(site) ? 'shared' : 'hidden';
          const fitting = { own: [200, 201], shared: [400, 403, 404, need && 200], hidden: [400, 404] }[relation];
          if (!fitting.includes(status)) wrong.push(`${method} ${path} with a ${relation} site: ${status}`);
        }
      }
    }
    expect(uniq(wrong)).toEqual([]);
  });

  test('no count moves when hidden sites gain devices, rules and alerts', async () => {
    for (const reader of readers.filter(({ org }) => org === orgs[0]).slice(0, 2)) {
      await server.settle();
      const before = await everyList(reader);
      for (const { org, id, group } of sites.filter((site) => !seenBy(reader).includes(site))) {
        const device = await addDevice(org.admin, { site_id: id, group_ids: [group], expected_interval_s: 3600 });
        await addRule(org.admin, device, { notify: ['widget'] });
        await device.report({ moisture: 5 });
      }
      await server.settle();
      expect(comparable(await everyList(reader))).toEqual(comparable(before));
    }
  });
});
