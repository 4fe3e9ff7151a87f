import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon, type Glyph } from './Icon';

interface IconButtonProps {
  icon: Glyph;
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, disabled = false }: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-14 w-14 items-center justify-center rounded-full active:bg-selected ${disabled ? 'opacity-30' : ''}`}
    >
      <Icon name={icon} size={28} tone="ink" />
    </Pressable>
  );
}
