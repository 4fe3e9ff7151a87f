import type { ReactElement } from 'react';
import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';

interface IconButtonProps {
  icon: Glyph;
  label: string;
  onPress: () => void;
  disabled?: boolean;
  /** Every tap counts, however quick. */
  repeats?: boolean;
}

export function IconButton({ icon, label, onPress, disabled = false, repeats }: IconButtonProps): ReactElement {
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      repeats={repeats}
      onPress={onPress}
      className={`h-14 w-14 items-center justify-center rounded-full active:bg-selected ${disabled ? 'opacity-30' : ''}`}
    >
      <Icon name={icon} size={28} tone="ink" />
    </Tappable>
  );
}
