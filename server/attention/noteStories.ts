import { causesIn, mayHaveCauses, withCauses } from '@storelog/domain/attention/causes';
import { idOf, type ListedTrouble } from '@storelog/domain/attention/trouble';
import { countedReadingsIn, type Reading, type Story } from '@storelog/domain/entries/story';
import { wasEverUnsafe } from '@storelog/domain/entries/unsafeRuns';
import { groupedBy } from '@storelog/domain/lists';
import type { StoreSetup } from '@storelog/domain/setup';
import type { SetupCache } from '../database/SetupCache';
import type { Queries } from '../database/tables';
import { Ledger, type Occasion } from './Ledger';
import { withNeighbours } from './unitLogs';
import { datesOfRow, reworkUnits, rowsReaching, type UnitDates } from './unitItems';

interface StoryChange {
  before: Story;
  after: Story;
}

function storeIdOf({ before, after }: StoryChange): string {
  return (after[0] ?? before[0]).storeId;
}

function isNotable(reading: Reading): boolean {
  return reading.noReading !== null || wasEverUnsafe(reading);
}

/** Whether a story can be in any item. */
export function mayBeTrouble(story: Story): boolean {
  return mayHaveCauses(story) || countedReadingsIn(story).some(isNotable);
}

function earliestOf(readings: Reading[]): number {
  return readings.reduce((earliest, { entry }) => Math.min(earliest, entry.at), Infinity);
}

/** A plain safe reading matters only to an item that reaches its time, and one query finds those for the whole batch. */
async function unitDatesOf(ledger: Ledger, changes: StoryChange[]): Promise<UnitDates[]> {
  const readings = changes
    .flatMap(({ before, after }) => [...countedReadingsIn(before), ...countedReadingsIn(after)])
    .filter(({ entry }) => entry.unit);
  const byUnit = groupedBy(readings, ({ entry }) => entry.unit!.unitId);
  const rows = await rowsReaching(ledger.transaction, [...byUnit.keys()], earliestOf(readings));
  const rowsByUnit = groupedBy(rows, ({ unit_id }) => unit_id);
  ledger.hold(rows);
  return [...byUnit].flatMap(([unitId, own]) => {
    const earliest = earliestOf(own);
    const reached = (rowsByUnit.get(unitId) ?? []).filter(({ until }) => until >= earliest);
    const bearing = reached.length > 0 ? own : own.filter(isNotable);
    if (bearing.length === 0) return [];
    // Defrosts can pair across midnight.
    const dates = bearing.flatMap(({ entry }) => withNeighbours(entry.localDate));
    return [{ storeId: own[0].entry.storeId, unitId, dates }, ...reached.map(datesOfRow)];
  });
}

async function noteCauses(ledger: Ledger, setups: StoreSetup[], changes: StoryChange[]): Promise<void> {
  const byStore = groupedBy(changes, storeIdOf);
  const edits = setups.flatMap(({ store }) => {
    const own = byStore.get(store.id) ?? [];
    const recordIds = new Set(own.map(({ before, after }) => (after[0] ?? before[0]).recordId));
    const taken = own.flatMap(({ before }) => causesIn(before, store));
    const added = groupedBy(
      own.flatMap(({ after }) => causesIn(after, store)),
      idOf,
    );
    const ids = new Set([...taken.map(idOf), ...added.keys()]);
    return [...ids].map((id) => ({ id, recordIds, added: added.get(id) ?? [] }));
  });
  await ledger.read(edits.map(({ id }) => id));
  for (const { id, recordIds, added } of edits) {
    ledger.put(id, withCauses(ledger.troubleOf<ListedTrouble>(id), recordIds, added));
  }
}

async function setupsOf(queries: Queries, setups: SetupCache, storeIds: string[]): Promise<StoreSetup[]> {
  const stores = await queries
    .selectFrom('stores')
    .select(['id', 'setup_stamp'])
    .where('id', 'in', [...new Set(storeIds)])
    .execute();
  return setups.asStamped(queries, stores);
}

/** Brings the items into line with stories that have just been written, in that transaction and under its locks. */
export async function noteStories(
  transaction: Queries,
  setupCache: SetupCache,
  changes: StoryChange[],
  occasion: Occasion,
): Promise<void> {
  const ledger = new Ledger(transaction, occasion);
  const unitDates = await unitDatesOf(ledger, changes);
  const withAnyCause = changes.filter(({ before, after }) => mayHaveCauses(before) || mayHaveCauses(after));
  const storeIds = [...unitDates.map(({ storeId }) => storeId), ...withAnyCause.map(storeIdOf)];
  if (storeIds.length === 0) return;
  const setups = await setupsOf(transaction, setupCache, storeIds);
  await noteCauses(ledger, setups, withAnyCause);
  await reworkUnits(ledger, setups, unitDates);
  await ledger.save();
}
