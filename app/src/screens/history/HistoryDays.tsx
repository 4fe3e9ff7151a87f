import { FlashList } from '@shopify/flash-list';
import { storeDateAt, type StoreSetup } from '@storelog/domain/setup';
import { MINUTE } from '@storelog/domain/time';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../components/primitives/Button';
import { DayChooser } from '../../components/forms/DayChooser';
import { Empty } from '../../components/primitives/Empty';
import { useNow } from '../../hooks/useNow';
import { COLOURS } from '../../theme/colours';
import { DayRow } from './DayRow';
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

export function HistoryDays({ setup, log }: HistoryDaysProps): ReactElement {
  const now = useNow(MINUTE);
  const today = storeDateAt(setup.store, now);
  const [date, setDate] = useState(today);
  const { items, loading, retry } = useHistoryDay(setup, log, date, now);

  return (
    <View className="flex-1 gap-2">
      <DayChooser date={date} today={today} onChange={setDate} />
      {items === null && loading ? (
        <ActivityIndicator
          accessibilityLabel="Loading this day"
          size="large"
          color={COLOURS.muted}
          className="flex-1"
        />
      ) : items === null ? (
        <Empty
          icon="cloud-off"
          title="This day is not on the tablet"
          detail="Its records are safe at head office. Connect to the internet to see them."
          action={<Button label="Try again" kind="plain" onPress={retry} />}
        />
      ) : items.length === 0 ? (
        <Empty {...EMPTY_DAYS[log]} />
      ) : (
        <FlashList
          key={date}
          tabIndex={0}
          data={items}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.kind}
          contentContainerStyle={{ paddingBottom: 24 }}
          renderItem={({ item }) => (
            <View className="pb-2">
              <DayRow item={item} store={setup.store} />
            </View>
          )}
        />
      )}
    </View>
  );
}
