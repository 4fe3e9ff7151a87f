import { groupedBy } from '../lists';
import { isOutOfRange } from '../readings';
import type { CleaningRecord, Outcome, TempCheck } from '../records';
import type { ListedEntry, LoggedEntry, LogItem } from '../wire/log';
import { corrected, isReading, type Corrected, type LoggedReading } from './correction';
import { identityOf } from './verdict';

/** All that the log has about one slot, task period or extra reading, in order of arrival. */
export type Story = LogItem[];

export function isEntry(item: LogItem): item is LoggedEntry {
  return item.kind !== 'missed';
}

/** These compete to be their slot's or period's record. Every other kind only adds to a story. */
function isForRecord(item: LogItem): item is LoggedEntry {
  return item.kind === 'reading' || item.kind === 'cleaning';
}

function isUndone({ submissionId }: LoggedEntry, story: Story): boolean {
  return story.some((item) => item.kind === 'undo' && item.of === submissionId && !item.refusal);
}

/** The first allowed entry to arrive that has not been undone, or else the missed mark. */
function standingIn(story: Story): LogItem | undefined {
  const first = story.find((item) => isForRecord(item) && !item.refusal && !isUndone(item, story));
  return first ?? story.find((item) => !isEntry(item));
}

export function hasRecord(story: Story): boolean {
  return standingIn(story) !== undefined;
}

function outcomeOf(standing: LogItem, story: Story): Outcome {
  const entry = isEntry(standing) ? standing : undefined;
  return {
    status: entry ? 'done' : 'missed',
    submissionId: entry?.submissionId ?? null,
    deviceId: standing.deviceId,
    wasMissed: entry !== undefined && !story.every(isEntry),
    receivedAt: standing.receivedAt,
    clockCorrectionMs: entry?.clockCorrectionMs ?? 0,
  };
}

export function checkOf(story: Story): TempCheck | undefined {
  const standing = standingIn(story);
  if (!standing?.unit || !standing.slot) return undefined;
  const { recordId: id, storeId, period: localDate } = standing;
  const { unitId, unitName, unitType, minC, maxC } = standing.unit;
  const { checkTime, dueAt, windowEndsAt } = standing.slot;
  const { status, submissionId, deviceId, wasMissed, receivedAt, clockCorrectionMs } = outcomeOf(standing, story);
  const reading = isReading(standing) ? standing : undefined;
  const taken = reading && corrected(reading, story);
  // Merged from its parts, by a spread or `Object.assign`, a check takes several times as long to make.
  return {
    id,
    storeId,
    localDate,
    unitId,
    unitName,
    unitType,
    minC,
    maxC,
    checkTime,
    dueAt,
    windowEndsAt,
    status,
    submissionId,
    deviceId,
    wasMissed,
    receivedAt,
    clockCorrectionMs,
    valueC: taken?.valueC ?? null,
    noReading: taken?.noReading ?? null,
    outOfRange: taken?.outOfRange ?? false,
    correctiveAction: taken?.correctiveAction ?? null,
    corrections: taken?.corrections ?? [],
    staffName: reading?.staffName ?? null,
    loggedAt: reading?.at ?? null,
  };
}

/** The latest word on why a task could not be done. */
export function couldNotDoIn(story: Story): Extract<LoggedEntry, { kind: 'could_not_do' }> | undefined {
  return story
    .flatMap((item) => (item.kind === 'could_not_do' && !item.refusal ? item : []))
    .sort((a, b) => a.at - b.at)
    .at(-1);
}

export function cleaningOf(story: Story): CleaningRecord | undefined {
  const standing = standingIn(story);
  if (!standing?.task) return undefined;
  const { recordId: id, storeId, period: periodKey, task } = standing;
  const done = isEntry(standing)
    ? { doneBy: standing.staffName, doneAt: standing.at, reason: null }
    : { doneBy: null, doneAt: null, reason: couldNotDoIn(story)?.reason ?? null };
  return { id, storeId, periodKey, ...task, ...outcomeOf(standing, story), ...done };
}

export function recordOf(story: Story): TempCheck | CleaningRecord | undefined {
  return checkOf(story) ?? cleaningOf(story);
}

/** Why one of a story's entries is set aside. Standing behind the record comes before any other reason. */
export function setAsideOf(entry: LoggedEntry, story: Story): ListedEntry['setAside'] {
  const standing = standingIn(story);
  const isBehind =
    isForRecord(entry) && standing && isEntry(standing) && story.indexOf(standing) < story.indexOf(entry);
  return isBehind ? 'already_logged' : entry.refusal;
}

function listed(entry: LoggedEntry, story: Story): ListedEntry {
  const valueC = 'valueC' in entry ? entry.valueC : null;
  // A spread would double the time that a day's entries take to read.
  return Object.assign({}, entry, {
    setAside: setAsideOf(entry, story),
    outOfRange: valueC !== null && entry.unit !== undefined && isOutOfRange(valueC, entry.unit),
  });
}

/** How an entry stands in a story that has it, or would stand if it came next. */
export function listedCopyOf(entry: LoggedEntry, story: Story): ListedEntry {
  const copy = story.filter(isEntry).find((other) => identityOf(other) === identityOf(entry));
  return copy ? listed(copy, story) : listed(entry, [...story, entry]);
}

// The rest take any number of a store's stories, mixed together in order of arrival.

export function storiesIn(items: LogItem[]): Map<string, Story> {
  return groupedBy(items, (item) => item.recordId);
}

function recordsIn<Kept>(items: LogItem[], recordFrom: (story: Story) => Kept | undefined): Map<string, Kept> {
  const records = new Map<string, Kept>();
  for (const [id, story] of storiesIn(items)) {
    const record = recordFrom(story);
    if (record) records.set(id, record);
  }
  return records;
}

export function checksIn(items: LogItem[]): Map<string, TempCheck> {
  return recordsIn(items, checkOf);
}

export function cleaningIn(items: LogItem[]): Map<string, CleaningRecord> {
  return recordsIn(items, cleaningOf);
}

export function entriesIn(items: LogItem[]): ListedEntry[] {
  const stories = storiesIn(items);
  return items.filter(isEntry).map((entry) => listed(entry, stories.get(entry.recordId)!));
}

/** A reading as it stands after its corrections. `entry` has what was first entered. */
export interface Reading extends Corrected {
  entry: LoggedReading;
}

/** Extra and set-aside readings too, since an unsafe reading is unsafe wherever it stands. */
export function readingsIn(items: LogItem[]): Reading[] {
  const corrections = storiesIn(items.filter(({ kind }) => kind === 'correction'));
  return items
    .filter(isReading)
    .map((entry) => ({ entry, ...corrected(entry, corrections.get(entry.recordId) ?? []) }));
}

/** The same, for counts and unsafe runs. There a correction to an unsafe value counts even if it never got its action. */
export function countedReadingsIn(items: LogItem[]): Reading[] {
  const isUnfinished = (item: LogItem): boolean => item.kind === 'correction' && item.refusal === 'note_required';
  return readingsIn(items.map((item) => (isUnfinished(item) ? { ...item, refusal: null } : item)));
}

/** The entries among `items` that `others` lacks. */
export function entriesNotIn(items: LogItem[], others: LogItem[]): LoggedEntry[] {
  const present = new Set(others.filter(isEntry).map(identityOf));
  return items.filter(isEntry).filter((entry) => !present.has(identityOf(entry)));
}
