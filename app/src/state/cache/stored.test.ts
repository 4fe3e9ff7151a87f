import assert from 'node:assert/strict';
import { test } from 'node:test';
import releasedRows from '../fixtures/browser-0.1.0.json';
import { noteTyped } from '../entries/noteDraft';
import { noticeRaised } from '../queue/notices';
import { selectSetup, selectVisits } from '../selectors';
import { nameUsed, selectNames } from '../session/names';
import { memoryDisk } from '../testing/memoryDisk';
import { offline, startTestTablets, TODAY } from '../testing/testTablets';
import { PAGE_ROW } from './cacheRows';

/** Replaces one field of a stored slice, in every copy. */
function damage({ disk, durable, secureStore }, slice, field, value) {
  for (const { rows } of [disk, durable, secureStore]) {
    for (const [key, row] of rows) {
      if (key.split('.')[1] === slice)
        rows.set(key, JSON.stringify({ ...JSON.parse(row), [field]: JSON.stringify(value) }));
    }
  }
}

test('the sign-in, set-up and names that 0.1.0 stored open whole, before any connection', async (t) => {
  const [disk, secureStore] = [memoryDisk(), memoryDisk()];
  for (const [key, row] of Object.entries(releasedRows))
    (key.endsWith('session') ? secureStore : disk).rows.set(key, row);
  const tablet = await (await startTestTablets(t, { fridges: 0 })).newDevice(disk, secureStore);
  assert.deepEqual(tablet.read(selectSetup), JSON.parse(JSON.parse(releasedRows['storelog.setup']).current));
  assert.deepEqual(tablet.read(selectNames).recent, ['Sam']);
});

test('a stored set-up of another shape is thrown away and fetched again, and the queue is kept', async (t) => {
  const fremantle = await startTestTablets(t, { fridges: 4 });
  const tablet = await fremantle.newTablet();
  const setup = tablet.read(selectSetup)!;
  const { store, units } = setup;
  const faults = [
    { tasks: null },
    { store: { ...store, history: [] } },
    { store: { ...store, zoneOffsets: [{ timeZone: store.timeZone, spans: [] }] } },
    { units: [{ ...units[0], history: [{ ...units[0].history[0], checkTimes: ['soon'] }] }] },
  ];
  for (const [index, fault] of faults.entries()) {
    tablet.network = offline;
    await tablet.log(index);
    await tablet.run();
    damage(tablet, 'setup', 'current', { ...setup, ...fault });
    await tablet.restart();
    assert.equal(
      tablet.read((state) => state.setup.current),
      null,
    );
    await tablet.reconnect();
    assert.deepEqual(tablet.read(selectSetup), setup);
  }
  assert.equal((await fremantle.checks()).length, faults.length);
});

test('names, notices, a draft or a sign-in of another shape are thrown away, each on its own', async (t) => {
  const { newTablet, storeId } = await startTestTablets(t, { fridges: 0 });
  const tablet = await newTablet();
  tablet.dispatch(nameUsed({ name: 'Sam', at: 1 }));
  tablet.dispatch(noticeRaised({ key: 'entry', storeId, text: 'Not counted' }));
  tablet.dispatch(noteTyped({ purposeId: 'slot', correctiveAction: 'Moved the milk' }));
  for (const [slice, field, damaged, empty] of [
    ['names', 'recent', [{}], []],
    ['notices', 'list', [null], []],
    ['noteDraft', 'correctiveAction', 7, undefined],
    ['session', 'storeNames', null, {}],
  ] as const) {
    const stored = () => tablet.read((state) => state[slice][field]);
    if (slice !== 'session') assert.notDeepEqual(stored(), empty, slice);
    assert.ok(tablet.read(selectSetup), slice);
    await tablet.run();
    damage(tablet, slice, field, damaged);
    await tablet.restart();
    assert.deepEqual(stored(), empty, slice);
  }
});

test('a stored day with a visit of another shape is thrown away, and fetched again', async (t) => {
  const tablet = await (await startTestTablets(t, { fridges: 0 })).newTablet();
  await tablet.admit();
  await tablet.run(2);
  const row = JSON.parse(tablet.disk.rows.get(PAGE_ROW + TODAY)!);
  tablet.disk.rows.set(PAGE_ROW + TODAY, JSON.stringify({ ...row, visits: [{ ...row.visits[0], name: {} }] }));
  await tablet.restart();
  assert.equal(tablet.read(selectVisits).length, 0);
  await tablet.run();
  assert.equal(tablet.read(selectVisits).length, 1);
});
