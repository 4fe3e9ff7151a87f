import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DateChoice } from '../../hooks/useDateChoice';
import { DateField } from './DateField';

interface DateRangeFieldsProps {
  dates: DateChoice;
}

const ENDS = [
  ['from', 'From'],
  ['to', 'To'],
] as const;

/** From and To, side by side where there is room. */
export function DateRangeFields({ dates }: DateRangeFieldsProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-4">
      {ENDS.map(([end, label]) => (
        <View key={end} className="shrink grow basis-64">
          <DateField
            label={label}
            value={dates.typed[end]}
            onChange={(date) => dates.type({ [end]: date })}
            max={dates.latest}
            error={dates.errors?.[end]}
          />
        </View>
      ))}
    </View>
  );
}
