import { sql, type Kysely } from 'kysely';
import { primary, required } from './parts';

/** Each unsent email keeps its attempts, its age, its last reason and its Message-ID. */
export async function carryAnyEmail(database: Kysely<unknown>): Promise<void> {
  const { schema } = database;
  await schema
    .createTable('emails')
    .addColumn('id', 'text', primary)
    .addColumn('kind', 'text', required)
    .addColumn('about', 'text', required)
    .addColumn('store_id', 'text')
    .addColumn('queued_at', 'bigint', required)
    .addColumn('attempts', 'integer', required)
    .addColumn('due_at', 'bigint')
    .addColumn('lease', 'text')
    .addColumn('failure', 'text')
    .execute();
  await schema.createIndex('emails_by_time').on('emails').column('due_at').where('due_at', 'is not', null).execute();
  await sql`
    insert into emails (id, kind, about, store_id, queued_at, attempts, due_at, lease, failure)
    select 'visit-' || visit_id, 'visit', visit_id, outbox.store_id, cast(json(record) ->> 'receivedAt' as bigint),
      attempts, due_at, lease, json(record) ->> 'emailError'
    from outbox join visits on visits.id = visit_id`.execute(database);
  await schema.dropTable('outbox').execute();
}
