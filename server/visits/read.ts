import { sql, type SelectQueryBuilder } from 'kysely';
import { storeMidnight, type Store } from '@storelog/domain/setup';
import { cardStatus, type VisitPrivate, type VisitPublic } from '@storelog/domain/visits';
import type { VisitDetail } from '@storelog/domain/wire/answers';
import { numbered } from '../database/numbered';
import { STILL_ON_SITE, type Queries, type Tables } from '../database/tables';
import { found } from '../http/Refusal';

function visitFrom({ record, shown }: { record: string; shown: string }): VisitPublic {
  return { ...JSON.parse(record), ...JSON.parse(shown) };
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

export async function visitsWhere(queries: Queries, match: Partial<Tables['visits']>): Promise<VisitPublic[]> {
  return (await selectVisits(queries, match).execute()).map(visitFrom);
}

/** The visits that began on a date. */
export function visitsOn(queries: Queries, storeId: string, date: string): Promise<VisitPublic[]> {
  return visitsWhere(queries, { store_id: storeId, local_date: date });
}

/** For each store and date, everyone who was on site then, whenever they came. */
export async function visitsDuring<Day extends { store: Store; period: string }>(
  queries: Queries,
  days: Day[],
): Promise<Map<Day, VisitPublic[]>> {
  const visits = new Map(days.map((day): [Day, VisitPublic[]] => [day, []]));
  if (days.length === 0) return visits;
  const wanted = numbered(days.map(({ store, period }) => [store.id, period, storeMidnight(store, period)]));
  const rows = await selectVisits(queries, {})
    .innerJoin(wanted.as('wanted'), (join) =>
      join.on(
        sql<boolean>`store_id = wanted.column2 and local_date <= wanted.column3 and out_at >= cast(wanted.column4 as bigint)`,
      ),
    )
    .select(sql<number>`wanted.column1`.as('place'))
    .execute();
  for (const row of rows) visits.get(days[row.place])!.push(visitFrom(row));
  return visits;
}

export interface VisitWithCard extends VisitPublic {
  /** Null once the visitor is erased, as the card's details are gone. */
  card: ReturnType<typeof cardStatus> | null;
}

/** The visits that began on any of these dates. */
export async function visitsWithCards(queries: Queries, storeId: string, dates: string[]): Promise<VisitWithCard[]> {
  const rows = await selectVisits(queries, { store_id: storeId })
    .where('local_date', 'in', dates)
    .select('hidden')
    .execute();
  return rows.map((row) => {
    const visit = visitFrom(row);
    const details: VisitPrivate | null = JSON.parse(row.hidden);
    return { ...visit, card: details && cardStatus(details, visit.cardExpired) };
  });
}

export function visitsOnSite(queries: Queries, storeId: string): Promise<VisitPublic[]> {
  return visitsWhere(queries, { store_id: storeId, out_at: STILL_ON_SITE });
}

export async function storesOwnVisit(queries: Queries, storeId: string, id: string): Promise<VisitPublic> {
  const visits = await visitsWhere(queries, { id, store_id: storeId });
  return found(visits.at(0), 'visit');
}

export async function visitsWithIds(queries: Queries, ids: string[]): Promise<VisitPublic[]> {
  return ids.length === 0 ? [] : (await selectVisits(queries, {}).where('id', 'in', ids).execute()).map(visitFrom);
}

export async function visitDetails(queries: Queries, ids: string[]): Promise<VisitDetail[]> {
  const rows = await selectVisits(queries, {}).where('id', 'in', ids).select('hidden').execute();
  return rows.map((row) => ({ public: visitFrom(row), private: JSON.parse(row.hidden) }));
}

export async function visitDetail(queries: Queries, id: string): Promise<VisitDetail> {
  return found((await visitDetails(queries, [id])).at(0), 'visit');
}
