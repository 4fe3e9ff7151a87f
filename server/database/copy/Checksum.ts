import { hash } from 'node:crypto';
import { sql } from 'kysely';
import type { Queries } from '../tables';
import type { Row, SourceTable } from './source';

/**
 * The count of a table's rows and the sum of their hashes, which does not depend on their order. Rows are added here
 * as SQLite gives them, and PostgreSQL works out its own from what it has stored.
 */
export class Checksum {
  private count = 0;
  private sum = 0n;

  constructor(private readonly table: SourceTable) {}

  add(row: Row): void {
    const values = this.table.columns.map((column) => (row[column] === null ? '' : `=${row[column]}`));
    this.count++;
    this.sum += BigInt(`0x${hash('sha256', values.join('\x1f')).slice(0, 15)}`);
  }

  async holdsIn(target: Queries): Promise<boolean> {
    const values = this.table.columns.map((column) => sql`coalesce('=' || ${sql.ref(column)}::text, '')`);
    const hashed = sql`encode(sha256(convert_to(concat_ws(chr(31), ${sql.join(values)}), 'UTF8')), 'hex')`;
    const { rows } = await sql<{ count: number; sum: string }>`
      select count(*), coalesce(sum(('x' || left(${hashed}, 15))::bit(60)::bigint), 0)::text as sum
      from ${sql.table(this.table.name)}`.execute(target);
    return rows[0].count === this.count && BigInt(rows[0].sum) === this.sum;
  }
}
