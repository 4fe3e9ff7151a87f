import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { Vault } from './disk';

export const vault: Vault = { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync };
