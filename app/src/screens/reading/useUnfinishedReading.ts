import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'react-redux';
import type { TabletRoutes } from '../../navigation/routes';
import { selectUnfinished } from '../../state/entries/readingSelectors';
import type { RootState } from '../../state/store';

/** Goes back to a reading that was waiting for its corrective action when the app stopped. */
export function useUnfinishedReading(): void {
  const navigation = useNavigation<NavigationProp<TabletRoutes>>();
  const store = useStore<RootState>();
  const resume = useEffectEvent(() => {
    const unfinished = selectUnfinished(store.getState()).at(-1);
    if (unfinished) navigation.navigate('ReadingEntry', unfinished.purpose);
  });
  useEffect(() => resume(), []);
}
