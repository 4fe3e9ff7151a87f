import type { CleaningTask, Unit } from '@storelog/domain/setup';
import { UNIT_TYPE_NAMES } from '@storelog/domain/wording';
import type { ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Segments } from '../../../components/primitives/Segments';
import { Txt } from '../../../components/primitives/Txt';
import { useWindowSize } from '../../../hooks/useWindowSize';

/** This one alone, or all that share its name or its type. */
export type ApplyTo = 'one' | 'name' | 'type';

interface ApplyToFieldProps<Typed extends FieldValues, Body> {
  control: Control<Typed, unknown, Body>;
  /** As it was when the form opened. */
  item: Unit | CleaningTask;
  value: ApplyTo;
  onChange: (value: ApplyTo) => void;
}

/** It stays out of the way until there is a change to apply. */
export function ApplyToField<Typed extends FieldValues, Body>(
  props: ApplyToFieldProps<Typed, Body>,
): ReactElement | null {
  const { control, item, value, onChange } = props;
  const { isDirty } = useFormState({ control });
  const { isTablet } = useWindowSize();
  if (!isDirty && value === 'one') return null;

  const type = 'type' in item ? UNIT_TYPE_NAMES[item.type].toLowerCase() : undefined;
  const labels = { one: type ? 'This unit' : 'This task', name: 'Same name', type: `All ${type}s` };
  return (
    <View className={isTablet ? 'shrink grow flex-row items-center gap-3' : 'gap-2'}>
      <Txt variant="label" tone="muted">
        Apply to
      </Txt>
      <View className="shrink grow">
        <Segments<ApplyTo>
          choices={type ? ['one', 'name', 'type'] : ['one', 'name']}
          chosen={value}
          labelOf={(choice) => labels[choice]}
          onChoose={onChange}
        />
      </View>
    </View>
  );
}
