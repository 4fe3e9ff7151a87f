import { createContext } from 'react';

/** Counts as a touch for head office's idle lock. It is for long work that the admin is waiting on. */
export const StayUnlockedContext = createContext<() => void>(() => undefined);
