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

/** A temperature, or why there is none. */
export interface Measured {
  valueC: number | null;
  noReading?: NoReading | null;
}

type Excursion = 'too_cold' | 'too_warm';

export function excursionOf(valueC: number, range: SafeRange): Excursion | null {
  if (valueC < range.minC) return 'too_cold';
  return valueC > range.maxC ? 'too_warm' : null;
}

export function isOutOfRange(valueC: number, range: SafeRange): boolean {
  return excursionOf(valueC, range) !== null;
}

/** Whether the tablet asks for a corrective action. */
export function needsAction({ valueC, noReading }: Measured, range: SafeRange): boolean {
  return valueC === null ? noReading === 'out_of_order' : isOutOfRange(valueC, range);
}

/** A fridge that has failed can really reach this, so 12 or 25 is never taken for 1.2 or 2.5. */
const ROOM_WARMTH_C = 30;

/**
 * The safe value that is one slip from an unsafe one: −18 for 18 on a freezer, or 4.5 for 45 on a fridge. Only the
 * person can say, so this is an offer and never a correction.
 */
export function likelyMeant(valueC: number, range: SafeRange): number | null {
  if (!isOutOfRange(valueC, range)) return null;
  const withPoint = Number.isInteger(valueC) && valueC > ROOM_WARMTH_C ? [valueC / 10] : [];
  return [-valueC, ...withPoint].find((meant) => !isOutOfRange(meant, range)) ?? null;
}

/** A tablet that was offline during an edit judged the value by an earlier range, and so asked for no note. */
export function needsNote(valueC: number, { history }: Unit, dueAt: number): boolean {
  return recentRevisions(history, dueAt).every((range) => isOutOfRange(valueC, range));
}
