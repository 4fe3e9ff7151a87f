import { WEEKDAYS } from '@storelog/domain/calendar';
import { rangesOf } from '@storelog/domain/dateSpans';
import { dateRangeText, dayText } from '@storelog/domain/dateWording';
import { openingHoursText } from '@storelog/domain/hoursWording';
import type { Change, ChangedFields, ChangeKind } from '@storelog/domain/wire/changes';
import { counted, rangeText, UNIT_TYPE_NAMES, withMinusSign } from '@storelog/domain/wording';
import { tabletName } from '../tablets/tabletName';

type Fields = Required<ChangedFields>;

/** `was` is missing where many things had different values. */
type Phrase<Value> = (is: Value, was: Value | undefined) => string;

function fromTo<Value>(label: string, text: (value: Value) => string, unit = ''): Phrase<Value> {
  return (is, was) => `${label} ${was === undefined ? 'set to' : `${text(was)} →`} ${text(is)}${unit}`;
}

function datesText(label: string, dates: string[]): string[] {
  const ranges = rangesOf(dates).map((range) => dateRangeText(range, dayText));
  return ranges.length > 0 ? [`${label} ${ranges.join(', ')}`] : [];
}

const PHRASES: { [Name in keyof Fields]?: Phrase<Fields[Name]> } = {
  name: (is, was) => (was === undefined ? `named “${is}”` : `renamed from “${was}”`),
  type: fromTo('type', (type) => UNIT_TYPE_NAMES[type]),
  minC: fromTo<number>('lowest', withMinusSign, ' °C'),
  maxC: fromTo<number>('highest', withMinusSign, ' °C'),
  checkTimes: fromTo('check times', (times) => times.join(', ')),
  frequency: fromTo('frequency', String),
  weekday: (is, was) => (is === null ? '' : fromTo('day', (day: number) => WEEKDAYS[day - 1])(is, was ?? undefined)),
  method: () => 'method rewritten',
  archived: (is) => (is ? 'archived' : 'restored'),
  timeZone: fromTo('time zone', String),
  notifyEmail: fromTo('email', String),
  active: (is) => (is ? 'opened' : 'closed'),
  openingHours: fromTo('hours', openingHoursText),
  closedDates: (added, removed = []) =>
    [...datesText('closed on', added), ...datesText('no longer closed on', removed)].join('; '),
  alerts: (is) => `urgent alerts ${is ? 'on' : 'off'}`,
  digest: (is) => `morning digest ${is ? 'on' : 'off'}`,
};

function editText(before: ChangedFields, after: ChangedFields): string {
  const phrases = Object.entries(PHRASES) as [keyof Fields, Phrase<unknown>][];
  const texts = phrases.map(([name, phrase]) => name in after && phrase(after[name], before[name]));
  return texts.filter(Boolean).join('; ') || 'changed';
}

function addedText(kind: ChangeKind, { minC, maxC, frequency }: ChangedFields): string {
  if (kind === 'unit')
    return minC === undefined || maxC === undefined ? 'added' : `added, ${rangeText({ minC, maxC })}`;
  if (kind === 'task') return frequency ? `added, ${frequency}` : 'added';
  return `added as ${kind === 'admin' ? 'an admin' : 'a store'}`;
}

/** What was changed, such as "Dairy fridge: highest 5 → 4 °C". */
export function changeText({ kind, name, count, before, after }: Change): string {
  if (kind === 'tablet') return `${tabletName(before?.deviceId)}: signed out`;
  if (kind === 'visit') {
    const which =
      count === 1 && before?.localDate ? `A visit of ${dayText(before.localDate)}` : counted(count, 'visit');
    return `${which}: personal data erased`;
  }
  const many = counted(count, kind === 'password' ? 'store' : kind);
  const subject = name === null ? many : count === 1 ? name : `${name} (${many})`;
  if (kind === 'password') return `${subject}: new password`;
  if (!after) return `${subject}: removed as an admin`;
  if (before) return `${subject}: ${editText(before, after)}`;
  return `${subject}: ${name === null ? 'added' : addedText(kind, after)}`;
}
