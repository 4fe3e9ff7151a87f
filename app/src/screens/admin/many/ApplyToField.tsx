import type { CleaningTask, Unit } from '@storelog/domain/setup';
import { UNIT_TYPE_NAMES } from '@storelog/domain/wording';
import type { ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Segments } from '../../../components/primitives/Segments';
import { Txt } from '../../../components/primitives/Txt';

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
  if (!isDirty && value === 'one') return null;

  const type = 'type' in item ? UNIT_TYPE_NAMES[item.type].toLowerCase() : undefined;
  const noun = type ? 'unit' : 'task';
  const labels = { one: `This ${noun}`, name: 'Same name', type: `All ${type}s` };
  const others = value === 'name' ? `${noun} named ${item.name}` : type;
  return (
    <View className="gap-2">
      <Txt variant="label" tone="muted">
        Apply to
      </Txt>
      <Segments<ApplyTo>
        choices={type ? ['one', 'name', 'type'] : ['one', 'name']}
        chosen={value}
        labelOf={(choice) => labels[choice]}
        onChoose={onChange}
      />
      {value !== 'one' && (
        <Txt variant="small" tone="hint" aria-live="polite">
          {`Every ${others}, in every store, gets only the fields that you changed.`}
        </Txt>
      )}
    </View>
  );
}
