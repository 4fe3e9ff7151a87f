import { nextEnding } from '@storelog/domain/entries/nextEnding';
import type { StoreSetup } from '@storelog/domain/setup';
import type { Context } from '../context';
import { chunksOf, inSteps } from '../database/steps';

/** Set-ups that are not in memory yet are read and parsed, which holds up other requests. */
const SETUPS_AT_A_TIME = 100;

/** A step holds up requests while it is worked out, so it is short. Each has a commit to wait for, so it is not tiny. */
const STEP = { stores: 100, unitsAndTasks: 500 };

/** The stores that have not been swept up to an instant, as groups of ids that are each swept together. */
interface SweepPlan {
  /** Something may have ended in these. */
  due: string[][];
  /** These have only to be noted as swept. */
  idle: string[][];
}

function grouped(setups: StoreSetup[]): string[][] {
  const groups: string[][] = [];
  let room = 0;
  for (const { store, units, tasks } of setups) {
    const size = [...units, ...tasks].filter(({ archived }) => !archived).length;
    if (size > room || (groups.at(-1)?.length ?? STEP.stores) === STEP.stores) {
      groups.push([]);
      room = STEP.unitsAndTasks;
    }
    groups.at(-1)!.push(store.id);
    room -= size;
  }
  return groups;
}

/** For one store or the chain. It locks nothing and writes nothing. */
export async function planSweep({ database, setups }: Context, now: number, storeId?: string): Promise<SweepPlan> {
  const stores = await database.queries
    .selectFrom('stores')
    .select(['id', 'setup_stamp', 'swept_until'])
    .where('swept_until', '<', now)
    .$if(storeId !== undefined, (query) => query.where('id', '=', storeId!))
    .orderBy('id')
    .execute();
  const due: StoreSetup[] = [];
  const idle: string[] = [];
  for await (const some of inSteps(stores, SETUPS_AT_A_TIME)) {
    for (const [index, setup] of (await setups.asStamped(database.queries, some)).entries()) {
      if (nextEnding(setup, some[index].swept_until) <= now) due.push(setup);
      else idle.push(setup.store.id);
    }
  }
  return { due: grouped(due), idle: chunksOf(idle, STEP.stores) };
}
