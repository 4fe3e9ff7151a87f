import type { DateRange } from '@storelog/domain/dateSpans';
import { storeDateAt, type StoreTimeline, type Unit } from '@storelog/domain/setup';
import { rangeText } from '@storelog/domain/wording';
import { dayText } from '../../theme/format';

/** What explains a step in the band, an end to the line or another name on paper: head office's edits in these dates. */
export function unitChanges(store: StoreTimeline, { history }: Unit, { from, to }: DateRange): string[] {
  return history.flatMap((after, index) => {
    const date = storeDateAt(store, after.from);
    if (date < from || date > to) return [];
    const before = history[index - 1];
    const changes = before
      ? [
          before.name !== after.name && `renamed from “${before.name}”`,
          rangeText(before) !== rangeText(after) && `safe range set to ${rangeText(after)} (was ${rangeText(before)})`,
          before.archived !== after.archived && (after.archived ? 'archived' : 'put back in use'),
        ].filter(Boolean)
      : ['added'];
    return changes.length > 0 ? `${dayText(date)}: ${changes.join(', ')}` : [];
  });
}
