import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

// Node 20's test runner expands no globs, so the files are listed here.
const files = ['domain', 'server', 'app/src', 'simulation'].flatMap((folder) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.test.ts') && !file.includes('node_modules'))
    .map((file) => path.join(folder, file)),
);

const { status } = spawnSync(
  process.execPath,
  [require.resolve('tsx/cli'), '--test', '--test-reporter=spec', ...files],
  {
    stdio: 'inherit',
  },
);
process.exitCode = status ?? 1;
