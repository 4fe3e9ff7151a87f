import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { parse, type HTMLElement } from 'node-html-parser';
import { succeeded } from '../../testing/client';
import {
  MONDAY,
  perth,
  PRIVATE_PART,
  startTestStore,
  verdictOf,
  visitAt,
  type TestStore,
} from '../../testing/testStore';
import { initialsOf } from './initials';

const TUESDAY = '2026-10-27';

async function reportOf({ tablet }: TestStore, from = MONDAY, to = from) {
  return parse(await succeeded(tablet('GET', `/report?from=${from}&to=${to}`)));
}

function texts(within: HTMLElement, selector: string) {
  return within.querySelectorAll(selector).map(({ text }) => text.replace(/\s+/g, ' ').trim());
}

/** Gives a way to send an entry, which arrives at its own time unless the clock is already past it. */
function senderFor({ tablet, clock }: TestStore) {
  return async (at: number, staffName: string, entry: object) => {
    clock.now = Math.max(clock.now, at);
    const submissionId = randomUUID();
    await tablet('POST', '/entries', { submissionId, deviceId: 'tablet', staffName, at, ...entry });
    return submissionId;
  };
}

function check({ id }: { id: string }, valueC: number, correctiveAction?: string, date = MONDAY) {
  return { kind: 'reading', slotId: `${id}_${date}_0900`, valueC, correctiveAction };
}

test('an unsafe reading is told with its action, its rechecks and every review', async (t) => {
  const fremantle = await startTestStore(t);
  const { unit, office } = fremantle;
  const send = senderFor(fremantle);
  const review = (note: string) =>
    succeeded(office('POST', '/admin/reviews', { ids: [`unsafe.${unit.id}.${MONDAY}`], note }));
  await send(perth('09:31'), 'Mai', check(unit, 9.1, 'Closed the door'));
  await review('Rang the store');
  await send(perth('10:05'), 'Mai', { kind: 'extra', unitId: unit.id, valueC: 11.4, correctiveAction: 'Moved stock' });
  assert.deepEqual(texts(await reportOf(fremantle), '[data-kind=unsafe] td:last-child p'), [
    'Rang the store admin@example.com, 26 Oct 2026, 09:31',
    'More came since. Not reviewed yet.',
  ]);

  await review('Mechanic booked');
  await send(perth('09:10', TUESDAY), 'Tom', check(unit, 3, undefined, TUESDAY));
  const report = await reportOf(fremantle);
  assert.deepEqual(texts(report, '[data-kind=unsafe] p'), [
    '09:31 ▲9.1 °C · 09:00 check · Mai Action: Closed the door',
    '10:05 ▲11.4 °C · recheck · Mai Action: Moved stock',
    'Back in range: 27 Oct 2026, 09:10 · 3.0 °C · Tom',
    'Rang the store admin@example.com, 26 Oct 2026, 09:31',
    'Mechanic booked admin@example.com, 26 Oct 2026, 10:05',
  ]);
  assert.deepEqual(texts(report, '#temperatures td p'), ['▲9.1 09:31 Mai', '▲11.4 10:05 Mai']);
  assert.ok(report.querySelector('#temperatures svg path.unsafe'));
});

test('a recheck after midnight is called one, also on the first date of a report', async (t) => {
  const fremantle = await startTestStore(t);
  const send = senderFor(fremantle);
  const extra = { kind: 'extra', unitId: fremantle.unit.id };
  await send(perth('23:40'), 'Mai', { ...extra, valueC: 9.1, correctiveAction: 'Closed the door' });
  await send(perth('00:10', TUESDAY), 'Tom', { ...extra, valueC: 7, correctiveAction: 'Moved stock' });
  await send(perth('00:40', TUESDAY), 'Tom', { ...extra, valueC: 4 });
  await send(perth('01:10', TUESDAY), 'Tom', { ...extra, valueC: 3 });
  for (const from of [MONDAY, TUESDAY]) {
    assert.deepEqual(texts(await reportOf(fremantle, from, TUESDAY), `[data-date="${TUESDAY}"] [data-entry]`), [
      '00:10 ▲7.0 °C · recheck · Tom Action: Moved stock',
      '00:40 4.0 °C · recheck · Tom',
    ]);
  }
});

test('no line can break between a figure and its °C', async (t) => {
  const fremantle = await startTestStore(t);
  await senderFor(fremantle)(perth('09:31'), 'Mai', check(fremantle.unit, 9.1, 'Closed the door'));
  const { text } = await reportOf(fremantle);
  assert.match(text, /0 to 5\u00a0°C/);
  assert.doesNotMatch(text, / °C/);
});

