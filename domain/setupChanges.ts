import type { DateRange } from './dateSpans';
import { storeDateAt, type CleaningTask, type SetupHistory, type StoreTimeline, type Unit } from './setup';
import { rangeText, UNIT_TYPE_NAMES } from './wording';

// What explains a step in a chart's band, an end to its line or another name on paper: head office's edits.

export interface SetupChange {
  at: number;
  /** Such as "renamed from “Dairy fridge”, archived". */
  text: string;
}

/** A new store's first set-up is no change. */
function changesIn<Settings extends { name: string; archived: boolean }>(
  store: StoreTimeline,
  history: SetupHistory<Settings>,
  { from, to }: DateRange,
  ownChanges: (before: Settings, after: Settings) => (string | false)[],
): SetupChange[] {
  return history.flatMap((after, index) => {
    const date = storeDateAt(store, after.from);
    if (date < from || date > to) return [];
    const before = history[index - 1];
    const changes = before
      ? [
          before.name !== after.name && `renamed from “${before.name}”`,
          ...ownChanges(before, after),
          before.archived !== after.archived && (after.archived ? 'archived' : 'put back in use'),
        ]
      : [date > storeDateAt(store, store.history[0].from) && 'added'];
    const text = changes.filter(Boolean).join(', ');
    return text ? { at: after.from, text } : [];
  });
}

export function unitChanges(store: StoreTimeline, { history }: Unit, range: DateRange): SetupChange[] {
  return changesIn(store, history, range, (before, after) => [
    before.type !== after.type && `type set to ${UNIT_TYPE_NAMES[after.type]} (was ${UNIT_TYPE_NAMES[before.type]})`,
    rangeText(before) !== rangeText(after) && `safe range set to ${rangeText(after)} (was ${rangeText(before)})`,
    // It has none at first if it started from its next slot.
    before.checkTimes.length > 0 && String(before.checkTimes) !== String(after.checkTimes) && 'check times changed',
  ]);
}

export function taskChanges(store: StoreTimeline, { history }: CleaningTask, range: DateRange): SetupChange[] {
  return changesIn(store, history, range, (before, after) => [
    before.frequency !== after.frequency && `made ${after.frequency}`,
  ]);
}
