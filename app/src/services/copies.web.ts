import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Copies } from './disk';
import { createIndexedDisk } from './indexedDisk';

// Unless asked not to, a browser that is short of room may clear a site's data. Over plain HTTP it cannot be asked.
void navigator.storage?.persist();

/** Here AsyncStorage is `localStorage`, which reaches the disk seconds or minutes after a write. */
export const copies: Copies = { durable: createIndexedDisk('storelog'), spare: AsyncStorage };
