import assert from 'node:assert/strict';
import { test } from 'node:test';
import { succeeded } from '../../testing/client';
import { releasedDatabase, startUpgraded } from '../../testing/released';
import { completionAt, MONDAY, perth, startTestStore } from '../../testing/testStore';
import { countCleaning } from './cleaningCounts';

test("an upgraded store's summary counts the cleaning that its export lists", async (t) => {
  const chain = await startUpgraded(t, releasedDatabase('0.1.0-bad-days'), perth('16:00'));
  const get = (path) => succeeded(chain.call('GET', `${path}from=2026-10-19&to=2026-11-01`, chain.admin));
  const file = await get('/admin/export/cleaning.csv?storeId=fremantle&');
  const { cleaningDone, cleaningMissed } = (await get('/admin/summary?')).find(
    ({ storeId }) => storeId === 'fremantle',
  );
  assert.deepEqual([cleaningDone, cleaningMissed], [file.match(/,Done,/g).length, file.match(/,Missed,/g).length]);
});

test('the upgrade counts weeks, undone tasks and second entries as the server does', async (t) => {
  const { chain, tablet, store, clock, cleaningPath } = await startTestStore(t);
  const weekly = await chain.createTask(store.id, { name: 'Filters', frequency: 'weekly', weekday: 1 });
  await tablet('PUT', `/cleaning/${weekly.id}_2026-W44`, completionAt(clock.now));
  await tablet('PUT', `/cleaning/${weekly.id}_2026-W44`, completionAt(clock.now));
  await tablet('PUT', cleaningPath, completionAt(clock.now, { submissionId: 'early' }));
  const undo = { kind: 'undo', of: 'early', submissionId: 'undo', at: clock.now, deviceId: 'tablet', staffName: 'Ann' };
  await succeeded(tablet('POST', '/entries', undo));
  clock.now = perth('08:00', '2026-11-09');
  await chain.sweep();

  const { queries } = chain.server().context.database;
  const pages = queries.selectFrom('pages').select(['period', 'cleaningDone', 'cleaningMissed']).orderBy('period');
  const counted = await pages.execute();
  assert.deepEqual(counted[0], { period: MONDAY, cleaningDone: 0, cleaningMissed: 1 });
  for (const count of ['cleaningDone', 'cleaningMissed'])
    await queries.schema.alterTable('pages').dropColumn(count).execute();
  await countCleaning(queries as never);
  assert.deepEqual(await pages.execute(), counted);
});
