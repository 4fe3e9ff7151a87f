import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE, SECOND } from '@storelog/domain/time';
import { contactLog } from '../auth/contact';
import { succeeded } from '../testing/client';
import { MONDAY, perth, readingAt, startTestStore, visitAt } from '../testing/testStore';
import { readPages, readStamps } from './tabletReads';

const [SUNDAY, TUESDAY] = ['2026-10-25', '2026-10-27'];

test('pages and stamps that are read together are each their own', async (t) => {
  const { chain, store, tablet, slotPath, clock } = await startTestStore(t);
  const other = await chain.createStore({ name: 'Broome' });
  await succeeded(tablet('PUT', slotPath, readingAt(clock.now, { staffName: 'Nguyễn Thị Lan' })));
  await succeeded(tablet('POST', '/visits', visitAt(perth('09:00'), { name: 'Ours' })));
  await succeeded(chain.call('POST', '/visits', { token: other.token, body: visitAt(clock.now, { name: 'Theirs' }) }));
  await chain.sendMail();
  const { database } = chain.server().context;

  const wanted = [
    { store: other.store, period: MONDAY },
    { store, period: '2026-W44' },
    { store, period: MONDAY },
    { store, period: SUNDAY },
    { store, period: TUESDAY },
    { store, period: MONDAY },
  ];
  const pages = (await readPages(database, wanted)).map((bytes) => JSON.parse(String(bytes)));
  assert.deepEqual(
    pages.map(({ items, visits }) => [...items.map(({ staffName }) => staffName), ...visits.map(({ name }) => name)]),
    [['Theirs'], [], ['Nguyễn Thị Lan', 'Ours'], [], ['Ours'], ['Nguyễn Thị Lan', 'Ours']],
  );

  const [theirs, ours] = await readStamps(database.queries, [
    { storeId: other.store.id, today: TUESDAY },
    { storeId: store.id, today: MONDAY },
  ]);
  assert.deepEqual(ours, await succeeded(tablet('GET', '/stamps')));
  assert.deepEqual([theirs.pages[MONDAY], ours.pages[MONDAY]], [pages[0].stamp, pages[2].stamp]);
  assert.deepEqual([TUESDAY in theirs.pages, TUESDAY in ours.pages], [true, false]);
});

test('one change lets every request of a crowd go', async (t) => {
  const { chain, token, tablet, slotPath, clock } = await startTestStore(t);
  const { stamp } = await succeeded(tablet('GET', '/stamps'));
  const held = Array.from({ length: 125 }, () => succeeded(chain.inject('GET', `/stamps?after=${stamp}`, { token })));
  await succeeded(tablet('PUT', slotPath, readingAt(clock.now)));
  const after = await succeeded(tablet('GET', '/stamps'));
  assert.deepEqual(await Promise.all(held), Array(125).fill(after));
});

test('renewed contact is noted together, and never for a store that has long been silent', async (t) => {
  const { chain, store, clock } = await startTestStore(t);
  const ids = [store.id];
  for (const name of ['Broome', 'Albany']) ids.push((await chain.createStore({ name })).store.id);
  const { context } = chain.server();
  const note = contactLog(context);
  const start = clock.now;

  /** Gives when each store was last noted. */
  async function callAt(elapsed: number, caller: number) {
    clock.now = start + elapsed;
    await note([{ storeId: ids[caller], tokenHash: 'none' }]);
    const rows = await context.database.queries.selectFrom('last_seen').selectAll().execute();
    return ids.map((id) => rows.find(({ store_id }) => store_id === id)!.at - start);
  }

  await note(ids.map((storeId) => ({ storeId, tokenHash: 'none' })));
  assert.deepEqual(await callAt(MINUTE, 0), [MINUTE, 0, 0]);
  assert.deepEqual(await callAt(MINUTE + 500, 1), [MINUTE, 0, 0]);
  const together = MINUTE + SECOND;
  assert.deepEqual(await callAt(together, 0), [MINUTE, together, 0]);
  await callAt(together + 1, 2);
  assert.deepEqual(await callAt(10 * MINUTE, 0), [10 * MINUTE, together, 0]);
  assert.deepEqual(await callAt(10 * MINUTE + 1, 2), [10 * MINUTE, together, 10 * MINUTE + 1]);
});
