import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { addDays } from '@storelog/domain/calendar';
import { storeDateAt } from '@storelog/domain/setup';
import { MINUTE } from '@storelog/domain/time';
import { exportQuery } from '@storelog/domain/wire/setup';
import { Button } from '../../../components/primitives/Button';
import { DateField } from '../../../components/forms/DateField';
import { Txt } from '../../../components/primitives/Txt';
import { useNow } from '../../../hooks/useNow';
import type { AdminScreenProps } from '../../../navigation/adminRoutes';
import { saveFile } from '../../../services/saveFile';
import { ListPage } from '../../../components/primitives/ListPage';
import { useAdminCall } from '../useAdminCall';

const FILES = { checks: 'checks', cleaning: 'cleaning', visits: 'visits', 'set-aside': 'set-aside entries' };

/** The longest three months, which is what an inspector asks for. */
const USUAL_DAYS = 92;

export function ExportScreen({ route }: AdminScreenProps<'Export'>): ReactElement {
  const { store } = route.params;
  const call = useAdminCall();
  const today = storeDateAt(store, useNow(MINUTE));
  const [from, setFrom] = useState(addDays(today, -USUAL_DAYS));
  const [to, setTo] = useState(today);
  const [fetching, setFetching] = useState<string>();
  const [problem, setProblem] = useState<string>();
  const query = exportQuery.safeParse({ storeId: store.id, from, to });
  const errors = query.error?.flatten().fieldErrors;

  async function download(log: string): Promise<void> {
    setFetching(log);
    setProblem(undefined);
    try {
      const csv = await call<string>({ url: `/admin/export/${log}.csv`, params: query.data, timeout: 2 * MINUTE });
      // Decoding can drop the byte order mark, and without it Excel misreads names in other scripts.
      await saveFile(`${store.id}-${log}-${from}-to-${to}.csv`, csv.replace(/^\ufeff?/, '\ufeff'));
    } catch (error) {
      setProblem((error as Error).message);
    }
    setFetching(undefined);
  }

  return (
    <ListPage title="Export" subtitle={store.name} problem={problem}>
      <ScrollView contentContainerClassName="gap-4 pb-8">
        <DateField label="From" value={from} onChange={setFrom} max={today} error={errors?.from?.[0]} />
        <DateField label="To" value={to} onChange={setTo} max={today} error={errors?.to?.[0]} />
        <Txt tone="muted">
          Each file opens in a spreadsheet, with times on the store’s clock. The visits file has no contact details or
          signatures. Set-aside entries are those that could not be the record, such as a second reading of one check.
        </Txt>
        {Object.entries(FILES).map(([log, contents]) => (
          <Button
            key={log}
            kind="plain"
            icon="file-download"
            label={`Export ${contents}`}
            busy={fetching === log}
            disabled={!query.success || fetching !== undefined}
            onPress={() => void download(log)}
          />
        ))}
      </ScrollView>
    </ListPage>
  );
}
