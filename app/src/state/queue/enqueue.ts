import { entriesQueued, entriesWithdrawn, entryHeld } from './queue';
import { ENTRY_VERSION, type QueueEntry, type Write } from './queueEntry';
import type { AppThunk, TabletContext } from '../store';

export const TOO_LATE_TO_UNDO = 'Too late to undo: it is on its way to head office.';

export function entryOf(write: Write, key: string, { launchId, now, uptime }: TabletContext): QueueEntry {
  return { ...write, version: ENTRY_VERSION, key, launchId, clockBase: now() - uptime(), queuedAt: now() };
}

/** The disk comes first, so nothing shows as saved that a kill could take back. */
export function enqueue(write: Write, key: string, heldUntil?: number): AppThunk {
  return async (dispatch, _, context) => {
    const entry = { ...entryOf(write, key, context), heldUntil };
    await context.rows.write(entry).catch(() => {
      throw new Error(
        'Not saved: this tablet’s storage is full or not working. Your entry is still here, so try again.',
      );
    });
    dispatch(heldUntil === undefined ? entriesQueued([entry]) : entryHeld(entry));
  };
}

/** Takes back an entry that is still held. */
export function withdraw(key: string): AppThunk {
  return async (dispatch, _, { rows }) => {
    if (rows.isClosed(key)) throw new Error(TOO_LATE_TO_UNDO);
    await rows.withdraw(key).catch(() => {
      throw new Error('Not undone: this tablet’s storage is full or not working. Try again.');
    });
    dispatch(entriesWithdrawn([key]));
  };
}
