import { plainText } from '../spellings';
import type { VisitPublic } from '../visits';

const WORD = /[\p{L}\p{M}\p{N}]+/gu;

/** An initial, or a number, would be found all over a note. */
const TELLING = /\p{L}.*\p{L}/u;

/** As given, and with no accents. */
function spellingsOf(text: string): string[][] {
  return [text, plainText(text)].map((spelling) => spelling.match(WORD) ?? []);
}

/**
 * The note with `mask` in place of each word of the visitor's name, and of their whole company. One word of a company,
 * such as "Fridge", is too likely to be about something else.
 */
export function maskedNote(
  note: string,
  { name, company }: Pick<VisitPublic, 'name' | 'company'>,
  mask: (word: string) => string,
): string {
  const wholes = [company, name].flatMap(spellingsOf).filter((words) => TELLING.test(words.join('')));
  const parts = spellingsOf(name).flatMap((words) => words.filter((word) => TELLING.test(word)));
  const sought = [...wholes.map((words) => words.join('[\\s\\p{P}]*')), ...parts];
  if (sought.length === 0) return note;
  // Scripts with no capitals may put no space round a name.
  const mention = new RegExp(`(?<!\\p{LC})(?:${sought.join('|')})(?!\\p{LC})`, 'giu');
  return note.replace(mention, (found) => found.replace(WORD, mask));
}
