import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { COLOURS, type Colour } from '../../theme/colours';

interface CardFrameProps extends ViewProps {
  edge?: Colour;
  /** Its padding and layout. */
  className?: string;
}

export function CardFrame({ edge = 'divider', className = 'p-6', style, ...rest }: CardFrameProps): ReactElement {
  return (
    <View
      {...rest}
      className={`rounded-card border bg-card ${className}`}
      style={[{ borderColor: COLOURS[edge] }, style]}
    />
  );
}
