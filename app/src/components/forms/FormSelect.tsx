import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { SelectField, type SelectOption } from './SelectField';

interface FormSelectProps<Typed extends FieldValues, Body> {
  control: Control<Typed, unknown, Body>;
  name: Path<Typed>;
  label: string;
  options: SelectOption<string>[];
  search?: boolean;
  disabled?: boolean;
  onPicked?: (value: string) => void;
}

export function FormSelect<Typed extends FieldValues, Body>(props: FormSelectProps<Typed, Body>): ReactElement {
  const { control, name, onPicked, ...select } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      {...select}
      value={field.value}
      error={fieldState.error?.message}
      onChange={(value: string) => {
        onPicked?.(value);
        field.onChange(value);
      }}
    />
  );
}
