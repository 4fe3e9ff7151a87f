import { createSelector } from '@reduxjs/toolkit';
import { storeIdOf } from '../queue/writes';
import type { RootState } from '../store';

export interface WaitingStore {
  id: string;
  name: string | undefined;
  count: number;
}

/** The stores whose entries are on this device, and go only once that store signs in. */
export const selectWaitingStores = createSelector(
  [(state: RootState) => state.queue.writes, (state: RootState) => state.session.storeNames],
  (writes, names): WaitingStore[] => {
    const owners = Object.values(writes).map(storeIdOf);
    return [...new Set(owners)].map((id) => ({
      id,
      name: names[id],
      count: owners.filter((owner) => owner === id).length,
    }));
  },
);
