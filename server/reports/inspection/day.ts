import { Readable } from 'node:stream';
import { addDays, datesFrom, weekdayOf, weekKeyOf } from '@storelog/domain/calendar';
import { periodByKey } from '@storelog/domain/cleaning';
import { countsBetween, type Counts } from '@storelog/domain/entries/counts';
import { entriesIn, storiesIn } from '@storelog/domain/entries/story';
import { unitReadingsIn } from '@storelog/domain/entries/unitReadings';
import { groupedBy } from '@storelog/domain/lists';
import { cleaningLines, type CleaningLine } from '@storelog/domain/statuses';
import type { VisitPublic } from '@storelog/domain/visits';
import type { ListedEntry, LogItem } from '@storelog/domain/wire/log';
import type { UnitReading } from '@storelog/domain/wire/unitReadings';
import type { Queries } from '../../database/tables';
import { itemsOn, pagesListing } from '../../entries/log';
import { visitsOn } from '../../visits/read';
import type { Scope } from './scope';

export interface UnitDay {
  unitId: string;
  items: LogItem[];
  /** Those of the day before, whose unsafe run may go on past midnight. */
  itemsBefore: LogItem[];
  /** Missed checks too. */
  readings: UnitReading[];
  counts: Counts;
}

/** All that is listed under one date. */
export interface Day {
  date: string;
  entries: ListedEntry[];
  /** In the order of the round. */
  units: UnitDay[];
  /** The counts of the tasks, and of entries that name no known unit. */
  otherCounts: Counts;
  /** A week's tasks are under its Sunday, or under the last date of the report if that comes first. */
  cleaning: CleaningLine[];
  visits: VisitPublic[];
}

/** What the database holds for one date. */
interface Stored extends Pick<Day, 'date' | 'visits'> {
  periodKeys: string[];
  items: LogItem[];
  byUnit: Map<string | undefined, LogItem[]>;
}

async function storedOn(queries: Queries, { store, to }: Scope, date: string): Promise<Stored> {
  const periodKeys = weekdayOf(date) === 7 || date === to ? [date, weekKeyOf(date)] : [date];
  const items = await itemsOn(queries, store.id, [...periodKeys, ...(await pagesListing(queries, store.id, [date]))]);
  const byUnit = groupedBy(items, ({ unit }) => unit?.unitId);
  return { date, periodKeys, items, byUnit, visits: await visitsOn(queries, store.id, date) };
}

function dayOf({ store, units, tasks, now }: Scope, stored: Stored, before: Stored): Day {
  const { date, periodKeys, items, byUnit, visits } = stored;
  const others = storiesIn(byUnit.get(undefined) ?? []);
  return {
    date,
    entries: entriesIn(items).filter(({ localDate }) => localDate === date),
    units: units.flatMap(({ id: unitId }) => {
      const own = byUnit.get(unitId) ?? [];
      const readings = unitReadingsIn(own, unitId).filter(({ localDate }) => localDate === date);
      if (readings.length === 0) return [];
      const counts = countsBetween(storiesIn(own).values(), date, date);
      return { unitId, items: own, itemsBefore: before.byUnit.get(unitId) ?? [], readings, counts };
    }),
    otherCounts: countsBetween(others.values(), date, date),
    cleaning: periodKeys
      .map((key) => periodByKey(store, key))
      .flatMap((period) => (period.startsAt <= now ? cleaningLines(store, tasks, period, others, now) : [])),
    visits,
  };
}

/** In order. PostgreSQL reads the next days while one is worked out. */
export async function* daysOf(queries: Queries, scope: Scope): AsyncGenerator<Day> {
  const dates = Readable.from(datesFrom(scope.from, scope.to));
  let before = await storedOn(queries, scope, addDays(scope.from, -1));
  for await (const stored of dates.map((date) => storedOn(queries, scope, date), { concurrency: 2 })) {
    yield dayOf(scope, stored, before);
    before = stored;
  }
}
