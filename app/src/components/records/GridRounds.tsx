import type { Round } from '@storelog/domain/grid';
import { progressOf } from '@storelog/domain/statuses';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Txt } from '../primitives/Txt';
import { GridLine } from './GridLine';

interface GridRoundsProps {
  rounds: Round[];
}

export function GridRounds({ rounds }: GridRoundsProps): ReactElement {
  return (
    <GridLine rounds={rounds} className="border-b border-selected bg-page pb-0.5">
      {({ checkTime, lines }) => {
        const { done, total } = progressOf(lines);
        return (
          <View className="px-2">
            <Txt variant="label" role="heading">{`${checkTime} checks`}</Txt>
            <Txt variant="small" tone="hint">{`${done} of ${total} done`}</Txt>
          </View>
        );
      }}
    </GridLine>
  );
}
