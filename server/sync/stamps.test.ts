import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { startChain } from '../testing/harness';
import { freshDatabase, POSTGRES_URL } from '../testing/postgres';
import { completionAt, MONDAY, perth, readingAt, startTestStore, visitAt } from '../testing/testStore';

const TUESDAY = '2026-10-27';

function changedBetween(before, after) {
  const pages = Object.keys(before.pages).filter(
    (period) => period in after.pages && before.pages[period] !== after.pages[period],
  );
  return [...(before.setup === after.setup ? [] : ['setup']), ...pages.sort()];
}

test('each kind of change ends a held request, and names what changed and nothing else', async (t) => {
  const { chain, store, tablet, office, unit, slotPath, clock } = await startTestStore(t);
  const weekly = await chain.createTask(store.id, { name: 'Filters', frequency: 'weekly', weekday: 5 });
  const visit = visitAt(clock.now);
  const erasure = `/admin/visits/${visit.public.id}/personal-data`;
  chain.mail.stall();
  clock.now = perth('08:00', TUESDAY);
  const changes = [
    [() => chain.sweep(), [MONDAY]],
    [() => tablet('PUT', slotPath, readingAt(perth('09:30'))), [MONDAY]],
    [() => tablet('PUT', `/cleaning/${weekly.id}_2026-W44`, completionAt(clock.now)), ['2026-W44']],
    [() => office('PATCH', `/admin/units/${unit.id}`, { maxC: 4 }), ['setup']],
    [() => tablet('POST', '/visits', visit), [MONDAY, TUESDAY]],
    [() => chain.mail.accept(), [MONDAY, TUESDAY]],
    [() => tablet('PATCH', `/visits/${visit.public.id}/checkout`, { outAt: perth('17:00') }), [MONDAY, TUESDAY]],
    [() => office('DELETE', erasure), [MONDAY]],
  ];
  for (const [change, expected] of changes) {
    const [{ body: before }, { body: ofChain }] = await Promise.all([
      tablet('GET', '/stamps'),
      office('GET', '/admin/stamp'),
    ]);
    const held = [tablet('GET', `/stamps?after=${before.stamp}`), office('GET', `/admin/stamp?after=${ofChain.stamp}`)];
    await change();
    const [{ body: after }, { body: ofChainAfter }] = await Promise.all(held);
    assert.deepEqual(changedBetween(before, after), expected, String(change));
    assert.notEqual(ofChainAfter.stamp, ofChain.stamp);
  }
});

test("a request stays held through a resend and another store's change, and is let go when the server stops", async (t) => {
  const { chain, tablet, slotPath, clock } = await startTestStore(t);
  const reading = readingAt(clock.now);
  await tablet('PUT', slotPath, reading);
  const held = tablet('GET', `/stamps?after=${(await tablet('GET', '/stamps')).body.stamp}`);
  await tablet('PUT', slotPath, reading);
  await chain.createStore({ name: 'Broome' });
  await pause(600);
  await chain.restart();
  assert.deepEqual([(await held).status, (await held).body], [200, null]);
});

test('a new day is a change, since the pages to keep move on with it', async (t) => {
  const { tablet, clock } = await startTestStore(t);
  const { body: before } = await tablet('GET', '/stamps');
  clock.now = perth('00:00', TUESDAY);
  const { body: after } = await tablet('GET', `/stamps?after=${before.stamp}`);
  const dates = Object.keys(after.pages).filter((period) => !period.includes('W'));
  assert.deepEqual([dates.length, dates[0], dates.at(-1)], [15, TUESDAY, '2026-10-13']);
});

test(
  'a change on one server ends a request that another holds',
  { skip: !POSTGRES_URL && 'needs npm run test:postgres' },
  async (t) => {
    const { url: databaseUrl, drop } = await freshDatabase();
    const { tablet, token, slotPath, clock } = await startTestStore(t, { databaseUrl });
    const other = await startChain({ now: () => clock.now, databaseUrl });
    t.after(() => other.close().then(drop));
    const { body: before } = await other.call('GET', '/stamps', { token });
    const held = other.call('GET', `/stamps?after=${before.stamp}`, { token });
    await tablet('PUT', slotPath, readingAt(clock.now));
    assert.deepEqual(changedBetween(before, (await held).body), [MONDAY]);
  },
);
