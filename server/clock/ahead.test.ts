import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '@storelog/domain/time';
import { succeeded } from '../testing/client';
import { eventually, MISSED, MONDAY, perth, readingAt, startTestStore, verdictOf, visitAt } from '../testing/testStore';
import type { TestStore } from '../testing/testStore';
import { rewind } from './rewind';

const queriesOf = ({ chain }: TestStore) => chain.server().context.database.queries;

async function logOf(fremantle: TestStore) {
  const rows = await queriesOf(fremantle).selectFrom('entries').select('record').orderBy('arrival').execute();
  return rows.map(({ record }) => JSON.parse(record));
}

async function sweepAt({ chain, clock }: TestStore, instant: number) {
  clock.now = instant;
  await chain.sweep();
}

for (const how of ['at a restart', 'while the server runs']) {
  test(`a clock that is put right ${how} takes back the misses that it wrote, and their counts`, async (t) => {
    const fremantle = await startTestStore(t);
    const { chain, clock, tablet, slotPath, day } = fremantle;
    await sweepAt(fremantle, clock.now + 70 * DAY);
    assert.equal((await logOf(fremantle)).length, 140);

    const putRight = () => (clock.now = perth('09:40'));
    await (how === 'at a restart' ? chain.restart(putRight) : putRight());
    await eventually('the marks have gone', async () => (await day()).checks.length === 0);
    assert.equal((await succeeded(tablet('PUT', slotPath, readingAt(clock.now)))).wasMissed, false);
    await chain.sweep();
    assert.equal((await logOf(fremantle)).length, 1);
    assert.deepEqual(await queriesOf(fremantle).selectFrom('pages').selectAll().where('missed', '<>', 0).execute(), []);

    await sweepAt(fremantle, perth('10:00', '2026-10-27'));
    assert.deepEqual(
      [(await day('2026-10-27')).checks[0].status, (await day()).cleaning[0].status],
      ['missed', 'missed'],
    );
  });
}

test('a miss that was real stays, dated no later than now, and tablets are told of the change', async (t) => {
  const fremantle = await startTestStore(t);
  const { tablet } = fremantle;
  await sweepAt(fremantle, perth('11:00', '2026-11-30'));
  const before = await succeeded(tablet('GET', '/stamps'));
  const now = perth('09:59', '2026-11-29');
  await sweepAt(fremantle, now);

  const marks = await logOf(fremantle);
  assert.deepEqual([marks.length, new Set(marks.map(({ receivedAt }) => receivedAt))], [2 * 34, new Set([now])]);
  const after = await succeeded(tablet('GET', '/stamps'));
  assert.notEqual(after.pages['2026-11-29'], before.pages['2026-11-29']);
});

test("a tablet's missed mark is void too, and a week's", async (t) => {
  const fremantle = await startTestStore(t);
  const { chain, clock, store, tablet, slotPath } = fremantle;
  const weekly = await chain.createTask(store.id, { name: 'Drains', frequency: 'weekly', weekday: 1 });
  clock.now += 8 * DAY;
  for (const path of [slotPath, `/cleaning/${weekly.id}_2026-W44`]) await succeeded(tablet('PUT', path, MISSED));
  await chain.restart(() => (clock.now = perth('09:40')));
  assert.deepEqual(await logOf(fremantle), []);
});

test('a rewind that a stop cuts short is finished at the next start', async (t) => {
  const fremantle = await startTestStore(t);
  const { chain, clock } = fremantle;
  await sweepAt(fremantle, clock.now + 3 * DAY);
  await rewind(chain.server().context, clock.now, perth('09:40'), AbortSignal.abort());
  assert.equal((await logOf(fremantle)).length, 6);
  await chain.restart(() => (clock.now = perth('09:41')));
  assert.deepEqual(await logOf(fremantle), []);
});

test('an edit dated in the future counts from when the clock is put right', async (t) => {
  const fremantle = await startTestStore(t);
  const { chain, clock, office, tablet, store, unit, task, day } = fremantle;
  clock.now += 365 * DAY;
  await succeeded(office('PATCH', `/admin/units/${unit.id}`, { checkTimes: ['11:00', '15:00'] }));
  await succeeded(office('PATCH', `/admin/tasks/${task.id}`, { archived: true }));
  await chain.createUnit(store.id, { name: 'Freezer', checkTimes: ['10:00', '16:00'] });
  await chain.restart(() => (clock.now = perth('12:00')));

  const [edited] = await succeeded(tablet('GET', '/units'));
  assert.equal(edited.history[1].from, perth('12:00'));
  await sweepAt(fremantle, perth('00:00', '2026-10-27'));
  const { checks, cleaning } = await day();
  assert.deepEqual([checks.map(({ checkTime }) => checkTime).sort(), cleaning], [['09:00', '15:00', '16:00'], []]);
});

test('neither a pause for wrong passwords nor a tablet’s last call stays in the future', async (t) => {
  const { chain, clock, office, tablet, store, password } = await startTestStore(t);
  const signIn = (password: string) => chain.call('POST', '/auth/login', { body: { login: store.id, password } });
  clock.now += 365 * DAY;
  await tablet('GET', '/store');
  for (let guess = 0; guess < 10; guess++) await signIn('wrong password');
  clock.now = perth('09:40');
  assert.equal((await signIn(password)).headers['retry-after'], '900');
  assert.equal((await succeeded(office('GET', '/admin/stores')))[0].lastSeenAt, clock.now);
  clock.now += 15 * MINUTE;
  assert.equal(verdictOf(await signIn(password)), '200');
});

for (const [days, fate] of [
  [1, 'put off'],
  [10, 'gave up'],
] as const) {
  test(`an email that a fast clock ${fate} is sent once the clock is right`, async (t) => {
    const fremantle = await startTestStore(t);
    const { chain, clock, tablet, day } = fremantle;
    chain.mail.refuse();
    await tablet('POST', '/visits', visitAt(clock.now));
    await chain.sendMail();
    await sweepAt(fremantle, clock.now + days * DAY);
    await chain.sendMail();
    chain.mail.accept();
    await sweepAt(fremantle, perth('09:40'));
    await chain.server().outbox.deliver();
    assert.deepEqual([(await day()).visits[0].emailStatus, chain.mail.ofKind('visit').length], ['sent', 1]);
  });
}

test('timed jobs run on after the clock has gone forward and back, with no request to prompt them', async (t) => {
  const fremantle = await startTestStore(t, { timetable: { sweep: 50, ended: 50, mail: 50, lock: 50, urgent: 50 } });
  for (const [now, marks] of [
    [perth('09:30', '2026-11-05'), 20],
    [perth('09:40'), 0],
    [perth('10:00', MONDAY), 1],
  ]) {
    fremantle.clock.now = now;
    await eventually(`there are ${marks} marks`, async () => (await logOf(fremantle)).length === marks);
  }
});

test('every store is rewound, however many there are', async (t) => {
  const fremantle = await startTestStore(t);
  const { office, store, clock } = fremantle;
  const copy = { name: 'Copy', timeZone: store.timeZone, notifyEmail: 'a@example.com', password: '12345678' };
  await Promise.all(Array.from({ length: 51 }, () => office('POST', '/admin/stores', { ...copy, copyFrom: store.id })));
  await sweepAt(fremantle, clock.now + 2 * DAY);
  await sweepAt(fremantle, perth('09:40'));
  assert.deepEqual(await logOf(fremantle), []);
  await sweepAt(fremantle, perth('10:00'));
  assert.equal((await logOf(fremantle)).length, 52);
});
