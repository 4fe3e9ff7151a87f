import { withDegreesUnbroken } from '@storelog/domain/wording';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { COLOURS, type Colour } from '../../theme/colours';
import { TEXT_STYLES } from '../../theme/type';

// A browser gets a sheet's styles as classes, made once. Any others are worked out for each text at each render.
const VARIANTS = StyleSheet.create(TEXT_STYLES);
const TONES = StyleSheet.create<Record<string, TextStyle>>(
  Object.fromEntries(Object.entries(COLOURS).map(([tone, color]) => [tone, { color, fontVariant: ['tabular-nums'] }])),
);

interface TxtProps extends Omit<TextProps, 'onPress'> {
  variant?: keyof typeof TEXT_STYLES;
  tone?: Colour;
  className?: string;
}

export function Txt({ variant = 'body', tone = 'ink', style, children, ...rest }: TxtProps): ReactElement {
  return (
    <Text {...rest} style={[VARIANTS[variant], TONES[tone], style]}>
      {typeof children === 'string' ? withDegreesUnbroken(children) : children}
    </Text>
  );
}
