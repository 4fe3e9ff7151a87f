import { createSelector } from '@reduxjs/toolkit';
import { isMissedMark } from '../queue/queueEntry';
import type { RootState } from '../store';

export interface WaitingStore {
  id: string;
  name: string | undefined;
  count: number;
}

/** The stores whose entries are on this device, and go only once that store signs in. */
export const selectWaitingStores = createSelector(
  [(state: RootState) => state.queue.entries, (state: RootState) => state.session.storeNames],
  (entries, names): WaitingStore[] => {
    const owners = Object.values(entries).flatMap((entry) => (isMissedMark(entry) ? [] : entry.record.storeId));
    return [...new Set(owners)].map((id) => ({
      id,
      name: names[id],
      count: owners.filter((owner) => owner === id).length,
    }));
  },
);
