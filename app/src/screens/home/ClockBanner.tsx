import { dayText } from '@storelog/domain/dateWording';
import { storeDateAt, storeTimeAt, type Store } from '@storelog/domain/setup';
import { MINUTE } from '@storelog/domain/time';
import type { ReactElement } from 'react';
import { Button } from '../../components/primitives/Button';
import { useAppDispatch } from '../../hooks/useApp';
import { useNow } from '../../hooks/useNow';
import { takeServerTime } from '../../state/connection';
import { Banner } from './Banner';

interface ClockBannerProps {
  store: Store;
  /** Head office's time is known, and so can be offered. */
  canTake: boolean;
}

/** With as much of its date as tells it from the other. */
function timeText(store: Store, instant: number, other: number): string {
  const [date, otherDate] = [storeDateAt(store, instant), storeDateAt(store, other)];
  const year = date.slice(0, 4);
  const day = otherDate.startsWith(year) ? dayText(date) : `${dayText(date)} ${year}`;
  return date === otherDate ? storeTimeAt(store, instant) : `${day}, ${storeTimeAt(store, instant)}`;
}

export function ClockBanner({ store, canTake }: ClockBannerProps): ReactElement {
  const dispatch = useAppDispatch();
  const own = useNow(MINUTE);
  const office = useNow(MINUTE, 'earliest');
  const fault = `This tablet’s clock is wrong. It says ${timeText(store, own, office)}`;
  if (!canTake) {
    return <Banner tone="fault" icon="schedule" text={`${fault}. Set its date and time, or get it back online.`} />;
  }
  return (
    <Banner tone="fault" icon="schedule" text={`${fault}. Head office says ${timeText(store, office, own)}.`}>
      <Button
        label="Use head office’s time"
        kind="plain"
        className="my-1 grow"
        onPress={() => dispatch(takeServerTime())}
      />
    </Banner>
  );
}
