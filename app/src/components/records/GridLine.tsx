import type { Round } from '@storelog/domain/grid';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GRID_WIDTHS } from '../../theme/sizes';

/** With few rounds the cells take the room, so that a value stays near its unit's name. */
const WIDEST_UNIT = 264;

interface GridLineProps {
  rounds: Round[];
  /** What stands in the column of units. */
  lead?: ReactNode;
  className: string;
  children: (round: Round) => ReactNode;
}

/** The columns that the grid's heading and each of its units share. */
export function GridLine({ rounds, lead, className, children }: GridLineProps): ReactElement {
  return (
    <View className={`flex-row gap-1 ${className}`}>
      <View style={{ flex: GRID_WIDTHS.unit / GRID_WIDTHS.cell, maxWidth: WIDEST_UNIT }}>{lead}</View>
      {rounds.map((round) => (
        <View key={round.checkTime} className="flex-1 gap-1">
          {children(round)}
        </View>
      ))}
    </View>
  );
}
