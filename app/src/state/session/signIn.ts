import { loginKey, type Credentials, type Grant } from '@storelog/domain/wire/auth';
import { ApiFault, unreachable } from '../../services/api';
import { setupFetched } from '../cache/cache';
import { comparePages } from '../cache/refresh';
import { selectSetup } from '../selectors';
import { adminSignedOut, lockChanged, selectSession, signedIn, signedOut } from './session';
import { signedCall } from './signedCall';
import type { AppThunk } from '../store';

const LOG_OUT = { method: 'POST', url: '/auth/logout' };

/** Ends any sign-in that it takes the place of. */
export function signIn({ login, password }: Credentials): AppThunk {
  return async (dispatch, getState, { api, deviceId, flush }) => {
    const data = { login, password, deviceId };
    const { token, role, storeId } = await api<Grant>({ method: 'POST', url: '/auth/login', data });
    if (!token) throw unreachable();
    const replaced = selectSession(getState());
    dispatch(signedIn({ token, role, storeId, login: loginKey(login), ended: false }));
    // A sign-out in another tab may be what ended this one, and that erased the stored set-up. A copy is stored again.
    const setup = selectSetup(getState());
    if (setup) dispatch(setupFetched({ ...setup }));
    await Promise.allSettled([flush(), replaced && !replaced.ended && api(LOG_OUT, replaced.token)]);
  };
}

/** Checks the signed-in account's password, which unlocks it. If the server has ended the sign-in, it is renewed. */
export function confirmPassword(password: string): AppThunk {
  return async (dispatch, getState) => {
    const session = selectSession(getState());
    if (!session) return;
    try {
      await dispatch(signedCall({ method: 'POST', url: '/auth/verify', data: { password } }));
      dispatch(lockChanged({ token: session.token, locked: false }));
    } catch (fault) {
      if (!(fault instanceof ApiFault && fault.code === 'signed_out')) throw fault;
      await dispatch(signIn({ login: session.login, password })).catch((refusal: ApiFault) => {
        // The server's words speak of a store ID and email too, and neither was asked for.
        if (refusal.code === 'wrong_password') refusal.message = 'The password is wrong.';
        throw refusal;
      });
    }
  };
}

/** The queue stays, and is sent when its store next signs in. */
export function signOut(password: string): AppThunk {
  return async (dispatch, getState, { api, flush }) => {
    await dispatch(confirmPassword(password));
    const session = selectSession(getState());
    if (session?.role === 'store') await dispatch(comparePages());
    dispatch(session?.role === 'store' ? signedOut(selectSetup(getState())?.store) : adminSignedOut());
    // The password was right, so a lost reply must not keep the tablet signed in.
    await Promise.allSettled([api(LOG_OUT, session?.token), flush()]);
  };
}
