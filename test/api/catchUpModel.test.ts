import { chunk, pick } from 'es-toolkit';
import fc from 'fast-check';

import { MINUTE } from '@/domain/time';

import { addRule } from '../support/alerts';
import { listen } from '../support/live';
import { membershipPath, newAdmin, newMember } from '../support/people';
import { freshEstate, replicaOf } from '../support/replica';
import { startTestServer } from '../support/server';
import { TRACK } from '../support/shapes';
import { addDevice, addSite, shareSite } from '../support/things';

let server, peer;
beforeAll(async () => {
  server = await startTestServer();
  peer = process.env.TEST_DATABASE_URL ? await server.startPeer() : undefined;
  await peer?.jobs.stop();
});
afterAll(async () => {
  await peer?.stop();
  await server.stop();
});

const CIRCLE = { circle: { lat: -34.18, lon: 142.16, radius_m: 300 } };
const KINDS = ['projects', 'sites', 'areas', 'lines', 'groups', 'devices'];

/** Each gets a chosen number, and `one(kind)` gives the id of a thing that exists. Some are refused, as in life. */
const ACTIONS = {
  addSite: ({ owner, one }) => addSite(owner, { project_id: one('projects') }),
  addProject: ({ owner, one }) => owner.post('/projects', { name: 'Citrus', site_ids: [one('sites')] }),
  addArea: ({ owner, one }) => owner.post('/areas', { name: 'Pivot', site_id: one('sites'), ...CIRCLE }),
  addLine: ({ owner, one }) => owner.post('/lines', { name: 'Track', site_id: one('sites'), ...TRACK }),
  async addDevice({ owner, one, devices }) {
    const device = await addDevice(owner, { site_id: one('sites') });
    devices.set(device.id, device);
    await addRule(owner, device, { severity: ['critical', 'warning', 'info'][devices.size % 3] });
  },
  addPicked: ({ owner, one }) => owner.post('/groups', { name: 'Picked', device_ids: [one('devices')] }),
  addFilter({ owner, one }, choice) {
    const filters = [{ statuses: ['alarm'] }, { tags: ['north'] }, { site_ids: [one('sites')] }];
    return owner.post('/groups', { name: 'Filtered', filter: filters[choice % 3] });
  },
  rename({ owner, one }, choice) {
    const kind = KINDS[choice % KINDS.length];
    return owner.patch(`/${kind}/${one(kind)}`, { name: `Renamed ${choice}` });
  },
  remove({ owner, one }, choice) {
    const kind = KINDS[choice % KINDS.length];
    return owner.delete(`/${kind}/${one(kind)}?move_devices_to=${one('sites', choice)}`);
  },
  move({ owner, one }, choice) {
    const kind = ['areas', 'lines', 'devices', 'devices', 'devices'][choice % 5];
    return owner.patch(`/${kind}/${one(kind)}`, { site_id: one('sites', choice) });
  },
  tag: ({ owner, one }, choice) => owner.patch(`/devices/${one('devices')}`, { tags: choice % 3 ? ['north'] : [] }),
  archive: ({ owner, one }, choice) => owner.patch(`/devices/${one('devices')}`, { archived: choice % 3 === 0 }),
  pickMembers: ({ owner, one }, choice) =>
    owner.patch(`/groups/${one('groups')}`, { filter: null, device_ids: [one('devices', choice)] }),
  importSites: ({ owner }, choice) =>
    owner.post('/imports/sites?filename=sites.csv', `name,lat,lon,project\nWeir,-34,${choice},Project ${choice % 2}`),
  renameOrg: ({ owner }, choice) => owner.patch(`/orgs/${owner.orgId}`, { name: `Farms ${choice}` }),
  report: ({ devices, one }, choice) => devices.get(one('devices'))?.report({ moisture: choice % 2 ? 5 : 30 }),
  reportAll: ({ devices }, choice) =>
    Promise.all(
      [...devices.values()].map((device, index) => device.send({ values: { moisture: (choice * (index + 1)) % 45 } })),
    ),
  reportNewChannel: ({ devices, one }, choice) => devices.get(one('devices'))?.report({ [`extra_${choice}`]: 1 }),
  acknowledge: ({ owner, one }) => owner.post(`/alerts/${one('alerts')}/acknowledge`),
  wait: (_world, choice) => server.advance((1 + (choice % 4)) * MINUTE),
  share: ({ owner, receiver, one }) => shareSite(owner, one('sites'), receiver),
  async endShare({ owner }) {
    await owner.delete(`/shares/${(await owner.get('/shares')).items[0]?.id}`);
  },
  async changeAccess({ owner, viewer, one }, choice) {
    const access = { role: choice % 5 ? 'viewer' : 'operator', site_ids: choice % 4 ? [one('sites')] : 'all' };
    await owner.patch(await membershipPath(owner, viewer), access);
  },
};

