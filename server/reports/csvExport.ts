import { setImmediate as nextTurn } from 'node:timers/promises';
import { stringify } from 'csv-stringify/sync';
import { datesFrom } from '@storelog/domain/calendar';
import type { DateRange } from '@storelog/domain/dateSpans';
import { asAt, type Store, type StoreSetup } from '@storelog/domain/setup';
import { localDateAt, localTimeAt, MINUTE } from '@storelog/domain/time';
import type { ExportName } from '@storelog/domain/wire/api';
import type { Context } from '../context';
import { chunksOf, ROWS_AT_A_TIME } from '../database/steps';
import type { Queries } from '../database/tables';
import { sweptToNow } from '../entries/sweptToNow';
import { route, setupFor, type Route } from '../http/route';
import { setupsByName } from '../setup/readSetups';
import { streamedFile } from './streamedFile';

/** A number stays a number, so that −18.5 is not mistaken for a formula. */
type CsvCell = string | number | null;

/** One store's part of a file. */
type CsvScope = StoreSetup & DateRange;

export interface CsvLayout<Kept> {
  name: ExportName;
  /** The records that are listed under some dates of the range, in order. */
  recordsOn(queries: Queries, scope: CsvScope, dates: string[]): Promise<Kept[]>;
  /** When it happened. All of its row's times are given in the zone that the store had then. */
  timeOf(record: Kept, store: Store): number;
  columns: Record<string, (record: Kept, timeZone: string) => CsvCell>;
}

const CSV_FORMAT = { escape_formulas: true, record_delimiter: 'windows', quoted_match: /[;\t\r\n]/ } as const;

const MOST_DAYS_AT_A_TIME = 31;

export function timeCell(timeZone: string, instant: number | null): CsvCell {
  return instant === null ? null : `${localDateAt(timeZone, instant)} ${localTimeAt(timeZone, instant)}`;
}

export function yesNoCell(flag: boolean): CsvCell {
  return flag ? 'Yes' : 'No';
}

export function correctionCell(correctionMs: number): CsvCell {
  return correctionMs === 0 ? null : Math.round(correctionMs / MINUTE);
}

/** So many of a store's days as come to one statement's worth of rows. */
function daysAtATime({ units, tasks }: StoreSetup): number {
  const rowsADay = units.reduce((rows, { checkTimes }) => rows + checkTimes.length, tasks.length);
  return Math.min(Math.ceil(ROWS_AT_A_TIME / rowsADay), MOST_DAYS_AT_A_TIME);
}

/** In short steps, each taken when the reader is ready, so that no file fills the memory or holds up other requests. */
async function* csvText<Kept>(
  queries: Queries,
  layout: CsvLayout<Kept>,
  setups: StoreSetup[],
  { from, to }: DateRange,
): AsyncGenerator<string> {
  // Without the byte order mark, Excel reads the file in the computer's own code page.
  yield stringify([['Store', ...Object.keys(layout.columns), 'Store ID', 'Time zone']], { ...CSV_FORMAT, bom: true });
  const cells = Object.values(layout.columns);
  const allDates = datesFrom(from, to);
  for (const setup of setups) {
    const { store } = setup;
    for (const dates of chunksOf(allDates, daysAtATime(setup))) {
      const rows = (await layout.recordsOn(queries, { ...setup, from, to }, dates)).map((record) => {
        const { timeZone } = asAt(store.history, layout.timeOf(record, store));
        return [store.name, ...cells.map((cell) => cell(record, timeZone)), store.id, timeZone];
      });
      // Also with no rows, as this is where the work stops if the reader has gone.
      yield stringify(rows, CSV_FORMAT);
      await nextTurn();
    }
  }
}

/** One store's file, or without `storeId` the chain's, store by store. */
export function csvRoute<Kept>(context: Context, layout: CsvLayout<Kept>): Route {
  return route(`GET /admin/export/${layout.name}.csv`, async ({ caller, query, reply }) => {
    const { storeId, from, to } = query;
    await sweptToNow(context, storeId);
    const setups = storeId === undefined ? await setupsByName(context) : [await setupFor(context, caller, storeId)];
    const name = `${layout.name}-${storeId ?? 'all-stores'}-${from}-to-${to}.csv`;
    reply.type('text/csv; charset=utf-8').header('content-disposition', `attachment; filename="${name}"`);
    return streamedFile(context, reply, csvText(context.database.queries, layout, setups, query));
  });
}
