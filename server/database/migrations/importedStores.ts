import type { Kysely } from 'kysely';
import { primary, required } from './parts';

/** A key is claimed before its store is made, so `store_id` cannot be a foreign key. */
export async function createImportedStores({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('imported_stores')
    .addColumn('key', 'text', primary)
    .addColumn('store_id', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('run_id', 'text', required)
    .addColumn('password_digest', 'text', required)
    .addColumn('handed_over', 'integer', required)
    .execute();
}
