import { trueTime } from '@storelog/domain/acceptance';
import type { Store } from '@storelog/domain/setup';
import { checkedOut, newVisit, type VisitPrivate, type VisitPublic } from '@storelog/domain/visits';
import type { VisitDetail } from '@storelog/domain/wire/answers';
import type { VisitBody } from '@storelog/domain/wire/visits';
import type { Context } from '../context';
import { withStoresLocked } from '../database/storeLock';
import { recordsOf, type Queries, type Tables } from '../database/tables';
import { found, Refusal } from '../http/Refusal';

function visitRow(visit: VisitPublic): Tables['visits'] {
  return {
    id: visit.id,
    store_id: visit.storeId,
    local_date: visit.localDate,
    in_at: visit.inAt,
    on_site: visit.outAt === null ? 1 : 0,
    record: JSON.stringify(visit),
  };
}

async function visitsWhere(queries: Queries, match: Partial<Tables['visits']>): Promise<VisitPublic[]> {
  const rows = await queries
    .selectFrom('visits')
    .select('record')
    .where((row) => row.and(match))
    .orderBy('in_at')
    .orderBy('id')
    .execute();
  return recordsOf(rows);
}

export function visitsOn(queries: Queries, storeId: string, date: string): Promise<VisitPublic[]> {
  return visitsWhere(queries, { store_id: storeId, local_date: date });
}

export function visitsOnSite(queries: Queries, storeId: string): Promise<VisitPublic[]> {
  return visitsWhere(queries, { store_id: storeId, on_site: 1 });
}

async function storesOwnVisit(queries: Queries, storeId: string, id: string): Promise<VisitPublic> {
  const visits = await visitsWhere(queries, { id, store_id: storeId });
  return found(visits.at(0), 'visit');
}

export async function visitDetail(queries: Queries, id: string): Promise<VisitDetail> {
  const row = await queries
    .selectFrom('visits')
    .leftJoin('visit_details', 'visit_id', 'id')
    .select(['visits.record as shown', 'visit_details.record as hidden'])
    .where('id', '=', id)
    .executeTakeFirst();
  const { shown, hidden } = found(row, 'visit');
  return { public: JSON.parse(shown), private: hidden === null ? null : JSON.parse(hidden) };
}

/** Stores a visit together with the promise of its email. A known id changes nothing. */
export function signVisitorIn(
  context: Context,
  store: Store,
  body: VisitBody,
  deviceTime: number | null,
): Promise<VisitPublic> {
  const now = context.now();
  const { at: inAt, clockCorrectionMs } = trueTime(body.public.inAt, deviceTime, now);
  const visit = newVisit(store, { ...body.public, inAt }, body.private.cardExpiry, {
    receivedAt: now,
    clockCorrectionMs,
  });
  const details: VisitPrivate = { visitId: visit.id, ...body.private };
  return context.database.queries.transaction().execute(async (transaction) => {
    const { numInsertedOrUpdatedRows } = await transaction
      .insertInto('visits')
      .values(visitRow(visit))
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirstOrThrow();
    if (!numInsertedOrUpdatedRows) return storesOwnVisit(transaction, store.id, visit.id);
    await transaction
      .insertInto('visit_details')
      .values({ visit_id: visit.id, record: JSON.stringify(details) })
      .execute();
    await transaction
      .insertInto('outbox')
      .values({ visit_id: visit.id, store_id: store.id, attempts: 0, due_at: 0, lease: null })
      .execute();
    return visit;
  });
}

/** Changes a visit under its store's lock, so that a check-out, an email and an erasure cannot undo one another. */
export function amendVisit(
  { database }: Context,
  { storeId, id }: Pick<VisitPublic, 'storeId' | 'id'>,
  amended: (visit: VisitPublic, transaction: Queries) => Promise<VisitPublic>,
): Promise<VisitPublic> {
  return withStoresLocked(database, [storeId], async (transaction) => {
    const visit = await amended(await storesOwnVisit(transaction, storeId, id), transaction);
    const { on_site, record } = visitRow(visit);
    await transaction.updateTable('visits').set({ on_site, record }).where('id', '=', id).execute();
    return visit;
  });
}

export function checkVisitorOut(
  context: Context,
  which: Pick<VisitPublic, 'storeId' | 'id'>,
  outAt: number,
  deviceTime: number | null,
): Promise<VisitPublic> {
  const { at, clockCorrectionMs } = trueTime(outAt, deviceTime, context.now());
  return amendVisit(context, which, async (visit) =>
    visit.outAt === null ? { ...checkedOut(visit, at), outCorrectionMs: clockCorrectionMs } : visit,
  );
}

/** The visit itself stays, which keeps its times and makes a replayed sign-in harmless. */
export async function eraseVisitor(context: Context, id: string): Promise<void> {
  const detail = await visitDetail(context.database.queries, id);
  await amendVisit(context, detail.public, async (visit, transaction) => {
    await transaction.deleteFrom('visit_details').where('visit_id', '=', id).execute();
    await transaction.deleteFrom('outbox').where('visit_id', '=', id).execute();
    const erased = { ...visit, name: '', company: '', erased: true };
    if (visit.emailStatus === 'sent') return erased;
    return { ...erased, emailStatus: 'failed', emailError: 'The visitor was erased before it was sent.' };
  });
  if (await context.database.scrub()) return;
  throw new Refusal('unavailable', 'The visitor is erased, but a backup is running. Erase again when it has finished.');
}
