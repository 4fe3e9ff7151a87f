import type { Point, Stroke } from './signature';

// Which of the touches on a signature pad is the pen. No platform says so, but the pen is the one that moves.
// These run on the UI thread, where a function has to be defined before the one that calls it.

/** Samples closer than this, in the box's units, are a finger's tremor. */
const SHORTEST_STEP = 2;
/** A touch that stays this close to where it landed is at rest. */
const DRIFT = 12;
const LONGEST_DOT_MS = 1000;

export interface PadTouch {
  id: number;
  stroke: Stroke;
  downAt: number;
  /** How much further it has travelled than the others did meanwhile. */
  lead: number;
}

function distance([x1, y1]: Point, [x2, y2]: Point): number {
  'worklet';
  return Math.hypot(x2 - x1, y2 - y1);
}

/** Landing counts as a move, so that a palm falls behind a finger that only makes a dot. */
export function touchLanded(touches: PadTouch[], id: number, point: Point, now: number): PadTouch[] {
  'worklet';
  const others = touches
    .filter((touch) => touch.id !== id)
    .map((touch) => ({ ...touch, lead: touch.lead - 2 * DRIFT }));
  return [...others, { id, stroke: [point], downAt: now, lead: 0 }];
}

export function touchMoved(touches: PadTouch[], id: number, point: Point): PadTouch[] {
  'worklet';
  const stroke = touches.find((touch) => touch.id === id)?.stroke;
  const step = stroke ? distance(stroke[stroke.length - 1], point) : 0;
  if (step < SHORTEST_STEP) return touches;
  return touches.map((touch) =>
    touch.id === id
      ? { ...touch, stroke: [...touch.stroke, point], lead: touch.lead + step }
      : { ...touch, lead: touch.lead - step },
  );
}

/** A touch at rest makes a dot only if it is brief. */
export function isPen({ stroke, downAt, lead }: PadTouch, now: number): boolean {
  'worklet';
  return lead > -DRIFT && (now - downAt < LONGEST_DOT_MS || stroke.some((point) => distance(stroke[0], point) > DRIFT));
}
