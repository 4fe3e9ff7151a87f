import { createContext, useContext } from 'react';

export interface Toaster {
  /** Replaces any toast that is showing. */
  show(message: string): void;
  clear(): void;
}

export const ToasterContext = createContext<Toaster | null>(null);

/** It keeps its identity from one render to the next. */
export function useToasts(): Toaster {
  return useContext(ToasterContext)!;
}
