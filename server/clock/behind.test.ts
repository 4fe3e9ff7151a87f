import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { DAY, MINUTE, SECOND } from '@storelog/domain/time';
import { succeeded } from '../testing/client';
import { startChain, type Chain } from '../testing/harness';
import { freshDatabase, POSTGRES_URL } from '../testing/postgres';
import {
  completionAt,
  eventually,
  MONDAY,
  perth,
  readingAt,
  scratchFolder,
  startTestStore,
  verdictOf,
  visitAt,
} from '../testing/testStore';

async function everyRowOf(chain: Chain) {
  const { queries } = chain.server().context.database;
  const tables = await queries.introspection.getTables();
  return Promise.all(
    tables.map(({ name }) =>
      queries
        .selectFrom(name as 'stores')
        .selectAll()
        .execute(),
    ),
  );
}

const health = async (chain: Chain) => verdictOf(await chain.call('GET', '/health'));

test('a server whose clock is behind its records changes nothing, says why once, and still serves the app', async (t) => {
  const webRoot = scratchFolder();
  writeFileSync(join(webRoot, 'index.html'), 'The app');
  const { chain, clock, tablet, office, slotPath, cleaningPath, unit } = await startTestStore(t, { webRoot });
  chain.mail.refuse();
  await tablet('POST', '/visits', visitAt(clock.now));
  await tablet('PUT', cleaningPath, completionAt(clock.now));
  await chain.sendMail();
  chain.mail.accept();
  const rows = await everyRowOf(chain);

  clock.now = perth('09:10');
  const log = () => tablet('PUT', slotPath, readingAt(perth('09:31')), { 'X-Device-Time': perth('09:31') });
  const edit = () => office('PATCH', `/admin/units/${unit.id}`, { maxC: 4 });
  for (const answer of [
    await log(),
    await edit(),
    await tablet('GET', '/stamps'),
    await chain.call('GET', '/health'),
  ]) {
    assert.equal(verdictOf(answer), '503 unavailable');
    assert.match(answer.body.error.message, /2026-10-26 01:10 UTC.*2026-10-26 01:30 UTC.*--clock-is-right/);
  }
  assert.equal((await chain.call('GET', '/')).body, 'The app');
  await chain.sweep();
  assert.equal(chain.logs.filter((line) => line.includes('--clock-is-right')).length, 1);
  await chain.restart();
  assert.deepEqual([await health(chain), await everyRowOf(chain)], ['503 unavailable', rows]);

  clock.now = perth('09:32');
  const check = await succeeded(log());
  assert.deepEqual([check.loggedAt, check.clockCorrectionMs], [perth('09:31'), 0]);
  await eventually('the waiting email has gone', () => chain.mail.ofKind('visit').length === 1);
});

test('a clock that steps back by 5 minutes or less stops nothing', async (t) => {
  const { chain, clock, tablet, slotPath } = await startTestStore(t);
  await tablet('PUT', slotPath, readingAt(clock.now));
  clock.now -= 5 * MINUTE;
  assert.equal(await health(chain), '200');
});

test('a request that was being held when the clock went back does not pass the wrong time on', async (t) => {
  const { chain, clock, tablet, slotPath } = await startTestStore(t);
  await tablet('PUT', slotPath, readingAt(clock.now));
  const { stamp } = await succeeded(tablet('GET', '/stamps'));
  const { queries } = chain.server().context.database;
  clock.now += 2 * MINUTE;
  const held = tablet('GET', `/stamps?after=${stamp}`);
  await eventually('it is held', () =>
    queries.selectFrom('last_seen').select('at').where('at', '=', clock.now).executeTakeFirst(),
  );
  clock.now = perth('09:10');
  await queries.updateTable('stores').set({ stamp: 'another' }).execute();
  assert.equal(verdictOf(await held), '503 unavailable');
});

