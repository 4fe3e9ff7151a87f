import type { Reading } from '../entries/story';
import { bearsOnRun, isUnsafe, lastUnsafeIn, wasEverUnsafe, type Run } from '../entries/unsafeRuns';
import { groupedBy } from '../lists';
import type { Unit } from '../setup';
import type { RunTurn } from './runTurn';
import { GOES_ON, itemId, readingKey, type UnsafeTrouble } from './trouble';
import type { UnitLog } from './UnitLog';
import { urgencyOf } from './urgency';

interface KeyedRun extends Run {
  key: string;
  /** It has just been parted from another, or has an unsafe reading that is new or had been corrected into range. */
  hasGrown: boolean;
  wasUrgent: boolean;
  urgency: UnsafeTrouble['urgency'];
  /** The date of the item that answers for it. */
  date: string;
}

/**
 * A run takes the key of any earlier run that had one of its readings, so that nobody is told of it twice. Where a safe
 * reading has since cut that run in two, the part with the reading that started it keeps the key, and the other is new.
 */
function keyed(runs: Run[], unit: Unit, before: UnsafeTrouble[]): KeyedRun[] {
  const keys = new Map(before.flatMap(({ runKeys }) => Object.entries(runKeys)));
  const urgentKeys = new Set(before.flatMap(({ urgentRuns }) => urgentRuns));
  const wereUnsafe = new Set(before.flatMap(({ readings }) => readings.filter(isUnsafe).map(readingKey)));
  const claims = new Map(
    runs.map((run) => [run, new Set(run.readings.flatMap(({ entry }) => keys.get(readingKey(entry)) ?? []))]),
  );

  function keeperOf(key: string): Run {
    const parts = runs.filter((run) => claims.get(run)!.has(key));
    return parts.find(({ readings }) => readings.some(({ entry }) => entry.submissionId === key)) ?? parts[0];
  }

  return runs.map((run) => {
    const known = [...claims.get(run)!].filter((key) => keeperOf(key) === run);
    const urgentKey = known.find((key) => urgentKeys.has(key));
    return {
      ...run,
      key: urgentKey ?? known[0] ?? run.readings[0].entry.submissionId,
      hasGrown:
        known.length === 0 || run.readings.some((each) => isUnsafe(each) && !wereUnsafe.has(readingKey(each.entry))),
      wasUrgent: urgentKey !== undefined,
      urgency: unit.archived ? null : urgencyOf(run),
      date: lastUnsafeIn(run).entry.localDate,
    };
  });
}

export function runsOn({ runs }: UnitLog, dates: Set<string>): Run[] {
  return runs.filter(({ readings }) => readings.some((each) => isUnsafe(each) && dates.has(each.entry.localDate)));
}

/**
 * A unit's unsafe items on these dates, and how its runs have turned since `before`, which is what those dates had. The
 * log must hold each of their runs to its end.
 */
export function unsafeOn(
  dates: Set<string>,
  unit: Unit,
  log: UnitLog,
  before: UnsafeTrouble[],
  now: number,
): { troubles: UnsafeTrouble[]; turns: RunTurn[] } {
  const { id: unitId, storeId } = unit;
  const runs = keyed(runsOn(log, dates), unit, before);
  const runOf = new Map(runs.flatMap((run) => run.readings.map((reading) => [reading, run] as const)));
  const isUrgent = ({ urgency }: KeyedRun): boolean => urgency !== null && urgency.from <= now;

  function troubleOn([date, readings]: [string, Reading[]]): UnsafeTrouble {
    const earlier = before.find((trouble) => trouble.date === date);
    const inRuns = readings.filter((reading) => runOf.has(reading));
    const own = [...new Set(inRuns.map((reading) => runOf.get(reading)!))];
    const last = own.at(-1);
    const endsAt = last ? (last.endedBy?.entry.at ?? GOES_ON) : 0;
    return {
      kind: 'unsafe',
      storeId,
      date,
      unit: readings.at(-1)!.entry.unit!,
      readings: readings.map((reading) => log.shown(reading)),
      until: Math.max(endsAt, ...readings.filter(bearsOnRun).map(({ entry }) => entry.at)),
      endedBy: last?.endedBy ? log.shown(last.endedBy) : null,
      urgency: last?.date === date ? last.urgency : null,
      runKeys: {
        ...earlier?.runKeys,
        ...Object.fromEntries(inRuns.map((reading) => [readingKey(reading.entry), runOf.get(reading)!.key])),
      },
      urgentRuns: own.filter((run) => (run.endedBy ? run.wasUrgent : isUrgent(run))).map(({ key }) => key),
    };
  }

  function turnsOf(run: KeyedRun): RunTurn[] {
    const { at } = run.readings.at(-1)!.entry;
    const about = { runKey: run.key, storeId, unitId, itemId: itemId('unsafe', unitId, run.date), at };
    return [
      ...(run.hasGrown ? [{ turn: 'started' as const, ...about }] : []),
      ...(isUrgent(run) && (run.hasGrown || !run.wasUrgent) ? [{ turn: 'urgent' as const, ...about }] : []),
    ];
  }

  const listed = log.readings.filter((reading) => dates.has(reading.entry.localDate) && wasEverUnsafe(reading));
  return {
    troubles: [...groupedBy(listed, ({ entry }) => entry.localDate)].map(troubleOn),
    turns: runs.flatMap(turnsOf),
  };
}
