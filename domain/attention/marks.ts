import { piecesOf, type Trouble } from './trouble';

/** The order in which the pieces of an item's trouble came. A review covers the pieces up to a mark. */
export interface Marks {
  /** The last mark that was given. None is given twice, so a piece that goes and comes back is new. */
  last: number;
  byPiece: Record<string, number>;
}

export const NO_MARKS: Marks = { last: 0, byPiece: {} };

export function marksAfter({ last, byPiece }: Marks, trouble: Trouble | null): Marks {
  const pieces = trouble ? piecesOf(trouble) : [];
  const known = new Map(Object.entries(byPiece));
  const next = pieces.every((piece) => known.has(piece)) ? last : last + 1;
  return { last: next, byPiece: Object.fromEntries(pieces.map((piece) => [piece, known.get(piece) ?? next])) };
}

/** The mark of the latest piece that still stands, or 0 if none does. */
export function standingMark({ byPiece }: Marks): number {
  return Object.values(byPiece).reduce((latest, mark) => Math.max(latest, mark), 0);
}

export type ItemState = 'open' | 'reviewed' | 'gone';

export function stateOf(mark: number, reviewedMark: number): ItemState {
  if (mark === 0) return 'gone';
  return mark > reviewedMark ? 'open' : 'reviewed';
}
