import type { VisitorDetails } from '@storelog/domain/visits';
import type { Chain } from '../server/testing/harness';

/** A reading or a cleaning task that a tablet said was saved. `at` is the true time, whatever its clock read. */
export interface Work {
  recordId: string;
  at: number;
  /** Fields that head office must hold unchanged. */
  entered: Record<string, string | number | null>;
  /** An unsafe reading whose note was never finished, which cannot be the record. */
  unfinished?: boolean;
}

/** What one run shares. The ledger of `work`, `visits` and `checkOuts` is kept apart from the product's own storage. */
export interface World {
  seed: number;
  clock: { now: number };
  chain: Chain;
  storeId: string;
  password: string;
  /** The server is down until then. */
  downUntil: number;
  /** Nothing goes wrong any more. */
  calm: boolean;
  /** By submission id. */
  work: Map<string, Work>;
  visits: Map<string, { name: string; details: VisitorDetails }>;
  checkOuts: Set<string>;
  /** Answers that the real server should never give a real tablet. */
  surprises: string[];
  count(event: string): void;
}

/** Found in every private detail that a visitor gives, and in nothing else. */
export const PRIVATE = { phone: '+61 491 570', email: '@private.example', card: 'CARD-', signature: 'M7 7l77 77' };
