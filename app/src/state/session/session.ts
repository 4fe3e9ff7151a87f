import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Grant } from '@storelog/domain/wire/auth';

export interface Session extends Pick<Grant, 'role' | 'storeId' | 'token'> {
  login: string;
  /** The server no longer takes the token. Staff go on logging until someone gives the password. */
  ended: boolean;
}

interface SessionState {
  current: Session | null;
  /** The sign-in was made since the app started, and not restored from storage. */
  fresh: boolean;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { current: null, fresh: false } as SessionState,
  reducers: {
    signedIn: (_, { payload }: PayloadAction<Session>) => ({ current: payload, fresh: true }),
    signedOut: () => ({ current: null, fresh: false }),
    tokenRefused(state, { payload: token }: PayloadAction<string>) {
      if (state.current?.token === token) state.current.ended = true;
    },
  },
});

export const { signedIn, signedOut, tokenRefused } = sessionSlice.actions;

export function selectSession(state: { session: SessionState }): Session | null {
  return state.session.current;
}

export function selectStoreId(state: { session: SessionState }): string | null {
  return state.session.current?.storeId ?? null;
}

/** Whether there is a store's sign-in that the server still takes. */
export function selectCanSync(state: { session: SessionState }): boolean {
  return selectStoreId(state) !== null && !state.session.current?.ended;
}
