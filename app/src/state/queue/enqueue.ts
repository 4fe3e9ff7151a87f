import { selectWrites } from '../selectors';
import type { AppThunk } from '../store';
import { writeHeld, writesQueued, writesWithdrawn } from './queue';
import { QUEUE_VERSION, type QueuedWrite, type Write } from './writes';

export const TOO_LATE_TO_UNDO = 'Too late to undo: it is on its way to head office.';

/** The disk comes first, so nothing shows as saved that a kill could take back. */
export function enqueue(write: Write, key: string, heldUntil?: number): AppThunk {
  return async (dispatch, getState, { rows, launchId, now, uptime }) => {
    const queued: QueuedWrite = {
      ...write,
      version: QUEUE_VERSION,
      key,
      position: Math.max(now(), (selectWrites(getState()).at(-1)?.position ?? 0) + 1),
      queuedAt: now(),
      heldUntil,
      clock: { launchId, base: now() - uptime() },
    };
    await rows.write(queued).catch(() => {
      throw new Error(
        'Not saved: this tablet’s storage is full or not working. Your entry is still here, so try again.',
      );
    });
    dispatch(heldUntil === undefined ? writesQueued([queued]) : writeHeld(queued));
  };
}

/** A sign-in whose answer never came still has its private part here. */
function withDetails(write: Write, waiting: Write[]): Write {
  if (write.kind !== 'restoredVisit') return write;
  const signIn = waiting.find((other) => other.kind === 'visit' && other.visit.id === write.visit.id);
  return signIn?.kind === 'visit' ? { kind: 'visit', visit: write.visit, details: signIn.details } : write;
}

/**
 * Queues what head office once had and has lost. It was made before anything that is waiting, and so goes first.
 * Resolves false if the disk refused any of it, which is then sent from memory.
 */
export function giveBack(lost: Write[]): AppThunk<boolean> {
  return async (dispatch, getState, { rows, newId, now }) => {
    if (lost.length === 0) return true;
    const waiting = selectWrites(getState());
    const first = Math.min(0, waiting[0]?.position ?? 0) - lost.length;
    const writes = lost.map((write, index): QueuedWrite => ({
      ...withDetails(write, waiting),
      version: QUEUE_VERSION,
      key: newId(),
      position: first + index,
      queuedAt: now(),
      clock: null,
    }));
    const saves = await Promise.allSettled(writes.map(rows.write));
    dispatch(writesQueued(writes));
    return saves.every(({ status }) => status === 'fulfilled');
  };
}

/** Takes back a write that is still held. */
export function withdraw(key: string): AppThunk {
  return async (dispatch, _, { rows }) => {
    if (rows.isClosed(key)) throw new Error(TOO_LATE_TO_UNDO);
    await rows.withdraw(key).catch(() => {
      throw new Error('Not undone: this tablet’s storage is full or not working. Try again.');
    });
    dispatch(writesWithdrawn([key]));
  };
}
