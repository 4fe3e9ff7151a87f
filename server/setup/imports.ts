import type { StoreSetup } from '@storelog/domain/setup';
import { isReplaceable } from '@storelog/domain/storeList/passwords';
import type { AnswerOf } from '@storelog/domain/wire/api';
import type { ImportBody, ImportOutcome, ImportRow } from '@storelog/domain/wire/imports';
import { hashPassword, saveAccount, storeAccount } from '../auth/accounts';
import { digestOf } from '../auth/sessions';
import { logChanges, newPassword } from '../changes/logChanges';
import type { Context } from '../context';
import type { Queries, Tables } from '../database/tables';
import { Refusal } from '../http/Refusal';
import { randomCode } from '../ids';
import { importedStores } from './knownStores';
import { addStore, storeToCopy } from './stores';

/** One row on its way in. */
interface Arrival extends Pick<ImportBody, 'runId' | 'evenHandedOver'> {
  /** The admin's login. */
  by: string;
  row: ImportRow;
  passwordHash: string;
  source?: StoreSetup;
}

/** No number or month starts with its first letter, so a spreadsheet leaves it as it is. */
function madeId(): string {
  return `k${randomCode(5)}`;
}

function givenPassword({ runId, passwordHash }: Arrival): Omit<Tables['imported_stores'], 'key' | 'store_id' | 'name'> {
  return { run_id: runId, password_digest: digestOf(passwordHash), handed_over: 0 };
}

/** Only the password that the caller saw is replaced, so a request that comes late cannot undo a later run. */
async function replacePassword(transaction: Queries, arrival: Arrival, now: number): Promise<ImportOutcome> {
  const { by, row, passwordHash, evenHandedOver } = arrival;
  const [[storeId, { runId, password }]] = await importedStores(transaction, row.key);
  if (runId !== row.replaces || !isReplaceable(password, evenHandedOver)) return 'left_alone';
  await saveAccount(transaction, storeAccount(storeId, passwordHash));
  await transaction.updateTable('imported_stores').set(givenPassword(arrival)).where('key', '=', row.key).execute();
  await logChanges(transaction, { by, at: now, run: arrival.runId }, [newPassword(row.name, storeId)]);
  return 'password_replaced';
}

async function storeRow(transaction: Queries, arrival: Arrival, now: number): Promise<ImportOutcome> {
  const { key, id = madeId(), ...fields } = arrival.row;
  const claim = { key, store_id: id, name: fields.name, ...givenPassword(arrival) };
  // Claimed first, so that the same row on another server waits here for the outcome.
  const held = await transaction
    .insertInto('imported_stores')
    .values(claim)
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ key }))
    .returning('password_digest')
    .executeTakeFirstOrThrow();
  // Each hash has a salt of its own, so no earlier claim has this digest.
  if (held.password_digest !== claim.password_digest) return replacePassword(transaction, arrival, now);

  const { openingHours, closedDates } = arrival.source?.store ?? {};
  await addStore(transaction, arrival.by, { ...fields, id, active: false, openingHours, closedDates }, arrival, now);
  return 'made';
}

async function importRow(context: Context, arrival: Arrival): Promise<ImportOutcome> {
  try {
    return await context.database.queries
      .transaction()
      .execute((transaction) => storeRow(transaction, arrival, context.now()));
  } catch (error) {
    if (!(error instanceof Refusal && error.failure.error.code === 'id_taken')) throw error;
    return arrival.row.id ? 'id_taken' : importRow(context, arrival);
  }
}

/** One hash and one short transaction at a time, so that tablets' sign-ins and requests get in between. */
export async function importStores(
  context: Context,
  by: string,
  body: ImportBody,
): Promise<AnswerOf<'POST /admin/import'>> {
  const { stores, copyFrom, ...run } = body;
  const source = await storeToCopy(context, copyFrom);
  const outcomes = [];
  for (const row of stores) {
    const passwordHash = await hashPassword(row.password);
    outcomes.push({ key: row.key, outcome: await importRow(context, { ...run, by, row, passwordHash, source }) });
  }
  return outcomes;
}

export async function noteHandover({ database }: Context, runId: string): Promise<void> {
  await database.queries
    .transaction()
    .execute((transaction) =>
      transaction.updateTable('imported_stores').set({ handed_over: 1 }).where('run_id', '=', runId).execute(),
    );
}
