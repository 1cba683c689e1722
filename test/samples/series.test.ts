import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { chunk } from 'es-toolkit';

import { startInstalledServer } from '../support/installed';
import { newAdmin } from '../support/people';
import { addDevice, addSite } from '../support/things';

test("a year of a weather station's readings comes back as at most 500 points, with its lowest temperature", async () => {
  const server = await startInstalledServer({ startAt: Date.parse('2026-02-01T00:00:00Z') });
  try {
    const admin = await newAdmin(server);
    const device = await addDevice(admin, {
      site_id: (await addSite(admin, { lat: 36.62, lon: -116.02 })).id,
      channels: [
        { key: 'air', unit: '°C', quantity: 'air_temperature' },
        { key: 'soil', unit: 'm3/m3', quantity: 'soil_moisture' },
      ],
    });
    const lines = readFileSync(join(process.env.LAPWING_SAMPLES, 'series/uscrn-hourly-2025-nevada-mercury.txt'), 'utf8')
      .trim()
      .split('\n');
    const readings = lines.flatMap((line) => {
      const columns = line.trim().split(/\s+/);
      const ts = (columns[1] + columns[2]).replace(/(....)(..)(..)(..)(..)/, '$1-$2-$3T$4:$5:00Z');
      return [
        { channel: 'air', value: columns[9], ts },
        { channel: 'soil', value: columns[28], ts },
      ];
    });
    let rejected = 0;
    for (const batch of chunk(readings, 10_000))
      rejected += (await device.send({ readings: batch })).body.rejected.length;
    expect(rejected).toBe(4 + 14);

    const { points } = await admin.get(
      `/channels/${device.channels[0].id}/readings?from=2025-01-01T00:00:00Z&to=2026-01-02T00:00:00Z&agg=min`,
    );
    expect(points.length).toBeGreaterThanOrEqual(365);
    expect(points.length).toBeLessThanOrEqual(500);
    expect(Math.min(...points.map(({ value }) => value))).toBe(-4.9);
  } finally {
    await server.stop();
  }
});
