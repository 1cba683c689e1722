import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, realpathSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, test } from '@playwright/test';

// One after another, so that the projects are generated once.
test.describe.configure({ mode: 'default' });

let folder: string;
test.beforeAll(() => {
  test.setTimeout(600_000);
  folder = mkdtempSync(join(tmpdir(), 'lapwing-phones-'));
  for (const name of ['app.config.js', 'assets/images', 'scripts'])
    cpSync(name, join(folder, name), { recursive: true });
  const manifest = { ...JSON.parse(readFileSync('package.json', 'utf8')), version: '1.12.3' };
  writeFileSync(join(folder, 'package.json'), JSON.stringify(manifest));
  symlinkSync(realpathSync('node_modules'), join(folder, 'node_modules'));
  const settings = { LAPWING_APP_ID: 'org.example.lapwing', LAPWING_APP_BUILD: '4' };
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: folder,
    env: { ...process.env, ...settings, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
  });
});
test.afterAll(() => rmSync(folder, { recursive: true }));

const read = (path: string) => readFileSync(join(folder, path), 'utf8');
const plistText = (path: string, key: string) =>
  new RegExp(`<key>${key}</key>\\s*<string>(.*?)</string>`).exec(read(`ios/Lapwing/${path}`))?.[1];

test('the iOS app starts in a scene, without which a build by Xcode 27 crashes at launch', () => {
  expect(plistText('Info.plist', 'UISceneDelegateClassName')).toBe('EXExpoAppSceneDelegate');
  const appDelegate = read('ios/Lapwing/AppDelegate.swift');
  expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
  expect(appDelegate).not.toContain('startReactNative');
});

test('the iOS app explains location and the motion code that comes with it, in its own words', () => {
  for (const use of ['NSLocationWhenInUse', 'NSMotion', 'NSLocalNetwork'])
    expect(plistText('Info.plist', `${use}UsageDescription`)).toMatch(/^Lapwing /);
  expect(read('ios/Lapwing/Info.plist')).not.toContain('Allow $(PRODUCT_NAME)');
});

test('the iOS app asks for production push tokens', () => {
  expect(plistText('Lapwing.entitlements', 'aps-environment')).toBe('production');
});

test("an Android release is signed with the builder's key, and only a debug build with the public one", () => {
  const [keys, builds] = read('android/app/build.gradle').split('buildTypes {');
  expect(keys).toMatch(/signingConfigs \{[^{]*release \{[^}]*storeFile file\(LAPWING_KEYSTORE\)/);
  const signing = [...builds.matchAll(/(\w+) \{[^{]*signingConfig signingConfigs\.(\w+)/g)];
  expect(signing.map(([, build, key]) => `${build}: ${key}`)).toEqual(['debug: debug', 'release: release']);
});

test('both stores get a number that rises with the version and the build', () => {
  expect(read('android/app/build.gradle')).toMatch(/versionCode 1120304\n/);
  expect(plistText('Info.plist', 'CFBundleVersion')).toBe('1120304');
});

test("neither system copies the app's data to its cloud", () => {
  expect(read('ios/Lapwing/AppDelegate.swift')).toContain('isExcludedFromBackup = true');
  expect(read('android/app/src/main/AndroidManifest.xml')).toContain('android:allowBackup="false"');
});