test('with --clock-is-right, an entry dated in the future is set aside under today, and one made in time stands', async (t) => {
  const { chain, clock, tablet, office, unit, slotPath, day, setAside } = await startTestStore(t);
  const later = '2026-11-05';
  const laterSlot = `/checks/${unit.id}_${later}_0900`;
  clock.now = perth('09:30', later);
  const unsafe = readingAt(clock.now, { valueC: 9, correctiveAction: 'Moved the stock' });
  await succeeded(tablet('PUT', laterSlot, unsafe));
  await succeeded(tablet('PUT', slotPath, readingAt(perth('09:30'))));
  await chain.sweep();
  await chain.restart(() => (clock.now = perth('09:40')));
  assert.equal(await health(chain), '503 unavailable');

  await chain.restart(undefined, { clockIsRight: true });
  await chain.restart();
  const [check] = (await day()).checks;
  assert.deepEqual([check.status, check.loggedAt, check.receivedAt], ['done', perth('09:30'), clock.now]);
  assert.deepEqual(
    (await setAside()).map(({ reason, sent }) => [reason, sent.valueC]),
    [['wrong_clock', 9]],
  );
  const [{ today }] = await succeeded(office('GET', '/admin/stores'));
  assert.deepEqual([today.done, today.outOfRange, today.setAside], [1, 1, 1]);
  assert.equal(verdictOf(await tablet('PUT', laterSlot, unsafe)), '422 wrong_clock set aside');

  clock.now = perth('09:30', later);
  assert.deepEqual((await day(later)).checks, []);
  assert.equal((await succeeded(tablet('PUT', laterSlot, readingAt(clock.now)))).valueC, 4);
  const [{ today: then }] = await succeeded(office('GET', '/admin/stores'));
  assert.deepEqual([then.done, then.outOfRange, then.setAside], [1, 0, 0]);
});

test('with --clock-is-right, a visit gets its tablet’s time back or else now, and its card is judged again', async (t) => {
  const { chain, clock, tablet, day } = await startTestStore(t);
  clock.now += 30 * DAY;
  const card = { cardExpiry: MONDAY };
  const corrected = await succeeded(
    tablet('POST', '/visits', visitAt(perth('09:30'), {}, card), { 'X-Device-Time': perth('09:30') }),
  );
  await tablet(
    'PATCH',
    `/visits/${corrected.id}/checkout`,
    { outAt: perth('09:35') },
    { 'X-Device-Time': perth('09:35') },
  );
  await tablet('POST', '/visits', visitAt(clock.now, {}, card));
  assert.deepEqual([corrected.inAt, corrected.cardExpired], [clock.now, true]);

  await chain.restart(() => (clock.now = perth('09:50')), { clockIsRight: true });
  assert.deepEqual(
    (await day()).visits.map((visit) => [visit.name, visit.inAt, visit.outAt, visit.receivedAt, visit.cardExpired]),
    [
      ['Priya Raman', perth('09:30'), perth('09:35'), clock.now, false],
      ['Priya Raman', clock.now, null, clock.now, false],
    ],
  );
});

test('with --clock-is-right, a store that was made in the future starts now', async (t) => {
  const { chain, clock } = await startTestStore(t);
  clock.now += 30 * DAY;
  const { store, token } = await chain.createStore();
  await chain.createUnit(store.id, { checkTimes: ['08:00', '11:00'] });
  clock.now = perth('09:40');
  assert.equal(await health(chain), '503 unavailable');

  await chain.restart(undefined, { clockIsRight: true });
  assert.equal((await succeeded(chain.call('GET', '/store', { token }))).createdAt, perth('09:40'));
  clock.now = perth('12:00');
  await chain.sweep();
  const checks = await succeeded(chain.call('GET', `/checks?date=${MONDAY}`, { token }));
  assert.deepEqual(
    checks.map(({ checkTime }) => checkTime),
    ['11:00'],
  );
});

test('--clock-is-right changes nothing where the clock agrees with the records', async (t) => {
  const { chain, clock, tablet, slotPath } = await startTestStore(t);
  await tablet('PUT', slotPath, readingAt(clock.now + 4 * MINUTE));
  await chain.restart(() => (clock.now -= 4 * MINUTE));
  const rows = await everyRowOf(chain);
  await chain.restart(undefined, { clockIsRight: true });
  assert.deepEqual(await everyRowOf(chain), rows);
});

test(
  'a server learns within seconds what another has written ahead of it, and of the repair',
  { skip: !POSTGRES_URL },
  async (t) => {
    const shared = await freshDatabase();
    const { chain, clock, token } = await startTestStore(t, { databaseUrl: shared.url });
    let error = DAY;
    const fast = await startChain({ now: () => clock.now + error, databaseUrl: shared.url });
    t.after(() => fast.close().then(shared.drop));
    assert.equal(await health(chain), '200');
    await succeeded(fast.call('POST', '/visits', { token, body: visitAt(clock.now) }));
    clock.now += 5 * SECOND;
    assert.equal(await health(chain), '503 unavailable');

    await fast.restart(() => (error = 0), { clockIsRight: true });
    clock.now += 5 * SECOND;
    assert.equal(await health(chain), '200');
  },
);
