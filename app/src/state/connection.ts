import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ConnectionStatus {
  /** The API is not answering, whatever the device's network flag says. */
  offline: boolean;
  /** The cache has all that the server had at its last answer. */
  inStep: boolean;
  /** Entries have waited long enough to be worth a mention. */
  slow: boolean;
  clockWrong: boolean;
  /** Part of the stored queue cannot be read. It is left as it is and tried again. */
  unreadable: boolean;
}

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    offline: false,
    inStep: false,
    slow: false,
    clockWrong: false,
    unreadable: false,
  } as ConnectionStatus,
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<Partial<ConnectionStatus>>) {
      Object.assign(state, payload);
    },
  },
});

export const { connectionChanged } = connectionSlice.actions;
