import { dayHoursText } from '@storelog/domain/hoursWording';
import { splitHours, unclearTimeIn } from '@storelog/domain/typedHours';
import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { View } from 'react-native';
import { FormField } from '../../../components/forms/FormField';
import { Txt } from '../../../components/primitives/Txt';
import { AmOrPm } from '../AmOrPm';
import { typedDayHours } from './hoursRules';

interface DayHoursFieldProps<Typed extends FieldValues, Body> {
  control: Control<Typed, unknown, Body>;
  name: Path<Typed>;
  label: string;
  /** What blank means. */
  placeholder: string;
  hint?: string;
}

/** Says how a day's hours were understood, and offers both readings of a time that could be either. */
export function DayHoursField<Typed extends FieldValues, Body>(props: DayHoursFieldProps<Typed, Body>): ReactElement {
  const { field } = useController({ control: props.control, name: props.name });
  const understood = typedDayHours.safeParse(field.value).data;
  const times = splitHours(field.value);
  const unclear = times ? unclearTimeIn(times) : -1;
  return (
    <View className="gap-2">
      <FormField {...props} autoCapitalize="none" />
      {understood !== undefined && (
        <Txt variant="label" aria-live="polite">
          {understood ? `Open ${dayHoursText(understood)}` : 'Closed all day'}
        </Txt>
      )}
      {times && unclear >= 0 && (
        <AmOrPm
          time={times[unclear]}
          onAnswer={(time) => field.onChange(times.map((other, end) => (end === unclear ? time : other)).join('-'))}
        />
      )}
    </View>
  );
}
