import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LogItem } from '@storelog/domain/wire/log';
import { signedOut } from '../session/session';

const initialState: { items: LogItem[] } = { items: [] };

/** The readings of unsafe runs that go on, from days that have left the cache. */
export const olderRunsSlice = createSlice({
  name: 'olderRuns',
  initialState,
  reducers: { olderRunsKept: (_, { payload: items }: PayloadAction<LogItem[]>) => ({ items }) },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { olderRunsKept } = olderRunsSlice.actions;
