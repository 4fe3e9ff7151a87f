import { ApiFault, type ApiRequest } from '../../services/api';
import { lockChanged, selectSession, tokenRefused } from './session';
import type { AppThunk } from '../store';

/** A call with the current token. It notes when the server has ended or locked that sign-in. */
export function signedCall<Body>(request: ApiRequest): AppThunk<Body> {
  return async (dispatch, getState, { api }) => {
    const token = selectSession(getState())?.token;
    try {
      return await api<Body>(request, token);
    } catch (fault) {
      if (token && fault instanceof ApiFault) {
        if (fault.code === 'signed_out') dispatch(tokenRefused(token));
        if (fault.code === 'locked') dispatch(lockChanged({ token, locked: true }));
      }
      throw fault;
    }
  };
}
