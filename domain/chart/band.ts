import { asAt, type SafeRange, type Unit } from '../setup';
import type { DateAxis } from './dateAxis';
import { pathThrough } from './paths';
import { limitsOf, type ValueAxis } from './valueAxis';

type RangeSpan = SafeRange & { start: number; end: number };

/** The safe ranges that were in force between two instants, in order. A new name or check time starts no new one. */
export function rangesBetween({ history }: Pick<Unit, 'history'>, start: number, end: number): RangeSpan[] {
  const edits = history.slice(1).filter(({ from }) => start <= from && from < end);
  const changes = [{ ...asAt(history, start), from: start }, ...edits].filter(
    ({ minC, maxC }, index, all) => index === 0 || minC !== all[index - 1].minC || maxC !== all[index - 1].maxC,
  );
  return changes.map(({ minC, maxC, from }, index) => ({
    minC,
    maxC,
    start: from,
    end: changes[index + 1]?.from ?? end,
  }));
}

/** The safe band to fill, and its limits to stroke. Both step where the range was edited. */
export function bandOf(ranges: RangeSpan[], { xOf }: DateAxis, { yOf }: ValueAxis): { band: string; limits: string } {
  const edgeAt = (limit: keyof SafeRange): { x: number; y: number }[] =>
    ranges.flatMap((range) => [range.start, range.end].map((at) => ({ x: xOf(at), y: yOf(range[limit]) })));
  const [lower, upper] = [edgeAt('minC'), edgeAt('maxC')];
  const hasUpperLimit = ranges.some((range) => limitsOf(range).length > 1);
  return {
    band: `${pathThrough([...upper, ...[...lower].reverse()])}Z`,
    limits: pathThrough(lower) + (hasUpperLimit ? pathThrough(upper) : ''),
  };
}
