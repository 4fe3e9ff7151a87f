import { randomUUID } from 'node:crypto';
import type { Kysely } from 'kysely';

// Counts the cleaning that is already in the log. The rule is spelled out here and not imported, as a migration has to
// do the same however the rest of the code moves on.

const STORES_AT_A_TIME = 250;
const DAY = 86_400_000;

// eslint-disable-next-line @typescript-eslint/no-explicit-any
type Json = Record<string, any>;
type Database = Kysely<Record<string, Json>>;

/** A date, or a week's Sunday. The 4th of January is always in week 1. */
function lastDateOf(period: string): string {
  const [year, week] = period.split('-W');
  if (!week) return period;
  const fourth = new Date(`${year}-01-04`);
  const days = Number(week) * 7 - (fourth.getUTCDay() || 7);
  return new Date(fourth.getTime() + days * DAY).toISOString().slice(0, 10);
}

function countOf(story: Json[]): 'cleaningDone' | 'cleaningMissed' | undefined {
  const allowed = story.filter(({ refusal }) => !refusal);
  const undone = new Set(allowed.flatMap(({ kind, of }) => (kind === 'undo' ? of : [])));
  if (allowed.some(({ kind, submissionId }) => kind === 'cleaning' && !undone.has(submissionId))) return 'cleaningDone';
  return story.some(({ kind }) => kind === 'missed') ? 'cleaningMissed' : undefined;
}

/** A task's record id ends in its period, so the index alone passes over the checks, which are most of the log. */
async function taskStories(database: Database, period: string, firstId: string, lastId: string): Promise<Json[][]> {
  const rows = await database
    .selectFrom('entries')
    .select(['store_id', 'record_id', 'record'])
    .where('period', '=', period)
    .where((row) => row.between('store_id', firstId, lastId))
    .where('record_id', 'like', `%${period}`)
    .execute();
  const stories = new Map<string, Json[]>();
  for (const { store_id, record_id, record } of rows) {
    const key = `${store_id} ${record_id}`;
    stories.set(key, [...(stories.get(key) ?? []), JSON.parse(record)]);
  }
  return [...stories.values()];
}

async function addCounts(database: Database, date: string, stories: Json[][]): Promise<void> {
  const blank = { period: date, stamp: randomUUID().slice(-12), cleaningDone: 0, cleaningMissed: 0 };
  const pages = new Map<string, Json>();
  for (const story of stories) {
    const count = countOf(story);
    if (!count) continue;
    const [{ storeId }] = story;
    if (!pages.has(storeId)) pages.set(storeId, { ...blank, store_id: storeId });
    pages.get(storeId)![count]++;
  }
  if (pages.size === 0) return;
  await database
    .insertInto('pages')
    .values([...pages.values()])
    .onConflict((conflict) =>
      conflict.columns(['period', 'store_id']).doUpdateSet((row) => ({
        cleaningDone: row('pages.cleaningDone', '+', row.ref('excluded.cleaningDone')),
        cleaningMissed: row('pages.cleaningMissed', '+', row.ref('excluded.cleaningMissed')),
      })),
    )
    .execute();
}

export async function countCleaning(untyped: Kysely<unknown>): Promise<void> {
  const database = untyped as Database;
  for (const count of ['cleaningDone', 'cleaningMissed']) {
    await database.schema
      .alterTable('pages')
      .addColumn(count, 'integer', (column) => column.notNull().defaultTo(0))
      .execute();
  }
  const pages = database.selectFrom('pages');
  for (const { period } of await pages.select('period').distinct().execute()) {
    const stores = await pages.select('store_id').where('period', '=', period).orderBy('store_id').execute();
    while (stores.length > 0) {
      const ids = stores.splice(0, STORES_AT_A_TIME).map(({ store_id }) => store_id);
      await addCounts(database, lastDateOf(period), await taskStories(database, period, ids[0], ids[ids.length - 1]));
    }
  }
}
