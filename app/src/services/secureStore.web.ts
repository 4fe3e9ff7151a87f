import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TextStore } from './disk';

/** A browser has no keychain. */
export const secureStore: TextStore = AsyncStorage;
