import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { scratchFolder } from './testStore';

/** A copy of a backup made by release 0.1.0. It is never made again: each release adds its own beside it. */
export function releasedDatabase() {
  const file = join(scratchFolder(), 'storelog.db');
  copyFileSync(join(__dirname, '../database/fixtures/0.1.0.db'), file);
  return file;
}
