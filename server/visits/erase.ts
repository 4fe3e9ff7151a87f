import { recentDates } from '@storelog/domain/entries/pages';
import { storeDateAt, type Store } from '@storelog/domain/setup';
import { wasOnSiteOn, type VisitPublic } from '@storelog/domain/visits';
import { withNotesErased } from '../attention/eraseNotes';
import { logChanges, type Changed } from '../changes/logChanges';
import type { Context } from '../context';
import { blanked, spacedOut } from '../database/blanked';
import { stampPages, type PageChange } from '../database/stamps';
import { recordsOf, type Queries } from '../database/tables';
import { Refusal } from '../http/Refusal';
import { cancelEmail } from '../mail/emails';
import type { Outbox } from '../mail/Outbox';
import { visitsWithIds } from './read';
import { VISIT_EMAIL, visitRow } from './write';

const EMAIL_ERASED = { emailStatus: 'failed', emailError: 'The visitor was erased before it was sent.' } as const;

async function blankVisitors(transaction: Queries, ids: string[]): Promise<void> {
  const visitors = await transaction.selectFrom('visitors').selectAll().where('visit_id', 'in', ids).execute();
  for (const { visit_id, shown, hidden } of visitors) {
    await transaction
      .updateTable('visitors')
      .set({ shown: blanked(shown), hidden: blanked(hidden) })
      .where('visit_id', '=', visit_id)
      .execute();
  }
  const keys = await transaction.selectFrom('visitor_keys').selectAll().where('visit_id', 'in', ids).execute();
  for (const { position, words, phone } of keys) {
    await transaction
      .updateTable('visitor_keys')
      .set({ erased: 1, words: spacedOut(words), phone: spacedOut(phone) })
      .where('position', '=', position)
      .execute();
  }
}

async function markErased(transaction: Queries, visit: VisitPublic): Promise<void> {
  const isUnsent = visit.emailStatus !== 'sent';
  if (isUnsent) await cancelEmail(transaction, { kind: VISIT_EMAIL, about: visit.id });
  const { record } = visitRow({ ...visit, ...(isUnsent && EMAIL_ERASED), erased: true });
  await transaction.updateTable('visits').set({ record }).where('id', '=', visit.id).execute();
}

/** Without their units and tasks, which for many stores would hold up requests. */
async function storesById(queries: Queries, ids: string[]): Promise<Map<string, Store>> {
  const rows = await queries.selectFrom('stores').select('record').where('id', 'in', ids).execute();
  return new Map(recordsOf<Store>(rows).map((store) => [store.id, store]));
}

/** Only the days of its stay, so that erasing an old visit has no tablet fetch its recent pages again. */
function pagesShowing(visit: VisitPublic, store: Store, now: number): PageChange[] {
  const recent = recentDates(storeDateAt(store, now)).filter((date) => wasOnSiteOn(store, visit, date));
  return [visit.localDate, ...recent].map((period) => ({ storeId: store.id, period }));
}

/** The log of changes gets the store and the day, and nothing about the visitor. */
function asChange({ storeId, localDate }: VisitPublic): Changed {
  return { kind: 'visit', storeId, name: null, before: { localDate }, after: null };
}

/**
 * The one way in which visitors are erased: all of these or none, and a repeat changes nothing. The visits themselves
 * stay, which keeps their times and makes a replayed sign-in harmless. Gives those that were not erased before.
 */
export async function eraseVisitors(
  context: Context,
  outbox: Outbox,
  ids: string[],
  admin?: string,
): Promise<VisitPublic[]> {
  const { database } = context;
  const named = await visitsWithIds(database.queries, ids);
  if (named.length < new Set(ids).size) throw new Refusal('not_found', 'There is no such visit.');
  const storeIds = named.map(({ storeId }) => storeId);
  const erased = await withNotesErased(database, named, async (transaction) => {
    const now = context.now();
    const stores = await storesById(transaction, storeIds);
    const visits = (await visitsWithIds(transaction, ids)).filter((visit) => !visit.erased || visit.name);
    await blankVisitors(transaction, ids);
    for (const visit of visits) await markErased(transaction, visit);
    const pages = visits.flatMap((visit) => pagesShowing(visit, stores.get(visit.storeId)!, now));
    await stampPages(transaction, pages);
    if (admin) await logChanges(transaction, { by: admin, at: now }, visits.map(asChange));
    return visits;
  }).finally(() => ids.forEach((about) => outbox.abandon({ kind: VISIT_EMAIL, about })));
  await database.scrub();
  return erased;
}
