import { isOutOfRange } from '../readings';
import type { LogItem } from '../wire/log';
import type { UnitReading } from '../wire/unitReadings';
import { checkOf, countedReadingsIn, isEntry, listedCopyOf, storiesIn, type Reading, type Story } from './story';
import { checkTimeOf } from './wording';

function taken({ entry, ...standing }: Reading, story: Story): UnitReading {
  const { kind, recordId, submissionId, localDate, at, staffName, receivedAt } = entry;
  const { unitName, minC, maxC } = entry.unit!;
  const checkTime = entry.slot?.checkTime ?? checkTimeOf(entry) ?? null;
  // Nearly every story is one reading, which can stand behind nothing.
  const setAside = story.length === 1 ? entry.refusal : listedCopyOf(entry, story).setAside;
  const known = { kind, recordId, submissionId, localDate, checkTime, at, unitName, minC, maxC, staffName, setAside };
  return Object.assign(known, standing, { receivedAt });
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
  return [...storiesIn(items.filter(({ unit }) => unit?.unitId === unitId)).values()]
    .flatMap((story) => [...missIn(story), ...countedReadingsIn(story).map((reading) => taken(reading, story))])
    .sort((a, b) => a.at - b.at);
}

export function wasCorrectedIntoRange(reading: UnitReading): boolean {
  return !reading.outOfRange && reading.corrections.some(({ fromC }) => isOutOfRange(fromC, reading));
}
