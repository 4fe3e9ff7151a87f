import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { succeeded } from '../testing/client';
import { MONDAY, perth, readingAt, startTestStore, verdictOf } from '../testing/testStore';

const TUESDAY = '2026-10-27';
const NOTE = { correctiveAction: 'Moved stock' };

async function start(t) {
  const fremantle = await startTestStore(t);
  const { tablet, clock, unit } = fremantle;
  return {
    ...fremantle,
    readings: (from = MONDAY, to = from, more = '') =>
      succeeded(tablet('GET', `/units/${unit.id}/readings?from=${from}&to=${to}${more}`)),
    async enter(at, entry) {
      clock.now = Math.max(clock.now, at);
      const submissionId = randomUUID();
      await tablet('POST', '/entries', { submissionId, deviceId: 'tablet', staffName: 'Lee', at, ...entry });
      return submissionId;
    },
  };
}

test('a unit’s readings come in order of time, corrected, with extra and set-aside ones and no other unit’s', async (t) => {
  const { chain, store, unit, enter, readings } = await start(t);
  const other = await chain.createUnit(store.id, { name: 'Deli' });
  const slotId = `${unit.id}_${MONDAY}_0900`;
  await enter(perth('09:50'), { kind: 'extra', unitId: unit.id, noReading: 'defrost' });
  const mistyped = await enter(perth('09:31'), { kind: 'reading', slotId, valueC: 45, ...NOTE });
  await enter(perth('09:32'), { kind: 'reading', slotId, valueC: 9, ...NOTE });
  await enter(perth('09:33'), { kind: 'reading', slotId: `${other.id}_${MONDAY}_0900`, valueC: 1 });
  await enter(perth('09:34'), { kind: 'extra', unitId: other.id, valueC: 7, correctiveAction: `Moved to ${unit.id}` });
  await enter(perth('09:55'), { kind: 'correction', of: mistyped, valueC: 4.5, reason: 'Missed the point' });
  const extra = await enter(perth('11:00'), { kind: 'extra', unitId: unit.id, valueC: 2 });
  await enter(perth('08:00', TUESDAY), { kind: 'correction', of: extra, valueC: -2, reason: 'Minus', ...NOTE });

  const rows = await readings();
  assert.deepEqual(
    rows.map((row) => [
      row.at,
      row.kind,
      row.valueC,
      row.noReading,
      row.outOfRange,
      row.setAside,
      row.corrections.length,
    ]),
    [
      [perth('09:31'), 'reading', 4.5, null, false, null, 1],
      [perth('09:32'), 'reading', 9, null, true, 'already_logged', 0],
      [perth('09:50'), 'extra', null, 'defrost', false, null, 0],
      [perth('11:00'), 'extra', -2, null, true, null, 1],
    ],
  );
  assert.deepEqual(await readings(TUESDAY), []);
});

test('misses are listed on request, up to this moment, until an on-time reading replaces one', async (t) => {
  const { clock, tablet, slotPath, readings } = await start(t);
  const told = async () => (await readings(MONDAY, TUESDAY, '&with=missed')).map(({ kind, at }) => [kind, at]);
  clock.now = perth('09:59', TUESDAY);
  assert.deepEqual(await told(), [['missed', perth('09:00')]]);
  clock.now = perth('10:00', TUESDAY);
  assert.deepEqual(await readings(MONDAY, TUESDAY), []);
  await succeeded(tablet('PUT', slotPath, readingAt(perth('09:10'))));
  assert.deepEqual(await told(), [
    ['reading', perth('09:10')],
    ['missed', perth('09:00', TUESDAY)],
  ]);
});

test('each reading keeps the name and range of its time, also once the unit is archived', async (t) => {
  const { office, unit, enter, readings } = await start(t);
  await enter(perth('09:40'), { kind: 'extra', unitId: unit.id, valueC: 4 });
  await succeeded(office('PATCH', `/admin/units/${unit.id}`, { name: 'Fish', minC: -1, maxC: 2 }));
  await enter(perth('09:45'), { kind: 'extra', unitId: unit.id, valueC: 4, ...NOTE });
  await succeeded(office('PATCH', `/admin/units/${unit.id}`, { archived: true }));
  assert.deepEqual(
    (await readings()).map(({ unitName, minC, maxC, outOfRange }) => [unitName, minC, maxC, outOfRange]),
    [
      [unit.name, 0, 5, false],
      ['Fish', -1, 2, true],
    ],
  );
});

test('a reading that names a check to come is listed once, on the date that it was taken', async (t) => {
  const { unit, enter, readings } = await start(t);
  await enter(perth('09:30'), { kind: 'reading', slotId: `${unit.id}_2026-11-05_0900`, valueC: 9, ...NOTE });
  assert.deepEqual(
    (await readings()).map(({ valueC, setAside }) => [valueC, setAside]),
    [[9, 'outside_window']],
  );
  assert.equal((await readings('2026-01-01', '2026-12-31')).length, 1);
  assert.deepEqual(await readings('2026-11-05'), []);
});

test('another store’s unit is not found, and the dates are held to 366 days in order', async (t) => {
  const { chain, tablet, unit } = await start(t);
  const theirs = await chain.createUnit((await chain.createStore({ name: 'Albany' })).store.id);
  const asked = async (id, from, to) => verdictOf(await tablet('GET', `/units/${id}/readings?from=${from}&to=${to}`));
  assert.equal(await asked(theirs.id, MONDAY, MONDAY), '404 not_found');
  assert.equal(await asked(unit.id, TUESDAY, MONDAY), '400 invalid');
  assert.equal(await asked(unit.id, '2025-10-25', MONDAY), '400 invalid');
  assert.equal(await asked(unit.id, '2025-10-26', MONDAY), '200');
});
