import { timeOrderedId } from '@storelog/domain/ids';
import { getRandomValues } from 'expo-crypto';

export function newId(): string {
  return timeOrderedId(Date.now(), getRandomValues(new Uint8Array(10)));
}
