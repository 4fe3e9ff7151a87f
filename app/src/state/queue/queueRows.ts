import type { Story } from '@storelog/domain/entries/story';
import { DAY } from '@storelog/domain/time';
import type { Storage } from 'redux-persist';
import type { Copies, Disk } from '../../services/disk';
import { readRow, tombstone } from './rowCopies';
import { isHeld, type QueuedWrite } from './writes';

export const QUEUE_ROW = 'storelog.queue.';

/** Far longer than the spare copy ever lags. */
const TOMBSTONE_LASTS = DAY;

interface Scan {
  /** Ready to send, and new to this launch: another tab's, one that could not be read before, or a hold that has run out. */
  found: QueuedWrite[];
  held: QueuedWrite[];
  /** The keys of writes that another tab or launch has delivered or taken back. */
  gone: string[];
  unreadable: boolean;
}

export interface QueueRows {
  /** For redux-persist, with serialising off. */
  engine: Storage;
  /** Resolves once it would survive a kill. */
  write(write: QueuedWrite): Promise<void>;
  /** Whether a write is on its way or gone, and so can be neither replaced nor taken back. */
  isClosed(key: string): boolean;
  /** Takes back a write that is still held. */
  withdraw(key: string): Promise<void>;
  /** Lets a row go, because head office has it. */
  release(key: string, story?: Story): void;
  /** The stories that scans have found in tombstones, each once. */
  takeDelivered(): Story[];
  scan(): Promise<Scan>;
}

function byKey(writes: QueuedWrite[]): Record<string, QueuedWrite> {
  return Object.fromEntries(writes.map((write) => [write.key, write]));
}

/**
 * The queue on disk, one row a write in each copy. Left to itself, redux-persist writes the whole state over whatever
 * it failed to read. Here a row is written and removed only by name, so no failed read can cost a write.
 * `shrinkCache` frees some room, and resolves false when it has no more to give.
 */
export function createQueueRows(copies: Copies, now: () => number, shrinkCache: () => Promise<boolean>): QueueRows {
  const { durable, spare } = copies;
  const closed = new Set<string>();
  const released = new Map<string, Story | undefined>();
  const delivered: Story[] = [];
  const tombstones = new Map<string, number>();

  async function erase(key: string): Promise<void> {
    await spare.removeItem(QUEUE_ROW + key);
    await durable.removeItem(QUEUE_ROW + key);
  }

  function writeRow(disk: Disk, key: string, row: string): Promise<void> {
    return disk.setItem(QUEUE_ROW + key, row);
  }

  async function writeMakingRoom(disk: Disk, key: string, row: string): Promise<void> {
    try {
      await writeRow(disk, key, row);
    } catch (error) {
      if (!(await shrinkCache())) throw error;
      await writeMakingRoom(disk, key, row);
    }
  }

  async function store(write: QueuedWrite): Promise<void> {
    const row = JSON.stringify(write);
    // What is being given back has its only other copy in the cache, which therefore does not give way to it.
    const writeTo = write.clock ? writeMakingRoom : writeRow;
    await writeTo(durable, write.key, row);
    // The write is safe by now, and the next launch makes good a missing spare.
    await writeTo(spare, write.key, row).catch(() => undefined);
  }

  async function removeDelivered(key: string): Promise<void> {
    const rowKey = QUEUE_ROW + key;
    // A full disk may refuse even a tombstone. At worst the write is then sent again, which changes nothing.
    const burial = durable.setItem(rowKey, tombstone(now(), released.get(key))).catch(() => durable.removeItem(rowKey));
    await Promise.all([burial, spare.removeItem(rowKey)]);
    tombstones.set(key, now());
  }

  async function removeReleased(): Promise<void> {
    const removals = [...released.keys()].map((key) => removeDelivered(key).then(() => released.delete(key)));
    // A removal that fails stays listed, for the next scan.
    await Promise.allSettled(removals);
  }

  async function removeOldTombstones(): Promise<void> {
    const old = [...tombstones].filter(([, at]) => Math.abs(now() - at) > TOMBSTONE_LASTS);
    const removals = old.map(async ([key]) => {
      await erase(key);
      tombstones.delete(key);
      closed.delete(key);
    });
    await Promise.allSettled(removals);
  }

  async function scan(): Promise<Scan> {
    const startedAt = now();
    await Promise.all([removeReleased(), removeOldTombstones()]);
    const lists = await Promise.all([durable, spare].map((disk) => disk.getAllKeys().catch(() => null)));
    const keys = [...new Set(lists.flatMap((list) => list ?? []))]
      .filter((rowKey) => rowKey.startsWith(QUEUE_ROW))
      .map((rowKey) => rowKey.slice(QUEUE_ROW.length))
      .filter((key) => !closed.has(key));
    const rows = await Promise.all(keys.map(async (key) => [key, await readRow(copies, QUEUE_ROW + key)] as const));

    const result: Scan = { found: [], held: [], gone: [], unreadable: lists.includes(null) };
    const repairs: Promise<void>[] = [];
    for (const [key, row] of rows) {
      // It may have been saved or taken back while it was being read.
      if (closed.has(key)) continue;
      if (row.state === 'gone') {
        closed.add(key);
        tombstones.set(key, row.at);
        result.gone.push(key);
        if (row.story) delivered.push(row.story);
        repairs.push(spare.removeItem(QUEUE_ROW + key));
      } else if (row.state !== 'present') {
        result.unreadable ||= row.state !== 'absent';
      } else if (isHeld(row.write, startedAt)) {
        result.held.push(row.write);
      } else {
        closed.add(key);
        result.found.push(row.write);
        repairs.push(...row.lacking.map((disk) => disk.setItem(QUEUE_ROW + key, JSON.stringify(row.write))));
      }
    }
    await Promise.allSettled(repairs);
    return result;
  }

  return {
    scan,
    engine: {
      getItem: () => scan().then(({ found, held }) => ({ writes: byKey(found), held: byKey(held) })),
      // Every write in the state was written before it got there, which leaves only removals to do.
      setItem: removeReleased,
      removeItem: removeReleased,
    },
    async write(write) {
      if (write.heldUntil === undefined) closed.add(write.key);
      try {
        await store(write);
      } catch (error) {
        closed.delete(write.key);
        throw error;
      }
    },
    isClosed: (key) => closed.has(key),
    async withdraw(key) {
      closed.add(key);
      try {
        await writeMakingRoom(durable, key, tombstone(now()));
      } catch (error) {
        closed.delete(key);
        throw error;
      }
      tombstones.set(key, now());
      await spare.removeItem(QUEUE_ROW + key).catch(() => undefined);
    },
    release: (key, story) => void released.set(key, story),
    takeDelivered: () => delivered.splice(0),
  };
}
