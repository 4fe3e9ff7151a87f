import { WEEKDAYS } from '@storelog/domain/calendar';
import { ALL_DAY } from '@storelog/domain/hours';
import { dayHoursText } from '@storelog/domain/hoursWording';
import type { ReactElement } from 'react';
import { useWatch, type Control, type FieldValues, type Path } from 'react-hook-form';
import { View } from 'react-native';
import { GroupTitle } from '../../../components/primitives/GroupTitle';
import { Txt } from '../../../components/primitives/Txt';
import { useWindowSize } from '../../../hooks/useWindowSize';
import { DayHoursField } from './DayHoursField';
import { typedDayHours } from './hoursRules';

interface OpeningHoursFieldsProps<Typed extends FieldValues, Body> {
  control: Control<Typed, unknown, Body>;
  /** It holds a `TypedOpeningHours`. */
  name: Path<Typed>;
}

/** The usual hours are typed once, and then only the days that differ. */
export function OpeningHoursFields<Typed extends FieldValues, Body>({
  control,
  name,
}: OpeningHoursFieldsProps<Typed, Body>): ReactElement {
  const { isTablet } = useWindowSize();
  const usualName = `${name}.usual` as Path<Typed>;
  const { data: usual = ALL_DAY, success } = typedDayHours.safeParse(useWatch({ control, name: usualName }));
  return (
    <View className="gap-2">
      <DayHoursField
        control={control}
        name={usualName}
        label="Usual hours"
        placeholder="Always open"
        hint="In the store’s time, like 7am-9pm, 0700-2100 or 24 hours. If it trades past midnight, open at 00:00."
      />
      <GroupTitle title="Days that differ" />
      <Txt tone="muted" className="pb-2">
        Type a day’s hours, or “closed”.
      </Txt>
      <View className={`gap-y-4 ${isTablet ? 'flex-row flex-wrap justify-between' : ''}`}>
        {WEEKDAYS.map((day, index) => (
          <View key={day} className={isTablet ? 'w-[49%]' : ''}>
            <DayHoursField
              control={control}
              name={`${name}.days.${index}` as Path<Typed>}
              label={day}
              placeholder={success ? `As usual: ${dayHoursText(usual)}` : 'As usual'}
            />
          </View>
        ))}
      </View>
    </View>
  );
}
