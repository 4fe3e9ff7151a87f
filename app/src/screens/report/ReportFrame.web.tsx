import { useImperativeHandle, useRef, type ReactElement } from 'react';
import type { ReportFrameProps } from './ReportFrameProps';

/** A frame keeps its events to itself, and head office would then lock on somebody who is reading. */
const SIGNS_OF_LIFE = ['pointerdown', 'wheel', 'keydown'];

function connect(frame: HTMLIFrameElement): void {
  const report = frame.contentDocument!;
  for (const type of SIGNS_OF_LIFE) {
    report.addEventListener(type, () => frame.dispatchEvent(new WheelEvent('wheel', { bubbles: true })), {
      passive: true,
    });
  }
  // Left to itself, a link to a part of the report would open the app's own address in the frame.
  report.addEventListener('click', (event) => {
    const link = (event.target as Element).closest('a');
    if (!link) return;
    event.preventDefault();
    report.getElementById(link.hash.slice(1))?.scrollIntoView();
  });
}

/** The report as a page to read. Its own policy and the app's both forbid it any script. */
export function ReportFrame({ html, ref }: ReportFrameProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({ print: async () => frame.current?.contentWindow?.print() }));
  return (
    <iframe
      ref={frame}
      title="Inspection report"
      srcDoc={html}
      onLoad={({ currentTarget }) => connect(currentTarget)}
      style={{ flex: 1, minHeight: 0, width: '100%', border: 0, background: 'white' }}
    />
  );
}
