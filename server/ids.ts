import { randomInt } from 'node:crypto';

/** No two of these look alike, and none is the underscore that divides a record's id. */
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';

/** Random text that is easy to read out and to type. */
export function randomCode(length: number): string {
  return Array.from({ length }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

export function randomId(): string {
  return randomCode(14);
}
