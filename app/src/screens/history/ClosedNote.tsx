import { addDays } from '@storelog/domain/calendar';
import { hoursOn, isClosedDay } from '@storelog/domain/hours';
import { storeMidnight, type StoreTimeline } from '@storelog/domain/setup';
import type { ReactElement } from 'react';
import { Banner } from '../home/Banner';

interface ClosedNoteProps {
  store: StoreTimeline;
  date: string;
}

/** Explains why a day's list is short. */
export function ClosedNote({ store, date }: ClosedNoteProps): ReactElement | null {
  if (!isClosedDay(store, date)) return null;
  const wasPartOpen = [date, addDays(date, 1)].some((day) => hoursOn(store, date, storeMidnight(store, day)));
  return (
    <Banner tone="muted" icon="event-busy" text={wasPartOpen ? 'Closed for part of this day' : 'Closed all day'} />
  );
}
