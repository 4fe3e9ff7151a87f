import { addDays, datesFrom, isDate, mondayOf, WEEKDAYS } from '@storelog/domain/calendar';
import { longDayText } from '@storelog/domain/dateWording';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWindowSize } from '../../hooks/useWindowSize';
import { DateField } from './DateField';
import { IconButton } from '../primitives/IconButton';
import { Tappable } from '../primitives/Tappable';
import { Txt } from '../primitives/Txt';

interface DayChooserProps {
  date: string;
  /** The store's date, and the last that can be chosen. */
  today: string;
  onChange: (date: string) => void;
}

/** A date picker, a step either way, and the chosen day's week. */
export function DayChooser({ date, today, onChange }: DayChooserProps): ReactElement {
  const { hasTwoPanes: wide } = useWindowSize();
  const monday = mondayOf(date);
  return (
    <View className={wide ? 'flex-row items-start gap-4' : 'gap-2'}>
      <View className={`flex-row gap-1 ${wide ? 'w-[416px]' : ''}`}>
        <IconButton icon="chevron-left" label="Previous day" repeats onPress={() => onChange(addDays(date, -1))} />
        <View className="flex-1">
          <DateField
            compact
            label="Date"
            value={date}
            max={today}
            onChange={(day) => isDate(day) && day <= today && onChange(day)}
          />
        </View>
        <IconButton
          icon="chevron-right"
          label="Next day"
          repeats
          disabled={date >= today}
          onPress={() => onChange(addDays(date, 1))}
        />
      </View>
      <View className={`flex-row gap-1 ${wide ? 'flex-1' : ''}`}>
        {datesFrom(monday, addDays(monday, 6)).map((day, index) => {
          const chosen = day === date;
          const ground = chosen
            ? 'border-action bg-action'
            : day === today
              ? 'border-edge bg-card'
              : 'border-divider bg-card';
          return (
            <Tappable
              key={day}
              accessibilityLabel={`${longDayText(day)}${day === today ? ', today' : ''}${chosen ? ', shown' : ''}`}
              disabled={day > today}
              onPress={() => onChange(day)}
              className={`min-h-14 flex-1 items-center justify-center rounded-field border py-1 active:opacity-70 ${ground} ${day > today ? 'opacity-40' : ''}`}
            >
              <Txt variant="small" tone={chosen ? 'onaction' : 'muted'} numberOfLines={1}>
                {WEEKDAYS[index].slice(0, 3)}
              </Txt>
              <Txt variant="row" tone={chosen ? 'onaction' : 'ink'}>
                {Number(day.slice(8))}
              </Txt>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}
