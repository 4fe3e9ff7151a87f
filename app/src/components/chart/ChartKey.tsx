import { marksAt } from '@storelog/domain/chart/paths';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Txt } from '../primitives/Txt';
import { MARK_LOOKS } from './markLooks';
import type { TallyLine } from './tallyWords';

const SWATCH = 16;
const CENTRE = [{ x: SWATCH / 2, y: SWATCH / 2 }];

interface ChartKeyProps {
  lines: TallyLine[];
}

/** Names each mark, and counts it. */
export const ChartKey = memo(function ChartKey({ lines }: ChartKeyProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-5 gap-y-1">
      {lines.map(({ mark, text }) => (
        <View key={mark ?? text} className="max-w-full flex-row items-center gap-1.5">
          {mark && (
            <View aria-hidden>
              <Svg width={SWATCH} height={SWATCH}>
                <Path d={marksAt(mark, CENTRE)} {...MARK_LOOKS[mark]} />
              </Svg>
            </View>
          )}
          <Txt tone="muted" className="shrink">
            {text}
          </Txt>
        </View>
      ))}
    </View>
  );
});
