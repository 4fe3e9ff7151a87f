import { isDate } from './calendar';

// Text as people type or paste it. A reader gives null for text that it cannot be sure of.

/** Direction controls, soft hyphens, zero-width spaces and the like. Not joiners, which scripts and emoji need. */
const STOWAWAYS = /[\p{Bidi_Control}\u00ad\u200b\u2060\ufeff\ufff9-\ufffc]/gu;
const LINE_BREAK = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
/** Other control characters, and letters that are drawn as a gap. NUL stays, so that a field can refuse it. */
const GAP = /(?:(?![\0\n])[\p{Cc}\u2800\u3164\uffa0])+/gu;
export const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const JOINED_TO_NOTHING = /(^|\s)\p{Default_Ignorable_Code_Point}+/gu;

/** What every field starts with. The result is never longer, and is empty if nothing in the text can be seen. */
export function readText(text: string): string {
  return text
    .replace(STOWAWAYS, '')
    .replace(LINE_BREAK, '\n')
    .replace(GAP, ' ')
    .replace(JOINED_TO_NOTHING, '$1')
    .trim();
}

export function readLine(text: string): string {
  return readText(text).replace(/\n+/g, ' ');
}

export function isBlank(text: string): boolean {
  return readText(text) === '';
}

export function hasLetter(text: string): boolean {
  return /\p{L}/u.test(text.replace(INVISIBLE, ''));
}

export function digitCount(text: string): number {
  return text.match(/\p{Nd}/gu)?.length ?? 0;
}

/** An email address or a store ID, the same from any keyboard: `＠` is `@`, and `ë` is one character. */
export function readAddress(text: string): string {
  const narrow = readLine(text).replace(/[！-～]/g, (wide) => wide.normalize('NFKC'));
  // In pieces longer than any address, because one huge run of accents takes seconds to normalise.
  return narrow.replace(/.{1,1000}/gu, (piece) => piece.normalize('NFC'));
}

/** `−18`, `-18`, `4,5`, `.5`, `4.` and `5 °C`. */
export function readNumber(text: string): number | null {
  const plain = readLine(text)
    .normalize('NFKC')
    .replace(/[−–—]/g, '-')
    .replace(/ ?(°|°? ?c)$/i, '')
    .replace(/^([+-]) /, '$1')
    .replace(/,(?=\d{0,2}$)/, '.');
  // Adding zero turns −0 into 0.
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) + 0 : null;
}

/** `9:00`, `09:00`, `0900`, `9.00`, `9am` and `9` as `09:00`. */
export function readCheckTime(text: string): string | null {
  const match = /^(\d{1,2})(?:[:.h]?([0-5]\d))?\s*(?:([ap])\.?m\.?)?$/.exec(
    text.normalize('NFKC').trim().toLowerCase(),
  );
  if (!match) return null;
  const [, hourText, minutes = '00', half] = match;
  const typedHour = Number(hourText);
  if (half ? typedHour < 1 || typedHour > 12 : typedHour > 23) return null;
  const hour = half ? (typedHour % 12) + (half === 'p' ? 12 : 0) : typedHour;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

/** Both readings of a time such as `5` or `1:30`, which as often means the afternoon. `05:00` and `5am` give null. */
export function amOrPm(text: string): { am: string; pm: string } | null {
  const plain = readLine(text).normalize('NFKC');
  const [am, pm] = [readCheckTime(`${plain}am`), readCheckTime(`${plain}pm`)];
  return am && pm && !plain.startsWith('0') && am >= '01:00' && am < '07:00' ? { am, pm } : null;
}

/** Splits a typed list of times at commas, semicolons and spaces, keeping `9 am` whole. */
export function splitCheckTimes(text: string): string[] {
  return readLine(text)
    .normalize('NFKC')
    .replace(/\s+(?=[ap]\.?m)/gi, '')
    .split(/[\s,;]+/)
    .filter(Boolean);
}

/** What a date field holds while it is neither empty nor a date. */
export const UNFINISHED_DATE = 'unfinished';

/** A browser's date field gives the year `25` as `0025`, which is read as 2025. */
export function readDate(text: string): string | null {
  const date = text.replace(/^00/, '20');
  return isDate(date) ? date : null;
}
