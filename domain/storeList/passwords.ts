import type { PasswordState } from '../wire/imports';

// Sixteen times four syllables, so that a byte picks one without bias. No letter looks like a digit.
const CONSONANTS = 'bdfghjkmnprstvwz';
const VOWELS = 'aeou';

/** Six bits each. */
export const PASSWORD_BYTES = 7;

/** Small letters that can be said aloud, so a tablet's keyboard never has to be switched. */
export function passwordFrom(randomBytes: Uint8Array): string {
  return Array.from(randomBytes, (byte) => CONSONANTS[byte % 16] + VOWELS[(byte >> 4) % 4]).join('');
}

/** Whether a later run may give an imported store another password. Never once it is in use or has been changed. */
export function isReplaceable(password: PasswordState, evenHandedOver: boolean): boolean {
  return password === 'not_handed_over' || (password === 'handed_over' && evenHandedOver);
}
