import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { AttentionItem } from '@storelog/domain/wire/attention';
import { haveMoved, inOrder, inPlace, type Rows } from './steadyRows';

/** Items are named by letters, and are all of one date. */
function read(ids: string, { more = false, mark = 1 } = {}) {
  const items = [...ids].map((id) => ({ id, mark, date: '2026-10-26', urgent: false }) as AttentionItem);
  return { items, next: more ? 'cursor' : null };
}

const shown = (ids: string) => inOrder(read(ids)).rows;

function sketch({ rows, waiting }: Rows) {
  return [rows.map(({ item, gone }) => (gone ? '-' : item.id)).join(''), waiting.map(({ id }) => id).join('')];
}

test('a row shows what its item now says, where it stood', () => {
  const { rows } = inPlace(shown('bcd'), read('dbc', { mark: 2 }));
  assert.deepEqual(
    rows.map(({ item }) => item.id + item.mark),
    ['b2', 'c2', 'd2'],
  );
});

test('a new item waits if it would push a row down, and otherwise is added', () => {
  assert.deepEqual(sketch(inPlace(shown('bd'), read('abcde'))), ['bde', 'ac']);
});

test('an item that has gone keeps its place, and has it again if it comes back', () => {
  const after = inPlace(shown('abc'), read('ac'));
  assert.deepEqual(sketch(after), ['a-c', '']);
  assert.deepEqual(sketch(inPlace(after.rows, read('abc'))), ['abc', '']);
});

test('rows that a flood has pushed past what was read are not taken for gone', () => {
  const flooded = inPlace(shown('wxy'), read('abc', { more: true }));
  assert.deepEqual([...sketch(flooded), flooded.needsMore], ['wxy', 'abc', true]);
  const caughtUp = inPlace(flooded.rows, read('abcwyz', { more: true }));
  assert.deepEqual([...sketch(caughtUp), caughtUp.needsMore], ['w-yz', 'abc', false]);
});

test('rows have moved only if one of them stands somewhere else', () => {
  const moved = ['ab', 'abc', 'ba', 'b', 'cab'].map((ids) => haveMoved(shown('ab'), shown(ids)));
  assert.deepEqual(moved, [false, false, true, true, true]);
});
