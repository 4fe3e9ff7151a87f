import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readingsText } from './wording';

const value = (valueC: number, ...earlier: number[]) => ({
  valueC,
  noReading: null,
  corrections: earlier.map((fromC) => ({ fromC, toC: valueC, reason: 'Typo', staffName: 'Mai', at: 0 })),
});
const broken = { valueC: null, noReading: 'out_of_order' as const, corrections: [] };

test('a series of readings is told in a few words', () => {
  assert.equal(readingsText([value(-9), value(-4.5)]), '−9.0, then −4.5 °C');
  assert.equal(readingsText([6, 7, 8, 9, 10].map((each) => value(each))), '6.0, then 3 more, then 10.0 °C');
  assert.equal(readingsText([value(9), value(4.5, 45)]), '9.0 °C, then 45.0 °C corrected to 4.5 °C');
  assert.equal(readingsText([value(9, 9)]), '9.0 °C');
  assert.equal(readingsText([value(12), broken, broken, broken]), '12.0 °C, then out of order');
});
