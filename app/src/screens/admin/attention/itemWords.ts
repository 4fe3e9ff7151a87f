import { ATTENTION_KIND_NAMES, URGENCY_NAMES } from '@storelog/domain/attention/wording';
import { dayText } from '@storelog/domain/dateWording';
import { NO_READING_NAMES } from '@storelog/domain/entries/wording';
import { localDateAt, localTimeAt } from '@storelog/domain/time';
import type { AttentionItem, AttentionKind, ItemOf } from '@storelog/domain/wire/attention';
import type { Glyph } from '../../../components/primitives/Icon';
import type { Colour } from '../../../theme/colours';

interface Status {
  tone: Colour;
  icon?: Glyph;
  label: string;
  solid?: boolean;
}

export const URGENT = { tone: 'fault', icon: 'priority-high', solid: true } as const;

export const KIND_TONES: Record<AttentionKind, Colour> = {
  unsafe: 'range',
  missed_checks: 'fault',
  missed_cleaning: 'fault',
  no_reading: 'muted',
  set_aside: 'fault',
  expired_card: 'fault',
};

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
  if (urgency) return { ...URGENT, label: `Urgent: ${URGENCY_NAMES[urgency]}` };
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
  return { tone: KIND_TONES[item.kind], label: ATTENTION_KIND_NAMES[item.kind] };
}
