import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, realpathSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, test } from '@playwright/test';

const LEFT_OUT = ['dev', 'test', 'node_modules', 'dist', 'data', '.cache', '.git', 'test-results'];

test('the server and the web, iOS and Android bundles build with dev/ and test/ deleted', () => {
  test.setTimeout(2_700_000);
  const folder = mkdtempSync(join(tmpdir(), 'lapwing-release-'));
  for (const name of readdirSync('.').filter((entry) => !LEFT_OUT.includes(entry)))
    cpSync(name, join(folder, name), { recursive: true });
  symlinkSync(realpathSync('node_modules'), join(folder, 'node_modules'));
  execFileSync('npx', ['tsx', 'scripts/build.ts', 'server', 'map', 'icons', 'web', 'phones'], { cwd: folder });
  const built = readdirSync(join(folder, 'dist'), { recursive: true });
  rmSync(folder, { recursive: true });
  expect(built).toEqual(
    expect.arrayContaining([
      'server/lapwing.js',
      ...['web', 'ios', 'android'].map((platform) => expect.stringMatching(`js/${platform}/index-.*\\.js$`)),
    ]),
  );
});
