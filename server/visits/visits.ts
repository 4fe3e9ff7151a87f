import type { SelectQueryBuilder } from 'kysely';
import { trueTime } from '@storelog/domain/acceptance';
import { storeMidnight, type Store } from '@storelog/domain/setup';
import { cardStatus, checkedOut, newVisit, type VisitPrivate, type VisitPublic } from '@storelog/domain/visits';
import type { VisitDetail } from '@storelog/domain/wire/answers';
import type { VisitBody } from '@storelog/domain/wire/visits';
import type { Context } from '../context';
import { withStoresLocked } from '../database/storeLock';
import { STILL_ON_SITE, type Queries, type Tables } from '../database/tables';
import { found } from '../http/Refusal';

// When rows grow, shrink or go, SQLite moves their neighbours and can leave copies behind, even with secure_delete.
// So all that is personal is kept apart in `visitors`, whose rows are only ever added, or overwritten at the same size.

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

function visitFrom({ record, shown }: { record: string; shown: string }): VisitPublic {
  return { ...JSON.parse(record), ...JSON.parse(shown) };
}

/** JSON's null, padded to the size of what it replaces. */
function blanked(json: string): string {
  return 'null'.padEnd(Buffer.byteLength(json));
}

type VisitsQuery = SelectQueryBuilder<Tables, 'visits' | 'visitors', { record: string; shown: string }>;

function selectVisits(queries: Queries, match: Partial<Tables['visits']>): VisitsQuery {
  return queries
    .selectFrom('visits')
    .innerJoin('visitors', 'visit_id', 'id')
    .select(['record', 'shown'])
    .where((row) => row.and(match))
    .orderBy('in_at')
    .orderBy('id');
}

async function visitsWhere(queries: Queries, match: Partial<Tables['visits']>): Promise<VisitPublic[]> {
  return (await selectVisits(queries, match).execute()).map(visitFrom);
}

/** The visits that began on a date. */
export function visitsOn(queries: Queries, storeId: string, date: string): Promise<VisitPublic[]> {
  return visitsWhere(queries, { store_id: storeId, local_date: date });
}

/** Everyone who was on site on a date, whenever they came. */
export async function visitsDuring(queries: Queries, store: Store, date: string): Promise<VisitPublic[]> {
  const rows = await selectVisits(queries, { store_id: store.id })
    .where('out_at', '>=', storeMidnight(store, date))
    .where('local_date', '<=', date)
    .execute();
  return rows.map(visitFrom);
}

export interface VisitWithCard extends VisitPublic {
  /** Null once the visitor is erased, as the card's details are gone. */
  card: ReturnType<typeof cardStatus> | null;
}

export async function visitsWithCards(queries: Queries, storeId: string, date: string): Promise<VisitWithCard[]> {
  const rows = await selectVisits(queries, { store_id: storeId, local_date: date }).select('hidden').execute();
  return rows.map((row) => {
    const visit = visitFrom(row);
    const details: VisitPrivate | null = JSON.parse(row.hidden);
    return { ...visit, card: details && cardStatus(details, visit.cardExpired) };
  });
}

export function visitsOnSite(queries: Queries, storeId: string): Promise<VisitPublic[]> {
  return visitsWhere(queries, { store_id: storeId, out_at: STILL_ON_SITE });
}

async function storesOwnVisit(queries: Queries, storeId: string, id: string): Promise<VisitPublic> {
  const visits = await visitsWhere(queries, { id, store_id: storeId });
  return found(visits.at(0), 'visit');
}

export async function visitDetail(queries: Queries, id: string): Promise<VisitDetail> {
  const visit = found(await selectVisits(queries, { id }).select('hidden').executeTakeFirst(), 'visit');
  return { public: visitFrom(visit), private: JSON.parse(visit.hidden) };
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
  const shown = JSON.stringify({ name: visit.name, company: visit.company });
  const hidden = JSON.stringify({ visitId: visit.id, ...body.private } satisfies VisitPrivate);
  return context.database.queries.transaction().execute(async (transaction) => {
    const { numInsertedOrUpdatedRows } = await transaction
      .insertInto('visits')
      .values(visitRow(visit))
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirstOrThrow();
    if (!numInsertedOrUpdatedRows) return storesOwnVisit(transaction, store.id, visit.id);
    await transaction.insertInto('visitors').values({ visit_id: visit.id, shown, hidden }).execute();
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
    const { out_at, record } = visitRow(visit);
    await transaction.updateTable('visits').set({ out_at, record }).where('id', '=', id).execute();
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
