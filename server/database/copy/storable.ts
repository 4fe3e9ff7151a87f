const REPLACEMENT = '\ufffd';

const SUSPECT_ESCAPE = /\\u(0000|d[89a-f])/i;

/** Every escape in turn, so that a typed backslash starts none. NUL and half a character are captured. */
const ESCAPE = /\\ud[89ab]..\\ud[c-f]..|(\\u0000|\\ud[89a-f]..)|\\./gi;

function isJson(text: string): boolean {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

/**
 * PostgreSQL stores no NUL, and reads no field of JSON that has NUL or half a character escaped anywhere in it. Each
 * becomes U+FFFD, as bytes that are not UTF-8 already have when SQLite's text is read.
 */
export function storable(text: string): string {
  const plain = text.replaceAll('\0', REPLACEMENT);
  if (!SUSPECT_ESCAPE.test(plain) || !isJson(plain)) return plain;
  return plain.replace(ESCAPE, (escape, refused) => (refused ? REPLACEMENT : escape));
}

export function hasReplacement(text: string): boolean {
  return text.includes(REPLACEMENT);
}
