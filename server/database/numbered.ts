import { sql, type RawBuilder } from 'kysely';

/**
 * These rows as a table to select from. Its `column1` is each row's index, and its other columns follow as `column2`
 * and so on. PostgreSQL takes those for text.
 */
export function numbered(rows: (string | number)[][]): RawBuilder<unknown> {
  return sql`(values ${sql.join(rows.map((row, index) => sql`(${sql.lit(index)}, ${sql.join(row)})`))})`;
}
