import type { StoreSetup } from '@storelog/domain/setup';
import type { Context } from '../context';
import { inSteps } from '../database/steps';
import { SETUPS_AT_A_TIME } from '../entries/sweepPlan';
import { byName } from '../setup/summaries';

/** The whole chain. Stores that share a name are in order of id. */
export async function setupsByName({ database: { queries }, setups }: Context): Promise<StoreSetup[]> {
  const stores = await queries.selectFrom('stores').select(['id', 'setup_stamp']).orderBy('id').execute();
  const chain: StoreSetup[] = [];
  for await (const some of inSteps(stores, SETUPS_AT_A_TIME)) {
    chain.push(...(await setups.asStamped(queries, some)));
  }
  return chain.sort((a, b) => byName.compare(a.store.name, b.store.name));
}
