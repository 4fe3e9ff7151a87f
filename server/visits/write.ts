import { earliestTime, trueTime, type Clocks } from '@storelog/domain/clocks';
import { recentDates } from '@storelog/domain/entries/pages';
import { storeDateAt, type Store } from '@storelog/domain/setup';
import { checkedOut, newVisit, type VisitPrivate, type VisitPublic } from '@storelog/domain/visits';
import type { RestoredVisitBody, VisitBody } from '@storelog/domain/wire/visits';
import type { Context } from '../context';
import { stampPages } from '../database/stamps';
import { withStoresLocked } from '../database/storeLock';
import { STILL_ON_SITE, type Queries, type Tables } from '../database/tables';
import { storesOwnVisit, visitDetail } from './read';

// When rows grow, shrink or go, SQLite moves their neighbours and can leave copies behind, even with secure_delete.
// So all that is personal is kept apart in `visitors`, whose rows are only ever added, or overwritten at the same size.

const EMAIL_LOST = { emailStatus: 'failed', emailError: 'It was lost when a backup was restored.' } as const;

function visitRow(visit: VisitPublic): Tables['visits'] {
  return {
    id: visit.id,
    store_id: visit.storeId,
    local_date: visit.localDate,
    in_at: visit.inAt,
    out_at: visit.outAt ?? STILL_ON_SITE,
    record: JSON.stringify({ ...visit, name: '', company: '' }),
  };
}

/** JSON's null, padded to the size of what it replaces. */
function blanked(json: string): string {
  return 'null'.padEnd(Buffer.byteLength(json));
}

/** A visit shows on each day of its stay, which may have been thought to last until today. */
function stampDays(
  transaction: Queries,
  store: Store,
  { localDate }: VisitPublic,
  now: number,
  arrivedAt?: number,
): Promise<void> {
  const since = recentDates(storeDateAt(store, now)).filter((date) => date > localDate);
  const changes = [localDate, ...since].map((period) => ({ storeId: store.id, period }));
  return stampPages(transaction, changes, arrivedAt);
}

/** A known id changes nothing. A visit that has its private part is stored together with the promise of its email. */
function addVisit(
  { database }: Context,
  store: Store,
  visit: VisitPublic,
  details: VisitPrivate | null,
): Promise<VisitPublic> {
  const shown = JSON.stringify({ name: visit.name, company: visit.company });
  return withStoresLocked(database, [store.id], async (transaction) => {
    const { numInsertedOrUpdatedRows } = await transaction
      .insertInto('visits')
      .values(visitRow(visit))
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirstOrThrow();
    if (!numInsertedOrUpdatedRows) return storesOwnVisit(transaction, store.id, visit.id);
    await transaction
      .insertInto('visitors')
      .values({ visit_id: visit.id, shown, hidden: JSON.stringify(details) })
      .execute();
    if (details) {
      await transaction
        .insertInto('outbox')
        .values({ visit_id: visit.id, store_id: store.id, attempts: 0, due_at: 0, lease: null })
        .execute();
    }
    await stampDays(transaction, store, visit, visit.receivedAt!, visit.receivedAt!);
    return visit;
  });
}

export function signVisitorIn(context: Context, store: Store, body: VisitBody, clocks: Clocks): Promise<VisitPublic> {
  const { at: inAt, clockCorrectionMs } = trueTime(body.public.inAt, clocks, earliestTime(store));
  const arrival = { receivedAt: clocks.now, clockCorrectionMs };
  const visit = newVisit(store, { ...body.public, inAt }, body.private.cardExpiry, arrival);
  return addVisit(context, store, visit, { visitId: visit.id, ...body.private });
}

export function restoreVisit(context: Context, store: Store, body: RestoredVisitBody): Promise<VisitPublic> {
  const { cardExpired, erased, emailStatus, ...visitor } = body;
  const visit = newVisit(store, visitor, null, { receivedAt: context.now(), clockCorrectionMs: 0 });
  const email = emailStatus === 'sent' ? { emailStatus } : EMAIL_LOST;
  return addVisit(context, store, { ...visit, cardExpired, erased, ...email, restored: true }, null);
}

/** Changes a visit under its store's lock, so that a check-out, an email and an erasure cannot undo one another. */
export function amendVisit(
  { database, setups, now }: Context,
  { storeId, id }: Pick<VisitPublic, 'storeId' | 'id'>,
  amended: (visit: VisitPublic, transaction: Queries) => Promise<VisitPublic>,
): Promise<VisitPublic> {
  return withStoresLocked(database, [storeId], async (transaction, stores) => {
    const before = await storesOwnVisit(transaction, storeId, id);
    const visit = await amended(before, transaction);
    if (visit === before) return visit;
    const { out_at, record } = visitRow(visit);
    await transaction.updateTable('visits').set({ out_at, record }).where('id', '=', id).execute();
    const [{ store }] = await setups.asStamped(transaction, stores);
    await stampDays(transaction, store, visit, now(), visit.outAt === before.outAt ? undefined : now());
    return visit;
  });
}

export function checkVisitorOut(
  context: Context,
  store: Store,
  id: string,
  outAt: number,
  clocks: Clocks,
): Promise<VisitPublic> {
  const { at, clockCorrectionMs } = trueTime(outAt, clocks, earliestTime(store));
  return amendVisit(context, { storeId: store.id, id }, async (visit) =>
    visit.outAt === null ? { ...checkedOut(visit, at), outCorrectionMs: clockCorrectionMs } : visit,
  );
}

/** The visit itself stays, which keeps its times and makes a replayed sign-in harmless. */
export async function eraseVisitor(context: Context, id: string): Promise<void> {
  const detail = await visitDetail(context.database.queries, id);
  await amendVisit(context, detail.public, async (visit, transaction) => {
    const { shown, hidden } = await transaction
      .selectFrom('visitors')
      .selectAll()
      .where('visit_id', '=', id)
      .executeTakeFirstOrThrow();
    await transaction
      .updateTable('visitors')
      .set({ shown: blanked(shown), hidden: blanked(hidden) })
      .where('visit_id', '=', id)
      .execute();
    await transaction.deleteFrom('outbox').where('visit_id', '=', id).execute();
    const erased = { ...visit, erased: true };
    if (visit.emailStatus === 'sent') return erased;
    return { ...erased, emailStatus: 'failed', emailError: 'The visitor was erased before it was sent.' };
  });
  await context.database.scrub();
}
