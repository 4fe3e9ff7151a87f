import assert from 'node:assert/strict';
import { describe, test, type TestContext } from 'node:test';
import { MINUTE } from '@storelog/domain/time';
import { storeDueNow, storelog } from '../testing/built';
import { tokenFor } from '../testing/client';
import { POSTGRES_PROGRAMS, startCluster } from '../testing/cluster';
import { startChain, type Chain } from '../testing/harness';
import { freshDatabase, onPostgres, POSTGRES_URL } from '../testing/postgres';
import {
  eventually,
  MONDAY,
  startTestStore,
  perth,
  readingAt,
  scratchFolder,
  verdictOf,
  visitAt,
} from '../testing/testStore';
import { openDatabase } from './open';

/** A database of the test's own, which goes after the servers that the test has started on it. */
function sharing(run: (t: TestContext, databaseUrl: string) => Promise<void>) {
  return async (t: TestContext) => {
    const { url, drop } = await freshDatabase();
    await run(t, url).finally(() => t.after(drop));
  };
}

/** A server in this process, and one in its own that can be killed. Both use one mail server. */
async function twoServers(t: TestContext, databaseUrl: string, now: () => number) {
  const survivor: Chain = await startChain({ now, databaseUrl });
  t.after(survivor.close);
  const victim = await storelog(t, scratchFolder(), { DATABASE_URL: databaseUrl, SMTP_URL: survivor.mail.url }).serve();
  return { survivor, victim };
}

