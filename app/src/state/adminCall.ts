import type { AxiosRequestConfig } from 'axios';
import { signedCall } from './signedCall';
import type { AppThunk } from './store';

/** The answer goes to the caller alone: nothing that an admin reads enters the state, or the disk. */
export function adminCall<Body>(request: AxiosRequestConfig): AppThunk<Body> {
  return signedCall<Body>(request);
}
