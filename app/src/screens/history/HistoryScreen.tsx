import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Empty } from '../../components/Empty';
import { IconButton } from '../../components/IconButton';
import { Txt } from '../../components/Txt';
import { useAppSelector } from '../../hooks/useApp';
import type { TabletRoutes } from '../../navigation/routes';
import { selectSetup } from '../../state/selectors';
import { HistoryDays } from './HistoryDays';

type HistoryScreenProps = NativeStackScreenProps<TabletRoutes, 'History'>;

const LOG_TITLES = { temperatures: 'Temperature history', cleaning: 'Cleaning history', visitors: 'Visitor history' };

export function HistoryScreen({ navigation, route }: HistoryScreenProps): ReactElement {
  const { log } = route.params;
  const setup = useAppSelector(selectSetup);
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
    >
      <View className="min-h-20 w-full max-w-list flex-row items-center gap-2 self-center px-4 py-2">
        <IconButton icon="arrow-back" label="Back" onPress={navigation.goBack} />
        <Txt variant="heading" role="heading" className="flex-1">
          {LOG_TITLES[log]}
        </Txt>
      </View>
      {setup ? (
        <HistoryDays setup={setup} log={log} />
      ) : (
        <Empty icon="cloud-download" title="Getting the store’s records" detail="This needs a connection." />
      )}
    </View>
  );
}
