import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import { COLOURS, type Colour } from '../../theme/colours';

export type Glyph = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: Glyph;
  size?: number;
  tone?: Colour;
}

/** Always beside words, so screen readers skip it. */
export function Icon({ name, size = 24, tone = 'muted' }: IconProps): ReactElement {
  return <MaterialIcons name={name} size={size} color={COLOURS[tone]} aria-hidden />;
}
