import type { ReactElement } from 'react';
import { View } from 'react-native';
import { isClosedDay } from '@storelog/domain/hours';
import type { StoreSummary } from '@storelog/domain/wire/answers';
import { ListRow } from '../../../components/primitives/ListRow';
import { Pill } from '../../../components/primitives/Pill';
import { useWindowSize } from '../../../hooks/useWindowSize';
import { isSilent, lastHeardText } from './contact';

interface StoreRowProps {
  store: StoreSummary;
  now: number;
  onPress: () => void;
}

export function StoreRow({ store, now, onPress }: StoreRowProps): ReactElement {
  const { isTablet } = useWindowSize();
  const { done, missed, noReading, outOfRange, corrected, setAside } = store.today;
  return (
    <View className="pb-2">
      <ListRow
        icon={isTablet ? 'storefront' : undefined}
        title={store.name}
        detail={`${store.id} · ${lastHeardText(store, now)}`}
        onPress={onPress}
      >
        <View className="flex-row flex-wrap gap-2 pt-1">
          {!store.active && <Pill tone="muted" label="Closed" />}
          {store.active && isClosedDay(store, store.today.date) && <Pill tone="muted" label="Closed today" />}
          <Pill tone={done ? 'done' : 'muted'} label={`${done} done`} />
          {missed > 0 && <Pill tone="fault" label={`${missed} missed`} />}
          {outOfRange > 0 && <Pill tone="range" label={`${outOfRange} out of range`} />}
          {noReading > 0 && <Pill tone="muted" label={`${noReading} with no reading`} />}
          {corrected > 0 && <Pill tone="muted" label={`${corrected} corrected into range`} />}
          {setAside > 0 && <Pill tone="fault" label={`${setAside} set aside`} />}
          {isSilent(store, now) && <Pill tone="fault" icon="cloud-off" label="No contact" />}
        </View>
      </ListRow>
    </View>
  );
}
