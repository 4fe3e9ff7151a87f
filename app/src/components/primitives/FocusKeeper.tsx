import type { PropsWithChildren, ReactNode } from 'react';

/** Only a browser needs this. On a device the focus is left to the system. */
export function FocusKeeper({ children }: PropsWithChildren<{ onEscape: () => void }>): ReactNode {
  return children;
}
