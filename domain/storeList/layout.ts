import { hasLetter } from '../typed';
import { headingCount, headingRank, type Column } from './headings';
import { filledCells, TOP_ROWS, type TableRow } from './table';
import type { ZoneReader } from './zones';

/** Which cell of a row holds what, counting from 0. Null where the list has no such column. */
export type Places = Record<Column, number | null>;

export interface Layout {
  header: TableRow | null;
  places: Places;
}

/** Enough rows to tell what a column holds. */
const SAMPLE = 200;

export function widthOf(rows: TableRow[]): number {
  return rows.reduce((width, { cells }) => Math.max(width, cells.length), 0);
}

export function rowsUnder(header: TableRow | null, rows: TableRow[]): TableRow[] {
  return rows.filter(({ number }) => number > (header?.number ?? 0));
}

/** The row near the top with the most known headings. */
export function guessHeader(rows: TableRow[]): TableRow | null {
  const top = rows.slice(0, TOP_ROWS);
  const isWide = top.some((row) => filledCells(row).length > 1);
  const candidates = top.flatMap((row, index) => {
    const isTitle = isWide && filledCells(row).length === 1;
    const isStore = row.cells.some((cell) => /@|^\d+$/.test(cell));
    // A word such as "Supermarket" heads nothing if other rows have it in that column.
    const others = top.filter(({ cells }) => String(cells) !== String(row.cells));
    const count = headingCount(row.cells.filter((cell, place) => others.every(({ cells }) => cells[place] !== cell)));
    const isBelowStores = top.slice(0, index).some((above) => filledCells(above).length >= row.cells.length);
    return isTitle || count < (isStore || (isWide && isBelowStores) ? 2 : 1) ? [] : { row, count };
  });
  return candidates.sort((a, b) => b.count - a.count)[0]?.row ?? null;
}

function mostly(cells: string[], holds: (cell: string) => unknown): boolean {
  return cells.filter(holds).length > cells.length / 2;
}

function mostlyDiffer(cells: string[]): boolean {
  return new Set(cells).size > cells.length / 2;
}

/** Some lists have the chain's own name in every row, and the store's beside it. */
function isBrand(cells: string[]): boolean {
  return cells.length > 5 && new Set(cells).size <= cells.length / 5;
}

/** `0042` or `WA-17`. */
function isCode(cell: string): boolean {
  return /^'?[a-z_-]{0,5}\d[\w-]{0,8}$/i.test(cell);
}

/** Finds each column by its heading, or else by what it holds. A password is only ever found by its heading. */
export function guessPlaces(rows: TableRow[], header: TableRow | null, readZone: ZoneReader): Places {
  const body = rowsUnder(header, rows).slice(0, SAMPLE);
  const wide = body.filter((row) => filledCells(row).length > 1);
  let free = Array.from({ length: widthOf(header ? [header, ...body] : body) }, (_, place) => ({
    place,
    heading: header?.cells[place] ?? '',
    cells: (wide.length > 0 ? wide : body).map(({ cells }) => cells[place]).filter(Boolean),
  }));

  function take(column: (typeof free)[number] | undefined): number | null {
    free = free.filter((other) => other !== column);
    return column?.place ?? null;
  }
  /** "Store" or "Branch" may head either names or IDs, so its cells have to suit. */
  function headed(column: Column, suits: (cells: string[]) => boolean = () => true): number | null {
    const rankOf = ({ heading }: { heading: string }): number => headingRank(column, heading);
    const lastIfBrand = ({ cells }: { cells: string[] }): number => Number(column === 'name' && isBrand(cells));
    const isEither = (heading: string): boolean =>
      Math.min(headingRank('name', heading), headingRank('id', heading)) >= 0;
    const found = free.filter((one) => rankOf(one) >= 0 && (!isEither(one.heading) || suits(one.cells)));
    return take(found.sort((a, b) => lastIfBrand(a) - lastIfBrand(b) || rankOf(a) - rankOf(b))[0]);
  }
  function holding(suits: (cells: string[]) => boolean): number | null {
    return take(free.find(({ cells }) => suits(cells)));
  }

  const areCodes = (cells: string[]): boolean => mostly(cells, isCode) && mostlyDiffer(cells);
  const areWords = (cells: string[]): boolean => mostly(cells, (cell) => hasLetter(cell) && !isCode(cell));
  const password = headed('password');
  const notifyEmail = headed('notifyEmail') ?? holding((cells) => mostly(cells, (cell) => cell.includes('@')));
  const timeZone =
    headed('timeZone') ?? holding((cells) => mostly(cells, (cell) => cell.includes('/') && readZone(cell)));
  const name =
    headed('name', areWords) ?? holding((cells) => areWords(cells) && mostlyDiffer(cells)) ?? holding(areWords);
  // Further along a row, a number is more likely to be a postcode.
  const id = header ? headed('id', areCodes) : take(free.find(({ place, cells }) => place < 2 && areCodes(cells)));
  return { name, id, timeZone, notifyEmail, password };
}
