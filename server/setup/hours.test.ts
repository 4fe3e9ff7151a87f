import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'node-html-parser';
import { addDays, datesFrom } from '@storelog/domain/calendar';
import { addOpeningHours } from '../database/migrations/openingHours';
import { succeeded } from '../testing/client';
import { completionAt, MISSED, MONDAY, perth, readingAt, startTestStore, verdictOf } from '../testing/testStore';

const [, TUESDAY, WEDNESDAY, THURSDAY, , , SUNDAY, NEXT_MONDAY] = datesFrom(MONDAY, '2026-11-02');
const week = (hours) => Array(7).fill(hours);

async function start(t) {
  const fremantle = await startTestStore(t);
  const { office, store } = fremantle;
  return {
    ...fremantle,
    edit: (changes) => office('PATCH', `/admin/stores/${store.id}`, changes),
    score: async (from, to = from) => (await succeeded(office('GET', `/admin/summary?from=${from}&to=${to}`)))[0],
  };
}

test('hours are saved as typed, closed dates are replaced or amended, and a tablet is sent both', async (t) => {
  const { chain, edit, tablet } = await start(t);
  const { store } = await chain.createStore({ openingHours: week(['7am', '24:00']), closedDates: [SUNDAY, SUNDAY] });
  assert.deepEqual([store.openingHours, store.closedDates], [week(['07:00', '23:59']), [SUNDAY]]);

  await edit({ openingHours: week(['0700', '21.00']), closedDates: [THURSDAY, TUESDAY] });
  await edit({ addClosedDates: [WEDNESDAY], removeClosedDates: [THURSDAY, SUNDAY] });
  await edit({ name: 'Freo', addClosedDates: [WEDNESDAY] });
  const { openingHours, closedDates, history } = await succeeded(tablet('GET', '/store'));
  assert.deepEqual([openingHours, closedDates, history.length], [week(['07:00', '21:00']), [TUESDAY, WEDNESDAY], 3]);
  assert.equal((await succeeded(edit({ openingHours: null }))).history.at(-1).openingHours, undefined);
});

test('bad hours and too many dates are refused by name, and change nothing', async (t) => {
  const { edit, tablet } = await start(t);
  const year = datesFrom(TUESDAY, addDays(TUESDAY, 365));
  const before = await succeeded(edit({ closedDates: year }));
  for (const [changes, cause] of [
    [{ openingHours: week(['07:00', '01:00']) }, /past midnight/],
    [{ openingHours: week(['07:00', 'late']) }, /“late” is not a time/],
    [{ openingHours: week(['07:00']) }, /two times/],
    [{ openingHours: [['07:00', '21:00']] }, /seven days/],
    [{ closedDates: ['2027-02-30'] }, /real date/],
    [{ closedDates: [MONDAY, ...year] }, /at most 366/],
    [{ name: 'Freo', addClosedDates: [MONDAY] }, /at most 366/],
  ] as const) {
    const { status, body } = await edit(changes);
    assert.equal(status, 400);
    assert.match(body.error.message, cause);
  }
  const { zoneOffsets, ...after } = await succeeded(tablet('GET', '/store'));
  assert.deepEqual(after, before);
});

test('counts, Needs attention and the report agree on what a closed date and a late opening excuse', async (t) => {
  const { clock, edit, score, office, tablet } = await start(t);
  const lateOnWednesday = week(['07:00', '21:00']).with(2, ['10:00', '16:00']);
  await edit({ openingHours: lateOnWednesday, closedDates: [TUESDAY] });
  clock.now = perth('08:00', THURSDAY);

  const scores = [await score(MONDAY), await score(TUESDAY), await score(WEDNESDAY)];
  assert.deepEqual(
    scores.map(({ missed, cleaningMissed, closed }) => [missed, cleaningMissed, closed]),
    [
      [1, 1, false],
      [0, 0, true],
      [0, 1, false],
    ],
  );
  const { items } = await succeeded(office('GET', '/admin/attention'));
  assert.deepEqual(items.map(({ date, kind }) => `${date} ${kind}`).sort(), [
    `${MONDAY} missed_checks`,
    `${MONDAY} missed_cleaning`,
    `${WEDNESDAY} missed_cleaning`,
  ]);

  const report = parse(await succeeded(tablet('GET', `/report?from=${MONDAY}&to=${WEDNESDAY}`)));
  const texts = (selector) => report.querySelectorAll(selector).map(({ text }) => text.replace(/\s+/g, ' ').trim());
  assert.deepEqual(texts('[data-check] td').filter(Boolean), ['✕ Missed', 'Closed', 'Closed']);
  assert.deepEqual(texts('#cleaning tr:not(.days) td').filter(Boolean), ['✕ Missed', 'Closed', '✕ Missed']);
  assert.deepEqual(texts('#hours'), [
    'Opening hours. Always open. From 26 Oct 2026, 09:30: Mon–Tue 07:00 to 21:00, Wed 10:00 to 16:00, Thu–Sun 07:00 to 21:00. Closed: 27 Oct 2026.',
  ]);
});

test('a tablet that knows nothing of the hours has its reading kept, its cleaning recorded and its misses refused', async (t) => {
  const { clock, edit, score, tablet, unit, task, slotPath, setAside } = await start(t);
  await edit({ closedDates: [MONDAY, TUESDAY] });
  assert.equal(verdictOf(await tablet('PUT', slotPath, readingAt(clock.now))), '200');

  clock.now = perth('09:10', TUESDAY);
  const unsafe = readingAt(clock.now, { valueC: 9, correctiveAction: 'Moved the stock' });
  const path = `/checks/${unit.id}_${TUESDAY}_0900`;
  assert.equal(verdictOf(await tablet('PUT', path, unsafe)), '422 not_scheduled set aside');
  assert.equal((await setAside(TUESDAY)).length, 1);
  assert.equal(verdictOf(await tablet('PUT', `/cleaning/${task.id}_${TUESDAY}`, completionAt(clock.now))), '200');

  clock.now = perth('08:00', WEDNESDAY);
  for (const ended of [path, `/cleaning/${task.id}_${MONDAY}`])
    assert.equal(verdictOf(await tablet('PUT', ended, MISSED)), '422 not_scheduled');
  const { done, missed, outOfRange, cleaningDone, cleaningMissed } = await score(MONDAY, TUESDAY);
  assert.deepEqual([done, missed, outOfRange, cleaningDone, cleaningMissed], [1, 0, 1, 1, 0]);
});

for (const [when, misses] of [
  ['before', 0],
  ['after', 2],
] as const) {
  test(`a store that was closed at 22:00 ${when} the upgrade misses ${misses} tasks`, async (t) => {
    const { chain, clock, edit, score, store, tablet, cleaningPath } = await start(t);
    const upgrade = () => addOpeningHours(chain.server().context.database.queries as never);
    await chain.createTask(store.id, { name: 'Filters', frequency: 'weekly', weekday: 1 });
    clock.now = perth('22:00');
    if (when === 'after') await upgrade();
    await edit({ active: false });
    if (when === 'before') await upgrade();
    await edit({ closedDates: [SUNDAY] });

    clock.now = perth('08:00', NEXT_MONDAY);
    await edit({ active: true });
    assert.equal(verdictOf(await tablet('PUT', cleaningPath, MISSED)), misses ? '200' : '422 not_scheduled');
    assert.equal((await score(MONDAY, SUNDAY)).cleaningMissed, misses);
    const report = parse(await succeeded(tablet('GET', `/report?from=${MONDAY}&to=${SUNDAY}`)));
    assert.equal(report.querySelectorAll('#cleaning td.missed').length, misses);
  });
}
