import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Store } from '@storelog/domain/setup';
import type { Grant } from '@storelog/domain/wire/auth';

interface Session extends Pick<Grant, 'role' | 'storeId' | 'token'> {
  login: string;
  /** The server no longer takes the token. Staff go on logging until someone gives the password. */
  ended: boolean;
}

interface SessionState {
  current: Session | null;
  /** Counts for an admin only. It is not stored, so each start is locked. */
  locked: boolean;
  /** This device is ending its own sign-in to make another, so a refusal of the token is no news. */
  renewing: boolean;
  /** By ID, the stores that have signed out here, to say whose entries are waiting. */
  storeNames: Record<string, string>;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { current: null, locked: true, renewing: false, storeNames: {} } as SessionState,
  reducers: {
    signedIn(state, { payload }: PayloadAction<Session>) {
      state.current = payload;
      state.locked = false;
    },
    /** A store's sign-out, which also empties the cache. */
    signedOut(state, { payload: store }: PayloadAction<Store | undefined>) {
      state.current = null;
      if (store) state.storeNames[store.id] = store.name;
    },
    /** Leaves the cache alone, as a store may be using it in another tab. */
    adminSignedOut(state) {
      state.current = null;
    },
    tokenRefused(state, { payload: token }: PayloadAction<string>) {
      if (state.current?.token === token && !state.renewing) state.current.ended = true;
    },
    renewingChanged(state, { payload }: PayloadAction<boolean>) {
      state.renewing = payload;
    },
    lockChanged(state, { payload: { token, locked } }: PayloadAction<{ token: string; locked: boolean }>) {
      if (state.current?.token === token) state.locked = locked;
    },
  },
});

export const { signedIn, signedOut, adminSignedOut, tokenRefused, renewingChanged, lockChanged } = sessionSlice.actions;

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

/** Whether an admin is signed in and has given the password since the last lock. */
export function selectOfficeOpen({ session: { current, locked } }: { session: SessionState }): boolean {
  return current?.role === 'admin' && !current.ended && !locked;
}
