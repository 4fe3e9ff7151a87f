import type { Reading } from '@storelog/domain/entries/story';
import type { Round, UnitDay } from '@storelog/domain/grid';
import type { StoreTimeline } from '@storelog/domain/setup';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useGridRoom } from '../../hooks/useGridRoom';
import { GridCell } from './GridCell';
import { GridLine } from './GridLine';
import { GridUnitName } from './GridUnitName';

interface GridUnitProps {
  unit: UnitDay;
  /** Without them, the cells run in a row under the unit's name. */
  columns?: Round[];
  store: StoreTimeline;
  onOpen: (reading: Reading) => void;
}

/** One unit's day. Cells are keyed by their place, so that a scrolling list can reuse them for another unit. */
export function GridUnit({ unit, columns, store, onOpen }: GridUnitProps): ReactElement {
  const room = useGridRoom();
  const { cells } = unit;

  if (columns) {
    return (
      <GridLine
        rounds={columns}
        lead={<GridUnitName unit={unit} store={store} />}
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
    <View className="gap-1 pb-1">
      <GridUnitName standsAlone unit={unit} store={store} />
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
