import { isNews, urgentAlertWait } from '@storelog/domain/attention/alerts';
import type { RunTurn } from '@storelog/domain/attention/runTurn';
import { alertedAdmins } from '../auth/admins';
import type { Queries } from '../database/tables';
import { queueEmail, queueEmails } from '../mail/emails';

/** The kind of email that tells a store of an unsafe run. It is about `unitId.runKey`. */
export const UNSAFE_EMAIL = 'unsafe';

/** The kind that tells an admin that one is urgent. It is about `unitId.runKey.email`. */
export const URGENT_EMAIL = 'urgent';

/** Call it in the transaction that stores the turns' cause. A run that has had its emails gets no more. */
export async function queueRunAlerts(transaction: Queries, turns: RunTurn[], now: number): Promise<void> {
  for (const { turn, storeId, unitId, runKey, at } of turns) {
    if (!isNews(at, now)) continue;
    const run = `${unitId}.${runKey}`;
    if (turn === 'started') {
      await queueEmail(transaction, { kind: UNSAFE_EMAIL, about: run, storeId }, now);
    } else {
      const admins = await alertedAdmins(transaction);
      const emails = admins.map((email) => ({ kind: URGENT_EMAIL, about: `${run}.${email}`, storeId }));
      await queueEmails(transaction, emails, now, now + urgentAlertWait(at, now));
    }
  }
}
