import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { chunk } from 'es-toolkit';

import { addRule, alertsOf } from '../support/alerts';
import { startInstalledServer } from '../support/installed';
import { inOrg, newAdmin } from '../support/people';
import { addDevice } from '../support/things';

test('a year of hourly air temperatures in Nevada, failed-probe rows included, gives 17 frost alerts', async () => {
  const hours = readFileSync(join(process.env.LAPWING_SAMPLES, 'series/uscrn-hourly-2025-nevada-mercury.txt'), 'utf8')
    .trim()
    .split('\n')
    .map((line) => line.trim().split(/\s+/))
    .map((cells) => ({
      ts: Date.parse((cells[1] + cells[2]).replace(/(....)(..)(..)(..)(..)/, '$1-$2-$3T$4:$5:00Z')),
      channel: 'air',
      value: Number(cells[9]),
    }));
  const server = await startInstalledServer({ startAt: hours[0].ts });
  try {
    const admin = await newAdmin(server);
    const device = await addDevice(admin, {
      expected_interval_s: 3600,
      channels: [{ key: 'air', unit: '°C', quantity: 'air_temperature' }],
    });
    await addRule(admin, device, { threshold: 0 });
    let rejected = 0;
    // Cold spells are sent hour by hour, and mild ones half a day at a time.
    const messages = chunk(hours, 12).flatMap((spell) =>
      spell.some(({ value }) => value < 3) ? chunk(spell, 1) : [spell],
    );
    for (const readings of messages) {
      server.setTime(readings.at(-1).ts);
      rejected += (await device.send({ readings })).body.rejected.length;
    }
    const { token } = await admin.post('/auth/login', { email: admin.email, password: admin.password });
    const alerts = await alertsOf(inOrg({ ...admin, token }, admin.orgId), device);
    expect([hours.length, rejected, alerts.length]).toEqual([8760, 4, 17]);
  } finally {
    await server.stop();
  }
}, 600_000);
