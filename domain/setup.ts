import isEqual from 'fast-deep-equal';
import type { z } from 'zod/v3';
import { addDays } from './calendar';
import { memoiseWeakly } from './memoise';
import { DAY, instantOf, localDateAt, localTimeAt, offsetsAround, type Zone } from './time';
import type * as wire from './wire/setupAnswers';

export const UNIT_TYPES = ['fridge', 'freezer', 'coolroom', 'bain_marie', 'hot_cabinet'] as const;
export type UnitType = (typeof UNIT_TYPES)[number];

export const FREQUENCIES = ['daily', 'weekly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

/** Settings as head office saved them at `from`. */
export type Revision<Settings> = Settings & { from: number };

/** Oldest first, and never empty. */
export type SetupHistory<Settings> = Revision<Settings>[];

type StoreSettings = z.output<typeof wire.storeSettings>;
export type StoreRevision = z.output<typeof wire.storeRevision>;
export type DayHours = z.output<typeof wire.dayHours>;
export type OpeningHours = z.output<typeof wire.openingHours>;
export type Store = z.output<typeof wire.store>;
export type SafeRange = z.output<typeof wire.safeRange>;
export type UnitSettings = z.output<typeof wire.unitSettings>;
export type Unit = z.output<typeof wire.unit>;
export type TaskSettings = z.output<typeof wire.taskSettings>;
export type CleaningTask = z.output<typeof wire.cleaningTask>;
export type StoreSetup = z.output<typeof wire.storeSetup>;

/** All that a schedule needs of a store. */
export type StoreTimeline = Pick<Store, 'id' | 'history' | 'zoneOffsets'>;

/**
 * The revision in force at an instant. An edit counts only after the instant at which it was made, so it cannot touch
 * a window that has opened. The first revision also speaks for all earlier time.
 */
export function asAt<Settings>(history: SetupHistory<Settings>, instant: number): Revision<Settings> {
  let index = history.length - 1;
  while (index > 0 && history[index].from >= instant) index--;
  return history[index];
}

/** How long a tablet is expected to manage without a connection. */
export const OFFLINE_DAYS = 14;

/** The revisions that a tablet may be going by at an instant, if it has been offline since one of them was in force. */
export function recentRevisions<Settings>(history: SetupHistory<Settings>, instant: number): Revision<Settings>[] {
  const [first, last] = [instant - OFFLINE_DAYS * DAY, instant].map((at) => history.indexOf(asAt(history, at)));
  return history.slice(first, last + 1);
}

/** The history after an edit. It keeps its order even if the server's clock has stepped back. */
export function revised<Settings extends object>(
  history: SetupHistory<Settings>,
  settings: Settings,
  now: number,
): SetupHistory<Settings> {
  const last = history.at(-1);
  const keys = Object.keys(settings) as (keyof Settings)[];
  if (last && keys.every((key) => isEqual(last[key], settings[key]))) return history;
  return [...history, { ...settings, from: Math.max(now, last?.from ?? now) }];
}

/** The store as the server sends it. Zone data differs between devices, and all must agree on when a check is due. */
export function withZoneOffsets<Sent extends StoreTimeline>(store: Sent, now: number): Sent {
  const timeZones = new Set(store.history.map(({ timeZone }) => timeZone));
  return { ...store, zoneOffsets: [...timeZones].map((timeZone) => offsetsAround(timeZone, now)) };
}

/** The zone of one of a store's revisions, with the server's offsets if the store came with them. */
export function zoneOf(store: StoreTimeline, { timeZone }: StoreSettings): Zone {
  return store.zoneOffsets?.find((offsets) => offsets.timeZone === timeZone) ?? timeZone;
}

export function storeDateAt(store: StoreTimeline, instant: number): string {
  return localDateAt(zoneOf(store, asAt(store.history, instant)), instant);
}

export function storeTimeAt(store: StoreTimeline, instant: number): string {
  return localTimeAt(zoneOf(store, asAt(store.history, instant)), instant);
}

/** The first revision and each that changed the zone. Going by these, other edits make no sum of times slower. */
export const zoneChangesIn = memoiseWeakly((history: StoreRevision[]) =>
  history.filter(({ timeZone }, index) => timeZone !== history[index - 1]?.timeZone),
);

/** When the store's clock first read this time or later. If a change of zone jumps over it, that is just after it. */
export function storeInstant(store: StoreTimeline, date: string, time: string): number {
  const history = zoneChangesIn(store.history);
  for (let index = 0; ; index++) {
    const instant = instantOf(zoneOf(store, history[index]), date, time);
    if (instant <= (history[index + 1]?.from ?? Infinity)) {
      return index === 0 ? instant : Math.max(instant, history[index].from + 1);
    }
  }
}

export function storeMidnight(store: StoreTimeline, date: string): number {
  return storeInstant(store, date, '00:00');
}

/** The zones that the store's clock kept on a date, in order. There is more than one only on the day of a change. */
export function storeZonesOn(store: StoreTimeline, date: string): string[] {
  const [start, end] = [storeMidnight(store, date), storeMidnight(store, addDays(date, 1))];
  const changes = store.history.filter(({ from }) => start < from && from < end);
  return [...new Set([asAt(store.history, start + 1), ...changes].map(({ timeZone }) => timeZone))];
}
