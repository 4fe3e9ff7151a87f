import type { VisitorDetails } from '@storelog/domain/visits';
import type { Entry } from '@storelog/domain/wire/entries';
import type { Chain } from '../server/testing/harness';
import type { Plan } from './owed';

/** When something was entered. */
export interface Moment {
  /** The true time, whatever the tablet's clock read. */
  at: number;
  wasClockRight: boolean;
}

/** The fields of an entry that head office must hold unchanged. */
export interface Entered {
  kind: Entry['kind'];
  slotId?: string;
  recordId?: string;
  valueC?: number | null;
  [field: string]: unknown;
}

/** An entry that a tablet said was saved. */
export interface Work extends Moment {
  entered: Entered;
  /** An unsafe reading whose note was never finished. */
  unfinished?: boolean;
}

export interface Visit extends Moment {
  name: string;
  details: VisitorDetails;
}

/** Names an entry by its submission id, a visit by its id, and a check-out as `checkOutKey` does. */
export type Key = string;

export const checkOutKey = (visitId: string): Key => `check-out of ${visitId}`;

export function describe(key: Key, { entered, at }: Work) {
  return `${key}, entered at ${new Date(at).toISOString()} as ${JSON.stringify(entered)}`;
}

interface Arrival {
  /** The time that the rules give it. */
  at: number;
  receivedAt: number;
  /** It was dated in the future when the operator said that the clock is right. */
  isVoid?: boolean;
}

/** What the database should hold, as noted from outside the server. It is backed up and restored along with it. */
export interface Stored {
  plan: Plan;
  password: string;
  arrivals: Map<Key, Arrival>;
  /** Or when the store was made. */
  lastArrivalAt: number;
  /** The latest that the server's clock has read. */
  clockReached: number;
  /** Places in the mailbox of the emails whose sending a restore has undone. */
  forgottenEmails: Set<number>;
}

/** What one run shares. All of it is kept apart from the product's own storage. */
export interface World {
  seed: number;
  /** The true time, and how far the server's clock is ahead of it. */
  clock: { now: number; serverLead: number };
  chain: Chain;
  storeId: string;
  stored: Stored;
  /** The server is down until then. */
  downUntil: number;
  /** Nothing goes wrong any more. */
  calm: boolean;
  restores: number;

  work: Map<Key, Work>;
  visits: Map<Key, Visit>;
  checkOuts: Set<Key>;
  /** For each entry as it first arrived: those ahead of it for the same record, and how many restores there had been. */
  firstPlaces: Map<Key, { behind: Key[]; restores: number }>;
  /** What has ever arrived while the server's clock was wrong. */
  mistimed: Set<Key>;
  /** What a restore took, and some tablet has yet to give back. */
  awaited: Set<Key>;
  /** What a restore took, and no tablet holds. Nothing else may be lost. */
  gone: Set<Key>;

  /** Runs once the server has dealt with a tablet's request, before the answer leaves. */
  afterRequest(): Promise<void>;
  /** Runs once a tablet has started again, with what its cache had before. */
  afterKill(cached: Set<Key>): void;
  broken: string[];
  count(event: string, times?: number): void;
}

export const serverTime = ({ clock }: Pick<World, 'clock'>) => clock.now + clock.serverLead;

/** Found in every private detail that a visitor gives, and in nothing else. */
export const PRIVATE = { phone: '+61 491 570', email: '@private.example', card: 'CARD-', signature: 'M7 7l77 77' };

/** The one kind of loss that is counted, and does not fail a run. */
export const UNHELD = 'lost in a restore, as no tablet held it';
