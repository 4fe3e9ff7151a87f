import { sql, type Kysely } from 'kysely';
import { required, type Circumstances } from './parts';

/** The visits that are already stored get their keys once the server is running, so that the upgrade stays quick. */
export async function createVisitorKeys(database: Kysely<unknown>, { engine }: Circumstances): Promise<void> {
  const { schema } = database;
  await schema
    .createTable('visitor_keys')
    .addColumn('position', engine === 'sqlite' ? 'integer' : 'bigserial', (column) => column.primaryKey())
    .addColumn('visit_id', 'text', (column) => column.notNull().unique().references('visits.id'))
    .addColumn('in_at', 'bigint', required)
    .addColumn('erased', 'integer', required)
    .addColumn('phone', 'text', required)
    .addColumn('words', 'text', required)
    .execute();
  await schema.createTable('unkeyed_visits').addColumn('after_id', 'text', required).execute();
  await sql`insert into unkeyed_visits (after_id) select '' from visits limit 1`.execute(database);
  await schema.createTable('retention_clock').addColumn('record', 'text', required).execute();
  await sql`insert into retention_clock (record) values ('null')`.execute(database);
}
