import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from '../../components/primitives/Icon';
import { Txt } from '../../components/primitives/Txt';
import { tint, type Colour } from '../../theme/colours';

interface BannerProps {
  tone: Colour;
  icon: Glyph;
  text: string;
  children?: ReactNode;
}

export function Banner({ tone, icon, text, children }: BannerProps): ReactElement {
  return (
    <View
      role="status"
      aria-live="polite"
      className="min-h-14 flex-row items-center gap-3 rounded-row px-4 py-1"
      style={{ backgroundColor: tint(tone) }}
    >
      <Icon name={icon} tone={tone} />
      <Txt variant="label" tone={tone} className="flex-1 py-1">
        {text}
      </Txt>
      {children}
    </View>
  );
}
