import { isDeepStrictEqual } from 'node:util';
import { marksAfter, NO_MARKS, standingMark, stateOf, type Marks } from '@storelog/domain/attention/marks';
import type { RunTurn } from '@storelog/domain/attention/runTurn';
import { GOES_ON, timesOf, type Trouble } from '@storelog/domain/attention/trouble';
import { CHECK_WINDOW } from '@storelog/domain/schedule';
import { chunksOf, ROWS_AT_A_TIME } from '../database/steps';
import type { Queries, Tables } from '../database/tables';
import { queueRunAlerts } from './queueAlerts';

export type ItemRow = Tables['attention'];

/** An item's `record`. The row outlasts its trouble, since its reviews do. */
interface Kept {
  trouble: Trouble | null;
  marks: Marks;
}

export function keptIn({ record }: Pick<ItemRow, 'record'>): Kept {
  return JSON.parse(record);
}

export async function rowsWithIds(queries: Queries, ids: string[]): Promise<ItemRow[]> {
  const rows: ItemRow[] = [];
  for (const some of chunksOf(ids, ROWS_AT_A_TIME)) {
    rows.push(...(await queries.selectFrom('attention').selectAll().where('id', 'in', some).execute()));
  }
  return rows;
}

/** The clock of the server that made the change, and whether the change is news to anybody. */
export interface Occasion {
  now: number;
  /** An upgrade or a rewind, which sends no alert. */
  isQuiet?: boolean;
}

type Spell = Pick<ItemRow, 'urgent_from' | 'urgent_until' | 'turns_at'>;

const NEVER_URGENT: Spell = { urgent_from: 0, urgent_until: 0, turns_at: null };

/** A spell begins and ends when the list first shows so, and is remembered, for those who are part of the way down it. */
function spellAfter(before: Spell, trouble: Trouble | null, now: number): Spell {
  const from = trouble?.kind === 'unsafe' ? trouble.urgency?.from : undefined;
  const hasBegun = before.urgent_from <= now;
  if (from === undefined) {
    if (!hasBegun) return NEVER_URGENT;
    return { urgent_from: before.urgent_from, urgent_until: Math.min(before.urgent_until, now), turns_at: null };
  }
  if (from > now) return { urgent_from: from, urgent_until: GOES_ON, turns_at: from };
  const wasUrgent = hasBegun && before.urgent_until === GOES_ON;
  return { urgent_from: wasUrgent ? before.urgent_from : now, urgent_until: GOES_ON, turns_at: null };
}

function untilOf(trouble: Trouble | null): number {
  if (trouble?.kind === 'missed_checks') return trouble.causes.at(-1)!.at + CHECK_WINDOW;
  return trouble && 'until' in trouble ? trouble.until : 0;
}

/** Some items, read so that they can be changed. The transaction must have their stores locked. */
export class Ledger {
  /** Null where there is no such row. */
  private readonly rows = new Map<string, ItemRow | null>();
  private readonly changed = new Set<string>();
  readonly turns: RunTurn[] = [];

  constructor(
    readonly transaction: Queries,
    readonly occasion: Occasion,
  ) {}

  /** Takes in rows that the caller has read. */
  hold(rows: ItemRow[]): void {
    for (const row of rows) if (!this.rows.has(row.id)) this.rows.set(row.id, row);
  }

  async read(ids: string[]): Promise<void> {
    const unread = [...new Set(ids)].filter((id) => !this.rows.has(id));
    this.hold(await rowsWithIds(this.transaction, unread));
    for (const id of unread) if (!this.rows.has(id)) this.rows.set(id, null);
  }

  troubleOf<Known extends Trouble>(id: string): Known | null {
    const row = this.rows.get(id);
    return row ? (keptIn(row).trouble as Known | null) : null;
  }

  /** The item must have been read. Null says that it has no trouble. */
  put(id: string, trouble: Trouble | null): void {
    const { now, isQuiet } = this.occasion;
    const before = this.rows.get(id);
    const place = trouble ? { store_id: trouble.storeId, kind: trouble.kind, date: trouble.date } : before;
    if (!place) return;
    const marks = marksAfter(before ? keptIn(before).marks : NO_MARKS, trouble);
    const mark = standingMark(marks);
    const reviewed_mark = before?.reviewed_mark ?? 0;
    const row: ItemRow = {
      ...place,
      id,
      position: before?.position ?? Math.min(...timesOf(trouble!)),
      state: stateOf(mark, reviewed_mark),
      mark,
      reviewed_mark,
      unit_id: trouble && 'unit' in trouble ? trouble.unit.unitId : null,
      until: untilOf(trouble),
      ...spellAfter(before ?? NEVER_URGENT, trouble, now),
      listed_at: trouble && (before?.listed_at ?? (isQuiet || mark <= (before?.mark ?? 0) ? null : now)),
      record: JSON.stringify({ trouble, marks } satisfies Kept),
    };
    if (before && isDeepStrictEqual(row, { ...before })) return;
    this.rows.set(id, row);
    this.changed.add(id);
  }

  /** Queues the alerts too. Gives the rows that have changed. */
  async save(): Promise<ItemRow[]> {
    const rows = [...this.changed].map((id) => this.rows.get(id)!);
    for (const some of chunksOf(rows, ROWS_AT_A_TIME)) {
      const columns = (Object.keys(some[0]) as (keyof ItemRow)[]).filter((column) => column !== 'id');
      await this.transaction
        .insertInto('attention')
        .values(some)
        .onConflict((conflict) =>
          conflict
            .column('id')
            .doUpdateSet(({ ref }) => Object.fromEntries(columns.map((name) => [name, ref(`excluded.${name}`)]))),
        )
        .execute();
    }
    if (!this.occasion.isQuiet) await queueRunAlerts(this.transaction, this.turns, this.occasion.now);
    return rows;
  }
}
