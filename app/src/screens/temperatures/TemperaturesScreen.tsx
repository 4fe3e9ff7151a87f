import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Empty } from '../../components/primitives/Empty';
import { TabletReadingSheet } from '../../components/records/TabletReadingSheet';
import { useToasts } from '../../hooks/useToasts';
import { useWindowSize } from '../../hooks/useWindowSize';
import type { TabletRoutes } from '../../navigation/routes';
import { useUnfinishedReading } from '../reading/useUnfinishedReading';
import { CheckList, type Destination } from './CheckList';
import { UnitSheet } from './UnitSheet';
import { useTodaysItems } from './useTodaysItems';

export function TemperaturesScreen(): ReactElement | null {
  const today = useTodaysItems();
  const { hasTwoPanes } = useWindowSize();
  const navigation = useNavigation<NavigationProp<TabletRoutes>>();
  const { clear: clearToasts } = useToasts();
  const [sheet, setSheet] = useState<Destination | null>(null);
  const open = useCallback(
    (destination: Destination): void => {
      setSheet(destination.to === 'pad' ? null : destination);
      if (destination.to === 'pad') navigation.navigate('ReadingEntry', destination.purpose);
      // The last reading's toast would lie over the sheet.
      else clearToasts();
    },
    [navigation, clearToasts],
  );
  useUnfinishedReading();
  if (!today) return null;
  const { store, units, due, toDo, rest } = today;
  if (units.length + due.length + rest.length === 0) {
    return <Empty icon="kitchen" title="No units set up — ask head office" />;
  }

  const onClosed = (): void => setSheet((current) => (current === sheet ? null : current));
  return (
    <View className="w-full max-w-today flex-1 flex-row self-center">
      <CheckList store={store} onOpen={open} items={hasTwoPanes ? toDo : [...toDo, ...rest]} />
      {hasTwoPanes && rest.length > 0 && <CheckList store={store} onOpen={open} items={rest} />}
      {sheet?.to === 'story' && (
        <TabletReadingSheet key={sheet.story.recordId} {...sheet.story} store={store} onClosed={onClosed} />
      )}
      {sheet?.to === 'units' && (
        <UnitSheet
          units={units}
          due={due}
          onChoose={(unitId) => open({ to: 'pad', purpose: { unitId } })}
          onClosed={onClosed}
        />
      )}
    </View>
  );
}
