import { createContext } from 'react';

/** True while the password is being asked for. Screens stay mounted behind the lock, so typed input survives it. */
export const LockedContext = createContext(false);
