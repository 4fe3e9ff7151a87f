import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** A corrective action as far as it has been typed. It outlasts a restart, and is never sent. */
interface NoteDraft {
  slotId: string;
  text: string;
}

const initialState: NoteDraft = { slotId: '', text: '' };

export const noteDraftSlice = createSlice({
  name: 'noteDraft',
  initialState,
  reducers: {
    noteTyped: (_, { payload }: PayloadAction<NoteDraft>) => payload,
    noteCleared: () => initialState,
  },
});

export const { noteTyped, noteCleared } = noteDraftSlice.actions;

export function selectNoteDraft({ noteDraft }: { noteDraft: NoteDraft }, slotId: string): string {
  return noteDraft.slotId === slotId ? noteDraft.text : '';
}
