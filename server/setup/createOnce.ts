import type { Queries } from '../database/tables';

/** Runs `create`, unless this submission has already added to the list: its answer was lost, and is given again. */
export async function createOnce<Item>(
  transaction: Queries,
  list: string,
  submissionId: string | undefined,
  create: () => Promise<Item>,
): Promise<Item> {
  if (submissionId === undefined) return create();
  const key = { list, submission_id: submissionId };
  // Claimed first, so that a resend on another server waits here for the outcome.
  const { record } = await transaction
    .insertInto('creations')
    .values({ ...key, record: '' })
    .onConflict((conflict) => conflict.columns(['list', 'submission_id']).doUpdateSet({ list }))
    .returning('record')
    .executeTakeFirstOrThrow();
  if (record) return JSON.parse(record);

  const item = await create();
  await transaction
    .updateTable('creations')
    .set({ record: JSON.stringify(item) })
    .where((row) => row.and(key))
    .execute();
  return item;
}
