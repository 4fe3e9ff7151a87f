import { sql, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';
import { SECOND } from '@storelog/domain/time';
import { searchTerms, type SearchTerm } from '@storelog/domain/visitorSearch';
import { MOST_VISITS_FOUND, type FoundVisit } from '@storelog/domain/wire/visitorSearch';
import type { Database, Tables } from '../database/tables';
import { Refusal } from '../http/Refusal';
import { keyPastVisits, keyStretches } from './keys';
import { visitsWithIds } from './read';

const LONGEST_WAIT_FOR_KEYS = 5 * SECOND;

function holds(column: 'words' | 'phone', piece: string): Expression<SqlBool> {
  return sql`${sql.ref(column)} like ${`%${piece.replace(/[%_!]/g, '!$&')}%`} escape '!'`;
}

function fits(key: ExpressionBuilder<Tables, 'visitor_keys'>, { spellings, phone }: SearchTerm): Expression<SqlBool> {
  const byWords = spellings.map((pieces) => key.and(pieces.map((piece) => holds('words', piece))));
  if (phone === undefined) return key.or(byWords);
  return key.or([...byWords, holds('phone', phone), sql<SqlBool>`(phone <> '' and ${phone} like '%' || phone)`]);
}

/** The newest visits that the text finds, in every store. The last of a list that is cut short says so. */
export async function searchVisits(database: Database, text: string): Promise<FoundVisit[]> {
  const { queries } = database;
  if (!(await keyPastVisits(database, AbortSignal.timeout(LONGEST_WAIT_FOR_KEYS)))) {
    throw new Refusal('unavailable', 'Visits from before the upgrade cannot be searched yet. Try again in a minute.');
  }
  const terms = searchTerms(text);
  if (terms.length === 0) return [];

  let newest: { visit_id: string; in_at: number }[] = [];
  let total = 0;
  for await (const [first, last] of keyStretches(queries)) {
    const rows = await queries
      .selectFrom('visitor_keys')
      .select(({ fn }) => ['visit_id', 'in_at', fn.countAll<number>().over().as('matches')])
      .where((key) => key.between('position', first, last))
      .where('erased', '=', 0)
      .where((key) => key.and(terms.map((term) => fits(key, term))))
      .orderBy('in_at', 'desc')
      .orderBy('position', 'desc')
      .limit(MOST_VISITS_FOUND)
      .execute();
    total += rows.at(0)?.matches ?? 0;
    newest = [...newest, ...rows].sort((a, b) => b.in_at - a.in_at).slice(0, MOST_VISITS_FOUND);
  }

  const ids = newest.map(({ visit_id }) => visit_id);
  const visits = (await visitsWithIds(queries, ids)).reverse();
  const more = total - visits.length;
  return more > 0 ? [...visits.slice(0, -1), { ...visits.at(-1)!, more }] : visits;
}
