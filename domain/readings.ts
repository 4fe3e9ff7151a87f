import { recentRevisions, type SafeRange, type Unit, type UnitType } from './setup';

export const COLDEST_C = -40;
export const HOTTEST_C = 120;

/** What head office is offered for a new unit. Hot food has only a lower limit, so its range runs to the top. */
export const USUAL_RANGES: Record<UnitType, SafeRange> = {
  fridge: { minC: 0, maxC: 5 },
  freezer: { minC: -25, maxC: -15 },
  coolroom: { minC: 0, maxC: 5 },
  bain_marie: { minC: 60, maxC: HOTTEST_C },
  hot_cabinet: { minC: 60, maxC: HOTTEST_C },
};

/** Why a unit has no temperature to give. */
export const NO_READINGS = ['defrost', 'not_in_use', 'out_of_order'] as const;
export type NoReading = (typeof NO_READINGS)[number];

export type Excursion = 'too_cold' | 'too_warm';

export function excursionOf(valueC: number, range: SafeRange): Excursion | null {
  if (valueC < range.minC) return 'too_cold';
  return valueC > range.maxC ? 'too_warm' : null;
}

export function isOutOfRange(valueC: number, range: SafeRange): boolean {
  return excursionOf(valueC, range) !== null;
}

/** 18 on a freezer was probably meant as −18. Only the person can say, so this is a hint and never a correction. */
export function fitsWithSignFlipped(valueC: number, range: SafeRange): boolean {
  return isOutOfRange(valueC, range) && !isOutOfRange(-valueC, range);
}

/** A tablet that was offline during an edit judged the value by an earlier range, and so asked for no note. */
export function needsNote(valueC: number, { history }: Unit, dueAt: number): boolean {
  return recentRevisions(history, dueAt).every((range) => isOutOfRange(valueC, range));
}
