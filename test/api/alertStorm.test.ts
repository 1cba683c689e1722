import { insertRules } from '@/api/alerts/rules';
import { createDevices } from '@/api/devices/create';
import { withMonitors } from '@/api/fleet/monitor/monitors';
import { ownScope } from '@/api/platform/scope';
import { observe } from '@/domain/monitor/readings';
import { MINUTE } from '@/domain/time';

import { startNotifyingServer } from '../support/notifying';
import { addSite, SOIL_MOISTURE } from '../support/things';

const DEVICES = 5000;

let rig;
beforeAll(async () => {
  rig = await startNotifyingServer();
});
afterAll(() => rig.stop());

test('5,000 alerts open in one transaction, make at most two messages, and resolve in another', async () => {
  const { server } = rig;
  const { database } = server.services;
  const admin = await rig.reachableAdmin();
  const probe = { name: 'Probe', site_id: (await addSite(admin)).id, channels: [SOIL_MOISTURE] };
  const audience = { notify: ['push'], recipient_user_ids: [admin.userId], repeat_s: 3600 };
  const rule = {
    ...audience,
    name: 'Dry',
    slot: 0,
    condition: 'below',
    threshold: 20,
    duration_s: 0,
    severity: 'critical',
  };
  const ids = await database.write(async (tx) => {
    const devices = await createDevices(tx, ownScope(admin.orgId), Array(DEVICES).fill(probe), audience);
    await insertRules(
      tx,
      admin.orgId,
      devices.map(({ id }) => ({ ...rule, device_id: id })),
    );
    return devices.map(({ id }) => id);
  });

  async function allRead(value: number) {
    await database.write((tx) =>
      withMonitors(tx, ids, (monitors) =>
        monitors.forEach((monitor) => observe(monitor, [{ slot: 0, ts: tx.now, value }], tx.now)),
      ),
    );
    await server.settle();
    await server.advance(MINUTE);
  }
  await allRead(18);
  const counts = admin.pushTitles().map((title) => Number(title.replace(/\D/g, '')));
  expect(counts.length).toBeLessThanOrEqual(2);
  expect(counts[0] + (counts[1] ?? 0)).toBe(DEVICES);
  await allRead(25);
  expect((await admin.get('/alerts?state=active')).items).toEqual([]);
}, 180_000);
