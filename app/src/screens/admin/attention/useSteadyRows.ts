import type { AttentionPage } from '@storelog/domain/wire/attention';
import { useEffect, useState } from 'react';
import { SECOND_TAP_MS } from '../../../services/secondTaps';
import type { Choice } from '../../../state/office/attentionApi';
import { haveMoved, inOrder, inPlace, type Row, type Rows } from './steadyRows';

export interface SteadyRows extends Rows {
  /** What the rows were worked out from. */
  read?: AttentionPage;
  /** A tap now was aimed at whatever was there before. */
  justMoved: boolean;
  showWaiting(): void;
  /** Takes out what the admin has just reviewed, unless more of its trouble has come. */
  remove(reviewed: Choice[]): void;
}

interface Kept extends Rows {
  read?: AttentionPage;
  inUse: boolean;
  /** The rows as they were when they last moved by themselves, for as long as that was only just now. */
  moved?: Row[];
}

/** Rows follow what was read at once. While the list is in use, they keep their places. */
export function useSteadyRows(read: AttentionPage | undefined, inUse: boolean): SteadyRows {
  const [kept, setKept] = useState<Kept>({ rows: [], waiting: [], needsMore: false, inUse });
  if (read && (read !== kept.read || inUse !== kept.inUse)) {
    const next = inUse && read.items.length > 0 ? inPlace(kept.rows, read) : inOrder(read);
    setKept({ ...next, read, inUse, moved: haveMoved(kept.rows, next.rows) ? next.rows : kept.moved });
  }

  useEffect(() => {
    if (!kept.moved) return;
    const timer = setTimeout(() => setKept((before) => ({ ...before, moved: undefined })), SECOND_TAP_MS);
    return () => clearTimeout(timer);
  }, [kept.moved]);

  return {
    ...kept,
    justMoved: kept.moved !== undefined,
    showWaiting: () => setKept((before) => (before.read ? { ...before, ...inOrder(before.read) } : before)),
    remove(reviewed) {
      const marks = new Map(reviewed.map(({ id, mark }) => [id, mark]));
      const stays = ({ item, gone }: Row): boolean => !gone && item.mark > (marks.get(item.id) ?? 0);
      // The read that shows the review may not have been drawn yet, so the rows are worked out again from the latest.
      setKept((before) => ({ ...before, rows: before.rows.filter(stays), read: undefined }));
    },
  };
}
