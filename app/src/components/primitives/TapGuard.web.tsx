import { useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { allowSecondTap, touchBegan, touchEnded } from '../../services/secondTaps';
import { TapCover } from './TapCover';

function keepSecondTaps(): () => void {
  const listening = new AbortController();
  const first = { capture: true, signal: listening.signal };
  let isSecond = false;

  function begin(event: PointerEvent): void {
    isSecond = touchBegan({ x: event.clientX, y: event.clientY, at: event.timeStamp });
    if (isSecond) event.stopPropagation();
  }

  /** A click that comes from a key has no count in `detail`. */
  function keep(event: MouseEvent): void {
    if (!isSecond || event.detail === 0) return;
    event.preventDefault();
    event.stopPropagation();
  }

  addEventListener('pointerdown', begin, first);
  addEventListener('pointerup', ({ timeStamp }) => touchEnded(timeStamp), first);
  addEventListener('pointercancel', ({ timeStamp }) => touchEnded(timeStamp), first);
  addEventListener('mousedown', keep, first);
  addEventListener('click', keep, first);
  return () => listening.abort();
}

/** A scroll that began on the cover would stay with it to the end, and move nothing. */
function giveWayToWheel(holder: HTMLElement | null): void {
  holder?.addEventListener('wheel', (event) => {
    event.preventDefault();
    allowSecondTap();
  });
}

/** A browser's dialogs and lists lie outside the app's element, so this listens to the window and covers the body. */
export function TapGuard({ children }: PropsWithChildren): ReactElement {
  useLayoutEffect(keepSecondTaps, []);
  return (
    <>
      {children}
      {createPortal(
        <div ref={giveWayToWheel}>
          <TapCover />
        </div>,
        document.body,
      )}
    </>
  );
}
