import { DAY } from '@storelog/domain/time';
import { datesUntil, periodsOf, slotsOf, toldOf, unitAt, type Diary, type Told, type ToldOf } from './diary';
import { isOutside } from './verdicts';

export interface Dates {
  from: string;
  to: string;
}

export function isIn(date: string, { from, to }: Dates) {
  return from <= date && date <= to;
}

function competesFor(told: Told) {
  if (told.kind === 'reading') return told.slot.id;
  return told.kind === 'cleaning' ? told.period.id : undefined;
}

/** The first allowed entry to arrive that has not been undone. */
function recordFor(diary: Diary, id: string | undefined) {
  const undone = toldOf(diary, 'undo').flatMap(({ of, refusal }) => (refusal ? [] : of));
  return id
    ? diary.told.find((each) => competesFor(each) === id && !each.refusal && !undone.includes(each))
    : undefined;
}

function setAsideReason(diary: Diary, told: Told) {
  const record = recordFor(diary, competesFor(told));
  return record && diary.told.indexOf(record) < diary.told.indexOf(told) ? 'already_logged' : told.refusal;
}

function readingFrom(diary: Diary, first: ToldOf<'reading' | 'extra'>) {
  const range = first.range!;
  // An unsafe value is unsafe wherever it stands, so a correction that lacks only its action counts too.
  const corrections = toldOf(diary, 'correction')
    .filter(({ of, refusal }) => of === first && (!refusal || refusal === 'note_required'))
    .sort((a, b) => a.at - b.at);
  const versions = [first, ...corrections];
  const { valueC } = versions.at(-1)!;
  const outOfRange = isOutside(valueC, range);
  return {
    first,
    versions,
    id: first.id,
    at: first.at,
    date: first.date,
    unit: first.unit,
    noReading: first.noReading,
    isSetAside: setAsideReason(diary, first) !== null,
    range,
    valueC,
    /** What the check's record says, which only an allowed correction changes. */
    recordedC: (corrections.findLast(({ refusal }) => !refusal) ?? first).valueC,
    outOfRange,
    isUnsafe: outOfRange || first.noReading === 'out_of_order',
    unsafeVersions: versions.filter((each) => isOutside(each.valueC, range) || each.noReading === 'out_of_order'),
  };
}

/** All that follows from a store's diary at an instant, whether or not a sweep has run. */
export function factsOf(diary: Diary, now: number) {
  const readings = toldOf(diary, 'reading', 'extra')
    .map((first) => readingFrom(diary, first))
    .sort((a, b) => a.at - b.at);

  const checks = datesUntil(diary, now + DAY)
    .flatMap((date) => diary.units.flatMap((unit) => slotsOf(diary, unit, date)))
    .map((slot) => ({ ...slot, reading: readings.find(({ first }) => first === recordFor(diary, slot.id)) }))
    .filter(({ reading, unit, dueAt }) => reading || !unitAt(unit, dueAt).archived)
    .map((check) => ({ ...check, isMissed: !check.reading && check.endsAt <= now }));

  const cleaning = diary.tasks
    .flatMap((task) => periodsOf(diary, task, now))
    .map((period) => ({ ...period, done: recordFor(diary, period.id) }))
    .filter(({ done, endsAt }) => done || endsAt <= now)
    .map((period) => {
      const excuses = toldOf(diary, 'could_not_do').filter((each) => each.period.id === period.id && !each.refusal);
      return { ...period, excuse: period.done ? undefined : excuses.sort((a, b) => a.at - b.at).at(-1) };
    });

  const entries = diary.told.map((told) => ({ ...told, setAside: setAsideReason(diary, told) }));
  return { diary, now, readings, checks, cleaning, entries };
}

export type Facts = ReturnType<typeof factsOf>;
export type Reading = Facts['readings'][number];

/** A week's task counts under its Sunday. */
export function countsOf(facts: Facts, dates: Dates) {
  const checks = facts.checks.filter(({ date }) => isIn(date, dates));
  const readings = facts.readings.filter(({ date }) => isIn(date, dates));
  const cleaning = facts.cleaning.filter(({ lastDate }) => isIn(lastDate, dates));
  return {
    done: checks.filter(({ reading }) => reading && !reading.noReading).length,
    missed: checks.filter(({ isMissed }) => isMissed).length,
    noReading: checks.filter(({ reading }) => reading?.noReading).length,
    outOfRange: readings.filter(({ outOfRange }) => outOfRange).length,
    corrected: readings.filter(({ isUnsafe, unsafeVersions }) => !isUnsafe && unsafeVersions.length > 0).length,
    cleaningDone: cleaning.filter(({ done }) => done).length,
    cleaningMissed: cleaning.filter(({ done }) => !done).length,
  };
}
