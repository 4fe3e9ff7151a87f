import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { rangeOf } from '@storelog/domain/dateSpans';
import { NO_COUNTS, totalOf } from '@storelog/domain/entries/counts';
import { checksOnTime } from '@storelog/domain/shares';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/primitives/Icon';
import { Ring } from '../../../components/primitives/Ring';
import { Tappable } from '../../../components/primitives/Tappable';
import { Txt } from '../../../components/primitives/Txt';
import type { AdminRoutes } from '../../../navigation/adminRoutes';
import { useScoresQuery } from '../../../state/office/scoresApi';
import { figureSentence, figuresOf, MEASURE_NAMES } from '../scores/figures';
import { useChainToday } from '../useChainToday';

const TITLE = 'Store ranking';
const BESIDE_THE_RING = ['unsafe', 'noReading', 'cleaning'] as const;

/** A week, since on a Monday morning today's figures say nothing. */
export function ChainWeek(): ReactElement {
  const navigation = useNavigation<NavigationProp<AdminRoutes>>();
  const { data: scores, isError } = useScoresQuery(rangeOf('week', useChainToday()));
  const totals = useMemo(() => (scores ? totalOf(scores) : NO_COUNTS), [scores]);
  const figures = figuresOf(totals);
  const sentences = (['checks', ...BESIDE_THE_RING] as const).map((measure) =>
    figureSentence(measure, figures[measure]),
  );

  return (
    <Tappable
      aria-label={[TITLE, 'Last 7 days', ...(scores ? sentences : [])].join('. ')}
      onPress={() => navigation.navigate('Scores')}
      className="gap-3 px-5 py-4 active:bg-selected"
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Txt variant="row">{TITLE}</Txt>
          <Txt variant="small" tone={isError ? 'fault' : 'muted'}>
            {isError ? 'These figures could not be read' : 'Last 7 days'}
          </Txt>
        </View>
        <Icon name="chevron-right" size={28} />
      </View>
      <View className="flex-row items-center gap-5">
        <Ring {...checksOnTime(totals)} label={sentences[0]}>
          <Txt variant="heading" maxFontSizeMultiplier={1.1}>
            {figures.checks.text}
          </Txt>
          <Txt variant="small" tone="muted" maxFontSizeMultiplier={1.1}>
            on time
          </Txt>
        </Ring>
        <View className="max-w-80 flex-1 gap-2">
          {BESIDE_THE_RING.map((measure) => (
            <View key={measure} className="flex-row items-baseline gap-2">
              <Txt variant="small" tone="muted" className="flex-1">
                {MEASURE_NAMES[measure]}
              </Txt>
              <Txt variant="row" tone={figures[measure].tone}>
                {scores ? figures[measure].text : '–'}
              </Txt>
            </View>
          ))}
        </View>
      </View>
    </Tappable>
  );
}
