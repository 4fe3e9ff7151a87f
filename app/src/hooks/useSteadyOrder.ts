import { SECOND } from '@storelog/domain/time';
import { useEffect, useState } from 'react';
import { SECOND_TAP_MS } from '../services/secondTaps';

const STEADY_FOR = 5 * SECOND;

interface SteadyOrder {
  ids: string[];
  /** Rows that have only just changed places. A tap on one now was aimed at whatever was there before. */
  moved: string[];
}

/**
 * Keeps rows from moving under a finger. A row stays in its place, and a new one goes last, until `wanted` has not
 * changed for 5 seconds. Out of reach, the rows follow at once.
 */
export function useSteadyOrder(wanted: string[], inReach: boolean): SteadyOrder {
  const [order, setOrder] = useState<SteadyOrder>({ ids: wanted, moved: [] });
  const ids = inReach ? [...new Set([...order.ids, ...wanted])] : wanted;
  if (ids.join() !== order.ids.join()) setOrder({ ...order, ids });

  const target = JSON.stringify(wanted);
  useEffect(() => {
    const next: string[] = JSON.parse(target);
    const reorder = (before: SteadyOrder): SteadyOrder => ({
      ids: next,
      moved: next.filter((id, index) => id !== before.ids[index]),
    });
    const timer = setTimeout(() => setOrder(reorder), STEADY_FOR);
    return () => clearTimeout(timer);
  }, [target]);

  const { moved } = order;
  useEffect(() => {
    if (moved.length === 0) return;
    const timer = setTimeout(() => setOrder((before) => ({ ...before, moved: [] })), SECOND_TAP_MS);
    return () => clearTimeout(timer);
  }, [moved]);

  return { ids, moved };
}
