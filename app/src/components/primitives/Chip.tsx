import type { ReactElement } from 'react';
import { Icon, type Glyph } from './Icon';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

interface ChipProps {
  label: string;
  selected?: boolean;
  /** A tick while it is selected, unless this is another or null. */
  icon?: Glyph | null;
  onPress: () => void;
}

export function Chip({
  label,
  selected = false,
  icon = selected ? 'check' : undefined,
  onPress,
}: ChipProps): ReactElement {
  return (
    <Tappable
      aria-label={label}
      accessibilityState={{ selected }}
      onPress={onPress}
      className={`min-h-14 max-w-full flex-row items-center gap-2 rounded-full border px-5 py-1 active:opacity-70 ${selected ? 'border-action bg-selected' : 'border-edge'}`}
    >
      {icon && <Icon name={icon} size={20} tone="ink" />}
      <Txt variant="label" className="shrink">
        {label}
      </Txt>
    </Tappable>
  );
}
