import type { Progress } from '@storelog/domain/statuses';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { COLOURS } from '../../theme/colours';

const DIAMETER = 112;
const BAND = 10;
const CIRCLE = { cx: DIAMETER / 2, cy: DIAMETER / 2, r: (DIAMETER - BAND) / 2, strokeWidth: BAND, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

interface RingProps extends Progress {
  /** What a screen reader says. */
  label: string;
  /** Stands in the middle. */
  children: ReactNode;
}

export function Ring({ done, total, label, children }: RingProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="items-center justify-center"
      style={{ width: DIAMETER, height: DIAMETER }}
    >
      <View className="absolute" style={{ transform: [{ rotate: '-90deg' }] }}>
        <Svg width={DIAMETER} height={DIAMETER}>
          <Circle {...CIRCLE} stroke={COLOURS.selected} />
          {done > 0 && (
            <Circle
              {...CIRCLE}
              stroke={COLOURS.done}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * done) / total, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
