// eslint-disable-next-line no-restricted-imports
import { BackHandler } from 'react-native';

/** Gives the device's Back to `onBack`, until a later caller takes it or the returned function gives it up. */
export function takeDeviceBack(onBack: () => void): () => void {
  const listener = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => listener.remove();
}
