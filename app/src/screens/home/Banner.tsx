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
      className="min-h-14 flex-row flex-wrap content-center items-center gap-x-3 rounded-row px-4 py-1"
      style={{ backgroundColor: tint(tone) }}
    >
      <Icon name={icon} tone={tone} />
      {/* The text takes the spare room. A button that would squeeze it goes on a line of its own. */}
      <Txt variant="label" tone={tone} className="grow-[999] basis-32 py-1">
        {text}
      </Txt>
      {children}
    </View>
  );
}
