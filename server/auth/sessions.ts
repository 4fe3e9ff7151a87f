import { hash, randomBytes } from 'node:crypto';
import type { Context } from '../context';
import { batched } from '../database/batched';
import { stampStores } from '../database/stamps';
import type { Queries } from '../database/tables';
import type { Caller } from '../http/Caller';
import { randomId } from '../ids';
import type { Account } from './accounts';
import { contactLog } from './contact';

export function digestOf(secret: string): string {
  return hash('sha256', secret, 'base64url');
}

/** A new token, or null if the password has been changed since it was checked. */
export function startSession({ database, now }: Context, account: Account, deviceId?: string): Promise<string | null> {
  const { login } = account;
  return database.queries.transaction().execute(async (transaction) => {
    const unchanged = await transaction
      .selectFrom('accounts')
      .select('login')
      .where('login', '=', login)
      .where('password_hash', '=', account.password_hash)
      .$if(database.engine === 'postgres', (query) => query.forShare())
      .executeTakeFirst();
    if (!unchanged) return null;
    const token = randomBytes(32).toString('base64url');
    await transaction
      .insertInto('sessions')
      .values({
        token_hash: digestOf(token),
        id: randomId(),
        login,
        device_id: deviceId,
        created_at: now(),
        last_seen_at: now(),
        last_call_at: account.role === 'admin' ? now() : null,
      })
      .execute();
    if (deviceId) {
      await transaction
        .insertInto('known_devices')
        .values({ login, device_id: deviceId })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    return token;
  });
}

/** Gives whether it was still there. */
export async function deleteSession(transaction: Queries, tokenHash: string, storeId?: string): Promise<boolean> {
  // A request may be waiting on the stamp with this token. The store comes first, as when its password is changed.
  if (storeId) await stampStores(transaction, [storeId]);
  const deleted = await transaction
    .deleteFrom('sessions')
    .where('token_hash', '=', tokenHash)
    .executeTakeFirstOrThrow();
  return deleted.numDeletedRows > 0;
}

export async function endSession({ database }: Context, { tokenHash, store }: Caller): Promise<void> {
  await database.queries.transaction().execute((transaction) => deleteSession(transaction, tokenHash, store?.id));
}

/** Those of these tokens' hashes whose sign-ins have not been ended. */
export async function standingSignIns(queries: Queries, tokenHashes: string[]): Promise<Set<string>> {
  if (tokenHashes.length === 0) return new Set();
  const rows = await queries
    .selectFrom('sessions')
    .select('token_hash')
    .where('token_hash', 'in', tokenHashes)
    .execute();
  return new Set(rows.map(({ token_hash }) => token_hash));
}

/**
 * Finds the caller behind an Authorization header. Every request asks the database, so a sign-out, a new password or
 * an edit of the set-up on one server holds on all the others at once.
 */
export function callerLookup(context: Context): (authorization: string | undefined) => Promise<Caller | undefined> {
  const noteContact = contactLog(context);
  const lookUp = batched(async (tokenHashes: string[]) => {
    const rows = await context.database.queries
      .selectFrom('sessions')
      .innerJoin('accounts', 'accounts.login', 'sessions.login')
      .leftJoin('stores', 'stores.id', 'accounts.store_id')
      .select(['token_hash', 'last_call_at', 'accounts.login', 'role', 'stores.id', 'setup_stamp'])
      .where('token_hash', 'in', tokenHashes)
      .execute();
    await noteContact(rows.flatMap(({ id, token_hash }) => (id ? { storeId: id, tokenHash: token_hash } : [])));
    const callers = new Map<string, Caller>();
    for (const { token_hash: tokenHash, last_call_at: lastCallAt, login, role, id, setup_stamp } of rows) {
      const store = id && setup_stamp ? { id, setup_stamp } : null;
      callers.set(tokenHash, { tokenHash, login, role, store, lastCallAt });
    }
    return tokenHashes.map((tokenHash) => callers.get(tokenHash));
  });
  return async (authorization = '') => {
    const [, token] = /^bearer +(\S+)$/i.exec(authorization) ?? [];
    return token ? lookUp(digestOf(token)) : undefined;
  };
}
