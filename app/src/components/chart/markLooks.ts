import type { Chart } from '@storelog/domain/chart/chart';
import type { PathProps } from 'react-native-svg';
import { COLOURS } from '../../theme/colours';

export type Mark = keyof Chart['marks'];

/** In the order of painting, so that nothing covers an unsafe reading. */
export const MARK_LOOKS: Record<Mark, PathProps> = {
  safe: { fill: COLOURS.ink },
  missed: { fill: 'none', stroke: COLOURS.fault, strokeWidth: 2, strokeLinecap: 'round' },
  noReading: { fill: 'none', stroke: COLOURS.muted, strokeWidth: 1.5 },
  outOfOrder: { fill: COLOURS.fault },
  unsafe: { fill: COLOURS.range },
};
