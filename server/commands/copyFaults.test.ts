import assert from 'node:assert/strict';
import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { describe, test } from 'node:test';
import Sqlite from 'better-sqlite3';
import { openDatabase } from '../database/open';
import { storelog } from '../testing/built';
import { POSTGRES_PROGRAMS, startCluster } from '../testing/cluster';
import { freePort } from '../testing/freePort';
import { beforeEachVisit, copying, holdMidway, NEEDS_POSTGRES } from '../testing/copying';
import { onPostgres, POSTGRES_URL } from '../testing/postgres';
import { releasedDatabase } from '../testing/released';
import { scratchFolder } from '../testing/testStore';

const PASSWORD = 'hunter22';

async function assertRefused(run: Promise<{ status: number; stdout: string; stderr: string }>, advice: RegExp) {
  const { status, stdout, stderr } = await run;
  assert.match(stderr, advice);
  assert.deepEqual([status, stderr.trim().split('\n').length, (stdout + stderr).includes(PASSWORD)], [1, 1, false]);
}

async function visitsIn(url: string) {
  return (await onPostgres(url, 'select from visits')).length;
}

test('a wrong source or address is refused in one line, which never has the password', async (t) => {
  const host = `127.0.0.1:${await freePort()}`;
  const url = `postgres://user:${PASSWORD}@${host}/db`;
  const run = (file: string, args = [url], settings = {}) =>
    storelog(t, dirname(file), { DATA_DIR: '.', ...settings }).run(['copy', ...args]);

  const blank = join(scratchFolder(), 'storelog.db');
  await assertRefused(run(blank), /^There is no database at .*DATA_DIR/);
  assert.deepEqual(readdirSync(dirname(blank)), []);
  await (await openDatabase({ file: blank })).queries.destroy();
  await assertRefused(run(blank), /has no admin and no store/);
  writeFileSync(blank, 'This is not a database, though it is named like one.');
  await assertRefused(run(blank), /not a database.*restore a backup/);

  const file = releasedDatabase();
  await assertRefused(run(file), /^Cannot use PostgreSQL .*ECONNREFUSED/);
  await assertRefused(run(file, [url.replace('postgres', 'mysql')]), /^The address must look like/);
  await assertRefused(run(file, [`postgres://${host}/${PASSWORD}@${host}/db`]), /percent-encoded/);
  await assertRefused(run(file, [`--url=${url}`, url]), /unknown option/);
  await assertRefused(run(file, [url, url]), /too many arguments/);
  await assertRefused(run(file, [url], { DATABASE_URL: `${url}2` }), /^DATABASE_URL is set to another address/);
  new Sqlite(file).exec("insert into kysely_migration values ('999_future', '2099-01-01T00:00:00Z')").close();
  await assertRefused(run(file), /written by a newer Storelog/);
});

