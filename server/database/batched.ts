import { setImmediate as nextTurn, setTimeout as pause } from 'node:timers/promises';

const LARGEST_BATCH = 200;

/**
 * Under a steady stream, small batches would follow each other without a break and take all of the processor. Node
 * accepts one connection a turn, so new ones would then wait for seconds. After such a batch the next has time to fill.
 */
const SMALL_BATCH = 12;
const FILL_MS = 10;

interface Waiter<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

interface Batching<Item> {
  /** For an item that costs as much as several, so that a batch of such items is no longer than any other. */
  weightOf?: (item: Item) => number;
  /** How many batches may be under way at once. */
  lanes?: number;
}

/**
 * Lets requests that arrive together share one query or one commit. `run` gives a result for each item, in order, and
 * must be safe to repeat. A batch starts only after its items were asked for, so no answer is ever stale.
 */
export function batched<Item, Result>(
  run: (items: Item[]) => Promise<Result[]>,
  { weightOf = () => 1, lanes = 1 }: Batching<Item> = {},
): (item: Item) => Promise<Result> {
  const waiting: Waiter<Item, Result>[] = [];
  let draining = 0;
  let onFilled: (() => void) | undefined;

  async function serve(batch: Waiter<Item, Result>[]): Promise<void> {
    try {
      const results = await run(batch.map((waiter) => waiter.item));
      batch.forEach((waiter, index) => waiter.resolve(results[index]));
    } catch (error) {
      if (batch.length === 1) return batch[0].reject(error);
      // One item that cannot be served must not fail the others.
      await Promise.all(batch.map((waiter) => serve([waiter])));
    }
  }

  function nextBatch(): Waiter<Item, Result>[] {
    let count = 0;
    for (let weight = 0; count < waiting.length && weight < LARGEST_BATCH; count++)
      weight += weightOf(waiting[count].item);
    return waiting.splice(0, count);
  }

  async function drain(): Promise<void> {
    draining++;
    while (waiting.length > 0) {
      await nextTurn();
      const batch = nextBatch();
      if (batch.length > 0) await serve(batch);
      // A caller who is alone is never kept waiting.
      if (batch.length > 1 && batch.length + waiting.length < SMALL_BATCH)
        await Promise.race([pause(FILL_MS), new Promise<void>((resolve) => (onFilled = resolve))]);
    }
    draining--;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (waiting.length === SMALL_BATCH) onFilled?.();
      if (draining < lanes) void drain();
    });
}
