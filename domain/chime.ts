import { isAhead } from './clocks';
import type { Slot } from './schedule';
import { MINUTE } from './time';

const LAST_CALL = 10 * MINUTE;
/** Of the moments that have passed, in case the clock is put back to one. */
const MOST_REMEMBERED = 100;

/** What nobody has logged yet. */
interface Unlogged {
  /** Their windows are open. */
  checks: Pick<Slot, 'dueAt' | 'windowEndsAt'>[];
  /** They are due. */
  rechecks: { dueAt: number }[];
}

export interface ChimeMemory {
  /** The moments that have had their turn. */
  heard: number[];
  /** The store's date for which it is muted. */
  mutedOn: string | null;
}

interface ChimeTurn {
  /** The moments to sound, with one chime for them all. */
  sounds: number[];
  memory: ChimeMemory;
}

export function lastCallOf({ windowEndsAt }: Pick<Slot, 'windowEndsAt'>): number {
  return windowEndsAt - LAST_CALL;
}

/**
 * A moment is the instant at which a round or recheck falls due, or a window's last call. Each has one turn, as soon as
 * the tablet finds that it has come and its work is still to do. So sleep or a restart leads to one chime at most.
 */
export function chimeAt(now: number, today: string, { checks, rechecks }: Unlogged, memory: ChimeMemory): ChimeTurn {
  const moments = [...[...checks, ...rechecks].map(({ dueAt }) => dueAt), ...checks.map(lastCallOf)];
  const standing = new Set(moments.filter((moment) => moment <= now));
  // What a clock that ran ahead has sounded or muted is still to come.
  const heard = memory.heard.filter((moment) => !isAhead(moment, now));
  const mutedOn = memory.mutedOn === today ? today : null;
  const fresh = [...standing].filter((moment) => !heard.includes(moment));
  const kept = [...heard, ...fresh].filter(
    (moment, index, all) => standing.has(moment) || index >= all.length - MOST_REMEMBERED,
  );
  return { sounds: mutedOn ? [] : fresh, memory: { heard: kept, mutedOn } };
}
