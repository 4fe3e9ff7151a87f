import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { tokenFor } from '../testing/client';
import { releasedDatabase, startUpgraded } from '../testing/released';
import { MONDAY, perth, PRIVATE_PART, scratchFolder } from '../testing/testStore';
import { openDatabase } from './open';

test('a database from release 0.1.0 opens with its sign-ins, records and unsent email', async (t) => {
  const chain = await startUpgraded(t, releasedDatabase(), perth('12:00', '2026-10-27'));
  const token = await tokenFor(chain.call, 'fremantle', 'store password');
  const { checks, cleaning, visits } = (await chain.call('GET', `/day?date=${MONDAY}`, { token })).body;
  assert.deepEqual(
    checks.map((check) => [check.checkTime, check.status, check.valueC]),
    [
      ['09:00', 'done', 4],
      ['14:00', 'missed', null],
    ],
  );
  assert.deepEqual(
    cleaning.map((record) => [record.taskName, record.doneBy]),
    [['Benches', 'Ann']],
  );
  assert.equal(
    (await chain.call('GET', `/admin/visits/${visits[0].id}`, chain.admin)).body.private.phone,
    PRIVATE_PART.phone,
  );
  const setAside = await chain.call('GET', `/admin/set-aside?storeId=fremantle&date=${MONDAY}`, chain.admin);
  assert.equal(setAside.body[0].sent.valueC, 9.5);
  assert.equal((await chain.call('GET', '/checks?date=2026-10-27', { token })).body[0].status, 'missed');
  await chain.sendMail();
  assert.equal(chain.mail.ofKind('visit').length, 1);
});

for (const [state, outAt, onSite, visitsByDay] of [
  ['is still on site', null, 1, [1, 1, 1]],
  ['left the next day', perth('07:00', '2026-10-27'), 0, [1, 1, 0]],
] as const) {
  test(`a visitor from release 0.1.0 who ${state} is on the page of each day of their stay`, async (t) => {
    const file = releasedDatabase();
    new Sqlite(file)
      .exec(`update visits set on_site = ${onSite}, record = json_set(record, '$.outAt', ${outAt})`)
      .close();
    const chain = await startUpgraded(t, file, perth('12:00', '2026-10-28'));
    const read = async (path: string) => (await chain.call('GET', `${path}&storeId=fremantle`, chain.admin)).body;
    const days = await Promise.all([26, 27, 28].map((day) => read(`/log?period=2026-10-${day}`)));
    assert.deepEqual(
      days.map(({ visits }) => visits.length),
      visitsByDay,
    );
    assert.equal((await read('/visits?onSite=true')).length, onSite);
  });
}

test('a database from a newer release is refused, untouched', async () => {
  const file = releasedDatabase();
  new Sqlite(file).exec("insert into kysely_migration values ('999_future', '2099-01-01T00:00:00Z')").close();
  const before = readFileSync(file);
  await assert.rejects(openDatabase({ file }), /written by a newer Storelog/);
  assert.ok(readFileSync(file).equals(before));
});

test('a migration that fails leaves nothing half made', async () => {
  const file = join(scratchFolder(), 'storelog.db');
  new Sqlite(file).exec('create table outbox (clash text)').close();
  await assert.rejects(openDatabase({ file }), /outbox.* already exists/);
  new Sqlite(file).exec('drop table outbox').close();
  const { queries } = await openDatabase({ file });
  assert.deepEqual(await queries.selectFrom('stores').selectAll().execute(), []);
  await queries.destroy();
});

test('the embedded database is private, and syncs every commit also after it is reopened', async () => {
  const folder = join(scratchFolder(), 'data');
  const file = join(folder, 'storelog.db');
  await (await openDatabase({ file })).queries.destroy();
  const { queries } = await openDatabase({ file });
  const { rows } = await sql`select * from pragma_journal_mode, pragma_synchronous`.execute(queries);
  assert.deepEqual(rows, [{ journal_mode: 'wal', synchronous: 2 }]);
  const modes = ['.', ...readdirSync(folder)].map((name) => statSync(join(folder, name)).mode & 0o777);
  assert.deepEqual(modes, [0o700, 0o600, 0o600, 0o600]);
  await queries.destroy();
});
