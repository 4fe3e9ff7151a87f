import type { Recheck } from '@storelog/domain/entries/unsafeRuns';
import isEqual from 'fast-deep-equal';
import { selectRechecks } from '../state/unsafeUnits';
import { useAppSelector } from './useApp';

/** The units that need a recheck, due yet or not. The list keeps its identity until one of them changes. */
export function useRechecks(): Recheck[] {
  return useAppSelector(selectRechecks, isEqual);
}
