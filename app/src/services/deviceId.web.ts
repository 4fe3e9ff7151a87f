import { copies } from './copies';
import { newId } from './ids';
import { keptTwice } from './keptTwice';

const KEY = 'storelog.device';

/** A browser has no id of its own. If storage refuses, the id lasts for this launch and the app still starts. */
export async function readDeviceId(): Promise<string> {
  const storage = keptTwice(copies);
  const stored = await storage.getItem(KEY).catch(() => undefined);
  if (stored === undefined) return newId();
  const id = stored ?? newId();
  // An id that was found is written again in case one copy has gone, and the start does not wait for that.
  const writing = storage.setItem(KEY, id).catch(() => undefined);
  if (stored === null) await writing;
  return id;
}
