import { NO_READING_NAMES, SET_ASIDE_REASONS, valueText } from '../entries/wording';
import type { AttentionItem, AttentionKind, ItemOf, ItemReading, Urgency } from '../wire/attention';
import { celsiusText, counted, degreesText, visitorName } from '../wording';

export const ATTENTION_KIND_NAMES: Record<AttentionKind, string> = {
  unsafe: 'Unsafe',
  missed_checks: 'Missed checks',
  missed_cleaning: 'Missed cleaning',
  no_reading: 'No reading',
  set_aside: 'Set aside',
  expired_card: 'Expired card',
};

export const URGENCY_NAMES: Record<Urgency, string> = {
  out_of_order: 'Out of order',
  still_unsafe: 'Still unsafe',
  not_rechecked: 'Not rechecked',
};

/** A line names this many things of a kind, and counts the rest. */
const MOST_NAMED = 3;

function few(all: (string | null)[], separator = ', '): string {
  const distinct = [...new Set(all.filter(Boolean))];
  const named = distinct.slice(0, MOST_NAMED).join(separator);
  return distinct.length > MOST_NAMED ? `${named} and ${distinct.length - MOST_NAMED} more` : named;
}

type Valued = Pick<ItemReading, 'valueC' | 'noReading' | 'corrections'>;

function replacedValues({ corrections }: Valued): number[] {
  return corrections.filter(({ fromC, toC }) => fromC !== toC).map(({ fromC }) => fromC);
}

/** Every value that a reading has had: "45.0 °C corrected to 4.5 °C". */
export function readingText(reading: Valued): string {
  return [...replacedValues(reading).map(celsiusText), valueText(reading)].join(' corrected to ');
}

function isPlainValue(reading: Valued | undefined): boolean {
  return reading !== undefined && reading.valueC !== null && replacedValues(reading).length === 0;
}

/** "9.1, then 11.4 °C". Of a long series it gives the first and the last, and a repeated No reading once. */
export function readingsText(all: Valued[]): string {
  const readings = all.filter(({ noReading }, index) => !noReading || noReading !== all[index - 1]?.noReading);
  const texts = readings.map((reading, index) => {
    if (reading.noReading) return NO_READING_NAMES[reading.noReading].toLowerCase();
    const sharesDegrees = isPlainValue(reading) && isPlainValue(readings[index + 1]);
    return sharesDegrees ? degreesText(reading.valueC!) : readingText(reading);
  });
  const isLong = texts.length > MOST_NAMED + 1;
  return (isLong ? [texts[0], `${texts.length - 2} more`, texts.at(-1)] : texts).join(', then ');
}

function noReadingText({ readings }: ItemOf<'no_reading'>): string {
  const defrosts = readings.filter(({ noReading }) => noReading === 'defrost').length;
  const said = [
    defrosts > 0 && `defrosting ${defrosts} times in a row`,
    defrosts < readings.length && 'not in use at every check',
  ];
  return said.filter(Boolean).join(', and ');
}

function partsOf(item: AttentionItem): string[] {
  switch (item.kind) {
    case 'unsafe':
      return [
        `${item.unit.unitName} ${readingsText(item.readings)}`,
        few(
          item.readings.map(({ correctiveAction }) => correctiveAction),
          '; ',
        ) || SET_ASIDE_REASONS.note_required,
        few(item.readings.flatMap((reading) => [reading, ...reading.corrections]).map(({ staffName }) => staffName)),
      ];
    case 'missed_checks':
      return [
        `${counted(item.count, 'check')} missed`,
        few(item.units.flatMap(({ checkTimes }) => checkTimes).sort()),
        few(item.units.map(({ unitName }) => unitName)),
      ];
    case 'missed_cleaning':
      return [
        `${counted(item.count, 'cleaning task')} missed`,
        few(item.tasks.map(({ taskName, reason }) => (reason ? `${taskName} (${reason})` : taskName))),
        few(item.tasks.map(({ staffName }) => staffName)),
      ];
    case 'no_reading':
      return [`${item.unit.unitName} ${noReadingText(item)}`, few(item.readings.map(({ staffName }) => staffName))];
    case 'set_aside':
      return [
        `${counted(item.count, 'entry', 'entries')} set aside`,
        few(
          item.entries.map(({ text }) => text),
          '; ',
        ),
        few(item.entries.map(({ reason }) => SET_ASIDE_REASONS[reason])),
      ];
    case 'expired_card':
      return [`${visitorName(item.visit) || 'A visitor'} signed in with an expired card`, item.visit.company];
  }
}

/** An item's story in a line: "Dairy fridge 9.1, then 11.4 °C · Moved stock · Mai". */
export function itemLine(item: AttentionItem): string {
  return partsOf(item)
    .filter(Boolean)
    .join(' · ')
    .replace(/\s*\n\s*/g, ' ');
}

/** The same for an email, which names no visitor, since an erasure could not reach it. */
export function itemLineWithoutVisitor(item: AttentionItem): string {
  if (item.kind !== 'expired_card') return itemLine(item);
  return itemLine({ ...item, visit: { ...item.visit, name: '', company: '', erased: false } });
}
