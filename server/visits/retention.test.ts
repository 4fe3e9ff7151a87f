import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { DAY, HOUR } from '@storelog/domain/time';
import { succeeded } from '../testing/client';
import { startChain, type ChainOptions } from '../testing/harness';
import { freshDatabase, POSTGRES_URL } from '../testing/postgres';
import { eventually, perth, visitAt } from '../testing/testStore';

async function start(t: TestContext, options: Partial<ChainOptions>) {
  const clock = { now: perth('08:00') };
  const chain = await startChain({ now: () => clock.now, ...options });
  t.after(() => chain.close());
  const { token } = await chain.createStore();
  const look = async () => {
    // The first may only join a run that began before the clock moved.
    await chain.server().tendVisitors();
    await chain.server().tendVisitors();
  };
  return {
    clock,
    chain,
    signIn: (id: string, inAt = clock.now) =>
      succeeded(chain.call('POST', '/visits', { token, body: visitAt(inAt, { id }) })),
    checkOut: (id: string) =>
      succeeded(chain.call('PATCH', `/visits/${id}/checkout`, { token, body: { outAt: clock.now } })),
    async runFor(hours: number) {
      await look();
      for (let hour = 0; hour < hours; hour++) {
        clock.now += HOUR;
        await chain.server().tendVisitors();
      }
    },
    async kept() {
      const search = { token: chain.admin.token, body: { text: 'Priya' } };
      return (await succeeded(chain.call('POST', '/admin/visits/search', search))).map(({ id }) => id).sort();
    },
  };
}

test('without the setting, no visitor is erased by age', async (t) => {
  const { signIn, runFor, kept } = await start(t, {});
  await signIn('old');
  await runFor(10 * 24);
  assert.deepEqual(await kept(), ['old']);
});

test('a visit ages from its check-out, or its sign-in if it has none, and never from before it arrived', async (t) => {
  const { signIn, checkOut, runFor, kept, clock } = await start(t, { visitorRetentionDays: 2 });
  const firstMorning = clock.now;
  await signIn('forgotten');
  await signIn('stayed');
  await runFor(8);
  await checkOut('stayed');
  await runFor(39);
  assert.deepEqual(await kept(), ['forgotten', 'stayed']);
  await runFor(1);
  assert.deepEqual(await kept(), ['stayed']);
  await signIn('late', firstMorning);
  await runFor(47);
  assert.deepEqual(await kept(), ['late']);
  await runFor(1);
  assert.deepEqual(await kept(), []);
});

test('a clock that jumps far ahead erases nobody early, across a restart too', async (t) => {
  const { signIn, runFor, kept, clock, chain } = await start(t, { visitorRetentionDays: 3 });
  await signIn('recent');
  await runFor(1);
  clock.now += 100 * DAY;
  await runFor(24);
  await chain.restart();
  await runFor(24);
  assert.deepEqual(await kept(), ['recent']);
  assert.match(chain.logs.join(''), /The clock has leapt/);

  clock.now -= 100 * DAY;
  await chain.sweep();
  await runFor(22);
  assert.deepEqual(await kept(), ['recent']);
  await runFor(6 * 24);
  assert.deepEqual(await kept(), []);
});

test('the time of an outage counts once the server has run for a week', async (t) => {
  const { signIn, runFor, kept, clock, chain } = await start(t, { visitorRetentionDays: 30 });
  await signIn('old');
  await chain.restart(() => (clock.now += 40 * DAY));
  await runFor(7 * 24 - 1);
  assert.deepEqual(await kept(), ['old']);
  await runFor(1);
  assert.deepEqual(await kept(), []);
});

test('the job runs by itself', async (t) => {
  const timetable = { sweep: 20, mail: DAY, lock: DAY, urgent: DAY };
  const { signIn, kept, clock, chain } = await start(t, { visitorRetentionDays: 1, timetable });
  await signIn('old');
  const { queries } = chain.server().context.database;
  for (let hour = 0; hour < 24; hour++) {
    clock.now += HOUR;
    await eventually('the job has looked at the clock', async () => {
      const { record } = await queries.selectFrom('retention_clock').selectAll().executeTakeFirstOrThrow();
      return JSON.parse(record)?.seenAt === clock.now;
    });
  }
  await eventually('the visitor is erased', async () => (await kept()).length === 0);
});

test('two servers erase each visitor once between them', { skip: !POSTGRES_URL }, async (t) => {
  const shared = await freshDatabase();
  const options = { databaseUrl: shared.url, visitorRetentionDays: 1, mail: undefined };
  const { signIn, runFor, clock, chain } = await start(t, options);
  const second = await startChain({ now: () => clock.now, ...options });
  t.after(() => second.close().then(() => shared.drop()));
  for (let n = 0; n < 120; n++) await signIn(`visit-${n}`);
  await runFor(23);
  clock.now += HOUR;
  await Promise.all([chain, second].map(({ server }) => server().tendVisitors()));

  const lines = [...chain.logs, ...second.logs].map((line) => JSON.parse(line));
  assert.equal(
    lines.reduce((sum, { visitors = 0 }) => sum + visitors, 0),
    120,
  );
  assert.deepEqual(
    lines.filter(({ err }) => err),
    [],
  );
});
