import { MINUTE } from '@storelog/domain/time';
import type { TabletSignIn } from '@storelog/domain/wire/tablets';
import { logChanges } from '../changes/logChanges';
import type { Context } from '../context';
import type { Caller } from '../http/Caller';
import { found } from '../http/Refusal';
import { TABLET_NOTED_EVERY } from './contact';
import { deleteSession } from './sessions';

/** One that is online calls every half minute, so its note is never this late. */
const LOST_AFTER = TABLET_NOTED_EVERY + 2 * MINUTE;

export async function tabletsOf({ database, now }: Context, storeId: string): Promise<TabletSignIn[]> {
  const rows = await database.queries
    .selectFrom('sessions')
    .select(['id', 'device_id as deviceId', 'created_at as signedInAt', 'last_seen_at as lastSeenAt'])
    .where('login', '=', storeId)
    .orderBy('created_at')
    .orderBy('id')
    .execute();
  return rows.map((row) => ({ ...row, inContact: row.lastSeenAt !== null && now() - row.lastSeenAt < LOST_AFTER }));
}

export function signOutTablet({ database, now }: Context, { login: by }: Caller, id: string): Promise<void> {
  return database.queries.transaction().execute(async (transaction) => {
    const signIn = await transaction
      .selectFrom('sessions')
      .innerJoin('stores', 'stores.id', 'sessions.login')
      .select(['token_hash', 'stores.id as storeId', 'device_id as deviceId'])
      .where('sessions.id', '=', id)
      .executeTakeFirst();
    const { token_hash, storeId, deviceId } = found(signIn, 'sign-in');
    if (!(await deleteSession(transaction, token_hash, storeId))) return;
    const signedOut = { kind: 'tablet', storeId, name: null, before: { deviceId }, after: null } as const;
    await logChanges(transaction, { by, at: now() }, [signedOut]);
  });
}
