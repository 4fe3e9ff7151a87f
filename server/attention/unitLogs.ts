import { UnitLog } from '@storelog/domain/attention/UnitLog';
import { runsOn } from '@storelog/domain/attention/unsafe';
import { addDays, datesFrom } from '@storelog/domain/calendar';
import { earliestTime } from '@storelog/domain/clocks';
import { OWN_STORY } from '@storelog/domain/entries/filing';
import { storeDateAt, type Store } from '@storelog/domain/setup';
import type { LogItem } from '@storelog/domain/wire/log';
import { chunksOf, ROWS_AT_A_TIME } from '../database/steps';
import { recordsOf, type Queries } from '../database/tables';

/** How far along a run each look goes. Most end within the first. */
const DAYS_AT_A_TIME = 14;

/** Some of a store's units' stories, read a few dates at a time. */
class UnitPages {
  readonly items: LogItem[] = [];
  private readonly dates = new Set<string>();
  private readonly periods = new Set<string>();

  constructor(
    private readonly queries: Queries,
    private readonly storeId: string,
    private readonly unitIds: string[],
  ) {}

  lacks(date: string): boolean {
    return !this.dates.has(date);
  }

  async read(wanted: string[]): Promise<void> {
    const unread = [...new Set(wanted)].filter((date) => this.lacks(date));
    for (const dates of chunksOf(unread, ROWS_AT_A_TIME)) {
      const ofUnits = this.queries
        .selectFrom('entries')
        .where('store_id', '=', this.storeId)
        // A slot's id starts with its unit's, and an extra reading may be of any unit.
        .where((row) => row.or([...this.unitIds, OWN_STORY].map((start) => row('record_id', 'like', `${start}%`))));
      const elsewhere = await ofUnits.select('period').distinct().where('other_date', 'in', dates).execute();
      const periods = [...dates, ...elsewhere.map(({ period }) => period)].filter((each) => !this.periods.has(each));
      for (const date of dates) this.dates.add(date);
      for (const period of periods) this.periods.add(period);
      if (periods.length === 0) continue;
      const rows = await ofUnits.select('record').where('period', 'in', periods).orderBy('arrival').execute();
      for (const item of recordsOf<LogItem>(rows)) this.items.push(item);
    }
  }
}

export function withNeighbours(date: string): string[] {
  return [addDays(date, -1), date, addDays(date, 1)];
}

/** The dates on which a reading that was taken in this span can be listed. */
function datesAround(store: Store, from: number, to: number): string[] {
  const first = storeDateAt(store, Math.max(from, earliestTime(store)));
  return datesFrom(addDays(first, -1), addDays(storeDateAt(store, to), 1));
}

/**
 * For each unit, the log that its items on its dates follow from: those dates, their neighbours, and every day of
 * their unsafe runs. So the work depends on the length of a run, and not on the unit's history.
 */
export async function readUnitLogs(
  queries: Queries,
  store: Store,
  datesByUnit: Map<string, Set<string>>,
  latest: number,
): Promise<Map<string, UnitLog>> {
  const pages = new UnitPages(queries, store.id, [...datesByUnit.keys()]);
  let wanted = [...datesByUnit.values()].flatMap((dates) => [...dates].flatMap(withNeighbours));
  for (;;) {
    await pages.read(wanted);
    const logs = new Map([...datesByUnit.keys()].map((unitId) => [unitId, new UnitLog(pages.items, unitId)]));
    wanted = [...logs]
      .flatMap(([unitId, log]) => runsOn(log, datesByUnit.get(unitId)!))
      .flatMap(({ readings, endedBy }) =>
        datesAround(store, readings[0].entry.at, endedBy?.entry.at ?? latest)
          .filter((date) => pages.lacks(date))
          .slice(0, DAYS_AT_A_TIME),
      );
    if (wanted.length === 0) return logs;
  }
}
