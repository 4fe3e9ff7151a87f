import type { ReactElement } from 'react';
import { Field } from '../../components/forms/Field';

interface StoreSearchProps {
  value: string;
  onChange: (text: string) => void;
  placeholder?: string;
}

/** Narrows the list of stores under it. */
export function StoreSearch({ value, onChange, placeholder = 'Search stores' }: StoreSearchProps): ReactElement {
  return (
    <Field
      hideLabel
      label="Search stores"
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      returnKeyType="search"
      autoCapitalize="none"
    />
  );
}