test('a correction keeps the first value in sight, and a set-aside reading is shown and counted', async (t) => {
  const fremantle = await startTestStore(t);
  const send = senderFor(fremantle);
  const of = await send(perth('09:31'), 'Mai', check(fremantle.unit, 45, 'Told the manager'));
  await send(perth('09:33'), 'Lee', check(fremantle.unit, -2, 'Turned it up'));
  await send(perth('09:40'), 'Tom', { kind: 'correction', of, valueC: 4.5, reason: 'Typing mistake' });
  await send(perth('09:45'), 'Lee', { kind: 'extra', unitId: 'gone', valueC: 2 });
  const report = await reportOf(fremantle);
  assert.deepEqual(texts(report, '[data-check="09:00"] p'), ['45.0 4.5 09:31 Mai']);
  assert.deepEqual(texts(report, '[data-check="09:00"] s'), ['45.0']);
  assert.deepEqual(texts(report, '[data-check=other] p'), ['▼−2.0 09:33 Lee set aside']);
  assert.deepEqual(texts(report, '#exceptions [data-entry]'), [
    '09:31 45.0 °C · 09:00 check · Mai Action: Told the manager',
    '09:33 ▼−2.0 °C · 09:00 check · Lee Action: Turned it up Set aside: It was already logged.',
    '09:40 4.5 °C · correction of the reading at 09:31 · Tom Reason: Typing mistake',
    '09:45 Unknown unit, extra reading (2.0 °C by Lee) Set aside: This store has no such unit, task or entry.',
  ]);
  const counts = ['done', 'outOfRange', 'corrected', 'setAside'];
  assert.deepEqual(
    counts.flatMap((count) => texts(report, `#summary [data-count=${count}]`)),
    ['1', '1', '1', '2'],
  );
});

test('it holds every miss up to now, until a reading that was taken in time arrives late and is marked so', async (t) => {
  const fremantle = await startTestStore(t);
  fremantle.clock.now = perth('09:59');
  assert.deepEqual(texts(await reportOf(fremantle), '#exceptions p'), ['There were none on these dates.']);
  fremantle.clock.now = perth('10:00');
  const missed = await reportOf(fremantle);
  assert.deepEqual(texts(missed, '#temperatures td p'), ['✕ Missed']);
  assert.deepEqual(texts(missed, '[data-kind=missed_checks] td'), [
    '1 check missed',
    '09:00: Dairy fridge',
    'Not reviewed yet.',
  ]);

  fremantle.clock.now = perth('08:00', TUESDAY);
  await senderFor(fremantle)(perth('09:20'), 'Mai', check(fremantle.unit, 3));
  const mended = await reportOf(fremantle);
  assert.deepEqual(texts(mended, '[data-kind=missed_checks]'), []);
  assert.deepEqual(texts(mended, '#temperatures td p'), ['3.0 09:20† Mai']);
  assert.deepEqual(texts(mended, '#arrivals td'), ['1 entry: sent over an hour later', '09:20', '27 Oct 2026, 08:00']);
});

test('a unit that was renamed, re-ranged and archived is judged as it was, and the changes are told', async (t) => {
  const fremantle = await startTestStore(t);
  const { unit, office, clock } = fremantle;
  const send = senderFor(fremantle);
  await send(perth('09:31'), 'Mai', check(unit, 4.5));
  clock.now = perth('08:00', TUESDAY);
  await succeeded(office('PATCH', `/admin/units/${unit.id}`, { name: 'Milk fridge', minC: 0, maxC: 4 }));
  await send(perth('09:10', TUESDAY), 'Mai', check(unit, 4.5, 'Turned it down', TUESDAY));
  await succeeded(office('PATCH', `/admin/units/${unit.id}`, { archived: true }));
  clock.now = perth('12:00', '2026-10-29');

  const report = await reportOf(fremantle, MONDAY, '2026-10-29');
  assert.deepEqual(texts(report, '#temperatures td p'), ['4.5 09:31 Mai', '▲4.5 09:10 Mai']);
  assert.deepEqual(texts(report, '#units tr[data-unit] > *').slice(0, 2), [
    'Milk fridge no longer in use',
    '0 to 5 °C, then 0 to 4 °C',
  ]);
  assert.deepEqual(texts(report, '#temperatures header p'), [
    '27 Oct 2026, 08:00: renamed from “Dairy fridge”, safe range set to 0 to 4 °C (was 0 to 5 °C). 27 Oct 2026, 09:10: archived.',
  ]);
  assert.deepEqual(texts(await reportOf(fremantle), '#temperatures h3'), ['Dairy fridge Fridge']);
  assert.deepEqual(texts(await reportOf(fremantle, '2026-10-28'), '#temperatures h3'), []);
});

