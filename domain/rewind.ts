import { periodByKey } from './cleaning';
import { earliestTime, isAhead, trueTime, type TrueTime } from './clocks';
import { storeDateAt, type SetupHistory, type StoreTimeline } from './setup';
import { isCardExpired, type VisitPublic } from './visits';
import type { LoggedEntry, MissedMark } from './wire/log';

// What becomes of things that a clock wrote while it ran ahead, once it is right again.

/** An edit dated in the future counts from now. */
export function rewoundHistory<Settings>(history: SetupHistory<Settings>, now: number): SetupHistory<Settings> {
  if (history.every(({ from }) => from <= now)) return history;
  return history.map((revision) => ({ ...revision, from: Math.min(revision.from, now) }));
}

/** Null if the mark is void, because its window or period has not ended. */
export function rewoundMark(mark: MissedMark, store: StoreTimeline, now: number): MissedMark | null {
  if (now < (mark.slot?.windowEndsAt ?? periodByKey(store, mark.period).endsAt)) return null;
  return mark.receivedAt! > now ? { ...mark, receivedAt: now } : mark;
}

/** An entry dated in the future counts for nothing. It is listed no later than today, where head office will see it. */
export function rewoundEntry(entry: LoggedEntry, store: StoreTimeline, now: number): LoggedEntry {
  if (entry.receivedAt! <= now) return entry;
  if (!isAhead(entry.at, now)) return { ...entry, receivedAt: now };
  const [localDate] = [entry.localDate, storeDateAt(store, now)].sort();
  return { ...entry, receivedAt: now, localDate, refusal: 'wrong_clock' };
}

/** A time in the future goes back to what the tablet gave, or else to now. The card is judged on the date that results. */
export function rewoundVisit(
  visit: VisitPublic,
  cardExpiry: string | null,
  store: StoreTimeline,
  now: number,
): VisitPublic {
  const rewound = (at: number, clockCorrectionMs: number): TrueTime =>
    isAhead(at, now)
      ? trueTime(at - clockCorrectionMs, { now, deviceTime: null }, earliestTime(store))
      : { at, clockCorrectionMs };
  const came = rewound(visit.inAt, visit.clockCorrectionMs);
  const left = visit.outAt === null ? null : rewound(visit.outAt, visit.outCorrectionMs);
  const localDate = storeDateAt(store, came.at);
  return {
    ...visit,
    inAt: came.at,
    clockCorrectionMs: came.clockCorrectionMs,
    outAt: left && Math.max(left.at, came.at),
    outCorrectionMs: left?.clockCorrectionMs ?? 0,
    receivedAt: Math.min(visit.receivedAt!, now),
    localDate,
    cardExpired: cardExpiry === null ? visit.cardExpired : isCardExpired(cardExpiry, localDate),
  };
}
