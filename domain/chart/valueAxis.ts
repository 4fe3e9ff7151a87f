import { scaleLinear } from 'd3-scale';
import { HOTTEST_C } from '../readings';
import type { SafeRange } from '../setup';
import { withMinusSign } from '../wording';

/** A steady unit must not look jumpy for want of anything else to show. */
const LEAST_SPAN_C = 5;
/** This many values at either end may be left off the scale. More than that are the story, and not a slip. */
const MOST_WILD = 3;
/** A value is wild if it is this many times the others' span away from them. */
const WILD_DISTANCE = 3;
const TICK_SPACING = 44;

export interface ValueAxis {
  /** A value that is off the scale is put at its end. */
  yOf(valueC: number): number;
  holds(valueC: number): boolean;
  ticks: { y: number; text: string }[];
}

/** Hot food has no upper limit to show. */
export function limitsOf({ minC, maxC }: SafeRange): number[] {
  return maxC === HOTTEST_C ? [minC] : [minC, maxC];
}

function extentOf(values: number[]): [low: number, high: number, span: number] {
  const low = values.reduce((a, b) => Math.min(a, b));
  const high = values.reduce((a, b) => Math.max(a, b));
  return [low, high, Math.max(high - low, LEAST_SPAN_C)];
}

/** The scale holds every limit, every safe value, and every unsafe one that would not flatten the rest. */
export function valueAxisOf(
  ranges: SafeRange[],
  readings: { valueC: number; outOfRange: boolean }[],
  { top, bottom }: { top: number; bottom: number },
): ValueAxis {
  const values = readings.map(({ valueC }) => valueC).sort((a, b) => a - b);
  const safe = readings.flatMap(({ valueC, outOfRange }) => (outOfRange ? [] : valueC));
  const limits = ranges.flatMap((range) => [...limitsOf(range), Math.min(range.maxC, range.minC + LEAST_SPAN_C)]);
  const [usualLow, usualHigh, usualSpan] = extentOf([...limits, ...safe, ...values.slice(MOST_WILD, -MOST_WILD)]);
  const isTooLow = (valueC: number): boolean => valueC < usualLow - WILD_DISTANCE * usualSpan;
  const isTooHigh = (valueC: number): boolean => valueC > usualHigh + WILD_DISTANCE * usualSpan;

  const [low, high, span] = extentOf([...limits, ...values.filter((value) => !isTooLow(value) && !isTooHigh(value))]);
  const roomFor = (isWild: (valueC: number) => boolean): number => span * (values.some(isWild) ? 0.5 : 0.15);
  const [lowest, highest] = [low - roomFor(isTooLow), high + roomFor(isTooHigh)];
  const scale = scaleLinear([lowest, highest], [bottom, top]).clamp(true);
  const count = Math.min(highest - lowest, Math.max(3, (bottom - top) / TICK_SPACING));
  return {
    yOf: scale,
    holds: (valueC) => lowest <= valueC && valueC <= highest,
    ticks: scale.ticks(count).map((valueC) => ({ y: scale(valueC), text: `${withMinusSign(valueC)}°` })),
  };
}
