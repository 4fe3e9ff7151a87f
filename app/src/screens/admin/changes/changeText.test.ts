import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changeText } from './changeText';

const WEEK = [...Array(6).fill(['07:00', '21:00']), null];

const CASES = [
  ['Dairy fridge: highest 5 → 4 °C', 'unit', 'Dairy fridge', { maxC: 5 }, { maxC: 4 }],
  [
    'Ice: renamed from “Freezer”; lowest −25 → −30 °C',
    'unit',
    'Ice',
    { name: 'Freezer', minC: -25 },
    { name: 'Ice', minC: -30 },
  ],
  ['8,000 units: highest set to 4 °C', 'unit', null, {}, { maxC: 4 }, 8000],
  ['Pie warmer (12 units): added, 60 to 90 °C', 'unit', 'Pie warmer', null, { minC: 60, maxC: 90 }, 12],
  [
    'Hood: frequency daily → weekly; day set to Friday',
    'task',
    'Hood',
    { frequency: 'daily', weekday: null },
    { frequency: 'weekly', weekday: 5 },
  ],
  [
    'Hood: frequency weekly → daily',
    'task',
    'Hood',
    { frequency: 'weekly', weekday: 5 },
    { frequency: 'daily', weekday: null },
  ],
  [
    'Perth: hours Always open → Mon–Sat 07:00 to 21:00, Sun closed',
    'store',
    'Perth',
    { openingHours: null },
    { openingHours: WEEK },
  ],
  [
    '3 stores: closed on Fri 25 Dec to Sat 26 Dec',
    'store',
    null,
    { closedDates: [] },
    { closedDates: ['2026-12-25', '2026-12-26'] },
    3,
  ],
  ['752 stores: added', 'store', null, null, {}, 752],
  ['Perth: new password', 'password', 'Perth', {}, {}],
  ['lee@example.com: removed as an admin', 'admin', 'lee@example.com', {}, null],
  ['Tablet 7F3A: signed out', 'tablet', null, { deviceId: '0c1d7f3a' }, null],
  ['A visit of Mon 26 Oct: personal data erased', 'visit', null, { localDate: '2026-10-26' }, null],
] as const;

test('each kind of change is said in words', () => {
  for (const [text, kind, name, before, after, count = 1] of CASES) {
    assert.equal(changeText({ kind, name, before, after, count } as never), text);
  }
});
