import { hash, verify } from '@node-rs/argon2';
import { loginKey } from '@storelog/domain/wire/auth';
import { COMMAND_LINE } from '@storelog/domain/wire/changes';
import { logChanges, newPassword, type Changed } from '../changes/logChanges';
import type { Queries, Tables } from '../database/tables';
import { randomId } from '../ids';

export type Account = Tables['accounts'];

/** Argon2id, at the library's default cost. Two keyboards may spell one accented letter differently. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFC'));
}

/** The account, if this is its password. An unknown login takes as long to refuse as a wrong password. */
export async function accountWith(queries: Queries, login: string, password: string): Promise<Account | null> {
  const account = await queries.selectFrom('accounts').selectAll().where('login', '=', login).executeTakeFirst();
  if (!account) return hashPassword(randomId()).then(() => null);
  return (await verify(account.password_hash, password.normalize('NFC'))) ? account : null;
}

/** Creates the account or changes its password, which ends all of its sign-ins. */
export async function saveAccount(transaction: Queries, account: Account): Promise<void> {
  await transaction
    .insertInto('accounts')
    .values(account)
    .onConflict((conflict) => conflict.column('login').doUpdateSet({ password_hash: account.password_hash }))
    .execute();
  await transaction.deleteFrom('sessions').where('login', '=', account.login).execute();
}

export function adminAccount(login: string, passwordHash: string): Account {
  return { login, role: 'admin', store_id: null, password_hash: passwordHash };
}

export function storeAccount(storeId: string, passwordHash: string): Account {
  return { login: storeId, role: 'store', store_id: storeId, password_hash: passwordHash };
}

export function adminAdded(login: string): Changed {
  return { kind: 'admin', storeId: null, name: login, before: null, after: {} };
}

/** As the operator does: adds the admin, or gives them a new password. */
export async function saveAdmin(queries: Queries, email: string, password: string, at = Date.now()): Promise<void> {
  const login = loginKey(email);
  const account = adminAccount(login, await hashPassword(password));
  await queries.transaction().execute(async (transaction) => {
    const known = await transaction
      .selectFrom('accounts')
      .select('login')
      .where('login', '=', login)
      .executeTakeFirst();
    await saveAccount(transaction, account);
    await logChanges(transaction, { by: COMMAND_LINE, at }, [known ? newPassword(login, null) : adminAdded(login)]);
  });
}
