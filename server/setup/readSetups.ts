import type { StoreSetup } from '@storelog/domain/setup';
import type { Context } from '../context';
import { inSteps } from '../database/steps';
import { Refusal } from '../http/Refusal';
import { byName } from './summaries';

/** Set-ups that are not in memory yet are read and parsed, which holds up other requests. */
const SETUPS_AT_A_TIME = 50;

/** The set-ups of these stores, or of all, in order of ID. An unknown store is refused as a fault in `field`. */
export async function readSetups(context: Context, storeIds?: string[], field?: string): Promise<StoreSetup[]> {
  const { queries } = context.database;
  const all = await queries.selectFrom('stores').select(['id', 'setup_stamp']).orderBy('id').execute();
  const unfound = new Set(storeIds);
  const stores = storeIds ? all.filter(({ id }) => unfound.delete(id)) : all;
  const [unknown] = unfound;
  if (unknown) throw new Refusal('not_found', `There is no store with the ID ${unknown}.`, { field });

  const setups: StoreSetup[] = [];
  for await (const some of inSteps(stores, SETUPS_AT_A_TIME)) {
    setups.push(...(await context.setups.asStamped(queries, some)));
  }
  return setups;
}

/** The whole chain. Stores that share a name are in order of ID. */
export async function setupsByName(context: Context): Promise<StoreSetup[]> {
  return (await readSetups(context)).sort((a, b) => byName.compare(a.store.name, b.store.name));
}
