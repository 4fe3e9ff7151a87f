import { z } from 'zod/v3';
import { daysBetween } from '../calendar';
import { calendarDate, LIMITS } from './fields';

export function checkDateRange({ from, to }: { from?: string; to?: string }, context: z.RefinementCtx): void {
  const refuse = (message: string): void => context.addIssue({ code: 'custom', path: ['to'], message });
  if (!from || !to) return;
  if (to < from) refuse('The last day cannot be before the first');
  else if (daysBetween(from, to) >= LIMITS.rangeDays) refuse(`Choose at most ${LIMITS.rangeDays} days`);
}

export const dateRange = z.object({ from: calendarDate('From'), to: calendarDate('To') });
export const rangeQuery = dateRange.superRefine(checkDateRange);
