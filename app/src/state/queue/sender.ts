import { deliverEntry, settleEntries, type Settlement } from './delivery';
import type { QueueEntry } from './queueEntry';
import { selectEntries } from '../selectors';
import { selectCanSync } from '../session/session';
import type { AppStore } from '../store';

const AT_ONCE = 5;
/** Each change to the queue costs time in proportion to its length, so a backlog leaves it in batches. */
const SETTLED_TOGETHER = 50;

// Waits are counted in ticks of a second, so that a change to the tablet's clock cannot stall them.
const LONGEST_WAIT = 8;
const PROBE_WAIT = 5;

export interface Sender {
  /** Sends whatever is due. */
  send(): void;
  tick(): void;
  /** Ends every wait. */
  hurry(): void;
}

/** Decides which entries go when. `run` starts a piece of work, unless the tablet has stopped. */
export function createSender(store: AppStore, run: (work: () => Promise<unknown>) => void): Sender {
  const sending = new Set<string>();
  const answered = new Map<string, Settlement>();
  const setbacks = new Map<string, { failures: number; retryAt: number }>();
  let ticks = 0;
  let probeAt = 0;
  let failuresInARow = 0;

  const failuresOf = ({ key }: QueueEntry): number => setbacks.get(key)?.failures ?? 0;

  function dueEntries(): QueueEntry[] {
    const state = store.getState();
    const { entries, refusals } = state.queue;
    return selectEntries(state).filter(({ key, kind, record }) => {
      // A sign-in's key is its visit's id.
      const awaitsSignIn = kind === 'checkOut' && record.id in entries;
      const spokenFor = sending.has(key) || answered.has(key) || key in refusals;
      return !awaitsSignIn && !spokenFor && (setbacks.get(key)?.retryAt ?? 0) <= ticks;
    });
  }

  function settleAnswered(): void {
    const settlements = [...answered.values()];
    if (settlements.length === 0) return;
    void store.dispatch(settleEntries(settlements));
    for (const { entry } of settlements) answered.delete(entry.key);
  }

  async function carry(entry: QueueEntry): Promise<void> {
    const outcome = await store.dispatch(deliverEntry(entry));
    if (outcome === 'no verdict') {
      const failures = failuresOf(entry);
      setbacks.set(entry.key, { failures: failures + 1, retryAt: ticks + Math.min(2 ** failures, LONGEST_WAIT) });
      failuresInARow++;
    } else {
      if (outcome !== 'refused') answered.set(entry.key, outcome);
      setbacks.delete(entry.key);
      failuresInARow = 0;
    }
    sending.delete(entry.key);
    send();
    const isBacklog = sending.size >= AT_ONCE;
    if (!isBacklog || answered.size >= SETTLED_TOGETHER) settleAnswered();
  }

  function send(): void {
    if (!selectCanSync(store.getState()) || sending.size >= AT_ONCE) return;
    // While nothing gets through, one entry at a time tests the way. Entries take turns, in case the fault is one's own.
    const probing = store.getState().connection.offline || failuresInARow >= AT_ONCE;
    if (probing && ticks < probeAt) return;
    const due = dueEntries();
    if (probing && due.length > 0) {
      probeAt = ticks + PROBE_WAIT;
      due.sort((a, b) => failuresOf(a) - failuresOf(b));
    }
    for (const entry of due.slice(0, probing ? 1 : AT_ONCE - sending.size)) {
      sending.add(entry.key);
      run(() => carry(entry));
    }
  }

  return {
    send,
    tick() {
      ticks++;
      settleAnswered();
      send();
    },
    hurry() {
      for (const setback of setbacks.values()) setback.retryAt = 0;
      probeAt = 0;
      failuresInARow = 0;
      send();
    },
  };
}
