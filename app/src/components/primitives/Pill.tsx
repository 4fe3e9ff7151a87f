import type { ReactElement } from 'react';
import { View } from 'react-native';
import { COLOURS, tint, type Colour } from '../../theme/colours';
import { Icon, type Glyph } from './Icon';
import { Txt } from './Txt';

interface PillProps {
  tone: Colour;
  label: string;
  icon?: Glyph;
  /** Cuts a long label, where it must not wrap. */
  oneLine?: boolean;
  /** Filled with its colour, to stand out among others. */
  solid?: boolean;
}

export function Pill({ tone, label, icon, oneLine, solid }: PillProps): ReactElement {
  const ink = solid ? 'onaction' : tone;
  return (
    <View
      className="max-w-full flex-row items-center gap-1 self-start rounded-full px-3 py-1"
      style={{ backgroundColor: solid ? COLOURS[tone] : tint(tone) }}
    >
      {icon && <Icon name={icon} size={16} tone={ink} />}
      <Txt variant="small" tone={ink} numberOfLines={oneLine ? 1 : undefined} className="shrink">
        {label}
      </Txt>
    </View>
  );
}
