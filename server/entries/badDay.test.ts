import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED } from '@storelog/domain/testing/samples';
import { completionAt, MONDAY, perth, readingAt, startTestStore, verdictOf } from '../testing/testStore';

const TUESDAY = '2026-10-27';
const entryAt = (at, kind, fields) => ({
  kind,
  submissionId: randomUUID(),
  deviceId: 'tablet',
  staffName: 'Lee',
  at,
  ...fields,
});

async function exported({ office, store }, name) {
  return (await office('GET', `/admin/export/${name}.csv?storeId=${store.id}&from=${MONDAY}&to=${MONDAY}`)).body;
}

test('a check takes a value or a No reading, and not both or neither', async (t) => {
  const fremantle = await startTestStore(t);
  const { tablet, slotPath, clock } = fremantle;
  for (const fields of [
    { noReading: 'defrost' },
    { valueC: null },
    { valueC: undefined },
    { valueC: null, noReading: 'lunch' },
  ]) {
    assert.equal(verdictOf(await tablet('PUT', slotPath, readingAt(clock.now, fields))), '400 invalid');
  }
  const { body } = await tablet('PUT', slotPath, readingAt(clock.now, { valueC: undefined, noReading: 'defrost' }));
  assert.deepEqual([body.status, body.valueC, body.noReading], ['done', null, 'defrost']);
  assert.match(await exported(fremantle, 'checks'), /,Done,,,,Ann,.*,Defrosting,/);
});

