import type { ApiFault } from '../../services/api';
import { renewingChanged, selectSession } from '../session/session';
import { signedCall } from '../session/signedCall';
import { confirmPassword, signIn } from '../session/signIn';
import type { AppThunk } from '../store';

/** A new password ends every sign-in of the admin's, so this device signs in again with it and stays where it is. */
export function changePassword(current: string, password: string): AppThunk {
  return async (dispatch, getState) => {
    const login = selectSession(getState())?.login ?? '';
    await dispatch(confirmPassword(current)).catch((fault: ApiFault) => {
      throw fault.code === 'wrong_password' ? { field: 'current', message: fault.message } : fault;
    });
    const renew = (): Promise<void> => dispatch(signIn({ login, password }));
    const url = `/admin/admins/${encodeURIComponent(login)}`;
    dispatch(renewingChanged(true));
    await dispatch(signedCall({ method: 'PATCH', url, data: { password } }))
      .then(
        // The password has changed whatever comes of this. Without a sign-in, the lock asks for it.
        () => renew().catch(() => {}),
        // Only the answer may have been lost, in which case the new password works.
        (fault: ApiFault) => renew().catch(() => Promise.reject(fault)),
      )
      .finally(() => dispatch(renewingChanged(false)));
  };
}
