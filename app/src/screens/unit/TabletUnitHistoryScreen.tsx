import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ListPage } from '../../components/primitives/ListPage';
import { useAppSelector } from '../../hooks/useApp';
import type { TabletRoutes } from '../../navigation/routes';
import { selectSetup } from '../../state/selectors';
import { TabletUnitHistory } from './TabletUnitHistory';

export function TabletUnitHistoryScreen({ route }: NativeStackScreenProps<TabletRoutes, 'UnitHistory'>): ReactElement {
  const setup = useAppSelector(selectSetup);
  const unit = setup?.units.find(({ id }) => id === route.params.unitId);
  if (!setup || !unit) return <ListPage wide title="Unit history" problem="This store has no such unit." />;
  return <TabletUnitHistory store={setup.store} unit={unit} focus={route.params} />;
}
