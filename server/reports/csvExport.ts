import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { stringify } from 'csv-stringify/sync';
import { datesFrom } from '@storelog/domain/calendar';
import { asAt, type Store, type StoreSetup } from '@storelog/domain/setup';
import { localDateAt, localTimeAt, MINUTE } from '@storelog/domain/time';
import type { ExportName } from '@storelog/domain/wire/api';
import type { Context } from '../context';
import type { Queries } from '../database/tables';
import { route, setupFor, type Route } from '../http/route';

/** A number stays a number, so that −18.5 is not mistaken for a formula. */
type CsvCell = string | number | null;

/** What one file covers: a store, a range of dates, and all that had happened by `now`. */
interface CsvScope extends StoreSetup {
  from: string;
  to: string;
  now: number;
}

export interface CsvLayout<Kept> {
  name: ExportName;
  /** The records that are listed under one date of the range. */
  recordsOn(queries: Queries, scope: CsvScope, date: string): Promise<Kept[]>;
  /** When it happened. All of its row's times are given in the zone that the store had then. */
  timeOf(record: Kept, store: Store): number;
  columns: Record<string, (record: Kept, timeZone: string) => CsvCell>;
}

const CSV_FORMAT = { escape_formulas: true, record_delimiter: 'windows', quoted_match: /[;\t\r\n]/ } as const;

export function timeCell(timeZone: string, instant: number | null): CsvCell {
  return instant === null ? null : `${localDateAt(timeZone, instant)} ${localTimeAt(timeZone, instant)}`;
}

export function yesNoCell(flag: boolean): CsvCell {
  return flag ? 'Yes' : 'No';
}

export function correctionCell(correctionMs: number): CsvCell {
  return correctionMs === 0 ? null : Math.round(correctionMs / MINUTE);
}

/** A day at a time, so that a year's export neither fills the memory nor holds up other requests. */
async function* csvText<Kept>(queries: Queries, layout: CsvLayout<Kept>, scope: CsvScope): AsyncGenerator<string> {
  const { store } = scope;
  // Without the byte order mark, Excel reads the file in the computer's own code page.
  yield stringify([['Store', ...Object.keys(layout.columns), 'Store ID', 'Time zone']], { ...CSV_FORMAT, bom: true });
  const cells = Object.values(layout.columns);
  for (const date of datesFrom(scope.from, scope.to)) {
    const rows = (await layout.recordsOn(queries, scope, date)).map((record) => {
      const { timeZone } = asAt(store.history, layout.timeOf(record, store));
      return [store.name, ...cells.map((cell) => cell(record, timeZone)), store.id, timeZone];
    });
    if (rows.length > 0) yield stringify(rows, CSV_FORMAT);
    await nextTurn();
  }
}

export function csvRoute<Kept>(context: Context, layout: CsvLayout<Kept>): Route {
  return route(`GET /admin/export/${layout.name}.csv`, async ({ caller, query: { storeId, from, to }, reply }) => {
    const setup = await setupFor(context, caller, storeId);
    reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', `attachment; filename="${layout.name}-${storeId}-${from}-to-${to}.csv"`);
    return Readable.from(csvText(context.database.queries, layout, { ...setup, from, to, now: context.now() }));
  });
}
