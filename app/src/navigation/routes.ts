import type { Slot } from '@storelog/domain/schedule';

export type TabletRoutes = {
  Home: undefined;
  ReadingEntry: { slot: Slot };
  VisitorSignIn: undefined;
  History: { log: 'temperatures' | 'cleaning' | 'visitors' };
};

export type HomeRoutes = { Temperatures: undefined; Cleaning: undefined; Visitors: undefined };
