import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DateRange } from '@storelog/domain/dateSpans';
import { OFFLINE_DAYS, storeDateAt } from '@storelog/domain/setup';
import { MINUTE } from '@storelog/domain/time';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StorePasswordButton } from '../../components/forms/StorePasswordButton';
import { Button } from '../../components/primitives/Button';
import { Empty } from '../../components/primitives/Empty';
import { useAppSelector } from '../../hooks/useApp';
import { useNow } from '../../hooks/useNow';
import type { TabletRoutes } from '../../navigation/routes';
import type { ApiFault } from '../../services/api';
import { selectConnection, selectSetup } from '../../state/selectors';
import { ReportPage } from './ReportPage';

const OFFLINE = `Head office makes it, and this tablet is offline. History has the last ${OFFLINE_DAYS} days. The report opens here once the connection is back.`;

export function TabletReportScreen({
  navigation,
}: NativeStackScreenProps<TabletRoutes, 'Report'>): ReactElement | null {
  const store = useAppSelector(selectSetup)?.store;
  const { offline } = useAppSelector(selectConnection);
  const now = useNow(MINUTE, 'serverNow');
  const [chosen, setChosen] = useState<DateRange>();
  if (!store) return null;

  function explain(fault: ApiFault | undefined): ReactNode {
    if (fault?.code === 'signed_out') {
      return <Empty icon="lock" title="The report needs the store’s password" action={<StorePasswordButton />} />;
    }
    const action = <Button label="Open History" icon="history" onPress={() => navigation.goBack()} />;
    return offline && <Empty icon="cloud-off" title="The report needs a connection" detail={OFFLINE} action={action} />;
  }

  return (
    <ReportPage store={store} today={storeDateAt(store, now)} chosen={chosen} onChoose={setChosen} explain={explain} />
  );
}
