import { dirname } from 'node:path';
import type { TestContext } from 'node:test';
import { openDatabase } from '../database/open';
import { storelog } from './built';
import { freshDatabase, onPostgres, POSTGRES_URL } from './postgres';
import { eventually } from './testStore';

export const NEEDS_POSTGRES = { skip: !POSTGRES_URL && 'needs npm run test:postgres' };

/** The built command on this file's folder, and an empty PostgreSQL database. */
export async function copying(t: TestContext, file: string, serverUrl?: string) {
  const { url, drop } = await freshDatabase(serverUrl);
  const DATA_DIR = dirname(file);
  const onFile = storelog(t, DATA_DIR, { DATA_DIR });
  const onTarget = storelog(t, DATA_DIR, { DATA_DIR, DATABASE_URL: url });
  if (!serverUrl) t.after(drop);
  return { url, onFile, onTarget, copy: () => onFile.run(['copy', url]) };
}

/** Migrates the target as a server would, and has it run these statements before it takes each visit. */
export async function beforeEachVisit(url: string, statements: string) {
  await (await openDatabase({ url })).queries.destroy();
  await onPostgres(
    url,
    `create function meddle() returns trigger language plpgsql as $$ begin ${statements} return new; end $$;
     create trigger meddle before insert on visits for each row execute function meddle()`,
  );
}

/** Makes a copy wait in the middle, until it is released. */
export async function holdMidway(url: string) {
  await beforeEachVisit(url, 'while exists (select from hold) loop perform pg_sleep(0.05); end loop;');
  await onPostgres(url, 'create table hold as select 1');
  const waiting = "select from pg_stat_activity where datname = current_database() and wait_event = 'PgSleep'";
  return {
    reached: () => eventually('the copy is midway', async () => (await onPostgres(url, waiting)).length),
    release: () => onPostgres(url, 'delete from hold'),
  };
}
