import { MEASURES } from '@storelog/domain/ranking';
import type { StoreScore } from '@storelog/domain/wire/scoreAnswers';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../../components/primitives/ListRow';
import { Tappable } from '../../../components/primitives/Tappable';
import { Txt } from '../../../components/primitives/Txt';
import { figureSentence, figuresOf } from './figures';

interface ScoreRowProps {
  score: StoreScore;
  inTable: boolean;
  onPress: () => void;
}

/** A line of the table. Where that does not fit, it is a card with the store's checks and whatever went wrong. */
export function ScoreRow({ score, inTable, onPress }: ScoreRowProps): ReactElement {
  const figures = figuresOf(score);
  const detail = score.active ? score.storeId : `${score.storeId} · Closed`;
  const label = [score.storeName, detail, ...MEASURES.map((measure) => figureSentence(measure, figures[measure]))].join(
    '. ',
  );

  if (!inTable) {
    const shown = MEASURES.filter((measure) => measure === 'checks' || figures[measure].isTrouble);
    return (
      <View className="pb-2">
        <ListRow title={score.storeName} detail={detail} accessibilityLabel={label} onPress={onPress}>
          {shown.map((measure) => (
            <Txt key={measure} variant="small" tone={figures[measure].tone}>
              {figureSentence(measure, figures[measure])}
            </Txt>
          ))}
        </ListRow>
      </View>
    );
  }
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      className="min-h-16 flex-row items-center border-b border-divider py-2 active:bg-selected"
    >
      <View className="flex-[2] px-2">
        <Txt variant="label">{score.storeName}</Txt>
        <Txt variant="small" tone="muted">
          {detail}
        </Txt>
      </View>
      {MEASURES.map((measure) => (
        <View key={measure} className="flex-1 items-end px-2">
          <Txt variant="label" tone={figures[measure].tone}>
            {figures[measure].text}
          </Txt>
          {figures[measure].detail !== undefined && (
            <Txt variant="small" tone="muted" className="text-right">
              {figures[measure].detail}
            </Txt>
          )}
        </View>
      ))}
    </Tappable>
  );
}
