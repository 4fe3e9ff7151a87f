import { isEntry, readingsIn, type Reading } from '@storelog/domain/entries/story';
import { dueCheckOf, isRecheck, type OutOfOrder } from '@storelog/domain/entries/unitStates';
import { isUnsafe, type Recheck } from '@storelog/domain/entries/unsafeRuns';
import { groupedBy } from '@storelog/domain/lists';
import type { Slot } from '@storelog/domain/schedule';
import type { CheckLine } from '@storelog/domain/statuses';
import { counted } from '@storelog/domain/wording';
import type { ChecksToday } from '../../hooks/useTodaysChecks';
import type { DoneReading } from './DoneRow';
import type { MissedCheck } from './MissedRow';
import type { RecheckToDo } from './RecheckRow';
import type { Summary } from './RoundSummary';

export type CheckItem = { key: string } & (
  | { kind: 'recheck'; row: RecheckToDo }
  | { kind: 'summary'; summary: Summary }
  | { kind: 'due'; slot: Slot; isOutOfOrder: boolean }
  | { kind: 'outOfOrder'; row: OutOfOrder & { today: string } }
  | { kind: 'title'; title: string; aside: string }
  | { kind: 'round'; title: string }
  | { kind: 'later'; checkTime: string; unitNames: string[] }
  | { kind: 'missed'; row: MissedCheck }
  | { kind: 'done'; row: DoneReading }
);

/** Rechecks lead. A unit that is out of order comes last, unless its due check says so already. */
export function toDoItems(checks: ChecksToday, rechecks: Recheck[], outOfOrder: OutOfOrder[]): CheckItem[] {
  const { setup, today, groups, closed } = checks;
  const { due, closesAt, next, round } = groups;
  const summary: Summary = {
    closesAt,
    next,
    round,
    today,
    closed,
    hasRechecks: rechecks.length > 0,
    hasUnits: setup.units.some((unit) => !unit.archived),
  };
  return [
    ...rechecks.map((recheck): CheckItem => {
      const row = { recheck, check: dueCheckOf(recheck.unit, due), today };
      return { kind: 'recheck', key: `recheck ${recheck.unit.id}`, row };
    }),
    { kind: 'summary', key: 'summary', summary },
    ...due.map(({ slot }): CheckItem => {
      const isOutOfOrder = outOfOrder.some(({ unit }) => unit.id === slot.unitId);
      return { kind: 'due', key: slot.id, slot, isOutOfOrder };
    }),
    ...outOfOrder
      .filter(({ unit }) => !dueCheckOf(unit, due))
      .map((each): CheckItem => ({ kind: 'outOfOrder', key: each.unit.id, row: { ...each, today } })),
  ];
}

/** A row, with the title that it stands under and that title's place in the day. */
interface RoundRow {
  title: string;
  at: number;
  item: CheckItem;
}

function inRoundOf(slot: Slot, today: string, item: CheckItem): RoundRow {
  return { title: `${slot.checkTime}${slot.localDate < today ? ' yesterday' : ''}`, at: slot.dueAt, item };
}

/** The latest round first, with its units still in their usual order. */
function byRound(rows: RoundRow[]): CheckItem[] {
  return [...rows]
    .sort((a, b) => b.at - a.at)
    .flatMap(({ title, at, item }, index, sorted): CheckItem[] =>
      title === sorted[index - 1]?.title ? [item] : [{ kind: 'round', key: `${item.key} ${at}`, title }, item],
    );
}

function laterItems(lines: CheckLine[]): CheckItem[] {
  return [...groupedBy(lines, ({ slot }) => slot.checkTime)].map(([checkTime, round]) => ({
    kind: 'later',
    key: checkTime,
    checkTime,
    unitNames: round.map(({ slot }) => slot.unitName),
  }));
}

function group(title: string, items: CheckItem[], checks: number, extras = 0): CheckItem[] {
  const aside = [checks > 0 && counted(checks, 'check'), extras > 0 && `${extras} extra`].filter(Boolean).join(' · ');
  return items.length === 0 ? [] : [{ kind: 'title', key: title, title, aside }, ...items];
}

export function restItems({ today, groups: { later, missed, done }, items }: ChecksToday): CheckItem[] {
  const readings = readingsIn(items);
  const byRecord = groupedBy(readings, ({ entry }) => entry.recordId);
  const unsafeBehind = (slot: Slot, standing?: Reading): Reading | undefined =>
    byRecord.get(slot.id)?.find((reading) => reading !== standing && isUnsafe(reading));
  const unsent = items.filter(isEntry).filter(({ receivedAt }) => receivedAt === null);
  const queued = new Map(unsent.map((entry) => [entry.recordId, entry]));
  const doneItem = (reading: Reading, behind?: Reading): CheckItem => {
    const { recordId } = reading.entry;
    const row = { reading, behind, isRecheck: isRecheck(reading, readings), queued: queued.get(recordId) };
    return { kind: 'done', key: `done ${recordId}`, row };
  };

  const missedRows = missed.map(({ slot }) =>
    inRoundOf(slot, today, { kind: 'missed', key: `missed ${slot.id}`, row: { slot, behind: unsafeBehind(slot) } }),
  );
  const doneRows = done.map(({ slot, record }) => {
    const reading = byRecord.get(slot.id)!.find(({ entry }) => entry.submissionId === record!.submissionId)!;
    return inRoundOf(slot, today, doneItem(reading, unsafeBehind(slot, reading)));
  });
  const extraRows = readings
    .filter(({ entry }) => entry.kind === 'extra' && entry.localDate === today)
    .map((reading): RoundRow => ({ title: 'Extra', at: reading.entry.at, item: doneItem(reading) }));
  return [
    ...group('Later today', laterItems(later), later.length),
    ...group('Missed', byRound(missedRows), missed.length),
    ...group('Done', byRound([...doneRows, ...extraRows]), done.length, extraRows.length),
  ];
}
