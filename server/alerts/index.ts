import { URGENT_EMAIL } from '../attention/queueAlerts';
import type { Context } from '../context';
import type { Queries } from '../database/tables';
import { cancelEmail, type EmailKind } from '../mail/emails';
import { DIGEST_EMAIL, digestEmails, digestReader, forgetEarlyMornings, queueDigests } from './digestEmails';
import { forgetFalseMisses, missedEmails, queueMissedEmails } from './missedEmails';
import { unsafeEmails } from './unsafeEmails';
import { forgetFalseUrgency, urgentEmails, urgentReader } from './urgentEmails';

export const ALERT_EMAILS: EmailKind[] = [unsafeEmails, urgentEmails, missedEmails, digestEmails];

/** Queues the emails that follow from how things stand after a sweep. Any number of servers may do so at once. */
export async function queueSweepEmails(context: Context): Promise<void> {
  await queueMissedEmails(context);
  await queueDigests(context);
}

const ADMIN_READERS = { [URGENT_EMAIL]: urgentReader, [DIGEST_EMAIL]: digestReader };

/** Stops every unsent email to this admin, even one that is on its way to the mail server. */
export async function cancelAdminEmails(transaction: Queries, admin: string): Promise<void> {
  for (const [kind, readerOf] of Object.entries(ADMIN_READERS)) {
    const unsent = await transaction
      .selectFrom('emails')
      .select('about')
      .where('kind', '=', kind)
      .where('due_at', 'is not', null)
      .execute();
    for (const { about } of unsent) if (readerOf(about) === admin) await cancelEmail(transaction, { kind, about });
  }
}

/** After the clock ran ahead: what has not happened yet has not had its emails. */
export async function forgetEarlyEmails(transaction: Queries, now: number): Promise<void> {
  await transaction.deleteFrom('emails').where('kind', '=', DIGEST_EMAIL).where('queued_at', '>', now).execute();
  await forgetFalseMisses(transaction, now);
  await forgetEarlyMornings(transaction, now);
  await forgetFalseUrgency(transaction, now);
}
