import type { StoreTimeline, Unit } from '@storelog/domain/setup';
import type { CheckLine } from '@storelog/domain/statuses';
import isEqual from 'fast-deep-equal';
import { useMemo } from 'react';
import { useAppSelector } from '../../hooks/useApp';
import { useRechecks } from '../../hooks/useRechecks';
import { useTodaysChecks } from '../../hooks/useTodaysChecks';
import { selectOutOfOrder } from '../../state/unsafeUnits';
import { restItems, toDoItems, type CheckItem } from './checkItems';

interface TodaysItems {
  store: StoreTimeline;
  /** Those in use. */
  units: Unit[];
  due: CheckLine[];
  toDo: CheckItem[];
  rest: CheckItem[];
}

export function useTodaysItems(): TodaysItems | null {
  const checks = useTodaysChecks();
  const rechecks = useRechecks();
  const outOfOrder = useAppSelector(selectOutOfOrder, isEqual);
  return useMemo(
    () =>
      checks && {
        store: checks.setup.store,
        units: checks.setup.units.filter((unit) => !unit.archived),
        due: checks.groups.due,
        toDo: toDoItems(checks, rechecks, outOfOrder),
        rest: restItems(checks),
      },
    [checks, rechecks, outOfOrder],
  );
}
