import { loginKey, type Credentials, type Grant } from '@storelog/domain/wire/auth';
import { ApiFault, unreachable } from '../../services/api';
import { selectSession, signedIn, signedOut } from './session';
import { signedCall } from './signedCall';
import type { AppThunk } from '../store';

export function signIn({ login, password }: Credentials): AppThunk {
  return async (dispatch, _, { api, deviceId, flush }) => {
    const data = { login, password, deviceId };
    const { token, role, storeId } = await api<Grant>({ method: 'POST', url: '/auth/login', data });
    if (!token) throw unreachable();
    dispatch(signedIn({ token, role, storeId, login: loginKey(login), ended: false }));
    await flush();
  };
}

/** Checks the signed-in account's password. If the server has ended the sign-in, the password renews it. */
export function confirmPassword(password: string): AppThunk {
  return async (dispatch, getState) => {
    const session = selectSession(getState());
    if (!session) return;
    try {
      await dispatch(signedCall({ method: 'POST', url: '/auth/verify', data: { password } }));
    } catch (fault) {
      if (!(fault instanceof ApiFault && fault.code === 'signed_out')) throw fault;
      await dispatch(signIn({ login: session.login, password }));
    }
  };
}

/** The queue stays, and is sent when its store next signs in. */
export function signOut(password: string): AppThunk {
  return async (dispatch, getState, { api, flush }) => {
    await dispatch(confirmPassword(password));
    const token = selectSession(getState())?.token;
    dispatch(signedOut());
    // The password was right, so a lost reply must not keep the tablet signed in.
    await Promise.allSettled([api({ method: 'POST', url: '/auth/logout' }, token), flush()]);
  };
}
