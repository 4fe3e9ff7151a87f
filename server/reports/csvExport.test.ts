import assert from 'node:assert/strict';
import { test } from 'node:test';
import { completionAt, MONDAY, startTestStore, perth, readingAt, visitAt, type TestStore } from '../testing/testStore';

async function exported({ office, store }: TestStore, name: string, from: string, to: string) {
  const { body, headers } = await office('GET', `/admin/export/${name}.csv?storeId=${store.id}&from=${from}&to=${to}`);
  assert.equal(headers['content-type'], 'text/csv; charset=utf-8');
  assert.ok(body.startsWith('\ufeffStore,'), 'the byte order mark tells a spreadsheet that it is UTF-8');
  return body.split('\r\n').slice(1, -1);
}

/** Those cells of each row, counting from the end where a position is negative. */
function cellsAt(rows: string[], ...positions: number[]) {
  return rows.map((row) => positions.map((position) => row.split(',').at(position)).join());
}

test("the checks file has the store's times, temperatures as numbers and typed text as text", async (t) => {
  const fremantle = await startTestStore(t);
  const { chain, tablet, store, clock } = fremantle;
  const freezer = await chain.createUnit(store.id, {
    name: '冷冻柜',
    type: 'freezer',
    minC: -25,
    maxC: -15,
    checkTimes: ['8:45'],
  });
  const reading = readingAt(clock.now, {
    valueC: -12.5,
    staffName: '=1+1',
    correctiveAction: '-shut the "door",\nthen waited',
  });
  await tablet('PUT', `/checks/${freezer.id}_${MONDAY}_0845`, reading);
  clock.now = perth('10:15', '2026-10-27');
  await chain.sweep();
  assert.deepEqual(await exported(fremantle, 'checks', '2026-10-01', MONDAY), [
    `Fremantle,2026-10-26,08:45,冷冻柜,Freezer,-25,-15,Done,-12.5,Yes,"'-shut the ""door"",\nthen waited",'=1+1,2026-10-26 09:30,2026-10-26 09:30,No,,,,,${store.id},Australia/Perth`,
    `Fremantle,2026-10-26,09:00,Dairy fridge,Fridge,0,5,Missed,,,,,,2026-10-27 10:15,No,,,,,${store.id},Australia/Perth`,
  ]);
});

test('the cleaning file has each day in the range, and each week that the range touches once', async (t) => {
  const fremantle = await startTestStore(t);
  const { chain, tablet, store, clock } = fremantle;
  const weekly = await chain.createTask(store.id, { name: 'Filters', frequency: 'weekly', weekday: 1 });
  await tablet('PUT', `/cleaning/${weekly.id}_2026-W44`, completionAt(clock.now));
  clock.now = perth('08:00', '2026-11-20');
  await chain.sweep();
  const rows = await exported(fremantle, 'cleaning', '2026-11-01', '2026-11-02');
  assert.deepEqual(
    rows.map((row) => row.split(',').slice(1, 7).join()),
    [
      '2026-W44,2026-10-26,Filters,Weekly,Done,Ann',
      '2026-11-01,2026-11-01,Benches,Daily,Missed,',
      '2026-W45,2026-11-02,Filters,Weekly,Missed,',
      '2026-11-02,2026-11-02,Benches,Daily,Missed,',
    ],
  );
});

test('the visits file has no contact details or signature', async (t) => {
  const fremantle = await startTestStore(t);
  await fremantle.tablet(
    'POST',
    '/visits',
    visitAt(fremantle.clock.now, { company: '@Home;=2' }, { cardExpiry: '2020-01-01' }),
  );
  assert.deepEqual(await exported(fremantle, 'visits', MONDAY, MONDAY), [
    `Fremantle,2026-10-26,Priya Raman,"'@Home;=2",Contractor,2026-10-26 09:30,,Yes,2026-10-26 09:30,,Expired,${fremantle.store.id},Australia/Perth`,
  ]);
});

