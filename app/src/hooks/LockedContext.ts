import { createContext } from 'react';

/**
 * True for the screens behind head office's lock. They stay mounted, so typed input survives it. Whatever draws above
 * the screen, as a dialog or an open list does, has to get out of the way by itself.
 */
export const LockedContext = createContext(false);
