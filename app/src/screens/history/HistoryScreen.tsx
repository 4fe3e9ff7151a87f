import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ListPage } from '../../components/primitives/ListPage';
import { useAppSelector } from '../../hooks/useApp';
import type { TabletRoutes } from '../../navigation/routes';
import { selectSetup } from '../../state/selectors';
import { HistoryDays } from './HistoryDays';

type HistoryScreenProps = NativeStackScreenProps<TabletRoutes, 'History'>;

const LOG_TITLES = { temperatures: 'Temperature history', cleaning: 'Cleaning history', visitors: 'Visitor history' };

export function HistoryScreen({ route }: HistoryScreenProps): ReactElement {
  const { log } = route.params;
  const setup = useAppSelector(selectSetup);
  return (
    <ListPage title={LOG_TITLES[log]} wide={log === 'temperatures'}>
      {setup && <HistoryDays setup={setup} log={log} />}
    </ListPage>
  );
}
