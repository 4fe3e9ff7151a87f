import { DAY, MINUTE } from '@storelog/domain/time';
import type { Queries } from '../database/tables';
import type { EmailKind } from './emails';

/** How long a sender that has stopped renewing its lease keeps an email from the others. */
export const LEASE = MINUTE;

const RETRY_DAYS = 7;
export const GIVEN_UP = `Given up after ${RETRY_DAYS} days.`;

export function isTooOldToTry(queuedAt: number, now: number): boolean {
  return now - queuedAt >= RETRY_DAYS * DAY;
}

export function waitAfter(earlierAttempts: number, { longestWait = 15 * MINUTE }: EmailKind): number {
  return Math.min(longestWait, MINUTE * 2 ** earlierAttempts);
}

/** After the clock ran ahead: no email waits for the future, and one that was given up before its time is tried again. */
export async function rewindEmails(transaction: Queries, now: number): Promise<void> {
  const emails = transaction.updateTable('emails');
  await emails.set({ queued_at: now }).where('queued_at', '>', now).execute();
  await emails
    .set({ due_at: now + LEASE })
    .where('due_at', '>', now + LEASE)
    .where('lease', 'is not', null)
    .execute();
  await emails
    .set({ due_at: 0 })
    .where('lease', 'is', null)
    .where((row) =>
      row('due_at', '>', now).or(row('failure', 'like', `${GIVEN_UP}%`).and('queued_at', '>', now - RETRY_DAYS * DAY)),
    )
    .execute();
}
