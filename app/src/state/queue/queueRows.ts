import type { Storage } from 'redux-persist';
import type { Disk } from '../../services/disk';
import { parseEntry, type QueueEntry } from './queueEntry';

export const QUEUE_ROW = 'storelog.queue.';

export interface QueueRows {
  /** For redux-persist, with serialising off. */
  engine: Storage;
  /** Resolves once the entry is on disk. */
  write(entry: QueueEntry): Promise<void>;
  /** Removes a reading that is still held. */
  withdraw(key: string): Promise<void>;
  /** Lets a row go, because head office has it. */
  release(key: string): void;
  /** Rows that are new to this launch: another tab's, one that could not be read before, or a hold that has run out. */
  scan(): Promise<{ found: QueueEntry[]; unreadable: boolean }>;
}

/**
 * The queue on disk, one row an entry. Left to itself, redux-persist writes the whole state over whatever it failed to
 * read. Here a row is written only by `write` and removed only by name, so no failed read can cost an entry.
 */
export function createQueueRows(disk: Disk, now: () => number): QueueRows {
  const known = new Set<string>();
  const released = new Set<string>();

  async function removeReleased(): Promise<void> {
    const removals = [...released].map(async (key) => {
      await disk.removeItem(QUEUE_ROW + key);
      released.delete(key);
      known.delete(key);
    });
    // A removal that fails stays listed, for the next scan.
    await Promise.allSettled(removals);
  }

  async function scan(): ReturnType<QueueRows['scan']> {
    const startedAt = now();
    await removeReleased();
    const rowKeys = await disk.getAllKeys().catch(() => null);
    const unknown = (rowKeys ?? []).filter(
      (key) => key.startsWith(QUEUE_ROW) && !known.has(key.slice(QUEUE_ROW.length)),
    );
    const reads = await Promise.allSettled(
      unknown.map(async (key) => {
        const row = await disk.getItem(key);
        return row === null ? [] : [parseEntry(row)];
      }),
    );
    const found = reads
      .flatMap((read) => (read.status === 'fulfilled' ? read.value : []))
      .filter((entry) => !known.has(entry.key) && (entry.heldUntil ?? 0) <= startedAt);
    for (const { key } of found) known.add(key);
    return { found, unreadable: !rowKeys || reads.some((read) => read.status === 'rejected') };
  }

  return {
    scan,
    engine: {
      getItem: async () => ({ entries: Object.fromEntries((await scan()).found.map((entry) => [entry.key, entry])) }),
      // Every entry in the state was written before it got there, which leaves only removals to do.
      setItem: removeReleased,
      removeItem: removeReleased,
    },
    async write(entry) {
      if (entry.heldUntil === undefined) known.add(entry.key);
      try {
        await disk.setItem(QUEUE_ROW + entry.key, JSON.stringify(entry));
      } catch (error) {
        known.delete(entry.key);
        throw error;
      }
    },
    async withdraw(key) {
      if (!known.has(key)) await disk.removeItem(QUEUE_ROW + key);
    },
    release: (key) => void released.add(key),
  };
}
