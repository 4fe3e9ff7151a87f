import { QUEUE_ROW } from '../queue/queueRows';

const ANDROID_ROW = 2 * 1024 * 1024;
const ANDROID_TOTAL = 6 * 1024 * 1024;

type Operation = 'read' | 'write' | 'remove' | 'list';

/** AsyncStorage with Android's limits. `before` runs ahead of each operation, and may throw or wait. */
export function memoryDisk() {
  const rows = new Map<string, string>();
  const disk = {
    rows,
    capacity: ANDROID_TOTAL,
    before: (_operation: Operation, _key: string, _value?: string): unknown => undefined,
    text: () => [...rows.values()].join(),
    size: () => [...rows.values()].reduce((sum, row) => sum + row.length, 0),
    /** Tombstones aside. */
    queueKeys: () => [...rows.keys()].filter((key) => key.startsWith(QUEUE_ROW) && rows.get(key)!.startsWith('{')),
    async getAllKeys() {
      await disk.before('list', '');
      return [...rows.keys()];
    },
    async getItem(key: string) {
      await disk.before('read', key);
      const row = rows.get(key) ?? null;
      if (row && row.length > ANDROID_ROW) throw new Error('Row too big to fit into CursorWindow');
      return row;
    },
    async setItem(key: string, value: string) {
      await disk.before('write', key, value);
      if (disk.size() + value.length > disk.capacity) throw new Error('Database or disk is full');
      rows.set(key, value);
    },
    async removeItem(key: string) {
      await disk.before('remove', key);
      rows.delete(key);
    },
  };
  return disk;
}

export function fail(): never {
  throw new Error('Disk I/O error');
}
