import { isNews, NEWS_FOR } from '@storelog/domain/attention/alerts';
import { readingKey } from '@storelog/domain/attention/trouble';
import type { Reading } from '@storelog/domain/entries/story';
import { isUnsafe, type Run } from '@storelog/domain/entries/unsafeRuns';
import type { Store, Unit } from '@storelog/domain/setup';
import { keptIn } from '../attention/Ledger';
import { rowsReaching } from '../attention/unitItems';
import { readUnitLogs } from '../attention/unitLogs';
import type { Context } from '../context';
import type { QueuedEmail } from '../mail/emails';

/** All that an email about an unsafe run is written from. */
export interface RunNews extends Run {
  store: Store;
  unit: Unit;
  /** The run's readings other than defrosts. There is at least one. */
  unsafe: Reading[];
  now: number;
}

/** The run that an email is about, as it stands now. Null if it has been corrected away, or is no longer news. */
export async function readRun(context: Context, { about, storeId }: QueuedEmail): Promise<RunNews | null> {
  const { queries } = context.database;
  const [unitId, runKey] = about.split('.');
  const now = context.now();
  const { store, units } = (await context.setups.current(queries, storeId!))!;
  const troubles = (await rowsReaching(queries, [unitId], now - NEWS_FOR)).flatMap((row) => {
    const { trouble } = keptIn(row);
    return trouble?.kind === 'unsafe' && Object.values(trouble.runKeys).includes(runKey) ? trouble : [];
  });
  const logs = await readUnitLogs(queries, store, new Map([[unitId, new Set(troubles.map(({ date }) => date))]]), now);
  const hasKey = ({ entry }: Reading): boolean => troubles.some(({ runKeys }) => runKeys[readingKey(entry)] === runKey);
  const run = logs.get(unitId)!.runs.find(({ readings }) => readings.some(hasKey));
  if (!run || !isNews(run.readings.at(-1)!.entry.at, now)) return null;
  return { ...run, store, unit: units.find(({ id }) => id === unitId)!, unsafe: run.readings.filter(isUnsafe), now };
}
