import { useMemo, type ReactElement } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { Problem } from '../../../components/primitives/Problem';
import { FormSelect } from '../../../components/forms/FormSelect';
import { useStoresQuery } from '../../../state/office/officeApi';

interface CopyFromFieldProps<Typed extends FieldValues, Body> {
  control: Control<Typed, unknown, Body>;
  name: Path<Typed>;
  label?: string;
  disabled?: boolean;
}

export function CopyFromField<Typed extends FieldValues, Body>(props: CopyFromFieldProps<Typed, Body>): ReactElement {
  const { data: stores, error } = useStoresQuery();
  const options = useMemo(
    () => [
      { value: '', label: 'Do not copy' },
      ...(stores ?? []).map(({ id, name }) => ({ value: id, label: `${name} (${id})` })),
    ],
    [stores],
  );
  return (
    <>
      <FormSelect label="Copy units and tasks from" {...props} options={options} search />
      {!stores && <Problem message={error?.message} />}
    </>
  );
}
