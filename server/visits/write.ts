import { earliestTime, trueTime, type Clocks } from '@storelog/domain/clocks';
import { recentDates } from '@storelog/domain/entries/pages';
import { storeDateAt, type Store } from '@storelog/domain/setup';
import { checkedOut, newVisit, type VisitPrivate, type VisitPublic } from '@storelog/domain/visits';
import type { RestoredVisitBody, VisitBody } from '@storelog/domain/wire/visits';
import { noteVisits } from '../attention/noteVisits';
import type { Context } from '../context';
import { stampPages } from '../database/stamps';
import { withStoresLocked } from '../database/storeLock';
import { STILL_ON_SITE, type Queries, type Tables } from '../database/tables';
import { queueEmail } from '../mail/emails';
import { addKeys } from './keys';
import { storesOwnVisit } from './read';

// All that is personal is kept apart in `visitors` and `visitor_keys`, where it can be blanked without a trace.

type VisitKey = Pick<VisitPublic, 'storeId' | 'id'>;

/** The kind of email that tells a store of a visit. It is about the visit's id. */
export const VISIT_EMAIL = 'visit';

const EMAIL_LOST = { emailStatus: 'failed', emailError: 'It was lost when a backup was restored.' } as const;

export function visitRow(visit: VisitPublic): Tables['visits'] {
  return {
    id: visit.id,
    store_id: visit.storeId,
    local_date: visit.localDate,
    in_at: visit.inAt,
    out_at: visit.outAt ?? STILL_ON_SITE,
    record: JSON.stringify({ ...visit, name: '', company: '' }),
  };
}

/** A visit shows on each day of its stay, which may have been thought to last until today. */
export function stampDays(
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
    await addKeys(transaction, [{ public: visit, private: details }]);
    if (details) {
      await queueEmail(transaction, { kind: VISIT_EMAIL, about: visit.id, storeId: store.id }, visit.receivedAt!);
    }
    await stampDays(transaction, store, visit, visit.receivedAt!, visit.receivedAt!);
    if (visit.cardExpired) await noteVisits(transaction, [visit], { now: visit.receivedAt! });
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

/** The transaction must hold the store's lock, so that a check-out, an email and an erasure cannot undo one another. */
async function amendVisit(
  { setups, now }: Context,
  transaction: Queries,
  { storeId, id }: VisitKey,
  amended: (visit: VisitPublic) => VisitPublic,
): Promise<VisitPublic> {
  const before = await storesOwnVisit(transaction, storeId, id);
  const visit = amended(before);
  if (visit === before) return visit;
  const { out_at, record } = visitRow(visit);
  await transaction.updateTable('visits').set({ out_at, record }).where('id', '=', id).execute();
  const setup = await setups.current(transaction, storeId);
  await stampDays(transaction, setup!.store, visit, now(), visit.outAt === before.outAt ? undefined : now());
  return visit;
}

export async function noteEmailOutcome(
  context: Context,
  transaction: Queries,
  key: VisitKey,
  emailError: string | null,
): Promise<void> {
  const emailStatus = emailError === null ? 'sent' : 'failed';
  await amendVisit(context, transaction, key, (visit) => ({ ...visit, emailStatus, emailError }));
}

export function checkVisitorOut(
  context: Context,
  store: Store,
  id: string,
  outAt: number,
  clocks: Clocks,
): Promise<VisitPublic> {
  const { at, clockCorrectionMs } = trueTime(outAt, clocks, earliestTime(store));
  return withStoresLocked(context.database, [store.id], (transaction) =>
    amendVisit(context, transaction, { storeId: store.id, id }, (visit) =>
      visit.outAt === null ? { ...checkedOut(visit, at), outCorrectionMs: clockCorrectionMs } : visit,
    ),
  );
}
