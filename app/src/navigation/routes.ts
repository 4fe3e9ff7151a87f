import type { ReadingPurpose } from '@storelog/domain/entries/purpose';

export type TabletRoutes = {
  Home: undefined;
  ReadingEntry: ReadingPurpose;
  VisitorSignIn: undefined;
  History: { log: 'temperatures' | 'cleaning' | 'visitors' };
};

export type HomeRoutes = { Temperatures: undefined; Cleaning: undefined; Visitors: undefined };
