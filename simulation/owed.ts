import { HOUR, MINUTE } from '@storelog/domain/time';

// What the store owes, worked out without the product's schedule code: a walk along the wall clock, by half hours.

const STEP = 30 * MINUTE;

/** Settings as the simulated head office saved them, oldest first and timed by the server's clock. */
type Edits<Settings> = (Settings & { at: number })[];

interface StorePlan {
  active: boolean;
  openingHours: (string[] | null)[] | null;
  closedDates: string[];
}

export interface Plan {
  timeZone: string;
  store: Edits<StorePlan>;
  units: Map<string, Edits<{ checkTimes: string[]; minC: number; maxC: number; archived: boolean }>>;
  tasks: Map<string, Edits<{ frequency: string; archived: boolean }>>;
}

export interface Window {
  opensAt: number;
  closesAt: number;
}

function inForce<Settings>(edits: Edits<Settings>, instant: number) {
  return edits.findLast(({ at }) => at < instant) ?? edits[0];
}

function hoursOf({ active, openingHours, closedDates }: StorePlan, date: string) {
  if (!active || closedDates.includes(date)) return null;
  return openingHours ? openingHours[(new Date(date).getUTCDay() + 6) % 7] : ['00:00', '24:00'];
}

/** Each half hour that the zone's clock reaches or skips, with the first instant at which it reads that or later. */
export function wallMarks(timeZone: string, from: number, to: number) {
  const format = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  const wallAt = (instant: number) => Date.parse(`${format.format(instant).replace(' ', 'T')}Z`);
  const marks = [];
  const first = Math.floor(from / STEP) * STEP;
  for (let instant = first, wall = wallAt(first); instant <= to; instant += STEP) {
    for (const reached = wallAt(instant); wall <= reached; wall += STEP) {
      const text = new Date(wall).toISOString();
      marks.push({ instant, wall, date: text.slice(0, 10), time: text.slice(11, 16) });
    }
  }
  return marks;
}

/** A week belongs to the year of its Thursday. */
function weekEndingAt(mondayWall: number) {
  const thursday = new Date(mondayWall - 96 * HOUR);
  const year = thursday.getUTCFullYear();
  const week = Math.floor((thursday.getTime() - Date.UTC(year, 0, 1)) / (168 * HOUR)) + 1;
  return `${year}-W${String(week).padStart(2, '0')}`;
}

/** When each owed slot and period opens and closes, by record id. Only those that have closed by `until`. */
export function owedBy(plan: Plan, until: number) {
  const owed = new Map<string, Window>();
  const days: { instant: number; date: string; traded: boolean }[] = [];
  for (const { instant, wall, date, time } of wallMarks(plan.timeZone, plan.store[0].at - 192 * HOUR, until)) {
    const hours = hoursOf(inForce(plan.store, instant), date);
    if (time === '00:00') {
      if (days.length > 0 && instant <= plan.store[0].at) days.at(-1)!.traded = false;
      days.push({ instant, date, traded: false });
    }
    if (time === '12:00' && days.length > 0) days.at(-1)!.traded = hours !== null;
    for (const [id, edits] of hours && hours[0] <= time && time <= hours[1] ? plan.units : []) {
      const { archived, checkTimes } = inForce(edits, instant);
      const closesAt = instant + HOUR;
      if (archived || !checkTimes.includes(time) || closesAt <= edits[0].at || closesAt > until) continue;
      owed.set(`${id}_${date}_${time.replace(':', '')}`, { opensAt: instant, closesAt });
    }
    if (time !== '00:00') continue;
    for (const [id, edits] of plan.tasks) {
      const { archived, frequency } = inForce(edits, instant);
      const weekly = frequency === 'weekly';
      if (archived || instant <= edits[0].at || (weekly && new Date(wall).getUTCDay() !== 1)) continue;
      const period = days.slice(weekly ? -8 : -2, -1);
      if (!period.some(({ traded }) => traded)) continue;
      const [start] = period;
      owed.set(`${id}_${weekly ? weekEndingAt(wall) : start.date}`, { opensAt: start.instant, closesAt: instant });
    }
  }
  return owed;
}
