import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'storelog.adminOpened';

/** Enough of a token to tell two sign-ins apart, and far too little to use. */
const TAIL = 6;

/** True once for each sign-in: when its password has just been typed. Any later opening is a restored sign-in. */
export async function isFreshSignIn(token: string): Promise<boolean> {
  const tail = token.slice(-TAIL);
  if ((await AsyncStorage.getItem(KEY)) === tail) return false;
  await AsyncStorage.setItem(KEY, tail);
  return true;
}
