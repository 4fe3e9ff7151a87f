import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { addDays, isDate } from '@storelog/domain/calendar';
import { storeDateAt } from '@storelog/domain/setup';
import type { ExportName } from '@storelog/domain/wire/api';
import { exportQuery } from '@storelog/domain/wire/routes/inputs';
import { Button } from '../../../components/primitives/Button';
import { DateField } from '../../../components/forms/DateField';
import { Txt } from '../../../components/primitives/Txt';
import type { AdminScreenProps } from '../../../navigation/adminRoutes';
import { saveFile } from '../../../services/saveFile';
import { ListPage } from '../../../components/primitives/ListPage';
import { useExportFileMutation, useStoreQuery } from '../../../state/office/officeApi';
import { ClockNotice } from '../ClockNotice';
import { useServerNow } from '../useServerNow';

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

/** The longest three months, which is what an inspector asks for. */
const USUAL_DAYS = 92;

interface DateRange {
  from: string;
  to: string;
}

export function ExportScreen({ route }: AdminScreenProps<'Export'>): ReactElement {
  const { storeId } = route.params;
  const { data: store, error } = useStoreQuery({ storeId });
  const now = useServerNow();
  const [exportFile, exporting] = useExportFileMutation();
  const [picked, setPicked] = useState<Partial<DateRange>>({});
  const [problem, setProblem] = useState<string>();
  if (!store) return <ListPage title="Export" problem={error?.message} />;

  const today = storeDateAt(store, now);
  const { from = addDays(today, -USUAL_DAYS), to = today } = picked;
  const query = { storeId, from, to: isDate(to) && to > today ? today : to };
  const errors: { from?: string[]; to?: string[] } | undefined =
    isDate(from) && from > today
      ? { from: ['The first day cannot be after today'] }
      : exportQuery.safeParse(query).error?.flatten().fieldErrors;

  async function download(name: ExportName): Promise<void> {
    setProblem(undefined);
    const request = exportFile({ name, ...query });
    try {
      const csv = await request.unwrap();
      // Decoding can drop the byte order mark, and without it Excel misreads names in other scripts.
      await saveFile(`${storeId}-${name}-${from}-to-${query.to}.csv`, csv.replace(/^\ufeff?/, '\ufeff'));
    } catch (fault) {
      setProblem((fault as Error).message);
    }
    request.reset();
  }

  return (
    <ListPage title="Export" subtitle={store.name} problem={problem}>
      <ScrollView contentContainerClassName="gap-4 pb-8">
        <ClockNotice />
        <DateField
          label="From"
          value={from}
          onChange={(date) => setPicked({ from: date, to })}
          max={today}
          error={errors?.from?.[0]}
        />
        <DateField
          label="To"
          value={to}
          onChange={(date) => setPicked({ from, to: date })}
          max={today}
          error={errors?.to?.[0]}
        />
        <Txt tone="muted">Each file opens in a spreadsheet, with times on the store’s clock, and stops at today.</Txt>
        {FILES.map(({ name, title, holds }) => (
          <View key={name} className="gap-1">
            <Button
              kind="plain"
              icon="file-download"
              label={`Export ${title}`}
              busy={exporting.isLoading && exporting.originalArgs?.name === name}
              disabled={errors !== undefined || exporting.isLoading}
              onPress={() => void download(name)}
            />
            <Txt variant="small" tone="muted" className="px-4 text-center">
              {holds}
            </Txt>
          </View>
        ))}
      </ScrollView>
    </ListPage>
  );
}
