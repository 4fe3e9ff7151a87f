import type { RefusalCode } from '../acceptance';
import type { Arrival, CleaningRecord, Completion, Reading, TempCheck } from '../records';
import type { Store } from '../setup';
import type { VisitPrivate, VisitPublic } from '../visits';

/** The tablet's clock at sending, in UTC ms. */
export const DEVICE_TIME_HEADER = 'x-device-time';

/** The server's clock, on every answer. It also tells the API apart from a proxy or a Wi-Fi login page. */
export const SERVER_TIME_HEADER = 'x-server-time';

export type FailureCode =
  | RefusalCode
  | 'already_logged'
  /** 401: the token is absent, unknown or ended. */
  | 'signed_out'
  /** 401: an admin's sign-in needs `POST /auth/verify` before it can do anything else. */
  | 'locked'
  /** 401: the password was checked and is wrong. */
  | 'wrong_password'
  | 'too_many_attempts'
  | 'forbidden'
  | 'not_found'
  | 'invalid'
  | 'too_large'
  | 'id_taken'
  | 'name_taken'
  | 'unavailable';

export interface Failure {
  /** `field` is the path of the input at fault, where there is one. */
  error: { code: FailureCode; message: string; field?: string };
  /** With a 409: what the slot or period holds. */
  record?: TempCheck | CleaningRecord;
  /** The write is not the record, but head office has kept it. */
  setAside?: boolean;
}

/** `GET /day`: all that a day's page shows. Cleaning covers `periodKeysShownOn(date)`. */
export interface DayRecords {
  checks: TempCheck[];
  cleaning: CleaningRecord[];
  visits: VisitPublic[];
}

interface SetAsideBase extends Arrival {
  /** The check's or cleaning record's id. */
  recordId: string;
  storeId: string;
  /** The unit's or task's name. */
  subject: string;
  localDate: string;
  reason: Exclude<RefusalCode, 'too_early'> | 'already_logged';
}

/** A person's entry that could not be the record. `sent` is as the tablet sent it, before any clock correction. */
export type SetAsideEntry =
  | (SetAsideBase & { kind: 'check'; sent: Reading; outOfRange: boolean })
  | (SetAsideBase & { kind: 'cleaning'; sent: Completion });

/** Who made an entry that was set aside, and when by the server's clock. */
export function enteredBy({ kind, sent, clockCorrectionMs }: SetAsideEntry): { name: string; at: number } {
  const [name, claimed] = kind === 'check' ? [sent.staffName, sent.loggedAt] : [sent.doneBy, sent.doneAt];
  return { name, at: claimed + clockCorrectionMs };
}

/** A row of `GET /admin/stores`. The counts are of the checks on the store's own today. */
export interface StoreSummary extends Store {
  today: { date: string; done: number; missed: number; outOfRange: number; setAside: number };
  /** When a tablet of this store last called, to within a minute. */
  lastSeenAt: number | null;
}

/** `GET /admin/visits/{id}`. The private part is null once erased. */
export interface VisitDetail {
  public: VisitPublic;
  private: VisitPrivate | null;
}
