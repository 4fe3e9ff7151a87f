import type { Storage } from 'redux-persist';
import type { TextStore } from '../services/disk';

const READ_ATTEMPTS = 3;
const READ_PAUSE_MS = 200;

/** An engine for one row. A failed read is retried, and does not lead to the row being reset. */
export function createPatientRow(storage: TextStore): Storage {
  let unread = false;
  return {
    async getItem(key: string) {
      for (let attempt = 1; attempt <= READ_ATTEMPTS; attempt++) {
        try {
          return await storage.getItem(key);
        } catch {
          await new Promise((resume) => setTimeout(resume, READ_PAUSE_MS));
        }
      }
      unread = true;
      return null;
    },
    async setItem(key: string, value: string) {
      // redux-persist follows every read with a write, which after a failed read is of the initial state.
      if (unread) unread = false;
      else await storage.setItem(key, value);
    },
    removeItem: (key: string) => storage.removeItem(key),
  };
}
