import { hash, verify } from '@node-rs/argon2';
import { loginKey } from '@storelog/domain/wire/auth';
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

export async function saveAdmin(queries: Queries, email: string, password: string): Promise<void> {
  const account: Account = {
    login: loginKey(email),
    role: 'admin',
    store_id: null,
    password_hash: await hashPassword(password),
  };
  await queries.transaction().execute((transaction) => saveAccount(transaction, account));
}
