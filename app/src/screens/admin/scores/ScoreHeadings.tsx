import { MEASURES } from '@storelog/domain/ranking';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/primitives/Icon';
import { Tappable } from '../../../components/primitives/Tappable';
import { Txt } from '../../../components/primitives/Txt';
import { MEASURE_NAMES, type Order } from './figures';

interface ScoreHeadingsProps {
  order: Order;
  onOrder: (order: Order) => void;
}

/** The table's headings. Each sorts it by its column. */
export function ScoreHeadings({ order, onOrder }: ScoreHeadingsProps): ReactElement {
  return (
    <View className="flex-row border-b border-edge bg-page">
      {(['name', ...MEASURES] as const).map((column) => {
        const selected = column === order;
        const title = column === 'name' ? 'Store' : MEASURE_NAMES[column];
        return (
          <Tappable
            key={column}
            aria-label={`Sort by ${title}`}
            aria-pressed={selected}
            accessibilityState={{ selected }}
            onPress={() => onOrder(column)}
            className={`min-h-14 flex-row items-center gap-1 rounded-field px-2 active:bg-selected ${column === 'name' ? 'flex-[2]' : 'flex-1 justify-end'}`}
          >
            {selected && <Icon name="arrow-downward" size={16} tone="ink" />}
            <Txt variant="small" tone={selected ? 'ink' : 'muted'} className="shrink text-right">
              {title}
            </Txt>
          </Tappable>
        );
      })}
    </View>
  );
}
