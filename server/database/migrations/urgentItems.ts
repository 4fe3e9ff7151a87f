import { sql, type Kysely } from 'kysely';

/** Finds the few reviewed items that are urgent, however many have been reviewed. */
export async function indexUrgentItems({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createIndex('attention_by_urgency')
    .on('attention')
    .column('urgent_until')
    .where(sql.ref('urgent_until'), '>', 0)
    .execute();
}
