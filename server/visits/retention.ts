import { agesFrom, retentionClockAt, trustedTime, type RetentionClock } from '@storelog/domain/retention';
import { DAY } from '@storelog/domain/time';
import type { Context } from '../context';
import { chunksOf, letRequestsIn } from '../database/steps';
import type { Queries } from '../database/tables';
import type { Outbox } from '../mail/Outbox';
import { eraseVisitors } from './erase';
import { keyStretches } from './keys';
import { visitsWithIds } from './read';

/** A step holds up requests while it is worked out, so it is short. */
const VISITS_AT_A_TIME = 50;

/** Before its first look, the clock is known to have got as far as the last arrival. */
async function firstClock(queries: Queries, now: number): Promise<RetentionClock> {
  const { at } = await queries
    .selectFrom('stores')
    .select(({ fn }) => fn.max<number | null>('last_arrival_at').as('at'))
    .executeTakeFirstOrThrow();
  return { seenAt: at ?? now, leaps: [] };
}

/** Servers that share a database share this clock, so a week takes a week however many of them there are. */
function lookAtClock({ database, log, now }: Context): Promise<RetentionClock> {
  return database.queries.transaction().execute(async (transaction) => {
    const { record } = await transaction
      .selectFrom('retention_clock')
      .select('record')
      .$if(database.engine === 'postgres', (query) => query.forUpdate())
      .executeTakeFirstOrThrow();
    const before: RetentionClock = JSON.parse(record) ?? (await firstClock(transaction, now()));
    const clock = retentionClockAt(before, now());
    await transaction
      .updateTable('retention_clock')
      .set({ record: JSON.stringify(clock) })
      .execute();
    if (clock.leaps.length > before.leaps.length) {
      const [from, to] = [before.seenAt, clock.seenAt].map((instant) => new Date(instant).toISOString());
      log.warn(
        { from, to },
        'The clock has leapt, or the server was away. Visitors age by that time only after a week',
      );
    }
    return clock;
  });
}

/** Erases the visitors whose visits are this many days old. Several servers can do so at once. */
export async function eraseOldVisitors(
  context: Context,
  outbox: Outbox,
  days: number,
  stopping: AbortSignal,
): Promise<void> {
  const { queries } = context.database;
  const cutOff = trustedTime(await lookAtClock(context)) - days * DAY;
  let visitors = 0;
  for await (const [first, last] of keyStretches(queries)) {
    if (stopping.aborted) break;
    const keys = await queries
      .selectFrom('visitor_keys')
      .select('visit_id')
      .where((key) => key.between('position', first, last))
      .where('erased', '=', 0)
      .where('in_at', '<=', cutOff)
      .execute();
    const begunBefore = keys.map(({ visit_id }) => visit_id);
    for (const some of chunksOf(begunBefore, VISITS_AT_A_TIME)) {
      if (stopping.aborted) break;
      const old = (await visitsWithIds(queries, some)).flatMap((visit) => (agesFrom(visit) <= cutOff ? visit.id : []));
      if (old.length > 0) visitors += (await eraseVisitors(context, outbox, old)).length;
      await letRequestsIn();
    }
  }
  if (visitors > 0) context.log.info({ visitors, days }, 'Erased visitors by age');
}
