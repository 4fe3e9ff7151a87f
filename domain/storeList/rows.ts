import type { Rule } from '../wire/fields';
import { IMPORT_LIMITS } from '../wire/imports';
import { storeFields, storeIdRule } from '../wire/setup';
import { countText } from '../wording';
import type { Column } from './headings';
import { rowsUnder, type Layout } from './layout';
import { filledCells, type TableRow } from './table';
import type { ZoneReader } from './zones';

/** A row as a store. What the row does not give is left out. */
export interface ListedStore extends Partial<Record<Column, string>> {
  number: number;
  name: string;
}

/** A row that makes no store, and why. */
export interface LeftOut {
  number: number;
  /** What the admin knows it by. */
  name: string;
  why: string;
}

export interface StoreList {
  stores: ListedStore[];
  leftOut: LeftOut[];
  problem?: string;
}

const TOTAL = /^((grand |sub[ -]?)?totals?( (number of )?stores)?[\s:=]*[\d,. ]*(stores)?|[\d,. ]+ stores)$/i;
const NOTHING = /^([–—?-]*|n\/?a|none|null|tb[acd])$/i;

/** Rows that are no stores, such as a title and a total, on top of the longest list. */
const SPARE_ROWS = 200;

function readStore({ number, cells }: TableRow, { places }: Layout, readZone: ZoneReader): ListedStore | string {
  const faults: string[] = [];
  const cellOf = (column: Column): string => cells[places[column] ?? -1] ?? '';

  function given(column: Column, rule: Rule<string>, tidied = cellOf(column)): string | undefined {
    if (column !== 'name' && NOTHING.test(tidied)) return undefined;
    const { data, error } = rule.safeParse(tidied);
    const quoted = column === 'id' || column === 'notifyEmail' ? `“${tidied}”: ` : '';
    if (error) faults.push(`${quoted}${error.issues[0].message}.`);
    return data;
  }

  const { shape } = storeFields;
  const name =
    given(
      'name',
      shape.name,
      cellOf('name')
        .replace(/ +/g, ' ')
        .replace(/^[–—?-]+$/, ''),
    ) ?? '';
  // A spreadsheet is told to keep zeros with a leading apostrophe.
  const id = given('id', storeIdRule, cellOf('id').replace(/^'/, ''));
  const address = cellOf('notifyEmail').replace(/^mailto:|^[^@]*<(.*)>$/i, '$1');
  const notifyEmail = given('notifyEmail', shape.notifyEmail, address);
  const password = given('password', shape.password);
  const zone = cellOf('timeZone');
  const timeZone = NOTHING.test(zone) ? undefined : readZone(zone);
  if (timeZone === null) return [...faults, `“${zone}” is not a time zone. Use a name like Australia/Perth.`].join(' ');
  return faults.length > 0 ? faults.join(' ') : { number, name, id, timeZone, notifyEmail, password };
}

/** Gives the test for a row that is no store, whatever its cells would pass for. */
function strayTest(body: TableRow[], { header, places }: Layout): (row: TableRow) => string | undefined {
  const read = new Set(Object.values(places));
  const fuller = body.filter(({ cells }) => cells.some((cell, place) => cell && !read.has(place)));
  const titlesEnd = header ? 0 : (body.find((row) => filledCells(row).length > 1)?.number ?? 0);
  return (row) => {
    const filled = filledCells(row);
    if ([filled[0], row.cells[places.name ?? -1] ?? ''].some((cell) => TOTAL.test(cell))) return 'It is a total.';
    if (String(filled) === String(header && filledCells(header))) return 'It repeats the headings.';
    if (filled.length === 1 && (row.number < titlesEnd || fuller.length > body.length / 2))
      return 'It has only one cell, like a title or a note.';
    if (header && row.cells.slice(header.cells.length).some(Boolean))
      return 'It has more cells than there are headings. Put quotation marks round any cell with a comma in it.';
  };
}

function tooMany(count: number): StoreList {
  const [most, has] = [IMPORT_LIMITS.stores, count].map(countText);
  const problem = `One import can have at most ${most} stores, and this list has ${has}. Paste it in parts.`;
  return { stores: [], leftOut: [], problem };
}

/** Every row under the header is either a store, or is left out with a reason. */
export function readStores(rows: TableRow[], layout: Layout, readZone: ZoneReader): StoreList {
  const body = rowsUnder(layout.header, rows);
  if (body.length > IMPORT_LIMITS.stores + SPARE_ROWS) return tooMany(body.length);
  const whyStray = strayTest(body, layout);
  const list: StoreList = { stores: [], leftOut: [] };
  const rowsById = new Map<string | undefined, number>();

  for (const row of body) {
    const { number, cells } = row;
    let store = whyStray(row) ?? readStore(row, layout, readZone);
    if (typeof store !== 'string' && store.id && rowsById.has(store.id))
      store = `Row ${rowsById.get(store.id)} has the same ID, ${store.id}.`;
    if (typeof store === 'string') {
      const [first = ''] = cells.filter((cell, place) => cell && place !== layout.places.password);
      list.leftOut.push({ number, name: cells[layout.places.name ?? -1] || first, why: store });
    } else {
      rowsById.set(store.id, number);
      list.stores.push(store);
    }
  }
  return list.stores.length > IMPORT_LIMITS.stores ? tooMany(list.stores.length) : list;
}
