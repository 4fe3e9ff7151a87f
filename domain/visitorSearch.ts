import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { plainText } from './spellings';
import { digitCount } from './typed';

// How a visitor is found. What they gave and what an admin types are brought to one plain form, so that a database
// has only to compare characters. Only the server imports this, as the phone library's tables are large.

/** A visitor as a search reads them. Each of the `words` has a space before it. */
interface VisitorKey {
  words: string;
  phone: string;
}

/** A key fits a term if its words hold every piece of any one spelling, or if it has that phone. */
export interface SearchTerm {
  spellings: string[][];
  /** Fits a phone that holds these digits, or that they end in: either may lack a country or area code. */
  phone?: string;
}

const FEWEST_PHONE_DIGITS = 4;
const EMAIL = /[^\s<>()",;:]*@[^\s<>()",;:]*[\p{L}\p{N}]/gu;
const NUMBER = /(?<![\p{L}\d])\+?\d[\d\s\p{P}−]*(?![\p{L}\d])/gu;

/** Unicode lays every script's digits out in rows of ten, from zero. */
function digitValue(digit: string): string {
  let value = 0;
  while (digitCount(String.fromCodePoint(digit.codePointAt(0)! - value - 1)) > 0) value++;
  return String(value % 10);
}

function plain(text: string): string {
  return plainText(text).replace(/(?!\d)\p{Nd}/gu, digitValue);
}

function wordsIn(text: string): string[] {
  return text.replace(/([^ -~])(?=[a-z])/gu, '$1 ').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** Without the country code, where a `+` or `00` shows that there is one, and without a leading 0. */
function nationalDigits(phone: string): string {
  const dialled = phone.replace(/^[^\d+]+/, '').replace(/^00(11)?/, '+');
  const national = dialled.startsWith('+') ? parsePhoneNumberFromString(dialled)?.nationalNumber : undefined;
  return (national ?? phone.replace(/\D/g, '')).replace(/^0/, '');
}

/** Each word with the rest run on to it, so that `van der Berg` is found by `berg`, `der` and `vanderberg`. */
function runOnWords(name: string): string[] {
  const words = wordsIn(plain(name));
  return words.map((_, first) => words.slice(first).join(''));
}

export function visitorKey(visitor: Record<'name' | 'company' | 'phone' | 'email', string>): VisitorKey {
  const email = plain(visitor.email);
  const words = [...runOnWords(visitor.name), ...runOnWords(visitor.company), email, ...wordsIn(email)];
  return { words: ` ${[...new Set(words)].join(' ')}`, phone: nationalDigits(plain(visitor.phone)) };
}

/** `ann` starts a word, and so does not find Joanna. Other scripts may put no space before a name. */
function pieceOf(word: string): string {
  return /^[a-z\d]/.test(word) ? ` ${word}` : word;
}

/** Word by word in any order, or as one word, as `Mc Donald` is. */
function spellingsOf(text: string): string[][] {
  const words = wordsIn(text);
  return words.length > 1 ? [words.map(pieceOf), [pieceOf(words.join(''))]] : [words.map(pieceOf)];
}

/** A visitor is found if their key fits every term. Text with no letter or digit has no terms, and finds nobody. */
export function searchTerms(typed: string): SearchTerm[] {
  const terms: SearchTerm[] = [];
  const rest = plain(typed)
    .replace('mailto:', ' ')
    .replace(EMAIL, (email) => {
      terms.push({ spellings: [[pieceOf(email)]] });
      return ' ';
    })
    .replace(NUMBER, (number) => {
      if (digitCount(number) < FEWEST_PHONE_DIGITS) return number;
      const national = nationalDigits(number);
      const phone = national.length < FEWEST_PHONE_DIGITS ? number.replace(/\D/g, '') : national;
      terms.push({ spellings: [[pieceOf(wordsIn(number).join(''))]], phone });
      return ' ';
    });
  return wordsIn(rest).length > 0 ? [...terms, { spellings: spellingsOf(rest) }] : terms;
}
