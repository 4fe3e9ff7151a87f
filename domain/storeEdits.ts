import { addDays } from './calendar';
import { revised, storeDateAt, type Store, type StoreRevision } from './setup';
import { LIMITS } from './wire/fields';
import type { StoreChanges } from './wire/setup';

type NewStore = Omit<Store, 'createdAt' | 'history' | 'zoneOffsets'>;

function without(dates: string[], others: string[]): string[] {
  const unwanted = new Set(others);
  return dates.filter((date) => !unwanted.has(date));
}

/** A revision holds only the closed dates that it added or removed, so a history grows by each date once. */
function withRevision(store: Store, datesBefore: string[], now: number): Store {
  const { timeZone, active, openingHours, closedDates = [] } = store;
  const [added, removed] = [without(closedDates, datesBefore), without(datesBefore, closedDates)];
  const settings: Omit<StoreRevision, 'from'> = {
    timeZone,
    active,
    openingHours: openingHours ?? undefined,
    ...(!active && store.history.at(-1)?.excusesCleaning && { excusesCleaning: true }),
    ...(added.length > 0 && { closedDatesAdded: added }),
    ...(removed.length > 0 && { closedDatesRemoved: removed }),
  };
  return { ...store, history: revised(store.history, settings, now) };
}

export function newStore({ openingHours = null, closedDates = [], ...fields }: NewStore, now: number): Store {
  return withRevision({ ...fields, openingHours, closedDates, createdAt: now, history: [] }, [], now);
}

/** Once the list is full, the oldest dates that have passed make room. They stay in the history. */
function withRoomMade(dates: string[], today: string): string[] {
  const yesterday = addDays(today, -1);
  return dates.filter((date, index) => date >= yesterday || index >= dates.length - LIMITS.closedDates);
}

/** The store after an edit. It may have more closed dates than the limit, which is for the caller to refuse. */
export function editedStore(store: Store, changes: StoreChanges, now: number): Store {
  const before = store.closedDates ?? [];
  const { closedDates = before, addClosedDates = [], removeClosedDates = [], ...fields } = changes;
  const wanted = [...new Set([...without(closedDates, removeClosedDates), ...addClosedDates])].sort();
  const edited = { ...store, ...fields, closedDates: withRoomMade(wanted, storeDateAt(store, now)) };
  return withRevision(edited, before, now);
}
