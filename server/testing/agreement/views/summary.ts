import { countsOf, type Dates } from '../facts';
import type { World } from '../world';
import { sameRows } from './compare';

export async function checkSummary(world: World, dates: Dates) {
  const scores = await world.read('/admin/summary', { ...dates });
  const expected = world.facts().map((facts) => ({ storeId: facts.diary.id, ...countsOf(facts, dates) }));
  const names = Object.keys(expected[0]);
  const rowOf = (score: Record<string, unknown>) => names.map((name) => `${name} ${score[name]}`);
  sameRows('The summary', scores.map(rowOf), expected.map(rowOf));
}
