import Papa from 'papaparse';
import { readLine } from '../typed';
import { countText } from '../wording';
import { headingCount } from './headings';

export interface TableRow {
  /** As a spreadsheet numbers it: blank rows count, and a line break inside a cell does not. */
  number: number;
  cells: string[];
}

/** The rows that have something in them, or why the text cannot be read. */
interface Table {
  rows: TableRow[];
  problem?: string;
}

/** Room for 1,000 characters in each row of the longest list. */
const LONGEST_TEXT = 5_000_000;

/** The first wins a tie. */
const DELIMITERS = ['\t', ';', ',', '|'];

/** A header is looked for this far down. */
export const TOP_ROWS = 30;

export function filledCells({ cells }: TableRow): string[] {
  return cells.filter(Boolean);
}

/** `="0042"` is how some systems keep a spreadsheet from dropping zeros. */
function readCell(cell: string): string {
  return readLine(cell)
    .replace(/^="(.*)"$/, '$1')
    .replace(/\s/g, ' ');
}

/** The pattern of a cell in quotation marks that holds none of these characters. */
function quotedCell(without = ''): string {
  return `"[^"${without}]*(?:""[^"${without}]*)*"`;
}

/** Two marks in a row of pasted cells, each alone in its cell. */
const DITTO_MARKS = '"\t(?:[^"\n]*\t)?"';

/**
 * A cell in quotation marks, or else one that only starts with one, which a spreadsheet's clipboard leaves as it is.
 * Marks with both a tab and a line break between them are in two rows, as ditto marks are.
 */
const STARTS_WITH_QUOTE = new RegExp(
  `(^|[\t\n])(?:(?!${DITTO_MARKS})(?:${quotedCell('\t')}|${quotedCell('\n')})(?=[\t\n]|$)|("[^\t\n]*))`,
  'g',
);

function withBareQuotesKept(text: string): string {
  return text.replace(STARTS_WITH_QUOTE, (whole, before: string, bare?: string) =>
    bare ? `${before}"${bare.replaceAll('"', '""')}"` : whole,
  );
}

/**
 * Papa Parse takes a quotation mark after a space for text, which is right only for a ditto mark, alone in its cell.
 * It also refuses a space after the list's last one.
 */
function withQuotesUnpadded(text: string, delimiter: string): string {
  const edge = `[${delimiter}\n]`;
  return text.replace(new RegExp(`(^|${edge})(?! +" *${edge}) *(${quotedCell()}) *(?=${edge}|$)`, 'g'), '$1$2');
}

function split(text: string, delimiter: string, preview = 0): Table {
  const quoted = delimiter === '\t' ? withBareQuotesKept(text) : withQuotesUnpadded(text, delimiter);
  const { data, errors } = Papa.parse<string[]>(quoted, { delimiter, newline: '\n', preview });
  const rows = data
    .map((cells, index) => ({ number: index + 1, cells: cells.map(readCell) }))
    .filter((row) => filledCells(row).length > 0);
  if (errors.length === 0) return { rows };
  const problem = `Row ${(errors[0].row ?? 0) + 1} has a quotation mark that does not pair up. Take it out.`;
  return { rows, problem };
}

/** Papa Parse's own guess is misled by a title, and by the commas in addresses. Headings decide, or else even rows. */
function delimiterOf(text: string): string {
  const trials = DELIMITERS.map((delimiter) => {
    const { rows } = split(text, delimiter, 2 * TOP_ROWS);
    const widths = rows.map(({ cells }) => cells.length).filter((width) => width > 1);
    const headings = Math.max(0, ...rows.map(({ cells }) => (cells.length > 1 ? headingCount(cells) : 0)));
    const even = Math.max(0, ...widths.map((width) => widths.filter((other) => other === width).length));
    const isOneColumn = rows.length > 0 && rows[0].cells.length === 1 && headingCount(rows[0].cells) === 1;
    // A tab is never part of a cell, where a comma often is.
    const splits = headings > 0 || (delimiter === '\t' ? even > 0 : !isOneColumn && widths.length > rows.length / 2);
    return { delimiter, splits, headings, even: delimiter === '\t' ? Infinity : even };
  });
  const [best] = trials.filter(({ splits }) => splits).sort((a, b) => b.headings - a.headings || b.even - a.even);
  return best?.delimiter ?? DELIMITERS[0];
}

/** Cells that were pasted from a spreadsheet, or the text of a CSV file. */
export function readTable(pasted: string): Table {
  if (pasted.length > LONGEST_TEXT) {
    const most = countText(LONGEST_TEXT);
    return { rows: [], problem: `A list can have at most ${most} characters. Paste fewer columns or rows.` };
  }
  const text = pasted.replace(/^\ufeff/, '').replace(/\r\n?/g, '\n');
  // Excel does not show this line, so it is not numbered.
  const [hint = '', delimiter = delimiterOf(text)] = /^"?sep=([\t;,|])"?[\t;,| ]*\n/i.exec(text) ?? [];
  const { rows, problem } = split(text.slice(hint.length), delimiter);
  return problem ? { rows: [], problem } : { rows };
}
