import type { Reading } from '@storelog/domain/entries/story';
import type { Round, UnitDay } from '@storelog/domain/grid';
import type { StoreTimeline } from '@storelog/domain/setup';
import { rangeText } from '@storelog/domain/wording';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useGridRoom } from '../../hooks/useGridRoom';
import { Txt } from '../primitives/Txt';
import { GridCell } from './GridCell';
import { GridLine } from './GridLine';

interface GridUnitProps {
  unit: UnitDay;
  /** Without them, the cells run in a row under the unit's name. */
  columns?: Round[];
  store: StoreTimeline;
  onOpen: (reading: Reading) => void;
}

/** Head office may have edited the unit during the day. */
function inTurn(texts: string[]): string {
  return [...new Set(texts)].join(', then ');
}

/** One unit's day. Cells are keyed by their place, so that a scrolling list can reuse them for another unit. */
export function GridUnit({ unit: { cells }, columns, store, onOpen }: GridUnitProps): ReactElement {
  const room = useGridRoom();
  const asItWas = cells.flatMap(({ unit }) => unit ?? []);
  const heading = (
    <>
      <Txt variant={columns ? 'label' : 'row'} className="shrink">
        {inTurn(asItWas.map(({ unitName }) => unitName)) || 'Unknown unit'}
      </Txt>
      <Txt variant="small" tone="hint" className="shrink">
        {inTurn(asItWas.map(rangeText)) || 'No safe range'}
      </Txt>
    </>
  );

  if (columns) {
    return (
      <GridLine
        rounds={columns}
        lead={<View className="min-h-14 justify-center px-1">{heading}</View>}
        className="border-b border-selected py-0.5"
      >
        {({ checkTime }) =>
          cells
            .filter(({ round }) => round === checkTime)
            .map((cell, place) => <GridCell key={place} cell={cell} store={store} onOpen={onOpen} />)
        }
      </GridLine>
    );
  }
  return (
    <View className="gap-1 py-2">
      <View className="flex-row flex-wrap items-baseline gap-x-3 px-1">{heading}</View>
      <View className="-m-0.5 flex-row flex-wrap">
        {cells.map((cell, place) => (
          <View key={place} className="p-0.5" style={{ width: `${Math.floor(1000 / room.cells) / 10}%` }}>
            <GridCell standsAlone cell={cell} store={store} onOpen={onOpen} />
          </View>
        ))}
      </View>
    </View>
  );
}
