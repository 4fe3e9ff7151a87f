import { liveDates } from '@storelog/domain/schedule';
import { cachedDates, refreshDay, refreshOnSite, refreshSetup } from './refresh';
import { selectSetup } from '../selectors';
import { selectCanSync } from '../session/session';
import { signedCall } from '../session/signedCall';
import type { AppStore } from '../store';

const POLLS_PER_SETUP = 6;

export interface Poller {
  /** Fetches what another tablet or head office may have changed. */
  poll(): Promise<void>;
  /** Makes the next poll fetch the set-up too. */
  expireSetup(): void;
  /** Makes the next poll fetch everything. */
  expireAll(): void;
}

export function createPoller(store: AppStore, now: () => number): Poller {
  const { dispatch, getState } = store;
  const fetchedDates = new Set<string>();
  let pollsUntilSetup = 0;
  let emailsRetried = false;

  async function fetchDay(date: string): Promise<boolean> {
    const fetched = await dispatch(refreshDay(date));
    if (fetched) fetchedDates.add(date);
    return fetched;
  }

  async function poll(): Promise<void> {
    if (!selectCanSync(getState())) return;
    if (--pollsUntilSetup <= 0 && (await dispatch(refreshSetup()))) pollsUntilSetup = POLLS_PER_SETUP;
    const setup = selectSetup(getState());
    if (!setup) return;
    const live = await Promise.all(liveDates(setup.store, now()).map(fetchDay));
    if (getState().connection.offline && !live.includes(true)) return;
    await dispatch(refreshOnSite());
    for (const date of cachedDates(setup.store, now())) {
      if (!fetchedDates.has(date) && !(await fetchDay(date))) break;
    }
    emailsRetried ||= await dispatch(signedCall({ method: 'POST', url: '/visits/retry-emails' })).then(
      () => true,
      () => false,
    );
  }

  return {
    poll,
    expireSetup() {
      pollsUntilSetup = 0;
    },
    expireAll() {
      pollsUntilSetup = 0;
      fetchedDates.clear();
    },
  };
}
