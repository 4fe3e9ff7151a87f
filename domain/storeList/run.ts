import type { ImportBody, ImportRow, KnownStore } from '../wire/imports';
import type { Plan, PlannedStore } from './plan';

/** One go through a list. Its passwords are fixed at the start, so any part of it can be sent again. */
export interface Run extends Omit<ImportBody, 'stores'> {
  planned: PlannedStore[];
  rows: ImportRow[];
}

interface RunSettings extends Omit<ImportBody, 'stores'> {
  /** For the rows that have none. */
  timeZone: string;
  notifyEmail: string;
}

export function startRun(plan: Plan, { timeZone, notifyEmail, ...run }: RunSettings, newPassword: () => string): Run {
  const rows = plan.stores
    .filter(({ step }) => step !== 'leave')
    .map(({ key, id, name, store, ...own }) => ({
      key: key!,
      id,
      name,
      timeZone: store?.timeZone ?? own.timeZone ?? timeZone,
      notifyEmail: store?.notifyEmail ?? own.notifyEmail ?? notifyEmail,
      password: own.password ?? newPassword(),
      replaces: store?.imported?.runId,
    }));
  return { ...run, planned: plan.stores, rows };
}

/** Whether the run makes any ID or password, which the admin then has to be given. */
export function needsFile({ planned }: Run): boolean {
  return planned.some(
    ({ step, id, password, store }) => step !== 'leave' && !(password && id && id === (store?.id ?? id)),
  );
}

/** A row of the list after its run. */
export interface RowResult extends Pick<PlannedStore, 'number' | 'name'> {
  store?: KnownStore;
  /** The run's password, if that is the store's now. */
  password?: string;
  /** It has no store, or one whose password nobody was given: another admin or another run got in between. */
  isUnfinished: boolean;
}

/** Goes by what the server holds now, and not by what was sent. */
export function resultsOf({ runId, planned, rows }: Run, known: KnownStore[]): RowResult[] {
  const byKey = new Map(known.map((store) => [store.imported?.key, store]));
  const passwords = new Map<string | null, string>(rows.map(({ key, password }) => [key, password]));
  return planned.map(({ number, name, key, store: byHand }) => {
    const store = key === null ? byHand : byKey.get(key);
    const { runId: lastRun, password: state } = store?.imported ?? {};
    const password = lastRun === runId && state !== 'changed' ? passwords.get(key) : undefined;
    return { number, name, store, password, isUnfinished: !store || (!password && state === 'not_handed_over') };
  });
}
