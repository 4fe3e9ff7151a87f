import { isClockWrong } from '@storelog/domain/clocks';
import { endingBetween } from '@storelog/domain/entries/missed';
import { recentDates } from '@storelog/domain/entries/pages';
import { recordOf, storiesIn } from '@storelog/domain/entries/story';
import { storeDateAt, storeMidnight } from '@storelog/domain/setup';
import type { ApiFault } from '../../services/api';
import { selectItemsOn, selectPages, selectSetup } from '../selectors';
import { signedCall } from '../session/signedCall';
import type { AppThunk } from '../store';

/**
 * Tells head office of each slot and period that has ended with no record. A miss follows from the set-up and the
 * clock, so nothing has to be queued: one that cannot be sent now is found again by the next sweep.
 */
export function sweepMissed(): AppThunk {
  return async (dispatch, getState, { deviceId, now, clock }) => {
    const state = getState();
    const setup = selectSetup(state);
    if (!setup || isClockWrong(clock.serverNow() - now())) return;
    const since = storeMidnight(setup.store, recentDates(storeDateAt(setup.store, now())).at(-1)!);
    const stories = storiesIn(selectItemsOn(state, [...selectPages(state).keys()]));
    for (const { recordId, period, slot } of endingBetween(setup, since, now())) {
      if (!selectPages(state).get(period)?.fetched || recordOf(stories.get(recordId) ?? [])) continue;
      const url = `/${slot ? 'checks' : 'cleaning'}/${recordId}`;
      const fault = await dispatch(signedCall({ method: 'PUT', url, data: { status: 'missed', deviceId } })).then(
        () => undefined,
        (refusal: ApiFault) => refusal,
      );
      if (fault && fault.status !== 409 && fault.status !== 422) return;
    }
  };
}
