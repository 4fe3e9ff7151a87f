import { isDeepStrictEqual } from 'node:util';

export const holds = (kept: object, entered: object) => isDeepStrictEqual(kept, { ...kept, ...entered });

/** The lines that are in one list more often than in the other. */
export function differences(expected: string[], found: string[]) {
  const surplus = new Map<string, number>();
  for (const line of found) surplus.set(line, (surplus.get(line) ?? 0) + 1);
  for (const line of expected) surplus.set(line, (surplus.get(line) ?? 0) - 1);
  return [...surplus].flatMap(([line, count]) => (count === 0 ? [] : `${count > 0 ? 'has' : 'lacks'} ${line}`));
}
