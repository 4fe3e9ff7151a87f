import { existsSync } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import Sqlite from 'better-sqlite3';
import { explained, OperatorError } from '../OperatorError';
import { refuseCopiedSource } from './copy/marks';

/** A copy as of one instant, while the server goes on writing. It gets its name only once it is whole and on disk. */
export async function backUp(source: string, target: string): Promise<void> {
  if (!existsSync(source))
    throw new OperatorError(`There is no database at ${source}. Set DATA_DIR as the server has it.`);
  refuseCopiedSource(source, 'Back that up with pg_dump.');
  if (existsSync(target)) throw new OperatorError(`${target} already exists. Give the backup a new name.`);
  const partial = `${target}.${process.pid}.partial`;
  const copy = async (): Promise<void> => {
    const file = await open(partial, 'wx', 0o600);
    try {
      const database = new Sqlite(source, { fileMustExist: true });
      try {
        database.prepare('vacuum into ?').run(partial);
      } finally {
        database.close();
      }
      await file.sync();
    } finally {
      await file.close();
    }
    await rename(partial, target);
  };
  await explained(
    () => copy().finally(() => rm(partial, { force: true })),
    (cause) => `Cannot back up to ${target} (${cause}). Check that its folder exists, is writable and has room.`,
  );
}
