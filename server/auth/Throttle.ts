import { MINUTE, SECOND } from '@storelog/domain/time';
import { counted } from '@storelog/domain/wording';
import type { Context } from '../context';
import type { Queries } from '../database/tables';
import { Refusal } from '../http/Refusal';
import { digestOf } from './sessions';

const MOST_FAILURES = 10;
const PAUSE = 15 * MINUTE;

async function countFailure(transaction: Queries, keys: string[], now: number): Promise<void> {
  await transaction
    .deleteFrom('wrong_passwords')
    .where('last_at', '<=', now - PAUSE)
    .execute();
  await transaction
    .insertInto('wrong_passwords')
    .values(keys.map((key) => ({ key, failures: 1, last_at: now })))
    .onConflict((conflict) =>
      conflict
        .column('key')
        .doUpdateSet((row) => ({ failures: row('wrong_passwords.failures', '+', 1), last_at: now })),
    )
    .execute();
}

/** In the order in which they are counted, so that two servers cannot deadlock. */
async function clearCounts(transaction: Queries, keys: string[]): Promise<void> {
  for (const key of keys) await transaction.deleteFrom('wrong_passwords').where('key', '=', key).execute();
}

/** Counts wrong passwords in a row, in the database, so that all servers share the count. */
export class Throttle {
  private readonly turns = new Map<string, Promise<unknown>>();

  constructor(private readonly context: Context) {}

  /**
   * Runs a password check, which gives null for a wrong password, and counts the outcome under each of `counters`.
   * Checks that share their first counter take turns, so that a burst of guesses cannot outrun the count.
   */
  attempt<Proof>(counters: string[][], check: () => Promise<Proof | null>): Promise<Proof | null> {
    // Hashed, as people sometimes type a password where the login goes.
    const keys = counters.map((counter) => digestOf(JSON.stringify(counter)));
    const outcome = Promise.resolve(this.turns.get(keys[0])).then(() => this.counting(keys, check));
    const turn: Promise<unknown> = outcome
      .catch(() => null)
      .then(() => this.turns.get(keys[0]) === turn && this.turns.delete(keys[0]));
    this.turns.set(keys[0], turn);
    return outcome;
  }

  private async counting<Proof>(keys: string[], check: () => Promise<Proof | null>): Promise<Proof | null> {
    const { queries } = this.context.database;
    const now = this.context.now();
    const counts = await queries.selectFrom('wrong_passwords').selectAll().where('key', 'in', keys).execute();
    const full = counts.find((count) => count.failures >= MOST_FAILURES && now - count.last_at < PAUSE);
    if (full) {
      const seconds = Math.ceil((full.last_at + PAUSE - now) / SECOND);
      const message = `Too many wrong passwords. Try again in ${counted(Math.ceil(seconds / 60), 'minute')}.`;
      throw new Refusal('too_many_attempts', message, { headers: { 'retry-after': seconds } });
    }

    // Counted as wrong until it proves right, so that a database that takes no writes has no password checked.
    await queries.transaction().execute((transaction) => countFailure(transaction, keys, now));
    const proof = await check();
    if (proof !== null) await queries.transaction().execute((transaction) => clearCounts(transaction, keys));
    return proof;
  }
}
