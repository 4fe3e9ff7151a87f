import { groupedBy } from '../lists';
import { nameKey } from '../spellings';
import type { KnownStore } from '../wire/imports';
import { isUnfinished, keyMaker, matchStores } from './matching';
import { isReplaceable } from './passwords';
import type { LeftOut, ListedStore, StoreList } from './rows';

export interface PlannedStore extends ListedStore {
  /** `finish` gives a store that an earlier run made a new password. */
  step: 'make' | 'finish' | 'leave';
  /** Null for a store that was made by hand. */
  key: string | null;
  /** The store that the row already has. */
  store?: KnownStore;
  /** For a new one: another store that has its name, and the other rows that have. */
  namesake?: KnownStore;
  sameNameRows: number[];
}

export interface Plan {
  stores: PlannedStore[];
  leftOut: LeftOut[];
}

export interface PlanChoices {
  /** Stores whose passwords were handed over, and never used, get new ones. */
  evenHandedOver: boolean;
  /** A new row that is named like a store that is already here is left out. */
  withoutNamesakes: boolean;
  /** A row is not taken for a store of an earlier, finished import just because it has that name. */
  asOtherStores: boolean;
}

/** What an import of this list would do, given the stores that there are. */
export function planImport(list: StoreList, known: KnownStore[], choices: PlanChoices): Plan {
  const matches = matchStores(list.stores, known, choices.asOtherStores);
  const matched = new Set(matches.values());
  const byId = new Map<string | undefined, KnownStore>(known.map((store) => [store.id, store]));
  const others = new Map(known.filter((store) => !matched.has(store)).map((store) => [nameKey(store.name), store]));
  const rowsByName = groupedBy(list.stores, ({ name }) => nameKey(name));
  const keyFor = keyMaker(known);
  const plan: Plan = { stores: [], leftOut: [...list.leftOut] };

  for (const row of list.stores) {
    const { number, name } = row;
    const [store, holder, namesake] = [matches.get(row), byId.get(row.id), others.get(nameKey(name))];
    if (store) {
      const { imported } = store;
      const step = imported && isReplaceable(imported.password, choices.evenHandedOver) ? 'finish' : 'leave';
      plan.stores.push({ ...row, step, key: imported?.key ?? null, store, sameNameRows: [] });
    } else if (holder) {
      plan.leftOut.push({ number, name, why: `The ID ${holder.id} is taken by ${holder.name}.` });
    } else if (namesake && choices.withoutNamesakes) {
      plan.leftOut.push({ number, name, why: `The store ${namesake.id} has this name.` });
    } else {
      const firstFew = rowsByName.get(nameKey(name))!.slice(0, 4);
      const sameNameRows = firstFew.flatMap((other) => (other === row ? [] : other.number));
      plan.stores.push({ ...row, step: 'make', key: keyFor(row), namesake, sameNameRows });
    }
  }
  plan.leftOut.sort((a, b) => a.number - b.number);
  return plan;
}

/** The new stores that need a default. */
export function lacking({ stores }: Plan, field: 'timeZone' | 'notifyEmail'): PlannedStore[] {
  return stores.filter((store) => store.step === 'make' && !store[field]);
}

/** The rows that only their names tie to the stores of a finished import, and so may be other stores. */
export function matchedByName({ stores }: Plan): PlannedStore[] {
  return stores.filter(({ id, store }) => store && store.id !== id && !isUnfinished(store));
}
