import { getAndroidId, getIosIdForVendorAsync } from 'expo-application';
import { Platform } from 'react-native';
import { newId } from './ids';

export async function readDeviceId(): Promise<string> {
  // iOS has no id to give between a restart and the first unlock.
  return Platform.OS === 'android' ? getAndroidId() : ((await getIosIdForVendorAsync()) ?? newId());
}
