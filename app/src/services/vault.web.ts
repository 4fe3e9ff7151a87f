import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Vault } from './disk';

/** A browser has no keychain. */
export const vault: Vault = AsyncStorage;
