import { copies } from './copies';
import { newId } from './ids';
import { keptTwice } from './keptTwice';

const KEY = 'storelog.device';

/** A browser has no id of its own. If storage refuses, the id lasts for this launch and the app still starts. */
export async function readDeviceId(): Promise<string> {
  const storage = keptTwice(copies);
  let id = newId();
  try {
    id = (await storage.getItem(KEY)) ?? id;
    await storage.setItem(KEY, id);
    return id;
  } catch {
    return id;
  }
}
