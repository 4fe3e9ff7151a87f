import { periodOf } from '@storelog/domain/cleaning';
import { storeDateAt, type Frequency, type Store } from '@storelog/domain/setup';
import { HOUR } from '@storelog/domain/time';
import { counted } from '@storelog/domain/wording';

const PERIODS = {
  daily: { name: 'today', end: 'midnight', next: 'tomorrow morning', lateHours: 12 },
  weekly: { name: 'this week', end: 'the end of Sunday', next: 'on Monday', lateHours: 48 },
};

/** A new task is owed for the day or week that is under way, so the admin is told where little of that is left. */
export function taskStartText(frequency: Frequency, stores: Store[], now: number): string {
  const { name, end, next, lateHours } = PERIODS[frequency];
  const owed = `It is owed ${name}, and is missed wherever it is not done by ${end}.`;
  const late = stores.filter(
    (store) => store.active && periodOf(store, frequency, storeDateAt(store, now)).endsAt - now < lateHours * HOUR,
  );
  if (late.length === 0) return owed;
  return `${owed} In ${counted(late.length, 'store')} that is under ${lateHours} hours away. To give staff longer, add it ${next}.`;
}
