import { entriesIn } from '@storelog/domain/entries/story';
import { identityOf } from '@storelog/domain/entries/verdict';
import { isException, suitsColumns, type Grid } from '@storelog/domain/grid';
import type { LogItem } from '@storelog/domain/wire/log';
import { titled, type DayItem } from './dayItems';

type EntryItem = Extract<DayItem, { kind: 'entry' }>;

function timeOf(item: DayItem): number {
  if (item.kind === 'entry') return item.entry.at;
  if (item.kind === 'missed') return item.slots[0].windowEndsAt;
  if (item.kind === 'cleaning') return item.line.taskPeriod.endsAt;
  return item.kind === 'visit' ? item.visit.inAt : 0;
}

/** A miss happens as its time runs out. */
export function inOrderOfTime(items: DayItem[]): DayItem[] {
  return [...items].sort((a, b) => timeOf(a) - timeOf(b));
}

/** Every entry, and for a reading its cell. */
export function entryItems({ units }: Grid, items: LogItem[]): EntryItem[] {
  const cells = new Map(
    units.flatMap(({ cells }) => cells).map((cell) => [cell.reading && identityOf(cell.reading.entry), cell]),
  );
  return entriesIn(items).map((entry) => {
    const key = identityOf(entry);
    return { kind: 'entry', key, entry, cell: cells.get(key) };
  });
}

/** One row for all of a round's misses, so that a lost round does not bury an unsafe reading. */
export function missedItems({ rounds }: Grid): DayItem[] {
  return rounds.flatMap(({ checkTime, lines }): DayItem[] => {
    const slots = lines.filter(({ status }) => status === 'missed').map(({ slot }) => slot);
    return slots.length === 0 ? [] : [{ kind: 'missed', key: `missed ${checkTime}`, slots }];
  });
}

function gridItems(grid: Grid, room: number): DayItem[] {
  const columns = suitsColumns(grid, room) ? grid.rounds : undefined;
  const units = grid.units.map((unit): DayItem => ({ kind: 'unit', key: `unit ${unit.unitId}`, unit, columns }));
  return columns
    ? [{ kind: 'rounds', key: 'rounds', rounds: columns }, ...units, { kind: 'gridEnd', key: 'gridEnd' }]
    : units;
}

/** A day's grid, with its exceptions under it. `room` is how many rounds fit side by side. */
export function checkItems(grid: Grid, items: LogItem[], room: number): DayItem[] {
  const exceptions = entryItems(grid, items).filter(({ entry, cell }) =>
    cell ? isException(cell) : entry.kind === 'correction' && entry.setAside,
  );
  return [...gridItems(grid, room), ...titled('Exceptions', inOrderOfTime([...exceptions, ...missedItems(grid)]))];
}
