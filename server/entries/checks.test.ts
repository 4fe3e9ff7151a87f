import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE } from '@storelog/domain/time';
import { MISSED, MONDAY, startTestStore, perth, readingAt, verdictOf } from '../testing/testStore';

test('a reading is stored with what the server derives, whatever else the tablet sends', async (t) => {
  const { tablet, slotPath, unit, store, day } = await startTestStore(t);
  const reading = readingAt(perth('09:29'), { staffName: '  美玲 ', outOfRange: true, dueAt: 1, storeId: 'other' });
  const { status, body } = await tablet('PUT', slotPath, reading);
  assert.equal(status, 200);
  assert.deepEqual(body, {
    id: `${unit.id}_${MONDAY}_0900`,
    storeId: store.id,
    unitId: unit.id,
    unitName: 'Dairy fridge',
    unitType: 'fridge',
    localDate: MONDAY,
    checkTime: '09:00',
    dueAt: perth('09:00'),
    windowEndsAt: perth('10:00'),
    minC: 0,
    maxC: 5,
    status: 'done',
    submissionId: reading.submissionId,
    deviceId: 'tablet',
    valueC: 4,
    outOfRange: false,
    correctiveAction: null,
    staffName: '美玲',
    loggedAt: perth('09:29'),
    receivedAt: perth('09:30'),
    clockCorrectionMs: 0,
    noReading: null,
    corrections: [],
    wasMissed: false,
  });
  assert.deepEqual((await day()).checks, [body]);
  assert.deepEqual((await tablet('GET', `/checks?date=${MONDAY}`)).body, [body]);
});

test('a resend of a stored reading is answered with the record, whatever its clock says', async (t) => {
  const { tablet, slotPath, clock, setAside } = await startTestStore(t);
  const reading = readingAt(clock.now);
  const first = await tablet('PUT', slotPath, reading);
  clock.now += 5 * HOUR;
  const again = await tablet('PUT', slotPath, reading, { 'x-device-time': reading.loggedAt });
  assert.deepEqual([again.status, again.body], [200, first.body]);
  assert.deepEqual(await setAside(), []);
});

test("a second tablet's reading is refused by name and set aside once, even if it is also at fault", async (t) => {
  const { tablet, slotPath, clock, setAside, day } = await startTestStore(t);
  const { body: record } = await tablet('PUT', slotPath, readingAt(clock.now));
  const { status, ...second } = readingAt(clock.now, { staffName: 'Ben', valueC: 9.5 });
  for (let send = 0; send < 2; send++) {
    const answer = await tablet('PUT', slotPath, { status, ...second });
    assert.equal(answer.status, 409);
    assert.deepEqual(answer.body, {
      error: { code: 'already_logged', message: 'Already logged by Ann' },
      record,
      setAside: true,
    });
  }
  const [entry, ...others] = await setAside();
  assert.deepEqual(
    [entry.reason, entry.subject, entry.outOfRange, entry.sent],
    ['already_logged', 'Dairy fridge', true, second],
  );
  assert.deepEqual(others, []);
  assert.deepEqual((await day()).checks, [record]);
});

test('of readings that race for a slot, each sent twice, one is the record and the rest are set aside once', async (t) => {
  const { tablet, slotPath, clock, setAside, day } = await startTestStore(t);
  const readings = Array.from({ length: 15 }, () => readingAt(clock.now));
  const answers = await Promise.all([...readings, ...readings].map((reading) => tablet('PUT', slotPath, reading)));
  assert.equal(answers.filter((answer) => answer.status === 200).length, 2);
  const kept = [...(await day()).checks, ...(await setAside()).map((entry) => entry.sent)];
  assert.deepEqual(kept.map((one) => one.submissionId).sort(), readings.map((one) => one.submissionId).sort());
});

test('a reading taken offline replaces the missed record', async (t) => {
  const { tablet, slotPath, clock, chain, day } = await startTestStore(t);
  clock.now = perth('11:00');
  await chain.sweep();
  assert.equal((await day()).checks[0].status, 'missed');
  await tablet('PUT', slotPath, readingAt(perth('09:30')), { 'x-device-time': clock.now });
  const [{ status, wasMissed, loggedAt, receivedAt }] = (await day()).checks;
  assert.deepEqual([status, wasMissed, loggedAt, receivedAt], ['done', true, perth('09:30'), perth('11:00')]);
});

test('a wound-back clock gains nothing, even when the reading is sent again without it', async (t) => {
  const { tablet, slotPath, clock, chain, day, setAside } = await startTestStore(t);
  clock.now = perth('11:00');
  await chain.sweep();
  const reading = readingAt(perth('09:30'));
  const refused = '422 outside_window set aside';
  assert.equal(verdictOf(await tablet('PUT', slotPath, reading, { 'x-device-time': perth('09:30') })), refused);
  assert.equal(verdictOf(await tablet('PUT', slotPath, reading)), refused);
  assert.equal((await day()).checks[0].status, 'missed');

  await tablet('PUT', slotPath, readingAt(perth('09:40')));
  assert.equal(verdictOf(await tablet('PUT', slotPath, reading)), refused);
  const entries = await setAside();
  assert.deepEqual(
    entries.map((entry) => [entry.sent.loggedAt, entry.clockCorrectionMs]),
    [[perth('09:30'), 90 * MINUTE]],
  );
});

