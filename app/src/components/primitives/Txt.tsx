import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { COLOURS, type Colour } from '../../theme/colours';
import { TEXT_STYLES } from '../../theme/type';

interface TxtProps extends Omit<TextProps, 'onPress'> {
  variant?: keyof typeof TEXT_STYLES;
  tone?: Colour;
  className?: string;
}

export function Txt({ variant = 'body', tone = 'ink', style, ...rest }: TxtProps): ReactElement {
  return (
    <Text {...rest} style={[TEXT_STYLES[variant], { color: COLOURS[tone], fontVariant: ['tabular-nums'] }, style]} />
  );
}
