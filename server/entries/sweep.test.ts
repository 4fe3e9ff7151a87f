import assert from 'node:assert/strict';
import { test } from 'node:test';
import { datesFrom } from '@storelog/domain/calendar';
import { DAY } from '@storelog/domain/time';
import { TIMETABLE } from '../clock/Jobs';
import { eventually, MONDAY, startTestStore, perth, readingAt, verdictOf, visitAt } from '../testing/testStore';

test('the sweep marks a slot missed when its window ends, and leaves a done one alone', async (t) => {
  const { chain, store, tablet, slotPath, clock, day } = await startTestStore(t);
  const freezer = await chain.createUnit(store.id, { name: 'Freezer' });
  const { body: done } = await tablet('PUT', slotPath, readingAt(clock.now));
  clock.now = perth('10:00') - 1;
  await chain.sweep();
  assert.deepEqual((await day()).checks, [done]);

  clock.now = perth('10:00');
  await Promise.all([chain.sweep(), chain.sweep()]);
  const { checks } = await day();
  const missed = checks.find((check) => check.unitId === freezer.id);
  assert.deepEqual([missed.status, missed.deviceId, missed.receivedAt], ['missed', 'server', clock.now]);
  assert.deepEqual(
    checks.filter((check) => check !== missed),
    [done],
  );
});

test('a server that was down for two months catches up when it starts', async (t) => {
  const { chain, store, clock, day } = await startTestStore(t);
  const hourly = Array.from({ length: 24 }, (_, hour) => `${hour}:00`);
  for (let n = 0; n < 25; n++) await chain.createUnit(store.id, { name: `Fridge ${n}`, checkTimes: hourly });
  await chain.restart(() => (clock.now = perth('00:30', '2026-12-27')));
  for (const date of datesFrom('2026-10-27', '2026-12-26')) {
    const { checks, cleaning } = await day(date);
    assert.deepEqual([date, checks.length, cleaning.length], [date, 25 * 24 + 1, 1]);
  }
});

test('every store is swept once, however many there are and however many ask at once', async (t) => {
  const { chain, office, store, clock } = await startTestStore(t);
  const copy = {
    name: 'Copy',
    timeZone: store.timeZone,
    notifyEmail: 'a@example.com',
    password: '12345678',
    copyFrom: store.id,
  };
  await Promise.all(Array.from({ length: 105 }, () => office('POST', '/admin/stores', copy)));
  clock.now = perth('10:00');
  const reads = Array.from({ length: 5 }, () => office('GET', `/admin/summary?from=${MONDAY}&to=${MONDAY}`));
  await chain.sweep();
  assert.deepEqual((await Promise.all(reads)).map(verdictOf), Array(5).fill('200'));
  const { body: stores } = await office('GET', '/admin/stores');
  assert.deepEqual(
    stores.map(({ today }) => today.missed),
    Array(106).fill(1),
  );
});

test('a closed store owes nothing, and reopening it adds nothing from the past', async (t) => {
  const { chain, office, store, clock, day } = await startTestStore(t);
  await office('PATCH', `/admin/stores/${store.id}`, { active: false });
  clock.now = perth('09:30', '2026-10-28');
  await office('PATCH', `/admin/stores/${store.id}`, { active: true });
  clock.now = perth('12:00', '2026-10-29');
  await chain.sweep();
  const days = await Promise.all(datesFrom(MONDAY, '2026-10-29').map(day));
  assert.deepEqual(
    days.map(({ checks, cleaning }) => [checks.length, cleaning.length]),
    [
      [1, 0],
      [0, 0],
      [0, 1],
      [1, 0],
    ],
  );
});

test('an edit at midday changes only the slots that come after it', async (t) => {
  const { chain, office, unit, clock, day } = await startTestStore(t);
  clock.now = perth('12:00');
  await office('PATCH', `/admin/units/${unit.id}`, { checkTimes: ['10:00', '15:00'], name: 'Milk fridge' });
  clock.now = perth('23:00');
  await chain.sweep();
  assert.deepEqual(
    (await day()).checks.map((check) => [check.checkTime, check.unitName]),
    [
      ['09:00', 'Dairy fridge'],
      ['15:00', 'Milk fridge'],
    ],
  );
});

test("a unit made after the server's clock stepped back is still swept", async (t) => {
  const { chain, store, clock, day } = await startTestStore(t);
  clock.now = perth('18:00');
  await chain.sweep();
  clock.now = perth('11:00');
  await chain.createUnit(store.id, { name: 'Freezer', checkTimes: ['12:00'] });
  clock.now = perth('13:00');
  await chain.sweep();
  assert.deepEqual((await day()).checks.map((check) => check.checkTime).sort(), ['09:00', '12:00']);
});

test('the sweep and the mail retries run by themselves', async (t) => {
  const { clock, day, chain, tablet } = await startTestStore(t, {
    timetable: { sweep: 100, ended: 100, mail: 100, lock: 100, urgent: 100 },
  });
  chain.mail.refuse();
  await tablet('POST', '/visits', visitAt(clock.now));
  await eventually('the email has failed', async () => (await day()).visits[0].emailStatus === 'failed');
  chain.mail.accept();
  clock.now = perth('10:00');
  await eventually(
    'both jobs have run',
    async () => chain.mail.ofKind('visit').length > 0 && (await day()).checks.length > 0,
  );
  assert.deepEqual([(await day()).checks[0].status, chain.mail.ofKind('visit').length], ['missed', 1]);
});

test('a miss is marked as its window ends, before the next full sweep and with nobody asking', async (t) => {
  const { clock, day, chain } = await startTestStore(t, { timetable: { ...TIMETABLE, sweep: 7 * DAY, ended: 50 } });
  await chain.sweep();
  clock.now = perth('10:00');
  await eventually('it is marked', async () => (await day()).checks[0]?.status === 'missed');
});
