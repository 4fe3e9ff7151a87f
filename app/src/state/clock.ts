import { isAhead, isClockWrong } from '@storelog/domain/clocks';
import { MINUTE } from '@storelog/domain/time';
import type { TextStore } from '../services/disk';

const LAST_HEARD_ROW = 'storelog.serverTime';
const SAVE_EVERY = 5 * MINUTE;

export interface ClockStatus {
  /** The tablet's time is over 5 minutes from the server's, which is known. */
  clockWrong: boolean;
  /** The server's time is not known, but the tablet's is before the last that was heard. */
  clockBehind: boolean;
}

export interface TabletClock {
  /** Resolves once the last time heard from the server is back from the disk. */
  ready: Promise<void>;
  /** The time that staff see and entries get: the device's, or head office's if staff have chosen that. */
  now(): number;
  /** The server's clock, counted on from its last answer. Before the first, the device's. */
  serverNow(): number;
  /** It is no earlier than this, whatever the device says. */
  earliest(): number;
  hear(serverTime: number): void;
  status(): ClockStatus;
  /** Whether the device's clock has been set since this was last asked. */
  wasSet(): boolean;
  /** Lasts until the device's clock is set or the app restarts. */
  takeServerTime(): void;
}

/**
 * A clock's base is its time less the uptime, which stays the same until the clock is set. Uptime can stand still
 * during sleep, which then counts as a setting.
 */
export function isSameBase(base: number, other: number): boolean {
  return Math.abs(base - other) < MINUTE;
}

export function createClock(deviceNow: () => number, uptime: () => number, disk: TextStore): TabletClock {
  const deviceBase = (): number => deviceNow() - uptime();
  /** What the server's clock was ahead of the device's, which holds only for as long as the device's keeps that base. */
  let heard: { lead: number; base: number } | undefined;
  let taken: typeof heard;
  let seenBase = deviceBase();
  let savedTime = 0;

  const ready = disk.getItem(LAST_HEARD_ROW).then(
    (row) => void (savedTime = Number(row) || 0),
    () => {},
  );

  function leadOf(known: typeof heard): number | undefined {
    return known && isSameBase(known.base, deviceBase()) ? known.lead : undefined;
  }

  const now = (): number => deviceNow() + (leadOf(taken) ?? 0);
  const serverNow = (): number => (heard ? Math.round(heard.base + heard.lead + uptime()) : deviceNow());
  const earliest = (): number => (heard ? serverNow() : savedTime);

  return {
    ready,
    now,
    serverNow,
    earliest,
    hear(serverTime) {
      heard = { lead: serverTime - deviceNow(), base: deviceBase() };
      // The device is out by as much as before, so at most it has slept.
      if (taken && isSameBase(taken.lead, heard.lead)) taken = { ...taken, base: heard.base };
      if (Math.abs(serverTime - savedTime) < SAVE_EVERY) return;
      savedTime = serverTime;
      disk.setItem(LAST_HEARD_ROW, String(serverTime)).catch(() => {});
    },
    status() {
      const lead = leadOf(heard);
      return {
        clockWrong: lead !== undefined && isClockWrong(lead - (leadOf(taken) ?? 0)),
        clockBehind: lead === undefined && isAhead(earliest(), now()),
      };
    },
    wasSet() {
      const before = seenBase;
      seenBase = deviceBase();
      return !isSameBase(before, seenBase);
    },
    takeServerTime() {
      taken = heard;
    },
  };
}
