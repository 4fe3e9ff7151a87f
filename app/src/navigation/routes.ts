import type { Focus } from '@storelog/domain/chart/picking';
import type { ReadingPurpose } from '@storelog/domain/entries/purpose';

/** Head office's stack has this screen too. */
export type UnitHistoryParams = Focus & { storeId: string; unitId: string };

export type TabletRoutes = {
  Home: undefined;
  ReadingEntry: ReadingPurpose;
  VisitorSignIn: undefined;
  History: { log: 'temperatures' | 'cleaning' | 'visitors' };
  UnitHistory: UnitHistoryParams;
  Report: undefined;
};

export type HomeRoutes = { Temperatures: undefined; Cleaning: undefined; Visitors: undefined };
