import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from './Field';

interface FormFieldProps<Values extends FieldValues, Parsed> extends FieldProps {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
}

export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...rest
}: FormFieldProps<Values, Parsed>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}
