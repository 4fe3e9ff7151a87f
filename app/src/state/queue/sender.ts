import { deliver, moveToCache, type Delivery } from './delivery';
import { topicOf, type QueuedWrite } from './writes';
import { selectWrites } from '../selectors';
import { selectCanSync } from '../session/session';
import type { AppStore } from '../store';

const AT_ONCE = 5;
/** Each change to the queue costs time in proportion to its length, so a backlog leaves it in batches. */
const CLEARED_TOGETHER = 50;

// Waits are counted in ticks of a second, so that a change to the tablet's clock cannot stall them.
const LONGEST_WAIT = 8;
const PROBE_WAIT = 5;

interface Sender {
  /** Sends whatever is due. */
  send(): void;
  tick(): void;
  /** Ends every wait. */
  hurry(): void;
  hasBacklog(): boolean;
}

/** Decides which writes go when. `run` starts a piece of work, unless the tablet has stopped. */
export function createSender(store: AppStore, run: (work: () => Promise<unknown>) => void): Sender {
  const sending = new Set<string>();
  const answered = new Map<string, Delivery>();
  const setbacks = new Map<string, { failures: number; retryAt: number }>();
  let ticks = 0;
  let probeAt = 0;
  let failuresInARow = 0;

  const failuresOf = ({ key }: QueuedWrite): number => setbacks.get(key)?.failures ?? 0;

  /** The writes about one record or visit go one at a time, in the order in which they were made. */
  function dueWrites(): QueuedWrite[] {
    const state = store.getState();
    const topics = new Set<string>();
    return selectWrites(state).filter((write) => {
      const { key } = write;
      if (answered.has(key) || topics.has(topicOf(write))) return false;
      topics.add(topicOf(write));
      return !sending.has(key) && !(key in state.queue.refusals) && (setbacks.get(key)?.retryAt ?? 0) <= ticks;
    });
  }

  const hasBacklog = (): boolean => sending.size >= AT_ONCE;

  function clearAnswered(): void {
    const deliveries = [...answered.values()];
    if (deliveries.length === 0) return;
    void store.dispatch(moveToCache(deliveries));
    for (const { write } of deliveries) answered.delete(write.key);
  }

  async function carry(write: QueuedWrite): Promise<void> {
    const outcome = await store.dispatch(deliver(write));
    if (outcome === 'no verdict') {
      const failures = failuresOf(write);
      setbacks.set(write.key, { failures: failures + 1, retryAt: ticks + Math.min(2 ** failures, LONGEST_WAIT) });
      failuresInARow++;
    } else {
      if (outcome !== 'refused') answered.set(write.key, outcome);
      setbacks.delete(write.key);
      failuresInARow = 0;
    }
    sending.delete(write.key);
    send();
    if (!hasBacklog() || answered.size >= CLEARED_TOGETHER) clearAnswered();
  }

  function send(): void {
    if (!selectCanSync(store.getState()) || hasBacklog()) return;
    // While nothing gets through, one write at a time tests the way. Writes take turns, in case the fault is one's own.
    const probing = store.getState().connection.offline || failuresInARow >= AT_ONCE;
    if (probing && ticks < probeAt) return;
    const due = dueWrites();
    if (probing && due.length > 0) {
      probeAt = ticks + PROBE_WAIT;
      due.sort((a, b) => failuresOf(a) - failuresOf(b));
    }
    for (const write of due.slice(0, probing ? 1 : AT_ONCE - sending.size)) {
      sending.add(write.key);
      run(() => carry(write));
    }
  }

  return {
    send,
    hasBacklog,
    tick() {
      ticks++;
      clearAnswered();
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