test('cleaning shows who did each task, what was undone, and why one was missed', async (t) => {
  const fremantle = await startTestStore(t);
  const { task, chain, store, clock } = fremantle;
  const send = senderFor(fremantle);
  const weekly = await chain.createTask(store.id, { name: 'Filters', frequency: 'weekly', weekday: 1 });
  const daily = (date: string) => `${task.id}_${date}`;
  const of = await send(perth('11:00'), 'Lee', { kind: 'cleaning', recordId: daily(MONDAY) });
  await send(perth('11:05'), 'Lee', { kind: 'undo', of });
  await send(perth('12:00'), 'Tom', { kind: 'cleaning', recordId: daily(MONDAY) });
  await send(perth('08:00', TUESDAY), 'Lee', { kind: 'could_not_do', recordId: daily(TUESDAY), reason: 'No water' });
  await send(perth('08:30', TUESDAY), 'Mai', { kind: 'cleaning', recordId: `${weekly.id}_2026-W44` });
  clock.now = perth('08:00', '2026-10-28');

  const report = await reportOf(fremantle, MONDAY, '2026-11-03');
  assert.deepEqual(texts(report, '#cleaning [data-record]'), [
    '✓ 12:00 Tom',
    '✕ Missed',
    'Still to do',
    'Weekly: ✓ Tue 27 Oct 08:30 Mai',
  ]);
  assert.deepEqual(texts(report, '[data-kind$=cleaning] td:nth-child(3)'), [
    `${task.name}: 11:00 Done by Lee · 11:05 Undone by Lee · 12:00 Done by Tom`,
    `${task.name}: 08:00 Lee could not do it: No water`,
  ]);
  assert.deepEqual(texts(report, '#summary [data-count^=cleaning]'), ['2', '1']);
});

test('visitors have their public fields only, and an erased one has no name anywhere', async (t) => {
  const fremantle = await startTestStore(t);
  const { tablet, office, clock } = fremantle;
  const visit = visitAt(clock.now, {}, { cardExpiry: '2026-01-31' });
  await succeeded(tablet('POST', '/visits', visit));
  const ids = [`expired_card.${visit.public.id}`];
  await succeeded(office('POST', '/admin/reviews', { ids, note: 'Rang Priya' }));
  const before = await reportOf(fremantle);
  assert.deepEqual(texts(before, '#visitors td'), [
    'Priya Raman',
    'Sparks Electrical',
    'Contractor Card expired',
    '09:30',
    'Not checked out',
  ]);
  assert.match(texts(before, '[data-kind=expired_card]')[0], /Priya Raman.*Rang Priya/);
  for (const secret of [...Object.values(PRIVATE_PART), '2026-01-31']) assert.ok(!String(before).includes(secret));

  await succeeded(office('DELETE', `/admin/visits/${visit.public.id}/personal-data`));
  const after = await reportOf(fremantle);
  assert.equal(texts(after, '#visitors td')[0], 'Erased visitor');
  assert.doesNotMatch(String(after), /Priya|Sparks/);
});

test('whatever people typed stays text, and the file runs nothing and needs no other', async (t) => {
  const fremantle = await startTestStore(t);
  const { tablet, office, clock, store, unit, task } = fremantle;
  const typed = `"'></style><img src=x><!--gap-->&lt;\\`;
  for (const path of [`stores/${store.id}`, `units/${unit.id}`, `tasks/${task.id}`])
    await succeeded(office('PATCH', `/admin/${path}`, { name: typed }));
  const send = senderFor(fremantle);
  const of = await send(perth('09:31'), typed, check(unit, 9, typed));
  await send(perth('09:32'), typed, { kind: 'correction', of, valueC: 8, correctiveAction: typed, reason: typed });
  await send(perth('09:33'), typed, { kind: 'could_not_do', recordId: `${task.id}_${MONDAY}`, reason: typed });
  await succeeded(tablet('POST', '/visits', visitAt(clock.now, { name: typed, company: typed })));
  await succeeded(office('POST', '/admin/reviews', { ids: [`unsafe.${unit.id}.${MONDAY}`], note: typed }));

  const { body, headers } = await office('GET', `/report?storeId=${store.id}&from=${MONDAY}&to=${MONDAY}`);
  assert.equal(headers['content-type'], 'text/html; charset=utf-8');
  assert.equal(headers['cache-control'], 'no-store');
  assert.doesNotMatch(body, /<img|<script|<link|url\(|<!--|href="[^#]/);
  assert.equal(body.match(/<\/style>/g).length, 1);
  const report = parse(body);
  assert.equal(report.querySelector('h1')!.text, typed);
  assert.equal(report.querySelector('abbr')!.getAttribute('title'), typed);
  assert.equal(texts(report, '.review bdi')[0], typed);
  assert.match(report.querySelector('meta[http-equiv]')!.getAttribute('content')!, /^default-src 'none'/);
});

test('it takes up to 366 days, and says why it takes no more', async (t) => {
  const fremantle = await startTestStore(t);
  const year = await reportOf(fremantle, '2025-10-26', MONDAY);
  assert.match(texts(year, 'header .note')[0], /This store’s log begins on 26 Oct 2026\.$/);
  const refused = await fremantle.tablet('GET', `/report?from=2025-10-25&to=${MONDAY}`);
  assert.equal(verdictOf(refused), '400 invalid');
  assert.match(refused.body.error.message, /at most 366 days/);
});

test('long names get initials, in any script, that are nobody else’s', () => {
  const names = ['Mai', 'AP', 'Alexandria Papadopoulos', 'Anand Patel', 'Bartholomew', 'Иван Петров', '王美玲'];
  assert.deepEqual(Object.fromEntries(initialsOf(new Set(names))), {
    'Alexandria Papadopoulos': 'AP2',
    'Anand Patel': 'AP3',
    Bartholomew: 'Barth.',
    'Иван Петров': 'ИП',
  });
});
