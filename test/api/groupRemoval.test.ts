import { range } from 'es-toolkit';

import { FEW_DEVICES } from '@/api/groups/syncAll';

import { newAdmin } from '../support/people';
import { startTestServer } from '../support/server';
import { addDevice, addSite } from '../support/things';

let server, admin;
const ids = [];
beforeAll(async () => {
  server = await startTestServer();
  admin = await newAdmin(server);
  const site = await addSite(admin);
  for (const index of range(FEW_DEVICES + 5))
    ids.push((await addDevice(admin, { name: `Probe ${index}`, site_id: site.id, tags: ['north'] })).id);
});
afterAll(() => server.stop());

const rulesFromGroups = () =>
  server.services.database.read.selectFrom('rules').select('id').where('group_rule_id', 'is not', null).execute();

test.each([
  ['by hand', { device_ids: ids }],
  ['by a filter', { filter: { tags: ['north'] } }],
])('deleting a group of more than one slice of members, picked %s, takes back its rules', async (_how, members) => {
  const group = await admin.post('/groups', { name: 'North', ...members });
  await admin.post('/group-rules', { group_id: group.id, condition: 'offline' });
  expect(await rulesFromGroups()).toHaveLength(ids.length);
  await admin.delete(`/groups/${group.id}`);
  expect(await rulesFromGroups()).toEqual([]);
  expect((await admin.send('GET', `/groups/${group.id}`)).status).toBe(404);
});
