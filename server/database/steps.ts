import { setImmediate as nextTurn } from 'node:timers/promises';

/** Statements stay short, as both engines limit their parameters and SQLite holds up the event loop. */
export const ROWS_AT_A_TIME = 500;

export function chunksOf<Item>(items: Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/** Long work in steps of `size` items. A step holds up requests, so they get a turn after each. */
export async function* inSteps<Item>(items: Item[], size: number, stopping?: AbortSignal): AsyncGenerator<Item[]> {
  for (const some of chunksOf(items, size)) {
    if (stopping?.aborted) return;
    yield some;
    await nextTurn();
  }
}

/** A request that came during a step takes one turn to be read, and another to be answered. */
export async function letRequestsIn(): Promise<void> {
  await nextTurn();
  await nextTurn();
}
