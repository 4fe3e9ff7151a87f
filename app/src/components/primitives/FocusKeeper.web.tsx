import { useEffect, useRef, type KeyboardEvent, type PropsWithChildren, type ReactElement } from 'react';

const TAB_STOPS = ':is(button, input, textarea, [tabindex]):not(:disabled, [tabindex="-1"])';

/** A dialog that was opened from here lies elsewhere in the page, though React passes its keys up. */
function isOwn({ currentTarget, target }: KeyboardEvent): boolean {
  return currentTarget.contains(target as Node);
}

function wrapTab(event: KeyboardEvent): void {
  if (event.key !== 'Tab' || !isOwn(event)) return;
  const stops = Array.from(event.currentTarget.querySelectorAll<HTMLElement>(TAB_STOPS));
  if (event.shiftKey) stops.reverse();
  const isLeaving = event.target === stops.at(-1) || event.target === event.currentTarget;
  if (!isLeaving) return;
  event.preventDefault();
  stops.at(0)?.focus();
}

/** Takes the focus while mounted, so that Tab reaches nothing behind it. A control that opened it by key gets it back. */
export function FocusKeeper({ onEscape, children }: PropsWithChildren<{ onEscape: () => void }>): ReactElement {
  const holder = useRef<HTMLDivElement>(null);
  useEffect(() => {
    const opener = document.querySelector<HTMLElement>(':focus-visible:not(input, textarea)');
    holder.current?.focus({ preventScroll: true });
    return () => opener?.focus({ preventScroll: true });
  }, []);

  function escape(event: KeyboardEvent): void {
    if (event.key !== 'Escape' || !isOwn(event)) return;
    // Otherwise the same press would close a question that it opens.
    event.stopPropagation();
    onEscape();
  }

  return (
    <div ref={holder} tabIndex={-1} style={{ outline: 'none' }} onKeyDownCapture={wrapTab} onKeyUp={escape}>
      {children}
    </div>
  );
}
