import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { TextStore } from './disk';

export const secureStore: TextStore = { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync };
