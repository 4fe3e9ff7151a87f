import type { AxiosRequestConfig } from 'axios';
import { useCallback } from 'react';
import { useAppDispatch } from '../../hooks/useApp';
import { adminCall } from '../../state/adminCall';

export type AdminCaller = <Answer>(request: AxiosRequestConfig) => Promise<Answer>;

export function useAdminCall(): AdminCaller {
  const dispatch = useAppDispatch();
  return useCallback(<Answer>(request: AxiosRequestConfig) => dispatch(adminCall<Answer>(request)), [dispatch]);
}
