import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '@storelog/domain/calendar';
import { endingBetween } from '@storelog/domain/entries/missed';
import { nextEnding } from '@storelog/domain/entries/nextEnding';
import type { OpeningHours } from '@storelog/domain/setup';
import { sampleFridge, sampleSetup, sampleStore, sampleTask, SEEDED } from '@storelog/domain/testing/samples';
import { DAY, HOUR, MINUTE } from '@storelog/domain/time';
import { owedBy, type Plan } from './owed';

/** Days on which the clocks change, at 02:00, at midnight and by half an hour, and the turn of a 53-week year. */
const season = fc.constantFrom(
  ['Australia/Sydney', '2026-10-04'],
  ['Australia/Sydney', '2027-04-04'],
  ['America/Santiago', '2026-09-06'],
  ['America/Santiago', '2027-04-04'],
  ['Australia/Lord_Howe', '2026-10-04'],
  ['Australia/Perth', '2027-01-01'],
);

const TIMES = ['00:00', '00:30', '02:00', '02:30', '03:00', '09:00', '12:00', '21:00', '23:30'];
const dayHours = fc.option(fc.subarray([...TIMES, '23:59'], { minLength: 2, maxLength: 2 }), { freq: 4 });
const settings = fc.record({
  active: fc.constantFrom(true, true, false),
  openingHours: fc.option(fc.array(dayHours, { minLength: 7, maxLength: 7 }), { freq: 4 }),
  closedDays: fc.subarray([-5, -4, -3, -2, -1, 0, 1, 2, 3, 4], { maxLength: 7 }),
});

/** Edits fall on a half hour, which may be a check time, noon or midnight, or just either side of one. */
const edit = fc.record({ halfHours: fc.integer({ min: 1, max: 96 }), offBy: fc.constantFrom(-1, 0, 1), settings });

test('whatever is done to hours and closed dates, the schedule owes what a walk along the wall clock finds', () => {
  const property = fc.property(season, fc.array(edit, { minLength: 1, maxLength: 8 }), ([timeZone, day], edits) => {
    let mark = Date.parse(day) - 5 * DAY;
    const saved = edits.map(({ halfHours, offBy, settings: { closedDays, active, openingHours } }) => ({
      at: (mark += halfHours * 30 * MINUTE) + offBy,
      changes: {
        active,
        openingHours: openingHours as OpeningHours | null,
        closedDates: closedDays.map((days) => addDays(day, days)),
      },
    }));
    const [{ at: madeAt, changes: first }, ...later] = saved;
    const until = Date.parse(day) + 9 * DAY;

    const store = sampleStore(
      timeZone,
      later.map(({ at, changes }) => [at, changes]),
      first,
      madeAt,
    );
    const unit = sampleFridge(TIMES, [], madeAt);
    const tasks = [sampleTask(null, [], madeAt), { ...sampleTask(3, [], madeAt), id: 'filters' }];
    const plan: Plan = {
      timeZone,
      store: saved.map(({ at, changes }) => ({ at, ...changes })),
      units: new Map([[unit.id, [{ ...unit, at: madeAt }]]]),
      tasks: new Map(tasks.map((task) => [task.id, [{ ...task, at: madeAt }]])),
    };

    const setup = sampleSetup([unit], tasks, store);
    const expected = owedBy(plan, until);
    const found = endingBetween(setup, madeAt - HOUR, until);
    assert.deepEqual(found.map(({ recordId }) => recordId).sort(), [...expected.keys()].sort());
    for (const { recordId, slot } of found) {
      const { opensAt, closesAt } = expected.get(recordId)!;
      if (slot) assert.equal(slot.dueAt, opensAt);
      assert.equal(nextEnding(setup, closesAt - 1), closesAt);
    }
  });
  fc.assert(property, SEEDED);
});
