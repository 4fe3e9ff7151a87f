import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { mondayOfWeek } from '@storelog/domain/calendar';
import type { StoreSetup } from '@storelog/domain/setup';
import type { VisitPublic } from '@storelog/domain/visits';
import type { DayRecords } from '@storelog/domain/wire/answers';
import isEqual from 'fast-deep-equal';
import type { Write } from '../queue/queueEntry';
import { signedOut } from '../session/session';

// What head office has told this tablet. All of it may be thrown away at any time.

export const CACHED_DAYS = 14;

export interface CachedDay extends DayRecords {
  storeId: string;
  /** The whole day was fetched. Otherwise it holds only records that came one by one. */
  fetched: boolean;
}

export interface DaysState {
  byDate: Record<string, CachedDay>;
  /** The oldest date that is kept on disk. */
  keepFrom: string;
}

/** A record as the API gave it back. */
export type Receipt = Exclude<Write, { kind: 'visit' }> | Omit<Extract<Write, { kind: 'visit' }>, 'details'>;

/** A visitor stays listed until checked out, however long ago they came. */
export function isWorthKeeping(date: string, day: CachedDay, keepFrom: string): boolean {
  return date >= keepFrom || day.visits.some((visit) => visit.outAt === null);
}

const LISTS = { check: 'checks', cleaning: 'cleaning', visit: 'visits', checkOut: 'visits' } as const;

function withReceipt(byDate: DaysState['byDate'], { kind, record }: Receipt): DaysState['byDate'] {
  const date = kind === 'cleaning' ? (mondayOfWeek(record.periodKey) ?? record.periodKey) : record.localDate;
  const { storeId } = record;
  const day =
    byDate[date]?.storeId === storeId
      ? byDate[date]
      : { storeId, fetched: false, checks: [], cleaning: [], visits: [] };
  const others = day[LISTS[kind]].filter(({ id }) => id !== record.id);
  return { ...byDate, [date]: { ...day, [LISTS[kind]]: [...others, record] } };
}

/** A visit is listed on every day of its stay, so a check-out or an erasure has to reach them all. */
function withVisits(byDate: DaysState['byDate'], visits: VisitPublic[]): DaysState['byDate'] {
  const latest = new Map(visits.map((visit) => [visit.id, visit]));
  const days = Object.entries(byDate).map(([date, day]) => {
    const updated = day.visits.map((visit) => latest.get(visit.id) ?? visit);
    return [date, isEqual(updated, day.visits) ? day : { ...day, visits: updated }] as const;
  });
  return Object.fromEntries(days);
}

export const daysSlice = createSlice({
  name: 'days',
  initialState: { byDate: {}, keepFrom: '' } as DaysState,
  reducers: {
    dayFetched(state, { payload }: PayloadAction<{ date: string; day: CachedDay }>) {
      state.byDate = withVisits({ ...original(state)!.byDate, [payload.date]: payload.day }, payload.day.visits);
    },
    recordsReceived(state, { payload }: PayloadAction<Receipt[]>) {
      const visits = payload.flatMap(({ kind, record }) => (kind === 'visit' || kind === 'checkOut' ? [record] : []));
      // Searching the draft itself would make a proxy of every record on the way.
      state.byDate = withVisits(payload.reduce(withReceipt, original(state)!.byDate), visits);
    },
    daysAged(state, { payload: keepFrom }: PayloadAction<string>) {
      if (state.keepFrom === keepFrom) return;
      state.keepFrom = keepFrom;
      for (const [date, day] of Object.entries(state.byDate)) {
        if (!isWorthKeeping(date, day, keepFrom)) delete state.byDate[date];
      }
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => ({ byDate: {}, keepFrom: '' })),
});

export const setupSlice = createSlice({
  name: 'setup',
  initialState: { current: null as StoreSetup | null },
  reducers: { setupFetched: (_, { payload }: PayloadAction<StoreSetup>) => ({ current: payload }) },
  extraReducers: (builder) => builder.addCase(signedOut, () => ({ current: null })),
});

export const { dayFetched, recordsReceived, daysAged } = daysSlice.actions;
export const { setupFetched } = setupSlice.actions;
