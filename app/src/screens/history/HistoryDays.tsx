import type { Reading } from '@storelog/domain/entries/story';
import { storeDateAt, type StoreSetup } from '@storelog/domain/setup';
import { MINUTE } from '@storelog/domain/time';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/primitives/Button';
import { DayChooser } from '../../components/forms/DayChooser';
import { StorePasswordButton } from '../../components/forms/StorePasswordButton';
import { Empty } from '../../components/primitives/Empty';
import { Loading } from '../../components/primitives/Loading';
import { TabletReadingSheet } from '../../components/records/TabletReadingSheet';
import { useNow } from '../../hooks/useNow';
import { OwnKnowledgeBanner } from '../home/OwnKnowledgeBanner';
import { ClosedNote } from './ClosedNote';
import { DayList } from './DayList';
import { useHistoryDay, type LogName } from './useHistoryDay';

interface HistoryDaysProps {
  setup: StoreSetup;
  log: LogName;
}

const EMPTY_DAYS = {
  temperatures: { icon: 'thermostat', title: 'No checks on this day' },
  cleaning: { icon: 'cleaning-services', title: 'No tasks on this day' },
  visitors: { icon: 'badge', title: 'No visitors on this day' },
} as const;

const NOT_HELD = 'This day is not on the tablet';

export function HistoryDays({ setup, log }: HistoryDaysProps): ReactElement {
  const now = useNow(MINUTE);
  const today = storeDateAt(setup.store, now);
  const [date, setDate] = useState(today);
  const [opened, setOpened] = useState<Reading>();
  const { items, loading, needsPassword, retry } = useHistoryDay(setup, log, date, now);

  function inPlaceOfRows(): ReactElement {
    if (items) return <Empty {...EMPTY_DAYS[log]} />;
    if (needsPassword) {
      const detail = 'Its records are safe at head office. Enter the store’s password to see them.';
      return <Empty icon="lock" title={NOT_HELD} detail={detail} action={<StorePasswordButton />} />;
    }
    if (loading) return <Loading label="Loading this day" />;
    const detail = 'Its records are safe at head office. Connect to the internet to see them.';
    const action = <Button label="Try again" kind="plain" onPress={retry} />;
    return <Empty icon="cloud-off" title={NOT_HELD} detail={detail} action={action} />;
  }

  return (
    <>
      <DayList store={setup.store} items={items ?? []} empty={inPlaceOfRows()} onOpen={setOpened}>
        <DayChooser date={date} today={today} onChange={setDate} />
        <ClosedNote store={setup.store} date={date} />
        {items && <OwnKnowledgeBanner />}
      </DayList>
      {opened && (
        <TabletReadingSheet
          period={opened.entry.period}
          recordId={opened.entry.recordId}
          store={setup.store}
          onClosed={() => setOpened(undefined)}
        />
      )}
    </>
  );
}
