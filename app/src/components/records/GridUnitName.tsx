import type { UnitDay } from '@storelog/domain/grid';
import { storeDateAt, type StoreTimeline } from '@storelog/domain/setup';
import { rangeText } from '@storelog/domain/wording';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOpenUnitHistory } from '../../hooks/useOpenUnitHistory';
import { Icon } from '../primitives/Icon';
import { Tappable } from '../primitives/Tappable';
import { Txt } from '../primitives/Txt';

const BOX = 'min-h-14 flex-row items-center gap-2 rounded-field px-1';

interface GridUnitNameProps {
  unit: UnitDay;
  store: StoreTimeline;
  /** It has a line to itself, over its cells. */
  standsAlone?: boolean;
}

/** Head office may have edited the unit during the day. */
function inTurn(texts: string[]): string {
  return [...new Set(texts)].join(', then ');
}

/** A unit's name and range on that day. It opens the unit's history. */
export function GridUnitName({ unit: { unitId, cells }, store, standsAlone }: GridUnitNameProps): ReactElement {
  const openUnitHistory = useOpenUnitHistory();
  const asItWas = cells.flatMap(({ unit }) => unit ?? []);
  const name = inTurn(asItWas.map(({ unitName }) => unitName)) || 'Unknown unit';
  const range = inTurn(asItWas.map(rangeText)) || 'No safe range';
  const words = (
    <View className={`shrink ${standsAlone ? 'flex-row flex-wrap items-baseline gap-x-3' : ''}`}>
      <Txt variant={standsAlone ? 'row' : 'label'} className="shrink">
        {name}
      </Txt>
      <Txt variant="small" tone="hint" className="shrink">
        {range}
      </Txt>
    </View>
  );
  if (!unitId) return <View className={BOX}>{words}</View>;
  return (
    <Tappable
      aria-label={`Chart of ${name}, ${range}`}
      onPress={() => openUnitHistory({ storeId: store.id, unitId, date: storeDateAt(store, cells[0].at) })}
      className={`${BOX} active:bg-selected`}
    >
      {words}
      <Icon name="show-chart" size={20} tone="hint" />
    </Tappable>
  );
}
