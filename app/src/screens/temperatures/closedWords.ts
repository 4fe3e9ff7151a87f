import { addDays } from '@storelog/domain/calendar';
import { dayText } from '@storelog/domain/dateWording';
import type { Closure } from '@storelog/domain/hours';

export const STORE_CLOSED = 'Store closed';

export function openingText({ until }: Closure, today: string): string {
  if (!until) return 'Until head office opens it';
  const { date, time } = until;
  if (date === today) return `Opens at ${time}`;
  return `Opens ${date === addDays(today, 1) ? 'tomorrow' : dayText(date)} at ${time}`;
}
