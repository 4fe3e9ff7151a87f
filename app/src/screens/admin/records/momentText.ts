import { storeDateAt, storeTimeAt, type StoreTimeline } from '@storelog/domain/setup';
import { dayText } from '../../../theme/format';

/** The day and time on the store's clock. */
export function momentText(store: StoreTimeline, instant: number): string {
  return `${dayText(storeDateAt(store, instant))}, ${storeTimeAt(store, instant)}`;
}
