import { range } from 'es-toolkit';

import { planHistoryRemoval } from '@/api/fleet/historyRemoval';
import { runPlan } from '@/api/platform/plans/plans';
import { SECOND } from '@/domain/time';

import { newAdmin } from '../support/people';
import { startTestServer } from '../support/server';
import { addDevice, addSite } from '../support/things';

let server, admin, site;
beforeAll(async () => {
  server = await startTestServer();
  admin = await newAdmin(server);
  site = await addSite(admin);
});
afterAll(() => server.stop());

/** With 1,200 alerts, of which the last is open. */
async function addRestlessDevice() {
  const device = await addDevice(admin, { site_id: site.id, channels: [{ key: 'level' }] });
  const rule = { condition: 'above', threshold: 1, duration_s: 0 };
  await admin.post('/rules', { ...rule, device_id: device.id, channel_id: device.channels[0].id });
  for (const first of [-2400, -1600, -800]) {
    const readingAt = (step) => ({ channel: 'level', ts: server.now() + step * SECOND, value: step % 2 ? 2 : 0 });
    await device.send({ readings: range(first, first + 800).map(readingAt) });
  }
  return device;
}

const rowsOf = (table, { id }) =>
  server.services.database.read.selectFrom(table).selectAll().where('device_id', '=', id).execute();

test('a long history is cut down to a short one, with the open alert', async () => {
  const device = await addRestlessDevice();
  const change = { device_id: device.id, org_id: admin.orgId, status: 'ok', alert_level: 'ok' };
  await server.services.database.write(async (tx) => {
    await tx.db
      .insertInto('status_changes')
      .values(range(1200).map((at) => ({ ...change, at })))
      .execute();
    await runPlan(tx, admin.orgId, await planHistoryRemoval(tx.db, [device.id]));
  });
  const alerts = await rowsOf('alerts', device);
  expect(alerts).toHaveLength(200);
  expect(alerts.filter((alert) => alert.resolved_at === null)).toHaveLength(1);
  expect((await rowsOf('status_changes', device)).length).toBeLessThan(500);
});

test("a device with a long history is gone when the call answers, and its neighbour's stays", async () => {
  const [device, neighbour] = [await addRestlessDevice(), await addRestlessDevice()];
  await admin.delete(`/devices/${device.id}`);
  expect((await admin.send('GET', `/devices/${device.id}`)).status).toBe(404);
  expect(await rowsOf('alerts', device)).toEqual([]);
  expect(await rowsOf('alerts', neighbour)).toHaveLength(1200);
});
