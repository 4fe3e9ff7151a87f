import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { QueuedWrite } from './writes';

interface QueueState {
  /** Each of these is already on disk. Sign-out leaves them be. */
  writes: Record<string, QueuedWrite>;
  /** On disk, but not to be sent yet. Another tab may change these, so they are read again when their hold ends. */
  held: Record<string, QueuedWrite>;
  /** Why the API would neither store nor set aside a write. Not persisted, so each launch tries again. */
  refusals: Record<string, string>;
}

export const queueSlice = createSlice({
  name: 'queue',
  initialState: { writes: {}, held: {}, refusals: {} } as QueueState,
  reducers: {
    writesQueued(state, { payload }: PayloadAction<QueuedWrite[]>) {
      for (const write of payload) {
        state.writes[write.key] = write;
        delete state.held[write.key];
      }
    },
    writeHeld(state, { payload }: PayloadAction<QueuedWrite>) {
      state.held[payload.key] = payload;
    },
    writesWithdrawn(state, { payload: keys }: PayloadAction<string[]>) {
      for (const key of keys) delete state.held[key];
    },
    writesDelivered(state, { payload: keys }: PayloadAction<string[]>) {
      for (const key of keys) delete state.writes[key];
    },
    writeRefused(state, { payload }: PayloadAction<{ key: string; reason: string }>) {
      state.refusals[payload.key] = payload.reason;
    },
  },
});

export const { writesQueued, writeHeld, writesWithdrawn, writesDelivered, writeRefused } = queueSlice.actions;
