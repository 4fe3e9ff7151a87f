import { datesFrom } from '@storelog/domain/calendar';
import type { DateRange } from '@storelog/domain/dateSpans';
import { OWN_STORY } from '@storelog/domain/entries/filing';
import { unitReadingsIn } from '@storelog/domain/entries/unitReadings';
import type { Unit } from '@storelog/domain/setup';
import type { LogItem } from '@storelog/domain/wire/log';
import type { UnitReading } from '@storelog/domain/wire/unitReadings';
import { inSteps } from '../database/steps';
import { recordsOf, type Queries } from '../database/tables';
import { pagesListing } from './log';

const PAGES_AT_A_TIME = 64;

/**
 * The unit's stories on these pages, read from two ranges of the log's index and never from its other units' checks.
 * A check's id is its unit's and then a date, and an extra reading's starts with `entry.`. The bounds differ from those
 * ids in a letter or a digit, since a PostgreSQL collation may pass over punctuation.
 */
async function unitItemsOn(queries: Queries, { id, storeId }: Unit, periods: string[]): Promise<LogItem[]> {
  const onPages = queries
    .selectFrom('entries')
    .select(['arrival', 'record'])
    .where('period', 'in', periods)
    .where('store_id', '=', storeId);
  const checks = onPages.where('record_id', '>', `${id}_1`).where('record_id', '<', `${id}_3`);
  const extras = onPages
    .where('record_id', '>', 'entry')
    .where('record_id', '<', 'ents')
    .where('record_id', 'like', `${OWN_STORY}%`)
    .where('record', 'like', `%${id}%`);
  return recordsOf((await checks.unionAll(extras).execute()).sort((a, b) => a.arrival - b.arrival));
}

/** The readings and missed checks that are listed under these dates, in order of time. Some are on other pages. */
export async function unitReadingsBetween(
  queries: Queries,
  unit: Unit,
  { from, to }: DateRange,
): Promise<UnitReading[]> {
  const pages = new Set(await pagesListing(queries, unit.storeId, datesFrom(from, to)));
  const readings: UnitReading[][] = [];
  for await (const periods of inSteps([...pages], PAGES_AT_A_TIME)) {
    readings.push(unitReadingsIn(await unitItemsOn(queries, unit, periods), unit.id));
  }
  return readings
    .flat()
    .filter(({ localDate }) => from <= localDate && localDate <= to)
    .sort((a, b) => a.at - b.at);
}
