import assert from 'node:assert/strict';
import { dirname } from 'node:path';
import { test } from 'node:test';
import Sqlite from 'better-sqlite3';
import { storelog } from '../../testing/built';
import { tokenFor } from '../../testing/client';
import { assertAnswersAsThen, releasedDatabase, startUpgraded, withoutAdditions } from '../../testing/released';
import { eventually, perth, verdictOf } from '../../testing/testStore';
import answers from '../fixtures/0.1.0-bad-days.answers.json';

// Three days with every kind of record and of set-aside entry, and what release 0.1.0 itself answered about them.
const BAD_DAYS = '0.1.0-bad-days';
const THEN = perth('16:00');

test('a database from release 0.1.0 gives the answers and exports that it gave then', async (t) => {
  const chain = await startUpgraded(t, releasedDatabase(BAD_DAYS), THEN);
  await assertAnswersAsThen(chain, answers);
});

test('the counts of an upgraded day take in the unsafe readings that were set aside', async (t) => {
  const chain = await startUpgraded(t, releasedDatabase(BAD_DAYS), THEN);
  const { queries } = chain.server().context.database;
  const counts = queries.selectFrom('pages').select(['done', 'missed', 'outOfRange', 'setAside']);
  assert.deepEqual(await counts.where('period', '=', '2026-10-24').execute(), [
    { done: 5, missed: 0, outOfRange: 4, setAside: 4 },
  ]);
});

test('an entry that release 0.1.0 judged gets the same verdict when it is sent again', async (t) => {
  const chain = await startUpgraded(t, releasedDatabase(BAD_DAYS), THEN);
  const token = await tokenFor(chain.call, 'fremantle', 'store password');
  const resend = (path, sent) => chain.call('PUT', path, { token, body: { ...sent, status: 'done' } });
  for (const date of ['2026-10-24', '2026-10-25', '2026-10-26']) {
    const entries = () => chain.call('GET', `/entries?date=${date}`, { token }).then(({ body }) => body);
    const before = await entries();
    for (const check of answers[`/checks?date=${date}&storeId=fremantle`].filter(({ status }) => status === 'done')) {
      assert.deepEqual(withoutAdditions((await resend(`/checks/${check.id}`, check)).body, check), check);
    }
    for (const { kind, recordId, sent, reason } of answers[`/admin/set-aside?date=${date}&storeId=fremantle`]) {
      const answer = await resend(`/${kind === 'check' ? 'checks' : kind}/${recordId}`, sent);
      assert.match(verdictOf(answer), new RegExp(`${reason} set aside`));
    }
    assert.deepEqual(await entries(), before);
  }
});

test('a server that is killed while it moves the records has changed nothing, and the next one moves them all', async (t) => {
  const file = releasedDatabase(BAD_DAYS);
  const copies = 4000;
  new Sqlite(file)
    .exec(
      `with recursive copies(n) as (select 1 union all select n + 1 from copies where n < ${copies})
       insert into checks select key || n, period, 'store' || n, outcome, replace(record, 'fremantle', 'store' || n)
       from checks, copies where outcome <> 'missed'`,
    )
    .close();
  const count = (query: string) => {
    const database = new Sqlite(file);
    t.after(() => database.close());
    return database.prepare(`select count(*) from ${query}`).pluck().get();
  };
  const readings = count("checks where outcome <> 'missed'");

  const program = storelog(t, dirname(file), { DATA_DIR: dirname(file) });
  const { child, output, ended } = program.launch(['serve']);
  await eventually('it has begun', () => output.stderr.includes('Moving records into the log'));
  child.kill('SIGKILL');
  await ended;
  assert.deepEqual([count('kysely_migration'), count("checks where outcome <> 'missed'")], [4, readings]);

  await (await program.serve()).stop();
  assert.equal(count(`entries where record ->> 'kind' = 'reading' and record ->> 'refusal' is null`), readings);
});

test('an upgraded database knows its last arrival, so a clock that is behind it is noticed', async (t) => {
  let now = THEN;
  const chain = await startUpgraded(t, releasedDatabase(BAD_DAYS), () => now);
  now = perth('12:00', '2026-10-25');
  assert.equal(verdictOf(await chain.call('GET', '/health')), '503 unavailable');
});

test('misses that release 0.1.0 wrote ahead of their time go at the upgrade', async (t) => {
  const file = releasedDatabase(BAD_DAYS);
  const end = perth('10:00', '2026-12-01');
  new Sqlite(file)
    .exec(
      `insert into checks select 'ahead', '2026-12-01', store_id, outcome,
         json_set(record, '$.localDate', '2026-12-01', '$.windowEndsAt', ${end}, '$.receivedAt', ${end})
       from checks where outcome = 'missed' limit 1`,
    )
    .close();
  const chain = await startUpgraded(t, file, THEN);
  assert.deepEqual((await chain.call('GET', '/checks?date=2026-12-01&storeId=fremantle', chain.admin)).body, []);
  assert.ok(chain.logs.some((line) => line.includes('had run ahead')));
});
