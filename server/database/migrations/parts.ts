import type { ColumnDefinitionBuilder } from 'kysely';
import type { Logger } from 'pino';
import type { Database } from '../tables';

export interface Circumstances {
  engine: Database['engine'];
  log: Logger;
}

export const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();
export const primary = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.primaryKey().notNull();
