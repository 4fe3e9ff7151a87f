import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '..');
export const APP_DIR = path.join(ROOT, 'app');
export const EXPO_CLI = require.resolve('expo/bin/cli', { paths: [APP_DIR] });

export const EXPO_ENV = { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_NO_DEPENDENCY_VALIDATION: '1' };

/** A build needs no network. The development server does: offline, it hides the account that Expo Go asks for. */
export const BUILD_ENV = { ...EXPO_ENV, EXPO_OFFLINE: '1' };

/** Returns the folder that holds the export. Expo writes only inside the app's own folder. */
export function exportApp(name: string, options: string[]): string {
  const folder = path.join(APP_DIR, 'dist', name);
  console.log(`Building the ${name} app…`);
  execFileSync(process.execPath, [EXPO_CLI, 'export', '--output-dir', folder, ...options], {
    cwd: APP_DIR,
    env: BUILD_ENV,
    // Warnings and errors go to standard error. The rest is a list of every asset.
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return folder;
}
