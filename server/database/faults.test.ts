import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { test, type TestContext } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { MINUTE } from '@storelog/domain/time';
import { ADMIN, storeDueNow, storelog } from '../testing/built';
import type { Answer } from '../testing/client';
import { freshDatabase, onPostgres, POSTGRES_URL } from '../testing/postgres';
import {
  eventually,
  MONDAY,
  PRIVATE_PART,
  readingAt,
  scratchFolder,
  startTestStore,
  verdictOf,
  visitAt,
} from '../testing/testStore';

const reasonOf = ({ status, body }: Answer) => `${status} ${body.error?.message}`;

/** A store on a SQLite file, and the connection of another program to that file. */
async function storeOnDisk(t: TestContext) {
  const file = join(scratchFolder(), 'storelog.db');
  const fremantle = await startTestStore(t, { file });
  const other = new Sqlite(file);
  t.after(() => other.close());
  return { ...fremantle, file, other };
}

test('while another program holds the write lock, reads are served and a write waits for it', async (t) => {
  const { chain, tablet, office, other, store, token, slotPath, clock } = await storeOnDisk(t);
  const albany = await chain.createStore();
  // Far enough that the readers' next calls are due to be noted, which is a write too.
  clock.now += 2 * MINUTE;
  await tablet('GET', '/store');
  other.exec('begin immediate');
  const writing = chain.inject('PUT', slotPath, { token, body: readingAt(clock.now) });
  // Time for the write to meet the lock, in turns so that a slow machine makes no difference.
  for (let turns = 0; turns < 100; turns++) await nextTurn();
  const reads = await Promise.all([
    chain.call('GET', '/health'),
    chain.call('GET', `/day?date=${MONDAY}`, albany),
    office('GET', `/admin/export/checks.csv?storeId=${store.id}&from=${MONDAY}&to=${MONDAY}`),
  ]);
  other.exec('commit');
  assert.deepEqual([...reads, await writing].map(verdictOf), ['200', '200', '200', '200']);
});

test('a write that has waited too long for the lock gets 503 with the cause, and is taken when sent again', async (t) => {
  const { tablet, other, slotPath, clock } = await storeOnDisk(t);
  const reading = readingAt(clock.now);
  other.exec('begin immediate');
  for (const answer of [await tablet('PUT', slotPath, reading), await tablet('GET', '/health')]) {
    assert.equal(reasonOf(answer), '503 Another program has locked the database.');
  }
  other.exec('commit');
  assert.equal(verdictOf(await tablet('GET', '/health')), '200');
  assert.equal(verdictOf(await tablet('PUT', slotPath, reading)), '200');
});

for (const restarts of [false, true]) {
  test(`an erasure during a backup succeeds, and the bytes go when the backup ends${restarts ? ', after a restart too' : ''}`, async (t) => {
    const { tablet, office, chain, other, file, clock } = await storeOnDisk(t);
    // Read by another process, as closing a file drops all of this one's locks on it.
    const isOnDisk = () =>
      execFileSync('cat', [file, `${file}-wal`], { maxBuffer: Infinity }).includes(PRIVATE_PART.email);
    const { body: visit } = await tablet('POST', '/visits', visitAt(clock.now));
    await chain.sendMail();
    other.exec('begin; select count(*) from visitors');

    assert.equal(verdictOf(await office('DELETE', `/admin/visits/${visit.id}/personal-data`)), '204');
    assert.equal((await office('GET', `/admin/visits/${visit.id}`)).body.private, null);
    if (restarts) await chain.restart();
    assert.ok(isOnDisk());
    other.exec('commit');
    await eventually('the bytes have gone', () => !isOnDisk());
  });
}

test('a database with no room gives 503 to writes and to /health, names the cause, and recovers by itself', async (t) => {
  const { tablet, chain, clock, day } = await storeOnDisk(t);
  const { queries } = chain.server().context.database;
  const visit = visitAt(clock.now, {}, { signatureSvg: 'M0 0l1 1'.repeat(4000) });
  await sql`pragma max_page_count = 1`.execute(queries);
  for (const answer of [await tablet('POST', '/visits', visit), await tablet('GET', '/health')]) {
    assert.equal(reasonOf(answer), '503 The database’s disk is full.');
  }
  assert.match(chain.logs.join(), /SQLITE_FULL/);
  assert.deepEqual((await day()).visits, []);

  await sql`pragma max_page_count = 1000000`.execute(queries);
  assert.deepEqual([await tablet('GET', '/health'), await tablet('POST', '/visits', visit)].map(verdictOf), [
    '200',
    '200',
  ]);
});

test(
  "a commit that the disk refuses is reported with the disk's fault, not the rollback's",
  { skip: process.platform !== 'linux' && 'needs prlimit' },
  async (t) => {
    const folder = scratchFolder();
    const program = storelog(t, folder);
    await program.run(['admin', ADMIN.login], ADMIN.password);
    const { call, pid, output } = await program.serve();
    const { token, slotIds, date } = await storeDueNow(call, 1);
    const limitFiles = (bytes: number | string) => execFileSync('prlimit', [`--pid=${pid}`, `--fsize=${bytes}:`]);
    const body = readingAt(Date.now());
    const write = () => call('PUT', `/checks/${slotIds[0]}`, { token, body });

    limitFiles(statSync(join(folder, 'storelog-data/storelog.db-wal')).size);
    for (const answer of [await write(), await call('GET', '/health')]) {
      assert.equal(reasonOf(answer), '503 The database’s disk is full or failing.');
    }
    assert.deepEqual((await call('GET', `/checks?date=${date}`, { token })).body, []);
    await eventually('the log has the cause', () => /SQLITE_IOERR.*A request failed/.test(output.stderr));
    assert.doesNotMatch(output.stderr, /cannot rollback/);

    limitFiles('unlimited');
    assert.deepEqual([await call('GET', '/health'), await write()].map(verdictOf), ['200', '200']);
  },
);

test(
  'a PostgreSQL that takes no writes gives 503 to writes and to /health, and names the cause',
  { skip: !POSTGRES_URL && 'needs npm run test:postgres' },
  async (t) => {
    const { url, drop } = await freshDatabase();
    const { tablet, chain, slotPath, clock } = await startTestStore(t, { databaseUrl: url }).finally(() =>
      t.after(drop),
    );
    const name = new URL(url).pathname.slice(1);
    async function setReadOnly(readOnly: boolean) {
      await onPostgres(POSTGRES_URL, `alter database ${name} set default_transaction_read_only = ${readOnly}`);
      await onPostgres(
        POSTGRES_URL,
        `select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = '${name}'`,
      );
      await eventually('the server has reconnected', async () => (await tablet('GET', '/store')).status === 200);
    }
    const reading = readingAt(clock.now);

    await setReadOnly(true);
    for (const answer of [await tablet('PUT', slotPath, reading), await chain.call('GET', '/health')]) {
      assert.equal(reasonOf(answer), '503 The database is read-only.');
    }
    await setReadOnly(false);
    assert.deepEqual([await chain.call('GET', '/health'), await tablet('PUT', slotPath, reading)].map(verdictOf), [
      '200',
      '200',
    ]);
  },
);