async function newWorld() {
  const owner = await newAdmin(server);
  const sites = [await addSite(owner), await addSite(owner)];
  const viewer = await newMember(owner, 'viewer', [sites[0].id]);
  const receiver = await newAdmin(server);
  await addDevice(receiver);
  await shareSite(owner, sites[0].id, receiver);
  const world = { owner, viewer, receiver, devices: new Map(), made: new Set() };
  for (const site of [...sites, ...sites]) await ACTIONS.addDevice({ ...world, one: () => site.id });
  // With PostgreSQL, these two follow the owner's edits from another process.
  if (peer) for (const person of [viewer, receiver]) person.url = `http://127.0.0.1:${peer.port}`;
  for (const id of [...sites.map((site) => site.id), ...world.devices.keys()]) world.made.add(id);
  for (const name of ['addProject', 'addArea', 'addLine', 'addPicked', 'addFilter', 'reportAll'])
    await act(world, [name, 0, 12]);
  return world;
}

/** Returns whether the server took it. Things are picked in the order of their making, so that a seed repeats. */
async function act(world, [name, index, choice]) {
  const estate = await freshEstate(world.owner);
  function one(kind, place = index) {
    const ids = estate[kind].map(({ id }) => id);
    for (const id of ids) world.made.add(id);
    return [...world.made].filter((id) => ids.includes(id))[place % ids.length];
  }
  Object.keys(estate).forEach((kind) => one(kind));
  await server.advance(1000);
  try {
    await ACTIONS[name]({ ...world, one }, choice);
    return true;
  } catch (error) {
    if (!/\b(400|403|404|409)\b/.test(error.message)) throw error;
    return false;
  }
}

function withoutValues(estate) {
  return { ...estate, states: estate.states.map((state) => pick(state, ['id', 'status', 'alert_level', 'blind'])) };
}

/** Every action twice, in any order. Moving and deleting have the most cases. */
const NAMES = [1, 2].flatMap(() => [...Object.keys(ACTIONS), 'move', 'move', 'remove', 'remove']);
const ofEachStep = (arbitrary) => fc.array(arbitrary, { minLength: NAMES.length, maxLength: NAMES.length });
const stories = fc.record({
  names: fc.shuffledSubarray(NAMES, { minLength: NAMES.length }),
  numbers: ofEachStep(fc.tuple(fc.nat(99), fc.nat(99))),
  heard: ofEachStep(fc.nat(3)),
});

/** The phone hears only the first few messages of its socket, and later starts from its stored copy. */
async function afterOutage(phone, person, live, heard) {
  // A joining socket makes the server send what it has gathered.
  (await listen(person)).socket.close();
  live.socket.close();
  for (const message of live.messages.slice(1, 1 + heard)) {
    if (message.type === 'ready') break;
    if (message.type === 'changes') phone.take(message);
  }
  return replicaOf(person, phone.store());
}

async function expectReplicasToFollow({ names, numbers, heard }) {
  const world = await newWorld();
  const people = [world.owner, world.viewer, world.receiver];
  const phones = people.map((person) => replicaOf(person));
  await Promise.all(phones.map((phone) => phone.catchUp()));
  const steps = names.map((name, index) => [name, ...numbers[index]]);
  const counts = { taken: 0, byChanges: 0, afresh: 0 };
  for (const [outage, missed] of chunk(steps, 5).entries()) {
    const sockets = await Promise.all(people.map((person) => listen(person, { compact: true })));
    for (const step of missed) if (await act(world, step)) counts.taken += 1;
    await server.settle();
    for (const [index, person] of people.entries()) {
      const phone = await afterOutage(phones[index], person, sockets[index], heard[outage]);
      const fresh = await freshEstate(person);
      await phone.catchUp();
      expect(withoutValues(phone.estate())).toEqual(withoutValues(fresh));
      await phone.loadValues();
      expect(phone.estate()).toEqual(fresh);
      counts[phone.asked.includes('/snapshot') ? 'afresh' : 'byChanges'] += 1;
      phones[index] = phone;
    }
  }
  expect(counts.taken).toBeGreaterThan(names.length / 2);
  expect(counts.byChanges).toBeGreaterThan(counts.afresh);
}

test.each([1, 2])(
  'a replica that catches up, after any changes, deletions and changes of scope, equals a fresh snapshot (seed %i)',
  (seed) =>
    fc.assert(fc.asyncProperty(stories, expectReplicasToFollow), {
      seed,
      numRuns: 1,
      unbiased: true,
      endOnFailure: true,
    }),
);
