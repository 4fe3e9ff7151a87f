import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { addDays } from '@storelog/domain/calendar';
import type { LoggedReading } from '@storelog/domain/entries/correction';
import type { StoreTimeline } from '@storelog/domain/setup';
import { SECOND } from '@storelog/domain/time';
import type { Filing } from '@storelog/domain/wire/log';
import type { ReactElement } from 'react';
import { useLogItems } from '../../hooks/useLogItems';
import { useNow } from '../../hooks/useNow';
import type { TabletRoutes } from '../../navigation/routes';
import { ReadingSheet } from './ReadingSheet';

interface TabletReadingSheetProps extends Pick<Filing, 'period' | 'recordId'> {
  store: StoreTimeline;
  onClosed: () => void;
}

/** A reading's sheet that follows the tablet's pages and queue, and leads to the pad for a correction. */
export function TabletReadingSheet({ period, ...sheet }: TabletReadingSheetProps): ReactElement {
  const navigation = useNavigation<NavigationProp<TabletRoutes>>();
  const items = useLogItems([-1, 0, 1].map((days) => addDays(period, days)));
  const now = useNow(5 * SECOND);

  function correct(reading: LoggedReading): void {
    sheet.onClosed();
    navigation.navigate('ReadingEntry', { correct: reading });
  }

  return <ReadingSheet {...sheet} items={items} now={now} onCorrect={correct} />;
}
