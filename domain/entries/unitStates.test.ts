import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { groupedBy } from '../lists';
import { perth, sampleReading, sampleSetup, SEEDED } from '../testing/samples';
import { DAY, MINUTE } from '../time';
import { accountOf, canCorrect } from './readingAccount';
import { readingsIn } from './story';
import { outOfOrderOf, sinceLastSafe } from './unitStates';
import { unsafeRunOf } from './unsafeRuns';
import { asQueued } from './verdict';

const setup = sampleSetup();
const at = (minutes) => perth('2027-01-15 09:00') + minutes * MINUTE;

const reading = (valueC, minutes, more = {}, named?) =>
  asQueued(sampleReading(valueC, at(minutes), { correctiveAction: 'Moved the stock', ...more }), setup, named);
const extra = (valueC, minutes, more = {}) => reading(valueC, minutes, { kind: 'extra', unitId: 'dairy', ...more });
const none = (noReading, minutes) => extra(null, minutes, { noReading });
const correction = (named, valueC, minutes) =>
  reading(valueC, minutes, { kind: 'correction', of: named.submissionId, reason: 'Typing mistake' }, named);

const told = (items) =>
  accountOf(items[0].recordId, items).steps.map(({ entry, isReplaced }) =>
    isReplaced ? `was ${entry.valueC}` : entry.valueC,
  );

test('keeping only each page’s latest readings changes no unsafe run, however they fall on pages', () => {
  const entered = fc.record({
    what: fc.constantFrom<number | string>(3, 9, 'defrost', 'not_in_use', 'out_of_order'),
    minutes: fc.nat(8),
    page: fc.nat(2),
    refusal: fc.constantFrom(null, null, 'wrong_clock' as const),
  });
  fc.assert(
    fc.property(fc.array(entered), (all) => {
      const pages = [...groupedBy(all, ({ page }) => page).values()].map((page) =>
        readingsIn(
          page.map(({ what, minutes, refusal }) => ({
            ...(typeof what === 'number' ? extra : none)(what, minutes),
            refusal,
          })),
        ),
      );
      assert.deepEqual(unsafeRunOf(pages.flatMap(sinceLastSafe)), unsafeRunOf(pages.flat()));
    }),
    SEEDED,
  );
});

test('a unit is out of order from when that was first said, until anything else is', () => {
  const broken = [extra(9, 0), none('out_of_order', 10), none('out_of_order', 20)];
  const since = (items) => outOfOrderOf(setup.units, readingsIn(items)).map((each) => each.since);
  assert.deepEqual(since(broken), [at(10)]);
  for (const next of [extra(3, 30), extra(9, 30), none('not_in_use', 30)])
    assert.deepEqual(since([...broken, next]), []);
});

test('an unsafe reading is told with the rechecks up to the first safe one, and a safe reading alone', () => {
  const later = [extra(3, 90), extra(4, 70), extra(7, 40)];
  assert.deepEqual(told([reading(9, 10), ...later]), [9, 7, 4]);
  assert.deepEqual(told([reading(2, 10), ...later]), [2]);
});

test('a reading that was corrected into range keeps only the rechecks from before the correction', () => {
  const first = reading(45, 10);
  assert.deepEqual(told([first, extra(7, 20), correction(first, 4.5, 30), extra(3, 40)]), ['was 45', 7, 4.5]);
});

test('a correction that was set aside is told, and strikes nothing out', () => {
  const first = reading(9, 10);
  assert.deepEqual(told([first, correction(first, 4, 26 * 60)]), [9, 4]);
});

test('a check that has only a late reading has a story, but no reading that stands', () => {
  const late = reading(9, 80);
  const account = accountOf(late.recordId, [late]);
  assert.deepEqual([account.reading, account.steps[0].entry.setAside], [undefined, 'outside_window']);
});

test('Correct is offered for a value, until its 24 hours are up', () => {
  const [valued, defrost] = readingsIn([reading(4, 0), none('defrost', 0)]).map(({ entry }) => entry);
  assert.deepEqual(
    [
      canCorrect(valued, at(-2)),
      canCorrect(valued, at(0) + DAY - 1),
      canCorrect(valued, at(0) + DAY),
      canCorrect(defrost, at(1)),
    ],
    [true, true, false, false],
  );
});
