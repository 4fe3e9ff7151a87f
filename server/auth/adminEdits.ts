import type { Admin, AdminCreateBody, AdminEditBody } from '@storelog/domain/wire/admins';
import { loginKey } from '@storelog/domain/wire/auth';
import { logChanges, newPassword, type Author } from '../changes/logChanges';
import type { Context } from '../context';
import type { Queries } from '../database/tables';
import type { Caller } from '../http/Caller';
import { found, Refusal } from '../http/Refusal';
import { adminAccount, adminAdded, hashPassword, saveAccount } from './accounts';
import { adminWithEmail, allAdmins } from './admins';
import { standingSignIns } from './sessions';

/** Stops every unsent email to this admin. */
export type CancelEmails = (transaction: Queries, email: string) => Promise<void>;

/**
 * A transaction in which no other server changes an admin. The caller's sign-in is looked up again inside it, so that
 * one who has just been removed cannot remove the other, or make themselves a new account.
 */
function withAdminsLocked<Result>(
  { database, now }: Context,
  { login, tokenHash }: Caller,
  work: (transaction: Queries, author: Author) => Promise<Result>,
): Promise<Result> {
  return database.queries.transaction().execute(async (transaction) => {
    if (database.engine === 'postgres') {
      const admins = transaction.selectFrom('accounts').select('login').where('role', '=', 'admin');
      // Not the stronger lock, which would deadlock with the foreign key check of an admin's first digest.
      await admins.orderBy('login').forNoKeyUpdate().execute();
    }
    if (!(await standingSignIns(transaction, [tokenHash])).has(tokenHash)) throw Refusal.signedOut();
    return work(transaction, { by: login, at: now() });
  });
}

export async function addAdmin(context: Context, caller: Caller, { email, password }: AdminCreateBody): Promise<Admin> {
  const login = loginKey(email);
  const account = adminAccount(login, await hashPassword(password));
  return withAdminsLocked(context, caller, async (transaction, author) => {
    const { numInsertedOrUpdatedRows } = await transaction
      .insertInto('accounts')
      .values(account)
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirstOrThrow();
    if (!numInsertedOrUpdatedRows) throw new Refusal('id_taken', `${login} is already an admin`, { field: 'email' });
    await logChanges(transaction, author, [adminAdded(login)]);
    return found(await adminWithEmail(transaction, login), 'admin');
  });
}

export async function editAdmin(context: Context, caller: Caller, login: string, body: AdminEditBody): Promise<Admin> {
  const { password, ...emails } = body;
  const passwordHash = password && (await hashPassword(password));
  const bit = (isOn?: boolean): number | undefined => (isOn === undefined ? undefined : Number(isOn));
  const row = { login, alerts: bit(emails.alerts), digest: bit(emails.digest), time_zone: emails.timeZone };
  return withAdminsLocked(context, caller, async (transaction, author) => {
    const before = found(await adminWithEmail(transaction, login), 'admin');
    const after = { ...before, ...emails };
    await transaction
      .insertInto('admin_emails')
      .values(row)
      .onConflict((conflict) => conflict.column('login').doUpdateSet(row))
      .execute();
    if (passwordHash) await saveAccount(transaction, adminAccount(login, passwordHash));
    await logChanges(transaction, author, [
      { kind: 'admin', storeId: null, name: login, before, after },
      ...(passwordHash ? [newPassword(login, null)] : []),
    ]);
    return after;
  });
}

/** Their email stays on their reviews and changes. */
export function removeAdmin(
  context: Context,
  caller: Caller,
  login: string,
  cancelEmails: CancelEmails,
): Promise<void> {
  return withAdminsLocked(context, caller, async (transaction, author) => {
    const before = found(await adminWithEmail(transaction, login), 'admin');
    if ((await allAdmins(transaction)).length === 1) {
      throw new Refusal('last_admin', 'The last admin cannot be removed. Add another first.');
    }
    for (const table of ['sessions', 'known_devices', 'accounts'] as const) {
      await transaction.deleteFrom(table).where('login', '=', login).execute();
    }
    await cancelEmails(transaction, login);
    await logChanges(transaction, author, [{ kind: 'admin', storeId: null, name: login, before, after: null }]);
  });
}
