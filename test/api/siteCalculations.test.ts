import { typesAffectedBy } from '@/domain/calculations/types';

import { newAdmin } from '../support/people';
import { rawReadings } from '../support/readings';
import { startTestServer } from '../support/server';
import { stopAfter } from '../support/stopAfter';
import { addDevice } from '../support/things';

const SITE = { lat: -34, timezone: 'Australia/Melbourne' };

test.each([
  [{ lat: -34.1 }, ['et0']],
  [{ lat: 34 }, ['et0', 'chill_portions']],
  [{ elevation_m: 900 }, ['wet_bulb', 'delta_t', 'et0']],
  [{ timezone: 'UTC' }, ['et0', 'degree_days', 'chill_hours', 'chill_portions']],
  [{ season_start: '03-01' }, ['chill_portions']],
  [{ season_start: '07-01', elevation_m: 0 }, []],
])("a site's edit to %j recalculates only %j", (edit, types) => {
  expect(typesAffectedBy(SITE, { ...SITE, ...edit })).toEqual(types);
});

test("a site's new elevation reaches the wet bulb's history and its next reading", async () => {
  const server = stopAfter(await startTestServer());
  const admin = await newAdmin(server);
  const device = await addDevice(admin, {
    channels: [
      { key: 'air', label: 'Air', unit: '°C', quantity: 'air_temperature' },
      { key: 'rh', label: 'Humidity', unit: '%', quantity: 'humidity' },
    ],
  });
  const calculation = { type: 'wet_bulb', inputs: { temperature: 'air', humidity: 'rh' } };
  const wetBulb = await admin.post('/channels', { device_id: device.id, key: 'wet', calculation });
  await device.report({ air: 30, rh: 20 });
  const [atSeaLevel] = await rawReadings(admin, wetBulb.id);

  await admin.patch(`/sites/${device.site_id}`, { elevation_m: 2000 });
  await server.advance(1000);
  await device.report({ air: 30, rh: 20 });
  const [recalculated, next] = await rawReadings(admin, wetBulb.id);
  expect(recalculated.value).toBeLessThan(atSeaLevel.value - 0.5);
  expect(next.value).toBe(recalculated.value);
});
