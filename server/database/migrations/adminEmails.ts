import { sql, type Kysely } from 'kysely';
import { primary } from './parts';

export async function addAdminEmails(database: Kysely<unknown>): Promise<void> {
  const { schema } = database;
  await schema
    .createTable('admin_emails')
    .addColumn('login', 'text', (column) => primary(column).references('accounts.login').onDelete('cascade'))
    .addColumn('alerts', 'integer', (column) => column.notNull().defaultTo(1))
    .addColumn('digest', 'integer', (column) => column.notNull().defaultTo(1))
    .addColumn('time_zone', 'text')
    .addColumn('digest_date', 'text')
    .execute();

  await schema.createTable('mail_server').addColumn('failure', 'text').execute();
  await sql`insert into mail_server (failure) values (null)`.execute(database);

  await schema.alterTable('emails').addColumn('refused_address', 'text').execute();
  await schema.dropIndex('emails_by_time').execute();
  await schema
    .createIndex('emails_waiting')
    .on('emails')
    .columns(['kind', 'due_at'])
    .where('due_at', 'is not', null)
    .execute();
}
