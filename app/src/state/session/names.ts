import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { nameKey } from '@storelog/domain/spellings';
import { signedOut } from './session';

const MOST_NAMES = 8;

interface StaffNames {
  /** Most recent first. */
  recent: string[];
  /** When the first of them was used; 0 if there is none to suggest. */
  lastUsedAt: number;
}

const initialState: StaffNames = { recent: [], lastUsedAt: 0 };

export const namesSlice = createSlice({
  name: 'names',
  initialState,
  reducers: {
    nameUsed(state, { payload: { name, at } }: PayloadAction<{ name: string; at: number }>) {
      const others = state.recent.filter((other) => nameKey(other) !== nameKey(name));
      return { recent: [name, ...others].slice(0, MOST_NAMES), lastUsedAt: at };
    },
    nameRemoved(state, { payload: name }: PayloadAction<string>) {
      if (state.recent[0] === name) state.lastUsedAt = 0;
      state.recent = state.recent.filter((other) => other !== name);
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { nameUsed, nameRemoved } = namesSlice.actions;

export function selectNames(state: { names: StaffNames }): StaffNames {
  return state.names;
}