describe('storelog copy, when something is in its way', NEEDS_POSTGRES, () => {
  test('a server starts only on the end that has every record', async (t) => {
    const file = releasedDatabase();
    const { url, onFile, onTarget, copy } = await copying(t, file);
    const [running, idle] = [await onFile.serve(), await copying(t, file)];
    await assertRefused(copy(), /is in use. Stop the server first/);
    await running.stop('SIGKILL');
    await assertRefused(onTarget.run(['serve']), /^PostgreSQL is empty, and .* holds a chain/);

    const hold = await holdMidway(url);
    const copied = copy();
    await hold.reached();
    await assertRefused(onFile.run(['serve']), /such as storelog copy, has locked/);
    await assertRefused(onTarget.run(['serve']), /has not finished/);
    await hold.release();
    assert.equal((await copied).status, 0);

    await assertRefused(onFile.run(['serve']), /was copied to PostgreSQL. Set DATABASE_URL.*delete .*\.copied/);
    await assertRefused(onFile.run(['admin', 'it@example.com'], 'a long password'), /was copied to PostgreSQL/);
    await assertRefused(onFile.run(['backup', 'stale.db']), /was copied to PostgreSQL.*pg_dump/);
    await assertRefused(idle.copy(), /another database, which may have newer records/);
    assert.match((await copy()).stdout, /is already in the PostgreSQL database/);
    await (await onTarget.serve()).stop();

    rmSync(`${file}.copied`);
    await (await onFile.serve()).stop();
    await assertRefused(copy(), /not empty: it has stores/);
  });

  test('a target that is in use, or not UTF-8, is left as it is', async (t) => {
    const { url, onFile, onTarget, copy } = await copying(t, releasedDatabase());
    await onPostgres(url, 'create table payroll (name text)');
    await assertRefused(copy(), /not empty: it has the table payroll/);
    await onPostgres(url, 'drop table payroll');
    await onTarget.run(['admin', 'it@example.com'], 'a long password');
    await assertRefused(copy(), /not empty: it has accounts/);
    await (await onTarget.serve()).stop();

    const latin = `${new URL(url).pathname.slice(1)}_latin`;
    await onPostgres(url, `create database ${latin} encoding 'LATIN1' locale 'C' template template0`);
    t.after(() => onPostgres(POSTGRES_URL!, `drop database ${latin} with (force)`));
    const latinUrl = Object.assign(new URL(url), { pathname: latin }).href;
    await assertRefused(onFile.run(['copy', latinUrl]), /is in LATIN1, and Storelog needs UTF8/);
  });

  test('a value that arrives changed fails the check, and nothing is kept', async (t) => {
    const { url, onFile, onTarget, copy } = await copying(t, releasedDatabase());
    await beforeEachVisit(url, 'new.in_at := new.in_at + 1;');
    await assertRefused(copy(), /the table visits differs/);
    assert.equal(await visitsIn(url), 0);
    await assertRefused(onTarget.run(['serve']), /has not finished/);
    await (await onFile.serve()).stop();
  });

  test('after Ctrl+C, or a failure at the very commit, running it again finishes', async (t) => {
    const { url, onFile, onTarget, copy } = await copying(t, releasedDatabase());
    const hold = await holdMidway(url);
    const { child, ended } = onFile.launch(['copy', url]);
    await hold.reached();
    child.kill('SIGINT');
    await assertRefused(ended, /^The copy was interrupted/);
    await hold.release();
    await assertRefused(onTarget.run(['serve']), /has not finished/);

    await onPostgres(
      url,
      `create function refuse() returns trigger language plpgsql as $$ begin raise 'no room'; end $$;
       create constraint trigger refuse after update or insert on storelog_copy initially deferred
         for each row when (new.finished) execute function refuse()`,
    );
    await assertRefused(copy(), /^The copy stopped \(no room\)/);
    await assertRefused(onTarget.run(['serve']), /has not finished/);
    await onPostgres(url, 'drop function refuse cascade');
    assert.deepEqual([(await copy()).status, await visitsIn(url)], [0, 1]);
  });

  test('a wrong password and a crash of the database', { skip: !POSTGRES_PROGRAMS && 'needs initdb' }, async (t) => {
    const cluster = await startCluster();
    t.after(cluster.remove);
    const { url, onFile, onTarget, copy } = await copying(t, releasedDatabase(), cluster.url);
    const mistyped = Object.assign(new URL(url), { password: PASSWORD }).href;
    await assertRefused(onFile.run(['copy', mistyped]), /password authentication failed/);

    const hold = await holdMidway(url);
    const copied = copy();
    await hold.reached();
    await cluster.crash();
    await assertRefused(copied, /^The copy stopped \(.*connection.*\).* run the same command again/i);
    await cluster.start();
    await hold.release();
    await assertRefused(onTarget.run(['serve']), /has not finished/);
    assert.deepEqual([(await copy()).status, await visitsIn(url)], [0, 1]);
  });
});
