import type { Context } from '../context';
import type { Queries } from '../database/tables';
import { Refusal } from '../http/Refusal';
import { route, type Route } from '../http/route';
import { accountWith } from './accounts';
import { lockSession, unlockSession } from './adminLock';
import { endSession, startSession } from './sessions';
import { Throttle } from './Throttle';

/**
 * What a sign-in's wrong passwords count against. Never the account alone, or anyone could lock a store out. A device
 * that has signed in before has its own count, so that neither can a stranger on the store's network. Other devices
 * share their address's count, and the second counter stops a sign-in to one account from clearing guesses at another.
 */
async function countersFor(queries: Queries, address: string, login: string, deviceId = ''): Promise<string[][]> {
  const known = await queries
    .selectFrom('known_devices')
    .select('login')
    .where('login', '=', login)
    .where('device_id', '=', deviceId)
    .executeTakeFirst();
  return known ? [[address, login, deviceId]] : [[address], [address, login]];
}

export function authRoutes(context: Context): Route[] {
  const { database, setups, log } = context;
  const throttle = new Throttle(context);
  return [
    route('POST /auth/login', async ({ body: { login, password, deviceId }, request: { ip: address } }) => {
      const counters = await countersFor(database.queries, address, login, deviceId);
      const account = await throttle.attempt(counters, () => accountWith(database.queries, login, password));
      const token = account && (await startSession(context, account, deviceId));
      if (!account || !token) {
        log.warn({ address }, 'A sign-in was refused');
        throw new Refusal('wrong_password', 'The store ID, email or password is wrong.');
      }
      log.info({ address, login }, 'Signed in');
      const setup = account.store_id === null ? undefined : await setups.current(database.queries, account.store_id);
      return { token, role: account.role, storeId: account.store_id, timeZone: setup?.store.timeZone ?? null };
    }),
    route('POST /auth/verify', async ({ caller, body }) => {
      const counters = [[caller.tokenHash]];
      const account = await throttle.attempt(counters, () =>
        accountWith(database.queries, caller.login, body.password),
      );
      if (!account) throw new Refusal('wrong_password', 'The password is wrong.', { field: 'password' });
      if (caller.role === 'admin') await unlockSession(context, caller);
    }),
    route('POST /auth/lock', ({ caller }) => lockSession(context, caller)),
    route('POST /auth/logout', ({ caller }) => endSession(context, caller)),
  ];
}
