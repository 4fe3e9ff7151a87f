import type { AxiosRequestConfig } from 'axios';
import { useCallback } from 'react';
import { useAppDispatch } from '../../hooks/useApp';
import { signedCall } from '../../state/session/signedCall';

export type AdminCaller = <Answer>(request: AxiosRequestConfig) => Promise<Answer>;

/** The answer goes to the caller alone: nothing that an admin reads enters the state, or the disk. */
export function useAdminCall(): AdminCaller {
  const dispatch = useAppDispatch();
  return useCallback(<Answer>(request: AxiosRequestConfig) => dispatch(signedCall<Answer>(request)), [dispatch]);
}
