import { marksAt } from '@storelog/domain/chart/paths';
import type { Tally } from '@storelog/domain/chart/tally';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Txt } from '../primitives/Txt';
import { MARK_LOOKS } from './markLooks';
import { extentText, tallyWords } from './tallyWords';

const SWATCH = 16;
const CENTRE = [{ x: SWATCH / 2, y: SWATCH / 2 }];

interface ChartKeyProps {
  tally: Tally;
}

/** Names each mark, and counts it. */
export const ChartKey = memo(function ChartKey({ tally }: ChartKeyProps): ReactElement {
  const extent = extentText(tally);
  return (
    <View className="flex-row flex-wrap gap-x-5 gap-y-1">
      {tallyWords(tally).map(([mark, text]) => (
        <View key={mark} className="flex-row items-center gap-1.5">
          <View aria-hidden>
            <Svg width={SWATCH} height={SWATCH}>
              <Path d={marksAt(mark, CENTRE)} {...MARK_LOOKS[mark]} />
            </Svg>
          </View>
          <Txt tone="muted">{text}</Txt>
        </View>
      ))}
      {extent && <Txt tone="muted">{extent}</Txt>}
    </View>
  );
});