test('a correction changes the record once, and both files keep the first value', async (t) => {
  const fremantle = await startTestStore(t);
  const { tablet, slotPath, clock, day } = fremantle;
  const first = readingAt(clock.now, { valueC: 45, correctiveAction: 'Told the manager' });
  await tablet('PUT', slotPath, first);
  const correction = entryAt(clock.now, 'correction', {
    of: first.submissionId,
    valueC: 4.5,
    reason: '=Missed the point',
  });
  for (let sends = 0; sends < 2; sends++) assert.equal(verdictOf(await tablet('POST', '/entries', correction)), '200');
  const [check] = (await day()).checks;
  assert.deepEqual([check.valueC, check.outOfRange, check.corrections.length], [4.5, false, 1]);
  assert.match(
    await exported(fremantle, 'checks'),
    /,4\.5,No,.*,45,To 4\.5 °C by Lee at 2026-10-26 09:30: =Missed the point,/,
  );
  assert.match(await exported(fremantle, 'entries'), /,45,Yes,[^]*,4\.5,No,.*,Correction,,'=Missed the point,/);
});

test("an entry that names one the store does not have is set aside, and another store's is not touched", async (t) => {
  const { chain, tablet, slotPath, clock, day } = await startTestStore(t);
  const first = readingAt(clock.now);
  await tablet('PUT', slotPath, first);
  const { token } = await chain.createStore({ name: 'Broome' });
  const body = entryAt(clock.now, 'correction', { of: first.submissionId, valueC: 3, reason: 'Misread' });
  const answer = await chain.call('POST', '/entries?with=story', { token, body });
  assert.deepEqual(
    [verdictOf(answer), answer.body.story.length, (await day()).checks[0].valueC],
    ['404 not_found set aside', 1, 4],
  );
});

test('an extra reading from a reset clock is taken as now', async (t) => {
  const { tablet, unit, clock } = await startTestStore(t);
  const { body } = await tablet(
    'POST',
    '/entries',
    entryAt(Date.UTC(2020, 0), 'extra', { unitId: unit.id, valueC: 4 }),
  );
  assert.deepEqual([body.at, body.localDate], [clock.now, MONDAY]);
});

test('a task that was undone is missed, with the reason, though the undo arrives after the sweep and the task is resent', async (t) => {
  const fremantle = await startTestStore(t);
  const { chain, tablet, task, cleaningPath, clock, day } = fremantle;
  const done = completionAt(clock.now);
  await tablet('PUT', cleaningPath, done);
  clock.now = perth('08:00', TUESDAY);
  await chain.sweep();
  await tablet('POST', '/entries', entryAt(perth('09:31'), 'undo', { of: done.submissionId }));
  await tablet(
    'POST',
    '/entries',
    entryAt(perth('20:00'), 'could_not_do', { recordId: `${task.id}_${MONDAY}`, reason: 'No hot water' }),
  );
  assert.equal(verdictOf(await tablet('PUT', cleaningPath, done)), '200');
  const [record] = (await day()).cleaning;
  assert.deepEqual([record.status, record.doneBy, record.reason], ['missed', null, 'No hot water']);
  assert.match(await exported(fremantle, 'cleaning'), /,Missed,.*,No hot water,/);
});

test('no series of entries hides an unsafe value from head office, or clears a true miss', async (t) => {
  const fremantle = await startTestStore(t);
  const { chain, store, tablet, office, clock } = fremantle;
  const anyEntry = fc.record({
    kind: fc.constantFrom(
      'reading',
      'reading',
      'extra',
      'correction',
      'correction',
      'cleaning',
      'undo',
      'could_not_do',
    ),
    at: fc.constantFrom(perth('09:35'), perth('09:50'), perth('11:00'), perth('07:00', TUESDAY)),
    measure: fc.constantFrom(4, 4, 9, 9, 'defrost', 'not_in_use', 'out_of_order'),
    correctiveAction: fc.constantFrom(null, 'Moved the stock', 'Moved the stock'),
    of: fc.nat(3),
  });
  const cases = [];
  for (const [number, series] of fc
    .sample(fc.array(anyEntry, { minLength: 1, maxLength: 7 }), { ...SEEDED, numRuns: 120 })
    .entries()) {
    const [unit, task] = await Promise.all(
      [chain.createUnit, chain.createTask].map((create) => create(store.id, { name: `Case ${number}` })),
    );
    const ids = { unitId: unit.id, slotId: `${unit.id}_${MONDAY}_0900`, recordId: `${task.id}_${MONDAY}` };
    const entries = series.map(({ kind, at, measure, correctiveAction, of }, index) => {
      // Each unsafe value is its case's only one, so that it can be told from the others.
      const valueC = measure === 9 ? 9 + index : 4;
      const measured = typeof measure === 'string' && kind !== 'correction' ? { noReading: measure } : { valueC };
      return entryAt(at, kind, {
        ...ids,
        ...measured,
        correctiveAction,
        reason: 'Why',
        submissionId: `${number}-${index}`,
        of: `${number}-${of}`,
      });
    });
    cases.push({ ...ids, entries });
  }
  clock.now = perth('08:00', TUESDAY);
  const send = (from, to) =>
    Promise.all(
      cases.map(async ({ entries }) => {
        for (const entry of entries.slice(from, to))
          assert.match(verdictOf(await tablet('POST', '/entries', entry)), /^200|set aside$/);
      }),
    );
  await send(0, 2);
  await chain.sweep();
  await send(2, Infinity);

  const read = async (path) => (await office('GET', `${path}&storeId=${store.id}`)).body;
  const listed = [...(await read(`/entries?date=${MONDAY}`)), ...(await read(`/entries?date=${TUESDAY}`))];
  const file = (await read(`/admin/export/entries.csv?from=${MONDAY}&to=${TUESDAY}`)).split('\r\n');
  const { checks, cleaning } = await read(`/day?date=${MONDAY}`);
  const seen = { corrected: 0, undone: 0 };
  for (const { slotId, recordId, entries } of cases) {
    for (const { kind, submissionId, valueC } of entries) {
      const copies = listed.filter((entry) => entry.submissionId === submissionId);
      assert.equal(copies.length, 1);
      if (!['reading', 'extra', 'correction'].includes(kind) || !(valueC > 5)) continue;
      assert.deepEqual([copies[0].valueC, copies[0].outOfRange], [valueC, copies[0].unit !== undefined]);
      assert.ok(file.some((line) => line.includes(`,${valueC},`) && line.includes(`,${submissionId},`)));
    }

    const first = entries.find(
      ({ kind, at, valueC, noReading, correctiveAction }) =>
        kind === 'reading' &&
        at < perth('10:00') &&
        (correctiveAction || !(valueC > 5 || noReading === 'out_of_order')),
    );
    const check = checks.find(({ id }) => id === slotId);
    assert.deepEqual([check.status, check.submissionId], first ? ['done', first.submissionId] : ['missed', null]);
    assert.equal(
      check.corrections[0]?.fromC ?? check.valueC,
      first?.valueC ?? null,
      'the first value stays in the record',
    );

    const onMonday = entries.filter(({ at }) => at < perth('00:00', TUESDAY));
    const isUndone = (done) =>
      onMonday.slice(onMonday.indexOf(done)).some(({ kind, of }) => kind === 'undo' && of === done.submissionId);
    const dones = onMonday.filter(({ kind }) => kind === 'cleaning');
    assert.equal(cleaning.find(({ id }) => id === recordId).status, dones.every(isUndone) ? 'missed' : 'done');
    seen.corrected += check.corrections.length;
    seen.undone += dones.filter(isUndone).length;
  }
  assert.ok(seen.corrected > 0 && seen.undone > 0, JSON.stringify(seen));
});
