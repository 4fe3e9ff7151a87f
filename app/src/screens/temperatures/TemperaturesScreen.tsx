import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { Slot } from '@storelog/domain/schedule';
import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { Empty } from '../../components/primitives/Empty';
import { useTodaysChecks } from '../../hooks/useTodaysChecks';
import { useWindowSize } from '../../hooks/useWindowSize';
import type { TabletRoutes } from '../../navigation/routes';
import { CheckList } from './CheckList';
import { dueItems, restItems } from './checkItems';
import { RoundSummary } from './RoundSummary';
import { useUnfinishedReading } from '../reading/useUnfinishedReading';

export function TemperaturesScreen(): ReactElement | null {
  const checks = useTodaysChecks();
  const { hasTwoPanes } = useWindowSize();
  const navigation = useNavigation<NavigationProp<TabletRoutes>>();
  const open = useCallback((slot: Slot): void => navigation.navigate('ReadingEntry', { slot }), [navigation]);
  useUnfinishedReading();
  if (!checks) return null;
  const { setup, groups } = checks;
  const rest = restItems(groups);
  if (setup.units.every((unit) => unit.archived) && rest.length + groups.due.length === 0) {
    return <Empty icon="kitchen" title="No units set up — ask head office" />;
  }

  const list = { store: setup.store, onOpen: open };
  return (
    <View className="w-full max-w-today flex-1 flex-row self-center">
      <CheckList
        {...list}
        header={<RoundSummary {...checks} />}
        items={hasTwoPanes ? dueItems(groups) : [...dueItems(groups), ...rest]}
      />
      {hasTwoPanes && rest.length > 0 && <CheckList {...list} items={rest} />}
    </View>
  );
}
