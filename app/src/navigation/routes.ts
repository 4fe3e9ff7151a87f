import type { LoggedReading } from '@storelog/domain/entries/correction';
import type { Slot } from '@storelog/domain/schedule';
import type { Unit } from '@storelog/domain/setup';

/** A due check, an extra reading (a recheck, if the unit is in an unsafe run), or a correction. */
export type ReadingPurpose = { slot: Slot } | { unitId: Unit['id'] } | { correct: LoggedReading };

export type TabletRoutes = {
  Home: undefined;
  ReadingEntry: ReadingPurpose;
  VisitorSignIn: undefined;
  History: { log: 'temperatures' | 'cleaning' | 'visitors' };
};

export type HomeRoutes = { Temperatures: undefined; Cleaning: undefined; Visitors: undefined };
