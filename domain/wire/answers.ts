import type { Count } from '../entries/counts';
import type { Arrival, CleaningRecord, TempCheck } from '../records';
import type { Store } from '../setup';
import type { VisitPrivate, VisitPublic } from '../visits';
import type { LogItem, SetAsideReason } from './log';

/** The tablet's clock at sending, in UTC ms. */
export const DEVICE_TIME_HEADER = 'x-device-time';

/** The server's clock, on every answer. It also tells the API apart from a proxy or a Wi-Fi login page. */
export const SERVER_TIME_HEADER = 'x-server-time';

export type FailureCode =
  | SetAsideReason
  | 'too_early'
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
  /** If the write asked for it: all that the log has about its record. */
  story?: LogItem[];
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
  reason: SetAsideReason;
}

interface Submission {
  submissionId: string;
  deviceId: string;
}

/** A row of `GET /admin/set-aside`. `sent` is as the tablet sent it, before any clock correction. */
export type SetAsideEntry = SetAsideBase &
  (
    | {
        kind: 'check';
        sent: Submission & { valueC: number; correctiveAction: string | null; staffName: string; loggedAt: number };
        outOfRange: boolean;
      }
    | { kind: 'cleaning'; sent: Submission & { doneBy: string; doneAt: number } }
  );

/** A row of `GET /admin/stores`. The counts are of the checks on the store's own today. */
export interface StoreSummary extends Store {
  today: { date: string } & Record<Count, number>;
  /** When a tablet of this store last called, to within a minute. */
  lastSeenAt: number | null;
}

/** `GET /admin/visits/{id}`. The private part is null once erased. */
export interface VisitDetail {
  public: VisitPublic;
  private: VisitPrivate | null;
}
