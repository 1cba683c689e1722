import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { countBy } from 'es-toolkit';

import { button, expect, signIn } from '../support/browser';
import { importFile, listAll } from '../support/importing';
import { test } from '../support/installedBrowser';
import { addDevice } from '../support/things';

test('both shapefiles import, and a reading from a device in one of their fields turns its pin green', async ({
  page,
  admin,
}) => {
  for (const filename of ['new-zealand-irrigated-land-epsg2193.zip', 'brazil-bahia-lem-fields.zip']) {
    const file = readFileSync(join(process.env.LAPWING_SAMPLES, 'boundaries', filename));
    await importFile(admin, 'areas', file, { filename });
  }
  const areas = await listAll(admin, '/areas');
  expect(Object.values(countBy(areas, (area) => area.site_id))).toEqual([100, 100]);

  const [lon, lat] = [-45.8215, -12.1411];
  const field = areas.find(({ geometry }) => booleanPointInPolygon([lon, lat], geometry));
  const device = await addDevice(admin, { name: 'Pivot probe', site_id: field.site_id, lat, lon });
  await signIn(page, admin);
  await expect(button(page, 'Offline: 1')).toBeVisible();
  await device.report({ moisture: 24.1 });
  await expect(button(page, 'OK: 1')).toBeVisible();
});
