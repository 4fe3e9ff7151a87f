// When rows grow, shrink or go, SQLite moves their neighbours and can leave copies behind, even with secure_delete.
// So what may have to be erased is kept in tables whose rows are only ever added, or overwritten at the same size.

/** JSON's null, padded to the size of what it replaces. */
export function blanked(json: string): string {
  return 'null'.padEnd(Buffer.byteLength(json));
}

/** The same for plain text. */
export function spacedOut(text: string): string {
  return ' '.repeat(Buffer.byteLength(text));
}

/** The same for a word that people will see is missing. */
export function starredOut(word: string): string {
  return '*'.repeat(Buffer.byteLength(word));
}
