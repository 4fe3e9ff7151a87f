import { deviceNoon } from '@storelog/domain/calendar';

const SHORT = new Intl.DateTimeFormat('en-AU', { weekday: 'short', day: 'numeric', month: 'short' });
const LONG = new Intl.DateTimeFormat('en-AU', { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' });

export function dayText(date: string): string {
  return SHORT.format(deviceNoon(date)).replace(',', '');
}

export function longDayText(date: string): string {
  return LONG.format(deviceNoon(date)).replace(',', '');
}