describe('several servers on one PostgreSQL', { skip: !POSTGRES_URL && 'needs npm run test:postgres' }, () => {
  test(
    'servers that start together migrate once, and refuse a newer database',
    sharing(async (_t, url) => {
      const databases = await Promise.all([1, 2, 3, 4].map(() => openDatabase({ url })));
      await Promise.all(databases.map(({ queries }) => queries.destroy()));
      await onPostgres(url, "insert into kysely_migration values ('999_future', '2099-01-01T00:00:00Z')");
      await assert.rejects(openDatabase({ url }), /written by a newer Storelog/);
    }),
  );

  test(
    'an edit, a sign-out and a new password on one server hold at once on another',
    sharing(async (t, databaseUrl) => {
      const clock = { now: perth('08:00') };
      const [one, two] = [
        await startChain({ now: () => clock.now, databaseUrl }),
        await startChain({ now: () => clock.now, databaseUrl }),
      ];
      for (const chain of [one, two]) t.after(chain.close);
      const { store, token, password } = await two.createStore();
      const unit = await two.createUnit(store.id);
      assert.equal((await one.call('GET', '/units', { token })).body[0].maxC, 5);
      await two.call('PATCH', `/admin/units/${unit.id}`, { ...two.admin, body: { maxC: 3 } });
      assert.equal((await one.call('GET', '/units', { token })).body[0].maxC, 3);

      clock.now = perth('10:00', '2026-11-26');
      await Promise.all([one.sweep(), two.sweep()]);
      assert.equal((await one.call('GET', `/checks?date=${MONDAY}`, { token })).body.length, 1);

      await two.call('POST', '/auth/logout', { token });
      assert.equal(verdictOf(await one.call('GET', '/units', { token })), '401 signed_out');
      const { body: again } = await one.call('POST', '/auth/login', { body: { login: store.id, password } });
      await two.call('PATCH', `/admin/stores/${store.id}`, { ...two.admin, body: { password: 'a new password' } });
      assert.equal(verdictOf(await one.call('GET', '/units', again)), '401 signed_out');
    }),
  );

  test(
    "an admin's calls, lock and submissions on one server count on another",
    sharing(async (t, databaseUrl) => {
      const { chain: one, clock } = await startTestStore(t, { databaseUrl });
      const two = await startChain({ now: () => clock.now, databaseUrl });
      t.after(two.close);
      const { login, password } = two.admin;
      const token = await tokenFor(one.call, login, password);
      const read = async ({ call }: Chain) => verdictOf(await call('GET', '/admin/stores', { token }));
      for (const server of [one, two, one]) {
        clock.now += 10 * MINUTE;
        assert.equal(await read(server), '200');
      }
      await one.call('POST', '/auth/lock', { token });
      assert.equal(await read(two), '401 locked');
      await two.call('POST', '/auth/verify', { token, body: { password } });

      const body = { name: 'Albany', timeZone: 'UTC', notifyEmail: 'a@example.com', password, submissionId: 'once' };
      await Promise.all([one, two, one, two].map(({ call }) => call('POST', '/admin/stores', { token, body })));
      assert.equal((await one.call('GET', '/admin/stores', { token })).body.length, 2);
    }),
  );

  test(
    'each slot has one winner and loses no reading, while one server is killed',
    sharing(async (t, databaseUrl) => {
      const { survivor, victim } = await twoServers(t, databaseUrl, Date.now);
      const { store, token, date, slotIds } = await storeDueNow(survivor.call, 60);
      const answered = new Map<string, number>();
      for (const [round, id] of slotIds.entries()) {
        const race = [victim, survivor, victim, survivor].map(async (server) => {
          const request = { token, body: readingAt(Date.now()) };
          const first = await server.call('PUT', `/checks/${id}`, request).catch(() => undefined);
          const { status } = await survivor.call('PUT', `/checks/${id}`, request);
          assert.equal(first?.status ?? status, status);
          answered.set(request.body.submissionId, status);
        });
        if (round === 45) await Promise.race(race).then(() => victim.stop('SIGKILL'));
        await Promise.all(race);
      }
      const { body: checks } = await survivor.call('GET', `/checks?date=${date}`, { token });
      const { body: setAside } = await survivor.call(
        'GET',
        `/admin/set-aside?storeId=${store.id}&date=${date}`,
        survivor.admin,
      );
      assert.deepEqual([checks.length, setAside.length], [60, 180]);
      const kept = [
        ...checks.map((check) => [check.submissionId, 200]),
        ...setAside.map(({ sent }) => [sent.submissionId, 409]),
      ];
      assert.deepEqual(new Map(kept), answered);
    }),
  );

  test(
    'each visit has one email, though a server is killed while it is sending',
    sharing(async (t, databaseUrl) => {
      let ahead = 0;
      const { survivor, victim } = await twoServers(t, databaseUrl, () => Date.now() + ahead);
      const { token } = await storeDueNow(survivor.call, 0);
      const onSite = async () => (await survivor.call('GET', '/visits?onSite=true', { token })).body;
      const signIn = (servers: Pick<Chain, 'call'>[]) => {
        const body = visitAt(Date.now());
        return Promise.all(servers.map((server) => server.call('POST', '/visits', { token, body })));
      };
      await Promise.all(Array.from({ length: 30 }, () => signIn([victim, survivor])));
      await eventually('all have gone', async () => (await onSite()).every((visit) => visit.emailStatus === 'sent'));

      survivor.mail.stall();
      for (let visits = 0; visits < 3; visits++) await signIn([victim]);
      await eventually('three sends are under way', () => survivor.mail.stalled() === 3);
      await survivor.sendMail();
      assert.equal(survivor.mail.stalled(), 3, "a living server's emails are left to it");

      await victim.stop('SIGKILL');
      survivor.mail.accept();
      ahead = MINUTE;
      await survivor.sendMail();
      const expected = (await onSite()).map(({ id }) => `<visit-${id}@storelog.invalid>`);
      assert.equal(expected.length, 33);
      assert.deepEqual(
        survivor.mail
          .ofKind('visit')
          .map((email) => email.messageId)
          .sort(),
        expected.sort(),
      );
    }),
  );

  test('a server rides out a crash of the database', { skip: !POSTGRES_PROGRAMS && 'needs initdb' }, async (t) => {
    const cluster = await startCluster();
    const fremantle = await startTestStore(t, { databaseUrl: cluster.url }).finally(() => t.after(cluster.remove));
    const { chain, tablet, slotPath, clock, day } = fremantle;
    chain.mail.stall();
    await tablet('POST', '/visits', visitAt(clock.now));
    await eventually('the send is under way', chain.mail.stalled);

    await cluster.crash();
    const reading = readingAt(clock.now);
    assert.equal(verdictOf(await tablet('PUT', slotPath, reading)), '503 unavailable');
    assert.equal(verdictOf(await tablet('GET', '/health')), '503 unavailable');
    await assert.rejects(chain.sweep());
    chain.mail.accept();
    await eventually('the email has arrived', () => chain.mail.ofKind('visit').length);

    await cluster.start();
    assert.equal(verdictOf(await tablet('PUT', slotPath, reading)), '200');
    clock.now += 10 * MINUTE;
    await chain.sendMail();
    assert.deepEqual([(await day()).visits[0].emailStatus, chain.mail.ofKind('visit').length], ['sent', 1]);
  });
});
