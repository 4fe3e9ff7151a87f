import { addDays } from '../calendar';
import { rangeOf, type DateRange } from '../dateSpans';

export const CHART_SPANS = ['week', 'month', 'quarter', 'year'] as const;
export type ChartSpan = (typeof CHART_SPANS)[number];

export function rangeEnding(to: string, span: ChartSpan): DateRange {
  return span === 'year' ? { from: addDays(to, -364), to } : rangeOf(span, { today: to, latest: to });
}

/** The last day of a span that shows `date`. Undefined if the span that ends today does. */
export function endShowing(date: string, span: ChartSpan, today: string): string | undefined {
  return date >= rangeEnding(today, span).from ? undefined : addDays(date, 3);
}
