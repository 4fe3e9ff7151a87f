import { createSlice, type Dispatch, type PayloadAction } from '@reduxjs/toolkit';
import { listedCopyOf, recordOf, type Story } from '@storelog/domain/entries/story';
import { entryText, REFUSALS } from '@storelog/domain/entries/wording';
import { alreadyLogged } from '@storelog/domain/records';
import type { LoggedEntry } from '@storelog/domain/wire/log';

/** Word of an entry that head office set aside. Its key is the entry's id. */
interface StoredNotice {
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

export function tellIfSetAside(dispatch: Dispatch, entry: LoggedEntry, story: Story): void {
  const { setAside, submissionId: key, storeId } = listedCopyOf(entry, story);
  if (!setAside) return;
  const record = recordOf(story);
  const text =
    setAside === 'already_logged' && record
      ? `${alreadyLogged(record)}. The second entry is kept for head office: ${entryText(entry)}.`
      : `Not counted: ${entryText(entry)}. ${REFUSALS[setAside]} Head office has kept it.`;
  dispatch(noticeRaised({ key, storeId, text }));
}
