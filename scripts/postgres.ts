// Runs the server's tests and the simulation on PostgreSQL: TEST_DATABASE_URL's, or a throwaway one.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { startCluster } from '../server/testing/cluster';

// Node 20's test runner expands no globs, so the files are listed here.
function testsIn(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.test.ts'))
    .map((file) => join(folder, file));
}

async function testOnPostgres(): Promise<void> {
  const given = process.env.TEST_DATABASE_URL;
  const cluster = given ? undefined : await startCluster();
  const files = ['server', 'simulation'].filter(existsSync).flatMap(testsIn);
  const tests = spawn(process.execPath, [require.resolve('tsx/cli'), '--test', '--test-reporter=spec', ...files], {
    env: { ...process.env, TEST_DATABASE_URL: cluster?.url ?? given },
    stdio: 'inherit',
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => tests.kill());
  const [status] = await once(tests, 'exit');
  await cluster?.remove();
  process.exitCode = status ?? 1;
}

testOnPostgres().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