test('a clock that is over 5 minutes out is corrected, and one that is less out stands', async (t) => {
  const { tablet, chain, store, clock } = await startTestStore(t);
  for (const [out, corrected] of [
    [5 * MINUTE, 0],
    [-5 * MINUTE, 0],
    [3 * HOUR, -3 * HOUR],
    [-6 * MINUTE, 6 * MINUTE],
  ]) {
    const unit = await chain.createUnit(store.id, { name: `Fridge ${out}` });
    const headers = { 'x-device-time': clock.now + out };
    const { body } = await tablet('PUT', `/checks/${unit.id}_${MONDAY}_0900`, readingAt(clock.now + out), headers);
    assert.deepEqual([body.loggedAt, body.clockCorrectionMs], [clock.now + out + corrected, corrected]);
  }
});

test('a reading counts from 5 minutes before its window until 5 minutes after', async (t) => {
  const { tablet, chain, store, clock } = await startTestStore(t);
  const times = [perth('08:55') - 1, perth('08:55'), perth('10:05') - 1, perth('10:05')];
  const units = await Promise.all(times.map((_, n) => chain.createUnit(store.id, { name: `Fridge ${n}` })));
  clock.now = perth('12:00', '2026-11-05');
  const answers = await Promise.all(
    units.map(({ id }, n) => tablet('PUT', `/checks/${id}_${MONDAY}_0900`, readingAt(times[n]))),
  );
  assert.deepEqual(answers.map(verdictOf), [
    '422 outside_window set aside',
    '200',
    '200',
    '422 outside_window set aside',
  ]);
});

test('an unsafe reading needs a note, and without one head office still learns of it', async (t) => {
  const { tablet, slotPath, clock, setAside } = await startTestStore(t);
  const bare = await tablet('PUT', slotPath, readingAt(clock.now, { valueC: 8, correctiveAction: '  ' }));
  assert.equal(verdictOf(bare), '422 note_required set aside');
  assert.equal((await setAside())[0].sent.valueC, 8);
  const { body } = await tablet('PUT', slotPath, readingAt(clock.now, { valueC: 8, correctiveAction: 'Moved stock' }));
  assert.deepEqual([body.outOfRange, body.correctiveAction], [true, 'Moved stock']);
});

test('a tablet that missed a change of range is excused the note, and the reading is judged by the new range', async (t) => {
  const { tablet, office, unit, clock } = await startTestStore(t);
  await office('PATCH', `/admin/units/${unit.id}`, { maxC: 3, checkTimes: ['9am', '2pm'] });
  clock.now = perth('14:10');
  const { status, body } = await tablet('PUT', `/checks/${unit.id}_${MONDAY}_1400`, readingAt(clock.now));
  assert.deepEqual([status, body.outOfRange, body.maxC], [200, true, 3]);
});

test('a reading for a time that is not scheduled is set aside under its date', async (t) => {
  const { tablet, unit, clock, setAside, day } = await startTestStore(t);
  const answer = await tablet('PUT', `/checks/${unit.id}_${MONDAY}_0915`, readingAt(clock.now));
  assert.equal(verdictOf(answer), '422 not_scheduled set aside');
  assert.deepEqual(
    (await setAside()).map((entry) => entry.recordId),
    [`${unit.id}_${MONDAY}_0915`],
  );
  assert.deepEqual((await day()).checks, []);
});

test('a missed write is taken only once the window has ended, and never over a record', async (t) => {
  const { tablet, slotPath, unit, clock, setAside } = await startTestStore(t);
  clock.now = perth('10:00') - 1;
  assert.equal(verdictOf(await tablet('PUT', slotPath, MISSED)), '422 too_early');
  clock.now = perth('10:00');
  const { body } = await tablet('PUT', slotPath, MISSED);
  assert.deepEqual([body.status, body.deviceId], ['missed', 'tablet']);
  assert.equal(verdictOf(await tablet('PUT', slotPath, MISSED)), '409 already_logged');
  await tablet('PUT', slotPath, readingAt(perth('09:59')));
  assert.equal((await tablet('PUT', slotPath, MISSED)).body.record.status, 'done');
  assert.equal(verdictOf(await tablet('PUT', `/checks/${unit.id}_${MONDAY}_0800`, MISSED)), '422 not_scheduled');
  assert.deepEqual(await setAside(), []);
});

test('archiving a unit or closing the store does not close an open window', async (t) => {
  const { tablet, office, slotPath, unit, store, clock } = await startTestStore(t);
  await office('PATCH', `/admin/units/${unit.id}`, { archived: true, name: 'Old fridge' });
  await office('PATCH', `/admin/stores/${store.id}`, { active: false });
  clock.now += MINUTE;
  const { status, body } = await tablet('PUT', slotPath, readingAt(clock.now));
  assert.deepEqual([status, body.unitName], [200, 'Dairy fridge']);
});
