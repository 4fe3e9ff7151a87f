import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { batched } from './batched';

test('items that are asked for together share one run, and a later one waits for the next', async () => {
  const runs: number[][] = [];
  let late: Promise<number> | undefined;
  const double = batched(async (items: number[]) => {
    runs.push(items);
    late ??= double(4);
    return items.map((item) => item * 2);
  });
  assert.deepEqual([...(await Promise.all([1, 2, 3].map(double))), await late], [2, 4, 6, 8]);
  assert.deepEqual(runs, [[1, 2, 3], [4]]);
});

test('one item that always fails does not fail the others in its batch', async () => {
  const echo = batched(async (items: string[]) => (items.includes('bad') ? Promise.reject(new Error('No')) : items));
  const outcomes = await Promise.allSettled(['a', 'bad', 'b'].map(echo));
  assert.deepEqual(
    outcomes.map(({ status }) => status),
    ['fulfilled', 'rejected', 'fulfilled'],
  );
});

test('costly items go in smaller batches, in order, and one that outweighs a batch goes alone', async () => {
  const runs: number[][] = [];
  const echo = batched(async (weights: number[]) => (runs.push(weights), weights), { weightOf: (weight) => weight });
  await Promise.all([500, 100, 100, 1, 2].map(echo));
  assert.deepEqual(runs, [[500], [100, 100], [1, 2]]);
});

test('with two lanes, a second batch starts while the first is under way, and a third waits', async () => {
  const runs: number[][] = [];
  let finish;
  const held = new Promise((resolve) => (finish = resolve));
  const echo = batched(async (items: number[]) => (runs.push(items), await held, items), { lanes: 2 });
  const answers: Promise<number>[] = [];
  for (const item of [1, 2, 3]) {
    answers.push(echo(item));
    await nextTurn();
    await nextTurn();
  }
  assert.deepEqual(runs, [[1], [2]]);
  finish();
  assert.deepEqual(await Promise.all(answers), [1, 2, 3]);
  assert.deepEqual(runs, [[1], [2], [3]]);
});

test('after a small batch, items that come turns apart share the next', async (t) => {
  const runs: number[][] = [];
  const echo = batched(async (items: number[]) => (runs.push(items), items));
  t.mock.timers.enable({ apis: ['setTimeout'] });
  await Promise.all([1, 2].map(echo));
  const later: Promise<number>[] = [];
  for (const item of [3, 4, 5]) {
    later.push(echo(item));
    await nextTurn();
    await nextTurn();
  }
  t.mock.timers.runAll();
  await Promise.all(later);
  assert.deepEqual(runs, [
    [1, 2],
    [3, 4, 5],
  ]);
});

test('the gap after a small batch ends as soon as the next is large', async (t) => {
  const echo = batched(async (items: number[]) => items);
  t.mock.timers.enable({ apis: ['setTimeout'] });
  await Promise.all([1, 2].map(echo));
  await nextTurn();
  const crowd = [...Array(20).keys()];
  assert.deepEqual(await Promise.all(crowd.map(echo)), crowd);
});
