import type { DateRange } from '@storelog/domain/dateSpans';
import { dayText } from '@storelog/domain/dateWording';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DateChoice, DateOption } from '../../hooks/useDateChoice';
import { useWindowSize } from '../../hooks/useWindowSize';
import { Segments } from '../primitives/Segments';
import { DateRangeFields } from './DateRangeFields';
import { SelectField } from './SelectField';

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

/** A span of days in one tap, or any dates. A phone has no room for the row, so it gets a list. `useDateChoice` holds its state. */
export function DatesChooser({ dates, options = USUAL_OPTIONS }: DatesChooserProps): ReactElement {
  const { isTablet } = useWindowSize();
  const labelOf = (option: DateOption): string => DATE_OPTION_NAMES[option];
  return (
    <View className="gap-4">
      {isTablet ? (
        <Segments choices={options} chosen={dates.option} labelOf={labelOf} onChoose={dates.choose} />
      ) : (
        <SelectField
          label="Dates"
          value={dates.option}
          options={options.map((value) => ({ value, label: labelOf(value) }))}
          onChange={dates.choose}
        />
      )}
      {dates.option === 'chosen' && <DateRangeFields dates={dates} />}
    </View>
  );
}
