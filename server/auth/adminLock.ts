import { SERVER_SKEW } from '@storelog/domain/clocks';
import { SECOND } from '@storelog/domain/time';
import { ADMIN_LOCK_AFTER } from '@storelog/domain/wire/auth';
import type { Context } from '../context';
import type { Caller } from '../http/Caller';
import { Refusal } from '../http/Refusal';

/** The times at which an admin's last call can lie, if the sign-in is still unlocked. */
function recentTimes(now: number): { after: number; until: number } {
  return { after: now - ADMIN_LOCK_AFTER, until: now + SERVER_SKEW };
}

async function setLastCall({ database }: Context, { tokenHash }: Caller, at: number | null): Promise<void> {
  await database.queries
    .transaction()
    .execute((transaction) =>
      transaction.updateTable('sessions').set({ last_call_at: at }).where('token_hash', '=', tokenHash).execute(),
    );
}

export function lockSession(context: Context, caller: Caller): Promise<void> {
  return setLastCall(context, caller, null);
}

export function unlockSession(context: Context, caller: Caller): Promise<void> {
  return setLastCall(context, caller, context.now());
}

/** Writes down the locks that time has closed, so that a clock that goes back cannot open them. It never rejects. */
export async function lockIdleSessions({ database, now, log }: Context): Promise<void> {
  const { after, until } = recentTimes(now());
  await database.queries
    .updateTable('sessions')
    .set({ last_call_at: null })
    .where((row) => row('last_call_at', '<=', after).or('last_call_at', '>', until))
    .execute()
    .catch((err: unknown) => log.error({ err }, 'Could not note which sign-ins have locked'));
}

/** Refuses a locked admin. Otherwise notes the call, to the second, and lets it go on even if the note fails. */
export async function admitAdmin(context: Context, { tokenHash, lastCallAt }: Caller): Promise<void> {
  const now = context.now();
  const { after, until } = recentTimes(now);
  if (lastCallAt === null || lastCallAt <= after || lastCallAt > until) {
    if (lastCallAt !== null) await lockIdleSessions(context);
    throw new Refusal('locked', 'Head office is locked. Enter the password to go on.');
  }
  if (Math.abs(now - lastCallAt) < SECOND) return;
  await context.database.queries
    .updateTable('sessions')
    .set({ last_call_at: now })
    // A lock that has closed since the token was looked up stays closed.
    .where((row) => row.and({ token_hash: tokenHash, last_call_at: lastCallAt }))
    .execute()
    .catch((err: unknown) => context.log.error({ err }, "Could not note an admin's call"));
}
