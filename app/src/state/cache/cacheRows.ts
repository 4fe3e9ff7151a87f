import type { Storage } from 'redux-persist';
import type { Disk, TextStore } from '../../services/disk';
import { isWorthKeeping, type CachedDay, type DaysState } from './cache';

const PREFIX = 'storelog.day.';

/** Android gives the app 6 MB and cannot read back a row over 2 MB. Most of the room is left for the queue. */
const CACHE_CHARACTERS = 1_500_000;

const READ_ATTEMPTS = 3;
const READ_PAUSE_MS = 200;

export interface DayRows extends Storage {
  /** Takes the oldest day off the disk, to make room. Resolves false if there is none, or it will not go. */
  dropOldest(): Promise<boolean>;
}

/** An engine for the day cache, with serialising off: a row a day, written only when that day has changed. */
export function createDayRows(disk: Disk): DayRows {
  const onDisk = new Map<string, { day: CachedDay | null; size: number }>();
  let lastTurn: Promise<unknown> = Promise.resolve();

  async function load(): Promise<Pick<DaysState, 'byDate'>> {
    const byDate: DaysState['byDate'] = {};
    const keys = (await disk.getAllKeys()).filter((key) => key.startsWith(PREFIX));
    await Promise.allSettled(
      keys.map(async (key) => {
        const date = key.slice(PREFIX.length);
        onDisk.set(date, { day: null, size: 0 });
        const row = (await disk.getItem(key)) ?? '';
        const day = JSON.parse(row) as CachedDay;
        if (![day.checks, day.cleaning, day.visits].every(Array.isArray)) return;
        byDate[date] = day;
        onDisk.set(date, { day, size: row.length });
      }),
    );
    return { byDate };
  }

  async function save({ byDate, keepFrom }: DaysState): Promise<void> {
    const unwanted = new Set(onDisk.keys());
    const changes: (() => Promise<unknown>)[] = [];
    let room = CACHE_CHARACTERS;
    for (const date of Object.keys(byDate).sort().reverse()) {
      const day = byDate[date];
      if (!isWorthKeeping(date, day, keepFrom)) continue;
      const saved = onDisk.get(date);
      const row = saved?.day === day ? null : JSON.stringify(day);
      const size = row?.length ?? saved?.size ?? 0;
      if (size > room) continue;
      room -= size;
      unwanted.delete(date);
      if (row) changes.push(() => disk.setItem(PREFIX + date, row).then(() => onDisk.set(date, { day, size })));
    }
    for (const date of unwanted) changes.unshift(() => disk.removeItem(PREFIX + date).then(() => onDisk.delete(date)));
    // Whatever fails is still out of step at the next save, and is tried again then.
    await Promise.allSettled(changes.map((change) => change()));
  }

  async function dropOldest(): Promise<boolean> {
    const [date] = [...onDisk.keys()].sort();
    if (date === undefined) return false;
    return disk.removeItem(PREFIX + date).then(
      () => onDisk.delete(date),
      () => false,
    );
  }

  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const turn = lastTurn.then(work);
    lastTurn = turn;
    return turn;
  }

  return {
    getItem: load,
    setItem: (_, state: DaysState) => inTurn(() => save(state)),
    removeItem: () => inTurn(() => save({ byDate: {}, keepFrom: '' })),
    dropOldest: () => inTurn(dropOldest),
  };
}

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
