import { MOST_ADDRESSES_NAMED, type MailStatus } from '@storelog/domain/wire/emails';
import type { Queries } from '../database/tables';

/** Keeps why the mail server has just failed, or null if it has just accepted an email. */
export async function noteMailServer(transaction: Queries, failure: string | null): Promise<void> {
  await transaction.updateTable('mail_server').set({ failure }).where('failure', 'is distinct from', failure).execute();
}

/** What stands between the waiting emails and their readers. It is all in the database, so every server says the same. */
export async function readMailStatus(queries: Queries): Promise<MailStatus> {
  const { failure } = await queries.selectFrom('mail_server').select('failure').executeTakeFirstOrThrow();
  const failed = await queries
    .selectFrom('emails')
    .select(({ fn }) => ['refused_address as address', fn.countAll<number>().as('count')])
    .where('due_at', 'is not', null)
    .where('failure', 'is not', null)
    .groupBy('refused_address')
    .execute();
  const addresses = failed.flatMap(({ address }) => address ?? []).sort();
  const waiting = failed.reduce((sum, { count }) => sum + count, 0);
  if (failure !== null && failed.length > addresses.length) return { state: 'failing', reason: failure, waiting };
  if (addresses.length === 0) return { state: 'working' };
  return { state: 'refusing', total: addresses.length, addresses: addresses.slice(0, MOST_ADDRESSES_NAMED) };
}
