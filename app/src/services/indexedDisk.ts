import { openDB, type IDBPDatabase } from 'idb';
import type { Disk } from './disk';

const ROWS = 'rows';

type Database = IDBPDatabase<{ [ROWS]: { key: string; value: string } }>;

/** Rows in a browser's IndexedDB. A write resolves once it has been flushed to the disk. */
export function createIndexedDisk(name: string): Disk {
  let opening: Promise<Database> | undefined;
  let batch: { changes: Map<string, string | null>; done: Promise<void> } | undefined;
  let wanted: { keys: string[]; rows: Promise<Map<string, string>> } | undefined;

  async function withDatabase<Result>(work: (database: Database) => Promise<Result>): Promise<Result> {
    try {
      opening ??= openDB(name, 1, { upgrade: (database) => database.createObjectStore(ROWS) });
      return await work(await opening);
    } catch (error) {
      // A browser can close the connection under a page, so the next call opens another.
      opening = undefined;
      throw error;
    }
  }

  function commit(): Promise<void> {
    const changes = [...batch!.changes];
    batch = undefined;
    return withDatabase(async (database) => {
      const transaction = database.transaction(ROWS, 'readwrite', { durability: 'strict' });
      const { store, done } = transaction;
      const requests = changes.map(([key, value]) => (value === null ? store.delete(key) : store.put(value, key)));
      // Otherwise the flush would start only once the page had heard back from each request.
      transaction.commit();
      await Promise.all([...requests, done]);
    });
  }

  /** Changes that are made together share one flush, so that a Save never waits behind hundreds. */
  function change(key: string, value: string | null): Promise<void> {
    batch ??= { changes: new Map(), done: Promise.resolve().then(commit) };
    batch.changes.set(key, value);
    return batch.done;
  }

  function readWanted(): Promise<Map<string, string>> {
    const sorted = wanted!.keys.sort();
    wanted = undefined;
    return withDatabase(async (database) => {
      const range = IDBKeyRange.bound(sorted[0], sorted.at(-1));
      const { store, done } = database.transaction(ROWS);
      const [keys, values] = await Promise.all([store.getAllKeys(range), store.getAll(range), done]);
      return new Map(keys.map((key, index) => [key, values[index]]));
    });
  }

  /** Rows that are asked for together come in one request, so that a long queue does not slow the start. */
  async function read(key: string): Promise<string | null> {
    wanted ??= { keys: [], rows: Promise.resolve().then(readWanted) };
    wanted.keys.push(key);
    return (await wanted.rows).get(key) ?? null;
  }

  return {
    getAllKeys: () => withDatabase((database) => database.getAllKeys(ROWS)),
    getItem: read,
    setItem: change,
    removeItem: (key) => change(key, null),
  };
}
