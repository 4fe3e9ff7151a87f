import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tint, type Colour } from '../../theme/colours';
import { Icon, type Glyph } from './Icon';
import { Txt } from './Txt';

interface PillProps {
  tone: Colour;
  label: string;
  icon?: Glyph;
  /** Cuts a long label, where it must not wrap. */
  oneLine?: boolean;
}

export function Pill({ tone, label, icon, oneLine }: PillProps): ReactElement {
  return (
    <View
      className="max-w-full flex-row items-center gap-1 self-start rounded-full px-3 py-1"
      style={{ backgroundColor: tint(tone) }}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Txt variant="small" tone={tone} numberOfLines={oneLine ? 1 : undefined} className="shrink">
        {label}
      </Txt>
    </View>
  );
}
