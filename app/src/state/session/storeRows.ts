import type { TextStore } from '../../services/disk';

interface StoreRows extends TextStore {
  /** To be told who is signed in, from the moment that is known. Reads wait for it. */
  follow(storeId: string | null): void;
}

/** Keeps a row for each store under each key, as two stores may be signed in to two tabs of one browser. */
export function createStoreRows(disk: TextStore): StoreRows {
  // It outlasts a sign-out, whose writes empty the rows of the store that left.
  let owner: string | null = null;
  let markKnown: () => void;
  const known = new Promise<void>((resolve) => (markKnown = resolve));

  return {
    follow(storeId) {
      owner = storeId ?? owner;
      markKnown();
    },
    async getItem(key) {
      await known;
      // 0.1.0 kept one row, under the bare key.
      return owner && ((await disk.getItem(`${key}.${owner}`)) ?? disk.getItem(key));
    },
    async setItem(key, row) {
      if (!owner) return;
      await disk.setItem(`${key}.${owner}`, row);
      await disk.removeItem(key);
    },
    removeItem: (key) => disk.removeItem(`${key}.${owner}`),
  };
}
