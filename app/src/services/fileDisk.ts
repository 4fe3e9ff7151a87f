import { File, type Directory } from 'expo-file-system';
import type { Disk } from './disk';

const PART = '.part';
const WHOLE = '.whole';

/**
 * A file a row. `write` fills a file in place, and a move deletes its target first, so a kill could leave half a row or
 * none. A row is therefore written as `.part`, renamed `.whole` once it is, and only then put in the old one's place.
 */
export function createFileDisk(folder: Directory): Disk {
  // Listing a folder holds up the screen, and nothing else writes to this one, so it is listed once.
  let listed: Set<string> | undefined;

  function move(from: string, to: string): void {
    new File(folder, from).moveSync(new File(folder, to), { overwrite: true });
  }

  function finishInterruptedWrites(): void {
    for (const file of folder.list()) {
      if (file.name.endsWith(PART)) file.delete();
      else if (file.name.endsWith(WHOLE)) move(file.name, file.name.slice(0, -WHOLE.length));
    }
  }

  function open(): Set<string> {
    if (listed) return listed;
    folder.create({ idempotent: true });
    finishInterruptedWrites();
    return (listed = new Set(folder.list().map(({ name }) => name)));
  }

  return {
    getAllKeys: async () => [...open()],
    // A power cut can leave a file empty.
    getItem: async (key) => (open().has(key) && (await new File(folder, key).text())) || null,
    async setItem(key, value) {
      const keys = open();
      new File(folder, key + PART).write(value);
      move(key + PART, key + WHOLE);
      move(key + WHOLE, key);
      keys.add(key);
    },
    async removeItem(key) {
      const keys = open();
      if (keys.has(key)) new File(folder, key).delete();
      keys.delete(key);
    },
  };
}
