import { createSlice, isDraft, original, type PayloadAction } from '@reduxjs/toolkit';
import { mondayOfWeek } from '@storelog/domain/calendar';
import type { StoreSetup } from '@storelog/domain/setup';
import type { DayRecords } from '@storelog/domain/wire/answers';
import type { Write } from './queueEntry';
import { signedOut } from './session';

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

function put<Kept extends { id: string }>(records: Kept[], record: Kept): void {
  // Searching the draft itself would make a proxy of every record on the way.
  const held: { id: string }[] = records;
  const index = (isDraft(held) ? original(held)! : held).findIndex(({ id }) => id === record.id);
  records[index < 0 ? records.length : index] = record;
}

export const daysSlice = createSlice({
  name: 'days',
  initialState: { byDate: {}, keepFrom: '' } as DaysState,
  reducers: {
    dayFetched(state, { payload }: PayloadAction<{ date: string; day: CachedDay }>) {
      state.byDate[payload.date] = payload.day;
    },
    recordReceived({ byDate }, { payload: { kind, record } }: PayloadAction<Receipt>) {
      const date = kind === 'cleaning' ? (mondayOfWeek(record.periodKey) ?? record.periodKey) : record.localDate;
      if (byDate[date]?.storeId !== record.storeId) {
        byDate[date] = { storeId: record.storeId, fetched: false, checks: [], cleaning: [], visits: [] };
      }
      if (kind === 'check') put(byDate[date].checks, record);
      else if (kind === 'cleaning') put(byDate[date].cleaning, record);
      else put(byDate[date].visits, record);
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

export const { dayFetched, recordReceived, daysAged } = daysSlice.actions;
export const { setupFetched } = setupSlice.actions;
