import { ATTENTION_KIND_NAMES, URGENCY_NAMES } from '@storelog/domain/attention/wording';
import { NO_READING_NAMES } from '@storelog/domain/entries/wording';
import { localDateAt, localTimeAt } from '@storelog/domain/time';
import type { AttentionItem, ItemOf } from '@storelog/domain/wire/attention';
import type { Glyph } from '../../../components/primitives/Icon';
import type { Colour } from '../../../theme/colours';
import { dayText } from '../../../theme/format';

export interface Status {
  tone: Colour;
  icon?: Glyph;
  label: string;
}

export function placeOf({ storeName, date }: AttentionItem): string {
  return `${storeName} · ${dayText(date)}`;
}

/** "Wed 28 Oct, 09:30" on the clock of the item's store. The day is left out if it is `assumedDate`. */
export function itemMoment({ timeZone }: AttentionItem, instant: number, assumedDate?: string): string {
  const date = localDateAt(timeZone, instant);
  return `${date === assumedDate ? '' : `${dayText(date)}, `}${localTimeAt(timeZone, instant)}`;
}

function unsafeStatus(item: ItemOf<'unsafe'>): Status {
  const { urgency, endedBy, readings } = item;
  if (urgency) {
    const tone = urgency === 'out_of_order' ? 'fault' : 'range';
    return { tone, icon: 'priority-high', label: `Urgent: ${URGENCY_NAMES[urgency]}` };
  }
  const outOfRange = readings.some((reading) => reading.outOfRange);
  if (!outOfRange && !readings.some(({ noReading }) => noReading))
    return { tone: 'muted', label: 'Corrected into range' };
  if (endedBy) {
    const outcome = endedBy.noReading ? NO_READING_NAMES[endedBy.noReading] : 'Safe again';
    return { tone: 'done', label: `${outcome} ${itemMoment(item, endedBy.at, item.date)}` };
  }
  return outOfRange
    ? { tone: 'range', label: 'Out of range' }
    : { tone: 'fault', label: NO_READING_NAMES.out_of_order };
}

/** How the item stands now, where that is more than its line says, and otherwise its kind. */
export function statusOf(item: AttentionItem): Status {
  if (item.kind === 'unsafe') return unsafeStatus(item);
  if (item.kind === 'missed_checks' && (item.lastHeardAt ?? 0) < item.at) {
    const label = item.lastHeardAt ? `Tablet last heard ${itemMoment(item, item.lastHeardAt)}` : 'No tablet yet';
    return { tone: 'fault', icon: 'cloud-off', label };
  }
  return { tone: item.kind === 'no_reading' ? 'muted' : 'fault', label: ATTENTION_KIND_NAMES[item.kind] };
}
