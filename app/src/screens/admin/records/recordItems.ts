import { checkLinesOn, dutyLines, progressOf, type CheckLine, type DutyLine } from '@storelog/domain/boards';
import { periodByKey, periodKeysShownOn } from '@storelog/domain/cleaning';
import { standingRecords } from '@storelog/domain/records';
import { slotsOn } from '@storelog/domain/schedule';
import type { StoreSetup } from '@storelog/domain/setup';
import type { VisitPublic } from '@storelog/domain/visits';
import type { DayRecords, SetAsideEntry } from '@storelog/domain/wire/answers';

export type RecordItem = { key: string } & (
  | { kind: 'title'; title: string; aside: string }
  | { kind: 'check'; line: CheckLine }
  | { kind: 'duty'; line: DutyLine }
  | { kind: 'visit'; visit: VisitPublic }
  | { kind: 'setAside'; entry: SetAsideEntry }
);

const PERIOD_TITLES = ['Daily cleaning', 'Weekly cleaning', 'The week before'];

function titled(title: string, aside: string, items: RecordItem[]): RecordItem[] {
  return items.length ? [{ kind: 'title', key: title, title, aside }, ...items] : [];
}

function doneText(lines: { status: string }[]): string {
  const { done, total } = progressOf(lines);
  return `${done} of ${total} done`;
}

/** A day as one list. Set-aside entries lead, as they are shown nowhere else. */
export function recordItems(
  { store, units, tasks }: StoreSetup,
  date: string,
  day: DayRecords & { setAside: SetAsideEntry[] },
  now: number,
): RecordItem[] {
  const checks = checkLinesOn(date, slotsOn(store, units, date), standingRecords(day.checks), now);
  const cleaning = standingRecords(day.cleaning);
  return [
    ...titled(
      'Set aside',
      String(day.setAside.length),
      day.setAside.map((entry) => ({ kind: 'setAside', key: `${entry.recordId} ${entry.sent.submissionId}`, entry })),
    ),
    ...titled(
      'Temperature checks',
      doneText(checks),
      checks.map((line) => ({ kind: 'check', key: line.slot.id, line })),
    ),
    ...periodKeysShownOn(date).flatMap((periodKey, index) => {
      const lines = dutyLines(store, tasks, periodByKey(store, periodKey), cleaning, now);
      return titled(
        PERIOD_TITLES[index],
        doneText(lines),
        lines.map((line) => ({ kind: 'duty', key: line.duty.id, line })),
      );
    }),
    ...titled(
      'Visits',
      String(day.visits.length),
      day.visits.map((visit) => ({ kind: 'visit', key: visit.id, visit })),
    ),
  ];
}
