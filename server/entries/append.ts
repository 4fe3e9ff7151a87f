import { isEntry, type Story } from '@storelog/domain/entries/story';
import { identityOf } from '@storelog/domain/entries/verdict';
import type { LogItem } from '@storelog/domain/wire/log';
import { mayBeTrouble } from '../attention/noteStories';
import type { Context } from '../context';
import { batched } from '../database/batched';
import { SetupCache } from '../database/SetupCache';
import { withStoresLocked } from '../database/storeLock';
import type { Database, Queries } from '../database/tables';
import { entriesWithIds } from './log';
import { OpenStories } from './OpenStories';

/** An unsafe reading has its unit's log read and its item worked out, and takes about this many times as long. */
const TROUBLE_WEIGHT = 5;

/** Each item, or the entry that it is a resend of. A submission is judged once, as its first answer may have been lost. */
async function firstCopiesOf(transaction: Queries, items: LogItem[]): Promise<LogItem[]> {
  const entries = items.filter(isEntry);
  const logged = await entriesWithIds(
    transaction,
    entries.map(({ submissionId }) => submissionId),
  );
  const firsts = new Map([...logged, ...entries].reverse().map((entry) => [identityOf(entry), entry]));
  return items.map((item) => (isEntry(item) ? firsts.get(identityOf(item))! : item));
}

/** Adds items to the log in one commit, and gives each one's story as it then stands. */
export function appendAll(database: Database, items: LogItem[], setups = new SetupCache()): Promise<Story[]> {
  const lastArrivalAt = items.reduce((latest, { receivedAt }) => Math.max(latest, receivedAt!), 0);
  const storeIds = items.map(({ storeId }) => storeId);
  return withStoresLocked(database, storeIds, async (transaction) => {
    const firsts = await firstCopiesOf(transaction, items);
    const stories = await OpenStories.read(transaction, firsts);
    for (const [index, item] of items.entries()) if (item === firsts[index]) stories.add(item);
    await stories.save(setups, lastArrivalAt);
    return firsts.map((first) => stories.of(first));
  });
}

/** Items that arrive together share a commit, and none is answered before it. */
export function appender({ database, setups }: Context): (item: LogItem) => Promise<Story> {
  return batched((items: LogItem[]) => appendAll(database, items, setups), {
    weightOf: (item) => (mayBeTrouble([item]) ? TROUBLE_WEIGHT : 1),
  });
}
