import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '..');
export const APP_DIR = path.join(ROOT, 'app');
export const EXPO_CLI = require.resolve('expo/bin/cli', { paths: [APP_DIR] });

/** Storelog uses none of Expo's hosted services, so its tools need no network and no account. */
export const EXPO_ENV = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
};

/** Returns the folder that holds the export. Expo writes only inside the app's own folder. */
export function exportApp(name: string, options: string[]): string {
  const folder = path.join(APP_DIR, 'dist', name);
  execFileSync(process.execPath, [EXPO_CLI, 'export', '--output-dir', folder, ...options], {
    cwd: APP_DIR,
    env: EXPO_ENV,
    stdio: 'inherit',
  });
  return folder;
}
