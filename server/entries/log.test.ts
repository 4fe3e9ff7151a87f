import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { checksIn } from '@storelog/domain/entries/story';
import { SEEDED } from '@storelog/domain/testing/samples';
import { completionAt, MISSED, MONDAY, perth, readingAt, startTestStore, verdictOf } from '../testing/testStore';

test('every entry of a date is listed in order of arrival, each with why it was set aside', async (t) => {
  const { chain, store, tablet, slotPath, cleaningPath, clock } = await startTestStore(t);
  const weekly = await chain.createTask(store.id, { name: 'Filters', frequency: 'weekly', weekday: 5 });
  await tablet('PUT', slotPath, readingAt(clock.now, { valueC: 9 }));
  await tablet('PUT', `/cleaning/${weekly.id}_2026-W44`, completionAt(clock.now));
  await tablet('PUT', slotPath, readingAt(clock.now));
  await tablet('PUT', cleaningPath, completionAt(clock.now));
  await tablet('PUT', slotPath, readingAt(clock.now, { valueC: 8 }));
  const { body } = await tablet('GET', `/entries?date=${MONDAY}`);
  assert.deepEqual(
    body.map((entry) => [entry.kind, entry.valueC ?? entry.period, entry.staffName, entry.at, entry.setAside]),
    [
      ['reading', 9, 'Ann', clock.now, 'note_required'],
      ['cleaning', '2026-W44', 'Ann', clock.now, null],
      ['reading', 4, 'Ann', clock.now, null],
      ['cleaning', MONDAY, 'Ann', clock.now, null],
      ['reading', 8, 'Ann', clock.now, 'already_logged'],
    ],
  );
  assert.deepEqual((await tablet('GET', '/entries?date=2026-10-27')).body, []);
});

test('an entry is the same whichever route it comes by', async (t) => {
  const { tablet, unit, slotPath, clock } = await startTestStore(t);
  const reading = readingAt(clock.now);
  const entry = { ...reading, kind: 'reading', slotId: `${unit.id}_${MONDAY}_0900`, at: clock.now };
  const { body: logged } = await tablet('POST', '/entries', entry);
  assert.equal((await tablet('PUT', slotPath, reading)).body.submissionId, reading.submissionId);
  assert.deepEqual((await tablet('GET', `/entries?date=${MONDAY}`)).body, [logged]);
});

test('an entry about a unit that the store does not have is kept, in that store alone', async (t) => {
  const { chain, slotPath, clock, setAside } = await startTestStore(t);
  const { token } = await chain.createStore({ name: 'Broome' });
  const body = readingAt(clock.now);
  for (let sends = 0; sends < 2; sends++) {
    assert.equal(verdictOf(await chain.call('PUT', slotPath, { token, body })), '404 not_found set aside');
  }
  const { body: kept } = await chain.call('GET', `/entries?date=${MONDAY}`, { token });
  assert.deepEqual([kept.length, kept[0].valueC, kept[0].unit, await setAside()], [1, 4, undefined, []]);
});

test('an id that is used again for another check hides neither reading', async (t) => {
  const { chain, store, tablet, slotPath, clock, day } = await startTestStore(t);
  const freezer = await chain.createUnit(store.id, { name: 'Freezer' });
  const reading = readingAt(clock.now);
  for (const path of [slotPath, `/checks/${freezer.id}_${MONDAY}_0900`]) await tablet('PUT', path, reading);
  assert.equal((await day()).checks.length, 2);
});

test('a reading for a check that was moved meanwhile is the record of the moved check, once', async (t) => {
  const { chain, tablet, office, unit, clock, day } = await startTestStore(t);
  await office('PATCH', `/admin/units/${unit.id}`, { checkTimes: ['15:00'] });
  clock.now = perth('14:00');
  await office('PATCH', `/admin/units/${unit.id}`, { checkTimes: ['15:30'] });
  clock.now = perth('18:00');
  await chain.sweep();
  const reading = readingAt(perth('15:40'));
  for (const headers of [{}, { 'x-device-time': perth('12:00') }]) {
    const { body } = await tablet('PUT', `/checks/${unit.id}_${MONDAY}_1500`, reading, headers);
    assert.deepEqual([body.checkTime, body.status, body.wasMissed], ['15:30', 'done', true]);
  }
  assert.deepEqual(
    (await day()).checks.map(({ status }) => status),
    ['missed', 'done'],
  );
  assert.equal((await tablet('GET', `/entries?date=${MONDAY}`)).body.length, 1);
});

test('whatever arrives, and in whatever batches, the records and counts are what the log gives', async (t) => {
  const { chain, store, tablet, office, clock } = await startTestStore(t);
  const anyWrite = fc.oneof(
    { weight: 1, arbitrary: fc.constant(MISSED) },
    {
      weight: 5,
      arbitrary: fc.record({
        submissionId: fc.constantFrom('a', 'b', 'c', 'd'),
        valueC: fc.constantFrom(4, 9),
        correctiveAction: fc.constantFrom(null, 'Moved the stock'),
        loggedAt: fc.constantFrom(perth('09:30'), perth('10:20')),
      }),
    },
  );
  const series = fc.sample(fc.array(fc.array(anyWrite, { maxLength: 4 }), { maxLength: 3 }), {
    ...SEEDED,
    numRuns: 40,
  });
  const units = [];
  for (const [number] of series.entries()) units.push(await chain.createUnit(store.id, { name: `Fridge ${number}` }));
  clock.now = perth('10:30');
  for (const [number, batches] of series.entries()) {
    const send = (write) => tablet('PUT', `/checks/${units[number].id}_${MONDAY}_0900`, readingAt(0, write));
    for (const batch of batches) await Promise.all(batch.map(send));
  }
  await chain.sweep();

  const read = async (path) => (await tablet('GET', `/${path}=${MONDAY}`)).body;
  const [checks, entries, page] = await Promise.all(['checks?date', 'entries?date', 'log?period'].map(read));
  assert.deepEqual(new Map(checks.map((check) => [check.id, check])), checksIn(page.items));
  const sent = series.map((batches) => new Set(batches.flat().flatMap((write) => write.submissionId ?? [])).size);
  assert.equal(
    entries.length,
    sent.reduce((sum, size) => sum + size),
  );
  assert.deepEqual((await office('GET', '/admin/stores')).body[0].today, {
    date: MONDAY,
    noReading: 0,
    corrected: 0,
    done: entries.filter(({ setAside }) => !setAside).length,
    missed: checks.filter(({ status }) => status === 'missed').length,
    outOfRange: entries.filter(({ valueC }) => valueC === 9).length,
    setAside: entries.filter(({ setAside }) => setAside).length,
  });
});
