import { storeDateAt, storeTimeAt, type StoreTimeline } from '@storelog/domain/setup';
import { localDateAt, localTimeAt } from '@storelog/domain/time';
import { daysText } from './hours/datesText';

const DEVICE_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** "Wed 28 Oct, 09:30", with the year if it is another. It is on the store's clock, or else on this device's. */
export function datedMomentText(instant: number, now: number, store?: StoreTimeline): string {
  const [date, today] = [instant, now].map((at) => (store ? storeDateAt(store, at) : localDateAt(DEVICE_ZONE, at)));
  const time = store ? storeTimeAt(store, instant) : localTimeAt(DEVICE_ZONE, instant);
  return `${daysText({ from: date, to: date }, today)}, ${time}`;
}
