import { periodKeysShownOn } from '@storelog/domain/cleaning';
import { checksIn, cleaningIn } from '@storelog/domain/entries/story';
import type { Context } from '../context';
import { itemsOn } from '../entries/log';
import { inOrder } from '../entries/readRoutes';
import { route, setupFor, type Route } from '../http/route';
import { visitsOn } from '../visits/read';
import { CHECKS_CSV } from './checksCsv';
import { CLEANING_CSV } from './cleaningCsv';
import { csvRoute } from './csvExport';
import { ENTRIES_CSV, SET_ASIDE_CSV } from './entriesCsv';
import { inspectionRoute } from './inspection/route';
import { storeScores } from './scores';
import { VISITS_CSV } from './visitsCsv';

export function reportRoutes(context: Context): Route[] {
  const { queries } = context.database;
  return [
    route('GET /day', async ({ caller, query: { storeId, date } }) => {
      const { store } = await setupFor(context, caller, storeId);
      const [items, visits] = await Promise.all([
        itemsOn(queries, store.id, periodKeysShownOn(date)),
        visitsOn(queries, store.id, date),
      ]);
      return { checks: inOrder(checksIn(items)), cleaning: inOrder(cleaningIn(items)), visits };
    }),
    route('GET /admin/summary', ({ query }) => storeScores(context, query)),
    inspectionRoute(context),
    csvRoute(context, CHECKS_CSV),
    csvRoute(context, CLEANING_CSV),
    csvRoute(context, VISITS_CSV),
    csvRoute(context, SET_ASIDE_CSV),
    csvRoute(context, ENTRIES_CSV),
  ];
}
