import { execFileSync } from 'node:child_process';

/** Runs with Expo's telemetry off and no network. Its long list of files is shown only when it fails. */
export function expoExport(outputDir: string, options: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', '--output-dir', outputDir, ...options], {
    env: {
      ...process.env,
      // A release never takes a stand-in.
      LAPWING_APP_PUSH: '',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      NODE_ENV: 'production',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
    encoding: 'utf8',
  });
}
