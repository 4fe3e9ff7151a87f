import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import type { ClockStatus } from './clock';
import type { AppThunk } from './store';

export interface ConnectionStatus extends ClockStatus {
  /** The API is not answering, whatever the device's network flag says. */
  offline: boolean;
  /** The API answers, but only to say why it can do nothing just now. */
  unavailable: string | null;
  /** The cache has all that the server had at its last answer. */
  inStep: boolean;
  /** Entries have waited long enough to be worth a mention. */
  slow: boolean;
  /** Part of the stored queue cannot be read. It is left as it is and tried again. */
  unreadable: boolean;
}

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    offline: false,
    unavailable: null,
    inStep: false,
    slow: false,
    clockWrong: false,
    clockBehind: false,
    unreadable: false,
  } as ConnectionStatus,
  reducers: {
    connectionChanged(state, { payload }: PayloadAction<Partial<ConnectionStatus>>) {
      Object.assign(state, payload);
    },
  },
});

export const { connectionChanged } = connectionSlice.actions;

/** For what is reported at every tick or answer: only a change wakes the store's subscribers. */
export function report(status: Partial<ConnectionStatus>): AppThunk {
  return async (dispatch, getState) => {
    const { connection } = getState();
    if (!isEqual(connection, { ...connection, ...status })) dispatch(connectionChanged(status));
  };
}

export function takeServerTime(): AppThunk {
  return (dispatch, _, { clock }) => {
    clock.takeServerTime();
    return dispatch(report(clock.status()));
  };
}
