import { sql } from 'kysely';
import type { Queries } from '../tables';
import { Checksum } from './Checksum';
import type { SourceTable } from './source';
import { hasReplacement, storable } from './storable';

/** By size, since one row can be a thousand times as long as another. */
const CHARACTERS_AT_A_TIME = 500_000;

interface CopiedTable {
  checksum: Checksum;
  /** How many values had a character that PostgreSQL refuses. */
  mended: number;
}

export async function copyTable(table: SourceTable, target: Queries, onRow: () => void): Promise<CopiedTable> {
  const copied = { checksum: new Checksum(table), mended: 0 };
  const withReplacements = new Set<string>();
  let batch: string[] = [];
  let characters = 0;

  async function send(): Promise<void> {
    const name = sql.table(table.name);
    const columns = sql.join(table.columns.map(sql.ref));
    await sql`
      insert into ${name} (${columns})
      select ${columns} from json_populate_recordset(null::${name}, ${`[${batch.join()}]`})`.execute(target);
    [batch, characters] = [[], 0];
  }

  for (const row of table.rows()) {
    onRow();
    for (const column of table.columns) {
      const value = row[column];
      if (typeof value !== 'string') continue;
      row[column] = storable(value);
      if (row[column] !== value) copied.mended++;
    }
    const json = JSON.stringify(row);
    // Rows that differed only in what was replaced are now one row, which its key allows once.
    if (hasReplacement(json)) {
      if (withReplacements.has(json)) continue;
      withReplacements.add(json);
    }
    copied.checksum.add(row);
    batch.push(json);
    characters += json.length;
    if (characters >= CHARACTERS_AT_A_TIME) await send();
  }
  await send();
  return copied;
}
