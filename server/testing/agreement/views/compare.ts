import assert from 'node:assert/strict';
import type { Facts } from '../facts';

/** Rows in any order. A failure gives only those that differ. */
export function sameRows(view: string, shown: unknown[][], expected: unknown[][]) {
  const [unexpected, wanted] = [shown, expected].map((rows) => rows.map((cells) => cells.join(' | ')));
  const missing = wanted.filter((row) => !unexpected.includes(row) || !unexpected.splice(unexpected.indexOf(row), 1));
  if (unexpected.length + missing.length === 0) return;
  assert.fail(
    [`${view} is wrong:`, ...unexpected.map((row) => `has ${row}`), ...missing.map((row) => `lacks ${row}`)].join(
      '\n  ',
    ),
  );
}

export function namesNoErasedVisitor(view: string, text: string, { diary }: Facts) {
  for (const { name, isErased } of diary.visits) assert.ok(!isErased || !text.includes(name), `${view} names ${name}`);
}
