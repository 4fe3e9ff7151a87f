import { HOUR, MINUTE } from '@storelog/domain/time';

// What the store owes, worked out without the product's schedule code: a walk along the wall clock, by half hours.

const STEP = 30 * MINUTE;

/** Settings as the simulated head office saved them, oldest first and timed by the server's clock. */
export type Edits<Settings> = (Settings & { at: number })[];

export interface Plan {
  timeZone: string;
  store: Edits<{ active: boolean }>;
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
  const midnights: { instant: number; date: string }[] = [];
  for (const { instant, wall, date, time } of wallMarks(plan.timeZone, plan.store[0].at - 192 * HOUR, until)) {
    if (time === '00:00') midnights.push({ instant, date });
    if (!inForce(plan.store, instant).active) continue;
    for (const [id, edits] of plan.units) {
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
      const start = midnights.at(weekly ? -8 : -2)!;
      owed.set(`${id}_${weekly ? weekEndingAt(wall) : start.date}`, { opensAt: start.instant, closesAt: instant });
    }
  }
  return owed;
}
