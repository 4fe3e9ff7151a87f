import { daysBetween } from '@storelog/domain/calendar';
import { rangesOf } from '@storelog/domain/dateSpans';
import { counted } from '@storelog/domain/wording';
import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldErrors, type FieldValues, type Path } from 'react-hook-form';
import { View } from 'react-native';
import { DateField } from '../../../components/forms/DateField';
import { Button } from '../../../components/primitives/Button';
import { IconButton } from '../../../components/primitives/IconButton';
import { ListRow } from '../../../components/primitives/ListRow';
import { Problem } from '../../../components/primitives/Problem';
import { daysText } from './datesText';
import { datesAsTyped, typedDates, type TypedDates } from './hoursRules';

interface ClosedDatesFieldProps<Typed extends FieldValues, Body> {
  control: Control<Typed, unknown, Body>;
  /** It holds a `TypedDates`. */
  name: Path<Typed>;
  /** No earlier date can be added. */
  today: string;
}

const ENDS = [
  ['from', 'Date'],
  ['to', 'Last day, if more than one'],
] as const;

/** Dates are added singly or as a range of days, and are listed and removed as ranges. */
export function ClosedDatesField<Typed extends FieldValues, Body>(
  props: ClosedDatesFieldProps<Typed, Body>,
): ReactElement {
  const { control, name, today } = props;
  const { field, fieldState } = useController({ control, name });
  const typed: TypedDates = field.value;
  const [wasRefused, setWasRefused] = useState(false);
  const withPicked = typedDates(today).safeParse(typed);
  const onSave = fieldState.error as FieldErrors<TypedDates> | undefined;
  const errors = wasRefused || onSave ? withPicked.error?.flatten().fieldErrors : undefined;

  function add(): void {
    setWasRefused(!withPicked.success);
    if (withPicked.success) field.onChange(datesAsTyped(withPicked.data));
  }

  return (
    <View className="gap-4">
      <View className="flex-row flex-wrap gap-4">
        {ENDS.map(([end, label]) => (
          <View key={end} className="shrink grow basis-64">
            <DateField
              label={label}
              value={typed[end]}
              onChange={(date) => field.onChange({ ...typed, [end]: date })}
              error={errors?.[end]?.[0]}
            />
          </View>
        ))}
      </View>
      <Button label="Add to the list" kind="plain" icon="add" disabled={!typed.from && !typed.to} onPress={add} />
      <Problem message={fieldState.error?.message} />
      <View className="gap-2">
        {rangesOf(typed.dates).map((range) => {
          const title = daysText(range, today);
          const others = typed.dates.filter((date) => date < range.from || date > range.to);
          const remove = (): void => field.onChange({ ...typed, dates: others });
          return (
            <ListRow
              key={range.from}
              title={title}
              detail={counted(daysBetween(range.from, range.to) + 1, 'day')}
              trailing={<IconButton icon="delete-outline" label={`Remove ${title}`} onPress={remove} />}
            />
          );
        })}
      </View>
    </View>
  );
}
