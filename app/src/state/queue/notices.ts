import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Word of an entry that head office set aside. Its key is the entry's. */
export interface StoredNotice {
  key: string;
  storeId: string;
  text: string;
}

export const noticesSlice = createSlice({
  name: 'notices',
  initialState: { list: [] as StoredNotice[] },
  reducers: {
    noticeRaised(state, { payload }: PayloadAction<StoredNotice>) {
      state.list = [...state.list.filter(({ key }) => key !== payload.key), payload];
    },
    noticeDismissed(state, { payload }: PayloadAction<string>) {
      state.list = state.list.filter(({ key }) => key !== payload);
    },
  },
});

export const { noticeRaised, noticeDismissed } = noticesSlice.actions;
