import { addDays } from '@storelog/domain/calendar';
import { groupedBy } from '@storelog/domain/lists';
import { HOUR, MINUTE } from '@storelog/domain/time';
import type { Unit } from './diary';
import type { Facts, Reading } from './facts';

/** What should be on head office's list. */
interface Item {
  /** Kind, store, date, and the unit or visit. */
  key: string;
  kind: string;
  storeId: string;
  date: string;
  count: number;
  urgent: boolean;
  /** An id for each piece of its trouble. A review covers those that there were at the time. */
  trouble: string[];
}

interface Cause {
  kind: string;
  date: string;
  about?: string;
  trouble: string[];
  urgent?: boolean;
}

export function keyOf(kind: string, storeId: string, date: string, about = '') {
  return [kind, storeId, date, about].join(' ').trim();
}

/** The date of the unit's urgent item, which is the one with its latest unsafe reading. */
function urgentDate(unit: Unit, readings: Reading[], now: number) {
  const lastSafe = readings.findLastIndex(({ isUnsafe, noReading }) => !isUnsafe && noReading !== 'defrost');
  const run = readings.slice(lastSafe + 1).filter(({ isUnsafe }) => isUnsafe);
  const last = run.at(-1);
  if (!last || unit.history.at(-1)!.archived) return undefined;
  const endsOutOfOrder = readings.at(-1)!.noReading === 'out_of_order';
  return last.at - run[0].at >= 15 * MINUTE || endsOutOfOrder || now - last.at >= 2 * HOUR ? last.date : undefined;
}

function unsafeCauses({ readings: all, now }: Facts, unit: Unit): Cause[] {
  const readings = all.filter((each) => each.unit === unit);
  return readings
    .filter(({ unsafeVersions }) => unsafeVersions.length > 0)
    .map(({ date, versions, unsafeVersions }) => ({
      kind: 'unsafe',
      date,
      about: unit.id,
      // A correction of the action alone is no more trouble.
      trouble: unsafeVersions
        .filter((version) => version.valueC !== versions[versions.indexOf(version) - 1]?.valueC)
        .map(({ id }) => id),
      urgent: date === urgentDate(unit, readings, now),
    }));
}

function noReadingCauses({ readings: all, checks }: Facts, unit: Unit): Cause[] {
  const readings = all.filter((each) => each.unit === unit && !each.isSetAside);
  const pairs = readings
    .slice(1)
    .map((second, index) => [readings[index], second])
    .filter((pair) => pair.every(({ noReading }) => noReading === 'defrost'))
    .filter(([first, second]) => second.date <= addDays(first.date, 1));
  const own = checks.filter((check) => check.unit === unit);
  const unusedDays = [...groupedBy(own, ({ date }) => date).values()]
    .filter((day) => unit.isCold && day.every(({ reading }) => reading?.noReading === 'not_in_use'))
    .map((day) => day.map(({ reading }) => reading!));
  return [...pairs, ...unusedDays].map((said) => ({
    kind: 'no_reading',
    date: said.at(-1)!.date,
    about: unit.id,
    trouble: said.map(({ id }) => id),
  }));
}

export function itemsOf(facts: Facts): Item[] {
  const { diary, checks, cleaning, entries } = facts;
  const causes: Cause[] = [
    ...diary.units.flatMap((unit) => [...unsafeCauses(facts, unit), ...noReadingCauses(facts, unit)]),
    ...checks
      .filter(({ isMissed }) => isMissed)
      .map(({ date, id }) => ({ kind: 'missed_checks', date, trouble: [id] })),
    ...cleaning
      .filter(({ done }) => !done)
      .map(({ lastDate, id }) => ({ kind: 'missed_cleaning', date: lastDate, trouble: [id] })),
    ...entries
      .filter(({ setAside }) => setAside && setAside !== 'already_logged')
      .map(({ date, id }) => ({ kind: 'set_aside', date, trouble: [id] })),
    ...diary.visits
      .filter(({ isExpired }) => isExpired)
      .map(({ date, id }) => ({ kind: 'expired_card', date, about: id, trouble: [id] })),
  ];
  return [...groupedBy(causes, ({ kind, date, about }) => keyOf(kind, diary.id, date, about))].map(([key, same]) => ({
    key,
    kind: same[0].kind,
    storeId: diary.id,
    date: same[0].date,
    count: same[0].kind === 'no_reading' ? new Set(same.flatMap(({ trouble }) => trouble)).size : same.length,
    urgent: same[0].urgent ?? false,
    trouble: same.flatMap(({ trouble }) => trouble),
  }));
}

interface Review {
  note: string | null;
  covered: string[];
  /** What has stood ever since. */
  unbroken: string[];
  hasStirred: boolean;
}

/** The latest review of each item. */
export class Reviews {
  private readonly latest = new Map<string, Review>();

  add({ key, trouble }: Item, note: string | null) {
    this.latest.set(key, { note, covered: trouble, unbroken: trouble, hasStirred: false });
  }

  dropNote(key: string) {
    const review = this.latest.get(key);
    if (review) review.note = null;
  }

  follow(items: Item[]) {
    for (const [key, review] of this.latest) {
      const trouble = items.find((item) => item.key === key)?.trouble ?? [];
      review.hasStirred ||= trouble.some((id) => !review.unbroken.includes(id));
      review.unbroken = review.unbroken.filter((id) => trouble.includes(id));
    }
  }

  /** Null if it must be open. The rules allow either after trouble that came and went again, or went and came back. */
  of({ key, trouble }: Item): Review | null | 'either' {
    const review = this.latest.get(key);
    if (!review || trouble.some((id) => !review.covered.includes(id))) return null;
    return review.hasStirred ? 'either' : review;
  }
}
