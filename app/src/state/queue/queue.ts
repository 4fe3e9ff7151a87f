import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { QueueEntry } from './queueEntry';

export interface QueueState {
  /** Each of these is already on disk. Sign-out leaves them be. */
  entries: Record<string, QueueEntry>;
  /** On disk, but not to be sent yet. Another tab may change these, so they are read again when their hold ends. */
  held: Record<string, QueueEntry>;
  /** Why the API would neither store nor set aside an entry. Not persisted, so each launch tries again. */
  refusals: Record<string, string>;
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState: { entries: {}, held: {}, refusals: {} } as QueueState,
  reducers: {
    entriesQueued(state, { payload }: PayloadAction<QueueEntry[]>) {
      for (const entry of payload) {
        state.entries[entry.key] = entry;
        delete state.held[entry.key];
      }
    },
    entryHeld(state, { payload }: PayloadAction<QueueEntry>) {
      state.held[payload.key] = payload;
    },
    entriesWithdrawn(state, { payload: keys }: PayloadAction<string[]>) {
      for (const key of keys) delete state.held[key];
    },
    entriesSettled(state, { payload: keys }: PayloadAction<string[]>) {
      for (const key of keys) delete state.entries[key];
    },
    entryRefused(state, { payload }: PayloadAction<{ key: string; reason: string }>) {
      state.refusals[payload.key] = payload.reason;
    },
  },
});

export const { entriesQueued, entryHeld, entriesWithdrawn, entriesSettled, entryRefused } = queueSlice.actions;
