import { addDays } from '@storelog/domain/calendar';
import { periodOf, taskPeriodOf } from '@storelog/domain/cleaning';
import { HOUR, SECOND } from '@storelog/domain/time';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectSetup, selectUndoableCheckOuts, selectVisits } from '../selectors';
import { at, startTestTablets, TODAY } from '../testing/testTablets';
import { markDone } from './cleaning';
import { checkOutVisitor, undoCheckOut } from './visits';

async function justCheckedOut(t) {
  const fremantle = await startTestTablets(t);
  const tablet = await fremantle.newTablet();
  const visit = await tablet.admit();
  await tablet.run();
  fremantle.clock.now = at('09:45');
  await tablet.dispatch(checkOutVisitor(visit));
  return { fremantle, tablet, visit, outAt: async () => (await fremantle.visits())[0].outAt };
}

test('a check-out is stored and shown at the tap, and is sent 5 seconds later with that time', async (t) => {
  const { fremantle, tablet, visit, outAt } = await justCheckedOut(t);
  await tablet.restart();
  fremantle.clock.now += 5 * SECOND - 1;
  await tablet.run(7);
  assert.equal(tablet.read(selectVisits)[0].outAt, at('09:45'));
  assert.deepEqual([tablet.read(selectUndoableCheckOuts), await outAt()], [[visit.id], null]);

  fremantle.clock.now += 1;
  await tablet.run();
  assert.deepEqual([tablet.read(selectUndoableCheckOuts), await outAt()], [[], at('09:45')]);
  await assert.rejects(tablet.dispatch(undoCheckOut(visit.id)), /Too late/);
});

test('a check-out that is undone is never sent, not even by a second tab that saw it', async (t) => {
  const { fremantle, tablet, visit, outAt } = await justCheckedOut(t);
  const tab = await fremantle.newDevice(tablet.disk, tablet.secureStore, tablet.durable);
  assert.deepEqual(tab.read(selectUndoableCheckOuts), [visit.id]);
  await tablet.dispatch(undoCheckOut(visit.id));
  fremantle.clock.now = at('09:46');
  for (const each of [tablet, tab]) {
    await each.run(6);
    assert.deepEqual([each.read(selectVisits)[0].outAt, await outAt()], [null, null]);
  }
});

test('a clock that is set back does not stall a check-out', async (t) => {
  const { tablet, outAt } = await justCheckedOut(t);
  tablet.clockError = -5 * HOUR;
  await tablet.run(2);
  assert.equal(await outAt(), at('09:45'));
});

test('cleaning marked done after midnight is sent for the day that was on screen, and head office judges it', async (t) => {
  const fremantle = await startTestTablets(t, { tasks: 2 });
  const tablet = await fremantle.newTablet();
  const { store, tasks } = tablet.read(selectSetup)!;
  const tomorrow = addDays(TODAY, 1);
  for (const [index, time] of ['00:01', '00:20'].entries()) {
    fremantle.clock.now = at(time, tomorrow);
    await tablet.app.wake();
    const taskPeriod = taskPeriodOf(tasks[index], periodOf(store, 'daily', TODAY));
    await tablet.dispatch(markDone({ taskPeriod, doneBy: 'Sam' }));
    await tablet.run();
  }
  const records = await fremantle.cleaning(TODAY);
  assert.deepEqual(
    tasks.map(({ id }) => records.find(({ taskId }) => taskId === id).status),
    ['done', 'missed'],
  );
  const [{ reason, recordId }] = await fremantle.setAside(tomorrow);
  assert.deepEqual([reason, recordId], ['outside_window', `${tasks[1].id}_${TODAY}`]);
});
