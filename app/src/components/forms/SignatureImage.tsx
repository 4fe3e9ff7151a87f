import { SIGNATURE_BOX } from '@storelog/domain/signature';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { COLOURS } from '../../theme/colours';

interface SignatureImageProps {
  path: string;
  label?: string;
  /** More SVG, drawn with the same pen. */
  children?: ReactNode;
}

const { width, height } = SIGNATURE_BOX;

/** A signature at the width of its parent, always in the shape that it was drawn in. */
export function SignatureImage({ path, label = 'Signature', children }: SignatureImageProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="w-full overflow-hidden rounded-row bg-field"
      style={{ aspectRatio: width / height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <G fill="none" stroke={COLOURS.ink} strokeWidth={4} strokeLinecap="round" strokeLinejoin="round">
          <Path d={path} />
          {children}
        </G>
      </Svg>
    </View>
  );
}
