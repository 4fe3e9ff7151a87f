// Chromium flings after a quick drag even where `touch-action` lets nothing move, and the next tap then only ends that
// unseen fling. These refs keep a view's drags from the browser.

function keepDrags(view: unknown, isOwn: (across: number, down: number) => boolean): void {
  if (!(view instanceof HTMLElement)) return;
  let start: Touch;
  let isKept: boolean | undefined;
  function begin({ changedTouches }: TouchEvent): void {
    start = changedTouches[0];
    isKept = undefined;
  }
  function move(event: TouchEvent): void {
    const { clientX, clientY } = event.changedTouches[0];
    isKept ??= isOwn(Math.abs(clientX - start.clientX), Math.abs(clientY - start.clientY));
    if (isKept && event.cancelable) event.preventDefault();
  }
  view.addEventListener('touchstart', begin, { passive: true });
  view.addEventListener('touchmove', move, { passive: false });
}

export function stopFlings(view: unknown): void {
  keepDrags(view, () => true);
}

/** A drag that starts up or down is left to scroll the page. */
export function stopSidewaysFlings(view: unknown): void {
  keepDrags(view, (across, down) => across > down);
}
