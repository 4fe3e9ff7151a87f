import { sql, type Kysely } from 'kysely';
import { primary, required } from './parts';

/** The items follow from the log by rules that move on, so the server lists the past itself, from `unlisted_stores`. */
export async function createAttention(database: Kysely<unknown>): Promise<void> {
  const { schema } = database;
  await schema
    .createTable('attention')
    .addColumn('id', 'text', primary)
    .addColumn('store_id', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('date', 'text', required)
    .addColumn('position', 'bigint', required)
    .addColumn('state', 'text', required)
    .addColumn('mark', 'integer', required)
    .addColumn('reviewed_mark', 'integer', required)
    .addColumn('unit_id', 'text')
    .addColumn('until', 'bigint', required)
    .addColumn('urgent_from', 'bigint', required)
    .addColumn('urgent_until', 'bigint', required)
    .addColumn('turns_at', 'bigint')
    .addColumn('listed_at', 'bigint')
    .addColumn('record', 'text', required)
    .execute();
  await schema
    .createIndex('attention_in_order')
    .on('attention')
    .columns(['state', 'date', 'position', 'id', 'kind', 'urgent_from', 'urgent_until'])
    .execute();
  await schema
    .createIndex('attention_by_store')
    .on('attention')
    .columns(['store_id', 'state', 'date', 'position', 'id'])
    .execute();
  await schema
    .createIndex('attention_by_unit')
    .on('attention')
    .columns(['unit_id', 'until'])
    .where('unit_id', 'is not', null)
    .execute();
  await schema
    .createIndex('attention_by_turn')
    .on('attention')
    .column('turns_at')
    .where('turns_at', 'is not', null)
    .execute();
  await schema
    .createTable('reviews')
    .addColumn('item_id', 'text', required)
    .addColumn('position', 'integer', required)
    .addColumn('mark', 'integer', required)
    .addColumn('by', 'text', required)
    .addColumn('at', 'bigint', required)
    .addColumn('note', 'text', required)
    .addPrimaryKeyConstraint('reviews_key', ['item_id', 'position'])
    .execute();
  await schema.createTable('unlisted_stores').addColumn('store_id', 'text', primary).execute();
  await sql`insert into unlisted_stores (store_id) select id from stores`.execute(database);
}
