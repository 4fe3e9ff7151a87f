import { noReadingOn } from '@storelog/domain/attention/noReading';
import { GOES_ON, idOf, itemId, type UnitTrouble, type UnsafeTrouble } from '@storelog/domain/attention/trouble';
import { unsafeOn } from '@storelog/domain/attention/unsafe';
import { groupedBy } from '@storelog/domain/lists';
import type { StoreSetup } from '@storelog/domain/setup';
import { chunksOf, ROWS_AT_A_TIME } from '../database/steps';
import type { Queries } from '../database/tables';
import { keptIn, type ItemRow, type Ledger } from './Ledger';
import { readUnitLogs } from './unitLogs';

const UNIT_KINDS = ['unsafe', 'no_reading'] as const;

/** The units' items that a reading taken at this instant or later can change. */
export async function rowsReaching(queries: Queries, unitIds: string[], instant: number): Promise<ItemRow[]> {
  const rows: ItemRow[] = [];
  for (const some of chunksOf(unitIds, ROWS_AT_A_TIME)) {
    const query = queries.selectFrom('attention').selectAll().where('unit_id', 'in', some);
    rows.push(...(await query.where('until', '>=', instant).execute()));
  }
  return rows;
}

/** The dates of a unit whose items are to be worked out again. */
export interface UnitDates {
  storeId: string;
  unitId: string;
  dates: string[];
}

/** Its own, and that of the reading which ended it, which a wrong clock can put anywhere. */
export function datesOfRow(row: ItemRow): UnitDates {
  const trouble = keptIn(row).trouble as UnitTrouble;
  const endedOn = trouble.kind === 'unsafe' && trouble.endedBy ? [trouble.endedBy.localDate] : [];
  return { storeId: row.store_id, unitId: trouble.unit.unitId, dates: [row.date, ...endedOn] };
}

function idsOn(unitId: string, dates: Iterable<string>): string[] {
  return [...dates].flatMap((date) => UNIT_KINDS.map((kind) => itemId(kind, unitId, date)));
}

/** Entries can arrive by a clock that is ahead of the one that a change is made by. */
async function latestArrivals(queries: Queries, storeIds: string[]): Promise<Map<string, number>> {
  const rows = await queries
    .selectFrom('stores')
    .select(['id', 'last_arrival_at'])
    .where('id', 'in', storeIds)
    .execute();
  return new Map(rows.map(({ id, last_arrival_at }) => [id, last_arrival_at]));
}

/** Works out these units' items from the log. With any date of a run that goes on, give them all. */
export async function reworkUnits(ledger: Ledger, setups: StoreSetup[], wanted: UnitDates[]): Promise<void> {
  if (wanted.length === 0) return;
  const { transaction, occasion } = ledger;
  const byStore = groupedBy(wanted, ({ storeId }) => storeId);
  const arrivals = await latestArrivals(transaction, [...byStore.keys()]);
  await ledger.read(wanted.flatMap(({ unitId, dates }) => idsOn(unitId, dates)));
  for (const { store, units } of setups.filter((setup) => byStore.has(setup.store.id))) {
    const byUnit = groupedBy(byStore.get(store.id)!, ({ unitId }) => unitId);
    const datesByUnit = new Map([...byUnit].map(([id, all]) => [id, new Set(all.flatMap(({ dates }) => dates))]));
    const logs = await readUnitLogs(transaction, store, datesByUnit, Math.max(occasion.now, arrivals.get(store.id)!));
    for (const unit of units.filter(({ id }) => byUnit.has(id))) {
      const [dates, log] = [datesByUnit.get(unit.id)!, logs.get(unit.id)!];
      const before = [...dates].flatMap(
        (date) => ledger.troubleOf<UnsafeTrouble>(itemId('unsafe', unit.id, date)) ?? [],
      );
      const { troubles, turns } = unsafeOn(dates, unit, log, before, occasion.now);
      const found = new Map([...troubles, ...noReadingOn(dates, store, unit, log)].map((each) => [idOf(each), each]));
      for (const id of idsOn(unit.id, dates)) ledger.put(id, found.get(id) ?? null);
      ledger.turns.push(...turns);
    }
  }
}

/**
 * Works out again the items of the runs that go on in these stores, and any `others`. A unit that broke and was archived
 * has such a run for ever, so it is passed over once it has stopped being urgent.
 */
export async function reworkRuns(ledger: Ledger, setups: StoreSetup[], others: UnitDates[] = []): Promise<void> {
  const units = setups.flatMap((setup) => setup.units);
  const unitIds = units.map(({ id }) => id);
  const rows = await rowsReaching(ledger.transaction, unitIds, GOES_ON);
  ledger.hold(rows);
  const wanted = new Set([
    ...units.flatMap(({ id, archived }) => (archived ? [] : id)),
    ...rows.flatMap(({ unit_id, urgent_until }) => (urgent_until === GOES_ON ? unit_id : [])),
    ...others.map(({ unitId }) => unitId),
  ]);
  await reworkUnits(ledger, setups, [...rows.filter(({ unit_id }) => wanted.has(unit_id)).map(datesOfRow), ...others]);
}
