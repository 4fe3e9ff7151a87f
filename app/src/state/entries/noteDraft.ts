import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Notes {
  correctiveAction?: string;
  reason?: string;
}

/** A reading's notes as far as they have been typed. They outlast a restart, and are never sent. */
interface NoteDraft extends Notes {
  purposeId: string;
}

const initialState: NoteDraft = { purposeId: '' };

export const noteDraftSlice = createSlice({
  name: 'noteDraft',
  initialState,
  reducers: {
    noteTyped: (state, { payload }: PayloadAction<NoteDraft>) =>
      state.purposeId === payload.purposeId ? { ...state, ...payload } : payload,
    noteCleared: () => initialState,
  },
});

export const { noteTyped, noteCleared } = noteDraftSlice.actions;

export function selectNoteDraft({ noteDraft }: { noteDraft: NoteDraft }, purposeId: string): Notes {
  return noteDraft.purposeId === purposeId ? noteDraft : initialState;
}
