import { nameKey } from '../spellings';

/** What an import reads from a row. */
export const COLUMNS = ['name', 'id', 'timeZone', 'notifyEmail', 'password'] as const;
export type Column = (typeof COLUMNS)[number];

const PLACE = '(store|shop|branch|site|outlet|location|restaurant|supermarket|venue)';
const NUMBER = '(id|#|no|nr|num|number|code|ref)';

/** The usual headings of each column, the surest first. They are matched without case, spaces or punctuation. */
const HEADINGS: Record<Column, RegExp[]> = {
  name: [`${PLACE}name`, `name(of${PLACE})?`, 'trading(name|as)|displayname', 'businessname|title', PLACE].map(whole),
  id: [`${PLACE}id`, `${PLACE}${NUMBER}`, 'id|login|username', 'code|number', PLACE].map(whole),
  timeZone: [`(${PLACE}|iana)?(timezone|tz)(name|id)?`, '.*timezone.*'].map(whole),
  notifyEmail: [
    '(notif|alert)[a-z]*email(address)?',
    `${PLACE}email(address)?`,
    'e?mail(address)?',
    '.{0,20}email.{0,10}',
  ].map(whole),
  password: [`(${PLACE}|tablet|initial|login)?(password|passwd|pwd|passcode|passphrase)`].map(whole),
};

function whole(pattern: string): RegExp {
  return new RegExp(`^(${pattern})$`);
}

/** How sure it is that this cell heads that column, 0 being the surest. It is −1 if it does not. */
export function headingRank(column: Column, cell: string): number {
  const letters = nameKey(cell)
    .replace(/\(.*\)/, '')
    .replace(/[^\p{L}\d#@]/gu, '');
  return letters.includes('@') ? -1 : HEADINGS[column].findIndex((heading) => heading.test(letters));
}

export function headingCount(cells: string[]): number {
  return cells.filter((cell) => COLUMNS.some((column) => headingRank(column, cell) >= 0)).length;
}
