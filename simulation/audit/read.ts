import type { LogItem } from '@storelog/domain/wire/log';
import { recordsOf } from '../../server/database/tables';
import { succeeded } from '../../server/testing/client';
import type { World } from '../world';

export const queriesOf = ({ chain }: World) => chain.server().context.database.queries;

/** What an admin gets from the API. */
export function read({ chain }: World, path: string) {
  return succeeded(chain.inject('GET', path, { token: chain.admin.token }));
}

/** `path` ends in the name of a parameter, which takes each of `values` in turn. */
export async function readEach<Item>(world: World, path: string, values: string[]) {
  const items: Item[] = [];
  for (const value of new Set(values)) items.push(...(await read(world, `${path}=${value}&storeId=${world.storeId}`)));
  return items;
}

/** Straight from the database, so that nothing is overlooked for being filed under a strange date. */
export async function readTable<Kept>(world: World, table: 'stores' | 'units' | 'tasks' | 'visits') {
  return recordsOf<Kept>(await queriesOf(world).selectFrom(table).select('record').execute());
}

export async function readLog(world: World) {
  return recordsOf<LogItem>(await queriesOf(world).selectFrom('entries').select('record').orderBy('arrival').execute());
}
