import type { ExportName } from '@storelog/domain/wire/api';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { DateRangeFields } from '../../../components/forms/DateRangeFields';
import { Button } from '../../../components/primitives/Button';
import { IconButton } from '../../../components/primitives/IconButton';
import { ListPage } from '../../../components/primitives/ListPage';
import { ListRow } from '../../../components/primitives/ListRow';
import { Txt } from '../../../components/primitives/Txt';
import { useDateChoice } from '../../../hooks/useDateChoice';
import type { AdminScreenProps } from '../../../navigation/adminRoutes';
import { useStoresQuery } from '../../../state/office/officeApi';
import { ClockNotice } from '../ClockNotice';
import { useChainToday } from '../useChainToday';
import { useExport } from './useExport';

const FILES: { name: ExportName; title: string; holds: string }[] = [
  { name: 'checks', title: 'Checks', holds: 'One row for each check, done or missed, after any correction.' },
  { name: 'cleaning', title: 'Cleaning', holds: 'One row for each task in each day or week.' },
  { name: 'visits', title: 'Visits', holds: 'Who came and when, with no contact details or signatures.' },
  {
    name: 'entries',
    title: 'Every entry',
    holds: 'All that staff entered, as they entered it. Rechecks, extra readings and undone tasks are here.',
  },
  {
    name: 'set-aside',
    title: 'Set-aside entries',
    holds: 'Only the entries that could not be the record, such as a second reading of one check.',
  },
];

export function ExportScreen({ route }: AdminScreenProps<'Export'>): ReactElement {
  const { storeId, range } = route.params;
  const { data: stores, error } = useStoresQuery();
  const dates = useDateChoice(range ?? 'quarter', useChainToday(storeId));
  const { running, megabytes, problem, start, stop } = useExport();
  if (!stores) return <ListPage title="Export" problem={error?.message} />;

  const subtitle = storeId ? stores.find(({ id }) => id === storeId)?.name : 'All stores';
  const progress = megabytes > 0 ? `${megabytes} MB so far. Keep this screen open.` : 'Exporting…';
  return (
    <ListPage title="Export" subtitle={subtitle} problem={problem}>
      <ScrollView contentContainerClassName="gap-4 pb-8">
        <ClockNotice />
        <DateRangeFields dates={dates} />
        <Txt tone="muted">Each file opens in a spreadsheet, with times on the store’s clock, and stops at today.</Txt>
        <View className="gap-2">
          {FILES.map(({ name, title, holds }) => (
            <ListRow
              key={name}
              title={title}
              detail={running === name ? progress : holds}
              trailing={
                running === name ? (
                  <Button kind="plain" label="Stop" onPress={stop} />
                ) : (
                  <IconButton
                    icon="file-download"
                    label={`Export ${title.toLowerCase()}`}
                    disabled={dates.errors !== undefined || running !== undefined}
                    onPress={() => void start(name, { storeId, ...dates.range })}
                  />
                )
              }
            />
          ))}
        </View>
      </ScrollView>
    </ListPage>
  );
}
