// A locator's own `tap` and `click` are a deliberate person's: they wait until nothing covers the target, and the app
// covers the spot of a tap for as long as another there would be a second tap. These are the taps that do not wait.
import { setTimeout as pause } from 'node:timers/promises';
import type { CDPSession, Locator, Page } from '@playwright/test';

export interface Spot {
  x: number;
  y: number;
}

const sessions = new WeakMap<Page, Promise<CDPSession>>();

export function devToolsOf(page: Page): Promise<CDPSession> {
  if (!sessions.has(page)) sessions.set(page, page.context().newCDPSession(page));
  return sessions.get(page)!;
}

/** Call before moving the mouse, its wheel or a finger by coordinates. */
export async function pauseAfterTap(page: Page): Promise<void> {
  await page.waitForFunction(() => !document.querySelector('[data-testid=tap-cover]'));
}

/** Once the target is in view, at rest and uncovered. */
export async function centreOf(target: Locator): Promise<Spot> {
  await target.hover({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Taps whatever is at each spot. The touches carry their own times, so the gaps are exact on a slow machine too. */
export async function tapSpots(page: Page, spots: Spot[], gapMs = 0): Promise<void> {
  const devTools = await devToolsOf(page);
  const start = Date.now();
  for (const [index, spot] of spots.entries()) {
    const at = start + index * gapMs;
    await pause(Math.max(0, at - Date.now()));
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [spot], timestamp: at / 1000 });
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp: at / 1000 });
  }
}

/** A gloved finger's double tap: the second lands a little off the first, on whatever is there by then. */
export async function doubleTapAt(page: Page, { x, y }: Spot, gapMs = 400): Promise<void> {
  const strayed = { x: x + 6, y: y - 4 };
  await tapSpots(page, [{ x, y }, strayed], gapMs);
}

export async function doubleTapOn(target: Locator, gapMs?: number): Promise<void> {
  await doubleTapAt(target.page(), await centreOf(target), gapMs);
}

/** A quick drag that lifts while it is still moving. */
export async function flick(page: Page, from: Spot, by: Spot): Promise<void> {
  await pauseAfterTap(page);
  const devTools = await devToolsOf(page);
  const start = Date.now() - 100;
  for (let step = 0; step <= 9; step++) {
    const type = step === 0 ? 'touchStart' : step < 9 ? 'touchMove' : 'touchEnd';
    const touchPoints = step < 9 ? [{ x: from.x + (by.x * step) / 8, y: from.y + (by.y * step) / 8 }] : [];
    await devTools.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: (start + 10 * step) / 1000 });
  }
}
