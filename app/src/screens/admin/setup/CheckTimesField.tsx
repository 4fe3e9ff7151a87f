import { amOrPm, splitCheckTimes } from '@storelog/domain/typed';
import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { View } from 'react-native';
import { FormField } from '../../../components/forms/FormField';
import { Txt } from '../../../components/primitives/Txt';
import { AmOrPm } from '../AmOrPm';
import { typedCheckTimes } from '../formRules';

interface CheckTimesFieldProps<Typed extends FieldValues, Body> {
  control: Control<Typed, unknown, Body>;
  name: Path<Typed>;
}

/** Says how the typed times were understood, and offers both readings of a time that could be either. */
export function CheckTimesField<Typed extends FieldValues, Body>(
  props: CheckTimesFieldProps<Typed, Body>,
): ReactElement {
  const { field } = useController(props);
  const typed = splitCheckTimes(field.value);
  const understood = typedCheckTimes.safeParse(field.value).data;

  function answer(place: number, time: string): void {
    field.onChange(typed.map((other, index) => (index === place ? time : other)).join(', '));
  }

  return (
    <View className="gap-2">
      <FormField
        {...props}
        label="Check times"
        hint="In the store’s time, like 9am, 13:00, 17:30."
        autoCapitalize="none"
      />
      {understood && <Txt variant="label" aria-live="polite">{`Checks at ${understood.join(', ')}`}</Txt>}
      {typed.map(
        (time, place) => amOrPm(time) && <AmOrPm key={place} time={time} onAnswer={(clear) => answer(place, clear)} />,
      )}
    </View>
  );
}
