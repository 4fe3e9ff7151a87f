import { DIGEST_ITEMS, digestDateAt } from '@storelog/domain/attention/alerts';
import { addDays } from '@storelog/domain/calendar';
import { COUNTS, totalOf, type Counts } from '@storelog/domain/entries/counts';
import { worstOpenItems } from '../attention/list';
import { adminWithEmail, allAdmins } from '../auth/admins';
import type { Context } from '../context';
import type { Queries } from '../database/tables';
import { queueEmail, type EmailKind } from '../mail/emails';
import { digestMessage } from './digestMessage';

/** The kind of email that starts an admin's day. It is about `date.email`. */
export const DIGEST_EMAIL = 'digest';

/** After a sweep: decides the digest of each admin whose morning has come. Trouble later in the day sends none. */
export async function queueDigests(context: Context): Promise<void> {
  const { queries } = context.database;
  const now = context.now();
  const rows = await queries.selectFrom('admin_emails').select(['login', 'digest_date']).execute();
  const lastDecided = new Map(rows.map(({ login, digest_date }) => [login, digest_date]));
  const undecided = (await allAdmins(queries)).flatMap(({ email, digest, timeZone }) => {
    const date = digestDateAt(timeZone, now);
    return date && date !== lastDecided.get(email) ? { email, digest, date } : [];
  });
  if (undecided.length === 0) return;

  const { total } = await worstOpenItems(context, 1);
  await queries.transaction().execute(async (transaction) => {
    for (const { email, digest, date } of undecided) {
      await transaction
        .insertInto('admin_emails')
        .values({ login: email, digest_date: date })
        .onConflict((conflict) => conflict.column('login').doUpdateSet({ digest_date: date }))
        .execute();
      if (digest && total > 0) {
        await queueEmail(transaction, { kind: DIGEST_EMAIL, about: `${date}.${email}`, storeId: null }, now);
      }
    }
  });
}

/** After the clock ran ahead: a morning that has not come yet is still to be decided. */
export async function forgetEarlyMornings(transaction: Queries, now: number): Promise<void> {
  for (const { email, timeZone } of await allAdmins(transaction)) {
    if (digestDateAt(timeZone, now)) continue;
    await transaction.updateTable('admin_emails').set({ digest_date: null }).where('login', '=', email).execute();
  }
}

/** The counts that the summary adds up. The sweep that queued the digest has left no miss of yesterday's out of them. */
async function chainTotals(queries: Queries, date: string): Promise<Counts> {
  return totalOf(await queries.selectFrom('pages').select(COUNTS).where('period', '=', date).execute());
}

export function digestReader(about: string): string {
  return about.split('.').slice(1).join('.');
}

/** To each admin, once a day. One that could not go on its day gives way to the next. */
export const digestEmails: EmailKind = {
  name: DIGEST_EMAIL,
  // Each adds up the whole chain.
  senders: 1,
  async compose(context, { about }) {
    const [date] = about.split('.');
    const admin = await adminWithEmail(context.database.queries, digestReader(about));
    if (!admin?.digest || digestDateAt(admin.timeZone, context.now()) !== date) return null;
    const totals = await chainTotals(context.database.queries, addDays(date, -1));
    const open = await worstOpenItems(context, DIGEST_ITEMS);
    return open.total > 0 ? { to: admin.email, ...digestMessage(date, totals, open) } : null;
  },
};
