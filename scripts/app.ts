// Runs the demo on the local network, and Expo's development server pointed at it.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { APP_DIR, EXPO_CLI, EXPO_ENV } from './expo';

const port = process.env.PORT ?? '4780';
const host =
  process.env.HOST ??
  Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;

if (!host) {
  console.error('This computer has no network address. Join the Wi-Fi that the tablet uses, then try again.');
  process.exit(1);
}

const children = [
  spawn(process.execPath, ['dist/storelog.js', 'serve', '--demo'], {
    env: { ...process.env, HOST: host, PORT: port },
    stdio: ['ignore', 'inherit', 'inherit'],
  }),
  spawn(process.execPath, [EXPO_CLI, 'start'], {
    cwd: APP_DIR,
    env: { ...EXPO_ENV, EXPO_PUBLIC_API_URL: `http://${host}:${port}`, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    stdio: 'inherit',
  }),
];

function stopBoth(): void {
  for (const child of children) child.kill();
}

process.on('SIGINT', stopBoth).on('SIGTERM', stopBoth);
for (const child of children) {
  child.on('exit', (code) => {
    if (code) process.exitCode = code;
    stopBoth();
  });
}
