import { expect, type Page } from '@playwright/test';
import { pauseAfterTap } from './fingers';
import { resize, safeAreasFor, type SafeAreas } from './safeAreas';

export const SCREEN_SIZES = [
  { width: 1280, height: 800 },
  { width: 800, height: 1280 },
  { width: 390, height: 844 },
  { width: 844, height: 390 },
];

/** Runs in the page. Says what keeps a finger from each control of the screen, or of the dialog that is over it. */
function findObstacles(safe: SafeAreas): string[] {
  const CONTROLS = 'button, input, textarea, [role=tab], [tabindex="0"][aria-label], [data-testid=signature-pad]';
  const SMALLEST = 44;
  // A square row at the end of a list is cut by the list's own corners.
  const LIST_CORNER = 16;
  const PROBE_EVERY = { across: 60, down: 12 };

  /** Unlike `scrollIntoView`, this leaves alone what a person cannot scroll. */
  function scrollTo(control: Element): () => void {
    const undo: (() => void)[] = [];
    for (let pane = control.parentElement; pane; pane = pane.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(pane);
      const [box, view] = [control.getBoundingClientRect(), pane.getBoundingClientRect()];
      const left = /auto|scroll/.test(overflowX) ? (box.left + box.right - view.left - view.right) / 2 : 0;
      const top = /auto|scroll/.test(overflowY) ? (box.top + box.bottom - view.top - view.bottom) / 2 : 0;
      if (left === 0 && top === 0) continue;
      // React Native Web gives a pane a `scrollTo` of its own, which would glide back over several frames.
      const { scrollLeft, scrollTop } = pane;
      undo.push(() => Object.assign(pane, { scrollLeft, scrollTop }));
      pane.scrollBy(left, top);
    }
    return () => undo.forEach((scrollBack) => scrollBack());
  }

  function probes(from: number, to: number, every: number): number[] {
    const gaps = Math.ceil((to - from) / every);
    return Array.from({ length: gaps + 1 }, (_, index) => from + 2 + ((to - from - 4) * index) / gaps);
  }

  function obstacleTo(control: Element): string | null {
    const { left, right, top, bottom, width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < SMALLEST) return `is only ${Math.round(width)}×${Math.round(height)}`;
    const margins = [
      left - safe.left,
      top - safe.top,
      innerWidth - safe.right - right,
      innerHeight - safe.bottom - bottom,
    ];
    if (Math.min(...margins) < -1) return 'is off the screen or in a safe area';
    const rounding = Math.max(parseFloat(getComputedStyle(control).borderTopLeftRadius), LIST_CORNER);
    const radius = Math.min(rounding, width / 2, height / 2);
    for (const x of probes(left, right, PROBE_EVERY.across)) {
      for (const y of probes(top, bottom, PROBE_EVERY.down)) {
        const intoCorner = [radius - Math.min(x - left, right - x), radius - Math.min(y - top, bottom - y)];
        if (Math.min(...intoCorner) > 0 && Math.hypot(...intoCorner) > radius - 2) continue;
        const hit = document.elementFromPoint(x, y);
        if (!control.contains(hit))
          return `is covered at ${Math.round(x)},${Math.round(y)} by ${hit?.outerHTML.slice(0, 160)}`;
      }
    }
    return null;
  }

  const isShown = (element: Element) =>
    element.checkVisibility({ visibilityProperty: true }) &&
    !element.closest('[aria-hidden=true], [aria-disabled=true]');
  const front = [...document.querySelectorAll('[aria-modal=true]')].findLast(isShown) ?? document;
  const controls = [...front.querySelectorAll(CONTROLS)].filter(isShown);
  if (controls.length === 0) return ['There is no control'];
  return controls.flatMap((control) => {
    const scrollBack = scrollTo(control);
    const obstacle = obstacleTo(control);
    scrollBack();
    return obstacle
      ? `${control.ariaLabel ?? (control.textContent || control.outerHTML.slice(0, 160))} ${obstacle}`
      : [];
  });
}

/** Each control can be scrolled to, lies clear of the safe areas, and takes a tap on any part of its face. */
export async function expectInReach(page: Page, screen: string): Promise<void> {
  const size = page.viewportSize()!;
  await pauseAfterTap(page);
  await expect
    .configure({ soft: true })
    .poll(() => page.evaluate(findObstacles, safeAreasFor(size)), {
      message: `${screen} at ${size.width}×${size.height}`,
    })
    .toEqual([]);
}

export async function expectInReachAtEverySize(page: Page, screen: string): Promise<void> {
  const first = SCREEN_SIZES.findIndex(({ width }) => width === page.viewportSize()!.width);
  for (const size of [...SCREEN_SIZES.slice(first), ...SCREEN_SIZES.slice(0, first)]) {
    await resize(page, size);
    await expectInReach(page, screen);
  }
}
