import { setImmediate as nextTurn } from 'node:timers/promises';
import { chunksOf } from './batched';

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
