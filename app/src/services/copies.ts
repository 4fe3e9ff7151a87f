import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { Copies } from './disk';
import { createFileDisk } from './fileDisk';

const FOLDER = 'storelog';

/**
 * Android's AsyncStorage deletes its database when it fails to open it, so there the files come first. On iOS they are
 * the spare, among the caches: documents are backed up to iCloud, and the queue holds visitors' private details.
 */
export const copies: Copies =
  Platform.OS === 'android'
    ? { durable: createFileDisk(new Directory(Paths.document, FOLDER)), spare: AsyncStorage }
    : { durable: AsyncStorage, spare: createFileDisk(new Directory(Paths.cache, FOLDER)) };
