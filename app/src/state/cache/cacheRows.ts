import { lastDateOf } from '@storelog/domain/entries/pages';
import type { Storage } from 'redux-persist';
import type { Disk } from '../../services/disk';
import type { CachedPage, PagesState } from './cache';
import { parsePage } from './stored';

export const PAGE_ROW = 'storelog.day.';

/** Android gives the app 6 MB, and a browser 5. Half of the room is left for the queue. */
export const CACHE_CHARACTERS = 2_500_000;

function latestPeriodFirst(periods: string[]): string[] {
  return periods.sort((a, b) => (lastDateOf(a) < lastDateOf(b) ? 1 : -1));
}

interface PageRows extends Storage {
  /** Takes the oldest page off the disk, to make room. Resolves false if there is none, or it will not go. */
  dropOldest(): Promise<boolean>;
  /** If the disk could not be listed at start-up, tries again, and gives its pages once. */
  loadLate(): Promise<Pick<PagesState, 'byPeriod'> | undefined>;
}

/** An engine for the cache, with serialising off: a row a page, written only when that page has changed. */
export function createPageRows(disk: Disk): PageRows {
  const onDisk = new Map<string, { page: CachedPage | null; size: number }>();
  let isLoaded = false;
  let lastTurn: Promise<unknown> = Promise.resolve();

  async function load(): Promise<Pick<PagesState, 'byPeriod'>> {
    const byPeriod: PagesState['byPeriod'] = {};
    const keys = (await disk.getAllKeys()).filter((key) => key.startsWith(PAGE_ROW));
    await Promise.allSettled(
      keys.map(async (key) => {
        const period = key.slice(PAGE_ROW.length);
        onDisk.set(period, { page: null, size: 0 });
        const row = (await disk.getItem(key)) ?? '';
        const page = parsePage(row);
        byPeriod[period] = page;
        onDisk.set(period, { page, size: row.length });
      }),
    );
    isLoaded = true;
    return { byPeriod };
  }

  async function save({ byPeriod, keepFrom }: PagesState): Promise<void> {
    // After a restore, a page that has yet to be read may hold the last copy of an entry.
    if (!isLoaded) return;
    const unwanted = new Set(onDisk.keys());
    const changes: (() => Promise<unknown>)[] = [];
    let room = CACHE_CHARACTERS;
    for (const period of latestPeriodFirst(Object.keys(byPeriod))) {
      const page = byPeriod[period];
      if (lastDateOf(period) < keepFrom) continue;
      const saved = onDisk.get(period);
      const row = saved?.page === page ? null : JSON.stringify(page);
      const size = row?.length ?? saved?.size ?? 0;
      if (size > room) continue;
      room -= size;
      unwanted.delete(period);
      if (row) changes.push(() => disk.setItem(PAGE_ROW + period, row).then(() => onDisk.set(period, { page, size })));
    }
    for (const period of unwanted)
      changes.unshift(() => disk.removeItem(PAGE_ROW + period).then(() => onDisk.delete(period)));
    // Whatever fails is still out of step at the next save, and is tried again then.
    await Promise.allSettled(changes.map((change) => change()));
  }

  async function dropOldest(): Promise<boolean> {
    const period = latestPeriodFirst([...onDisk.keys()]).at(-1);
    if (period === undefined) return false;
    return disk.removeItem(PAGE_ROW + period).then(
      () => onDisk.delete(period),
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
    setItem: (_, state: PagesState) => inTurn(() => save(state)),
    removeItem: () => inTurn(() => save({ byPeriod: {}, keepFrom: '' })),
    dropOldest: () => inTurn(dropOldest),
    loadLate: async () => (isLoaded ? undefined : load().catch(() => undefined)),
  };
}
