import { useIsFocused } from '@react-navigation/native';
import type { Store } from '@storelog/domain/setup';
import type { VisitPublic } from '@storelog/domain/visits';
import { visitorName } from '@storelog/domain/wording';
import { useEffect, useMemo, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useApp';
import { useToasts } from '../../hooks/useToasts';
import { checkOutVisitor } from '../../state/queue/entries';
import { selectSetup, selectVisits } from '../../state/selectors';

/** Longer than a double tap, and shorter than it takes to find another name. */
const SETTLE_MS = 600;

interface OnSite {
  store: Store | undefined;
  visits: VisitPublic[];
  /** Rows have just moved or appeared, so a tap now was meant for whatever was there before. */
  settling: boolean;
  problem: string | null;
  checkOut: (visit: VisitPublic) => Promise<void>;
}

export function useOnSite(): OnSite {
  const dispatch = useAppDispatch();
  const toasts = useToasts();
  const store = useAppSelector(selectSetup)?.store;
  const known = useAppSelector(selectVisits);
  const visits = useMemo(() => known.filter((visit) => visit.outAt === null), [known]);
  const [saving, setSaving] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  const shown = useIsFocused() ? visits.map((visit) => visit.id).join() : null;
  const [settled, setSettled] = useState(shown);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(shown), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  async function checkOut(visit: VisitPublic): Promise<void> {
    setSaving(true);
    setProblem(null);
    try {
      await dispatch(checkOutVisitor(visit));
      toasts.show(`${visitorName(visit)} checked out`);
    } catch (error) {
      setProblem((error as Error).message);
    } finally {
      setSaving(false);
    }
  }

  return { store, visits, settling: saving || shown !== settled, problem, checkOut };
}
