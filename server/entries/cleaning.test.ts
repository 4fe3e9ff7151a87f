import assert from 'node:assert/strict';
import { test } from 'node:test';
import { completionAt, MISSED, MONDAY, startTestStore, perth, verdictOf } from '../testing/testStore';

test('a task is done once, and a second person is told by whom and set aside', async (t) => {
  const { tablet, cleaningPath, clock, day, setAside } = await startTestStore(t);
  const completion = completionAt(clock.now);
  const { body: record } = await tablet('PUT', cleaningPath, completion);
  assert.deepEqual([record.taskName, record.periodKey, record.doneBy], ['Benches', MONDAY, 'Ann']);
  assert.deepEqual((await tablet('PUT', cleaningPath, completion)).body, record);

  const second = await tablet('PUT', cleaningPath, completionAt(clock.now, { doneBy: 'Ben' }));
  assert.deepEqual(
    [verdictOf(second), second.body.error.message],
    ['409 already_logged set aside', 'Already logged by Ann'],
  );
  assert.deepEqual((await day()).cleaning, [record]);
  assert.deepEqual(
    (await setAside()).map((entry) => [entry.kind, entry.sent.doneBy]),
    [['cleaning', 'Ben']],
  );
});

test('cleaning done offline replaces the missed record', async (t) => {
  const { tablet, cleaningPath, clock } = await startTestStore(t);
  assert.equal(verdictOf(await tablet('PUT', cleaningPath, MISSED)), '422 too_early');
  clock.now = perth('00:00', '2026-10-27');
  assert.equal((await tablet('PUT', cleaningPath, MISSED)).body.status, 'missed');
  const { body } = await tablet('PUT', cleaningPath, completionAt(perth('21:00')));
  assert.deepEqual([body.status, body.wasMissed, body.doneAt], ['done', true, perth('21:00')]);
});

test('cleaning done outside its period is set aside under the day on which it was done', async (t) => {
  const { tablet, cleaningPath, clock, setAside } = await startTestStore(t);
  clock.now = perth('00:05', '2026-10-27');
  assert.equal(verdictOf(await tablet('PUT', cleaningPath, completionAt(clock.now))), '422 outside_window set aside');
  assert.deepEqual([(await setAside()).length, (await setAside('2026-10-27')).length], [0, 1]);
});

test('work is recorded even if its period turns out not to be owed, but a miss is not', async (t) => {
  const { tablet, office, cleaningPath, task, clock } = await startTestStore(t);
  await office('PATCH', `/admin/tasks/${task.id}`, { archived: true });
  clock.now = perth('08:00', '2026-10-27');
  assert.equal(verdictOf(await tablet('PUT', cleaningPath, MISSED)), '422 not_scheduled');
  assert.equal(verdictOf(await tablet('PUT', cleaningPath, completionAt(perth('15:00')))), '200');
});

test('a weekly task done on 2027-01-01 belongs to 2026-W53', async (t) => {
  const { tablet, chain, store, clock } = await startTestStore(t);
  clock.now = perth('10:00', '2027-01-01');
  const task = await chain.createTask(store.id, { name: 'Filters', frequency: 'weekly', weekday: 2 });
  const { body: record } = await tablet('PUT', `/cleaning/${task.id}_2026-W53`, completionAt(clock.now));
  assert.deepEqual((await tablet('GET', '/cleaning?period=2026-W53')).body, [record]);
  assert.equal(verdictOf(await tablet('PUT', `/cleaning/${task.id}_2027-W53`, completionAt(clock.now))), '400 invalid');
});

test("a weekly task is missed only after Sunday, and shows on the next Monday's page", async (t) => {
  const { chain, store, clock, day } = await startTestStore(t);
  await chain.createTask(store.id, { name: 'Filters', frequency: 'weekly', weekday: 2 });
  const weekly = async (date: string) =>
    (await day(date)).cleaning
      .filter((record) => record.frequency === 'weekly')
      .map((record) => [record.periodKey, record.status]);
  clock.now = perth('23:59', '2026-11-01');
  await chain.sweep();
  assert.deepEqual(await weekly(MONDAY), []);
  clock.now = perth('00:00', '2026-11-02');
  await chain.sweep();
  assert.deepEqual(await weekly('2026-11-02'), [['2026-W44', 'missed']]);
  assert.deepEqual(await weekly('2026-11-03'), []);
});
