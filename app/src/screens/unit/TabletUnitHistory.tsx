import type { Focus } from '@storelog/domain/chart/picking';
import { dayText } from '@storelog/domain/dateWording';
import { storeDateAt, type Store, type Unit } from '@storelog/domain/setup';
import { MINUTE } from '@storelog/domain/time';
import type { ReactElement } from 'react';
import { StorePasswordButton } from '../../components/forms/StorePasswordButton';
import { Button } from '../../components/primitives/Button';
import { useAppSelector } from '../../hooks/useApp';
import { useChartDates } from '../../hooks/useChartDates';
import { useNow } from '../../hooks/useNow';
import { selectConnection } from '../../state/selectors';
import { selectCanSync } from '../../state/session/session';
import { Banner } from '../home/Banner';
import { OwnKnowledgeBanner } from '../home/OwnKnowledgeBanner';
import { UnitHistory } from './UnitHistory';
import { useTabletReadings } from './useTabletReadings';

interface TabletUnitHistoryProps {
  store: Store;
  unit: Unit;
  focus: Focus;
}

export function TabletUnitHistory({ store, unit, focus }: TabletUnitHistoryProps): ReactElement {
  const now = useNow(MINUTE);
  const dates = useChartDates(storeDateAt(store, now), focus.date);
  const { readings, onlyFrom, retry } = useTabletReadings(store, unit, dates.range, now);
  const { offline } = useAppSelector(selectConnection);
  const canSync = useAppSelector(selectCanSync);

  const notice = onlyFrom ? (
    <Banner
      tone="waiting"
      icon="cloud-off"
      text={`${offline ? 'Not connected. ' : ''}This tablet holds only the days from ${dayText(onlyFrom)}. Head office has the rest.`}
    >
      {canSync ? !offline && <Button label="Try again" kind="plain" onPress={retry} /> : <StorePasswordButton />}
    </Banner>
  ) : (
    <OwnKnowledgeBanner />
  );
  return <UnitHistory {...{ store, unit, dates, focus, readings, notice }} isPartial={onlyFrom !== undefined} />;
}
