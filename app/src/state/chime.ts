import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ChimeMemory } from '@storelog/domain/chime';
import { signedOut } from './session/session';

const initialState: { memory: ChimeMemory } = { memory: { heard: [], mutedOn: null } };

export const chimeSlice = createSlice({
  name: 'chime',
  initialState,
  reducers: {
    chimeRemembered(state, { payload }: PayloadAction<ChimeMemory>) {
      state.memory = payload;
    },
    /** For one of the store's dates, or for none. */
    chimeMuted(state, { payload }: PayloadAction<string | null>) {
      state.memory.mutedOn = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { chimeRemembered, chimeMuted } = chimeSlice.actions;

export function selectChimeMemory({ chime }: { chime: typeof initialState }): ChimeMemory {
  return chime.memory;
}
