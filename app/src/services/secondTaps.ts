/** A finger on the screen. `at` is the event's own time, so a busy app does not stretch the gap between two taps. */
interface Touch {
  x: number;
  y: number;
  at: number;
}

/** Longer than a gloved double tap, and shorter than it takes to read a new screen and aim. */
export const SECOND_TAP_MS = 500;

/** Whoever is still tapping after this long has seen the new screen, and means it. */
const LONGEST_BURST_MS = 1000;

/** How far a finger strays between the halves of a double tap. Any further is aimed at something else. */
export const SECOND_TAP_REACH = 32;

/** The last touch that was let through, until it is too old to be the cause of anything. */
let latest: Touch | null = null;
let guarded: Touch | null = null;
let burstBeganAt = 0;
let latestExpiry: ReturnType<typeof setTimeout> | undefined;
let guardExpiry: ReturnType<typeof setTimeout> | undefined;
const watchers = new Set<() => void>();

function guard(touch: Touch | null): void {
  guarded = touch;
  clearTimeout(guardExpiry);
  if (touch) guardExpiry = setTimeout(() => guard(null), SECOND_TAP_MS);
  watchers.forEach((notify) => notify());
}

/** Tells whether this touch is a second tap, which nothing may act on. A third follows the second, and so on. */
export function touchBegan(touch: Touch): boolean {
  const isSecond =
    guarded !== null &&
    touch.at - guarded.at < SECOND_TAP_MS &&
    Math.max(Math.abs(touch.x - guarded.x), Math.abs(touch.y - guarded.y)) < SECOND_TAP_REACH;
  latest = isSecond ? guarded : touch;
  clearTimeout(latestExpiry);
  if (isSecond && touch.at - burstBeganAt >= LONGEST_BURST_MS) allowSecondTap();
  else if (isSecond) guard(guarded);
  return isSecond;
}

export function touchEnded(at: number): void {
  if (latest) latest.at = at;
  if (latest === guarded) guard(guarded);
  clearTimeout(latestExpiry);
  latestExpiry = setTimeout(() => (latest = null), SECOND_TAP_MS);
}

/** Call as a control acts. After a key or a screen reader's action there is no touch, and so nothing to guard. */
export function refuseSecondTap(): void {
  burstBeganAt = latest?.at ?? 0;
  guard(latest);
}

/** The same for a control on which every tap counts. */
export function allowSecondTap(): void {
  latest = null;
  guard(null);
}

export function guardedTouch(): Touch | null {
  return guarded;
}

export function watchGuardedTouch(notify: () => void): () => void {
  watchers.add(notify);
  return () => watchers.delete(notify);
}
