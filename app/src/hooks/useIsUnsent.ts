import type { CleaningRecord, TempCheck } from '@storelog/domain/records';
import { useAppSelector } from './useApp';

/** Whether to say that a person's entry is still on the tablet. Only a slow send is mentioned, so nothing flickers. */
export function useIsUnsent(record: TempCheck | CleaningRecord | undefined): boolean {
  const queued = record?.status === 'done' && record.receivedAt === null;
  return useAppSelector(({ connection }) => queued && (connection.slow || connection.offline));
}
