import { hash } from 'node:crypto';
import { storeDateAt } from '@storelog/domain/setup';
import { latestChange } from '../changes/list';
import type { Context } from '../context';
import { batched } from '../database/batched';
import { route, setupFor, type Route } from '../http/route';
import type { Outbox } from '../mail/Outbox';
import { storesInContact } from '../setup/contact';
import type { StampWatch } from './StampWatch';
import { StoreStamps } from './StoreStamps';
import { partsOf, readPages, readStamps, type WantedPage, type WantedStamps } from './tabletReads';

/** A page has a day's entries to gather and compress. */
const PAGE_WEIGHT = 10;

/** Whether a tablet that holds this stamp has something to fetch. */
function newsSince(after: string, { storeId, today }: WantedStamps): (stamps: StoreStamps) => boolean {
  const { stamp, date } = partsOf(after);
  return date === today ? StoreStamps.movedFrom(storeId, stamp) : () => true;
}

/** `unstamped` is what else head office's screens show. It is read once a request, so a change shows by the next. */
function chainStamp(stamps: StoreStamps, unstamped: unknown): string {
  return hash('sha256', JSON.stringify([stamps.digest, unstamped]), 'base64url');
}

/** How tablets and head office's screens keep up. */
export function syncRoutes(context: Context, watch: StampWatch, outbox: Outbox): Route[] {
  const { queries, lanes } = context.database;
  const stampsOf = batched((wanted: WantedStamps[]) => readStamps(queries, wanted));
  const pageOf = batched((wanted: WantedPage[]) => readPages(context.database, wanted), {
    weightOf: () => PAGE_WEIGHT,
    lanes,
  });
  return [
    route('GET /stamps', async ({ caller, query }) => {
      const { store } = await setupFor(context, caller, query.storeId);
      const wanted = { storeId: store.id, today: storeDateAt(store, context.now()) };
      return !query.after || (await watch.until(caller, newsSince(query.after, wanted))) ? stampsOf(wanted) : null;
    }),
    route('GET /admin/stamp', async ({ caller, query }) => {
      const unstamped = [await storesInContact(context), await outbox.status(), await latestChange(queries)];
      const isNews =
        !query.after || (await watch.until(caller, (stamps) => chainStamp(stamps, unstamped) !== query.after));
      return isNews ? { stamp: chainStamp(await StoreStamps.read(queries), unstamped) } : null;
    }),
    route('GET /log', async ({ caller, query: { storeId, period }, reply }) => {
      const { store } = await setupFor(context, caller, storeId);
      const page = await pageOf({ store, period });
      reply.type('application/json; charset=utf-8');
      return page;
    }),
  ];
}
