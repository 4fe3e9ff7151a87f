import type { Outcome } from '@storelog/domain/records';
import { useAppSelector } from './useApp';

/** Whether to say that a person's entry is still on the tablet. Only a slow send is mentioned, so nothing flickers. */
export function useIsUnsent(kept: Partial<Pick<Outcome, 'status' | 'receivedAt'>> | undefined): boolean {
  const queued = kept?.receivedAt === null && kept.status !== 'missed';
  return useAppSelector(({ connection }) => queued && (connection.slow || connection.offline));
}
