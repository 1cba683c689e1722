import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { startBuiltServer } from '@/dev/processes';

import { test as base, button, expect, signIn } from '../support/browser';
import { addDevice } from '../support/things';

const test = base.extend({
  server: [
    async ({ serverOptions: _unused }, provide) => {
      const folder = mkdtempSync(join(tmpdir(), 'lapwing-installed-'));
      execFileSync('npm', ['pack', '--silent', '--pack-destination', folder]);
      const [tarball] = readdirSync(folder);
      writeFileSync(join(folder, 'package.json'), '{"allowScripts": {"better-sqlite3": true}}');
      execFileSync('npm', ['install', '--silent', `./${tarball}`], { cwd: folder });
      expect(
        ['expo', 'react-native', 'lapwing/dev'].filter((name) => existsSync(join(folder, 'node_modules', name))),
      ).toEqual([]);
      const server = await startBuiltServer(
        { LAPWING_DATA_DIR: join(folder, 'data') },
        join(folder, 'node_modules/.bin/lapwing'),
      );
      await provide(server);
      await server.stop();
      rmSync(folder, { recursive: true });
    },
    { scope: 'test', timeout: 900_000 },
  ],
});

test('the packed server, installed elsewhere without Expo, turns a reading into a live pin', async ({
  page,
  admin,
}) => {
  const missing = [];
  page.on('response', (response) => response.status() >= 400 && missing.push(response.url()));
  const device = await addDevice(admin);
  await signIn(page, admin);
  await expect(button(page, 'Offline: 1')).toBeVisible();
  await device.report({ moisture: 24.1 });
  await expect(button(page, 'OK: 1')).toBeVisible();
  expect((await admin.post('/imports/sites?filename=sites.csv', 'name,lat,lon\nWeir,-34.2,142.2')).created).toBe(1);
  expect(missing).toEqual([]);
});
