import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { stringify } from 'csv-stringify/sync';
import { datesFrom } from '@storelog/domain/calendar';
import { storeDateAt, storeTimeAt, type Store } from '@storelog/domain/setup';
import { MINUTE } from '@storelog/domain/time';
import { exportQuery } from '@storelog/domain/wire/setup';
import type { Context } from '../context';
import type { Queries } from '../database/tables';
import { route, setupFor, type Route } from './route';

/** A number stays a number, so that −18.5 is not mistaken for a formula. */
type CsvCell = string | number | null;

export interface CsvLayout<Kept> {
  name: string;
  /** The records that are listed under one date of a range that starts at `from`. */
  recordsOn(queries: Queries, storeId: string, date: string, from: string): Promise<Kept[]>;
  columns: Record<string, (record: Kept, store: Store) => CsvCell>;
}

const CSV_FORMAT = { escape_formulas: true, record_delimiter: 'windows', quoted_match: /[;\t\r\n]/ } as const;

export function timeCell(store: Store, instant: number | null): CsvCell {
  return instant === null ? null : `${storeDateAt(store, instant)} ${storeTimeAt(store, instant)}`;
}

export function yesNoCell(flag: boolean): CsvCell {
  return flag ? 'Yes' : 'No';
}

export function correctionCell(correctionMs: number): CsvCell {
  return correctionMs === 0 ? null : Math.round(correctionMs / MINUTE);
}

/** A day at a time, so that a year's export neither fills the memory nor holds up other requests. */
async function* csvText<Kept>(
  queries: Queries,
  layout: CsvLayout<Kept>,
  store: Store,
  dates: string[],
): AsyncGenerator<string> {
  // Without the byte order mark, Excel reads the file in the computer's own code page.
  yield stringify([['Store', ...Object.keys(layout.columns)]], { ...CSV_FORMAT, bom: true });
  const cells = Object.values(layout.columns);
  for (const date of dates) {
    const records = await layout.recordsOn(queries, store.id, date, dates[0]);
    const rows = records.map((record) => [store.name, ...cells.map((cell) => cell(record, store))]);
    if (rows.length > 0) yield stringify(rows, CSV_FORMAT);
    await nextTurn();
  }
}

export function csvRoute<Kept>(context: Context, layout: CsvLayout<Kept>): Route {
  return route({
    method: 'GET',
    url: `/admin/export/${layout.name}.csv`,
    summary: `A store's ${layout.name} file for a range of dates`,
    access: 'admin',
    query: exportQuery,
    async handle({ caller, query: { storeId, from, to }, reply }) {
      const { store } = await setupFor(context, caller, storeId);
      reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="${layout.name}-${store.id}-${from}-to-${to}.csv"`);
      return Readable.from(csvText(context.database.queries, layout, store, datesFrom(from, to)));
    },
  });
}
