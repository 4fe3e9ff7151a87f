import { isDate } from '@storelog/domain/calendar';
import { rangeOf, type DateRange, type DateSpan, type Today } from '@storelog/domain/dateSpans';
import { rangeQuery } from '@storelog/domain/wire/dateRange';
import { useState } from 'react';

/** `any` is for a list that need not be narrowed, which then leaves `range` out of its query. */
export type DateOption = DateSpan | 'any' | 'chosen';

type RangeErrors = Partial<Record<keyof DateRange, string>>;

export interface DateChoice {
  option: DateOption;
  /** Always fit to ask for: while the fields have `errors`, it is the last range that had none. */
  range: DateRange;
  typed: DateRange;
  errors: RangeErrors | undefined;
  /** The last date that can be chosen. */
  latest: string;
  choose(option: DateOption): void;
  type(dates: Partial<DateRange>): void;
}

function upTo(latest: string, { from, to }: DateRange): DateRange {
  return { from, to: isDate(to) && to > latest ? latest : to };
}

function errorsIn(typed: DateRange, latest: string): RangeErrors | undefined {
  if (isDate(typed.from) && typed.from > latest) return { from: 'The first day cannot be after today' };
  const errors = rangeQuery.safeParse(upTo(latest, typed)).error?.flatten().fieldErrors;
  return errors && { from: errors.from?.[0], to: errors.to?.[0] };
}

/** The state of a `DatesChooser`. A span moves on at midnight, and chosen dates start as those that were shown. */
export function useDateChoice(
  first: DateOption | DateRange,
  { today, latest = today }: Pick<Today, 'today'> & Partial<Today>,
): DateChoice {
  const [option, setOption] = useState(typeof first === 'string' ? first : 'chosen');
  const [chosen, setChosen] = useState(typeof first === 'string' ? undefined : { typed: first, range: first });
  const spanned = rangeOf(option === 'any' || option === 'chosen' ? 'week' : option, { today, latest });
  const { typed, range } = (option === 'chosen' && chosen) || { typed: spanned, range: spanned };

  return {
    option,
    range,
    typed,
    errors: errorsIn(typed, latest),
    latest,
    choose(next) {
      setChosen({ typed, range });
      setOption(next);
    },
    type(dates) {
      const next = { ...typed, ...dates };
      setChosen({ typed: next, range: errorsIn(next, latest) ? range : upTo(latest, next) });
      setOption('chosen');
    },
  };
}
