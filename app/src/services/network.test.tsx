import { addNetworkStateListener } from 'expo-network';
import { onNetworkChange } from './network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

test('the same network state reported again is no change', () => {
  const wake = jest.fn();
  onNetworkChange(wake);
  const [[report]] = addNetworkStateListener.mock.calls;
  for (const isInternetReachable of [true, true, true, false, false, true]) {
    report({ type: 'WIFI', isConnected: true, isInternetReachable });
  }
  expect(wake).toHaveBeenCalledTimes(3);
});
