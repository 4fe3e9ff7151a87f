import { SECOND } from '@storelog/domain/time';
import { officeApi } from './officeApi';
import type { OfficeStore } from './officeStore';

const ROUND = 3 * SECOND;

/** The list of a larger chain costs the server more, so it sits out some rounds. */
const STORES_A_ROUND = 400;

/** The one way in which open screens learn of other people's changes, and retry a failed read. Returns its stop. */
export function keepFresh({ dispatch, getState }: OfficeStore): () => void {
  let rounds = 0;
  function refresh(): void {
    const chainSize = officeApi.endpoints.stores.select()(getState()).data?.length || 1;
    const chainDue = rounds++ % Math.ceil(chainSize / STORES_A_ROUND) === 0;
    dispatch(officeApi.util.invalidateTags(chainDue ? ['Store', 'Chain'] : ['Store']));
  }
  const timer = setInterval(refresh, ROUND);
  return () => clearInterval(timer);
}
