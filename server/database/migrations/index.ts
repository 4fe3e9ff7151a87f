import { Migrator, sql, type Kysely, type Migration } from 'kysely';
import { OperatorError } from '../../OperatorError';
import type { Queries } from '../tables';
import { addAdminEmails } from './adminEmails';
import { carryAnyEmail } from './anyEmail';
import { createAttention } from './attention';
import { createChanges } from './changes';
import { countCleaning } from './cleaningCounts';
import { createImportedStores } from './importedStores';
import { moveToOneLog } from './oneLog';
import { addOpeningHours } from './openingHours';
import { primary, required, type Circumstances } from './parts';
import { nameSignIns } from './tablets';
import { indexUrgentItems } from './urgentItems';
import { createVisitorKeys } from './visitorKeys';

async function createSetup({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('stores')
    .addColumn('id', 'text', primary)
    .addColumn('setup_stamp', 'text', required)
    .addColumn('swept_until', 'bigint', required)
    .addColumn('record', 'text', required)
    .execute();
  for (const table of ['units', 'tasks']) {
    await schema
      .createTable(table)
      .addColumn('id', 'text', primary)
      .addColumn('store_id', 'text', (column) => column.notNull().references('stores.id'))
      .addColumn('position', 'integer', required)
      .addColumn('record', 'text', required)
      .addUniqueConstraint(`${table}_in_order`, ['store_id', 'position'])
      .execute();
  }
}

async function createSignIns({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('accounts')
    .addColumn('login', 'text', primary)
    .addColumn('role', 'text', required)
    .addColumn('store_id', 'text', (column) => column.references('stores.id'))
    .addColumn('password_hash', 'text', required)
    .execute();
  await schema
    .createTable('sessions')
    .addColumn('token_hash', 'text', primary)
    .addColumn('login', 'text', (column) => column.notNull().references('accounts.login'))
    .addColumn('created_at', 'bigint', required)
    .execute();
  await schema
    .createTable('known_devices')
    .addColumn('login', 'text', required)
    .addColumn('device_id', 'text', required)
    .addPrimaryKeyConstraint('known_devices_key', ['login', 'device_id'])
    .execute();
  await schema
    .createTable('wrong_passwords')
    .addColumn('key', 'text', primary)
    .addColumn('failures', 'integer', required)
    .addColumn('last_at', 'bigint', required)
    .execute();
  await schema
    .createTable('last_seen')
    .addColumn('store_id', 'text', primary)
    .addColumn('at', 'bigint', required)
    .execute();
}

async function createRecords({ schema }: Kysely<unknown>): Promise<void> {
  for (const table of ['checks', 'cleaning']) {
    await schema
      .createTable(table)
      .addColumn('key', 'text', primary)
      .addColumn('period', 'text', required)
      .addColumn('store_id', 'text', required)
      .addColumn('outcome', 'text', required)
      .addColumn('record', 'text', required)
      .execute();
    await schema.createIndex(`${table}_by_day`).on(table).columns(['period', 'store_id', 'outcome']).execute();
  }
  await schema
    .createTable('set_aside')
    .addColumn('record_id', 'text', required)
    .addColumn('submission_id', 'text', required)
    .addColumn('store_id', 'text', required)
    .addColumn('local_date', 'text', required)
    .addColumn('received_at', 'bigint', required)
    .addColumn('record', 'text', required)
    .addPrimaryKeyConstraint('set_aside_key', ['record_id', 'submission_id'])
    .execute();
  await schema.createIndex('set_aside_by_day').on('set_aside').columns(['local_date', 'store_id']).execute();
}

async function createVisits({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('visits')
    .addColumn('id', 'text', primary)
    .addColumn('store_id', 'text', required)
    .addColumn('local_date', 'text', required)
    .addColumn('in_at', 'bigint', required)
    .addColumn('on_site', 'integer', required)
    .addColumn('record', 'text', required)
    .execute();
  await schema.createIndex('visits_by_day').on('visits').columns(['local_date', 'store_id']).execute();
  await schema.createIndex('visits_on_site').on('visits').columns(['on_site', 'store_id']).execute();
  await schema
    .createTable('visitors')
    .addColumn('visit_id', 'text', (column) => primary(column).references('visits.id'))
    .addColumn('shown', 'text', required)
    .addColumn('hidden', 'text', required)
    .execute();
  await schema
    .createTable('outbox')
    .addColumn('visit_id', 'text', (column) => primary(column).references('visits.id'))
    .addColumn('store_id', 'text', required)
    .addColumn('attempts', 'integer', required)
    .addColumn('due_at', 'bigint', required)
    .addColumn('lease', 'text')
    .execute();
  await schema.createIndex('outbox_by_time').on('outbox').column('due_at').execute();
}

/** Nothing says when the admins who are signed in last called, so they start locked. */
async function addAdminLock({ schema }: Kysely<unknown>): Promise<void> {
  await schema.alterTable('sessions').addColumn('last_call_at', 'bigint').execute();
}

async function createCreations({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('creations')
    .addColumn('list', 'text', required)
    .addColumn('submission_id', 'text', required)
    .addColumn('record', 'text', required)
    .addPrimaryKeyConstraint('creations_key', ['list', 'submission_id'])
    .execute();
}

async function addVisitEnds(database: Kysely<unknown>): Promise<void> {
  const { schema } = database;
  await schema
    .alterTable('visits')
    .addColumn('out_at', 'bigint', (column) => column.notNull().defaultTo(Number.MAX_SAFE_INTEGER))
    .execute();
  await sql`update visits set out_at = cast(json(record) ->> 'outAt' as bigint) where on_site = 0`.execute(database);
  await schema.createIndex('visits_by_end').on('visits').columns(['store_id', 'out_at', 'local_date']).execute();
  await schema.dropIndex('visits_on_site').execute();
  await schema.alterTable('visits').dropColumn('on_site').execute();
}

async function createTrialWrites({ schema }: Kysely<unknown>): Promise<void> {
  await schema.createTable('trial_writes').addColumn('filler', 'text', required).execute();
}

/** They run in order of name. One that has been released is never edited. */
const MIGRATIONS: Record<string, (database: Kysely<unknown>, circumstances: Circumstances) => Promise<void>> = {
  '001_setup': createSetup,
  '002_sign_ins': createSignIns,
  '003_records': createRecords,
  '004_visits': createVisits,
  '005_admin_lock': addAdminLock,
  '006_creations': createCreations,
  '007_visit_ends': addVisitEnds,
  '008_trial_writes': createTrialWrites,
  '009_one_log': moveToOneLog,
  '010_any_email': carryAnyEmail,
  '011_attention': createAttention,
  '012_cleaning_counts': countCleaning,
  '013_admin_emails': addAdminEmails,
  '014_opening_hours': addOpeningHours,
  '015_imported_stores': createImportedStores,
  '016_visitor_keys': createVisitorKeys,
  '017_changes': createChanges,
  '018_tablets': nameSignIns,
  '019_urgent_items': indexUrgentItems,
};

/** Only reads, so a database that this release does not understand is left exactly as it was. */
export async function refuseNewerDatabase(queries: Queries): Promise<void> {
  const tables = await queries.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some((table) => table.name === 'kysely_migration')) return;
  const applied = await queries
    .withTables<{ kysely_migration: { name: string } }>()
    .selectFrom('kysely_migration')
    .select('name')
    .execute();
  if (applied.every(({ name }) => name in MIGRATIONS)) return;
  throw new OperatorError(
    'The database was written by a newer Storelog. Upgrade Storelog, or restore an older backup.',
  );
}

export function migratorFor(queries: Queries, circumstances: Circumstances): Migrator {
  const migrations = Object.entries(MIGRATIONS).map(([name, up]): [string, Migration] => [
    name,
    { up: (database) => up(database, circumstances) },
  ]);
  return new Migrator({ db: queries, provider: { getMigrations: async () => Object.fromEntries(migrations) } });
}

/** All or nothing, and one server at a time. */
export async function migrate(queries: Queries, circumstances: Circumstances): Promise<void> {
  const { error } = await migratorFor(queries, circumstances).migrateToLatest();
  if (error) throw error;
}
