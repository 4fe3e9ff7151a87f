import { memoise } from '@storelog/domain/memoise';
import type { CleaningTask, StoreSetup, Unit } from '@storelog/domain/setup';
import type { Queries, Tables } from './tables';

export type StampedStore = Pick<Tables['stores'], 'id' | 'setup_stamp'>;

const sharedText = memoise((text: string) => text);
const sharedTimes = memoise((json: string): string[] => JSON.parse(json));

/** A chain's units repeat a few names and lists of check times. A copy in each would be half of the cache. */
function parseSharing<Kept extends Unit | CleaningTask>(record: string): Kept {
  const kept: Kept = JSON.parse(record);
  kept.storeId = sharedText(kept.storeId);
  for (const settings of [kept, ...kept.history]) {
    settings.name = sharedText(settings.name);
    if ('checkTimes' in settings) settings.checkTimes = sharedTimes(JSON.stringify(settings.checkTimes));
  }
  return kept;
}

/** Each store's set-up, kept for as long as the database shows the same stamp for it. */
export class SetupCache {
  private readonly kept = new Map<string, { stamp: string; setup: StoreSetup }>();

  async current(queries: Queries, storeId: string): Promise<StoreSetup | undefined> {
    const stores = await queries.selectFrom('stores').select(['id', 'setup_stamp']).where('id', '=', storeId).execute();
    const [setup] = await this.asStamped(queries, stores);
    return setup;
  }

  /** The set-ups of these stores, in order, each at least as new as its stamp. */
  async asStamped(queries: Queries, stores: StampedStore[]): Promise<StoreSetup[]> {
    const setups = new Map<string, StoreSetup>();
    const stale: string[] = [];
    for (const { id, setup_stamp } of stores) {
      const kept = this.kept.get(id);
      if (kept?.stamp === setup_stamp) setups.set(id, kept.setup);
      else stale.push(id);
    }
    if (stale.length > 0) for (const setup of await this.load(queries, stale)) setups.set(setup.store.id, setup);
    return stores.map(({ id }) => setups.get(id)!);
  }

  /** The stamp is read first. If an edit lands after it, the copy is newer than its stamp and is soon read again. */
  private async load(queries: Queries, storeIds: string[]): Promise<StoreSetup[]> {
    const stores = await queries.selectFrom('stores').selectAll().where('id', 'in', storeIds).execute();
    const loaded = new Map(
      stores.map(({ id, setup_stamp: stamp, record }) => {
        const setup: StoreSetup = { store: JSON.parse(record), units: [], tasks: [] };
        return [id, { stamp, setup }];
      }),
    );
    for (const table of ['units', 'tasks'] as const) {
      const rows = await queries
        .selectFrom(table)
        .select(['store_id', 'record'])
        .where('store_id', 'in', storeIds)
        .orderBy('store_id')
        .orderBy('position')
        .execute();
      for (const row of rows)
        loaded.get(row.store_id)!.setup[table].push(parseSharing<Unit & CleaningTask>(row.record));
    }
    for (const [id, entry] of loaded) this.kept.set(id, entry);
    return [...loaded.values()].map((entry) => entry.setup);
  }
}
