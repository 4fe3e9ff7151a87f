import { isOutOfRange } from '../readings';
import type { AttentionKind, ItemOf, ItemReading, Urgency } from '../wire/attention';

/** The `until` of trouble that goes on. */
export const GOES_ON = Number.MAX_SAFE_INTEGER;

export interface MissedCheck {
  recordId: string;
  unitName: string;
  at: number;
}

type MissedTask = ItemOf<'missed_cleaning'>['tasks'][number] & { at: number };

interface Place {
  storeId: string;
  date: string;
}

interface OfUnit extends Place, Pick<ItemOf<'unsafe'>, 'unit' | 'readings'> {
  /** No safe reading that is taken after this can change it. */
  until: number;
}

export interface UnsafeTrouble extends OfUnit {
  kind: 'unsafe';
  endedBy: ItemReading | null;
  /** Why it is urgent from an instant on, unless another reading comes. */
  urgency: { why: Urgency; from: number } | null;
  /** The key of the run that each of its readings is or was in. */
  runKeys: Record<string, string>;
  /** The keys of the runs that are urgent, or were when they ended. */
  urgentRuns: string[];
}

export type UnitTrouble = UnsafeTrouble | (OfUnit & { kind: 'no_reading' });

/** Trouble that is a list of causes, each of which follows from one story alone. */
export type ListedTrouble = Place &
  (
    | { kind: 'missed_checks'; causes: MissedCheck[] }
    | { kind: 'missed_cleaning'; causes: MissedTask[] }
    | { kind: 'set_aside'; causes: ItemOf<'set_aside'>['entries'] }
  );

interface CardTrouble extends Place {
  kind: 'expired_card';
  visitId: string;
  at: number;
}

/** What an item is about. */
export type Trouble = UnitTrouble | ListedTrouble | CardTrouble;

/** `about` is a unit, a store or a visit. */
export function itemId(kind: AttentionKind, about: string, date?: string): string {
  return date ? `${kind}.${about}.${date}` : `${kind}.${about}`;
}

export function idOf(trouble: Trouble): string {
  if (trouble.kind === 'expired_card') return itemId(trouble.kind, trouble.visitId);
  return itemId(trouble.kind, 'unit' in trouble ? trouble.unit.unitId : trouble.storeId, trouble.date);
}

/** When each of its readings, checks, tasks or entries was. */
export function timesOf(trouble: Trouble): number[] {
  if (trouble.kind === 'expired_card') return [trouble.at];
  return ('causes' in trouble ? trouble.causes : trouble.readings).map(({ at }) => at);
}

export function readingKey({ at, submissionId }: Pick<ItemReading, 'at' | 'submissionId'>): string {
  return `${at}.${submissionId}`;
}

/** A correction to another unsafe value is more trouble. One into range is not. */
function piecesOfReading(reading: ItemReading, { unit }: UnitTrouble): string[] {
  const key = readingKey(reading);
  const worsened = reading.corrections.filter(({ fromC, toC }) => toC !== fromC && isOutOfRange(toC, unit));
  return [key, ...worsened.map(({ at, toC }) => `${key} ${at} ${toC}`)];
}

/** A name for each piece of the trouble. An item opens again when a piece comes that it did not have. */
export function piecesOf(trouble: Trouble): string[] {
  switch (trouble.kind) {
    case 'unsafe':
    case 'no_reading':
      return trouble.readings.flatMap((reading) => piecesOfReading(reading, trouble));
    case 'missed_checks':
    case 'missed_cleaning':
      return trouble.causes.map(({ recordId }) => recordId);
    case 'set_aside':
      return trouble.causes.map(({ recordId, submissionId }) => `${recordId} ${submissionId}`);
    case 'expired_card':
      return [trouble.visitId];
  }
}
