import type { DateRange } from '@storelog/domain/dateSpans';
import { dayText } from '@storelog/domain/dateWording';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DateChoice, DateOption } from '../../hooks/useDateChoice';
import { Segments } from '../primitives/Segments';
import { DateRangeFields } from './DateRangeFields';

interface DatesChooserProps {
  dates: DateChoice;
  options?: readonly DateOption[];
}

export const DATE_OPTION_NAMES: Record<DateOption, string> = {
  any: 'Any date',
  today: 'Today',
  yesterday: 'Yesterday',
  week: '7 days',
  month: '30 days',
  quarter: '3 months',
  chosen: 'Choose dates',
};

const USUAL_OPTIONS = ['today', 'yesterday', 'week', 'month', 'chosen'] as const;

/** "Mon 26 Oct", or "Tue 20 Oct to Mon 26 Oct". */
export function datesText({ from, to }: DateRange): string {
  return from === to ? dayText(from) : `${dayText(from)} to ${dayText(to)}`;
}

/** A span of days in one tap, or any dates. `useDateChoice` holds its state. */
export function DatesChooser({ dates, options = USUAL_OPTIONS }: DatesChooserProps): ReactElement {
  return (
    <View className="gap-4">
      <Segments
        choices={options}
        chosen={dates.option}
        labelOf={(option) => DATE_OPTION_NAMES[option]}
        onChoose={dates.choose}
      />
      {dates.option === 'chosen' && <DateRangeFields dates={dates} />}
    </View>
  );
}
