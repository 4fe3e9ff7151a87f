import type { BrowserContext, Page, ViewportSize } from '@playwright/test';
import { devToolsOf } from './fingers';

export type SafeAreas = Record<'top' | 'bottom' | 'left' | 'right', number>;

/** An iPad's, or those of an iPhone that is upright or on its side. */
export function safeAreasFor({ width, height }: ViewportSize): SafeAreas {
  if (Math.min(width, height) >= 500) return { top: 24, bottom: 20, left: 0, right: 0 };
  return width < height ? { top: 59, bottom: 34, left: 0, right: 0 } : { top: 0, bottom: 21, left: 59, right: 59 };
}

/** They last through reloads. */
export async function setSafeAreas(page: Page, insets = safeAreasFor(page.viewportSize()!)): Promise<void> {
  await (await devToolsOf(page)).send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** For each further tab of a device. One may be closed before it has been set up. */
export function keepSafeAreas(context: BrowserContext): void {
  context.on('page', (tab) => setSafeAreas(tab).catch(() => undefined));
}

/** Turns or resizes the device, and its safe areas with it. */
export async function resize(page: Page, viewport: ViewportSize): Promise<void> {
  await page.setViewportSize(viewport);
  await setSafeAreas(page);
  // The app hears of new safe areas at the end of a CSS transition.
  await page.evaluate(async () => {
    const transitions = document.getAnimations().filter((animation) => animation instanceof CSSTransition);
    await Promise.allSettled(transitions.map(({ finished }) => finished));
    for (let frame = 0; frame < 2; frame++) await new Promise(requestAnimationFrame);
  });
}
