import { addDays } from '../calendar';
import { rangeOf, type DateRange } from '../dateSpans';

export const CHART_SPANS = ['week', 'month', 'quarter', 'year'] as const;
export type ChartSpan = (typeof CHART_SPANS)[number];

export function rangeEnding(to: string, span: ChartSpan): DateRange {
  return span === 'year' ? { from: addDays(to, -364), to } : rangeOf(span, { today: to, latest: to });
}

/** The last day of a week that has `date` in its middle. Undefined if the week that ends today shows it. */
export function endShowing(date: string, today: string): string | undefined {
  return date >= rangeEnding(today, 'week').from ? undefined : addDays(date, 3);
}
