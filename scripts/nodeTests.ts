import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

// Node 20's test runner expands no globs, so the files are listed here.
function testsIn(folder: string): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.test.ts') && !file.includes('node_modules'))
    .map((file) => join(folder, file));
}

/** Resolves to the exit status. An interruption ends the tests first, so that the caller can still tidy up. */
export async function runNodeTests(folders: string[], env: NodeJS.ProcessEnv = {}): Promise<number> {
  // Node 20 calls its mock timers experimental, and says so among the results.
  const flags = ['--disable-warning=ExperimentalWarning', '--test', '--test-reporter=spec'];
  const command = [require.resolve('tsx/cli'), ...flags, ...folders.flatMap(testsIn)];
  const tests = spawn(process.execPath, command, { env: { ...process.env, ...env }, stdio: 'inherit' });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => tests.kill());
  const [status] = await once(tests, 'exit');
  return status ?? 1;
}
