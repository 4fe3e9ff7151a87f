import type { Context } from '../context';
import type { Queries } from '../database/tables';
import type { EmailKind } from '../mail/emails';
import { DIGEST_EMAIL, digestEmails, forgetEarlyMornings, queueDigests } from './digestEmails';
import { MISSED_EMAIL, missedEmails, queueMissedEmails } from './missedEmails';
import { unsafeEmails } from './unsafeEmails';
import { forgetFalseUrgency, urgentEmails } from './urgentEmails';

export const ALERT_EMAILS: EmailKind[] = [unsafeEmails, urgentEmails, missedEmails, digestEmails];

/** Queues the emails that follow from how things stand after a sweep. Any number of servers may do so at once. */
export async function queueSweepEmails(context: Context): Promise<void> {
  await queueMissedEmails(context);
  await queueDigests(context);
}

/** After the clock ran ahead: what has not happened yet has not had its emails. */
export async function forgetEarlyEmails(transaction: Queries, now: number): Promise<void> {
  await transaction
    .deleteFrom('emails')
    .where('kind', 'in', [MISSED_EMAIL, DIGEST_EMAIL])
    .where('queued_at', '>', now)
    .execute();
  await forgetEarlyMornings(transaction, now);
  await forgetFalseUrgency(transaction, now);
}
