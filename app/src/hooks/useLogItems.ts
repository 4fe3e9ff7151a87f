import type { LogItem } from '@storelog/domain/wire/log';
import isEqual from 'fast-deep-equal';
import { selectItemsOn } from '../state/selectors';
import { useAppSelector } from './useApp';

/** These pages of the store's log. The list keeps its identity until something on them changes. */
export function useLogItems(periods: string[]): LogItem[] {
  return useAppSelector((state) => selectItemsOn(state, periods), isEqual);
}
