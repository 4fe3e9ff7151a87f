import { getISOWeek } from 'date-fns/getISOWeek';
import { getISOWeekYear } from 'date-fns/getISOWeekYear';
import { memoise } from './memoise';
import { DAY } from './time';

// Dates here are `YYYY-MM-DD` strings with no zone, so they sort and compare as text.

export const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'] as const;

/** A real date. `Date.parse` alone would roll 30 February over to March. */
export function isDate(text: string): boolean {
  return /^[12]\d{3}-\d\d-\d\d$/.test(text) && !Number.isNaN(Date.parse(text)) && addDays(text, 0) === text;
}

const dateOfDayNumber = memoise((day: number) => new Date(day * DAY).toISOString().slice(0, 10));
const dayNumberOf = memoise((date: string) => Date.parse(date) / DAY);

export function addDays(date: string, days: number): string {
  return dateOfDayNumber(dayNumberOf(date) + days);
}

export function daysBetween(from: string, to: string): number {
  return dayNumberOf(to) - dayNumberOf(from);
}

/** Every date from `first` to `last`, both included. */
export function datesFrom(first: string, last: string): string[] {
  return Array.from({ length: Math.max(0, daysBetween(first, last) + 1) }, (_, days) => addDays(first, days));
}

/** 1 for Monday to 7 for Sunday. */
export const weekdayOf: (date: string) => number = memoise((date: string) => new Date(date).getUTCDay() || 7);

export function mondayOf(date: string): string {
  return addDays(date, 1 - weekdayOf(date));
}

/** Noon on that date in the device's own zone, for libraries that read a `Date`'s local fields. */
export function deviceNoon(date: string): Date {
  return new Date(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10)), 12);
}

/** The inverse of `deviceNoon`: the date that a `Date`'s local fields show. */
export function deviceDate(date: Date): string {
  return dateOfDayNumber(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY);
}

/** The ISO week, in the ISO week-year: 2027-01-01 is in `2026-W53`. */
export const weekKeyOf: (date: string) => string = memoise((date: string) => {
  const noon = deviceNoon(date);
  return `${getISOWeekYear(noon)}-W${String(getISOWeek(noon)).padStart(2, '0')}`;
});

/** The Monday of a week key, or null if there is no such week. */
export function mondayOfWeek(weekKey: string): string | null {
  const [, year, week] = /^([12]\d{3})-W(\d\d)$/.exec(weekKey) ?? [];
  if (!year) return null;
  const monday = addDays(mondayOf(`${year}-01-04`), (Number(week) - 1) * 7);
  return weekKeyOf(monday) === weekKey ? monday : null;
}
