import { execFile, execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { randomId } from '../ids';
import { freePort } from './freePort';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The folder of PostgreSQL's own programs. Debian keeps them off the PATH. */
export const POSTGRES_PROGRAMS = [
  ...(process.env.PATH ?? '').split(delimiter),
  ...(existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : []).map((version) =>
    join(DEBIAN_VERSIONS, version, 'bin'),
  ),
].find((folder) => existsSync(join(folder, 'initdb')));

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
}

/** A PostgreSQL server of its own, with stock settings, on a loopback port and in a temporary folder. */
export async function startCluster() {
  const programs = POSTGRES_PROGRAMS;
  if (!programs) throw new Error('PostgreSQL is not installed. Install it, or set TEST_DATABASE_URL.');
  const folder = mkdtempSync(join(tmpdir(), 'storelog-postgres-'));
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(programs, program), ['-D', 'data', ...args], { cwd: folder, ...user });

  const password = randomId();
  const port = await freePort();
  writeFileSync(join(folder, 'password'), password);
  await run(
    'initdb',
    '-U',
    'storelog',
    '--pwfile=password',
    '--auth=scram-sha-256',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  );
  const start = () => run('pg_ctl', 'start', '-w', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k '' -N 300`);
  /** As in a crash: nothing is flushed, and the next start recovers from the log. */
  const crash = () => run('pg_ctl', 'stop', '-w', '-m', 'immediate');
  await start();

  return {
    url: `postgres://storelog:${password}@127.0.0.1:${port}/postgres`,
    start,
    crash,
    async remove() {
      await crash();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
