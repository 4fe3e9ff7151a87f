import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod/v3';
import type { AttentionPage } from '@storelog/domain/wire/attention';
import { USUAL_PAGE, type AttentionQuery } from '@storelog/domain/wire/routes/attention';
import type { Context } from '../context';
import type { Queries, Tables } from '../database/tables';
import { Refusal } from '../http/Refusal';
import type { ItemRow } from './Ledger';
import { itemsWithIds, STANDING } from './read';

// These queries are answered from the index `attention_in_order`, in which open items stand apart, or `attention_by_urgency`.

type Matching = SelectQueryBuilder<Tables, 'attention', object>;
type Place = Pick<ItemRow, 'date' | 'position' | 'id'> & { isUrgent: boolean };

/** Later pages go by what was urgent when the first was read, so an item that turns meanwhile keeps its place. */
interface Cursor extends Place {
  asOf: number;
}

const cursorRule = z
  .string()
  .regex(/^\d{1,15}~[01]~[\d-]{10}~-?\d{1,16}~[\w.-]+$/)
  .transform((text): Cursor => {
    const [asOf, urgent, date, position, id] = text.split('~');
    return { asOf: Number(asOf), isUrgent: urgent === '1', date, position: Number(position), id };
  });

function cursorText({ asOf, isUrgent, date, position, id }: Cursor): string {
  return [asOf, Number(isUrgent), date, position, id].join('~');
}

function cursorIn(after: string): Cursor {
  const { data } = cursorRule.safeParse(after);
  if (!data) throw new Refusal('invalid', 'after must be the next of an earlier page', { field: 'after' });
  return data;
}

function matching(
  queries: Queries,
  { state = 'open', storeId, kind, from, to }: AttentionQuery,
  now: number,
): Matching {
  const items = queries.selectFrom('attention');
  // A partial index is used only by a query that repeats its condition.
  const inState =
    state === 'urgent'
      ? items.where(sql<boolean>`urgent_until > 0`).where(urgentAt(now))
      : items.where('state', 'in', state === 'all' ? STANDING : [state]);
  return inState
    .$if(storeId !== undefined, (query) => query.where('store_id', '=', storeId!))
    .$if(kind !== undefined, (query) => query.where('kind', '=', kind!))
    .$if(from !== undefined, (query) => query.where('date', '>=', from!))
    .$if(to !== undefined, (query) => query.where('date', '<=', to!));
}

function urgentAt(instant: number): RawBuilder<boolean> {
  return sql`(urgent_until > ${instant} and urgent_from <= ${instant})`;
}

async function totalsOf(items: Matching, now: number): Promise<Pick<AttentionPage, 'total' | 'urgent'>> {
  return items
    .select(({ fn }) => [
      fn.countAll<number>().as('total'),
      fn.countAll<number>().filterWhere(urgentAt(now)).as('urgent'),
    ])
    .executeTakeFirstOrThrow();
}

async function newestOf(
  items: Matching,
  isUrgent: boolean,
  asOf: number,
  most: number,
  after?: Place,
): Promise<Place[]> {
  if (most <= 0) return [];
  const rows = await items
    .select(['date', 'position', 'id'])
    .where(isUrgent ? urgentAt(asOf) : sql<boolean>`not ${urgentAt(asOf)}`)
    .$if(after !== undefined, (query) =>
      query.where(sql<boolean>`("date", "position", id) < (${after!.date}, ${after!.position}, ${after!.id})`),
    )
    .orderBy('date', 'desc')
    .orderBy('position', 'desc')
    .orderBy('id', 'desc')
    .limit(most)
    .execute();
  return rows.map((row) => ({ ...row, isUrgent }));
}

function itemsAt(context: Context, places: Place[]): Promise<AttentionPage['items']> {
  const ids = places.map(({ id }) => id);
  return itemsWithIds(context, ids);
}

/** Urgent first, and then newest. */
export async function attentionPage(context: Context, query: AttentionQuery): Promise<AttentionPage> {
  const { limit = USUAL_PAGE } = query;
  const cursor = query.after ? cursorIn(query.after) : undefined;
  const now = context.now();
  const asOf = cursor?.asOf ?? now;
  const items = matching(context.database.queries, query, asOf);
  const totals = await totalsOf(items, now);
  // One more than the page, to know whether another follows.
  const hasUrgent = cursor ? cursor.isUrgent : totals.urgent > 0;
  const urgent = hasUrgent ? await newestOf(items, true, asOf, limit + 1, cursor) : [];
  const others = await newestOf(items, false, asOf, limit + 1 - urgent.length, hasUrgent ? undefined : cursor);
  const places = [...urgent, ...others];
  const next = places.length > limit ? cursorText({ ...places[limit - 1], asOf }) : null;
  return { items: await itemsAt(context, places.slice(0, limit)), ...totals, next };
}

/** The urgent, then the unsafe, then the rest, and the newest first among each. */
export async function worstOpenItems(context: Context, most: number): Promise<AttentionPage> {
  const now = context.now();
  const open = matching(context.database.queries, {}, now);
  const places = await newestOf(open, true, now, most);
  places.push(...(await newestOf(open.where('kind', '=', 'unsafe'), false, now, most - places.length)));
  places.push(...(await newestOf(open.where('kind', '!=', 'unsafe'), false, now, most - places.length)));
  return { items: await itemsAt(context, places), ...(await totalsOf(open, now)), next: null };
}
