import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Button } from '../../components/primitives/Button';
import { IconButton } from '../../components/primitives/IconButton';
import { ListPage } from '../../components/primitives/ListPage';
import { useAppSelector } from '../../hooks/useApp';
import { useWindowSize } from '../../hooks/useWindowSize';
import type { TabletRoutes } from '../../navigation/routes';
import { selectSetup } from '../../state/selectors';
import { HistoryDays } from './HistoryDays';

type HistoryScreenProps = NativeStackScreenProps<TabletRoutes, 'History'>;

const LOG_TITLES = { temperatures: 'Temperature history', cleaning: 'Cleaning history', visitors: 'Visitor history' };

export function HistoryScreen({ navigation, route }: HistoryScreenProps): ReactElement {
  const { log } = route.params;
  const setup = useAppSelector(selectSetup);
  const { isTablet } = useWindowSize();
  const ReportButton = isTablet ? Button : IconButton;
  const report = (
    <ReportButton
      label="Inspection report"
      icon="description"
      kind="plain"
      onPress={() => navigation.navigate('Report')}
    />
  );
  return (
    <ListPage title={LOG_TITLES[log]} wide={log === 'temperatures'} action={report}>
      {setup && <HistoryDays setup={setup} log={log} />}
    </ListPage>
  );
}