test('the set-aside file has the entries that are not the record, such as an unsafe reading with no note', async (t) => {
  const fremantle = await startTestStore(t);
  const { tablet, store, clock, slotPath, cleaningPath } = fremantle;
  await tablet('PUT', slotPath, readingAt(clock.now, { valueC: -9.5, staffName: '+Bo', submissionId: 'unsafe' }));
  clock.now = perth('09:31');
  await tablet('PUT', cleaningPath, completionAt(clock.now));
  await tablet('PUT', cleaningPath, completionAt(perth('07:31'), { doneBy: 'Cy', submissionId: 'second' }), {
    'x-device-time': perth('07:31'),
  });
  assert.deepEqual(await exported(fremantle, 'set-aside', MONDAY, MONDAY), [
    `Fremantle,2026-10-26,Temperature,09:00,Dairy fridge,No corrective action,-9.5,Yes,,'+Bo,2026-10-26 09:30,2026-10-26 09:30,,Reading,,,unsafe,,${store.id},Australia/Perth`,
    `Fremantle,2026-10-26,Cleaning,2026-10-26,Benches,Already logged,,,,Cy,2026-10-26 09:31,2026-10-26 09:31,120,Cleaning,,,second,,${store.id},Australia/Perth`,
  ]);
});

test('a file has every miss up to the moment it is made, swept or not, and nothing that is still to come', async (t) => {
  const fremantle = await startTestStore(t);
  const { chain, store, clock } = fremantle;
  await chain.createTask(store.id, { name: 'Filters', frequency: 'weekly', weekday: 1 });
  const checks = async () => cellsAt(await exported(fremantle, 'checks', '2026-11-02', '2026-11-30'), 1, 2, 7);
  const cleaning = async () => cellsAt(await exported(fremantle, 'cleaning', '2026-11-01', '2026-11-30'), 1, 3, 5);

  clock.now = perth('10:00', '2026-11-02') - 1;
  assert.deepEqual(await checks(), []);
  clock.now += 1;
  const misses = [['2026-11-02,09:00,Missed'], ['2026-W44,Filters,Missed', '2026-11-01,Benches,Missed']];
  assert.deepEqual([await checks(), await cleaning()], misses);
  await chain.sweep();
  assert.deepEqual([await checks(), await cleaning()], misses);
});

test('units and tasks are listed in the order of the round', async (t) => {
  const fremantle = await startTestStore(t);
  const { chain, store, clock } = fremantle;
  const names = ['Fridge 1', 'Fridge 2', 'Fridge 10', 'Back room'];
  for (const name of names) {
    await chain.createUnit(store.id, { name });
    await chain.createTask(store.id, { name });
  }
  clock.now = perth('08:00', '2026-10-27');
  await chain.sweep();
  assert.deepEqual(cellsAt(await exported(fremantle, 'checks', MONDAY, MONDAY), 3), ['Dairy fridge', ...names]);
  assert.deepEqual(cellsAt(await exported(fremantle, 'cleaning', MONDAY, MONDAY), 3), ['Benches', ...names]);
});

test('a row names the zone that the store had at the time, and gives all its times in it', async (t) => {
  const fremantle = await startTestStore(t);
  const { tablet, office, store, slotPath, clock } = fremantle;
  const { body: visit } = await tablet('POST', '/visits', visitAt(clock.now));
  clock.now = perth('06:00', '2026-10-27');
  await office('PATCH', `/admin/stores/${store.id}`, { timeZone: 'Australia/Brisbane' });
  clock.now = perth('06:00', '2026-10-28');
  await tablet('PUT', slotPath, readingAt(perth('09:30')));
  await tablet('PATCH', `/visits/${visit.id}/checkout`, { outAt: clock.now });

  const file = (name: string) => exported(fremantle, name, MONDAY, '2026-10-28');
  assert.deepEqual(cellsAt(await file('checks'), 1, 13, -1), [
    '2026-10-26,2026-10-28 06:00,Australia/Perth',
    '2026-10-27,2026-10-28 08:00,Australia/Brisbane',
  ]);
  assert.deepEqual(cellsAt(await file('cleaning'), -1), ['Australia/Perth', 'Australia/Brisbane']);
  assert.deepEqual(cellsAt(await file('visits'), 6, -1), ['2026-10-28 06:00,Australia/Perth']);
});
