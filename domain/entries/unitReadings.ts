import type { LogItem } from '../wire/log';
import type { UnitReading } from '../wire/unitReadings';
import { checkOf, countedReadingsIn, isEntry, setAsideOf, storiesIn, type Reading, type Story } from './story';
import { checkTimeOf } from './wording';

function taken(reading: Reading, story: Story): UnitReading {
  const { entry, valueC, noReading, outOfRange, correctiveAction, corrections } = reading;
  const { kind, recordId, submissionId, localDate, at, staffName, receivedAt } = entry;
  const { unitName, minC, maxC } = entry.unit!;
  return {
    kind,
    recordId,
    submissionId,
    localDate,
    checkTime: entry.slot?.checkTime ?? checkTimeOf(entry) ?? null,
    at,
    unitName,
    minC,
    maxC,
    valueC,
    noReading,
    outOfRange,
    correctiveAction,
    corrections,
    staffName,
    receivedAt,
    setAside: setAsideOf(entry, story),
  };
}

function missIn(story: Story): UnitReading[] {
  const check = story.every(isEntry) ? undefined : checkOf(story);
  if (check?.status !== 'missed') return [];
  const { id: recordId, localDate, checkTime, dueAt: at, unitName, minC, maxC, receivedAt } = check;
  const known = { recordId, localDate, checkTime, at, unitName, minC, maxC, receivedAt };
  const nothing = { valueC: null, noReading: null, outOfRange: false, correctiveAction: null, corrections: [] };
  return [{ kind: 'missed', ...known, ...nothing, submissionId: null, staffName: null, setAside: null }];
}

/** One unit's readings, as the counts have them, and its missed checks, in order of time. `items` are whole stories. */
export function unitReadingsIn(items: LogItem[], unitId: string): UnitReading[] {
  const own = items.filter(({ unit }) => unit?.unitId === unitId);
  const stories = storiesIn(own);
  const readings = countedReadingsIn(own).map((reading) => taken(reading, stories.get(reading.entry.recordId)!));
  return [...[...stories.values()].flatMap(missIn), ...readings].sort((a, b) => a.at - b.at);
}
