import type { ChartInput } from '@storelog/domain/chart/chart';
import { firstShown, keyOf, type Focus } from '@storelog/domain/chart/picking';
import { tallyOf } from '@storelog/domain/chart/tally';
import type { UnitReading } from '@storelog/domain/wire/unitReadings';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWindowSize } from '../../hooks/useWindowSize';
import { CardFrame } from '../primitives/CardFrame';
import { Txt } from '../primitives/Txt';
import { ChartKey } from './ChartKey';
import { ChartPlot } from './ChartPlot';
import { PickedReading } from './PickedReading';
import { tallyWords } from './tallyWords';

const HEIGHTS = { short: 170, phone: 240, tablet: 300 };

interface ChartCardProps extends Omit<ChartInput, 'width' | 'height'> {
  focus: Focus;
  /** Stands in for a reading while there is none. */
  emptyText: string;
  /** Notes, under the key. */
  children: ReactNode;
}

export function ChartCard({ focus, emptyText, children, ...input }: ChartCardProps): ReactElement {
  const { store, readings } = input;
  const { isTablet, isShort } = useWindowSize();
  const [pickedKey, setPickedKey] = useState<string>();
  const pick = useCallback((reading: UnitReading) => setPickedKey(keyOf(reading)), []);
  const lines = useMemo(() => tallyWords(tallyOf(readings)), [readings]);
  const picked = (pickedKey && readings.find((each) => keyOf(each) === pickedKey)) || firstShown(readings, focus);
  return (
    <CardFrame className={`gap-2 py-4 ${isTablet ? 'px-6' : 'px-3'}`}>
      {picked ? (
        <PickedReading store={store} readings={readings} picked={picked} onPick={pick} />
      ) : (
        <View className="min-h-14 justify-center">
          <Txt variant="row">{emptyText}</Txt>
        </View>
      )}
      <ChartPlot
        {...input}
        height={HEIGHTS[isShort ? 'short' : isTablet ? 'tablet' : 'phone']}
        label={`Chart. ${lines.map(({ text }) => text).join('. ')}.`}
        picked={picked}
        onPick={pick}
      />
      {picked && <ChartKey lines={lines} />}
      {children}
    </CardFrame>
  );
}
