import AsyncStorage from '@react-native-async-storage/async-storage';
import { newId } from './ids';

const KEY = 'storelog.device';

/** A browser has no id of its own. If storage refuses, the id lasts for this launch and the app still starts. */
export async function readDeviceId(): Promise<string> {
  let id = newId();
  try {
    id = (await AsyncStorage.getItem(KEY)) ?? id;
    await AsyncStorage.setItem(KEY, id);
    return id;
  } catch {
    return id;
  }
}
