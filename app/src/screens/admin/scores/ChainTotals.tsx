import type { Counts } from '@storelog/domain/entries/counts';
import { MEASURES } from '@storelog/domain/ranking';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CardFrame } from '../../../components/primitives/CardFrame';
import { Txt } from '../../../components/primitives/Txt';
import { useWindowSize } from '../../../hooks/useWindowSize';
import { figuresOf, MEASURE_NAMES } from './figures';

interface ChainTotalsProps {
  totals: Counts;
}

/** Side by side where there is room, and otherwise a line each. */
export function ChainTotals({ totals }: ChainTotalsProps): ReactElement {
  const { isTablet } = useWindowSize();
  const figures = figuresOf(totals);
  return (
    <CardFrame role="group" aria-label="All stores" className={isTablet ? 'flex-row flex-wrap gap-4 p-6' : 'gap-1 p-4'}>
      {MEASURES.map((measure) => {
        const { text, tone, detail } = figures[measure];
        return (
          <View key={measure} className={isTablet ? 'grow' : 'flex-row items-baseline gap-2'}>
            <Txt variant="small" tone="muted" className={isTablet ? '' : 'flex-1'}>
              {MEASURE_NAMES[measure]}
              {!isTablet && detail ? ` · ${detail}` : ''}
            </Txt>
            <Txt variant={isTablet ? 'title' : 'row'} tone={tone}>
              {text}
            </Txt>
            {isTablet && detail !== undefined && (
              <Txt variant="small" tone="muted">
                {detail}
              </Txt>
            )}
          </View>
        );
      })}
    </CardFrame>
  );
}
