import Papa from 'papaparse';
import type { RowResult } from './run';

const HEADINGS = ['Row', 'Store name', 'Store ID', 'Password', 'Email', 'Note'];

const FORMULA = /^[=+\-@\t\r＝＋－＠]/;

/** Such as `0042`, `12e3`, `3-4` or `mar12`, which a spreadsheet would turn into a number or a date. */
const CHANGEABLE = /^0\d+$|^\d{12,}$|^\d+(e-?|-)\d|^[\d-]*(jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec)[\d-]+$/;

function noteOn({ store, password, isUnfinished }: RowResult): string {
  if (!store) return 'Not imported.';
  if (isUnfinished) return 'Another import has given it a password.';
  if (!password) return 'It keeps the password that it had.';
  if (FORMULA.test(password)) return 'The password starts after the apostrophe.';
  return CHANGEABLE.test(store.id) ? `Sign in as ${store.id}.` : '';
}

/** A CSV file for a spreadsheet. A tab after an ID keeps it as text, and a sign-in ignores that tab. */
export function passwordFile(results: RowResult[]): string {
  const rows = results.map((result) => {
    const { number, name, store, password = '' } = result;
    const { id = '', notifyEmail = '' } = store ?? {};
    return [number, name, CHANGEABLE.test(id) ? `${id}\t` : id, password, notifyEmail, noteOn(result)];
  });
  const csv = Papa.unparse([HEADINGS, ...rows], { escapeFormulae: FORMULA, quotes: (cell) => /[;\t]/.test(cell) });
  // Without the byte order mark, Excel reads the file in the computer's own code page.
  return `\ufeff${csv}\r\n`;
}

/** Each run's file has its own name, so that it replaces no other. Ids that are made close together start alike. */
export function passwordFileName(runId: string): string {
  return `store-passwords-${runId.slice(-4)}.csv`;
}
