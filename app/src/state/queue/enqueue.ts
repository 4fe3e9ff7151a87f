import { entriesQueued } from './queue';
import { ENTRY_VERSION, type QueueEntry, type Write } from './queueEntry';
import type { AppThunk, TabletContext } from '../store';

export function entryOf(write: Write, key: string, { launchId, now, uptime }: TabletContext): QueueEntry {
  return { ...write, version: ENTRY_VERSION, key, launchId, clockBase: now() - uptime(), queuedAt: now() };
}

/** The disk comes first, so nothing shows as saved that a power cut could take back. A held entry stays on disk only. */
export function enqueue(write: Write, key: string, heldUntil?: number): AppThunk {
  return async (dispatch, _, context) => {
    const entry = { ...entryOf(write, key, context), heldUntil };
    await context.rows.write(entry).catch(() => {
      throw new Error(
        'Not saved: this tablet’s storage is full or not working. Your entry is still here, so try again.',
      );
    });
    if (heldUntil === undefined) dispatch(entriesQueued([entry]));
  };
}
