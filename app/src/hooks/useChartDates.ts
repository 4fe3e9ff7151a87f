import { addDays, daysBetween } from '@storelog/domain/calendar';
import { endShowing, rangeEnding, type ChartSpan } from '@storelog/domain/chart/spans';
import type { DateRange } from '@storelog/domain/dateSpans';
import { useMemo, useState } from 'react';

export interface ChartDates {
  span: ChartSpan;
  range: DateRange;
  today: string;
  choose(span: ChartSpan): void;
  /** A whole span back or on. */
  step(direction: -1 | 1): void;
}

/** The dates of a unit's chart, at first a week that shows `date`. A span that ends today moves on at midnight. */
export function useChartDates(today: string, date = today): ChartDates {
  const [span, setSpan] = useState<ChartSpan>('week');
  const [end, setEnd] = useState(() => endShowing(date, today));
  const range = useMemo(() => rangeEnding(end ?? today, span), [end, today, span]);
  return {
    span,
    range,
    today,
    choose(chosen) {
      setSpan(chosen);
      if (range.to >= rangeEnding(today, chosen).from) setEnd(undefined);
    },
    step(direction) {
      const to = addDays(range.to, direction * (daysBetween(range.from, range.to) + 1));
      setEnd(to < today ? to : undefined);
    },
  };
}
