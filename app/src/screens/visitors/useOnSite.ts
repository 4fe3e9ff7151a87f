import { useIsFocused } from '@react-navigation/native';
import type { Store } from '@storelog/domain/setup';
import type { VisitPublic } from '@storelog/domain/visits';
import { useMemo, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useApp';
import { useSteadyOrder } from '../../hooks/useSteadyOrder';
import { checkOutVisitor, undoCheckOut } from '../../state/entries/visits';
import { selectSetup, selectUndoableCheckOuts, selectVisits } from '../../state/selectors';
import type { AppThunk } from '../../state/store';

export interface OnSiteLine {
  visit: VisitPublic;
  canUndo: boolean;
  justMoved: boolean;
}

interface OnSite {
  store: Store | undefined;
  /** Everyone on site, and anyone who has only just left. */
  lines: OnSiteLine[];
  count: number;
  problem: string | null;
  checkOut: (visit: VisitPublic) => void;
  undo: (visit: VisitPublic) => void;
}

export function useOnSite(): OnSite {
  const dispatch = useAppDispatch();
  const store = useAppSelector(selectSetup)?.store;
  const visits = useAppSelector(selectVisits);
  const undoable = useAppSelector(selectUndoableCheckOuts);
  const [problem, setProblem] = useState<string | null>(null);

  const byId = useMemo(() => new Map(visits.map((visit) => [visit.id, visit])), [visits]);
  const onSite = visits.filter((visit) => visit.outAt === null).map((visit) => visit.id);
  const { ids, moved } = useSteadyOrder(onSite, useIsFocused() || undoable.length > 0);
  const lines = ids
    .flatMap((id) => byId.get(id) ?? [])
    .map((visit) => ({ visit, canUndo: undoable.includes(visit.id), justMoved: moved.includes(visit.id) }));

  function run(change: AppThunk): void {
    setProblem(null);
    dispatch(change).catch((error: Error) => setProblem(error.message));
  }

  return {
    store,
    lines,
    count: onSite.length,
    problem,
    checkOut: (visit) => run(checkOutVisitor(visit)),
    undo: (visit) => run(undoCheckOut(visit.id)),
  };
}
