import { hash } from 'node:crypto';
import { sql } from 'kysely';
import type { Queries } from '../database/tables';

/** Every store's stamp at one instant. */
export class StoreStamps {
  private digested: string | undefined;

  private constructor(private readonly pairs: Set<string>) {}

  /** As one text, since a row for each store takes several times as long. */
  static async read(queries: Queries): Promise<StoreStamps> {
    const { pairs } = await queries
      .selectFrom('stores')
      .select(sql<string | null>`string_agg(id || ' ' || stamp, ',')`.as('pairs'))
      .executeTakeFirstOrThrow();
    return new StoreStamps(new Set(pairs?.split(',')));
  }

  /** A test of whether a store's stamp is no longer this one. */
  static movedFrom(storeId: string, stamp: string): (stamps: StoreStamps) => boolean {
    const pair = [storeId, stamp].join(' ');
    return ({ pairs }) => !pairs.has(pair);
  }

  /** Worked out once, however many of head office's screens are waiting. */
  get digest(): string {
    return (this.digested ??= hash('sha256', [...this.pairs].sort().join()));
  }
}
