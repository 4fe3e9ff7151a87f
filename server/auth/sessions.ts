import { hash, randomBytes } from 'node:crypto';
import { MINUTE } from '@storelog/domain/time';
import type { Context } from '../context';
import { batched } from '../database/batched';
import type { Caller } from '../http/Caller';
import { randomId } from '../ids';
import type { Account } from './accounts';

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

export function endSession({ database }: Context, { tokenHash, store }: Caller): Promise<void> {
  return database.queries.transaction().execute(async (transaction) => {
    // Another tab may be waiting on the stamp with this token. The store comes first, as when its password is changed.
    if (store) await transaction.updateTable('stores').set({ stamp: randomId() }).where('id', '=', store.id).execute();
    await transaction.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute();
  });
}

/** Notes that these stores' tablets have called, at most once a minute for each. */
export function contactLog({ database, now, log }: Context): (storeIds: string[]) => Promise<void> {
  const notedAt = new Map<string, number>();
  return async (storeIds) => {
    const at = now();
    const due = storeIds.filter((id) => Math.abs(at - (notedAt.get(id) ?? -Infinity)) >= MINUTE);
    if (due.length === 0) return;
    for (const id of due) notedAt.set(id, at);
    await database.queries
      .insertInto('last_seen')
      .values([...new Set(due)].sort().map((id) => ({ store_id: id, at })))
      .onConflict((conflict) => conflict.column('store_id').doUpdateSet({ at }))
      .execute()
      .catch((err: unknown) => log.error({ err }, 'Could not note when tablets were last heard from'));
  };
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
    await noteContact(rows.flatMap((row) => row.id ?? []));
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
