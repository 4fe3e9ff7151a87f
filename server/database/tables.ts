import type { Generated, Kysely } from 'kysely';
import type { ItemState } from '@storelog/domain/attention/marks';
import type { Count } from '@storelog/domain/entries/counts';
import type { AttentionKind } from '@storelog/domain/wire/attention';
import type { Grant } from '@storelog/domain/wire/auth';

// A `record` column holds the thing itself, as JSON. The other columns are what queries look rows up by.

interface SetupRow {
  id: string;
  store_id: string;
  position: number;
  record: string;
}

/** Later than any check-out, so that one range of an index finds everyone who was on site after a given time. */
export const STILL_ON_SITE = Number.MAX_SAFE_INTEGER;

export interface Tables {
  stores: {
    id: string;
    /** Changes with every edit of the store, its units or its tasks. */
    setup_stamp: string;
    /** Changes with the set-up's stamp, and with any page's. */
    stamp: string;
    /** When an entry or a visit last arrived, or else when the store was made. */
    last_arrival_at: number;
    /** Every slot and period that ended by this time has a record. */
    swept_until: number;
    record: string;
  };
  units: SetupRow;
  tasks: SetupRow;
  /** The answer to each `submissionId` that created something in the list of stores, or in one store's units or tasks. */
  creations: { list: string; submission_id: string; record: string };
  /** The store that each row of a list became. */
  imported_stores: {
    key: string;
    store_id: string;
    /** As the row had it. */
    name: string;
    /** The run that last gave it a password, and a digest of that password's hash, which shows a later change. */
    run_id: string;
    password_digest: string;
    /** 1 once that run's passwords have been saved. */
    handed_over: number;
  };
  accounts: { login: string; role: Grant['role']; store_id: string | null; password_hash: string };
  sessions: {
    token_hash: string;
    /** What head office knows it by. It has nothing to do with the token. */
    id: string;
    device_id: string | null;
    /** When a store's sign-in last called, to within minutes. Null if that was before an upgrade. */
    last_seen_at: number | null;
    login: string;
    created_at: number;
    /** Null once an admin's sign-in is locked, and for a store's, which never locks. */
    last_call_at: number | null;
  };
  known_devices: { login: string; device_id: string };
  wrong_passwords: { key: string; failures: number; last_at: number };
  last_seen: { store_id: string; at: number };
  /** The log: people's entries with their verdicts, and missed marks. */
  entries: {
    arrival: Generated<number>;
    /** First in its index, so that today's writes fall in one corner of it however long the history is. */
    period: string;
    store_id: string;
    record_id: string;
    /** Null for a missed mark. */
    submission_id: string | null;
    /** The date that an entry is listed under, where that is not its period. */
    other_date: string | null;
    record: string;
  };
  /** A store's day or week. Its counts follow from the log. */
  pages: { period: string; store_id: string; stamp: string } & Record<Count, number>;
  /** `out_at` is `STILL_ON_SITE` until the check-out. */
  visits: { id: string; store_id: string; local_date: string; in_at: number; out_at: number; record: string };
  /** All that is personal in a visit, as JSON: the name and company, and the private part. */
  visitors: { visit_id: string; shown: string; hidden: string };
  /** What a search reads of each visitor: see `domain/visitorSearch.ts`. Erasure blanks `phone` and `words`. */
  visitor_keys: {
    position: Generated<number>;
    visit_id: string;
    in_at: number;
    /** 0 or 1. */
    erased: number;
    phone: string;
    words: string;
  };
  /** One row, from an upgrade until every visit has its key: how far that has got, in order of id. */
  unkeyed_visits: { after_id: string };
  /** One row: the clock that visitors are erased by, or null. It takes back its own leaps, so no rewind touches it. */
  retention_clock: { record: string };
  /** What needs attention. All but `reviewed_mark` follows from the log and the visits. */
  attention: {
    id: string;
    store_id: string;
    kind: AttentionKind;
    date: string;
    /** Its order within its date: the time of the trouble that it was first listed for. It never changes. */
    position: number;
    state: ItemState;
    /** That of its latest trouble, and the furthest that a review has covered. */
    mark: number;
    reviewed_mark: number;
    unit_id: string | null;
    /** How far a unit's item reaches in time, or when the last missed window ended. */
    until: number;
    /** Its latest spell of urgency, which may be to come. Both are 0 if it has had none. */
    urgent_from: number;
    urgent_until: number;
    /** When it turns urgent unless a reading comes. Null once that has been told. */
    turns_at: number | null;
    /** Since when it has stood. Null if an upgrade listed it and nothing has come since. */
    listed_at: number | null;
    record: string;
  };
  /** `note` is JSON, so that it can be blanked. */
  reviews: { item_id: string; position: number; mark: number; by: string; at: number; note: string };
  /** The stores from before an upgrade, until their past is in `attention`. */
  unlisted_stores: { store_id: string };
  /** Every email that was queued. A row holds no message, and outlasts the sending so that its email goes only once. */
  emails: {
    id: string;
    kind: string;
    about: string;
    store_id: string | null;
    queued_at: number;
    attempts: number;
    /** The next attempt, or while `lease` is set, when the sender is given up for dead. Null if there will be none. */
    due_at: number | null;
    lease: string | null;
    /** Why the last attempt failed. */
    failure: string | null;
    /** The address, if that was what the mail server would not take. */
    refused_address: string | null;
  };
  /** One row: why the mail server last failed. Null once it has accepted an email since. */
  mail_server: { failure: string | null };
  /** An admin has a row once there is something to keep. A switch is 0 or 1, and a null zone is that of most stores. */
  admin_emails: {
    login: string;
    alerts: Generated<number>;
    digest: Generated<number>;
    time_zone: string | null;
    /** The last date whose digest was decided, in the admin's zone. */
    digest_date: string | null;
  };
  /** What admins have changed: a row for each thing, and for many at once one more, with no store, that sums them up. */
  changes: {
    position: Generated<number>;
    by: string;
    at: number;
    store_id: string | null;
    /** 0 if another row sums this one up, and otherwise 1. */
    in_chain: number;
    count: number;
    store_count: number;
    /** Set on a sum that later transactions add to. */
    run: string | null;
    record: string;
  };
  /** One row: the furthest that any server's clock has got, to within seconds. Nothing is dated later. */
  clock: { reached: number };
  /** Always empty. A row is written and removed to see whether the disk has room. */
  trial_writes: { filler: string };
}

/** The database, or a transaction on it. */
export type Queries = Kysely<Tables>;

export interface Database {
  engine: 'sqlite' | 'postgres';
  queries: Queries;
  /** How many long queries or transactions are worth having under way at once. SQLite works on this thread. */
  lanes: number;
  /** Clears old versions of rows out of the database's files, where the engine can. If it cannot yet, it does so later. */
  scrub(): Promise<void>;
  /** Rejects with the cause while the database cannot be read, or takes no writes. */
  checkHealth(): Promise<void>;
}

export function recordsOf<Kept>(rows: { record: string }[]): Kept[] {
  return rows.map((row) => JSON.parse(row.record) as Kept);
}
