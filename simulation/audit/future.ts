import { MINUTE } from '@storelog/domain/time';
import type { VisitPublic } from '@storelog/domain/visits';
import { owedBy } from '../owed';
import { SKEW } from '../timeRules';
import { serverTime, type World } from '../world';
import { readLog, readTable } from './read';

/** What a clock that ran ahead has left behind. */
export async function leftInTheFuture(world: World) {
  const now = serverTime(world);
  const left: string[] = [];
  // An arrival may be ahead by the allowed skew, and the time that it claims by as much again.
  const isAhead = (receivedAt: number | null, at: number) => receivedAt! > now + SKEW || at > now + 2 * SKEW;

  const ended = owedBy(world.stored.plan, now + MINUTE);
  for (const item of await readLog(world)) {
    if (item.kind === 'missed') {
      if (!ended.has(item.recordId) || isAhead(item.receivedAt, 0)) left.push(`the mark on ${item.recordId}`);
    } else if (isAhead(item.receivedAt, item.refusal === 'wrong_clock' ? 0 : item.at)) {
      left.push(`an entry for ${item.recordId}`);
    }
  }
  for (const { id, receivedAt, inAt, outAt } of await readTable<VisitPublic>(world, 'visits')) {
    if (isAhead(receivedAt, outAt ?? inAt)) left.push(`visit ${id}`);
  }
  for (const table of ['stores', 'units', 'tasks'] as const) {
    for (const { id, history } of await readTable<{ id: string; history: { from: number }[] }>(world, table)) {
      if (history.some(({ from }) => from > now + MINUTE)) left.push(`an edit of ${id}`);
    }
  }
  return left.slice(0, 10).map((what) => `Left in the future: ${what}`);
}
