import { INVISIBLE, readLine } from './typed';

// When two spellings of a name count as the same, from the strictest sense to the loosest.

/** Equal for two spellings of one name: case, spacing and invisible characters make no difference. */
export function nameKey(name: string): string {
  const seen = readLine(name).replace(INVISIBLE, '').normalize('NFKC');
  return seen.replace(/\s+/g, ' ').trim().toLowerCase();
}

/** Letters that Unicode does not split into a plain letter and an accent. */
// prettier-ignore
const PLAIN_LETTERS: Record<string, string | undefined> = {
  æ: 'ae', ð: 'd', đ: 'd', ə: 'e', ħ: 'h', ı: 'i', ł: 'l', ŋ: 'n', ø: 'o', œ: 'oe', ß: 'ss', þ: 'th', ŧ: 't', ς: 'σ',
};

/** In lower case, with no accents or apostrophes. Visitors' keys are stored in this form, so a change must remake them. */
export function plainText(text: string): string {
  return nameKey(text)
    .normalize('NFD')
    .replace(/[\p{Mn}'‘’ʻʼ]/gu, '')
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

function plainWords(text: string): string[] {
  return plainText(text).split(/[\s\p{P}]+/u);
}

/** Finds a name that has every typed word in it, whatever the case, accents and punctuation. */
export function searchFor(typed: string): (name: string) => boolean {
  const words = plainWords(typed);
  return (name) => {
    const known = plainWords(name).join(' ');
    return words.every((word) => known.includes(word));
  };
}

/** Whether one person could have typed both, meaning the same: `Zoë O’Neil` and `zoe oneil`. */
export function readsAlike(one: string, other: string): boolean {
  return plainWords(one).join('') === plainWords(other).join('');
}
