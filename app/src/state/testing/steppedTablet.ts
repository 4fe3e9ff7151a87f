import { checksIn } from '@storelog/domain/entries/story';
import axios from 'axios';
import { selectItemsOn, selectPages, selectWrites } from '../selectors';
import type { RootState } from '../store';
import { createTablet, type TabletDeps } from '../tablet';

/** A tablet that moves only when it is told to: no request of its is held, and each step resolves once its work is done. */
export function steppedTablet({ adapter = axios.getAdapter('http'), ...deps }: TabletDeps) {
  const tablet = createTablet({
    ...deps,
    adapter: (request) => adapter({ ...request, params: { ...request.params, after: undefined } }),
  });
  return {
    ...tablet,
    tick: () => (tablet.tick(), tablet.idle()),
    wake: () => (tablet.wake(), tablet.idle()),
  };
}

export type SteppedTablet = ReturnType<typeof steppedTablet>;

export function selectAllItems(state: RootState) {
  const queued = selectWrites(state).flatMap((write) => (write.kind === 'entry' ? write.entry.period : []));
  return selectItemsOn(state, [...new Set([...selectPages(state).keys(), ...queued])]);
}

export const selectChecks = (state: RootState) => checksIn(selectAllItems(state));
