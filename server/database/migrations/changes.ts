import { sql, type Kysely } from 'kysely';
import { required, type Circumstances } from './parts';

export async function createChanges({ schema }: Kysely<unknown>, { engine }: Circumstances): Promise<void> {
  await schema
    .createTable('changes')
    .addColumn('position', engine === 'sqlite' ? 'integer' : 'bigserial', (column) => column.primaryKey())
    .addColumn('by', 'text', required)
    .addColumn('at', 'bigint', required)
    .addColumn('store_id', 'text')
    .addColumn('in_chain', 'integer', required)
    .addColumn('count', 'integer', required)
    .addColumn('store_count', 'integer', required)
    .addColumn('run', 'text', (column) => column.unique())
    .addColumn('record', 'text', required)
    .execute();
  await schema.createIndex('changes_by_store').on('changes').columns(['store_id', 'position']).execute();
  await schema
    .createIndex('changes_in_chain')
    .on('changes')
    .column('position')
    .where(sql.ref('in_chain'), '=', 1)
    .execute();
}
