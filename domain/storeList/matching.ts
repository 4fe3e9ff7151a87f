import { groupedBy } from '../lists';
import { nameKey } from '../spellings';
import type { KnownStore } from '../wire/imports';
import type { ListedStore } from './rows';

// Which rows already have a store. It goes by the list and the server alone, so any browser gets the same answer.

function idKey(id: string): string {
  return `id:${id}`;
}

/** Which of its name a store was: 2 for the key `2:springfield`, and 0 if its row had an ID. */
function countIn({ imported }: KnownStore): number {
  return Number.parseInt(imported?.key ?? '') || 0;
}

function namesOf({ name, imported }: KnownStore): string[] {
  return [...new Set([name, imported?.name ?? name].map(nameKey))];
}

export function isUnfinished({ imported }: KnownStore): boolean {
  return imported?.password === 'not_handed_over';
}

/** Whether an imported store of the row's name can be its own. An unfinished one can, however its run read the list. */
function mayBe(row: ListedStore, store: KnownStore, asOtherStores: boolean): boolean {
  // Two IDs from lists are two stores. An ID that was made says nothing.
  if (row.id && store.imported?.key === idKey(store.id)) return false;
  return isUnfinished(store) || (!asOtherStores && (row.timeZone ?? store.timeZone) === store.timeZone);
}

/** Among stores of one name, these tell which is a row's, the surest first. */
const LIKENESSES: ((row: ListedStore, store: KnownStore) => boolean)[] = [
  (row, store) => row.notifyEmail === store.notifyEmail && row.timeZone === store.timeZone,
  (row, store) => row.notifyEmail === store.notifyEmail,
  (row, store) => !row.notifyEmail && row.timeZone === store.timeZone,
  (row) => !row.notifyEmail && !row.timeZone,
  () => true,
];

/**
 * A row's store has its ID and its name, or else was imported under its name. Each store is one row's, so a list with
 * three Springfields has three stores in the end, in whatever order and however many runs.
 */
export function matchStores(
  rows: ListedStore[],
  known: KnownStore[],
  asOtherStores: boolean,
): Map<ListedStore, KnownStore> {
  const matches = new Map<ListedStore, KnownStore>();
  const byId = new Map<string | undefined, KnownStore>(known.map((store) => [store.id, store]));
  for (const row of rows) {
    const store = byId.get(row.id);
    if (store && namesOf(store).includes(nameKey(row.name))) matches.set(row, store);
  }

  const matched = new Set(matches.values());
  const named = known.flatMap((store) => (store.imported ? namesOf(store).map((name) => ({ name, store })) : []));
  const byName = groupedBy(named, ({ name }) => name);
  const open = rows.filter((row) => !byId.has(row.id));
  const rowsByName = groupedBy(open, ({ name }) => nameKey(name));
  for (const [name, namesakes] of byName) {
    // In the order of their making, so that each row keeps its store. If some must go without a row, not the unfinished.
    namesakes.sort((a, b) => countIn(a.store) - countIn(b.store));
    if (namesakes.length > (rowsByName.get(name)?.length ?? 0))
      namesakes.sort((a, b) => Number(isUnfinished(b.store)) - Number(isUnfinished(a.store)));
  }
  // A store whose ID was made is more likely to be that of a row with none.
  for (const some of [open.filter(({ id }) => !id), open.filter(({ id }) => id)]) {
    for (const isLike of LIKENESSES) {
      for (const row of some.filter((one) => !matches.has(one))) {
        const { store } =
          byName
            .get(nameKey(row.name))
            ?.find(({ store }) => !matched.has(store) && mayBe(row, store, asOtherStores) && isLike(row, store)) ?? {};
        if (!store) continue;
        matches.set(row, store);
        matched.add(store);
      }
    }
  }
  return matches;
}

/** Gives each new row a key that no store has. Two runs of one list pick the same keys, and so make one store each. */
export function keyMaker(known: KnownStore[]): (row: ListedStore) => string {
  const taken = new Set(known.map(({ imported }) => imported?.key));
  const counts = new Map<string, number>();
  return ({ id, name }) => {
    if (id) return idKey(id);
    const stem = [...nameKey(name)].slice(0, 150).join('').trim();
    let count = (counts.get(stem) ?? 0) + 1;
    while (taken.has(`${count}:${stem}`)) count++;
    counts.set(stem, count);
    return `${count}:${stem}`;
  };
}
