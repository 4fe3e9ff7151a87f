import { copies } from './copies';
import type { TextStore } from './disk';
import { keptTwice } from './keptTwice';

/** A browser has no keychain. */
export const secureStore: TextStore = keptTwice(copies);
