import type { ExportName } from '@storelog/domain/wire/api';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { DateRangeFields } from '../../../components/forms/DateRangeFields';
import { Button } from '../../../components/primitives/Button';
import { ListPage } from '../../../components/primitives/ListPage';
import { Txt } from '../../../components/primitives/Txt';
import { useDateChoice } from '../../../hooks/useDateChoice';
import type { AdminScreenProps } from '../../../navigation/adminRoutes';
import { useStoresQuery } from '../../../state/office/officeApi';
import { ClockNotice } from '../ClockNotice';
import { useChainToday } from '../useChainToday';
import { useExport } from './useExport';

const FILES: { name: ExportName; title: string; holds: string }[] = [
  { name: 'checks', title: 'checks', holds: 'One row for each check, done or missed, after any correction.' },
  { name: 'cleaning', title: 'cleaning', holds: 'One row for each task in each day or week.' },
  { name: 'visits', title: 'visits', holds: 'Who came and when, with no contact details or signatures.' },
  {
    name: 'entries',
    title: 'every entry',
    holds: 'All that staff entered, as they entered it. Rechecks, extra readings and undone tasks are here.',
  },
  {
    name: 'set-aside',
    title: 'set-aside entries',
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
  return (
    <ListPage title="Export" subtitle={subtitle} problem={problem}>
      <ScrollView contentContainerClassName="gap-4 pb-8">
        <ClockNotice />
        <DateRangeFields dates={dates} />
        <Txt tone="muted">Each file opens in a spreadsheet, with times on the store’s clock, and stops at today.</Txt>
        {FILES.map(({ name, title, holds }) => (
          <View key={name} className="gap-1">
            <View className="flex-row gap-2">
              <Button
                kind="plain"
                className="flex-1"
                icon="file-download"
                label={`Export ${title}`}
                busy={running === name}
                disabled={dates.errors !== undefined || running !== undefined}
                onPress={() => void start(name, { storeId, ...dates.range })}
              />
              {running === name && <Button kind="plain" label="Stop" onPress={stop} />}
            </View>
            <Txt variant="small" tone="muted" className="px-4 text-center">
              {running === name && megabytes > 0 ? `${megabytes} MB so far. Keep this screen open.` : holds}
            </Txt>
          </View>
        ))}
      </ScrollView>
    </ListPage>
  );
}
