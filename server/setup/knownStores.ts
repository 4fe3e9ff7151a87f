import type { Store } from '@storelog/domain/setup';
import type { KnownStore, PasswordState } from '@storelog/domain/wire/imports';
import { digestOf } from '../auth/sessions';
import type { Queries } from '../database/tables';

type Imported = NonNullable<KnownStore['imported']>;

/** What imports know of their stores, by store ID. With `key`, of that one alone. */
export async function importedStores(queries: Queries, key?: string): Promise<Map<string, Imported>> {
  const rows = await queries
    .selectFrom('imported_stores')
    .innerJoin('accounts', 'accounts.login', 'imported_stores.store_id')
    .leftJoin('last_seen', 'last_seen.store_id', 'imported_stores.store_id')
    .select(['key', 'name', 'run_id', 'password_digest', 'handed_over', 'login', 'password_hash', 'last_seen.at'])
    .select((row) => row('login', 'in', row.selectFrom('sessions').select('sessions.login')).as('signed_in'))
    .$if(key !== undefined, (query) => query.where('key', '=', key!))
    .execute();

  function passwordOf(row: (typeof rows)[number]): PasswordState {
    if (digestOf(row.password_hash) !== row.password_digest) return 'changed';
    if (row.signed_in || row.at !== null) return 'in_use';
    return row.handed_over ? 'handed_over' : 'not_handed_over';
  }
  return new Map(
    rows.map((row) => [row.login, { key: row.key, name: row.name, runId: row.run_id, password: passwordOf(row) }]),
  );
}

export async function knownStores(queries: Queries): Promise<KnownStore[]> {
  // Read first, so that a store that is imported meanwhile is never taken for one made by hand.
  const rows = await queries.selectFrom('stores').select('record').orderBy('id').execute();
  const imported = await importedStores(queries);
  return rows.map(({ record }) => {
    const { id, name, timeZone, notifyEmail, active }: Store = JSON.parse(record);
    return { id, name, timeZone, notifyEmail, active, imported: imported.get(id) ?? null };
  });
}
