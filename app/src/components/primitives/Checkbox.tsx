import type { ReactElement, ReactNode } from 'react';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface CheckboxProps {
  /** What a screen reader says. */
  label: string;
  checked: boolean | 'mixed';
  onPress: () => void;
  className?: string;
  /** Words beside the box, which take its taps too. */
  children?: ReactNode;
}

export function Checkbox({ label, checked, onPress, className = '', children }: CheckboxProps): ReactElement {
  const ticked = checked === 'mixed' ? 'indeterminate-check-box' : 'check-box';
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={onPress}
      className={`min-h-14 flex-row items-center gap-3 px-3.5 active:opacity-70 ${className}`}
    >
      <Icon name={checked ? ticked : 'check-box-outline-blank'} size={28} tone={checked ? 'action' : 'muted'} />
      {children}
    </Tappable>
  );
}
