import { groupedBy } from '../lists';
import { isOutOfRange } from '../readings';
import type { CleaningRecord, Outcome, TempCheck } from '../records';
import type { ListedEntry, LoggedEntry, LogItem } from '../wire/log';
import { slotIn } from './filing';
import { identityOf } from './verdict';

/** All that the log has about one slot or task period, in order of arrival. */
export type Story = LogItem[];

export function isEntry(item: LogItem): item is LoggedEntry {
  return item.kind !== 'missed';
}

function isUnsafe(item: LogItem): boolean {
  return item.kind === 'reading' && item.unit !== undefined && isOutOfRange(item.valueC, item.unit);
}

/** The first allowed entry to arrive, or else the missed mark. */
function standingIn(story: Story): LogItem | undefined {
  return story.find((item) => isEntry(item) && item.refusal === null) ?? story.find((item) => !isEntry(item));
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
  const slot = standing && slotIn(standing);
  if (!slot) return undefined;
  const reading = standing.kind === 'reading' ? standing : undefined;
  return Object.assign(slot, outcomeOf(standing, story), {
    valueC: reading?.valueC ?? null,
    outOfRange: isUnsafe(standing),
    correctiveAction: reading?.correctiveAction ?? null,
    staffName: reading?.staffName ?? null,
    loggedAt: reading?.at ?? null,
  });
}

export function cleaningOf(story: Story): CleaningRecord | undefined {
  const standing = standingIn(story);
  if (!standing?.task) return undefined;
  const { recordId: id, storeId, period: periodKey, task } = standing;
  const done = isEntry(standing) ? { doneBy: standing.staffName, doneAt: standing.at } : { doneBy: null, doneAt: null };
  return { id, storeId, periodKey, ...task, ...outcomeOf(standing, story), ...done };
}

export function recordOf(story: Story): TempCheck | CleaningRecord | undefined {
  return checkOf(story) ?? cleaningOf(story);
}

/** Standing behind the record comes before any other reason for being set aside. */
function listed(entry: LoggedEntry, story: Story): ListedEntry {
  const standing = standingIn(story.slice(0, story.indexOf(entry)));
  const setAside = standing && isEntry(standing) ? 'already_logged' : entry.refusal;
  return { ...entry, setAside, outOfRange: isUnsafe(entry) };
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

/** The entries among `items` that `others` lacks. */
export function entriesNotIn(items: LogItem[], others: LogItem[]): LoggedEntry[] {
  const present = new Set(others.filter(isEntry).map(identityOf));
  return items.filter(isEntry).filter((entry) => !present.has(identityOf(entry)));
}
