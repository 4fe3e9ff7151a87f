import assert from 'node:assert/strict';
import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import Sqlite from 'better-sqlite3';
import { addDays } from '@storelog/domain/calendar';
import { saveAdmin } from '../auth/accounts';
import { seedDemo } from '../demo/seedDemo';
import { succeeded, tokenFor } from '../testing/client';
import { copying, NEEDS_POSTGRES } from '../testing/copying';
import { everyRoute } from '../testing/everyRoute';
import { startChain, type Chain } from '../testing/harness';
import { onPostgres } from '../testing/postgres';
import { releasedDatabase } from '../testing/released';
import { MONDAY, perth, readingAt, scratchFolder, startTestStore, verdictOf, visitAt } from '../testing/testStore';

const EXPORTS = ['checks', 'cleaning', 'visits', 'entries', 'set-aside'];

function exportsUpTo(to: string) {
  return EXPORTS.map((name) => `/admin/export/${name}.csv?from=${addDays(to, -100)}&to=${to}`);
}

async function assertSameAnswers(paths: string[], ...servers: [Chain, string][]) {
  for (const path of paths) {
    const [before, after] = await Promise.all(
      servers.map(([chain, token]) => succeeded(chain.call('GET', path, { token }))),
    );
    assert.deepEqual(after, before, path);
  }
}

/** Read by other code than the command's, and whatever tables there are. */
async function assertSameRows(file: string, url: string) {
  const source = new Sqlite(file);
  const inOrder = (rows) => rows.map((row) => JSON.stringify(Object.values(row).map(String))).sort();
  const tables = source.prepare("select name from sqlite_schema where type = 'table' and name not like 'kysely%'");
  for (const table of tables.pluck().all()) {
    const everything = `select * from "${table}"`;
    assert.deepEqual(inOrder(await onPostgres(url, everything)), inOrder(source.prepare(everything).all()), everything);
  }
  source.close();
}

describe('storelog copy', NEEDS_POSTGRES, () => {
  test('a chain goes on in PostgreSQL as it was: its answers, sign-ins, verdicts, emails and numbering', async (t) => {
    const file = join(scratchFolder(), 'storelog.db');
    const fremantle = await startTestStore(t, { file });
    const { chain, clock, tablet, token, slotPath } = fremantle;
    const { context } = chain.server();
    await seedDemo(context, { timeZone: 'Australia/Perth', password: 'demo password' });
    const examples = await everyRoute(fremantle);
    await saveAdmin(context.database.queries, 'it@example.com', 'another password');
    const adminToken = await tokenFor(chain.call, 'it@example.com', 'another password');
    await chain.sweep();
    await chain.sendMail();
    chain.mail.refuse();
    const unsent = visitAt(clock.now, { name: 'Nguyễn Thị Lan 🧊' });
    await succeeded(tablet('POST', '/visits', unsent));
    await chain.sendMail();

    const { url, copy } = await copying(t, file);
    await chain.restart(async () => {
      const { status, stdout, stderr } = await copy();
      assert.deepEqual([status, stderr], [0, '']);
      assert.match(stdout, /^Copying .*\n(.* rows \(\d+%\)\n){10,}Checking .*\nThe copy is complete/);
      assert.ok(!stdout.includes(new URL(url).password || url));
      await assertSameRows(file, url);
      rmSync(`${file}.copied`);
    });
    const moved = await startChain({ now: () => clock.now, databaseUrl: url });
    t.after(moved.close);
    chain.mail.accept();
    await Promise.all([chain.sendMail(), moved.sendMail()]);
    assert.deepEqual(
      moved.mail.messages.map(({ messageId }) => messageId),
      [`<visit-${unsent.public.id}@storelog.invalid>`],
    );

    // A stamp changes with an email's status, which each server has now noted for itself.
    const reads = examples.filter(({ method, path }) => method === 'GET' && !/stamp|\/log/.test(path));
    const paths = [...reads.map(({ path }) => path), ...exportsUpTo(MONDAY), '/admin/attention?state=all'];
    const lastWeek = `/log?storeId=demo&period=${addDays(MONDAY, -7)}`;
    await assertSameAnswers([...paths, lastWeek, '/stamps?storeId=demo'], [chain, adminToken], [moved, adminToken]);

    const entries = () => succeeded(moved.call('GET', `/entries?date=${MONDAY}`, { token }));
    const before = await entries();
    const { body: queued } = examples.find(({ route }) => route === 'PUT /checks/:id')!;
    assert.equal(verdictOf(await moved.call('PUT', slotPath, { token, body: queued })), '200');
    const another = readingAt(clock.now);
    await moved.call('PUT', slotPath, { token, body: another });
    assert.deepEqual(
      (await entries()).map(({ submissionId }) => submissionId),
      [...before, another].map(({ submissionId }) => submissionId),
    );
    await moved.createStore({ name: 'Albany' });
  });

  for (const release of ['0.1.0', '0.1.0-bad-days']) {
    test(`a database of ${release} arrives upgraded, and its file stays as that release wrote it`, async (t) => {
      const now = () => perth('16:00');
      const file = releasedDatabase(release);
      const bytes = readFileSync(file);
      const { url, onTarget } = await copying(t, file);
      assert.equal((await onTarget.run(['copy', url])).status, 0);
      assert.ok(readFileSync(file).equals(bytes));

      const upgraded = await startChain({ now, file: releasedDatabase(release) });
      const moved = await startChain({ now, databaseUrl: url });
      for (const chain of [upgraded, moved]) t.after(chain.close);
      const paths = [...exportsUpTo(MONDAY), '/admin/attention?state=all'];
      await assertSameAnswers(paths, [upgraded, upgraded.admin.token], [moved, moved.admin.token]);
      await tokenFor(moved.call, 'fremantle', 'store password');
    });
  }

  test('text that PostgreSQL refuses is replaced, and can be read there', async (t) => {
    const file = releasedDatabase();
    new Sqlite(file)
      .exec(
        String.raw`
        update stores set record = replace(record, '"Fremantle"', '"Fre\u0000man\ud800tle \\u0000"');
        insert into known_devices values
          ('fremantle', 'a' || char(0)), ('fremantle', cast(x'61ff' as text)), ('fremantle', cast(x'61fe' as text))`,
      )
      .close();
    const { url, copy } = await copying(t, file);
    const { status, stdout, stderr } = await copy();
    assert.equal(status, 0, stderr);
    assert.match(stdout, /In 1 value of stores, a character that PostgreSQL refuses/);
    assert.deepEqual(await onPostgres(url, "select json(record) ->> 'name' as name from stores"), [
      { name: 'Fre\ufffdman\ufffdtle \\u0000' },
    ]);
    assert.equal((await onPostgres(url, "select from known_devices where device_id = 'a\ufffd'")).length, 1);
  });
});
