import type { Insertable } from 'kysely';
import { groupedBy } from '@storelog/domain/lists';
import type { ChangeKind } from '@storelog/domain/wire/changes';
import { chunksOf, inSteps, ROWS_AT_A_TIME } from '../database/steps';
import type { Queries, Tables } from '../database/tables';
import { differenceOf, sharedFields, type Difference } from './difference';

export interface Author {
  /** An admin's email, or `COMMAND_LINE`. */
  by: string;
  at: number;
  /** Names one piece of work that takes many transactions, such as an import. The chain's list counts it as one. */
  run?: string;
}

/** One thing as it was and as it is, whole. `before` is null if it was added, and `after` if it was removed. */
export interface Changed extends Difference {
  kind: ChangeKind;
  storeId: string | null;
  name: string | null;
}

type Row = Insertable<Tables['changes']>;

/** Neither the password nor its hash is logged. `name` is the store's, or the admin's email. */
export function newPassword(name: string, storeId: string | null): Changed {
  return { kind: 'password', storeId, name, before: {}, after: {} };
}

function sortOf({ kind, before, after }: Changed): string {
  return `${kind} ${before ? (after ? 'edited' : 'removed') : 'added'}`;
}

function rowOf({ by, at }: Author, { kind, storeId, name, before, after }: Changed): Row {
  const record = JSON.stringify({ kind, name, before, after });
  return { by, at, store_id: storeId, in_chain: 1, count: 1, store_count: storeId === null ? 0 : 1, record };
}

/** What the chain's list says in place of many changes of one sort. */
function summaryRow(author: Author, alike: Changed[]): Row {
  const [first] = alike;
  const stores = new Set(alike.flatMap(({ storeId }) => storeId ?? []));
  // The rest of a run is still to come, so nothing is known to be shared.
  const summary = author.run
    ? { name: null, before: first.before && {}, after: first.after && {} }
    : {
        name: alike.every(({ name }) => name === first.name) ? first.name : null,
        before: sharedFields(alike.map(({ before }) => before)),
        after: sharedFields(alike.map(({ after }) => after)),
      };
  return {
    ...rowOf(author, { ...first, ...summary, storeId: null }),
    count: alike.length,
    store_count: stores.size,
    run: author.run && `${author.by} ${author.run} ${sortOf(first)}`,
  };
}

async function logMany(transaction: Queries, author: Author, alike: Changed[]): Promise<void> {
  for (const some of chunksOf(alike, ROWS_AT_A_TIME)) {
    const rows = some.map((changed) => ({ ...rowOf(author, changed), in_chain: 0 }));
    await transaction.insertInto('changes').values(rows).execute();
  }
  const summary = summaryRow(author, alike);
  await transaction
    .insertInto('changes')
    .values(summary)
    .onConflict((conflict) =>
      conflict.column('run').doUpdateSet((row) => ({
        count: row('changes.count', '+', summary.count),
        store_count: row('changes.store_count', '+', summary.store_count),
      })),
    )
    .execute();
}

/** A change to a whole chain has tens of thousands, so other requests get in between. */
async function differencesIn(changes: Changed[]): Promise<Changed[]> {
  const real: Changed[] = [];
  for await (const some of inSteps(changes, ROWS_AT_A_TIME)) {
    for (const changed of some) {
      const difference = differenceOf(changed.kind, changed);
      if (difference) real.push({ ...changed, ...difference });
    }
  }
  return real;
}

/**
 * Call it in the transaction that makes the changes, once for them all. Each is listed under its store, and the
 * chain's list gets one item for those of a sort. An edit that changed nothing is left out.
 */
export async function logChanges(transaction: Queries, author: Author, changes: Changed[]): Promise<void> {
  const real = await differencesIn(changes);
  for (const alike of groupedBy(real, sortOf).values()) {
    if (alike.length > 1 || author.run) await logMany(transaction, author, alike);
    else await transaction.insertInto('changes').values(rowOf(author, alike[0])).execute();
  }
}
