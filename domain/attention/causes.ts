import { periodByKey } from '../cleaning';
import { checkOf, cleaningOf, couldNotDoIn, entriesIn, isEntry, type Story } from '../entries/story';
import { entryText } from '../entries/wording';
import type { StoreTimeline } from '../setup';
import type { ListedTrouble } from './trouble';

/** False for nearly every story, and quick to say so. */
export function mayHaveCauses(story: Story): boolean {
  return story.some((item) => !isEntry(item) || item.refusal !== null);
}

function missIn(story: Story, store: StoreTimeline): ListedTrouble[] {
  const { id: storeId } = store;
  const check = checkOf(story);
  if (check?.status === 'missed') {
    const { id: recordId, localDate: date, unitName, dueAt: at } = check;
    return [{ kind: 'missed_checks', storeId, date, causes: [{ recordId, unitName, at }] }];
  }
  const cleaning = check ? undefined : cleaningOf(story);
  if (cleaning?.status !== 'missed') return [];
  const { id: recordId, periodKey, taskId, taskName, frequency, reason } = cleaning;
  const { lastDate: date, endsAt } = periodByKey(store, periodKey);
  const staffName = couldNotDoIn(story)?.staffName ?? null;
  const task = { taskId, taskName, frequency, recordId, reason, staffName, at: endsAt - 1 };
  return [{ kind: 'missed_cleaning', storeId, date, causes: [task] }];
}

/** A second entry for the same check or task is no trouble: two people were careful. */
function setAsideIn(story: Story): ListedTrouble[] {
  return entriesIn(story).flatMap((entry): ListedTrouble[] => {
    const { storeId, localDate: date, submissionId, recordId, at, setAside: reason } = entry;
    if (reason === null || reason === 'already_logged') return [];
    const cause = { submissionId, recordId, at, text: entryText(entry), reason };
    return [{ kind: 'set_aside', storeId, date, causes: [cause] }];
  });
}

/** What one story adds to its store's items of missed checks, missed cleaning and set-aside entries. */
export function causesIn(story: Story, store: StoreTimeline): ListedTrouble[] {
  return mayHaveCauses(story) ? [...missIn(story, store), ...setAsideIn(story)] : [];
}

type Cause = ListedTrouble['causes'][number];

/** An item's trouble once the stories of `recordIds` give `added` in place of what they gave before. */
export function withCauses(
  before: ListedTrouble | null,
  recordIds: Set<string>,
  added: ListedTrouble[],
): ListedTrouble | null {
  const others = ((before?.causes ?? []) as Cause[]).filter(({ recordId }) => !recordIds.has(recordId));
  const causes = [...others, ...added.flatMap((trouble): Cause[] => trouble.causes)].sort((a, b) => a.at - b.at);
  return causes.length > 0 ? ({ ...(before ?? added[0]), causes } as ListedTrouble) : null;
}
