import { addNetworkStateListener, type NetworkState } from 'expo-network';
import isEqual from 'fast-deep-equal';

/** Android also reports each change in signal strength, with the same state as before. */
export function onNetworkChange(listener: () => void): { remove(): void } {
  let last: NetworkState | undefined;
  return addNetworkStateListener((state) => {
    if (!isEqual(state, last)) listener();
    last = state;
  });
}
