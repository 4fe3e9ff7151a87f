import type { Corrected } from './entries/correction';
import { checksIn, isEntry, readingsIn, type Reading } from './entries/story';
import { isRecheck } from './entries/unitStates';
import { groupedBy } from './lists';
import { slotsOn } from './schedule';
import type { StoreSetup } from './setup';
import { checkLinesOn, type CheckLine } from './statuses';
import type { Filing, LogItem } from './wire/log';

// A day's temperatures as the paper sheet has them: units down, rounds across.

export interface Round {
  checkTime: string;
  dueAt: number;
  lines: CheckLine[];
}

/** One check, or one reading that is no check's record. */
export interface Cell {
  kind: 'check' | 'recheck' | 'extra' | 'setAside';
  status: CheckLine['status'];
  /** As it was then. Absent if head office does not know the unit. */
  unit: Filing['unit'];
  /** The check time of the round that it stands under, if the day has any. */
  round: string | undefined;
  /** Its place in the unit's day. */
  at: number;
  reading?: Reading;
  wasMissed?: boolean;
  /** The reading, or a correction of it, has yet to reach head office. */
  isQueued: boolean;
}

export interface UnitDay {
  unitId: string | undefined;
  /** In order of time, and never empty. */
  cells: Cell[];
}

export interface Grid {
  rounds: Round[];
  /** In the order of the round. */
  units: UnitDay[];
}

type Placed = Omit<Cell, 'isQueued'>;

function checkCell({ slot, status, record }: CheckLine, taken: Reading[] = []): Placed {
  const reading = taken.find(({ entry }) => entry.submissionId === record?.submissionId);
  const at = reading?.entry.at ?? slot.dueAt;
  return { kind: 'check', status, unit: slot, round: slot.checkTime, at, reading, wasMissed: record?.wasMissed };
}

function kindOf(reading: Reading, all: Reading[]): Cell['kind'] {
  if (reading.entry.kind === 'reading' || reading.entry.refusal) return 'setAside';
  return isRecheck(reading, all) ? 'recheck' : 'extra';
}

/** A set-aside reading stands behind the check that it was for. Any other goes under the round that was last due. */
function placeOf({ entry }: Reading, check: Placed | undefined, rounds: Round[]): Pick<Cell, 'round' | 'at'> {
  if (check) return { round: check.round, at: Math.max(entry.at, check.at) };
  const round = rounds.filter(({ dueAt }) => dueAt <= entry.at).at(-1) ?? rounds.at(0);
  return { round: round?.checkTime, at: entry.at };
}

/** Each of the day's checks and each reading among `items` is in exactly one cell. `dayBefore` tells a recheck of an overnight run. */
export function gridOf(
  { store, units }: StoreSetup,
  date: string,
  items: LogItem[],
  now: number,
  dayBefore: LogItem[] = [],
): Grid {
  const lines = checkLinesOn(date, slotsOn(store, units, date), checksIn(items), now);
  const rounds = [...groupedBy(lines, ({ slot }) => slot.checkTime)].map(([checkTime, lines]) => ({
    checkTime,
    dueAt: lines[0].slot.dueAt,
    lines,
  }));

  const readings = readingsIn(items);
  const overnight = readings.some(({ entry }) => entry.kind === 'extra') ? readingsIn(dayBefore) : [];
  const known = [...overnight, ...readings];
  const bySlot = groupedBy(readings, ({ entry }) => entry.recordId);
  const checks = new Map(lines.map((line) => [line.slot.id, checkCell(line, bySlot.get(line.slot.id))]));
  const others = readings.flatMap((reading): Placed[] => {
    const { unit, recordId } = reading.entry;
    const check = checks.get(recordId);
    if (check?.reading === reading) return [];
    return [{ kind: kindOf(reading, known), status: 'done', unit, ...placeOf(reading, check, rounds), reading }];
  });

  const queued = items.filter(isEntry).filter(({ receivedAt }) => receivedAt === null);
  const waiting = new Set<string | undefined>(queued.map((entry) => ('of' in entry ? entry.of : entry.submissionId)));
  const inOrder = [...checks.values(), ...others]
    .map((cell) => ({ ...cell, isQueued: waiting.has(cell.reading?.entry.submissionId) }))
    .sort((a, b) => a.at - b.at);
  const byUnit = groupedBy(inOrder, ({ unit }) => unit?.unitId);
  const unitIds = new Set([...units.map(({ id }) => id).filter((id) => byUnit.has(id)), ...byUnit.keys()]);
  return { rounds, units: [...unitIds].map((unitId) => ({ unitId, cells: byUnit.get(unitId)! })) };
}

/** Columns help only if there is room for them all, and some units share one. */
export function suitsColumns({ rounds, units }: Grid, room: number): boolean {
  return rounds.length <= room && rounds.some(({ lines }) => lines.length > 1 || units.length === 1);
}

/** A reading that an inspector would ask about: anything but a safe value, taken in its hour and left as it was. */
export function isException({ kind, reading }: Cell): boolean {
  return reading !== undefined && (kind !== 'check' || hasMoreToTell(reading));
}

export function hasMoreToTell({ outOfRange, noReading, correctiveAction, corrections }: Corrected): boolean {
  return outOfRange || noReading !== null || Boolean(correctiveAction) || corrections.length > 0;
}
