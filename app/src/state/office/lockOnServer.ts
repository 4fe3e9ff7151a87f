import { SECOND } from '@storelog/domain/time';
import type { ApiFault } from '../../services/api';
import { signedCall } from '../session/signedCall';
import type { AppDispatch } from '../store';

const RETRY_AFTER = 3 * SECOND;

/** Asks the server to lock the sign-in until it has, as the stored token would read anything till then. Returns its stop. */
export function lockOnServer(dispatch: AppDispatch): () => void {
  let wanted = true;
  function ask(): void {
    if (!wanted) return;
    dispatch(signedCall({ method: 'POST', url: '/auth/lock' })).catch((fault: ApiFault) => {
      if (fault.code !== 'signed_out') setTimeout(ask, RETRY_AFTER);
    });
  }
  ask();
  return () => {
    wanted = false;
  };
}
